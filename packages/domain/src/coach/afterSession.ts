import type { Instant } from '../calendar.ts';
import type { ByLift } from '../catalogue/byLift.ts';
import { liftStateAfter } from './decide.ts';
import type { LiftState } from './liftState.ts';
import { passDay } from './queue.ts';
import type { Report } from './report.ts';
import type { ReplayState } from './state.ts';

function moveLifts(state: ReplayState, { lifts }: Report, at: Instant): ByLift<LiftState> {
  const moved = { ...state.lifts };
  for (const { liftId, outcome } of lifts) {
    if (outcome) moved[liftId] = liftStateAfter(outcome, state.lifts[liftId], at);
  }
  return moved;
}

function moveQueue(state: ReplayState, { plan, date, lifts }: Report): ReplayState {
  const { enrollment } = state;
  if (!enrollment || plan?.enrollmentId !== enrollment.id) return state;

  const firstPerformances = { ...enrollment.firstPerformances };
  for (const { liftId, performance, outcome } of lifts) {
    if (outcome) firstPerformances[liftId] ??= performance;
  }
  return passDay(state, { ...enrollment, lastSessionDate: date, firstPerformances }, plan.dayIndex);
}

function lastRatedAfter(
  { lastRated }: ReplayState,
  { date, reps, volumeKg, effort }: Report,
): ReplayState['lastRated'] {
  if (effort === null) return lastRated;

  if (lastRated && lastRated.date === date && lastRated.effort > effort) return lastRated;
  return { date, reps, volumeKg, effort };
}

export function afterSession(state: ReplayState, report: Report, at: Instant): ReplayState {
  const { date, lifts } = report;
  const trained = {
    ...state,
    lifts: moveLifts(state, report, at),
    lastRated: lastRatedAfter(state, report),
    lastSessionDate: date,
    lastLiftingDate: lifts.length > 0 ? date : state.lastLiftingDate,
  };
  return moveQueue(trained, report);
}
