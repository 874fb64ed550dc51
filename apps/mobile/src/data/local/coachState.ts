// The coach's state is stored in parts, so that finishing a session writes only the lifts that it had.

import { entriesOf, RULES_VERSION, type CoachState, type LiftId } from '@rung/domain';
import type { UserStorage } from './schema';

/** What the stored parts hold, as last read or written. */
const inMemory = new WeakMap<UserStorage, CoachState>();

function liftIdsOf({ lifts, records }: CoachState): LiftId[] {
  return [...new Set([...entriesOf(lifts), ...entriesOf(records)].map(([liftId]) => liftId))];
}

/** Null while the stored replay is out of date. */
export function readCoachState(storage: UserStorage): CoachState | null {
  const known = inMemory.get(storage);
  if (known) return storage.has('coachState') ? known : null;

  const stored = storage.get('coachState');
  if (stored?.rulesVersion !== RULES_VERSION) return null;
  const library = storage.get('library');
  if (!library) return null;
  const coach: CoachState = { lifts: {}, records: {}, ...stored.state, ...library };
  for (const liftId of stored.liftIds) {
    const lift = storage.get(`lift/${liftId}`);
    if (!lift) return null;
    if (lift.state) coach.lifts[liftId] = lift.state;
    if (lift.record) coach.records[liftId] = lift.record;
  }
  inMemory.set(storage, coach);
  return coach;
}

/** A replay makes new objects only for what it changes, so the rest is not written again. */
export function saveCoachState(storage: UserStorage, coach: CoachState): void {
  const before = inMemory.get(storage);
  const { lifts, records, routines, ownLifts, liftNotes, ...state } = coach;
  const liftIds = liftIdsOf(coach);

  for (const liftId of liftIds) {
    const isSame =
      lifts[liftId] === before?.lifts[liftId] && records[liftId] === before?.records[liftId];
    if (!isSame) storage.set(`lift/${liftId}`, { state: lifts[liftId], record: records[liftId] });
  }
  for (const liftId of before ? liftIdsOf(before) : []) {
    if (!lifts[liftId] && !records[liftId]) storage.remove(`lift/${liftId}`);
  }
  const isSameLibrary =
    routines === before?.routines && ownLifts === before.ownLifts && liftNotes === before.liftNotes;
  if (!isSameLibrary) storage.set('library', { routines, ownLifts, liftNotes });

  storage.set('coachState', { rulesVersion: RULES_VERSION, state, liftIds });
  inMemory.set(storage, coach);
}
