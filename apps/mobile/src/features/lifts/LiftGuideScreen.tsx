import { isComplex, isOwnLift, liftOf, type LiftId } from '@rung/domain';
import { Intro, List, Row, Screen, Section } from '@rung/ui';
import type { ReactNode } from 'react';
import { Header } from '@/components/Header';
import { LiftNote } from '@/features/notes/LiftNote';
import { OwnLiftGuide } from '@/features/ownLifts/OwnLiftGuide';
import { useShortLiftName } from '@/hooks/useLiftName';
import { t } from '@/i18n';
import { listMovements } from '@/i18n/movements';
import type { ScreenProps } from '@/routes';
import { ComplexGuide } from './ComplexGuide';
import { ExerciseGuide } from './ExerciseGuide';
import { OwnProgress } from './OwnProgress';

type GuideProps = { liftId: LiftId };

function Guide({ liftId }: GuideProps): ReactNode {
  if (isComplex(liftId)) return <ComplexGuide complexId={liftId} />;
  return isOwnLift(liftId) ? (
    <OwnLiftGuide liftId={liftId} />
  ) : (
    <ExerciseGuide exerciseId={liftId} />
  );
}

export function LiftGuideScreen({ route, navigation }: ScreenProps<'LiftGuide'>): ReactNode {
  const nameOf = useShortLiftName();
  const { liftId } = route.params;
  const name = nameOf(liftId);
  const { easier } = liftOf(liftId);
  return (
    <Screen header={<Header />}>
      <Intro title={name} />
      <Guide liftId={liftId} />
      <LiftNote liftId={liftId} />
      {easier && (
        <Section title={t('guide.tooHard')}>
          <List>
            <Row
              icon="feather"
              iconTone="accent"
              title={nameOf(easier)}
              detail={listMovements(easier)}
              onPress={() => navigation.push('LiftGuide', { liftId: easier })}
            />
          </List>
        </Section>
      )}
      <OwnProgress liftId={liftId} />
    </Screen>
  );
}
