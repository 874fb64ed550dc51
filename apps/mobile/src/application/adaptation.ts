import { isEntitled } from '@rung/contract';
import { NO_ADAPTATION, withReadiness, type Adaptation } from '@rung/domain';
import type { TrainingState } from '@/stores/training';
import type { UserContext } from './context';
import { discardIfUntouched } from './session/finish';

/** How a session started now would be adapted. For a free user, never. */
export function todaysAdaptation({
  subscription,
  accepted,
  today,
  readiness,
}: TrainingState): Adaptation {
  if (!isEntitled(subscription.entitlement)) return NO_ADAPTATION;
  return withReadiness(
    accepted?.date === today ? accepted.adaptation : NO_ADAPTATION,
    readiness.score,
  );
}

export function acceptAdaptation(context: UserContext, adaptation: Adaptation): void {
  const { storage, training } = context;
  discardIfUntouched(context);
  const accepted = { date: training.getState().today, adaptation };
  storage.set('accepted', accepted);
  training.setState({ accepted });
}
