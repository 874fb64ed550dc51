import { listPrograms } from '@rung/contract';
import { COMPLEXES, countTo, dayCountOf, EXERCISES, programDay, PROGRAMS } from '@rung/domain';
import type { Queries } from '../../database/connect.ts';
import { upserter } from '../../database/upserter.ts';
import { complexes, exercises, programDays, programs } from './tables.ts';

const upsertExercises = upserter(exercises, { key: [exercises.id] });
const upsertComplexes = upserter(complexes, { key: [complexes.id] });
const upsertPrograms = upserter(programs, { key: [programs.id] });
const upsertProgramDays = upserter(programDays, {
  key: [programDays.programId, programDays.dayIndex],
});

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

  await upsertExercises(db, exerciseRows);
  await upsertComplexes(db, complexRows);
  await upsertPrograms(db, listPrograms().programs);
  await upsertProgramDays(db, dayRows);
}
