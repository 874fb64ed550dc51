// A zone with daylight saving time, far from UTC, so that date mistakes show on every machine.
process.env.TZ = 'America/Los_Angeles';

const aliases = {
  '^@/(.*)$': '<rootDir>/apps/mobile/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
};

/** Packages that ship syntax which Jest must transform first. */
const UNTRANSFORMED = [
  'uniwind',
  'lucide-react-native',
  '@shopify/flash-list',
  '@gorhom',
  'uuid',
  'stemmer',
];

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
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhone.ts'],
    transform: {
      ...preset.transform,
      // The screens are tested as they ship, through React Compiler.
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform: os, supportsReactCompiler: true } },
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
  transformIgnorePatterns: ['/node_modules/(?!stemmer/)'],
};

module.exports = {
  projects: [
    nodeProject,
    phoneProject('ios', ON_BOTH_PHONES),
    phoneProject('android', [...ON_BOTH_PHONES, SCREEN_TESTS]),
  ],
  maxWorkers: '100%',
  testTimeout: 120_000,
};
