import type { SharedView } from '@rung/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  foreignKey,
  index,
  integer,
  json,
  numeric,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns.ts';
import { userReference } from '../accounts/tables.ts';
import { inOwnSession } from '../history/tables.ts';

export const groups = pgTable(
  'groups',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    ownerId: userReference(),
    joinCode: text().notNull().unique(),
  },
  table => [
    index('groups_owner').on(table.ownerId),
    check('groups_name_length', sql`char_length(${table.name}) between 1 and 40`),
  ],
);

const groupReference = () =>
  uuid()
    .notNull()
    .references(() => groups.id, { onDelete: 'cascade' });

export const groupMembers = pgTable(
  'group_members',
  {
    id: uuid().primaryKey().defaultRandom(),
    groupId: groupReference(),
    userId: userReference(),
    displayName: text().notNull(),
    /** Rises with each join, so the lowest in a group is its longest-standing member. */
    joinOrder: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
  },
  table => [
    unique('group_members_once').on(table.groupId, table.userId),
    index('group_members_user').on(table.userId),
  ],
);

/** Holds a copy of what members may see, so that a feed or a leaderboard reads no sets. */
export const sharedSessions = pgTable(
  'shared_sessions',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    groupId: uuid().notNull(),
    userId: uuid().notNull(),
    sessionId: uuid().notNull(),
    date: date().notNull(),
    volumeKg: numeric({ precision: 12, scale: 2, mode: 'number' }).notNull(),
    cardioS: integer().notNull(),
    lifts: json().$type<SharedView['lifts']>().notNull(),
  },
  table => [
    unique('shared_sessions_once').on(table.sessionId, table.groupId),
    inOwnSession('shared_sessions_session', table),
    foreignKey({
      name: 'shared_sessions_member',
      columns: [table.groupId, table.userId],
      foreignColumns: [groupMembers.groupId, groupMembers.userId],
    }).onDelete('cascade'),
    index('shared_sessions_feed').on(table.groupId, table.id),
    index('shared_sessions_week').on(table.groupId, table.date),
  ],
);

export const blocks = pgTable(
  'blocks',
  { userId: userReference(), blockedId: userReference() },
  table => [
    primaryKey({ columns: [table.userId, table.blockedId] }),
    index('blocks_blocked').on(table.blockedId),
  ],
);

/** For the operator to read. */
export const nameReports = pgTable(
  'name_reports',
  {
    reporterId: userReference(),
    /** The member, or for a group's name its owner. */
    reportedId: userReference(),
    groupId: groupReference(),
    name: text().notNull(),
    reportedAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  table => [
    primaryKey({ columns: [table.reporterId, table.reportedId, table.groupId, table.name] }),
  ],
);
