import { amountOf, isWorkingSet, offPlanDose, type BestSet, type CoachState } from '@rung/domain';
import type { AgendaLift } from '@/application/session/agenda';
import { nextRound } from '@/application/session/rounds';
import { t } from '@/i18n';
import type { OpenSession } from '@/types/session';

export type LiftStageProps = {
  open: OpenSession;
  agenda: AgendaLift[];
  lift: AgendaLift;
  isTimerRunning: boolean;
};

/** What the next set comes filled in with. A bell that the user changed to stays in their hand. */
export function nextWork(coach: CoachState, { liftId, target, sets }: AgendaLift): BestSet {
  const last = sets.findLast(isWorkingSet);
  const { reps, loadKg } = target ?? offPlanDose(coach, liftId);
  return { amount: last && !target ? amountOf(last) : reps, loadKg: last?.loadKg ?? loadKg };
}

/** "Round 2 of 4" */
export function nameNextRound({ session }: OpenSession, lift: AgendaLift): string {
  const { target } = lift;
  const round = nextRound(session, lift);
  return target && round <= target.rounds
    ? t('session.roundOf', { round, rounds: target.rounds })
    : t('lift.round', { round });
}
