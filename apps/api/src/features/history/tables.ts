import {
  LIMITS,
  MODALITIES,
  SET_METHODS,
  SIDES,
  type Adaptation,
  type CardioLog,
  type ChoiceDetails,
  type EditTimes,
  type ExerciseId,
  type HealthDay,
  type LiftId,
  type Routine,
  type SetLog,
  type Target,
} from '@rung/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  foreignKey,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
  type ForeignKeyBuilder,
  type PgColumn,
} from 'drizzle-orm/pg-core';
import { checkWithin, instant } from '../../database/columns.ts';
import { userReference } from '../accounts/tables.ts';
import { exercises, programDays, programs } from '../catalogue/tables.ts';

export const side = pgEnum('side', SIDES);
export const setMethod = pgEnum('set_method', SET_METHODS);
export const modality = pgEnum('modality', MODALITIES);

const SCORE = { min: 0, max: 100 };

/** What every entry of the history has. */
const entryColumns = () => ({
  id: uuid().primaryKey(),
  userId: userReference(),
  revision: integer().notNull(),
  at: instant().notNull(),
});

export const enrollments = pgTable(
  'enrollments',
  {
    ...entryColumns(),
    programId: text()
      .notNull()
      .references(() => programs.id),
    continuesAtWeek: smallint(),
  },
  table => [index('enrollments_revision').on(table.userId, table.revision)],
);

/** Every choice but starting a program. */
export const choices = pgTable(
  'choices',
  { ...entryColumns(), details: jsonb().$type<ChoiceDetails>().notNull() },
  table => [index('choices_revision').on(table.userId, table.revision)],
);

export const sessions = pgTable(
  'sessions',
  {
    ...entryColumns(),
    date: date().notNull(),
    startedAt: instant().notNull(),
    /** Null while it is in progress. */
    endedAt: instant(),
    readiness: smallint(),
    programId: text(),
    dayIndex: smallint(),
    /** No foreign key: a session must be saved even if its enrollment has not arrived. */
    enrollmentId: uuid(),
    routine: jsonb().$type<Routine>(),
    adaptation: jsonb().$type<Adaptation>(),
    targets: jsonb().$type<Target[]>().notNull(),
    note: text(),
    importId: uuid(),
    title: text(),
    removedLogIds: uuid().array(),
    editedAt: jsonb().$type<EditTimes>(),
    /** With its logs. A download is cut into pages by this before any log is read. */
    size: integer().notNull().default(0),
  },
  table => [
    index('sessions_revision').on(table.userId, table.revision),
    index('sessions_in_order').on(table.userId, table.at),
    unique('sessions_owner').on(table.id, table.userId),
    foreignKey({
      name: 'sessions_program_day',
      columns: [table.programId, table.dayIndex],
      foreignColumns: [programDays.programId, programDays.dayIndex],
    }),
    check('sessions_end_after_start', sql`${table.endedAt} >= ${table.startedAt}`),
    checkWithin('sessions_readiness', table.readiness, SCORE),
  ],
);

/** Ties a row to a session of the same user, and removes it with that session. */
export function inOwnSession(
  name: string,
  table: { sessionId: PgColumn; userId: PgColumn },
): ForeignKeyBuilder {
  return foreignKey({
    name,
    columns: [table.sessionId, table.userId],
    foreignColumns: [sessions.id, sessions.userId],
  }).onDelete('cascade');
}

const logColumns = () => ({
  id: uuid().primaryKey(),
  sessionId: uuid().notNull(),
  userId: uuid().notNull(),
  effort: smallint(),
  loggedAt: instant().notNull(),
  editedAt: jsonb().$type<EditTimes>(),
});

/** Written and read by the statements in `sets.ts`, which name each column. */
export const setLogs = pgTable(
  'set_logs',
  {
    ...logColumns(),
    liftId: text().$type<LiftId>().notNull(),
    exerciseId: text().$type<ExerciseId>().notNull(),
    /** A user's own lift needs no row to refer to, since its id says what it is. */
    catalogueExerciseId: text()
      .generatedAlwaysAs(sql`case when exercise_id not like 'own:%' then exercise_id end`)
      .references(() => exercises.id),
    round: smallint().notNull(),
    side: side(),
    method: setMethod().notNull(),
    reps: smallint().notNull(),
    seconds: smallint(),
    loadKg: doublePrecision().notNull(),
    /** A set with no effort is a warm-up unless this is set. */
    isUnrated: boolean().notNull().default(false),
    video: jsonb().$type<SetLog['video']>(),
  },
  table => [
    inOwnSession('set_logs_session', table),
    index('set_logs_by_session').on(table.sessionId),
    checkWithin('set_logs_reps', table.reps, LIMITS.reps),
    checkWithin('set_logs_seconds', table.seconds, LIMITS.holdSeconds),
    checkWithin('set_logs_load', table.loadKg, LIMITS.loadKg),
    checkWithin('set_logs_effort', table.effort, LIMITS.effort),
    check('set_logs_unrated', sql`not ${table.isUnrated} or ${table.effort} is null`),
  ],
);

export const cardioLogs = pgTable(
  'cardio_logs',
  {
    ...logColumns(),
    modality: modality().notNull(),
    durationS: integer().notNull(),
    distanceM: integer(),
    zoneS: integer().array().notNull(),
    averageHeartRate: smallint(),
    replaces: jsonb().$type<CardioLog['replaces']>(),
  },
  table => [
    inOwnSession('cardio_logs_session', table),
    index('cardio_logs_by_session').on(table.sessionId),
    checkWithin('cardio_logs_duration', table.durationS, LIMITS.cardioSeconds),
    checkWithin('cardio_logs_effort', table.effort, LIMITS.effort),
    check('cardio_logs_five_zones', sql`cardinality(${table.zoneS}) = 5`),
  ],
);

export const readinessDays = pgTable(
  'readiness_days',
  {
    userId: userReference(),
    date: date().notNull(),
    revision: integer().notNull(),
    sleepH: doublePrecision(),
    sleepSource: text(),
    hrvMs: doublePrecision(),
    hrvSource: text(),
    rhr: doublePrecision(),
    rhrSource: text(),
    health: jsonb().$type<HealthDay>(),
    score: smallint(),
    editedAt: jsonb().$type<EditTimes>(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.date] }),
    index('readiness_days_revision').on(table.userId, table.revision),
    checkWithin('readiness_days_score', table.score, SCORE),
  ],
);

/** One for each transaction that changed a history. Revisions repeat after a restore, and ids do not. */
export const historyWrites = pgTable(
  'history_writes',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    revision: integer().notNull(),
  },
  table => [index('history_writes_revision').on(table.userId, table.revision)],
);

// Tombstones. They beat any edit, however late it arrives.

export const deletedSessions = pgTable(
  'deleted_sessions',
  {
    userId: userReference(),
    id: uuid().notNull(),
    revision: integer().notNull(),
    /** Where it stood in the history. Null if it was deleted before it ever arrived. */
    at: instant(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('deleted_sessions_revision').on(table.userId, table.revision),
  ],
);

/** From the first release. A session now lists its own removed logs, so nothing is added here. */
export const removedLogs = pgTable(
  'removed_logs',
  { userId: userReference(), id: uuid().notNull() },
  table => [primaryKey({ columns: [table.userId, table.id] })],
);
