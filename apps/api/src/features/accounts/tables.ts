import { FREE_READS, type SignOutReason } from '@rung/contract';
import { ROAD_UNITS, UNITS, type KnownBells, type Weekday } from '@rung/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns.ts';
import { goal, level } from '../catalogue/tables.ts';

export const unit = pgEnum('unit', UNITS);
export const roadUnit = pgEnum('road_unit', ROAD_UNITS);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    passwordHash: text(),
    isEmailConfirmed: boolean().notNull().default(false),
    createdAt: instant()
      .notNull()
      .default(sql`now()`),

    freeReadsLeft: smallint().notNull().default(FREE_READS),

    // The profile, as the user's dated changes add up.
    level: level().notNull().default('new'),
    goal: goal().notNull().default('strength'),
    weekdays: smallint().array().$type<Weekday[]>().notNull().default([]),
    bellsKg: doublePrecision().array().notNull().default([]),
    knownBellsKg: jsonb().$type<KnownBells>().notNull().default({}),
    unit: unit().notNull().default('kg'),
    distanceUnit: roadUnit(),
    maxHeartRate: smallint(),

    /** Rises by one for each row written. Downloads page on it. */
    revision: integer().notNull().default(0),
    epoch: uuid().notNull().defaultRandom(),
  },
  table => [check('users_email_lower_case', sql`${table.email} = lower(${table.email})`)],
);

/** The column that ties a row to its user, and removes it with them. */
export const userReference = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const tokens = pgTable(
  'tokens',
  {
    hash: text().primaryKey(),
    userId: userReference(),
    lastUsedAt: instant().notNull(),
    /** When a code was traded for this token. Null once that code has been used to set a password. */
    codeUsedAt: instant(),
  },
  table => [index('tokens_user').on(table.userId)],
);

/** Kept only to tell each phone why it was signed out. */
export const revokedTokens = pgTable(
  'revoked_tokens',
  {
    hash: text().primaryKey(),
    userId: userReference(),
    reason: text().$type<SignOutReason>().notNull(),
  },
  table => [index('revoked_tokens_user').on(table.userId)],
);

/** By email, because the account may not exist yet. */
export const loginCodes = pgTable(
  'login_codes',
  {
    email: text().notNull(),
    /** Of the network that asked for it. */
    networkHash: text().notNull(),
    hash: text().notNull(),
    expiresAt: instant().notNull(),
    triesLeft: smallint().notNull(),
  },
  table => [
    primaryKey({ columns: [table.email, table.networkHash] }),
    index('login_codes_expiry').on(table.expiresAt),
  ],
);
