import { globalIgnores } from 'eslint/config';

export const TESTS = ['**/__tests__/**', 'test/**'];

export const ignoreGenerated = globalIgnores([
  '**/dist',
  '**/.expo',
  '**/uniwind-types.d.ts',
  '**/expo-env.d.ts',
  'apps/mobile/{ios,android}',
]);
