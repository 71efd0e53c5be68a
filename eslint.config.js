const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');
const noImportCycles = require('./scripts/noImportCycles');

const TESTS = ['**/__tests__/**', 'app/test/**', 'e2e/**'];
const DEVICE = ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-native*/*', '@react-navigation/*'];
const SCREENS = ['**/features/**', '**/components/**', '**/navigation/**'];

/** Imports point one way: view → viewModel → store → services → core, and server → core. */
const forbid = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

/** The store's domains, lowest first. Each may import only from those before it. */
const DOMAINS = [
  'failures',
  'device',
  'clock',
  'account',
  'link',
  'position',
  'areas',
  'reports',
  'alerts',
  'contacts',
  'streets',
];
/** Of the files beside the domains, these lie below them all. The others join domains, and lie above. */
const BELOW_DOMAINS = ['changes', 'effectOrder', 'events', 'runtime', 'state', 'timing'];
/** Folders that lie above the domains, and may also import the files that join them. */
const ABOVE_DOMAINS = ['checkup', 'storage'];

const HANDED_ITS_SERVICES = {
  group: [...SCREENS, ...DEVICE],
  message: 'The store runs without React and is handed its services.',
};

const keepToOrder = (folder, lowerDomains) =>
  forbid(
    [`app/src/store/${folder}/**/*`],
    HANDED_ITS_SERVICES,
    {
      regex: `/store/|^\\.\\./(?!(${['\\.\\.', ...BELOW_DOMAINS, ...lowerDomains].join('|')})(/|$))`,
      message: 'A domain imports only from those before it in DOMAINS (eslint.config.js).',
    },
    { group: ['../clock/clockSlice'], message: 'Only correctTimes.ts makes up for a wrong clock.' },
    { group: ['../state'], allowTypeImports: true, message: 'A domain knows only the type of the state.' },
  );

// The types and Node allow these, so only a phone would show the crash. Hermes lacks them, or has them only
// in some of its versions.
const NOT_IN_HERMES = [
  'MemberExpression[property.name=/^(toSorted|toReversed|toSpliced|isWellFormed|toWellFormed)$/]',
  'CallExpression[arguments.length=2] > MemberExpression[property.name="with"]',
  'MemberExpression[property.name=/^(symmetricDifference|isSubsetOf|isSupersetOf|isDisjointFrom)$/]',
  'CallExpression > MemberExpression[property.name=/^(union|intersection|difference)$/]:not([object.name="z"])',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[object.name="Array"][property.name="fromAsync"]',
  'MemberExpression[object.name="Promise"][property.name=/^(try|withResolvers)$/]',
  'MemberExpression[object.name="Intl"][property.name=/^(DisplayNames|DurationFormat|ListFormat|Locale|RelativeTimeFormat|Segmenter)$/]',
  // Iterator helpers, as in `map.values().filter(…)`.
  'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
  'MemberExpression[object.name=/^(Iterator|Temporal|Atomics|WebAssembly)$/]',
  'Literal[regex.flags=/v/]',
];

module.exports = defineConfig(
  { ignores: ['**/dist', '**/.expo', 'app/ios', 'app/android', 'test-results'] },
  expo,
  // The type checker resolves imports, platform twins included.
  {
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-named-as-default': 'off',
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [{ rules: Object.assign({}, ...typescript.configs.strict.map((config) => config.rules)) }],
    plugins: { own: { rules: { 'no-import-cycles': noImportCycles } } },
    rules: {
      'own/no-import-cycles': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-dynamic-delete': 'off',
    },
  },
  {
    files: ['app/{index.ts,App.tsx}', '{app,core}/src/**'],
    ignores: [...TESTS, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...NOT_IN_HERMES.map((selector) => ({
          selector,
          message: 'Hermes, the phones’ engine, lacks this.',
        })),
      ],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  forbid(['core/**/*.ts'], { group: ['node:*', '@cwm/*', ...DEVICE], message: 'core is pure.' }),
  forbid(['server/**/*.ts'], { group: ['@cwm/app', '**/app/**'], message: 'The server knows only core.' }),
  forbid(['app/src/services/**'], {
    group: ['**/store/**', '@cwm/server', ...SCREENS],
    message: 'Services know only core.',
  }),
  forbid(['app/src/store/**'], HANDED_ITS_SERVICES),
  // A new folder counts as the lowest until it is given its place.
  keepToOrder(`!(${ABOVE_DOMAINS.join('|')})`, []),
  DOMAINS.map((domain, place) => keepToOrder(domain, DOMAINS.slice(0, place))),
  forbid(
    ['app/src/features/*/viewModel/**'],
    { group: ['**/view/**', '**/styles/**'], message: 'A view model knows no view.' },
    { group: ['**/services/**', 'expo', 'expo-*'], allowTypeImports: true, message: 'Go through the store.' },
  ),
  {
    files: ['app/src/{features,navigation,hooks}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'services', message: 'Call a command of the store.' },
      ],
    },
  },
  forbid(['app/src/features/*/view/**', 'app/src/components/**'], {
    group: ['**/store/**', '**/services/**'],
    allowTypeImports: true,
    message: 'Go through a view model.',
  }),
);
