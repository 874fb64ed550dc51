import { groupBy, type Session } from '@rung/domain';
import type { SQL } from 'drizzle-orm';
import type { Queries } from '../../database/connect.ts';
import { isAmong } from '../../database/isAmong.ts';
import { cardioLogs, sessions, setLogs } from './tables.ts';

type LogRow = { sessionId: string; userId: string };

function bySession<Row extends LogRow>(rows: Row[]): (id: string) => Omit<Row, keyof LogRow>[] {
  const groups = groupBy(rows, row => row.sessionId);
  return id => (groups.get(id) ?? []).map(({ sessionId: _session, userId: _user, ...log }) => log);
}

export async function readSessions(db: Queries, where: SQL | undefined): Promise<Session[]> {
  const rows = await db.select().from(sessions).where(where).orderBy(sessions.revision);
  if (rows.length === 0) return [];

  const ids = rows.map(({ id }) => id);
  const setsOf = bySession(
    await db
      .select()
      .from(setLogs)
      .where(isAmong(setLogs.sessionId, ids))
      .orderBy(setLogs.loggedAt, setLogs.id),
  );
  const cardioOf = bySession(
    await db
      .select()
      .from(cardioLogs)
      .where(isAmong(cardioLogs.sessionId, ids))
      .orderBy(cardioLogs.loggedAt, cardioLogs.id),
  );

  return rows.map(
    ({
      id,
      at,
      date,
      startedAt,
      endedAt,
      readiness,
      programId,
      dayIndex,
      enrollmentId,
      adaptation,
      targets,
    }) => ({
      id,
      at,
      date,
      startedAt,
      endedAt,
      readiness,
      plan: programId === null || dayIndex === null ? null : { programId, dayIndex, enrollmentId },
      adaptation,
      targets,
      sets: setsOf(id),
      cardio: cardioOf(id),
    }),
  );
}
