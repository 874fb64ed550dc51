import { apiErrors } from '@rung/contract';
import { addDays, type LocalDate } from '@rung/domain';
import { RECENT_DAYS, RECENT_SESSIONS, type Training } from '@rung/writer';
import { and, desc, eq, gte, sql, type SQL } from 'drizzle-orm';
import type { Queries } from '../../database/connect.ts';
import { readDaysBetween } from '../history/days.ts';
import { currentCoach } from './currentCoach.ts';
import { sessionReports } from './tables.ts';

type Wanted = { today: LocalDate; totalsFrom?: LocalDate; upToSessionId?: string };

function notAfter(sessionId: string): SQL {
  return sql`(${sessionReports.at}, ${sessionReports.sessionId}) <= (select at, id from sessions where id = ${sessionId})`;
}

export async function readTraining(
  db: Queries,
  userId: string,
  { today, totalsFrom, upToSessionId }: Wanted,
): Promise<Training> {
  const coach = await currentCoach(db, userId);
  const isOwn = eq(sessionReports.userId, userId);

  const [latest, totals, days] = await Promise.all([
    db
      .select({ report: sessionReports.report })
      .from(sessionReports)
      .where(and(isOwn, upToSessionId ? notAfter(upToSessionId) : undefined))
      .orderBy(desc(sessionReports.at), desc(sessionReports.sessionId))
      .limit(RECENT_SESSIONS),
    db
      .select({ totals: sessionReports.totals })
      .from(sessionReports)
      .where(and(isOwn, totalsFrom ? gte(sessionReports.date, totalsFrom) : undefined))
      .orderBy(sessionReports.at),
    readDaysBetween(db, userId, addDays(today, -RECENT_DAYS), today),
  ]);
  if (upToSessionId && latest[0]?.report.sessionId !== upToSessionId) {
    throw apiErrors.notFound('session');
  }

  return {
    today,
    coach,
    days,
    recent: latest.map(row => row.report).reverse(),
    totals: totals.map(row => row.totals),
  };
}
