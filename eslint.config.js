// These rules read one file at a time, so their results can be cached. Those that need types
// are in .oxlintrc.json.

import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/__tests__/**', 'test/**'];
const CATCH_HANDLER = 'CallExpression[callee.property.name="catch"] > :function';
const KEEP_THE_ERROR = 'Take the error, and report it, log it or give it as a cause.';

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/uniwind-types.d.ts',
    '**/expo-env.d.ts',
    'apps/mobile/{ios,android}',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  reactHooks.configs.flat.recommended,
  {
    rules: {
      complexity: ['error', 15],
      curly: ['error', 'multi-line', 'consistent'],
      eqeqeq: 'error',
      'max-depth': ['error', 3],
      'max-lines': ['error', { max: 300, skipBlankLines: true }],
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'max-lines-per-function': ['error', { max: 100, skipBlankLines: true }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // Drizzle infers each row's type from these, and a written type would erase it.
    files: ['apps/api/src/**/tables.ts'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['apps/mobile/src/**', 'packages/**'],
    ignores: [...TESTS, 'apps/mobile/src/device/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Time comes from the clock port.' },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**', 'packages/ui/**'],
    ignores: ['packages/ui/src/controls/Touchable.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Pressable'],
          message: 'Use Touchable, which guards against double taps.',
        },
      ],
    },
  },
  {
    files: ['apps/**', 'packages/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'CatchClause[param=null]', message: KEEP_THE_ERROR },
        { selector: `${CATCH_HANDLER}[params.length=0]`, message: KEEP_THE_ERROR },
        { selector: `${CATCH_HANDLER}[params.0.name=/^_/]`, message: KEEP_THE_ERROR },
      ],
    },
  },
  {
    files: ['**/*.cjs'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { process: 'readonly', __dirname: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
