import { groupBy, type CardioLog, type Editable, type EditTimes, type Session } from '@rung/domain';
import { and, eq, getTableColumns, isNotNull, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/connect.ts';
import { isAmong } from '../../database/isAmong.ts';
import { SETS_OF_SESSION } from './sets.ts';
import { cardioLogs, deletedSessions, sessions } from './tables.ts';

function toLog<Row extends { editedAt: EditTimes | null }>({
  editedAt,
  ...log
}: Row): Omit<Row, 'editedAt'> & Editable {
  return editedAt ? { ...log, editedAt } : log;
}

function toCardioLog(row: typeof cardioLogs.$inferSelect): CardioLog {
  const { sessionId: _sessionId, userId: _userId, ...log } = row;
  return toLog(log);
}

/** Whole sessions, with their logs, in the order in which they were written. */
export async function readSessions(db: Queryable, where: SQL | undefined): Promise<Session[]> {
  const rows = await db
    .select({ ...getTableColumns(sessions), sets: SETS_OF_SESSION })
    .from(sessions)
    .where(where)
    .orderBy(sessions.revision);
  if (rows.length === 0) return [];

  const ids = rows.map(({ id }) => id);
  const cardio = await db
    .select()
    .from(cardioLogs)
    .where(isAmong(cardioLogs.sessionId, ids))
    .orderBy(cardioLogs.loggedAt, cardioLogs.id);
  const cardioBySession = groupBy(cardio, log => log.sessionId);

  return rows.map(row => {
    const {
      userId: _userId,
      revision: _revision,
      programId,
      dayIndex,
      enrollmentId,
      routine,
      size: _size,
      note,
      importId,
      title,
      removedLogIds,
      editedAt,
      ...details
    } = row;
    return {
      ...details,
      ...(note !== null && { note }),
      ...(routine && { routine }),
      ...(importId && { importId }),
      ...(title && { title }),
      ...(removedLogIds && { removedLogIds }),
      ...(editedAt && { editedAt }),
      plan: programId === null || dayIndex === null ? null : { programId, dayIndex, enrollmentId },
      sets: row.sets.map(toLog),
      cardio: cardioBySession.get(row.id)?.map(toCardioLog) ?? [],
    };
  });
}

export function readCompletedSessions(db: Queryable, where: SQL | undefined): Promise<Session[]> {
  return readSessions(db, and(where, isNotNull(sessions.endedAt)));
}

export function readSessionsById(db: Queryable, userId: string, ids: string[]): Promise<Session[]> {
  return readSessions(db, and(eq(sessions.userId, userId), isAmong(sessions.id, ids)));
}

export async function readDeletedSessionIds(
  db: Queryable,
  where: SQL | undefined,
): Promise<string[]> {
  const rows = await db
    .select()
    .from(deletedSessions)
    .where(where)
    .orderBy(deletedSessions.revision);
  return rows.map(({ id }) => id);
}

export async function isSessionDeleted(
  db: Queryable,
  userId: string,
  id: string,
): Promise<boolean> {
  const isTheSession = and(eq(deletedSessions.userId, userId), eq(deletedSessions.id, id));
  return (await db.$count(deletedSessions, isTheSession)) > 0;
}
