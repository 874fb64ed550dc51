import { MIGRATIONS_FOLDER } from '../src/database/migrate.ts';
import { findMigrationProblems, loadSchema } from './migrationProblems.ts';

for (const problem of findMigrationProblems(MIGRATIONS_FOLDER, await loadSchema())) {
  console.error(problem);
  process.exitCode = 1;
}
