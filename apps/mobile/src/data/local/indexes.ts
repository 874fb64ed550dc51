import { groupBy, monthOf, type Entry, type Month } from '@rung/domain';
import type { EntryKey, RowKey, UserShelf } from './schema';

// An index is written before its row. After a crash it may name a row too many, but never too few.

function entryKeys(shelf: UserShelf): EntryKey[] {
  return [...shelf.keysUnder('session'), ...shelf.keysUnder('choice')];
}

export function rowKeys(shelf: UserShelf): RowKey[] {
  return [...entryKeys(shelf), ...shelf.keysUnder('day')];
}

/** For a first start, and for when an index has been damaged. */
function rebuildMonths(shelf: UserShelf): Map<Month, EntryKey[]> {
  const dated = entryKeys(shelf).flatMap(key => {
    const entry = shelf.get(key)?.row;
    return entry ? [{ key, month: monthOf(entry.at) }] : [];
  });
  const keysByMonth = new Map<Month, EntryKey[]>();
  for (const [month, rows] of groupBy(dated, row => row.month)) {
    const keys = rows.map(({ key }) => key);
    keysByMonth.set(month, keys);
    shelf.set(`entries/${month}`, keys);
  }
  shelf.set('months', [...keysByMonth.keys()].sort());
  return keysByMonth;
}

/** Oldest first. */
export function monthsOf(shelf: UserShelf): Month[] {
  return shelf.get('months') ?? [...rebuildMonths(shelf).keys()].sort();
}

function keysIn(shelf: UserShelf, month: Month): EntryKey[] {
  return shelf.get(`entries/${month}`) ?? rebuildMonths(shelf).get(month) ?? [];
}

export function entriesIn(shelf: UserShelf, month: Month): Entry[] {
  return keysIn(shelf, month).flatMap<Entry>(key => shelf.get(key)?.row ?? []);
}

export function addToMonth(shelf: UserShelf, month: Month, key: EntryKey): void {
  const months = monthsOf(shelf);
  const isNewMonth = !months.includes(month);
  const keys = isNewMonth ? [] : keysIn(shelf, month);
  if (!keys.includes(key)) shelf.set(`entries/${month}`, [...keys, key]);
  if (isNewMonth) shelf.set('months', [...months, month].sort());
}

function isUnsynced(shelf: UserShelf, key: RowKey): boolean {
  return (shelf.get(key)?.unsyncedIds.length ?? 0) > 0;
}

export function outboxOf(shelf: UserShelf): RowKey[] {
  return shelf.get('outbox') ?? rowKeys(shelf).filter(key => isUnsynced(shelf, key));
}

export function addToOutbox(shelf: UserShelf, key: RowKey): void {
  const outbox = outboxOf(shelf);
  if (!outbox.includes(key)) shelf.set('outbox', [...outbox, key]);
}

export function pruneOutbox(shelf: UserShelf): void {
  shelf.set(
    'outbox',
    outboxOf(shelf).filter(key => isUnsynced(shelf, key)),
  );
}
