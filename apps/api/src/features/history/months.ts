import type { Entry, Month } from '@rung/domain';
import { and, eq, gte, isNotNull, lt, sql, type SQL } from 'drizzle-orm';
import { unionAll, type PgColumn } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../database/connect.ts';
import { isAmong } from '../../database/isAmong.ts';
import { CHOICE_SIZE, readChoices } from './readChoices.ts';
import { readCompletedSessions } from './readSessions.ts';
import { choices, deletedSessions, enrollments, sessions } from './tables.ts';

/** In characters of JSON: about a thousand sets, which few months come to. */
const PART_SIZE = 250_000;
const ENROLLMENT_SIZE = sql<number>`150`;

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

/** The ids of the month's entries in the order of the history. A part ends once it is full. */
async function splitIntoParts(db: Queryable, userId: string, month: Month): Promise<string[][]> {
  const entries = await unionAll(
    db
      .select({ id: sessions.id, at: sessions.at, size: sessions.size })
      .from(sessions)
      .where(inMonth(sessions, userId, month)),
    db
      .select({ id: enrollments.id, at: enrollments.at, size: ENROLLMENT_SIZE })
      .from(enrollments)
      .where(inMonth(enrollments, userId, month)),
    db
      .select({ id: choices.id, at: choices.at, size: CHOICE_SIZE })
      .from(choices)
      .where(inMonth(choices, userId, month)),
  ).orderBy(sql`at, id`);

  const parts: string[][] = [];
  let room = 0;
  for (const { id, size } of entries) {
    if (room <= 0) {
      parts.push([]);
      room = PART_SIZE;
    }
    parts.at(-1)?.push(id);
    room -= size;
  }
  return parts;
}

/**
 * The month's completed sessions and its choices, oldest part first. A month can hold any amount,
 * and other requests are served between its parts.
 */
export async function* readEntriesInParts(
  db: Queryable,
  userId: string,
  month: Month,
): AsyncGenerator<Entry[]> {
  for (const ids of await splitIntoParts(db, userId, month)) {
    const inPart = (table: { userId: PgColumn; id: PgColumn }): SQL | undefined =>
      and(eq(table.userId, userId), isAmong(table.id, ids));
    yield [
      ...(await readCompletedSessions(db, inPart(sessions))),
      ...(await readChoices(db, inPart)),
    ];
  }
}
