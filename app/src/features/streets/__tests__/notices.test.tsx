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
  await wait(60_000);
  expect(app.queryByRole('progressbar')).toBeNull();
  expect(app.map().streetLayers).toMatchObject([{ zoom: 15 }]);
});

test('the Report Sheet’s view fetches nothing, while it is open or as it closes', async () => {
  const app = await subscribedApp(world);
  await look(app);
  const { asked } = app.os.streets;
  asked.length = 0;
  await app.tap('Report');
  const wider = { ...boundsOf({ centre: HOME, zoom: 14, width: 390, height: 844 }), zoom: 14 };
  await happen(() => app.map().onViewChange(wider));
  await wait(60_000);
  expect(app.map().streetLayers).toMatchObject([{ zoom: 14 }]);
  await app.tap('Fight or altercation');
  await wait(4000);
  expect(asked).toEqual([]);
  await wait(30_000);
  expect(asked).not.toEqual([]);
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
