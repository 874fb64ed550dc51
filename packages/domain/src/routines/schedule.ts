import { daysBetween } from '../calendar.ts';
import type { CoachState, ReplayState } from '../coach/state.ts';
import type { Session } from '../history/session.ts';
import { isWorkingSet } from '../history/sets.ts';
import { DAYS_REMEMBERED } from './ladders.ts';
import type { Routine } from './routine.ts';
import { findRoutine } from './saved.ts';

/** The routines that take turns on the training days, the next one first. */
export function scheduledRoutines({ routines, routineQueue }: CoachState): Routine[] {
  return routineQueue.flatMap(id => findRoutine(routines, id) ?? []);
}

/** The routines done lately, the latest first. */
export function recentRoutines({ routines, routinesDone }: CoachState): Routine[] {
  return routinesDone.flatMap(({ id }) => findRoutine(routines, id) ?? []);
}

/** Makes the routine after this one the next. One that is not in the queue moves nothing. */
export function passRoutine(state: ReplayState, routineId: string): ReplayState {
  const { routineQueue } = state;
  const next = routineQueue.indexOf(routineId) + 1;
  return { ...state, routineQueue: [...routineQueue.slice(next), ...routineQueue.slice(0, next)] };
}

export function moveRoutines(
  state: ReplayState,
  { routine, date, sets, cardio }: Session,
): ReplayState {
  const recent = state.routinesDone.filter(done => daysBetween(done.date, date) <= DAYS_REMEMBERED);
  const isOnlyWarmUp = !sets.some(isWorkingSet) && cardio.length === 0;
  if (!routine || isOnlyWarmUp) return { ...state, routinesDone: recent };

  const routinesDone = [{ id: routine.id, date }, ...recent.filter(({ id }) => id !== routine.id)];
  return passRoutine({ ...state, routinesDone }, routine.id);
}
