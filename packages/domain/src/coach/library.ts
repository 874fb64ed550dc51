import type { ByLift } from '../catalogue/byLift.ts';
import type { Choice } from '../history/choice.ts';
import { isChoice, type Entry } from '../history/entry.ts';
import type { OwnLifts } from '../ownLifts/ownLift.ts';
import type { Routine } from '../routines/routine.ts';
import { routinesAfter } from '../routines/saved.ts';

/**
 * What the user has made for themselves. No decision rests on it, since a session carries its own
 * copy of its routine and a lift's id says what kind of lift it is.
 */
export type Library = { routines: Routine[]; ownLifts: OwnLifts; liftNotes: ByLift<string> };

export const EMPTY_LIBRARY: Library = { routines: [], ownLifts: {}, liftNotes: {} };

const KINDS = ['save_routine', 'delete_routine', 'save_own_lift', 'note_lift'] as const;

export type LibraryChange = Choice & { kind: (typeof KINDS)[number] };

export function isLibraryChange(entry: Entry): entry is LibraryChange {
  return isChoice(entry) && KINDS.some(kind => kind === entry.kind);
}

export function withLibraryChange<State extends Library>(
  state: State,
  change: LibraryChange,
): State {
  switch (change.kind) {
    case 'save_routine':
    case 'delete_routine':
      return { ...state, routines: routinesAfter(state.routines, change) };
    case 'save_own_lift': {
      const { liftId, name, isArchived } = change;
      return { ...state, ownLifts: { ...state.ownLifts, [liftId]: { name, isArchived } } };
    }
    case 'note_lift':
      return { ...state, liftNotes: { ...state.liftNotes, [change.liftId]: change.note } };
  }
}
