import { createThrowAwayDatabase } from './database';

// Runs first, so that a missing server is reported at once and not minutes into the tests.
try {
  await (await createThrowAwayDatabase()).drop();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
