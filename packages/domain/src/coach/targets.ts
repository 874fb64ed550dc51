import type { Instant } from '../calendar.ts';
import type { LiftId } from '../catalogue/ids.ts';
import { liftOf } from '../catalogue/lifts.ts';
import type { Item } from '../catalogue/programDay.ts';
import type { Target } from '../history/session.ts';
import { groupBy } from '../lists.ts';
import { timedBestOf } from '../progress/liftRecord.ts';
import { isRoutineDay, rangesOn, type TrainingDay } from '../routines/day.ts';
import { positionInRoutine } from '../routines/position.ts';
import { NO_LOAD_LIMIT, positionOn, type LoadLimit } from './currentPosition.ts';
import { EFFORT_TO_QUALIFY } from './judge.ts';
import { bellKgOf, liftedKgOf, ownedLoads, startingLoad } from './loads.ts';
import { isAtTop, startPosition } from './position.ts';
import { reduceByPlan } from './reduce.ts';
import type { CoachState } from './state.ts';
import { variantRanges } from './variantRanges.ts';

/** For each side, until the user has a record to go by. */
const TEST_REPS_A_MINUTE = 7;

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

/** Nobody goes all out with a new bell before they have done its ladder's starting reps. */
function testLoad(coach: CoachState, day: TrainingDay, { liftId, ranges }: Item): number | null {
  const ladder = rangesOn(day, liftId);
  const position = positionOn(coach, liftId, ladder ?? ranges);
  if (!position) return null;
  if (!ladder) return position.loadKg;

  const heldAt = coach.records[liftId]?.heldAt ?? {};
  const provenKg = ownedLoads(liftId, coach.profile).findLast(
    kg => kg <= position.loadKg && (heldAt[kg]?.reps ?? 0) >= ladder.reps.start,
  );
  return provenKg ?? position.loadKg;
}

/** A test uses the lift's own bell. It is left out while a variant has the lift's place. */
function testTarget(coach: CoachState, day: TrainingDay, item: Item): Target | null {
  const { liftId, ranges, effort } = item;
  const loadKg = testLoad(coach, day, item);
  if (loadKg === null || coach.swaps[liftId] || ranges.format?.kind !== 'max_reps') {
    return null;
  }

  const { seconds } = ranges.format;
  const best = timedBestOf(coach.records[liftId], loadKg, seconds);
  const reps = Math.ceil(
    best ? best.reps / liftOf(liftId).sides : (TEST_REPS_A_MINUTE * seconds) / 60,
  );
  return {
    ...startPosition(loadKg, ranges),
    reps,
    restS: seconds,
    liftId,
    programLiftId: liftId,
    effort,
    reducedFrom: null,
    skipsLadder: true,
  };
}

/** The lift itself, or the first easier variant that suits the user and their bells. */
export function targetFor(
  coach: CoachState,
  day: TrainingDay,
  item: Item,
  liftId: LiftId,
  limit: LoadLimit,
): Target | null {
  const ranges = variantRanges(coach, day, item, liftId);
  const position =
    isRoutineDay(day) && liftId === item.liftId
      ? positionInRoutine(coach, liftId, ranges, limit)
      : positionOn(coach, liftId, ranges, limit);
  if (!position) {
    const { easier } = liftOf(liftId);
    return easier
      ? targetFor(coach, day, item, easier, limitForVariant(coach, liftId, limit))
      : null;
  }

  const effort = isAtTop(position) && !item.isLight ? EFFORT_TO_QUALIFY : item.effort;
  const target = {
    ...position,
    liftId,
    programLiftId: item.liftId,
    effort,
    reducedFrom: null,
    ...(item.pairedWith && { pairedWith: item.pairedWith }),
  };
  return reduceByPlan(target, { isLight: item.isLight, isLighter: day.isLighter });
}

/** A program day at this user's loads, reps, rounds and rests. No lift comes twice in it. */
export function targetsOfDay(coach: CoachState, day: TrainingDay): Target[] {
  const targets = day.items
    .map(item =>
      item.role === 'test'
        ? testTarget(coach, day, item)
        : targetFor(coach, day, item, coach.swaps[item.liftId] ?? item.liftId, NO_LOAD_LIMIT),
    )
    .filter(target => target !== null);
  const byLift = groupBy(targets, ({ liftId }) => liftId);
  return targets.filter(target => {
    const ofLift = byLift.get(target.liftId) ?? [];
    return (
      target === (ofLift.find(({ liftId, programLiftId }) => liftId === programLiftId) ?? ofLift[0])
    );
  });
}

/** Another lift in a target's place, no heavier than it unless that lift has been trained after `since`. */
export function replacementFor(
  coach: CoachState,
  day: TrainingDay,
  target: Target,
  liftId: LiftId,
  since: Instant,
): Target | null {
  const item = day.items.find(planned => planned.liftId === target.programLiftId);
  if (!item || target.skipsLadder) return null;
  return targetFor(coach, day, item, liftId, {
    bellKg: bellKgOf(target.liftId, liftedKgOf(target)),
    since,
  });
}

/** What a target becomes if the user asks for its easier variant today. */
export function easierTarget(coach: CoachState, day: TrainingDay, target: Target): Target | null {
  const { easier } = liftOf(target.liftId);
  return easier ? replacementFor(coach, day, target, easier, Infinity) : null;
}
