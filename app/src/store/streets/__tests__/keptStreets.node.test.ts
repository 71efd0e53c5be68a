import {
  blockAround,
  DAY_MS,
  destination,
  HOUR_MS,
  KEEP_STREETS_MS,
  levelOf,
  MINUTE_MS,
  SECOND_MS,
  streetTileNamesIn,
  regionTileOf,
} from '@cwm/core';
import { HOME, pass, restart } from '../../../../test/world';
import { resetApp } from '../../resetApp';
import { moreStreetsAllowed, streetsCleared, streetsViewed } from '../streetsSlice';
import { look, setUpWalkers, STREET_LEVELS } from './walkers';

const walker = setUpWalkers();
const eastward = (km) => destination(HOME, 90, 1000 * km);
const RIDE = Array.from({ length: 51 }, (_, stop) => eastward(5 * stop));

/** The app is put away and ended, and opened on the map at this place after so long. */
async function openLater(phone, ms, position = HOME) {
  phone.setInFront(false);
  await pass();
  await phone.runtime.save();
  phone.kill();
  jest.setSystemTime(Date.now() + ms);
  Object.assign(phone.os, { position, inFront: true });
  await phone.subscribe();
  await pass();
  await look(phone);
}

async function travel(phone, places) {
  for (const place of places) {
    await pass(20 * SECOND_MS);
    await phone.moveTo(place);
    await look(phone);
  }
}

const keptRegionsAlong = (places, { kept }) =>
  [...new Set(places.map(regionTileOf).flatMap(blockAround))].filter((region) =>
    streetTileNamesIn([levelOf(region, 13)]).every((name) => kept.has(name)),
  );

test('A24: a week between home and work, 25 km apart, fetches no street twice', async () => {
  const { phone, streets, zooms } = await walker();
  for (let trip = 0; trip < 10; trip++) {
    await openLater(phone, 12 * HOUR_MS, eastward(25 * (trip % 2)));
    expect(zooms().at(-1)).toBe(15);
  }
  expect(streets.asked.length).toBeGreaterThan(1.5 * STREET_LEVELS.length);
  expect(streets.asked).toEqual([...new Set(streets.asked)]);
});

describe('A25: on a train ride of 250 km', () => {
  test('mobile data stops at 30 MB, also after a restart, and goes on when allowed or on the next day', async () => {
    const { phone, streets, report } = await walker({ isMetered: true });
    const sentMB = () => Math.floor(streets.sentBytes / 1e5) / 10;
    await travel(phone, RIDE.slice(0, 24));
    expect(sentMB()).toBe(30);
    await restart(phone);
    await look(phone);
    expect(sentMB()).toBe(30);
    expect(report()).toMatchObject({ isOverAllowance: true, isUnavailable: false, progress: null });

    phone.runtime.dispatch(moreStreetsAllowed());
    await travel(phone, RIDE.slice(24));
    expect([Math.floor(sentMB()), report().isOverAllowance]).toEqual([60, true]);
    await openLater(phone, 3 * HOUR_MS, RIDE.at(-1));
    expect([report().layers.at(-1).zoom, report().isOverAllowance]).toEqual([15, false]);
  });

  test('Wi-Fi is neither counted nor stopped, and only the block and 12 other regions are kept', async () => {
    const { phone, streets, report } = await walker({ isMetered: true });
    await travel(phone, RIDE.slice(0, 24));
    const { metered } = phone.state().streets;
    streets.isMetered = false;
    await travel(phone, RIDE.slice(24));
    expect([phone.state().streets.metered, report().isOverAllowance]).toEqual([metered, false]);
    expect(keptRegionsAlong(RIDE, streets)).toHaveLength(9 + 12);
  });
});

test('the limit of 12 other regions holds when the walker travels with the app in a pocket', async () => {
  const { phone, streets } = await walker();
  const seen = [HOME, eastward(60)];
  phone.choose({ alertsOn: true });
  await travel(phone, seen);
  phone.setInFront(false);
  await pass(MINUTE_MS);
  await restart(phone);
  expect(keptRegionsAlong(seen, streets)).toHaveLength(18);
  void phone.moveTo(eastward(120));
  await pass(MINUTE_MS);
  expect(keptRegionsAlong(seen, streets)).toHaveLength(12);
});

test('A26: streets last half a year, then still show with the host out of reach, until they are replaced', async () => {
  const { phone, streets, report, zooms } = await walker();
  await look(phone);
  await openLater(phone, KEEP_STREETS_MS - DAY_MS);
  expect(streets.asked).toEqual(STREET_LEVELS);

  for (const fault of ['fails', 'refused']) {
    streets.answer = () => fault;
    await openLater(phone, 2 * DAY_MS);
    await pass(MINUTE_MS);
    expect([zooms(), report().isUnavailable, streets.kept.size]).toEqual([[15], false, STREET_LEVELS.length]);
  }

  Object.assign(streets, { asked: [], answer: () => 'picture' });
  await openLater(phone, DAY_MS);
  await openLater(phone, DAY_MS);
  expect([streets.asked, zooms()]).toEqual([STREET_LEVELS, [15]]);
});

test.each([
  ['Reset App', resetApp],
  ['clearing them in Settings', ({ dispatch }) => dispatch(streetsCleared())],
])('a street tile that lands after %s is not kept', async (_, erase) => {
  const { phone, streets } = await walker({ writeMs: 3 * SECOND_MS });
  await look(phone, HOME, 15, 4 * SECOND_MS);
  expect([streets.asked.length, streets.kept.size]).toEqual([8, 4]);
  phone.runtime.dispatch(streetsViewed(null));
  await erase(phone.runtime);
  // The walker is back in the block, where tidying alone would leave the late tiles.
  await phone.subscribe();
  await pass(MINUTE_MS);
  expect([streets.asked.length, streets.kept.size]).toEqual([8, 0]);
});

test('an erasing that fails is tried again, and Settings shows the space until it has worked', async () => {
  const { phone, streets, report } = await walker();
  await look(phone);
  phone.runtime.dispatch(streetsViewed(null));
  jest.spyOn(streets, 'erase').mockRejectedValueOnce(new Error('busy'));
  phone.runtime.dispatch(streetsCleared());
  await pass();
  expect(report().keptBytes).toBe(streets.sentBytes);
  await pass(3 * SECOND_MS);
  expect([report().keptBytes, streets.kept.size]).toEqual([0, 0]);
});
