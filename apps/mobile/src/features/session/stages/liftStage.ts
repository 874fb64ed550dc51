import {
  amountOf,
  isWorkingSet,
  movementsOf,
  offPlanDose,
  repsAskedFor,
  repShareOf,
  type BestSet,
  type CoachState,
} from '@rung/domain';
import type { AgendaLift } from '@/application/session/agenda';
import { nameRoundOfAll } from '@/i18n/rounds';
import type { OpenSession } from '@/types/session';

export type LiftStageProps = {
  open: OpenSession;
  agenda: AgendaLift[];
  lift: AgendaLift;
};

export function nextRound({ nextSlots }: AgendaLift): number {
  return nextSlots[0]?.round ?? 1;
}

/** The reps or seconds that the next set comes filled in with, for each of the lift's movements. */
export function nextAmounts(coach: CoachState, lift: AgendaLift): number[] {
  const { liftId, target, sets } = lift;
  return movementsOf(liftId).map(exerciseId => {
    if (target) return repsAskedFor(target, nextRound(lift), exerciseId);
    const last = sets.findLast(set => isWorkingSet(set) && set.exerciseId === exerciseId);
    return last ? amountOf(last) : offPlanDose(coach, liftId).reps * repShareOf(liftId, exerciseId);
  });
}

/** What the next set comes filled in with. A bell that the user changed to stays in their hand. */
export function nextWork(coach: CoachState, lift: AgendaLift): BestSet {
  const { liftId, target, sets } = lift;
  const [amount = 0] = nextAmounts(coach, lift);
  const { loadKg } = sets.findLast(isWorkingSet) ?? target ?? offPlanDose(coach, liftId);
  return { amount, loadKg };
}

/** "Round 2 of 4" */
export function nameNextRound(lift: AgendaLift): string {
  return nameRoundOfAll(nextRound(lift), lift.target);
}
