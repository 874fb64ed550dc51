// Runs every test file under these folders. `node --test` would give each file a process, and loading
// the API takes longer than most files' tests. From Node 22, `--test-isolation=none` does this.

// Loaded outside any suite, so that its API outlasts them all.
import './sharedApi';

import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe } from 'node:test';
import { pathToFileURL } from 'node:url';

const files = process.argv
  .slice(2)
  .flatMap(folder => readdirSync(folder, { recursive: true }).map(file => join(folder, file)))
  .filter(file => file.endsWith('.test.ts'));

for (const file of files.sort()) {
  describe(file, () => import(pathToFileURL(file).href));
}
