import type { LiftId } from '../catalogue/ids.ts';
import { repStepOf } from '../catalogue/lifts.ts';
import type { Ranges } from '../catalogue/ranges.ts';
import type { Dose } from '../history/session.ts';
import { clamp } from '../numbers.ts';
import type { Profile } from '../profile.ts';
import { lighterLoad } from './loads.ts';

/** Where the user stands on one lift's ladder. */
export type Position = Dose & {
  ranges: Ranges;
  /**
   * Qualifying sessions in a row at this load, up to the number that earns a bell. If it went on
   * counting, a correction would change every later month, and each would have to be replayed.
   */
  streak: number;
};

export const SESSIONS_TO_EARN_BELL = 2;

const STEEP_RISE = 1.25;

export function hasEarnedBell({ streak }: Position): boolean {
  return streak >= SESSIONS_TO_EARN_BELL;
}

/** Half the start reps, rounded up to a whole step. */
export function repFloor(liftId: LiftId, ranges: Ranges): number {
  const step = repStepOf(liftId);
  return Math.ceil(ranges.reps.start / 2 / step) * step;
}

export function startPosition(loadKg: number, ranges: Ranges): Position {
  const { reps, rounds, restS } = ranges;
  return { loadKg, reps: reps.start, rounds: rounds.start, restS: restS.start, ranges, streak: 0 };
}

/** The start for a much heavier bell or a harder lift. */
export function cautiousStart(liftId: LiftId, loadKg: number, ranges: Ranges): Position {
  return { ...startPosition(loadKg, ranges), reps: repFloor(liftId, ranges) };
}

export function changeBell(liftId: LiftId, position: Position, loadKg: number): Position {
  return loadKg > position.loadKg * STEEP_RISE
    ? cautiousStart(liftId, loadKg, position.ranges)
    : startPosition(loadKg, position.ranges);
}

/** Moves a position onto a program's ladder. On the ladder it came from, it stays as it is. */
export function carryOver(
  liftId: LiftId,
  position: Position,
  ranges: Ranges,
  profile: Profile,
): Position {
  const old = position.ranges;
  const fitted = {
    ...position,
    ranges,
    rounds: clamp(position.rounds, ranges.rounds.start, ranges.rounds.top),
    restS: clamp(position.restS, ranges.restS.floor, ranges.restS.start),
  };
  if (old.reps.start === ranges.reps.start && old.reps.top === ranges.reps.top) return fitted;

  const wouldRaiseReps = position.reps < ranges.reps.start && ranges.reps.start > old.reps.start;
  const lighterKg = lighterLoad(liftId, position.loadKg, profile);
  if (wouldRaiseReps && lighterKg !== null) return startPosition(lighterKg, ranges);
  return { ...fitted, reps: Math.min(position.reps, ranges.reps.top), streak: 0 };
}
