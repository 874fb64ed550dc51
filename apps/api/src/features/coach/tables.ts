import { READ_KINDS, type CoachText, type Read, type Review } from '@rung/contract';
import type { Checkpoint, CoachState, LiftId, Month, Report, SessionTotals } from '@rung/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns.ts';
import { userReference } from '../accounts/tables.ts';
import { inOwnSession } from '../history/tables.ts';

export const readKind = pgEnum('read_kind', READ_KINDS);

// The stored replay. It is all rebuilt from the history when RULES_VERSION rises, so the shapes of
// its JSON can change without a migration.

/** The coach as it entered a month. */
export type MonthStart = { month: Month; coach: CoachState };

export const coachStates = pgTable('coach_states', {
  userId: userReference().primaryKey(),
  rulesVersion: integer().notNull(),
  /** The user's revision that was replayed. */
  revision: integer().notNull(),
  state: json().$type<CoachState>().notNull(),
  /** A new session is replayed from here, so that it costs the same after ten years. */
  latestMonthStart: json().$type<MonthStart>().notNull(),
});

export const coachMonths = pgTable(
  'coach_months',
  {
    userId: userReference(),
    month: text().notNull(),
    /** The revision at which the month had last changed when it was replayed. */
    revision: integer().notNull(),
    checkpoint: json().$type<Checkpoint>().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.month] })],
);

export const sessionReports = pgTable(
  'session_reports',
  {
    sessionId: uuid().primaryKey(),
    userId: uuid().notNull(),
    at: instant().notNull(),
    date: date().notNull(),
    report: json().$type<Report>().notNull(),
    totals: json().$type<SessionTotals>().notNull(),
    // Copies from the report, for the operator's own queries. The API never reads them.
    decision: text(),
    decisionReason: text().notNull(),
  },
  table => [
    inOwnSession('session_reports_session', table),
    index('session_reports_in_order').on(table.userId, table.at),
  ],
);

/** A copy from the coach's state, for the operator's own queries. The API never reads it. */
export const loadProgress = pgTable(
  'load_progress',
  {
    userId: userReference(),
    liftId: text().$type<LiftId>().notNull(),
    loadKg: doublePrecision().notNull(),
    streak: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.liftId] })],
);

/** What the coach has written. */
export const aiReads = pgTable(
  'ai_reads',
  {
    userId: userReference(),
    text: text().notNull(),
    citations: json().$type<CoachText['citations']>().notNull(),
    leadsToAdapting: boolean().notNull(),
    createdAt: instant()
      .notNull()
      .default(sql`now()`),
    kind: readKind().notNull(),
    /** Set for a session read. Of every other kind, only the latest is kept. */
    sessionId: uuid(),
    /** Of the facts that it was written from, to tell when they have changed. */
    factsHash: text('basis').notNull(),
    review: json().$type<Review>(),
    offer: json().$type<NonNullable<Read['offer']>>(),
    restsOn: uuid().array().notNull().default([]),
    /** Of those sessions alone, which stays the same as the days pass. */
    sessionsHash: text(),
    freeRewrites: integer().notNull().default(0),
  },
  table => [
    unique('ai_reads_one_each').on(table.userId, table.kind, table.sessionId).nullsNotDistinct(),
    inOwnSession('ai_reads_session', table),
  ],
);
