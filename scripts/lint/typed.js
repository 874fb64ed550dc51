// These rules read the types of other files, so their results are never cached.

import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';
import { ignoreGenerated, TESTS } from './files.js';

export default defineConfig(
  ignoreGenerated,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      'max-lines-per-function': ['error', { max: 100, skipBlankLines: true }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    // Drizzle infers each row's type from these, and a written type would erase it.
    files: ['apps/api/src/**/tables.ts'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
);
