import { groupBy, type Editable, type EditTimes, type Session, type SetLog } from '@rung/domain';
import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/connect.ts';
import { isAmong } from '../../database/isAmong.ts';
import { cardioLogs, deletedSessions, sessions, setLogs } from './tables.ts';

type LogRow = { sessionId: string; userId: string; editedAt: EditTimes | null };

function toLog<Row extends LogRow>(row: Row): Omit<Row, keyof LogRow> & Editable {
  const { sessionId: _sessionId, userId: _userId, editedAt, ...log } = row;
  return { ...log, ...(editedAt && { editedAt }) };
}

function toSet(row: typeof setLogs.$inferSelect): SetLog {
  const { catalogueExerciseId: _catalogueExerciseId, isUnrated, ...set } = toLog(row);
  return isUnrated ? { ...set, effort: 'unrated' } : set;
}

/** Whole sessions, with their logs, in the order in which they were written. */
export async function readSessions(db: Queryable, where: SQL | undefined): Promise<Session[]> {
  const rows = await db.select().from(sessions).where(where).orderBy(sessions.revision);
  if (rows.length === 0) return [];

  const ids = rows.map(({ id }) => id);
  const sets = await db
    .select()
    .from(setLogs)
    .where(isAmong(setLogs.sessionId, ids))
    .orderBy(setLogs.loggedAt, setLogs.id);
  const cardio = await db
    .select()
    .from(cardioLogs)
    .where(isAmong(cardioLogs.sessionId, ids))
    .orderBy(cardioLogs.loggedAt, cardioLogs.id);
  const setsBySession = groupBy(sets, set => set.sessionId);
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
      sets: setsBySession.get(row.id)?.map(toSet) ?? [],
      cardio: cardioBySession.get(row.id)?.map(toLog) ?? [],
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
