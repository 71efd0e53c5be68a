import { fakePhone } from '../../../../test/fakePhone';
import { happen, openApp, subscribedApp, wait } from '../../../../test/openApp';
import { HOME, setUpWorld } from '../../../../test/world';
import { boundsOf } from '../../../components/map/geometry/viewport';

const world = setUpWorld();
const VIEW = { ...boundsOf({ centre: HOME, zoom: 15, width: 390, height: 844 }), zoom: 15 };
const look = (app) => happen(() => app.map().onViewChange(VIEW));

test("OpenStreetMap's servers are asked only after one tap, which a restart remembers", async () => {
  const phone = fakePhone(world.server);
  Object.assign(phone.services.config, { tileUrl: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png' });
  const app = await openApp(await phone.subscribe({ alertsOffered: true }));
  await look(app);
  await wait(60_000);
  expect(app.shows(/will see which streets you look at/)).toBe(true);
  expect(app.button('Report')).toBeEnabled();
  expect(phone.os.streets.asked).toEqual([]);

  await app.tap('Show streets');
  expect(app.map().streetLayers).toMatchObject([{ zoom: 15 }]);
  await wait(1000);
  app.unmount();
  phone.kill();
  expect((await openApp(phone)).shows(/will see which streets/)).toBe(false);
});

test('nothing is fetched behind another screen, and progress shows only while streets are coming', async () => {
  const app = await subscribedApp(world);
  const { streets } = app.os;
  streets.delayMs = 1000;
  await look(app);
  expect(app.getByRole('progressbar', { name: 'Loading streets' })).toBeTruthy();
  await app.tap('Settings');
  streets.asked.length = 0;
  await wait(60_000);
  expect(streets.asked).toEqual([]);
  await app.tap('Back');
  await wait(150_000);
  expect(app.queryByRole('progressbar')).toBeNull();
  expect(app.map().streetLayers).toMatchObject([{ zoom: 15 }]);
});

test('the Report Sheet’s view fetches nothing, while it is open or as it closes', async () => {
  const app = await subscribedApp(world);
  await look(app);
  const { asked } = app.os.streets;
  asked.length = 0;
  await app.tap('Report');
  const closer = { ...boundsOf({ centre: HOME, zoom: 16, width: 390, height: 844 }), zoom: 16 };
  await happen(() => app.map().onViewChange(closer));
  await wait(60_000);
  expect(app.map().streetLayers).toMatchObject([{ zoom: 15 }]);
  await app.tap('Fight or altercation');
  await wait(4000);
  expect(asked).toEqual([]);
  await wait(30_000);
  expect(asked).not.toEqual([]);
});

test('A25: on mobile data the map says where the streets stopped, and one tap lets them go on', async () => {
  const app = await subscribedApp(world);
  const streets = Object.assign(app.os.streets, { isMetered: true, tileBytes: 100_000 });
  await look(app);
  expect(app.shows(/^Street loading paused at 30 MB of mobile data today/)).toBe(true);
  expect(app.queryByRole('progressbar')).toBeNull();
  await app.tap('Not now');
  expect(app.shows(/^Street loading/)).toBe(false);
  expect(streets.sentBytes).toBeLessThan(31e6);
  await app.tap('Settings');
  await app.tap('Back');
  await app.tap('Allow 30 MB more');
  expect(app.shows(/^Street loading/)).toBe(false);
  expect(streets.sentBytes).toBeGreaterThan(45e6);
});

test('Settings shows the space that the streets take, and clears it after asking', async () => {
  const app = await subscribedApp(world);
  const streets = Object.assign(app.os.streets, { tileBytes: 50_000 });
  await look(app);
  await app.tap('Settings');
  expect(app.shows(`${Math.round(streets.sentBytes / 1e6)} MB on this phone`)).toBe(true);
  await app.tap(/^Saved streets/);
  await app.tap('Cancel');
  expect(streets.kept.size).toBeGreaterThan(0);
  await app.tap(/^Saved streets/);
  await app.tap('Clear streets');
  expect([streets.kept.size, app.shows('None on this phone')]).toEqual([0, true]);
  await app.tap('Back');
  expect(streets.kept.size).toBeGreaterThan(0);
});

test('with location denied, a restart opens on the locale’s region and not on the last one', async () => {
  const phone = await world.phone({ alertsOffered: true }, { region: 'DE' });
  await wait(5000);
  phone.kill();
  phone.os.access = { ...phone.os.access, foreground: 'denied' };
  const { getAccess } = phone.services.location;
  phone.services.location.getAccess = () =>
    new Promise((resolve) => setTimeout(resolve, 200)).then(getAccess);
  const app = await openApp(phone);
  await wait(1000);
  expect(app.map().focus).toMatchObject({ lat: 51, lng: 9 });
});
