import type { LiftId } from '../catalogue/ids.ts';
import { canAlternate, withoutBrokenPairs } from './pairs.ts';
import type { RoutineLift } from './routine.ts';

/** Each group is a lift by itself, or a pair. */
function groupsOf(lifts: RoutineLift[]): RoutineLift[][] {
  const groups: RoutineLift[][] = [];
  for (const lift of lifts) {
    const previous = groups.at(-1);
    if (previous?.some(({ pairedWith }) => pairedWith === lift.liftId)) previous.push(lift);
    else groups.push([lift]);
  }
  return groups;
}

/** Puts a lift, with the rest of its pair, before the lift or the pair that it follows. */
export function movedUp(lifts: RoutineLift[], liftId: LiftId): RoutineLift[] {
  const groups = groupsOf(lifts);
  const index = groups.findIndex(([first]) => first?.liftId === liftId);
  if (index > 0) groups.splice(index - 1, 0, ...groups.splice(index, 1));
  return groups.flatMap(group => (group[1]?.liftId === liftId ? group.reverse() : group));
}

export function canPair(first: RoutineLift, second: RoutineLift): boolean {
  return [first, second].every(lift => canAlternate(lift) && lift.pairedWith === undefined);
}

/** Puts each of `changed` in the place of the same lift. */
export function withChangedLifts(lifts: RoutineLift[], ...changed: RoutineLift[]): RoutineLift[] {
  return withoutBrokenPairs(
    lifts.map(lift => changed.find(({ liftId }) => liftId === lift.liftId) ?? lift),
  );
}

export function withPair(
  lifts: RoutineLift[],
  first: RoutineLift,
  second: RoutineLift,
): RoutineLift[] {
  return withChangedLifts(
    lifts,
    { ...first, pairedWith: second.liftId },
    { ...second, pairedWith: first.liftId },
  );
}

export function withoutLift(lifts: RoutineLift[], liftId: LiftId): RoutineLift[] {
  return withoutBrokenPairs(lifts.filter(lift => lift.liftId !== liftId));
}
