import { groupBy, type Session } from '@rung/domain';
import { and, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Queries } from '../../database/connect.ts';
import { plannedEachTime, prepared } from '../../database/prepared.ts';
import { inMonth, type RestOfMonth } from './months.ts';
import { inSpan, type Span } from './revisions.ts';
import { cardioLogs, deletedSessions, sessions, setLogs } from './tables.ts';

type LogRow = { sessionId: string; userId: string };

const selectSets = plannedEachTime(db =>
  db
    .select()
    .from(setLogs)
    .where(sql`${setLogs.sessionId} = any(${sql.placeholder('ids')})`)
    .orderBy(setLogs.loggedAt, setLogs.id),
);

const selectCardio = plannedEachTime(db =>
  db
    .select()
    .from(cardioLogs)
    .where(sql`${cardioLogs.sessionId} = any(${sql.placeholder('ids')})`)
    .orderBy(cardioLogs.loggedAt, cardioLogs.id),
);

const selectCompleted = prepared('select_completed_sessions', db =>
  db
    .select()
    .from(sessions)
    .where(and(inSpan(sessions), isNotNull(sessions.endedAt)))
    .orderBy(sessions.revision),
);

const selectOfMonth = prepared('select_sessions_of_month', db =>
  db
    .select()
    .from(sessions)
    .where(and(inMonth(sessions), isNotNull(sessions.endedAt))),
);

const selectDeleted = prepared('select_deleted_sessions', db =>
  db.select().from(deletedSessions).where(inSpan(deletedSessions)),
);

function bySession<Row extends LogRow>(rows: Row[]): (id: string) => Omit<Row, keyof LogRow>[] {
  const groups = groupBy(rows, row => row.sessionId);
  return id => (groups.get(id) ?? []).map(({ sessionId: _session, userId: _user, ...log }) => log);
}

async function toSessions(db: Queries, rows: (typeof sessions.$inferSelect)[]): Promise<Session[]> {
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const setsOf = bySession(await selectSets(db).execute({ ids }));
  const cardioOf = bySession(await selectCardio(db).execute({ ids }));

  return rows.map(
    ({ userId: _user, revision: _revision, programId, dayIndex, enrollmentId, ...session }) => ({
      ...session,
      plan: programId === null || dayIndex === null ? null : { programId, dayIndex, enrollmentId },
      sets: setsOf(session.id),
      cardio: cardioOf(session.id),
    }),
  );
}

export async function readSessions(db: Queries, where: SQL | undefined): Promise<Session[]> {
  return toSessions(db, await db.select().from(sessions).where(where));
}

export async function readCompletedSessions(db: Queries, span: Span): Promise<Session[]> {
  return toSessions(db, await selectCompleted(db).execute(span));
}

export async function readSessionsOfMonth(db: Queries, month: RestOfMonth): Promise<Session[]> {
  return toSessions(db, await selectOfMonth(db).execute(month));
}

export async function readDeletedSessionIds(db: Queries, span: Span): Promise<string[]> {
  return (await selectDeleted(db).execute(span)).map(({ id }) => id);
}
