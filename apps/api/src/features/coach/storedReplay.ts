import {
  entriesOf,
  explainSession,
  RULES_VERSION,
  totalsOf,
  type Month,
  type Replay,
  type Session,
} from '@rung/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../database/connect.ts';
import { insertAll } from '../../database/insertAll.ts';
import { inMonth } from '../history/months.ts';
import { coachMonths, coachStates, loadProgress, sessionReports } from './tables.ts';

export type CoachStateRow = typeof coachStates.$inferSelect;
export type ReportRow = typeof sessionReports.$inferInsert;
type MonthRow = typeof coachMonths.$inferSelect;

/** Leaves out a state that other rules gave. */
export async function findCoachState(
  db: Queryable,
  userId: string,
): Promise<CoachStateRow | undefined> {
  const [row] = await db
    .select()
    .from(coachStates)
    .where(and(eq(coachStates.userId, userId), eq(coachStates.rulesVersion, RULES_VERSION)));
  return row;
}

export async function saveCoachState(transaction: Transaction, row: CoachStateRow): Promise<void> {
  await transaction
    .insert(coachStates)
    .values(row)
    .onConflictDoUpdate({
      target: coachStates.userId,
      set: {
        rulesVersion: sql`excluded.rules_version`,
        revision: sql`excluded.revision`,
        state: sql`excluded.state`,
        latestMonthStart: sql`excluded.latest_month_start`,
      },
    });

  const { userId, state } = row;
  const loads = entriesOf(state.lifts).map(([liftId, { position, streak }]) => ({
    userId,
    liftId,
    loadKg: position.loadKg,
    streak,
  }));
  await transaction.delete(loadProgress).where(eq(loadProgress.userId, userId));
  await insertAll(transaction, loadProgress, loads);
}

export async function findMonth(
  db: Queryable,
  userId: string,
  month: Month,
): Promise<MonthRow | undefined> {
  const [row] = await db
    .select()
    .from(coachMonths)
    .where(and(eq(coachMonths.userId, userId), eq(coachMonths.month, month)));
  return row;
}

/** Replaces a month's checkpoint and all of its reports. */
export async function saveMonth(
  transaction: Transaction,
  row: MonthRow,
  reports: ReportRow[],
): Promise<void> {
  await transaction
    .insert(coachMonths)
    .values(row)
    .onConflictDoUpdate({
      target: [coachMonths.userId, coachMonths.month],
      set: { revision: sql`excluded.revision`, checkpoint: sql`excluded.checkpoint` },
    });
  await transaction.delete(sessionReports).where(inMonth(sessionReports, row.userId, row.month));
  await insertAll(transaction, sessionReports, reports);
}

export function toReportRows(
  userId: string,
  sessions: Session[],
  { coach, reports }: Replay,
): ReportRow[] {
  const reportsById = new Map(reports.map(report => [report.sessionId, report]));
  return sessions.flatMap(session => {
    const report = reportsById.get(session.id);
    // A session without logs has no report.
    if (!report) return [];
    return {
      sessionId: session.id,
      userId,
      at: session.at,
      date: session.date,
      report,
      totals: totalsOf(session, report),
      decision: report.decision,
      decisionReason: explainSession(report, coach),
    };
  });
}

/** For when an entry has moved, since nothing then shows that the month which it left has changed. */
export async function discardReplay(transaction: Transaction, userId: string): Promise<void> {
  for (const table of [coachStates, coachMonths, sessionReports]) {
    await transaction.delete(table).where(eq(table.userId, userId));
  }
}
