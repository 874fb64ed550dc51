import {
  explainSession,
  INITIAL_COACH_STATE,
  replay,
  totalsOf,
  type CoachState,
  type Instant,
  type Month,
  type Replay,
  type Session,
} from '@rung/domain';
import { and, desc, eq, lt } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import type { Queries } from '../../database/connect.ts';
import { upserter } from '../../database/upserter.ts';
import { readChoicesOfMonth } from '../history/readChoices.ts';
import { readChangedMonths, type RestOfMonth } from '../history/months.ts';
import { readSessionsOfMonth } from '../history/readSessions.ts';
import type { Span } from '../history/revisions.ts';
import { coachMonths, sessionReports } from './tables.ts';

const upsertSessionReports = upserter(sessionReports, { key: [sessionReports.sessionId] });
const upsertCoachMonths = upserter(coachMonths, { key: [coachMonths.userId, coachMonths.month] });

/** The coach as the latest stored month left it, or with `before`, the latest month before that. */
export async function readLatestCoach(
  db: Queries,
  userId: string,
  before?: Month,
): Promise<CoachState> {
  const [latest] = await db
    .select()
    .from(coachMonths)
    .where(and(eq(coachMonths.userId, userId), before ? lt(coachMonths.month, before) : undefined))
    .orderBy(desc(coachMonths.month))
    .limit(1);
  return latest?.coach ?? INITIAL_COACH_STATE;
}

function storeReports(
  db: Queries,
  userId: string,
  sessions: Session[],
  { coach, reports }: Replay,
): Promise<void> {
  const byId = new Map(reports.map(report => [report.sessionId, report]));
  const rows = sessions.flatMap(session => {
    const report = byId.get(session.id);
    if (!report) return [];
    return {
      sessionId: session.id,
      userId,
      at: session.at,
      date: session.date,
      decision: report.decision,
      decisionReason: explainSession(report, coach.profile),
      report,
      totals: totalsOf(session, report),
    };
  });
  return upsertSessionReports(db, rows);
}

/** Says whether the coach leaves the month differently than before. */
async function replayMonth(db: Queries, { userId, month, from }: RestOfMonth): Promise<boolean> {
  const [before] = await db
    .select()
    .from(coachMonths)
    .where(and(eq(coachMonths.userId, userId), eq(coachMonths.month, month)));
  // The usual change is a new session, which needs nothing before it replayed.
  const isAppended =
    before !== undefined && from > Math.max(before.coach.lastEntryAt, Date.parse(month));
  const start = isAppended ? before.coach : await readLatestCoach(db, userId, month);
  const wanted = { userId, month, from: isAppended ? from : Date.parse(month) };

  const sessions = await readSessionsOfMonth(db, wanted);
  const replayed = replay(start, [...sessions, ...(await readChoicesOfMonth(db, wanted))]);
  await storeReports(db, userId, sessions, replayed);
  await upsertCoachMonths(db, [{ userId, month, coach: replayed.coach }]);
  return !isDeepStrictEqual(replayed.coach, before?.coach);
}

/** Replays each month that changed, and goes on only while the coach comes out differently. */
export async function replayChangedMonths(db: Queries, span: Span): Promise<void> {
  const { userId } = span;
  const changed = await readChangedMonths(db, span);
  const stored = await db
    .select({ month: coachMonths.month })
    .from(coachMonths)
    .where(eq(coachMonths.userId, userId));
  const months = [...new Set([...changed.keys(), ...stored.map(({ month }) => month)])].sort();

  let hasCoachChanged = false;
  for (const month of months) {
    const from: Instant | undefined = hasCoachChanged ? Date.parse(month) : changed.get(month);
    if (from !== undefined) hasCoachChanged = await replayMonth(db, { userId, month, from });
  }
}
