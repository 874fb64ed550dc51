import { apiErrors } from '@rung/contract';
import { addDays, type CoachState, type LocalDate } from '@rung/domain';
import { RECENT_DAYS, RECENT_SESSIONS, type Training } from '@rung/writer';
import { and, between, desc, eq, lt, lte, or, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/connect.ts';
import { readDays } from '../history/days.ts';
import { readinessDays } from '../history/tables.ts';
import { sessionReports } from './tables.ts';

type TrainingQuery = {
  /** From `updateReplay`, which also brings the reports up to date. */
  coach: CoachState;
  today: LocalDate;
  onPhone: Training['onPhone'];
  /** Left out, the reports run to the latest session. */
  upToSessionId?: string;
  reportCount?: number;
};

async function upToSession(db: Queryable, userId: string, id: string): Promise<SQL | undefined> {
  const { at, sessionId } = sessionReports;
  const [last] = await db
    .select({ at })
    .from(sessionReports)
    .where(and(eq(sessionReports.userId, userId), eq(sessionId, id)));
  if (!last) throw apiErrors.notFound('session');
  // The history is in order of time, and then of id.
  return and(lte(at, last.at), or(lt(at, last.at), lte(sessionId, id)));
}

export async function readTraining(
  db: Queryable,
  userId: string,
  { coach, today, onPhone, upToSessionId, reportCount = RECENT_SESSIONS }: TrainingQuery,
): Promise<Training> {
  const isOwn = eq(sessionReports.userId, userId);

  const latest = await db
    .select({ report: sessionReports.report })
    .from(sessionReports)
    .where(and(isOwn, upToSessionId ? await upToSession(db, userId, upToSessionId) : undefined))
    .orderBy(desc(sessionReports.at), desc(sessionReports.sessionId))
    .limit(reportCount);
  const days = await readDays(
    db,
    and(
      eq(readinessDays.userId, userId),
      between(readinessDays.date, addDays(today, -RECENT_DAYS), today),
    ),
  );

  return {
    today,
    coach,
    onPhone,
    days,
    recent: latest.map(row => row.report).reverse(),
  };
}
