const APP = '^apps/mobile/src/';
const API = '^apps/api/src/';
const TESTS = '/__tests__/';

/** The app's folders from the top down. Each may import only those below it. */
const LAYERS = [
  'navigation',
  'features',
  'components',
  'hooks',
  'application',
  'stores',
  'data',
  'types',
  'ports',
  'i18n',
];

/** The API's features, likewise. */
const API_FEATURES = [
  'pages',
  'accountDeletion',
  'sync',
  'groups',
  'chat',
  'coach',
  'videos',
  'history',
  'billing',
  'accounts',
  'catalogue',
];

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

const importOnlyDownwards = (root, folders) =>
  folders
    .slice(1)
    .map((folder, index) =>
      forbid(
        `${folder}-imports-only-what-is-below-it`,
        { path: `${root}${folder}/`, pathNot: TESTS },
        { path: `${root}(${folders.slice(0, index + 1).join('|')})/` },
      ),
    );

module.exports = {
  forbidden: [
    forbid('no-circles', {}, { circular: true }),
    forbid('no-unresolved-imports', {}, { couldNotResolve: true }),
    ...importOnlyDownwards(APP, LAYERS),
    ...importOnlyDownwards(`${API}features/`, API_FEATURES),
    forbid(
      'every-api-feature-has-a-place-in-the-order',
      {},
      { path: `${API}features/`, pathNot: `${API}features/(${API_FEATURES.join('|')})/` },
    ),
    forbid(
      'api-plumbing-knows-no-feature',
      { path: `${API}(database|http|rateLimits)/`, pathNot: TESTS },
      { path: `${API}features/` },
    ),
    forbid(
      'only-navigation-imports-a-screen',
      { path: APP, pathNot: `${APP}navigation/` },
      { path: `${APP}features/.+Screen\\.tsx$` },
    ),
    forbid(
      'screens-leave-data-to-the-application',
      { path: `${APP}(navigation|features|components|hooks|routes)`, pathNot: TESTS },
      { path: `${APP}data/` },
    ),
    forbid('fakes-know-nothing-of-dev', { path: '^test/fakes/' }, { path: '^dev/' }),
    forbid(
      'dev-takes-only-fakes-from-test',
      { path: '^dev/' },
      { path: '^test/(?!fakes|fixtures)' },
    ),
    forbid(
      'only-an-entry-imports-the-device',
      { path: APP, pathNot: `${APP}device/` },
      { path: `${APP}device/` },
    ),
    forbid(
      'production-stands-alone',
      { path: '^(apps|packages)/', pathNot: TESTS },
      { path: `^(dev|test|scripts)/|${TESTS}` },
    ),
    forbid('packages-know-no-app', { path: '^packages/' }, { path: '^apps/' }),
    forbid(
      'apps-know-no-other-app',
      { path: '^apps/([^/]+)/' },
      { path: '^apps/', pathNot: '^apps/$1/' },
    ),
    forbid('ui-knows-no-training', { path: '^packages/ui/' }, { path: '^packages/(?!ui/)' }),
    forbid(
      'domain-is-pure',
      { path: '^packages/domain/', pathNot: TESTS },
      { pathNot: '^packages/domain/|^node_modules/(dayjs|dequal)/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^dev/preview/dist|/\\.expo/|^(apps|dev)/[^/]+/[^/]+\\.d\\.ts$' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: {
      extensions: ['.ts', '.tsx', '.js', '.d.ts'],
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
      mainFields: ['main', 'module', 'types'],
    },
  },
};
