import type { LocalDate } from '../calendar.ts';
import type { ByLift } from '../catalogue/byLift.ts';
import type { Session, Target } from '../history/session.ts';
import { stateOn, statesOf, withOtherLadders } from '../routines/ladders.ts';
import { moveRoutines } from '../routines/schedule.ts';
import { liftStateAfter } from './afterLift.ts';
import { isAfterBreak } from './breaks.ts';
import type { LiftState } from './liftState.ts';
import { dayOfPlan, markReturn, passDay } from './queue.ts';
import type { Report } from './report.ts';
import type { ReplayState } from './state.ts';
import { addToWeeklyReps } from './weeklyReps.ts';

function moveLifts(
  state: ReplayState,
  { lifts }: Report,
  { at, routine }: Session,
): ByLift<LiftState> {
  const isFromRoutine = routine !== undefined;
  const moved = { ...state.lifts };
  for (const { liftId, outcome } of lifts) {
    if (!outcome) continue;
    const before = state.lifts[liftId];
    const after = liftStateAfter(outcome, stateOn(before, outcome.prescribed.ranges), at);
    // One program's ladder takes over from another's.
    const kept = statesOf(before).filter(earlier => isFromRoutine || earlier.isFromRoutine);
    moved[liftId] = withOtherLadders({ ...after, isFromRoutine }, kept);
  }
  return moved;
}

function moveQueue(
  state: ReplayState,
  { plan, date, lifts, cardio }: Report,
  targets: Target[],
): ReplayState {
  const { enrollment } = state;
  const isOnlyWarmUp = lifts.length === 0 && cardio.length === 0;
  if (!enrollment || plan?.enrollmentId !== enrollment.id || isOnlyWarmUp) return state;

  const firstPerformances = { ...enrollment.firstPerformances };
  for (const { liftId, performance, outcome } of lifts) {
    if (outcome) firstPerformances[liftId] ??= performance;
  }
  const current = isAfterBreak(state, date) ? markReturn(enrollment) : enrollment;
  const weeklyReps = addToWeeklyReps(enrollment.weeklyReps, dayOfPlan(plan).week, targets);
  return passDay(
    state,
    { ...current, lastSessionDate: date, weeklyReps, firstPerformances },
    plan.dayIndex,
  );
}

function lastRatedAfter(
  { lastRated }: ReplayState,
  { date, reps, volumeKg, effort }: Report,
): ReplayState['lastRated'] {
  if (effort === null || (lastRated && lastRated.date > date)) return lastRated;

  if (lastRated && lastRated.date === date && lastRated.effort > effort) return lastRated;
  return { date, reps, volumeKg, effort };
}

/** A session that is typed in afterwards can stand after others of a later date. */
function laterOf(date: LocalDate | null, other: LocalDate): LocalDate {
  return date !== null && date > other ? date : other;
}

export function afterSession(state: ReplayState, report: Report, session: Session): ReplayState {
  const { lastSessionDate, lastLiftingDate, lastRegularLiftingDate } = state;
  const { date, lifts } = report;
  const isRegular = lifts.some(
    ({ outcome, performance }) => outcome !== null || performance.loadKg > 0,
  );

  return {
    ...moveRoutines(moveQueue(state, report, session.targets), session),
    lifts: moveLifts(state, report, session),
    lastRated: lastRatedAfter(state, report),
    lastSessionDate: laterOf(lastSessionDate, date),
    lastLiftingDate: lifts.length > 0 ? laterOf(lastLiftingDate, date) : lastLiftingDate,
    lastRegularLiftingDate: isRegular
      ? laterOf(lastRegularLiftingDate, date)
      : lastRegularLiftingDate,
  };
}
