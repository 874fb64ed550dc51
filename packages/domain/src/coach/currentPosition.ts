import { DAY_MS, type Instant } from '../calendar.ts';
import type { LiftId } from '../catalogue/ids.ts';
import { variantsOf } from '../catalogue/lifts.ts';
import type { Ranges } from '../catalogue/ranges.ts';
import type { Profile } from '../profile.ts';
import { stateOn } from '../routines/ladders.ts';
import { EFFORT_TO_ADD } from './judge.ts';
import type { LiftState } from './liftState.ts';
import {
  bellKgOf,
  isFarOverGuide,
  isTooHeavyToStart,
  lighterLoad,
  ownedLoads,
  startingLoad,
  usesBell,
} from './loads.ts';
import {
  atMostStart,
  cautiousStart,
  changeBell,
  fitInto,
  startPosition,
  type Position,
} from './position.ts';
import type { CoachState, ReplayState } from './state.ts';

/**
 * The heaviest bell that a lift may have while it takes another's place. It holds until the lift
 * has been trained or changed after `since`, so that a variant can go on to earn bells of its own.
 */
export type LoadLimit = { bellKg: number; since: Instant };

export const NO_LOAD_LIMIT: LoadLimit = { bellKg: Infinity, since: 0 };

const DAYS_TO_LOSE_PRACTICE = 90;

/** Where the lift last stood with this load, or else the start of its ladder. */
export function placeLastHeld(
  { records }: CoachState,
  liftId: LiftId,
  loadKg: number,
  ranges: Ranges,
): Position {
  const held = records[liftId]?.heldAt[loadKg];
  if (!held) return startPosition(loadKg, ranges);
  return fitInto({ ...held, reps: Math.min(held.reps, ranges.reps.top) }, ranges);
}

function withoutBellsOver(coach: CoachState, bellKg: number): CoachState {
  const { profile } = coach;
  if (profile.bellsKg.every(kg => kg <= bellKg)) return coach;
  return { ...coach, profile: { ...profile, bellsKg: profile.bellsKg.filter(kg => kg <= bellKg) } };
}

function isStraining(liftId: LiftId, lift: LiftState, profile: Profile): boolean {
  const { loadKg, reps, ranges, variation } = lift.position;
  if (lift.isTooHeavy || reps < ranges.reps.start) return true;
  if (reps === ranges.reps.start && lift.lastEffort >= EFFORT_TO_ADD) return true;
  // A bell that is far over the guide has to prove itself for the top reps.
  return !variation && reps < ranges.reps.top && isFarOverGuide(liftId, loadKg, profile);
}

/** The bell that the lift's nearest trained variant is struggling with, if it is. */
function strainingBellKg({ lifts, profile }: CoachState, liftId: LiftId): number {
  const variantId = variantsOf(liftId).find(id => usesBell(id) && lifts[id]);
  const variant = variantId && lifts[variantId];
  return variant && isStraining(variantId, variant, profile)
    ? bellKgOf(variantId, variant.position.loadKg)
    : Infinity;
}

function firstPosition(coach: CoachState, liftId: LiftId, ranges: Ranges): Position | null {
  const tooHeavyKg = strainingBellKg(coach, liftId);
  const profile = {
    ...coach.profile,
    bellsKg: coach.profile.bellsKg.filter(kg => kg < tooHeavyKg),
  };
  const loadKg = startingLoad(liftId, profile);
  if (loadKg === null || isTooHeavyToStart(liftId, loadKg, profile)) return null;
  return isFarOverGuide(liftId, loadKg, profile)
    ? cautiousStart(liftId, loadKg, ranges)
    : startPosition(loadKg, ranges);
}

/** Leaves a load that proved too heavy, or that the user no longer has. */
function withUsableLoad(
  coach: CoachState,
  liftId: LiftId,
  { position, isTooHeavy }: LiftState,
): Position | null {
  const { profile } = coach;
  const isOwned = !usesBell(liftId) || ownedLoads(liftId, profile).includes(position.loadKg);
  if (isOwned && !isTooHeavy) return position;

  const lighterKg = lighterLoad(liftId, position.loadKg, profile);
  if (lighterKg !== null) return placeLastHeld(coach, liftId, lighterKg, position.ranges);

  const [lightestKg] = ownedLoads(liftId, profile);
  if (isTooHeavy || lightestKg === undefined || isTooHeavyToStart(liftId, lightestKg, profile)) {
    return null;
  }
  return changeBell(liftId, position, lightestKg);
}

/** Whether the user has eased back in after a break since the lift was last trained. */
export function isFromBeforeBreak({ easeBack }: ReplayState, { at }: LiftState): boolean {
  return easeBack !== null && easeBack.at > at;
}

/** A lift can go undone for months while the user trains others. */
function isOutOfPractice(coach: CoachState, lift: LiftState): boolean {
  return (
    isFromBeforeBreak(coach, lift) || coach.lastEntryAt - lift.at > DAYS_TO_LOSE_PRACTICE * DAY_MS
  );
}

function easedBack(
  { easeBack, profile }: CoachState,
  liftId: LiftId,
  { at }: LiftState,
  position: Position,
): Position {
  const { loadKg, ranges } = position;
  const goesLighter = (easeBack?.lighterAt ?? 0) > at;
  const lighterKg = goesLighter ? lighterLoad(liftId, loadKg, profile) : null;
  return lighterKg === null ? atMostStart(position, ranges) : startPosition(lighterKg, ranges);
}

/** A program that asks for more reps than the lift is used to takes a lighter bell for them. */
function carryOver(profile: Profile, liftId: LiftId, position: Position, ranges: Ranges): Position {
  const needsMoreReps = ranges.reps.start > Math.max(position.reps, position.ranges.reps.start);
  const lighterKg = needsMoreReps ? lighterLoad(liftId, position.loadKg, profile) : null;
  return lighterKg === null ? fitInto(position, ranges) : startPosition(lighterKg, ranges);
}

/** Where a lift stands today on this ladder. Null when no load that the user has suits it. */
export function positionOn(
  coach: CoachState,
  liftId: LiftId,
  ranges: Ranges,
  limit = NO_LOAD_LIMIT,
): Position | null {
  const lift = stateOn(coach.lifts[liftId], ranges);
  const isLimited = !lift || lift.at <= limit.since;
  const limited = isLimited ? withoutBellsOver(coach, limit.bellKg) : coach;
  if (!lift) return firstPosition(limited, liftId, ranges);

  const usable = withUsableLoad(limited, liftId, lift);
  if (!usable) return null;
  const rested = isOutOfPractice(coach, lift) ? easedBack(coach, liftId, lift, usable) : usable;
  return carryOver(limited.profile, liftId, rested, ranges);
}

/** Where a lift stands on the ladder that it was last trained on. Null for a new or a replaced lift. */
export function positionOf(coach: CoachState, liftId: LiftId): Position | null {
  const lift = coach.lifts[liftId];
  return lift ? positionOn(coach, liftId, lift.position.ranges) : null;
}

/** Qualifying sessions in a row with the load that the lift now has. */
export function streakOf(coach: CoachState, liftId: LiftId, { loadKg, ranges }: Position): number {
  const lift = stateOn(coach.lifts[liftId], ranges);
  return lift?.position.loadKg === loadKg && !isFromBeforeBreak(coach, lift) ? lift.streak : 0;
}
