import { isEntitled } from '@rung/contract';
import { NO_ADAPTATION, withReadiness, type Adaptation, type Situation } from '@rung/domain';
import type { TrainingState } from '@/stores/training';
import type { UserContext } from './context';
import { represcribeOpenSession } from './session/represcribe';

export function acceptedToday({ accepted, today }: TrainingState): Adaptation {
  return accepted?.date === today ? accepted.adaptation : NO_ADAPTATION;
}

/** What `planToday` needs beyond the history, on the phone and on the server alike. */
export function situationOf(state: TrainingState): Situation {
  const { today, readiness, subscription, open } = state;
  const skipped = open?.progress.skippedLiftIds ?? [];
  return {
    date: today,
    readiness: readiness.score,
    accepted: isEntitled(subscription.entitlement) ? acceptedToday(state) : null,
    openTargets: open && open.session.targets.filter(({ liftId }) => !skipped.includes(liftId)),
  };
}

export function acceptAdaptation(context: UserContext, adaptation: Adaptation): void {
  const { storage, training } = context;
  const { today, readiness } = training.getState();
  const accepted = { date: today, adaptation };
  storage.set('accepted', accepted);
  training.setState({ accepted });
  represcribeOpenSession(context, withReadiness(adaptation, readiness.score));
}
