import { EQUIPMENT, GOALS, LEVELS, LIMITS, type Item } from '@rung/domain';
import { boolean, jsonb, pgEnum, pgTable, primaryKey, smallint, text } from 'drizzle-orm/pg-core';
import { checkWithin } from '../../database/columns.ts';

export const level = pgEnum('level', LEVELS);
export const goal = pgEnum('goal', GOALS);
export const equipment = pgEnum('equipment', EQUIPMENT);

export const exercises = pgTable('exercises', {
  id: text().primaryKey(),
  name: text().notNull(),
  pattern: text().notNull(),
  cameraCountable: boolean().notNull(),
});

export const complexes = pgTable('complexes', {
  id: text().primaryKey(),
  name: text().notNull(),
  movements: text().array().notNull(),
  roundS: smallint().notNull(),
});

export const programs = pgTable(
  'programs',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    level: level().notNull(),
    goal: goal().notNull(),
    weeks: smallint().notNull(),
    daysPerWeek: smallint().notNull(),
    equipment: equipment().notNull(),
    weekFocus: text().array().notNull(),
  },
  table => [
    checkWithin('programs_weeks', table.weeks, { min: 4, max: 26 }),
    checkWithin('programs_days_per_week', table.daysPerWeek, LIMITS.weekdays),
  ],
);

/** Each program's days, and after them its retest. */
export const programDays = pgTable(
  'program_days',
  {
    programId: text()
      .notNull()
      .references(() => programs.id),
    dayIndex: smallint().notNull(),
    week: smallint().notNull(),
    day: smallint().notNull(),
    isRetest: boolean().notNull(),
    items: jsonb().$type<Item[]>().notNull(),
  },
  table => [primaryKey({ columns: [table.programId, table.dayIndex] })],
);
