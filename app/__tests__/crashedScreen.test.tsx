import { selectFailures } from '../src/store/failures/failuresSlice';
import { happen, subscribedApp } from '../test/openApp';
import { setUpWorld } from '../test/world';

jest.mock('../src/features/settings/view/SettingsScreen', () => ({
  SettingsScreen() {
    throw new Error('broken');
  },
}));

const world = setUpWorld();
afterEach(() => jest.restoreAllMocks());

test('a screen that throws leaves the emergency button, alerts and a way to restart', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = await subscribedApp(world, { alertsOn: true });
  await app.tap('Settings');
  expect(app.shows('This screen has stopped working')).toBe(true);
  expect(selectFailures(app.phone.state())).toMatchObject([{ name: 'screen.threw' }]);

  await app.tap(/Call.*911/);
  expect(app.os.opened).toEqual(['tel:911']);
  await happen(() => world.reportAt(0, 100), 1000);
  expect(app.os.notifications).toHaveLength(1);

  await app.tap('Restart');
  expect(app.shows('This screen has stopped working')).toBe(false);
  expect(app.map().areas).toHaveLength(1);
});
