import {
  blankDay,
  monthOf,
  type Choice,
  type LocalDate,
  type ReadinessDay,
  type Session,
} from '@rung/domain';
import { addToMonth, addToOutbox } from './indexes';
import { markStale } from './replayed';
import type { UserShelf } from './schema';

// `unsyncedIds` names what this phone has changed. It is empty for a row from the server.

export function readSession(shelf: UserShelf, id: string): Session | null {
  return shelf.get(`session/${id}`)?.row ?? null;
}

export function writeSession(shelf: UserShelf, session: Session, changedIds: string[]): void {
  const key = `session/${session.id}` as const;
  const month = monthOf(session.at);
  const unsyncedIds = [...new Set([...(shelf.get(key)?.unsyncedIds ?? []), ...changedIds])];

  if (session.endedAt !== null) markStale(shelf, month);
  addToMonth(shelf, month, key);
  if (changedIds.length > 0) addToOutbox(shelf, key);
  shelf.set(key, { row: session, unsyncedIds, refusal: null });
}

export function eraseSession(shelf: UserShelf, id: string, unsyncedIds = [id]): void {
  const session = readSession(shelf, id);
  if (session) markStale(shelf, monthOf(session.at));
  if (unsyncedIds.length > 0) addToOutbox(shelf, `session/${id}`);
  shelf.set(`session/${id}`, { row: null, unsyncedIds, refusal: null });
}

export function writeChoice(shelf: UserShelf, choice: Choice, unsyncedIds = [choice.id]): void {
  const key = `choice/${choice.id}` as const;
  markStale(shelf, monthOf(choice.at));
  addToMonth(shelf, monthOf(choice.at), key);
  if (unsyncedIds.length > 0) addToOutbox(shelf, key);
  shelf.set(key, { row: choice, unsyncedIds, refusal: null });
}

export function readDay(shelf: UserShelf, date: LocalDate): ReadinessDay {
  return shelf.get(`day/${date}`)?.row ?? blankDay(date);
}

export function writeDay(shelf: UserShelf, day: ReadinessDay, unsyncedIds = [day.date]): void {
  if (unsyncedIds.length > 0) addToOutbox(shelf, `day/${day.date}`);
  shelf.set(`day/${day.date}`, { row: day, unsyncedIds, refusal: null });
}
