import { SECOND_MS } from '@cwm/core';
import * as Location from 'expo-location';
import { location } from '../src/services/location';
import { fakePhone } from '../test/fakePhone';
import { openApp, wait } from '../test/openApp';
import { HOME, setUpWorld } from '../test/world';

// The screens and the real adapter, over a stand-in that answers as expo-location's native side does.
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: async () => true,
  watchPositionAsync: async () => ({ remove: () => undefined }),
  watchHeadingAsync: async () => ({ remove: () => undefined }),
  getCurrentPositionAsync: jest.fn(),
}));

const world = setUpWorld();
const native = jest.mocked(Location);
const GRANTED = { status: 'granted', canAskAgain: true };
const NO_PLAY_SERVICES = /Google Play services, which are missing/;
const readingAtHome = async () => ({
  coords: { latitude: HOME.lat, longitude: HOME.lng, accuracy: 10 },
  timestamp: Date.now(),
});

async function openMap(permission, getPosition = readingAtHome) {
  native.getForegroundPermissionsAsync.mockResolvedValue(permission);
  native.getCurrentPositionAsync.mockImplementation(getPosition);
  const phone = fakePhone(world.server);
  Object.assign(phone.services, { location });
  const app = await openApp(await phone.subscribe({ alertsOffered: true }));
  await wait(5 * SECOND_MS);
  return app;
}

test('a lapsed "Only this time" can be allowed again from the map', async () => {
  const app = await openMap({ status: 'denied', canAskAgain: true });
  expect([app.shows(/Location is denied/), app.shows('Open system settings')]).toEqual([false, true]);
  native.requestForegroundPermissionsAsync.mockImplementation(async () =>
    native.getForegroundPermissionsAsync.mockResolvedValue(GRANTED),
  );
  await app.tap('Allow location');
  expect(app.shows('No warning areas nearby')).toBe(true);
});

test('a refusal that the system no longer prompts for leads to its settings', async () => {
  const app = await openMap({ status: 'denied', canAskAgain: false });
  expect([/Location is denied/, 'Open system settings', 'Allow location'].map(app.shows)).toEqual([
    true,
    true,
    false,
  ]);
});

test('a phone without Play services is told why it has no position, until they are back', async () => {
  const refusal = new Error(
    'Location request has been rejected: 17: API: LocationServices.API is not available on this device.',
  );
  const app = await openMap(GRANTED, () => Promise.reject(refusal));
  expect(app.shows(NO_PLAY_SERVICES)).toBe(true);
  expect(app.button('Report')).toBeDisabled();
  native.getCurrentPositionAsync.mockImplementation(readingAtHome);
  await wait(25 * SECOND_MS);
  expect([app.shows(NO_PLAY_SERVICES), app.shows('No warning areas nearby')]).toEqual([false, true]);
});

test('a fix that fails for another reason does not blame Play services', async () => {
  const app = await openMap(GRANTED, () => Promise.reject(new Error('Current location is unavailable.')));
  expect([app.shows('Report'), app.shows(NO_PLAY_SERVICES)]).toEqual([true, false]);
});
