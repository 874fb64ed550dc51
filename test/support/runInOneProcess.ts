// Runs every test file under a folder. `node --test` would give each file a process, and loading
// the API takes longer than most files' tests. From Node 22, `--test-isolation=none` does this.

import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe } from 'node:test';
import { pathToFileURL } from 'node:url';

const folder = process.argv[2];
const files = readdirSync(folder, { recursive: true }).filter(file => file.endsWith('.test.ts'));

for (const file of files.sort()) {
  describe(file, () => import(pathToFileURL(join(folder, file)).href));
}
