import { COMPLEXES } from '../catalogue/complexes.ts';
import type { Format } from '../catalogue/format.ts';
import type { Variation } from '../catalogue/harder.ts';
import type { ComplexId, LiftId } from '../catalogue/ids.ts';
import { isComplex } from '../catalogue/lifts.ts';
import type { Ranges } from '../catalogue/ranges.ts';
import { targetOf, type Session, type Target } from '../history/session.ts';
import type { Slot } from '../history/sets.ts';
import { groupBy } from '../lists.ts';
import type { Timing } from './timeline.ts';

/** Pauses and slow lowering make a round of a complex this much longer. */
const SLOWER_ROUND = 4 / 3;

export function complexRoundSeconds(
  complexId: ComplexId,
  variation: Variation | undefined,
): number {
  const { roundS } = COMPLEXES[complexId];
  return variation ? Math.round(roundS * SLOWER_ROUND) : roundS;
}

/** Null where the user sets the pace. */
export function timingOf(
  liftId: LiftId,
  { restS, ranges, variation }: { restS: number; ranges?: Ranges; variation?: Variation },
): Timing | null {
  const format = ranges?.format;
  switch (format?.kind) {
    case 'on_the_minute':
      return { workS: 60, restS: 0 };
    case 'intervals':
      return { workS: format.workS, restS };
    case 'max_reps':
      return { workS: format.seconds, restS: 0 };
    case 'rep_ladder':
    case undefined:
      return isComplex(liftId) ? { workS: complexRoundSeconds(liftId, variation), restS } : null;
  }
}

/** Whether each side has a turn of the clock to itself. Otherwise one turn is a whole round. */
export function isTimedBySide(format: Format | undefined): boolean {
  return format?.kind === 'on_the_minute' || format?.kind === 'intervals';
}

/** Shares slots out among the sets of a timeline. */
export function slotsByTimedSet(slots: Slot[], format: Format | undefined): Slot[][] {
  if (isTimedBySide(format)) return slots.map(slot => [slot]);
  return [...groupBy(slots, slot => slot.round).values()];
}

/** The length of a test of as many reps as possible. Null for any other target. */
export function testSecondsOf(target: Target | null): number | null {
  const format = target?.ranges.format;
  return format?.kind === 'max_reps' ? format.seconds : null;
}

/** Null unless the session had the lift as such a test. */
export function testMinutesIn(session: Session, liftId: LiftId): number | null {
  const seconds = testSecondsOf(targetOf(session, liftId));
  return seconds && Math.ceil(seconds / 60);
}
