import { routes } from '@rung/contract';
import {
  dayOfSession,
  dayToAdapt,
  isSubstitute,
  loadsAnyOf,
  planToday,
  type Adaptation,
  type Target,
} from '@rung/domain';
import type { TrainingState } from '@/stores/training';
import type { AcceptedAdaptation } from '@/types/session';
import { askCoach } from './askCoach';
import { callApi } from './callApi';
import type { UserContext } from './context';
import { discardIfUntouched, stopUnloggedWork } from './session/finish';
import { skipLift } from './session/lifts';
import { represcribeOpenSession } from './session/represcribe';
import { liftOnTheClock } from './session/unlogged';
import { situationOf } from './today';

export type Rebuilt = { adaptation: Adaptation; before: Target[]; after: Target[]; text: string };

function withItsDay(state: TrainingState, adaptation: Adaptation): AcceptedAdaptation {
  return { date: dayToAdapt(state.coach, situationOf(state)), adaptation };
}

/** Shows what accepting would give, which allows for today's readiness too. It changes nothing. */
export async function rebuildSession(
  context: UserContext,
  adaptation: Adaptation,
): Promise<Rebuilt> {
  const state = context.training.getState();
  const situation = situationOf({ ...state, accepted: withItsDay(state, adaptation) });
  const asked = {
    ...planToday(state.coach, situation).adaptation,
    today: state.today,
    routineId: situation.routine?.id,
  };
  return { adaptation, ...(await askCoach(context, () => callApi(context, routes.adapt, asked))) };
}

function adaptOpenSession(context: UserContext): void {
  const state = context.training.getState();
  if (!state.open || state.open.progress.isBackdated) return;
  const plan = planToday(state.coach, { ...situationOf(state), openTargets: null });

  const timedLiftId = liftOnTheClock(state.open);
  if (timedLiftId && loadsAnyOf(timedLiftId, plan.adaptation.painAreas)) stopUnloggedWork(context);

  // A session of substitutes alone follows no day, and an open session cannot change its day.
  const followsADay = dayOfSession(state.coach, state.open.session) !== null;
  if (!followsADay || plan.targets.every(isSubstitute)) discardIfUntouched(context);
  represcribeOpenSession(context, plan.adaptation);

  // A lift that has been begun keeps its target, so that its sets are judged.
  for (const { liftId } of situationOf(context.training.getState()).openTargets ?? []) {
    if (loadsAnyOf(liftId, plan.adaptation.painAreas)) skipLift(context, liftId);
  }
}

export function acceptAdaptation(context: UserContext, adaptation: Adaptation): void {
  const accepted = withItsDay(context.training.getState(), adaptation);
  context.storage.set('accepted', accepted);
  context.training.setState({ accepted });
  adaptOpenSession(context);
}

export function undoAdaptation(context: UserContext): void {
  context.storage.remove('accepted');
  context.training.setState({ accepted: null });
  adaptOpenSession(context);
}
