import {
  blankDay,
  editFields,
  editSession,
  isReplayed,
  monthOf,
  type Choice,
  type Entry,
  type Instant,
  type LocalDate,
  type ReadinessDay,
  type Session,
} from '@rung/domain';
import type { OpenSession } from '@/types/session';
import { addToMonth } from './indexes';
import { removeReport } from './reports';
import { idIn, type EntryKey, type UserStorage } from './schema';
import { invalidateMonth, writeAndReplay } from './storedReplay';
import { addToOutbox } from './syncState';

export function readSession(storage: UserStorage, id: string): Session | null {
  return storage.get(`session/${id}`)?.row ?? null;
}

export function readDay(storage: UserStorage, date: LocalDate): ReadinessDay {
  return storage.get(`day/${date}`)?.row ?? blankDay(date);
}

export function readOpenSession(storage: UserStorage): OpenSession | null {
  const progress = storage.get('activity');
  const session = progress && readSession(storage, progress.sessionId);
  return progress && session?.endedAt === null ? { session, progress } : null;
}

/** Call before a stored entry is replaced. Its next version may be in another month. */
function invalidateStoredEntry(storage: UserStorage, key: EntryKey): void {
  const entry = storage.get(key)?.row;
  if (entry && isReplayed(entry)) invalidateMonth(storage, monthOf(entry.at));
  removeReport(storage, idIn(key));
}

/** What differs from the stored session counts as edited now. Remove a log with `withLogs`. */
export function saveEditedSession(storage: UserStorage, edited: Session, now: Instant): void {
  const key = `session/${edited.id}` as const;
  const stored = readSession(storage, edited.id);
  const session = editSession(stored ?? edited, edited, now);
  function write(): void {
    addToMonth(storage, monthOf(session.at), key);
    addToOutbox(storage, [key]);
    storage.setOrThrow(key, { row: session, refusal: null });
  }

  if (session.endedAt === null) return write();
  const wasInProgress = stored?.endedAt === null;
  if (!wasInProgress) invalidateStoredEntry(storage, key);
  writeAndReplay(storage, session, write);
}

export function saveChoice(storage: UserStorage, choice: Choice): void {
  const key = `choice/${choice.id}` as const;
  invalidateStoredEntry(storage, key);
  writeAndReplay(storage, choice, () => {
    addToMonth(storage, monthOf(choice.at), key);
    addToOutbox(storage, [key]);
    storage.setOrThrow(key, { row: choice, refusal: null });
  });
}

export function saveDeletion(storage: UserStorage, id: string): void {
  invalidateStoredEntry(storage, `session/${id}`);
  addToOutbox(storage, [`session/${id}`]);
  storage.setOrThrow(`session/${id}`, { row: null, refusal: null });
  storage.remove(`read/${id}`);
}

export function saveEditedDay(storage: UserStorage, edited: ReadinessDay, now: Instant): void {
  const row = editFields(readDay(storage, edited.date), edited, now);
  addToOutbox(storage, [`day/${row.date}`]);
  storage.setOrThrow(`day/${row.date}`, { row, refusal: null });
}

/** For a score or a health store's readings, which can be worked out again if they are lost. */
export function saveDerivedDay(storage: UserStorage, derived: ReadinessDay, now: Instant): void {
  const row = editFields(readDay(storage, derived.date), derived, now);
  addToOutbox(storage, [`day/${row.date}`]);
  storage.set(`day/${row.date}`, { row, refusal: null });
}

function prepareForEntry(storage: UserStorage, key: EntryKey, { at }: Entry): void {
  invalidateStoredEntry(storage, key);
  invalidateMonth(storage, monthOf(at));
  addToMonth(storage, monthOf(at), key);
}

export function saveDownloadedSession(storage: UserStorage, session: Session): void {
  prepareForEntry(storage, `session/${session.id}`, session);
  storage.set(`session/${session.id}`, { row: session, refusal: null });
}

export function saveDownloadedChoice(storage: UserStorage, choice: Choice): void {
  prepareForEntry(storage, `choice/${choice.id}`, choice);
  storage.set(`choice/${choice.id}`, { row: choice, refusal: null });
}

export function saveDownloadedDeletion(storage: UserStorage, id: string): void {
  invalidateStoredEntry(storage, `session/${id}`);
  storage.set(`session/${id}`, { row: null, refusal: null });
  storage.remove(`unknown/session/${id}`);
  storage.remove(`read/${id}`);
}

export function saveDownloadedDay(storage: UserStorage, day: ReadinessDay): void {
  storage.set(`day/${day.date}`, { row: day, refusal: null });
}
