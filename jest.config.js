// These ship ES modules or untranspiled source.
const transformIgnorePatterns = [
  '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@maplibre|@scure|immer|@reduxjs|react-redux))',
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
  // Already compiled, and by far the largest.
  '/node_modules/react-native/Libraries/Renderer/implementations/',
];

// Code that only needs its types and imports turned goes through Sucrase, many times faster than Babel.
const SUCRASE = '@sucrase/jest-plugin';
const WITHOUT_REACT_NATIVE =
  '/(core/src|server/src|app/src/store|node_modules/(@scure|immer|@reduxjs|react-redux))/.*\\.[cm]?[jt]s$';

// Inside Jest's sandbox, each use of a global is a slow lookup. These become local names instead.
const sandboxInjectedGlobals = ['Array', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Set', 'Symbol'];

// A `.node.test.ts` file in the app needs no React Native, so it runs once, with core and server.
const node = {
  displayName: 'node',
  testMatch: ['<rootDir>/{core,server,bench,demo}/**/*.test.ts', '<rootDir>/app/**/*.node.test.ts'],
  transform: { '\\.[cm]?[jt]s$': SUCRASE },
  sandboxInjectedGlobals,
  transformIgnorePatterns,
  setupFiles: ['<rootDir>/scripts/seedPropertyTests.ts'],
};

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/app/**/*.test.{ts,tsx}', `<rootDir>/app/**/*.test.${platform}.{ts,tsx}`],
  testPathIgnorePatterns: ['/node_modules/', '\\.node\\.test\\.ts$'],
  transform: { [WITHOUT_REACT_NATIVE]: SUCRASE },
  transformIgnorePatterns,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['<rootDir>/scripts/seedPropertyTests.ts'],
  setupFilesAfterEnv: ['<rootDir>/app/test/phoneSetup.ts'],
});

module.exports = {
  projects: [node, phone('ios'), phone('android')],
  testTimeout: 120_000,
  maxWorkers: '100%',
};
