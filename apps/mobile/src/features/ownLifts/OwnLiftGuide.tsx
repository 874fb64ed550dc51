import { exerciseOf, type OwnLiftId } from '@rung/domain';
import { Section, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { ExerciseGuide } from '@/features/lifts/ExerciseGuide';
import { t } from '@/i18n';
import { joinWithDots } from '@/i18n/format';
import { describeKind } from './describeKind';
import { OwnLiftActions } from './OwnLiftActions';

type OwnLiftGuideProps = { liftId: OwnLiftId };

export function OwnLiftGuide({ liftId }: OwnLiftGuideProps): ReactNode {
  const { sides, measure } = exerciseOf(liftId);
  return (
    <>
      <Text tone="quiet">
        {joinWithDots(
          describeKind(liftId),
          t(`ownLifts.sides.${sides}`),
          t(`ownLifts.measures.${measure}`),
        )}
      </Text>
      <OwnLiftActions liftId={liftId} />
      <Section title={t('ownLifts.generalAdvice')} />
      <ExerciseGuide exerciseId={liftId} />
    </>
  );
}
