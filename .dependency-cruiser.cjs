const APP = '^apps/mobile/src/';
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

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-circles', {}, { circular: true }),
    forbid('no-unresolved-imports', {}, { couldNotResolve: true }),
    ...LAYERS.slice(1).map((layer, index) =>
      forbid(
        `${layer}-imports-only-what-is-below-it`,
        { path: `${APP}${layer}/`, pathNot: TESTS },
        { path: `${APP}(${LAYERS.slice(0, index + 1).join('|')})/` },
      ),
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
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
      mainFields: ['main', 'module', 'types'],
    },
  },
};
