import { isComplex } from '../catalogue/lifts.ts';
import type { RoutineLift } from './routine.ts';

/** A lift that runs by the clock cannot wait for another. */
export function canAlternate({ liftId, ranges: { format } }: RoutineLift): boolean {
  return !isComplex(liftId) && (format === undefined || format.kind === 'rep_ladder');
}

export function unpaired({ liftId, ranges }: RoutineLift): RoutineLift {
  return { liftId, ranges };
}

function arePaired(lift: RoutineLift, other: RoutineLift | undefined): boolean {
  return (
    other !== undefined &&
    lift.pairedWith === other.liftId &&
    other.pairedWith === lift.liftId &&
    canAlternate(lift) &&
    canAlternate(other)
  );
}

/** Ends each pair that has lost a lift, been parted, or can no longer take turns. */
export function withoutBrokenPairs(lifts: RoutineLift[]): RoutineLift[] {
  return lifts.map((lift, index) =>
    arePaired(lift, lifts[index - 1]) || arePaired(lift, lifts[index + 1]) ? lift : unpaired(lift),
  );
}
