// These write the outbox once for many rows, and leave the replay to the caller.

import { isChoice, monthOf, type Entry, type Session } from '@rung/domain';
import { addToMonth } from './indexes';
import { removeReport } from './reports';
import { entryKeyOf, type UserStorage } from './schema';
import { invalidateMonth } from './storedReplay';
import { addToOutbox } from './syncState';

/** Skips any whose id is stored already, even as deleted. */
export function saveNewEntries(storage: UserStorage, entries: Entry[]): void {
  const added = entries.filter(entry => storage.get(entryKeyOf(entry)) === null);
  addToOutbox(storage, added.map(entryKeyOf));
  for (const entry of added) {
    const month = monthOf(entry.at);
    invalidateMonth(storage, month);
    addToMonth(storage, month, entryKeyOf(entry));
    if (isChoice(entry)) storage.setOrThrow(`choice/${entry.id}`, { row: entry, refusal: null });
    else storage.setOrThrow(`session/${entry.id}`, { row: entry, refusal: null });
  }
}

export function saveDeletions(storage: UserStorage, sessions: Session[]): void {
  addToOutbox(storage, sessions.map(entryKeyOf));
  for (const { id, at } of sessions) {
    invalidateMonth(storage, monthOf(at));
    removeReport(storage, id);
    storage.setOrThrow(`session/${id}`, { row: null, refusal: null });
  }
}
