import type { LiftId } from '../catalogue/ids.ts';
import { liftOf, movementsOf } from '../catalogue/lifts.ts';
import type { Item } from '../catalogue/programDay.ts';
import { repShareOf } from '../history/rounds.ts';
import type { Dose, Target } from '../history/session.ts';
import type { TrainingDay } from '../routines/day.ts';
import { stateOn } from '../routines/ladders.ts';
import { NO_LOAD_LIMIT, positionOf } from './currentPosition.ts';
import { EFFORT_TO_QUALIFY } from './judge.ts';
import { startingLoad } from './loads.ts';
import type { PlannedLift } from './offer.ts';
import { daysInUse, nextDay } from './queue.ts';
import type { DecidedLift } from './report.ts';
import type { CoachState } from './state.ts';
import { targetFor, targetsOfDay } from './targets.ts';
import { isInQueuedWeek, limitGrowth, shareKeptThisWeek, shareOfRepsKept } from './weeklyGrowth.ts';

const OFF_PLAN_REST_S = 60;

/** The session that a program day or a routine comes to for this user. */
export function prescribe(coach: CoachState, day: TrainingDay): Target[] {
  return limitGrowth(targetsOfDay(coach, day), shareOfRepsKept(coach, day));
}

function planLifts(coach: CoachState): PlannedLift[] {
  const share = shareKeptThisWeek(coach);
  return daysInUse(coach).flatMap(day =>
    limitGrowth(targetsOfDay(coach, day), isInQueuedWeek(coach, day) ? share : 1)
      .filter(target => !target.skipsLadder)
      .map(target => ({ day, target })),
  );
}

/** Each lift's reason, ladder and offers ask for the whole week's plan, and a state never changes. */
const plansByState = new WeakMap<CoachState, readonly PlannedLift[]>();

/** Every lift of the days in use that is on a ladder, the soonest first. */
export function plannedLifts(coach: CoachState): readonly PlannedLift[] {
  const plan = plansByState.get(coach) ?? planLifts(coach);
  plansByState.set(coach, plan);
  return plan;
}

export function upcomingTargets(coach: CoachState): Target[] {
  return plannedLifts(coach).map(({ target }) => target);
}

/** What a lift done off the plan comes filled in with. */
export function offPlanDose(coach: CoachState, liftId: LiftId): Omit<Dose, 'rounds'> {
  const position = positionOf(coach, liftId);
  const last = coach.records[liftId]?.recent.at(-1);
  // The best set of a 2-1-3 complex is three times its reps.
  const share = Math.max(...movementsOf(liftId).map(movement => repShareOf(liftId, movement)));
  const lastReps = last && Math.ceil(last.best.amount / share);
  return {
    loadKg: position?.loadKg ?? last?.loadKg ?? startingLoad(liftId, coach.profile) ?? 0,
    reps: position?.reps ?? lastReps ?? liftOf(liftId).range.start,
    restS: OFF_PLAN_REST_S,
  };
}

/** The target that next takes the place of a lift just trained, be it that lift or a variant. */
export function followingTarget(
  coach: CoachState,
  { liftId, outcome }: DecidedLift,
): Target | null {
  const upcoming = upcomingTargets(coach);
  const lift = coach.lifts[liftId];
  const ofLift = upcoming.filter(target => target.liftId === liftId);
  const trained = stateOn(lift, outcome.next.ranges);
  const planned = ofLift.find(({ ranges }) => stateOn(lift, ranges) === trained) ?? ofLift[0];
  if (planned) return planned;

  const inItsPlace = upcoming.find(target => target.programLiftId === outcome.programLiftId);
  const item: Item = {
    liftId,
    role: 'main',
    ranges: outcome.next.ranges,
    effort: EFFORT_TO_QUALIFY,
    isLight: false,
  };
  return (
    inItsPlace ??
    targetFor(coach, { ...nextDay(coach), isLighter: false }, item, liftId, NO_LOAD_LIMIT)
  );
}
