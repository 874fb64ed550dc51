import type { LiftId } from '../catalogue/ids.ts';
import type { Range } from '../catalogue/lift.ts';
import { isSlowLift, liftOf, repStepOf } from '../catalogue/lifts.ts';
import type { Item } from '../catalogue/programDay.ts';
import type { Ranges } from '../catalogue/ranges.ts';
import { clamp } from '../numbers.ts';
import { isRoutineDay, rangesOn, type TrainingDay } from '../routines/day.ts';
import type { PlannedLift } from './offer.ts';
import type { CoachState } from './state.ts';

const LEAST_REP_STEPS = 2;

/** A round of a one-sided lift takes longer, so it gets fewer of them. */
function roundsFor(liftId: LiftId, replaced: Pick<Item, 'liftId' | 'ranges'>): Range {
  const { rounds, format } = replaced.ranges;
  if (liftOf(liftId).sides <= liftOf(replaced.liftId).sides) return rounds;
  const top = Math.max(2, format ? Math.floor(rounds.top / 2) : rounds.top - 1);
  const start = format ? Math.ceil(rounds.start / 2) : rounds.start;
  return { start: Math.min(start, top), top };
}

function borrowedRanges(liftId: LiftId, replaced: Pick<Item, 'liftId' | 'ranges'>): Ranges {
  const { restS, reps, format } = replaced.ranges;
  const { start, top } = liftOf(liftId).range;
  const rounds = roundsFor(liftId, replaced);
  const isLowRepLift = isSlowLift(liftId) && start <= reps.top;
  if (format?.kind === 'rep_ladder' && isLowRepLift) return { ...replaced.ranges, rounds };

  return {
    reps: { start, top: clamp(reps.top, start + LEAST_REP_STEPS * repStepOf(liftId), top) },
    rounds,
    restS,
    // Rungs up to another lift's usual reps would be far too many.
    ...(format && format.kind !== 'rep_ladder' && { format }),
  };
}

/**
 * A lift that takes another's place borrows its rounds and rest. But it has only one position in a
 * program, so if it already has a ladder there, it keeps that one.
 */
export function variantRanges(
  { enrollment, lifts }: CoachState,
  day: TrainingDay,
  replaced: Pick<Item, 'liftId' | 'ranges'>,
  liftId: LiftId,
): Ranges {
  if (liftId === replaced.liftId) return replaced.ranges;
  const own = rangesOn(day, liftId);
  if (isRoutineDay(day)) return own ?? borrowedRanges(liftId, replaced);

  const isInUse =
    enrollment?.programId === day.program.id && liftId in enrollment.firstPerformances;
  const earlier = isInUse || lifts[liftId]?.undo ? lifts[liftId]?.position.ranges : undefined;
  return own ?? earlier ?? borrowedRanges(liftId, replaced);
}

/** The ladder that a lift would have in the place that this target holds. */
export function rangesInPlaceOf(
  coach: CoachState,
  { day, target: { programLiftId, ranges } }: PlannedLift,
  liftId: LiftId,
): Ranges {
  return variantRanges(
    coach,
    day,
    { liftId: programLiftId, ranges: rangesOn(day, programLiftId) ?? ranges },
    liftId,
  );
}
