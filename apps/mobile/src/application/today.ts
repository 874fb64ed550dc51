import { isEntitled } from '@rung/contract';
import { NO_ADAPTATION, type Situation } from '@rung/domain';
import type { TrainingState } from '@/stores/training';

/** What `planToday` needs beyond the history, on the phone and on the server alike. */
export function situationOf(state: TrainingState): Situation {
  const { today, readiness, subscription, open } = state;
  const skipped = open?.progress.skippedLiftIds ?? [];
  const accepted =
    state.accepted && state.accepted.date >= today
      ? state.accepted
      : { date: today, adaptation: NO_ADAPTATION };
  return {
    date: today,
    readiness: readiness.score,
    accepted: isEntitled(subscription.entitlement) ? accepted.adaptation : null,
    acceptedFor: accepted.date,
    openTargets: open && open.session.targets.filter(({ liftId }) => !skipped.includes(liftId)),
    routine: open?.session.routine,
  };
}
