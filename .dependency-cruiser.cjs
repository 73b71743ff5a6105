// A server feature may import only the index of a feature in an earlier tier.
const TIERS = [
  ['database', 'clock', 'parsing'],
  ['events', 'http'],
  ['secrets', 'throttle'],
  ['ledger', 'catalog', 'auth', 'staff', 'notifications', 'venues', 'bank', 'disclosures'],
  ['keys', 'quotes', 'rates', 'kyc', 'analytics', 'watchlist'],
  ['eligibility'],
  ['orders', 'cash', 'alerts', 'content'],
  ['plans'],
  ['portfolio', 'deletion', 'audit', 'stream', 'operations'],
];

const PACKAGE_IMPORTS = {
  domain: [],
  tokens: [],
  messages: ['domain'],
  contract: ['domain'],
  client: ['domain', 'contract'],
};

const TESTS = '\\.test\\.tsx?$|/testing/|/acceptance/';
const oneOf = (names) => `(${names.join('|')})`;
const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: TESTS },
  to,
});

module.exports = {
  forbidden: [
    forbid('no-cycles', '^(apps|packages)/', {
      circular: true,
      viaOnly: { dependencyTypesNot: ['type-only'] },
    }),
    forbid('only-cli-imports-an-app', '^apps/(?!cli/)([^/]+)/', {
      path: '^apps/',
      pathNot: '^apps/$1/',
    }),
    forbid(
      'product-imports-no-test-code',
      '^(apps/(?!cli/src/simulation/)[^/]+|packages/[^/]+)/src/',
      { path: TESTS },
    ),
    forbid('domain-has-no-io', '^packages/domain/', { dependencyTypes: ['core'] }),
    ...Object.entries(PACKAGE_IMPORTS).map(([name, allowed]) =>
      forbid(`${name}-imports`, `^packages/${name}/`, {
        path: '^(apps|packages)/',
        pathNot: `^packages/${oneOf([name, ...allowed])}/`,
      }),
    ),
    ...TIERS.map((tier, level) =>
      forbid(`server-tier-${level}`, `^apps/server/src/${oneOf(tier)}/`, {
        path: '^apps/server/src/',
        pathNot: [
          '^apps/server/src/$1/',
          '^apps/server/src/foundation\\.ts$',
          `^apps/server/src/${oneOf(TIERS.slice(0, level).flat())}/index\\.ts$`,
        ],
      }),
    ),
    forbid('server-feature-has-a-tier', `^apps/server/src/(?!${oneOf(TIERS.flat())}/)[^/]+/`, {}),
    forbid('screens-reach-the-api-through-hooks', '^apps/mobile/src/(screens|components)/', {
      path: '^apps/mobile/src/api/(services/|client)',
    }),
    forbid('app-imports-run-one-way', '^apps/mobile/src/(api|stores|device)/', {
      path: '^apps/mobile/src/(screens|navigation)/',
      dependencyTypesNot: ['type-only'],
    }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|packages)/[^/]+/(dist|\\.cache|\\.expo)/' },
    tsPreCompilationDeps: true,
    // Only the app has a path alias, which the cruiser reads from a bundler's settings.
    webpackConfig: { fileName: 'scripts/import-aliases.cjs' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
