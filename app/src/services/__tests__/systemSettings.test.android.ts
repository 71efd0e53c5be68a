import { startActivityAsync } from 'expo-intent-launcher';
import { battery } from '../battery';
import { system } from '../system';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-battery', () => ({ isBatteryOptimizationEnabledAsync: async () => true }));
jest.mock('expo-intent-launcher', () => ({
  ...jest.requireActual('expo-intent-launcher'),
  startActivityAsync: jest.fn(),
}));

test('Android is asked about battery optimisation, and opens the list that needs no permission', async () => {
  expect(await battery.isOptimised()).toBe(true);
  await battery.openSetting();
  expect(startActivityAsync).toHaveBeenLastCalledWith(
    'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
  );
});

test("the location switch is opened on its own page, since the app's page lacks it", async () => {
  await system.openSettings('location');
  expect(startActivityAsync).toHaveBeenLastCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});
