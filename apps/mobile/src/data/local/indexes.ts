import { monthOf, type Entry, type Month } from '@rung/domain';
import type { EntryKey, RowKey, UserStorage } from './schema';

// An index is written before its row. After a crash it may name a row too many, but never too few.

function entryKeys(storage: UserStorage): EntryKey[] {
  return [...storage.keysUnder('session'), ...storage.keysUnder('choice')];
}

export function rowKeys(storage: UserStorage): RowKey[] {
  return [...entryKeys(storage), ...storage.keysUnder('day'), ...storage.keysUnder('unknown')];
}

/** What the month indexes should hold, found the slow way. It is used while one is damaged. */
function scanMonths(storage: UserStorage): Map<Month, EntryKey[]> {
  const keysByMonth = new Map<Month, EntryKey[]>();
  for (const key of entryKeys(storage)) {
    const entry = storage.get(key)?.row;
    if (!entry) continue;
    const month = monthOf(entry.at);
    keysByMonth.set(month, [...(keysByMonth.get(month) ?? []), key]);
  }
  return keysByMonth;
}

export function rebuildMonthIndexes(storage: UserStorage): void {
  const keysByMonth = scanMonths(storage);
  for (const [month, keys] of keysByMonth) storage.set(`entries/${month}`, keys);
  storage.set('months', [...keysByMonth.keys()].sort());
}

/** Oldest first. */
export function monthsOf(storage: UserStorage): Month[] {
  return storage.get('months') ?? [...scanMonths(storage).keys()].sort();
}

function keysIn(storage: UserStorage, month: Month): EntryKey[] {
  return storage.get(`entries/${month}`) ?? scanMonths(storage).get(month) ?? [];
}

export function entriesIn(storage: UserStorage, month: Month): Entry[] {
  // An entry that has moved to another month stays listed under this one too.
  return keysIn(storage, month)
    .flatMap<Entry>(key => storage.get(key)?.row ?? [])
    .filter(entry => monthOf(entry.at) === month);
}

export function addToMonth(storage: UserStorage, month: Month, key: EntryKey): void {
  const months = monthsOf(storage);
  const isNewMonth = !months.includes(month);
  const keys = isNewMonth ? [] : keysIn(storage, month);
  if (!keys.includes(key)) storage.set(`entries/${month}`, [...keys, key]);
  if (isNewMonth) storage.set('months', [...months, month].sort());
}
