import { isEmptySession, logsOf, type LogChanges, type Session } from '@rung/domain';
import { outboxOf } from '@/data/local/indexes';
import type { RowKey, UserSchema, UserShelf } from '@/data/local/schema';

/** The part of a session that the server has not confirmed. An id with no log is a removal. */
export function unsyncedLogs(session: Session, unsyncedIds: string[]): Required<LogChanges> {
  const presentIds = new Set([session.id, ...logsOf(session).map(({ id }) => id)]);
  const changedIds = new Set(unsyncedIds);
  return {
    sets: session.sets.filter(({ id }) => changedIds.has(id)),
    cardio: session.cardio.filter(({ id }) => changedIds.has(id)),
    removedLogIds: unsyncedIds.filter(id => !presentIds.has(id)),
  };
}

export type Pending<Key extends RowKey> = UserSchema[Key] & { key: Key; id: string };

export function pendingIn<Folder extends 'session' | 'choice' | 'day'>(
  shelf: UserShelf,
  folder: Folder,
): Pending<`${Folder}/${string}`>[] {
  return outboxOf(shelf)
    .filter((key): key is `${Folder}/${string}` => key.startsWith(`${folder}/`))
    .flatMap(key => {
      const stored = shelf.get(key);
      return stored && stored.unsyncedIds.length > 0
        ? [{ ...stored, key, id: key.slice(folder.length + 1) }]
        : [];
    });
}

/** A session that was opened and has nothing in it yet is not worth sending. */
export function pendingSessions(shelf: UserShelf): Pending<`session/${string}`>[] {
  return pendingIn(shelf, 'session').filter(
    ({ row }) => !(row?.endedAt === null && isEmptySession(row)),
  );
}

export type Waiting = {
  sessions: number;
  others: number;
  /** Why the server turned a row down, by the row's id. */
  refusals: Map<string, string>;
};

export function waitingToSync(shelf: UserShelf): Waiting {
  const sessions = pendingSessions(shelf);
  const others = [...pendingIn(shelf, 'choice'), ...pendingIn(shelf, 'day')];
  const refusals = new Map(
    [...sessions, ...others].flatMap(({ id, refusal }) => (refusal ? [[id, refusal]] : [])),
  );
  return { sessions: sessions.length, others: others.length, refusals };
}
