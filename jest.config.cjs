// A zone with daylight saving time, far from UTC, so that date mistakes show on every machine.
process.env.TZ = 'America/Los_Angeles';

const aliases = {
  '^@/(.*)$': '<rootDir>/apps/mobile/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
};

/** Code is tested as it ships: compiled for Hermes, and the screens through React Compiler. */
const METRO = { name: 'metro', bundler: 'jest', engine: 'hermes' };

/** Looking up a global is slow inside Jest's sandbox, so each module is handed the busiest. */
const sandboxInjectedGlobals = [
  'Array',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Set',
  'String',
];

/** Packages that ship syntax which Jest must transform first. */
const UNTRANSFORMED = ['uniwind', '@shopify/flash-list', '@gorhom', 'uuid', 'stemmer'];

const ON_BOTH_PHONES = [
  '<rootDir>/test/acceptance/*',
  '<rootDir>/apps/mobile/src/device/**/*.test.*',
];

/** The screens behave alike on both phones, so their own tests run on one. */
const SCREEN_TESTS = '<rootDir>/**/*.test.tsx';

function phoneProject(os, testMatch) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${os}/jest-preset`);
  return {
    ...preset,
    testMatch,
    sandboxInjectedGlobals,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhone.ts'],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { ...METRO, platform: os, supportsReactCompiler: true } },
      ],
      '\\.mjs$': 'babel-jest',
      '\\.css$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map(pattern =>
      pattern.replace('(.pnpm|', `(.pnpm|${UNTRANSFORMED.join('|')}|`),
    ),
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      ...aliases,
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^lucide-react-native/icons/': '<rootDir>/test/support/icon.ts',
    },
  };
}

const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  // The API's tests and the browser journeys run on Node's own test runner.
  testPathIgnorePatterns: [
    '/node_modules/',
    '/src/device/',
    '/apps/api/',
    '/test/(contract|journeys)/',
  ],
  moduleNameMapper: aliases,
  sandboxInjectedGlobals,
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: METRO }] },
  transformIgnorePatterns: ['/node_modules/(?!stemmer/)'],
};

module.exports = {
  projects: [
    nodeProject,
    phoneProject('ios', ON_BOTH_PHONES),
    phoneProject('android', [...ON_BOTH_PHONES, SCREEN_TESTS]),
  ],
  filter: '<rootDir>/test/batches/filter.cjs',
  maxWorkers: '100%',
  // With a cold cache, a file's first test also compiles the screens.
  testTimeout: 300_000,
};
