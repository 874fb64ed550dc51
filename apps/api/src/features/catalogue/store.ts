import { listPrograms } from '@rung/contract';
import { COMPLEXES, countTo, dayCountOf, EXERCISES, programDay, PROGRAMS } from '@rung/domain';
import type { Queries } from '../../database/connect.ts';
import { upsertMany } from '../../database/upsertMany.ts';
import { complexes, exercises, programDays, programs } from './tables.ts';

/** Copies the catalogue from the code into the tables that users' rows refer to. */
export async function storeCatalogue(db: Queries): Promise<void> {
  const exerciseRows = Object.entries(EXERCISES).map(([id, { name, pattern, counter }]) => ({
    id,
    name,
    pattern,
    cameraCountable: counter !== undefined,
  }));
  const complexRows = Object.entries(COMPLEXES).map(([id, complex]) => ({ id, ...complex }));
  const dayRows = PROGRAMS.flatMap(program =>
    [0, ...countTo(dayCountOf(program))].map(dayIndex => {
      const { week, day, isRetest, items } = programDay(program, dayIndex);
      return { programId: program.id, dayIndex, week, day, isRetest, items };
    }),
  );

  await upsertMany(db, exercises, exerciseRows, { key: [exercises.id] });
  await upsertMany(db, complexes, complexRows, { key: [complexes.id] });
  await upsertMany(db, programs, listPrograms().programs, { key: [programs.id] });
  await upsertMany(db, programDays, dayRows, {
    key: [programDays.programId, programDays.dayIndex],
  });
}
