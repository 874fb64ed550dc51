import { isOwnLift, LIFT_IDS, type LiftId } from './ids.ts';

export type ByLift<Value> = Partial<Record<LiftId, Value>>;

export function entriesOf<Value>(byLift: ByLift<Value>): [LiftId, Value][] {
  // TypeScript widens the keys of any object to `string`.
  return Object.entries(byLift) as [LiftId, Value][];
}

/** The catalogue's lifts in its own order, and then the user's. */
export function liftIdsIn(byLift: ByLift<unknown>): LiftId[] {
  return [
    ...LIFT_IDS.filter(liftId => liftId in byLift),
    ...Object.keys(byLift).filter(isOwnLift).sort(),
  ];
}

export function pick<Value>(byLift: ByLift<Value>, liftIds: LiftId[]): ByLift<Value> {
  const picked: ByLift<Value> = {};
  for (const liftId of liftIds) {
    if (liftId in byLift) picked[liftId] = byLift[liftId];
  }
  return picked;
}

export function omit<Value>(byLift: ByLift<Value>, liftIds: LiftId[]): ByLift<Value> {
  return Object.fromEntries(entriesOf(byLift).filter(([liftId]) => !liftIds.includes(liftId)));
}
