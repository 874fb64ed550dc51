import { usePreventRemove } from '@react-navigation/native';
import { canDoInFormat, type FormatKind, type LiftId } from '@rung/domain';
import { Screen } from '@rung/ui';
import type { ReactNode } from 'react';
import { notify } from '@/application/notices';
import { Header } from '@/components/Header';
import { LiftPicker } from '@/features/lifts/LiftPicker';
import { useRunAction } from '@/hooks/useRunAction';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';

type FormatLiftPickerProps = {
  kind: FormatKind;
  onPick: (liftId: LiftId) => void;
  onClose: () => void;
};

/** A step of the set-up screen, so going back returns to the set-up. */
export function FormatLiftPicker({ kind, onPick, onClose }: FormatLiftPickerProps): ReactNode {
  const run = useRunAction();
  const coach = useCoachState();
  const canPick = (liftId: LiftId): boolean => canDoInFormat(coach, liftId, kind);
  usePreventRemove(true, onClose);

  function pick(liftId: LiftId): void {
    // A lift that the user has just created was never in the list.
    if (!canPick(liftId)) return run(context => notify(context, t('formats.setup.unsuitable')));
    onPick(liftId);
    onClose();
  }

  return (
    <Screen hasOwnScroll header={<Header onBack={onClose} title={t('formats.setup.changeLift')} />}>
      <LiftPicker canPick={canPick} measure="reps" onPick={pick} />
    </Screen>
  );
}
