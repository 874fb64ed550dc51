import { isEmptySession, logsOf, type LogChanges, type Session } from '@rung/domain';
import { outboxOf } from '@/data/local/indexes';
import type { RowKey, UserSchema, UserStorage } from '@/data/local/schema';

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
  storage: UserStorage,
  folder: Folder,
): Pending<`${Folder}/${string}`>[] {
  return outboxOf(storage)
    .filter((key): key is `${Folder}/${string}` => key.startsWith(`${folder}/`))
    .flatMap(key => {
      const stored = storage.get(key);
      return stored && stored.unsyncedIds.length > 0
        ? [{ ...stored, key, id: key.slice(folder.length + 1) }]
        : [];
    });
}

/** A session that was opened and has nothing in it yet is not worth sending. */
export function pendingSessions(storage: UserStorage): Pending<`session/${string}`>[] {
  return pendingIn(storage, 'session').filter(
    ({ row }) => !(row?.endedAt === null && isEmptySession(row)),
  );
}

export type PendingChanges = {
  sessions: number;
  others: number;
  /** Those that the server has turned down. */
  rejectedIds: string[];
};

export function readPendingChanges(storage: UserStorage): PendingChanges {
  const sessions = pendingSessions(storage);
  const others = [...pendingIn(storage, 'choice'), ...pendingIn(storage, 'day')];
  const rejectedIds = [...sessions, ...others]
    .filter(row => row.refusal !== null)
    .map(row => row.id);
  return { sessions: sessions.length, others: others.length, rejectedIds };
}
