import {
  destination,
  HOUR_MS,
  MAX_STREET_BYTES,
  MINUTE_MS,
  SECOND_MS,
  streetTileName,
  regionTileBounds,
  regionTileOf,
} from '@cwm/core';
import { HOME, pass, restart } from '../../../../test/world';
import { osmAccepted } from '../streetsSlice';
import { look, ownLevels, setUpWalkers, STREET_LEVELS } from './walkers';

const walker = setUpWalkers();
const FAR_AWAY = destination(HOME, 90, 60_000);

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

test('A18: a walker at any corner of the region asks for the same tiles, and has streets on the whole screen', async () => {
  const { south, west, north, east } = regionTileBounds(regionTileOf(HOME));
  for (const lat of [south + 1e-5, north - 1e-5]) {
    for (const lng of [west + 1e-5, east - 1e-5]) {
      const { phone, streets, zooms } = await walker({}, { position: { lat, lng } });
      await look(phone);
      expect([streets.asked, zooms()]).toEqual([STREET_LEVELS, [14, 15]]);
    }
  }
});

test('zoom 16 comes only when it is needed, and nothing finer ever', async () => {
  const { phone, streets, zooms } = await walker();
  await look(phone);
  await look(phone, HOME, 18);
  expect(streets.asked).toEqual([...STREET_LEVELS, ...ownLevels(HOME, 16)]);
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
  'a host that %s is said to be unavailable, asked ever more seldom, and asked for everything once it is back',
  async (fault) => {
    const { phone, streets, report } = await walker({ answer: () => fault });
    await look(phone, HOME, 15, 21 * SECOND_MS);
    for (let second = 0; second < 600; second++) {
      expect(report()).toMatchObject({ layers: [], progress: null, isUnavailable: true });
      await pass(SECOND_MS);
    }
    expect(streets.asked.slice(4)).toEqual(STREET_LEVELS.slice(0, streets.asked.length - 4));
    expect(streets.asked.length).toBeLessThanOrEqual(4 + 16);
    await pass(1);
    Object.assign(streets, { asked: [], answer: () => 'picture' });
    await pass(2 * MINUTE_MS);
    expect([...streets.asked].sort()).toEqual([...STREET_LEVELS].sort());
    expect(report().isUnavailable).toBe(false);
  },
);

test('when the network returns there is no pause to wait out', async () => {
  const { phone, streets, zooms } = await walker({ answer: () => 'fails' });
  phone.setNetwork('down');
  await look(phone, HOME, 15, 10 * MINUTE_MS + 10 * SECOND_MS);
  Object.assign(streets, { asked: [], answer: () => 'picture' });
  phone.setNetwork('up');
  await pass(SECOND_MS);
  expect([streets.asked, zooms()]).toEqual([STREET_LEVELS, [15]]);
});

test.each(['fails', 'hangs'])(
  'a few tiles for which the host always %s do not hold up the others',
  async (fault) => {
    const bad = STREET_LEVELS.slice(0, 4);
    const { phone, streets } = await walker({
      answer: (tile) => (bad.includes(streetTileName(tile)) ? fault : 'picture'),
    });
    await look(phone, HOME, 15, 6 * MINUTE_MS);
    expect([...streets.kept.keys()]).toEqual(STREET_LEVELS.slice(4));
  },
);

test('a coarser level shows through a refused tile, which is asked for ever more seldom', async () => {
  const lacking = '15-5238-12666';
  const { phone, streets, report, zooms } = await walker({
    answer: (tile) => (streetTileName(tile) === lacking ? 'refused' : 'picture'),
  });
  await look(phone);
  expect([streets.asked.splice(0), zooms(), report().progress]).toEqual([STREET_LEVELS, [14, 15], null]);
  await pass(HOUR_MS);
  expect(streets.asked).toEqual(Array(5).fill(lacking));
});

test('the copy never passes 100 MB: other regions make room, and a level that cannot fit stops', async () => {
  const { phone, streets, report, zooms } = await walker({ tileBytes: 150_000, delayMs: 10 });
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
