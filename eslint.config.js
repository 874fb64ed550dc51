import { defineConfig } from 'eslint/config';
import perFile from './scripts/lint/perFile.js';
import typed from './scripts/lint/typed.js';

// For editors. `npm run check` runs the two parts separately, so rules belong in one of them.
export default defineConfig(perFile, typed);
