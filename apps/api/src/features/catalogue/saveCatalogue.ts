import { listPrograms } from '@rung/contract';
import {
  COMPLEXES,
  countTo,
  dayCountOf,
  EXERCISES,
  programDay,
  PROGRAMS,
  type Program,
} from '@rung/domain';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../../database/connect.ts';
import { complexes, exercises, programDays, programs } from './tables.ts';

async function saveDaysOf(transaction: Transaction, program: Program): Promise<void> {
  const rows = [0, ...countTo(dayCountOf(program))].map(dayIndex => {
    const { week, day, isRetest, items } = programDay(program, dayIndex);
    return { programId: program.id, dayIndex, week, day, isRetest, items };
  });
  await transaction
    .insert(programDays)
    .values(rows)
    .onConflictDoUpdate({
      target: [programDays.programId, programDays.dayIndex],
      set: {
        week: sql`excluded.week`,
        day: sql`excluded.day`,
        isRetest: sql`excluded.is_retest`,
        items: sql`excluded.items`,
      },
    });
}

/**
 * Copies the catalogue from the code into the tables that users' rows refer to.
 * No update sets an id, since that would lock its row against the syncs of other instances.
 */
export async function saveCatalogue(transaction: Transaction): Promise<void> {
  for (const [id, { name, pattern, counter }] of Object.entries(EXERCISES)) {
    const details = { name, pattern, cameraCountable: counter !== undefined };
    await transaction
      .insert(exercises)
      .values({ id, ...details })
      .onConflictDoUpdate({ target: exercises.id, set: details });
  }
  for (const [id, { name, movements, roundS }] of Object.entries(COMPLEXES)) {
    const details = { name, movements, roundS };
    await transaction
      .insert(complexes)
      .values({ id, ...details })
      .onConflictDoUpdate({ target: complexes.id, set: details });
  }
  for (const { id, ...details } of listPrograms().programs) {
    await transaction
      .insert(programs)
      .values({ id, ...details })
      .onConflictDoUpdate({ target: programs.id, set: details });
  }
  for (const program of PROGRAMS) await saveDaysOf(transaction, program);
}
