import type { Logbook } from '@rung/writer';
import { and, between, eq, inArray } from 'drizzle-orm';
import type { Queryable } from '../../database/connect.ts';
import { sessionReports } from '../coach/tables.ts';
import { readDays } from '../history/days.ts';
import { readinessDays } from '../history/tables.ts';

/** Reads the stored replay, which `updateReplay` has brought up to date. It never reads a set. */
export function openLogbook(db: Queryable, userId: string): Logbook {
  const { date, at, sessionId, totals, report } = sessionReports;
  const isOwn = eq(sessionReports.userId, userId);

  return {
    async totalsIn({ from, to }) {
      const rows = await db
        .select({ totals })
        .from(sessionReports)
        .where(and(isOwn, between(date, from, to)))
        .orderBy(date, at, sessionId);
      return rows.map(row => row.totals);
    },
    async reportsOf(sessions) {
      const ids = new Set(sessions.map(session => session.sessionId));
      const rows = await db
        .select({ report })
        .from(sessionReports)
        .where(and(isOwn, inArray(sessionId, [...ids])))
        .orderBy(date, at, sessionId);
      return rows.map(row => row.report);
    },
    daysIn: ({ from, to }) =>
      readDays(db, and(eq(readinessDays.userId, userId), between(readinessDays.date, from, to))),
  };
}
