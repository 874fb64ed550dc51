import type { LiftId } from '../catalogue/ids.ts';
import type { Range } from '../catalogue/lift.ts';
import { LIFTS, repStepOf } from '../catalogue/lifts.ts';
import { rangesIn, type Item } from '../catalogue/programDay.ts';
import type { Program } from '../catalogue/programs.ts';
import type { Ranges } from '../catalogue/ranges.ts';
import type { Target } from '../history/session.ts';
import { clamp } from '../numbers.ts';
import { nextDay } from './queue.ts';
import type { CoachState } from './state.ts';

const LEAST_REP_STEPS = 2;

/** A round of a one-sided lift takes longer, so it gets fewer of them. */
function roundsFor(liftId: LiftId, replaced: Pick<Item, 'liftId' | 'ranges'>): Range {
  const { rounds, format } = replaced.ranges;
  if (LIFTS[liftId].sides <= LIFTS[replaced.liftId].sides) return rounds;
  const top = Math.max(2, format ? Math.floor(rounds.top / 2) : rounds.top - 1);
  return { start: Math.min(rounds.start, top), top };
}

function borrowedRanges(liftId: LiftId, replaced: Pick<Item, 'liftId' | 'ranges'>): Ranges {
  const { restS, reps, format } = replaced.ranges;
  const { start, top } = LIFTS[liftId].range;
  return {
    reps: { start, top: clamp(reps.top, start + LEAST_REP_STEPS * repStepOf(liftId), top) },
    rounds: roundsFor(liftId, replaced),
    restS,
    // Rungs up to another lift's usual reps would be far too many.
    ...(format && format.kind !== 'rep_ladder' && { format }),
  };
}

/**
 * A lift that takes another's place borrows its rounds and rest. But it has only one position, so
 * if it already has a ladder in this program, it keeps that one.
 */
export function variantRanges(
  { enrollment, lifts }: CoachState,
  program: Program,
  replaced: Pick<Item, 'liftId' | 'ranges'>,
  liftId: LiftId,
): Ranges {
  if (liftId === replaced.liftId) return replaced.ranges;
  const isInUse = enrollment?.programId === program.id && liftId in enrollment.firstPerformances;
  const earlier = isInUse || lifts[liftId]?.undo ? lifts[liftId]?.position.ranges : undefined;
  return rangesIn(program, liftId) ?? earlier ?? borrowedRanges(liftId, replaced);
}

/** The ladder that a lift would have in the place that this target holds. */
export function rangesInPlaceOf(
  coach: CoachState,
  { programLiftId, ranges }: Target,
  liftId: LiftId,
): Ranges {
  const { program } = nextDay(coach);
  return variantRanges(
    coach,
    program,
    { liftId: programLiftId, ranges: rangesIn(program, programLiftId) ?? ranges },
    liftId,
  );
}
