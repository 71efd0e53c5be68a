// The real entry file and adapters. Whatever only a screen needs records that it was loaded.
const mockLoaded = new Set();
const mockRoot = { component: null as any };
const mockScreenPart = (name) => {
  mockLoaded.add(name);
  return { App: () => null };
};
jest.mock('../App', () => mockScreenPart('App'));
jest.mock('../src/theme/theme', () => mockScreenPart('theme'));
jest.mock('react-i18next', () => mockScreenPart('react-i18next'));
jest.mock('@react-navigation/native', () => mockScreenPart('navigation'));
jest.mock('react-native-reanimated', () => mockScreenPart('reanimated'));
jest.mock('react-native-maps', () => mockScreenPart('maps'));
jest.mock('@maplibre/maplibre-react-native', () => mockScreenPart('maplibre'));

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: (component) => (mockRoot.component = component),
}));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { serverUrl: 'ws://127.0.0.1:1/v1', tileUrl: 'http://127.0.0.1:2/{z}/{x}/{y}.png' } },
}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: () => undefined, AndroidImportance: {} }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

test('the entry file defines the location task, and loads no screen until a window needs one', () => {
  require('../index');
  expect(require('expo-task-manager').defineTask).toHaveBeenCalled();
  expect([...mockLoaded]).toEqual([]);

  const { type } = mockRoot.component();
  expect([...mockLoaded]).toEqual(['App']);
  expect(type).toBe(require('../App').App);
});
