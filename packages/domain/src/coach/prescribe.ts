import type { LiftId } from '../catalogue/ids.ts';
import { LIFTS } from '../catalogue/lifts.ts';
import { rangesIn, type Item, type ProgramDay } from '../catalogue/programDay.ts';
import type { Program } from '../catalogue/programs.ts';
import type { Ranges } from '../catalogue/ranges.ts';
import type { Dose, Target } from '../history/session.ts';
import { SECONDS_PER_SET } from '../history/sets.ts';
import { sum } from '../numbers.ts';
import { NO_LOAD_LIMIT, positionOf, positionOn, type LoadLimit } from './currentPosition.ts';
import { EFFORT_TO_QUALIFY } from './judge.ts';
import { bellKgOf, startingLoad } from './loads.ts';
import { isAtTop } from './position.ts';
import { nextDay, upcomingDays } from './queue.ts';
import type { DecidedLift } from './report.ts';
import type { CoachState } from './state.ts';

const OFF_PLAN_REST_S = 60;

/**
 * A variant takes the rounds and rest of the lift that it replaces. But it has only one position,
 * so if it already has a ladder in this program, it keeps that one.
 */
export function variantRanges(
  { enrollment, lifts }: CoachState,
  program: Program,
  replaced: Ranges,
  liftId: LiftId,
): Ranges {
  const isInUse = enrollment?.programId === program.id && liftId in enrollment.firstPerformances;
  const earlier = isInUse ? lifts[liftId]?.position.ranges : undefined;
  return rangesIn(program, liftId) ?? earlier ?? { ...replaced, reps: LIFTS[liftId].range };
}

/** A variant is no heavier than the load that failed, or than the one its lift would start with. */
function limitForVariant(
  { lifts, profile }: CoachState,
  liftId: LiftId,
  limit: LoadLimit,
): LoadLimit {
  const lift = lifts[liftId];
  if (lift?.isTooHeavy) {
    return {
      bellKg: Math.min(limit.bellKg, bellKgOf(liftId, lift.position.loadKg)),
      since: Math.max(limit.since, lift.at),
    };
  }
  const withPairs = { ...profile, bellsKg: [...profile.bellsKg, ...profile.bellsKg] };
  const startKg = startingLoad(liftId, withPairs) ?? Infinity;
  return { ...limit, bellKg: Math.min(limit.bellKg, bellKgOf(liftId, startKg)) };
}

/** The lift itself, or the first easier variant that suits the user and their bells. */
function targetFor(
  coach: CoachState,
  day: ProgramDay,
  item: Item,
  liftId: LiftId,
  limit: LoadLimit,
): Target | null {
  const ranges = variantRanges(coach, day.program, item.ranges, liftId);
  const position = positionOn(coach, liftId, ranges, limit);
  if (!position) {
    const { easier } = LIFTS[liftId];
    return easier
      ? targetFor(coach, day, item, easier, limitForVariant(coach, liftId, limit))
      : null;
  }

  const effort = isAtTop(position) ? EFFORT_TO_QUALIFY : item.effort;
  const target = { ...position, liftId, programLiftId: item.liftId, effort, reducedFrom: null };
  return day.isLighter ? reduceTarget(target, { rounds: Math.max(1, target.rounds - 1) }) : target;
}

export function reduceTarget(target: Target, changes: Partial<Dose>): Target {
  const { reps, rounds } = target.reducedFrom ?? target;
  return { ...target, ...changes, reducedFrom: { reps, rounds } };
}

/** A program day at this user's loads, reps, rounds and rests. No lift comes twice in it. */
export function prescribe(coach: CoachState, day: ProgramDay): Target[] {
  const targets = day.items.flatMap(
    item => targetFor(coach, day, item, item.liftId, NO_LOAD_LIMIT) ?? [],
  );
  return targets.filter(target => {
    const ofLift = targets.filter(({ liftId }) => liftId === target.liftId);
    return (
      target === (ofLift.find(({ liftId, programLiftId }) => liftId === programLiftId) ?? ofLift[0])
    );
  });
}

/** What a target becomes if the user asks for its easier variant today. */
export function easierTarget(coach: CoachState, day: ProgramDay, target: Target): Target | null {
  const { easier } = LIFTS[target.liftId];
  const item = { liftId: target.programLiftId, ranges: target.ranges, effort: target.effort };
  const limit = { bellKg: bellKgOf(target.liftId, target.loadKg), since: Infinity };
  return easier ? targetFor(coach, day, item, easier, limit) : null;
}

/** Every target of the week ahead, the soonest first. With no program there are none. */
export function upcomingTargets(coach: CoachState): Target[] {
  return upcomingDays(coach).flatMap(day => prescribe(coach, day));
}

/** What a lift done off the plan comes filled in with. */
export function offPlanDose(coach: CoachState, liftId: LiftId): Omit<Dose, 'rounds'> {
  const position = positionOf(coach, liftId);
  const last = coach.records[liftId]?.recent.at(-1);
  return {
    loadKg: position?.loadKg ?? last?.loadKg ?? startingLoad(liftId, coach.profile) ?? 0,
    reps: position?.reps ?? last?.best.amount ?? LIFTS[liftId].range.start,
    restS: OFF_PLAN_REST_S,
  };
}

/** The target that next takes the place of a lift just trained, be it that lift or a variant. */
export function followingTarget(
  coach: CoachState,
  { liftId, outcome }: DecidedLift,
): Target | null {
  const upcoming = upcomingTargets(coach);
  const planned = upcoming.find(target => target.liftId === liftId);
  if (planned) return planned;

  const inItsPlace = upcoming.find(target => target.programLiftId === outcome.programLiftId);
  const item = { liftId, ranges: outcome.next.ranges, effort: EFFORT_TO_QUALIFY };
  return (
    inItsPlace ??
    targetFor(coach, { ...nextDay(coach), isLighter: false }, item, liftId, NO_LOAD_LIMIT)
  );
}

export function estimatedSeconds(targets: Pick<Target, 'liftId' | 'rounds' | 'restS'>[]): number {
  return sum(
    targets.map(
      ({ liftId, rounds, restS }) => rounds * (SECONDS_PER_SET * LIFTS[liftId].sides + restS),
    ),
  );
}
