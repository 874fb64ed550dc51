import { LIFTS, SIDES, type BestSet, type ExerciseId, type Side, type Slot } from '@rung/domain';
import { Segments } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { logSets, type SetEntry } from '@/application/session/sets';
import { Sheet } from '@/components/Sheet';
import { SetForm } from '@/features/sets/SetForm';
import { useAttempt } from '@/hooks/useAttempt';
import { t } from '@/i18n';
import { dotted } from '@/i18n/format';

type LogSetSheetProps = {
  exerciseId: ExerciseId;
  /** One set, or the left and the right of a round. */
  slots: Slot[];
  initial: BestSet;
  targetEffort: number | undefined;
  onLogged?: () => void;
  onClose: () => void;
};

export function LogSetSheet({
  exerciseId,
  slots,
  initial,
  targetEffort,
  onLogged,
  onClose,
}: LogSetSheetProps): ReactNode {
  const attempt = useAttempt();
  const [sides, setSides] = useState<Side | 'both'>('both');
  const onlySide = slots.length === 1 ? slots[0]?.side : null;

  const log = (entry: SetEntry): void =>
    attempt(user => {
      logSets(
        user,
        exerciseId,
        slots.filter(({ side }) => sides === 'both' || side === sides),
        entry,
      );
      onLogged?.();
      return user.services.cues.confirm();
    });

  return (
    <Sheet
      title={dotted(LIFTS[exerciseId].name, onlySide && t(`sets.sides.${onlySide}`))}
      onClose={onClose}
    >
      {slots.length > 1 && (
        <Segments
          label={t('sets.side')}
          values={['both', ...SIDES]}
          selected={sides}
          labelOf={side => t(`sets.sides.${side}`)}
          onSelect={setSides}
        />
      )}
      <SetForm liftId={exerciseId} initial={initial} targetEffort={targetEffort} onSubmit={log} />
    </Sheet>
  );
}
