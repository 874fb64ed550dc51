import type { Choice } from '@rung/domain';
import { sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/connect.ts';
import { choices, enrollments } from './tables.ts';

/** In characters of JSON, with its id and time. One that saves a routine can be large. */
export const CHOICE_SIZE = sql<number>`60 + length(${choices.details}::text)`;

/** Choices lie in two tables, and `where` picks from both. */
export async function readChoices(
  db: Queryable,
  where: (table: typeof enrollments | typeof choices) => SQL | undefined,
): Promise<Choice[]> {
  const started = await db
    .select()
    .from(enrollments)
    .where(where(enrollments))
    .orderBy(enrollments.revision);
  const others = await db.select().from(choices).where(where(choices)).orderBy(choices.revision);
  return [
    ...started.map(({ id, at, programId, continuesAtWeek }): Choice => ({
      kind: 'start_program',
      id,
      at,
      programId,
      continuesAtWeek,
    })),
    ...others.map(({ id, at, details }): Choice => ({ ...details, id, at })),
  ];
}
