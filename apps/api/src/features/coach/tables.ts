import { READ_KINDS, type CoachText } from '@rung/contract';
import {
  DECISIONS,
  type CoachState,
  type LiftId,
  type Ranges,
  type Report,
  type SessionTotals,
} from '@rung/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns.ts';
import { userReference } from '../accounts/tables.ts';
import { inOwnSession } from '../history/tables.ts';

export const decision = pgEnum('decision', DECISIONS);
export const readKind = pgEnum('read_kind', READ_KINDS);
export const chatRole = pgEnum('chat_role', ['user', 'coach']);

// The replay of a user's history, as of `revision`. It is brought up to date when the coach writes.

export const coachStates = pgTable('coach_states', {
  userId: userReference().primaryKey(),
  revision: integer().notNull(),
  state: json().$type<Omit<CoachState, 'positions'>>().notNull(),
});

/** The coach at the end of each month, from which a correction is replayed. */
export const coachMonths = pgTable(
  'coach_months',
  { userId: userReference(), month: text().notNull(), coach: json().$type<CoachState>().notNull() },
  table => [primaryKey({ columns: [table.userId, table.month] })],
);

export const loadProgress = pgTable(
  'load_progress',
  {
    userId: userReference(),
    liftId: text().$type<LiftId>().notNull(),
    loadKg: doublePrecision().notNull(),
    reps: smallint().notNull(),
    rounds: smallint().notNull(),
    restS: smallint().notNull(),
    streak: integer().notNull(),
    ranges: json().$type<Ranges>().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.liftId] })],
);

export const sessionReports = pgTable(
  'session_reports',
  {
    sessionId: uuid().primaryKey(),
    userId: uuid().notNull(),
    at: instant().notNull(),
    date: date().notNull(),
    decision: decision().notNull(),
    decisionReason: text().notNull(),
    report: json().$type<Report>().notNull(),
    totals: json().$type<SessionTotals>().notNull(),
  },
  table => [
    inOwnSession('session_reports_session', table),
    index('session_reports_in_order').on(table.userId, table.at),
  ],
);

const writingColumns = () => ({
  userId: userReference(),
  text: text().notNull(),
  citations: json().$type<CoachText['citations']>().notNull(),
  leadsToAdapting: boolean().notNull(),
  createdAt: instant()
    .notNull()
    .default(sql`now()`),
});

export const aiReads = pgTable(
  'ai_reads',
  {
    ...writingColumns(),
    kind: readKind().notNull(),
    /** Null for every kind but a session read, of which only the latest is kept. */
    sessionId: uuid(),
    /** Stands for the facts that it was written from, to tell when they have changed. */
    basis: text().notNull(),
  },
  table => [
    unique('ai_reads_one_each').on(table.userId, table.kind, table.sessionId).nullsNotDistinct(),
    inOwnSession('ai_reads_session', table),
  ],
);

export const chatMessages = pgTable(
  'chat_messages',
  {
    ...writingColumns(),
    id: uuid().primaryKey().defaultRandom(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    role: chatRole().notNull(),
  },
  table => [index('chat_messages_thread').on(table.userId, table.position)],
);
