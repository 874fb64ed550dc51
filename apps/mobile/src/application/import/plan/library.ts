// What an import brings besides its sessions: own lifts, routines and notes on lifts.

import {
  entriesOf,
  groupBy,
  isOwnLift,
  LONGEST_NOTE,
  ownLiftIds,
  tidyNote,
  withoutBrokenPairs,
  type ByLift,
  type CoachState,
  type Library,
  type LiftId,
  type OwnLiftId,
  type Routine,
  type RoutineLift,
} from '@rung/domain';
import type { NameMapping, Workout } from '@/types/import';
import { shortened } from '../text';
import { isCardio, mappingKeyOfLift } from './rows';

type Mappings = Map<string, NameMapping>;

/** The file's own lifts that the user lacks. An archived one counts only if a routine has it. */
export function missingOwnLifts({ ownLifts, routines }: Library, coach: CoachState): OwnLiftId[] {
  const known = new Set(ownLiftIds(coach));
  const wanted = new Set([
    ...entriesOf(ownLifts).flatMap(([liftId, { isArchived }]) => (isArchived ? [] : liftId)),
    ...routines.flatMap(({ lifts }) => lifts.map(({ liftId }) => liftId)),
  ]);
  return [...wanted].filter(isOwnLift).filter(liftId => !known.has(liftId));
}

function mappedLift(liftId: LiftId, mappings: Mappings): LiftId {
  const destination = mappings.get(mappingKeyOfLift(liftId))?.destination;
  return destination && !isCardio(destination) ? destination : liftId;
}

function withMappedLifts(routine: Routine, mappings: Mappings): Routine {
  // Two of the file's lifts can become one, and no lift comes twice in a routine.
  const lifts = new Map<LiftId, RoutineLift>();
  for (const lift of routine.lifts) {
    const liftId = mappedLift(lift.liftId, mappings);
    const pairedWith = lift.pairedWith && mappedLift(lift.pairedWith, mappings);
    lifts.set(liftId, { ...lift, liftId, pairedWith });
  }
  return { ...routine, lifts: withoutBrokenPairs([...lifts.values()]) };
}

/** A routine keeps its id, by which it is known when it comes again. */
export function newRoutines(
  { routines }: Library,
  mappings: Mappings,
  coach: CoachState,
): Routine[] {
  return routines
    .filter(routine => !coach.routines.some(({ id }) => id === routine.id))
    .map(routine => withMappedLifts(routine, mappings));
}

/** The latest note on each lift that has none yet. `workouts` run oldest first. */
export function newLiftNotes(
  { workouts, library }: { workouts: Workout[]; library: Library },
  names: NameMapping[],
  coach: CoachState,
): ByLift<string> {
  const mappings = new Map(names.map(mapping => [mapping.key, mapping]));
  const namesByText = groupBy(names, ({ name }) => name.toLowerCase());
  const latest: ByLift<string> = {};
  for (const [name, note] of workouts.flatMap(({ liftNotes }) => [...liftNotes])) {
    const liftId = namesByText.get(name.toLowerCase())?.[0]?.destination;
    if (liftId && !isCardio(liftId)) latest[liftId] = note;
  }
  for (const [liftId, note] of entriesOf(library.liftNotes)) {
    latest[mappedLift(liftId, mappings)] = note;
  }
  return Object.fromEntries(
    entriesOf(latest)
      .filter(([liftId, note]) => note !== '' && !coach.liftNotes[liftId])
      .map(([liftId, note]) => [liftId, shortened(tidyNote(note), LONGEST_NOTE)]),
  );
}
