import type { Entry, Month } from '@rung/domain';
import { and, eq, gte, isNotNull, lt, sql, type SQL } from 'drizzle-orm';
import { unionAll, type PgColumn } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../database/connect.ts';
import { readChoices } from './readChoices.ts';
import { readCompletedSessions } from './readSessions.ts';
import { choices, deletedSessions, enrollments, sessions } from './tables.ts';

/** A month of a user's history, and the revision at which it last changed. */
export type MonthRevision = { month: Month; revision: number };

/** Oldest first. A deletion changes its month too, even if it leaves the month empty. */
export function readMonths(db: Queryable, userId: string): Promise<MonthRevision[]> {
  const changes = unionAll(
    db
      .select({ at: deletedSessions.at, revision: deletedSessions.revision })
      .from(deletedSessions)
      .where(and(eq(deletedSessions.userId, userId), isNotNull(deletedSessions.at))),
    db
      .select({ at: sessions.at, revision: sessions.revision })
      .from(sessions)
      .where(and(eq(sessions.userId, userId), isNotNull(sessions.endedAt))),
    db
      .select({ at: enrollments.at, revision: enrollments.revision })
      .from(enrollments)
      .where(eq(enrollments.userId, userId)),
    db
      .select({ at: choices.at, revision: choices.revision })
      .from(choices)
      .where(eq(choices.userId, userId)),
  ).as('changes');
  const month = sql<Month>`to_char(${changes.at} at time zone 'UTC', 'YYYY-MM')`;

  return db
    .select({ month, revision: sql<number>`max(${changes.revision})` })
    .from(changes)
    .groupBy(month)
    .orderBy(month);
}

export function inMonth(
  table: { userId: PgColumn; at: PgColumn },
  userId: string,
  month: Month,
): SQL | undefined {
  const start = new Date(month);
  const end = Date.UTC(start.getUTCFullYear(), start.getUTCMonth() + 1);
  return and(eq(table.userId, userId), gte(table.at, start.getTime()), lt(table.at, end));
}

/** The month's completed sessions and its choices. */
export async function readEntries(db: Queryable, userId: string, month: Month): Promise<Entry[]> {
  return [
    ...(await readCompletedSessions(db, inMonth(sessions, userId, month))),
    ...(await readChoices(db, table => inMonth(table, userId, month))),
  ];
}
