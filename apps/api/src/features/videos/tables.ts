import type { Analysis, ExerciseId } from '@rung/domain';
import { sql } from 'drizzle-orm';
import { index, integer, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns.ts';
import { userReference } from '../accounts/tables.ts';
import { exercises } from '../catalogue/tables.ts';

export const videos = pgTable(
  'videos',
  {
    id: uuid().primaryKey(),
    userId: userReference(),
    /** No foreign key: the clip of a first set arrives before its session does. */
    sessionId: uuid().notNull(),
    exerciseId: text()
      .$type<ExerciseId>()
      .notNull()
      .references(() => exercises.id),
    durationMs: integer().notNull(),
    analysis: json().$type<Analysis>().notNull(),
    createdAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  table => [index('videos_session').on(table.userId, table.sessionId)],
);
