// These ship ES modules or untranspiled source.
const transformIgnorePatterns = [
  '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@maplibre|@scure|immer|@reduxjs|react-redux))',
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

// Inside Jest's sandbox, each use of a global is a slow lookup. These become local names instead.
const sandboxInjectedGlobals = ['Array', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Set', 'Symbol'];

// A `.node.test.ts` file in the app needs no React Native, so it runs once, with core and server.
const node = {
  displayName: 'node',
  testMatch: ['<rootDir>/{core,server,bench,demo}/**/*.test.ts', '<rootDir>/app/**/*.node.test.ts'],
  // It only strips types, many times faster than Babel.
  transform: { '\\.[cm]?[jt]s$': '@sucrase/jest-plugin' },
  sandboxInjectedGlobals,
  transformIgnorePatterns,
  setupFiles: ['<rootDir>/scripts/seedPropertyTests.ts'],
};

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/app/**/*.test.{ts,tsx}', `<rootDir>/app/**/*.test.${platform}.{ts,tsx}`],
  testPathIgnorePatterns: ['/node_modules/', '\\.node\\.test\\.ts$'],
  transformIgnorePatterns,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['<rootDir>/scripts/seedPropertyTests.ts'],
  setupFilesAfterEnv: ['<rootDir>/app/test/phoneSetup.ts'],
});

module.exports = { projects: [node, phone('ios'), phone('android')], testTimeout: 120_000 };
