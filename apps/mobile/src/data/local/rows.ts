import {
  blankDay,
  editFields,
  monthOf,
  type Choice,
  type Instant,
  type LocalDate,
  type ReadinessDay,
  type Session,
} from '@rung/domain';
import { addToMonth, addToOutbox } from './indexes';
import type { UserStorage } from './schema';
import { invalidateMonth, writeAndReplay } from './storedReplay';

export function readSession(storage: UserStorage, id: string): Session | null {
  return storage.get(`session/${id}`)?.row ?? null;
}

export function readDay(storage: UserStorage, date: LocalDate): ReadinessDay {
  return storage.get(`day/${date}`)?.row ?? blankDay(date);
}

/** `changedIds` names the logs that changed, or the session itself for anything else in it. */
export function saveEditedSession(
  storage: UserStorage,
  session: Session,
  changedIds: string[],
): void {
  const key = `session/${session.id}` as const;
  const unsyncedIds = [...new Set([...(storage.get(key)?.unsyncedIds ?? []), ...changedIds])];

  function write(): void {
    addToMonth(storage, monthOf(session.at), key);
    addToOutbox(storage, key);
    storage.set(key, { row: session, unsyncedIds, refusal: null });
  }

  if (session.endedAt === null) write();
  else writeAndReplay(storage, session, write);
}

/** What this phone has changed in the session stays unsynced. */
export function saveDownloadedSession(storage: UserStorage, session: Session): void {
  const key = `session/${session.id}` as const;
  const unsyncedIds = storage.get(key)?.unsyncedIds ?? [];
  invalidateMonth(storage, monthOf(session.at));
  addToMonth(storage, monthOf(session.at), key);
  storage.set(key, { row: session, unsyncedIds, refusal: null });
}

function invalidateMonthOfSession(storage: UserStorage, id: string): void {
  const session = readSession(storage, id);
  if (session && session.endedAt !== null) invalidateMonth(storage, monthOf(session.at));
}

export function saveDeletion(storage: UserStorage, id: string): void {
  invalidateMonthOfSession(storage, id);
  addToOutbox(storage, `session/${id}`);
  storage.set(`session/${id}`, { row: null, unsyncedIds: [id], refusal: null });
}

export function saveDownloadedDeletion(storage: UserStorage, id: string): void {
  invalidateMonthOfSession(storage, id);
  storage.set(`session/${id}`, { row: null, unsyncedIds: [], refusal: null });
}

export function saveChoice(storage: UserStorage, choice: Choice): void {
  const key = `choice/${choice.id}` as const;
  writeAndReplay(storage, choice, () => {
    addToMonth(storage, monthOf(choice.at), key);
    addToOutbox(storage, key);
    storage.set(key, { row: choice, unsyncedIds: [choice.id], refusal: null });
  });
}

export function saveDownloadedChoice(storage: UserStorage, choice: Choice): void {
  const key = `choice/${choice.id}` as const;
  invalidateMonth(storage, monthOf(choice.at));
  addToMonth(storage, monthOf(choice.at), key);
  storage.set(key, { row: choice, unsyncedIds: [], refusal: null });
}

export function saveEditedDay(storage: UserStorage, day: ReadinessDay, now: Instant): void {
  saveUnsyncedDay(storage, editFields(readDay(storage, day.date), day, now));
}

export function saveUnsyncedDay(storage: UserStorage, day: ReadinessDay): void {
  addToOutbox(storage, `day/${day.date}`);
  storage.set(`day/${day.date}`, { row: day, unsyncedIds: [day.date], refusal: null });
}

export function saveDownloadedDay(storage: UserStorage, day: ReadinessDay): void {
  storage.set(`day/${day.date}`, { row: day, unsyncedIds: [], refusal: null });
}
