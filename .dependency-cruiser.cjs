// The import rules of docs/architecture.md.

/** From the top down. A layer imports only itself and what is below it. */
const appLayers = [
  'navigation',
  'screens',
  'views',
  'components',
  'hooks',
  'sync',
  'stores',
  'api',
  'device',
  'utils',
  'i18n|theme|config',
];

const tests = '\\.(test|spec)\\.tsx?$|/test/|^e2e/';

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });
const source = (path) => ({ path, pathNot: tests });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid('imports-resolve', { path: '^(app|protocol|server)/src/' }, { couldNotResolve: true }),
    forbid('source-imports-no-tests', source('^(app|protocol|server)/'), { path: tests }),
    forbid('protocol-stands-alone', { path: '^protocol/' }, { path: '^(app|server|scripts)/' }),
    forbid('app-imports-no-server', source('^app/'), { path: '^(server|scripts)/' }),
    forbid('server-imports-no-app', source('^server/'), { path: '^(app|scripts)/' }),
    forbid('shared-code-needs-no-node', source('^(app|protocol)/src/'), { dependencyTypes: ['core'] }),

    // The database's schema is the sum of the features' table types.
    forbid('platform-imports-no-features', source('^server/src/platform/'), {
      path: '^server/src/(?!platform/)',
      pathNot: '/tables\\.ts$',
    }),
    forbid('features-import-no-wiring', source('^server/src/features/'), {
      path: '^server/src/(?!features/|platform/)',
    }),
    forbid('accounts-comes-first', source('^server/src/features/accounts/'), {
      path: '^server/src/features/(?!accounts/)',
    }),
    forbid('messaging-comes-second', source('^server/src/features/messaging/'), {
      path: '^server/src/features/(?!accounts/|messaging/)',
    }),
    forbid('features-use-services-not-stores', source('^server/src/features/([^/]+)/'), {
      path: '^server/src/features/.+([sS]tore|/store/.+|/tables)\\.ts$',
      pathNot: '^server/src/features/$1/',
    }),

    ...appLayers.slice(1).map((layer, index) =>
      forbid('app-imports-run-downward', source(`^app/src/(${layer})/`), {
        path: `^app/src/(${appLayers.slice(0, index + 1).join('|')})/`,
      }),
    ),
    forbid('components-know-no-server', source('^app/src/components/'), {
      path: '^app/src/(api|sync)/',
      dependencyTypesNot: ['type-only'],
    }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^app/(\\.expo|ios|android|dist)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.lint.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'react-native', 'node', 'default'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
