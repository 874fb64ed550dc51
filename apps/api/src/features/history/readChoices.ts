import type { Choice } from '@rung/domain';
import type { SQL } from 'drizzle-orm';
import type { Queries } from '../../database/connect.ts';
import { prepared } from '../../database/prepared.ts';
import { inMonth, type RestOfMonth } from './months.ts';
import { inSpan, type Span } from './revisions.ts';
import { choices, enrollments } from './tables.ts';

/** Choices lie in two tables, and `where` picks from both. */
function choiceReader<Wanted extends Span | RestOfMonth>(
  name: string,
  where: (table: typeof enrollments | typeof choices) => SQL,
): (db: Queries, wanted: Wanted) => Promise<Choice[]> {
  const selectEnrollments = prepared(`select_enrollments_${name}`, db =>
    db.select().from(enrollments).where(where(enrollments)),
  );
  const selectOthers = prepared(`select_choices_${name}`, db =>
    db.select().from(choices).where(where(choices)),
  );

  return async (db, wanted) => {
    const started = await selectEnrollments(db).execute(wanted);
    const others = await selectOthers(db).execute(wanted);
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
  };
}

export const readChoices = choiceReader<Span>('in_span', inSpan);
export const readChoicesOfMonth = choiceReader<RestOfMonth>('of_month', inMonth);
