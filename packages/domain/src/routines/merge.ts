import { dequal } from 'dequal/lite';
import { isWithin } from '../limits.ts';
import { withoutBrokenPairs } from './pairs.ts';
import { ROUTINE_LIMITS, type Routine, type RoutineLift } from './routine.ts';

function findLift(lifts: RoutineLift[], { liftId }: RoutineLift): RoutineLift | undefined {
  return lifts.find(lift => lift.liftId === liftId);
}

function isReordered(before: RoutineLift[], after: RoutineLift[]): boolean {
  const keptBefore = before.filter(lift => findLift(after, lift));
  const keptAfter = after.filter(lift => findLift(before, lift));
  return keptAfter.some(({ liftId }, index) => liftId !== keptBefore[index]?.liftId);
}

function mergeLifts(
  current: RoutineLift[],
  before: RoutineLift[],
  after: RoutineLift[],
): RoutineLift[] {
  const [leading, following] =
    isReordered(before, current) && !isReordered(before, after)
      ? [current, after]
      : [after, current];
  const inEither = [...leading, ...following.filter(lift => !findLift(leading, lift))];

  return inEither.flatMap(lift => {
    const isEdited = !dequal(findLift(before, lift), findLift(after, lift));
    return findLift(isEdited ? after : current, lift) ?? [];
  });
}

/**
 * Applies what changed from `before` to `after`, and keeps whatever else another phone has changed
 * in `current`. Where both changed the name, the order or one lift, this edit stands.
 */
export function withRoutineChanges(current: Routine, before: Routine, after: Routine): Routine {
  const lifts = withoutBrokenPairs(mergeLifts(current.lifts, before.lifts, after.lifts));
  return {
    id: current.id,
    name: after.name === before.name ? current.name : after.name,
    // Between them, two phones can remove every lift or add too many.
    lifts: isWithin(lifts.length, ROUTINE_LIMITS.lifts) ? lifts : after.lifts,
  };
}
