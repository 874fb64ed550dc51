import type { SessionUpload, StoredSessions } from '@rung/contract';
import { logsOf } from '@rung/domain';
import { and, eq } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../database/connect.ts';
import { isAmong } from '../../database/isAmong.ts';
import { readDeletedSessionIds, readSessionsById } from './readSessions.ts';
import { cardioLogs, deletedSessions, removedLogs, sessions, setLogs } from './tables.ts';

export async function readStoredSessions(
  db: Queryable,
  userId: string,
  uploads: SessionUpload[],
): Promise<StoredSessions> {
  const sessionIds = uploads.map(({ id }) => id);
  const logIds = uploads
    .flatMap(upload => (upload.isDeleted ? [] : logsOf(upload)))
    .map(({ id }) => id);

  const stored = await readSessionsById(db, userId, sessionIds);
  const deletedIds = await readDeletedSessionIds(
    db,
    and(eq(deletedSessions.userId, userId), isAmong(deletedSessions.id, sessionIds)),
  );
  const removed = await db
    .select()
    .from(removedLogs)
    .where(and(eq(removedLogs.userId, userId), isAmong(removedLogs.id, logIds)));
  const owners = await unionAll(
    db
      .select({ id: sessions.id, userId: sessions.userId, sessionId: sessions.id })
      .from(sessions)
      .where(isAmong(sessions.id, sessionIds)),
    db
      .select({ id: setLogs.id, userId: setLogs.userId, sessionId: setLogs.sessionId })
      .from(setLogs)
      .where(isAmong(setLogs.id, logIds)),
    db
      .select({ id: cardioLogs.id, userId: cardioLogs.userId, sessionId: cardioLogs.sessionId })
      .from(cardioLogs)
      .where(isAmong(cardioLogs.id, logIds)),
  );

  return {
    userId,
    sessions: new Map(stored.map(session => [session.id, session])),
    deletedSessionIds: new Set(deletedIds),
    removedLogIds: new Set(removed.map(({ id }) => id)),
    owners: new Map(owners.map(owner => [owner.id, owner])),
  };
}
