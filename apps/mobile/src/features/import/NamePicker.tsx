import { isComplex, liftOf, type ExerciseId, type LiftId } from '@rung/domain';
import { Button } from '@rung/ui';
import type { ReactNode } from 'react';
import { storableName } from '@/application/import/text';
import { LiftPicker } from '@/features/lifts/LiftPicker';
import { t } from '@/i18n';
import type { NameMapping } from '@/types/import';
import { PreviewDetail } from './PreviewDetail';

type NamePickerProps = {
  mapping: NameMapping;
  onPick: (pick: ExerciseId | 'own_lift') => void;
  onBack: () => void;
};

/** Picks the lift that one of a file's names becomes. */
export function NamePicker({ mapping, onPick, onBack }: NamePickerProps): ReactNode {
  const canPick = (liftId: LiftId): liftId is ExerciseId =>
    !isComplex(liftId) && liftOf(liftId).measure === mapping.measure;

  return (
    <PreviewDetail
      title={t('importing.pick.title', { name: storableName(mapping.name) ?? '' })}
      footer={
        <Button
          label={t('importing.pick.ownLift')}
          variant="link"
          onPress={() => onPick('own_lift')}
        />
      }
      onBack={onBack}
    >
      <LiftPicker
        canPick={canPick}
        measure={mapping.measure}
        onPick={liftId => {
          if (canPick(liftId)) onPick(liftId);
        }}
      />
    </PreviewDetail>
  );
}
