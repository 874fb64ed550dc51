import { formatLoad, testSecondsOf, type CoachState } from '@rung/domain';
import type { AgendaLift } from '@/application/session/agenda';
import { nextAmounts, nextWork } from '@/features/session/stages/liftStage';
import { t } from '@/i18n';
import { joinWithDots } from '@/i18n/format';
import { describeAmounts } from '@/i18n/rounds';

/** "10 reps · 24 kg", "2-1-3 reps · 16 kg" or "As many as you can · 16 kg" */
export function describeNextSet(coach: CoachState, lift: AgendaLift): string {
  const { liftId, target } = lift;
  const { loadKg } = nextWork(coach, lift);
  return joinWithDots(
    testSecondsOf(target) === null
      ? describeAmounts(liftId, nextAmounts(coach, lift))
      : t('formats.asMany'),
    loadKg > 0 && formatLoad(liftId, loadKg, coach.profile.unit),
  );
}
