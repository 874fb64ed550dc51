import { compareVariations } from '../catalogue/harder.ts';
import type { LiftId } from '../catalogue/ids.ts';
import { repStepOf } from '../catalogue/lifts.ts';
import type { Ranges } from '../catalogue/ranges.ts';
import type { Dose, Target } from '../history/session.ts';

/** A place on one lift's ladder. */
export type Position = Dose & { ranges: Ranges };

const STEEP_RISE = 1.25;

/** Half the start reps, rounded up to a whole step. */
export function repFloor(liftId: LiftId, ranges: Ranges): number {
  const step = repStepOf(liftId);
  return Math.ceil(ranges.reps.start / 2 / step) * step;
}

export function startPosition(loadKg: number, ranges: Ranges): Position {
  const { reps, rounds, restS } = ranges;
  return { loadKg, reps: reps.start, rounds: rounds.start, restS: restS.start, ranges };
}

/** The start for a much heavier bell or a harder lift. */
export function cautiousStart(liftId: LiftId, loadKg: number, ranges: Ranges): Position {
  return { ...startPosition(loadKg, ranges), reps: repFloor(liftId, ranges) };
}

export function isSteepRise(fromKg: number, toKg: number): boolean {
  return toKg > fromKg * STEEP_RISE;
}

export function changeBell(liftId: LiftId, position: Position, loadKg: number): Position {
  return isSteepRise(position.loadKg, loadKg)
    ? cautiousStart(liftId, loadKg, position.ranges)
    : startPosition(loadKg, position.ranges);
}

/** What a target would have been, had its session not been reduced. */
export function fullPositionOf({
  loadKg,
  reps,
  rounds,
  restS,
  ranges,
  variation,
  reducedFrom,
}: Target): Position {
  return { loadKg, reps, rounds, restS, ranges, ...(variation && { variation }), ...reducedFrom };
}

/** The start of the ladder, or the position itself where that is lower still. */
export function atMostStart(position: Position, ranges: Ranges): Position {
  return {
    ...position,
    ranges,
    reps: Math.min(position.reps, ranges.reps.start),
    rounds: Math.min(position.rounds, ranges.rounds.start),
    restS: Math.max(position.restS, ranges.restS.start),
  };
}

export function isAtTop({ reps, rounds, ranges }: Position): boolean {
  return reps >= ranges.reps.top && rounds >= ranges.rounds.top;
}

/** Positive if `a` is the harder. Load counts first, then the variation, reps, then rounds, then less rest. */
export function compareDoses(a: Dose, b: Dose): number {
  return (
    a.loadKg - b.loadKg ||
    compareVariations(a.variation, b.variation) ||
    a.reps - b.reps ||
    a.rounds - b.rounds ||
    b.restS - a.restS
  );
}

/** Moves a position onto another ladder, and never makes it harder. */
export function fitInto(position: Position, ranges: Ranges): Position {
  // Three rounds of 3 are 9 reps, and three ladders to 3 are 18.
  if (position.ranges.format?.kind !== ranges.format?.kind) {
    return { ...atMostStart(position, ranges), restS: ranges.restS.start };
  }

  const keepsExtraReps = position.ranges.reps.top === ranges.reps.top;
  return {
    ...position,
    ranges,
    reps: keepsExtraReps ? position.reps : Math.min(position.reps, ranges.reps.top),
    rounds: Math.min(position.rounds, ranges.rounds.top),
    restS: Math.max(position.restS, ranges.restS.floor),
  };
}
