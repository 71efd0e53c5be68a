import {
  DAY_MS,
  destination,
  HOUR_MS,
  levelOf,
  MAX_STREET_BYTES,
  MINUTE_MS,
  SECOND_MS,
  streetTileName,
  tileOf,
  tilesIn,
} from '@cwm/core';
import { fakePhone } from '../../../../test/fakePhone';
import { fakeStreets } from '../../../../test/fakeStreets';
import { HOME, pass, setUpWorld } from '../../../../test/world';
import { boundsOf } from '../../../components/map/geometry/viewport';
import { resetApp } from '../../account/resetApp';
import { osmAccepted, streetsViewed } from '../streetsSlice';

const world = setUpWorld();
const FAR_AWAY = destination(HOME, 90, 60_000);
const levels = (place, ...zooms) =>
  zooms.flatMap((z) => tilesIn(levelOf(tileOf(place), z))).map(streetTileName);
const STREET_LEVELS = levels(HOME, 12, 13, 14, 15);

async function look(phone, centre = HOME, zoom = 15, thenMs = 0) {
  phone.runtime.dispatch(streetsViewed({ ...boundsOf({ centre, zoom, width: 390, height: 844 }), zoom }));
  await pass(thenMs);
}
async function walker(host = {}, os = {}, config = {}) {
  const streets = fakeStreets();
  const phone = fakePhone(world.server, { streets: Object.assign(streets, host), ...os });
  Object.assign(phone.services.config, config);
  await phone.subscribe();
  await pass();
  const report = () => phone.state().streets.report;
  return { phone, streets, report, zooms: () => report().layers.map(({ zoom }) => zoom) };
}
async function restart(phone) {
  await phone.runtime.save();
  phone.kill();
  await phone.load();
  await pass();
}

test('the levels come coarse to fine, four at a time, and each shows while the next one loads', async () => {
  const { phone, streets, report, zooms } = await walker({ delayMs: 100 });
  await look(phone);
  const [sharpest, progress] = [new Set(), []];
  for (; report().progress !== null; await pass(50)) {
    sharpest.add(zooms().at(-1));
    progress.push(report().progress);
  }
  expect([...sharpest]).toEqual([undefined, 12, 13, 14, 15]);
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(streets.asked).toEqual(STREET_LEVELS);
  expect(streets.mostUnderWay).toBe(4);
  expect(zooms()).toEqual([15]);
});

test('zoom 16 comes only when it is needed, and nothing finer ever', async () => {
  const { phone, streets, zooms } = await walker();
  await look(phone);
  await look(phone, HOME, 18);
  expect(streets.asked).toEqual(levels(HOME, 12, 13, 14, 15, 16));
  expect(zooms()).toEqual([16]);
});

test('after a restart the streets show with no network and no request', async () => {
  const { phone, streets, report, zooms } = await walker();
  await look(phone);
  phone.setNetwork('down');
  await restart(phone);
  await look(phone, destination(HOME, 180, 3000));
  expect(streets.asked).toEqual(STREET_LEVELS);
  expect(zooms()).toEqual([15]);
  expect(report()).toMatchObject({ progress: null, isUnavailable: false });
});

test('nothing is fetched from a pocket, and the level goes on from where it stopped', async () => {
  const { phone, streets } = await walker({ delayMs: 100 });
  await look(phone, HOME, 15, 2050);
  phone.setInFront(false);
  const done = streets.kept.size;
  streets.asked.length = 0;
  await pass(HOUR_MS);
  expect([streets.asked, streets.underWay]).toEqual([[], 0]);
  phone.setInFront(true);
  await pass(MINUTE_MS);
  expect(done).toBe(80);
  expect(streets.asked).toEqual(STREET_LEVELS.slice(done));
});

test.each(['fails', 'hangs'])(
  'a host that %s is said to be unavailable, asked ever more seldom, and resumed in order',
  async (fault) => {
    const { phone, streets, report } = await walker({ answer: () => fault });
    await look(phone, HOME, 15, 21 * SECOND_MS);
    for (let second = 0; second < 600; second++) {
      expect(report()).toEqual({ layers: [], progress: null, isUnavailable: true });
      await pass(SECOND_MS);
    }
    expect(new Set(streets.asked)).toEqual(new Set(STREET_LEVELS.slice(0, 4)));
    expect(streets.asked.length).toBeLessThanOrEqual(4 * 16);
    await pass(1);
    Object.assign(streets, { asked: [], answer: () => 'picture' });
    await pass(90 * SECOND_MS);
    expect(streets.asked).toEqual(STREET_LEVELS);
    expect(report().isUnavailable).toBe(false);
  },
);

test('when the network returns there is no pause to wait out', async () => {
  const { phone, streets, zooms } = await walker({ answer: () => 'fails' });
  phone.setNetwork('down');
  await look(phone, HOME, 15, 10 * MINUTE_MS + 10 * SECOND_MS);
  streets.answer = () => 'picture';
  phone.setNetwork('up');
  await pass(SECOND_MS);
  expect(zooms()).toEqual([15]);
});

test('a 404 is a blank tile: it is not asked for again, and a coarser level shows through it', async () => {
  const answer = (tile) => (tile.z < 14 || streetTileName(tile) === '15-5238-12666' ? 'blank' : 'picture');
  const { phone, streets, zooms } = await walker({ answer });
  await look(phone, HOME, 15, HOUR_MS);
  await restart(phone);
  await look(phone);
  expect(streets.asked).toEqual(STREET_LEVELS);
  expect(zooms()).toEqual([14, 15]);
});

test('an unclear answer holds nothing up, and is asked about again', async () => {
  const { phone, streets, zooms } = await walker({ answer: ({ z }) => (z === 14 ? 'picture' : 'unclear') });
  await look(phone);
  expect([streets.asked, zooms()]).toEqual([STREET_LEVELS, [14]]);
  Object.assign(streets, { asked: [], answer: () => 'picture' });
  await pass(HOUR_MS);
  expect([streets.asked, zooms()]).toEqual([levels(HOME, 12, 13, 15), [15]]);
});

test('another region is fetched whole too, and is gone once the app has left the front', async () => {
  const { phone, streets } = await walker();
  await look(phone);
  await look(phone, FAR_AWAY);
  expect([...streets.kept.keys()]).toEqual(expect.arrayContaining(levels(FAR_AWAY, 15)));
  phone.setInFront(false);
  await pass();
  expect([...streets.kept.keys()]).toEqual(STREET_LEVELS);
});

test('the old block goes when the walker has travelled, even in a pocket', async () => {
  const { phone, streets } = await walker();
  phone.choose({ alertsOn: true });
  await look(phone);
  phone.setInFront(false);
  await pass(MINUTE_MS);
  await restart(phone);
  expect(streets.kept.size).toBe(STREET_LEVELS.length);
  void phone.moveTo(FAR_AWAY);
  await pass(MINUTE_MS);
  expect(streets.kept.size).toBe(0);
});

test('after 30 days the streets are fetched anew', async () => {
  const { phone, streets } = await walker();
  await look(phone);
  phone.setInFront(false);
  await pass();
  streets.kept.forEach((tile, name) =>
    streets.kept.set(name, { ...tile, savedAt: tile.savedAt - 30 * DAY_MS }),
  );
  phone.setInFront(true);
  await pass(SECOND_MS);
  expect(streets.asked).toEqual([...STREET_LEVELS, ...STREET_LEVELS]);
});

test('the copy never passes 100 MB: other regions make room, and a level that cannot fit stops', async () => {
  const { phone, streets, report, zooms } = await walker({ tileBytes: 300_000, delayMs: 10 });
  let most = 0;
  for (const [place, zoom] of [
    [FAR_AWAY, 15],
    [HOME, 15],
    [HOME, 16],
  ]) {
    await look(phone, place, zoom);
    for (let step = 0; step < 200; step++, await pass(10))
      most = Math.max(most, streets.kept.size * streets.tileBytes);
    expect(zooms().at(-1)).toBeGreaterThanOrEqual(15);
  }
  expect(most).toBeGreaterThan(0.9 * MAX_STREET_BYTES);
  expect(most).toBeLessThanOrEqual(MAX_STREET_BYTES);
  const asked = streets.asked.length;
  await pass(HOUR_MS);
  expect([streets.asked.length, report().progress]).toEqual([asked, null]);
});

test('Reset App erases the streets, also those on their way', async () => {
  const { phone, streets } = await walker({ delayMs: 100 });
  await look(phone, HOME, 15, 1050);
  const reset = resetApp(phone.runtime);
  await pass(MINUTE_MS);
  await reset;
  expect(streets.kept.size).toBe(0);
});

test('a copy that cannot be read is said to be unavailable, and read again', async () => {
  const { phone, streets, report, zooms } = await walker({ failReads: true });
  await look(phone);
  expect([streets.asked, report().isUnavailable]).toEqual([[], true]);
  streets.failReads = false;
  await pass(11 * SECOND_MS);
  expect(zooms()).toEqual([15]);
});

test('the view from before the first fix is fetched only if the fix is long in coming', async () => {
  const { phone, streets } = await walker({}, { position: null });
  await look(phone, FAR_AWAY, 12, 3 * SECOND_MS);
  await phone.moveTo(HOME);
  await look(phone);
  expect(streets.asked).toEqual(STREET_LEVELS);

  const waiting = await walker({}, { position: null });
  await look(waiting.phone, FAR_AWAY, 12, 6 * SECOND_MS);
  expect(waiting.zooms()).toEqual([12]);
});

describe("with OpenStreetMap's own servers as the host", () => {
  const tileUrl = 'https://tile.openstreetmap.org/{z}/{x}/{y}.png';

  test('nothing loads until the user accepts, then only what is in view, and none of it is kept', async () => {
    const { phone, streets, report, zooms } = await walker({}, {}, { tileUrl });
    await look(phone, HOME, 15, HOUR_MS);
    expect([streets.asked, report().isUnavailable]).toEqual([[], false]);
    phone.runtime.dispatch(osmAccepted());
    await pass();
    expect(streets.asked).toContain('15-5238-12666');
    expect(streets.asked.length).toBeLessThanOrEqual(15);
    expect(zooms()).toEqual([15]);
    phone.setInFront(false);
    await pass();
    expect(streets.kept.size).toBe(0);
  });

  test('the demo need not ask, and fetches no region either', async () => {
    const { phone, streets, zooms } = await walker({}, {}, { tileUrl, edition: 'demo' });
    await look(phone);
    expect(streets.asked.length).toBeLessThanOrEqual(15);
    expect(zooms()).toEqual([15]);
  });
});
