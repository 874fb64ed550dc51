// Jest loads and warms up the code anew for each test file, which takes longer than most files'
// tests. So a run of everything takes the files in a few batches, with one load each.

const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

/** A file that mocks a module needs a load of its own, and device code runs as both phones. */
function testsIn(path, ending) {
  const folder = join(__dirname, '../..', path);
  return readdirSync(folder, { recursive: true })
    .filter(file => file.endsWith(ending) && !/^device|node_modules/.test(file))
    .map(file => join(folder, file))
    .filter(file => !readFileSync(file, 'utf8').includes('jest.mock('))
    .sort();
}

const screens = testsIn('apps/mobile/src', '.test.tsx');

/** The files that each batch runs. */
module.exports = {
  [join(__dirname, 'packages.test.ts')]: testsIn('packages', '.test.ts'),
  [join(__dirname, 'headlessApp.test.ts')]: testsIn('apps/mobile/src', '.test.ts'),
  [join(__dirname, 'screens1.test.tsx')]: screens.filter((_, index) => index % 2 === 0),
  [join(__dirname, 'screens2.test.tsx')]: screens.filter((_, index) => index % 2 === 1),
};
