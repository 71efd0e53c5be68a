import { centreOf, destination, HOUR_MS, MINUTE_MS, SECOND_MS, regionTileBounds } from '@cwm/core';
import fc from 'fast-check';
import { HOME, pass, setUpWorld } from '../../../../test/world';
import { selectIsUpToDate } from '../selectors';

const world = setUpWorld();

/** Ends the app, lets something happen, opens it again, and gives the ids of the areas that it is then sent. */
async function reopen(phone, meanwhile = () => undefined) {
  await phone.runtime.save();
  phone.kill();
  await meanwhile();
  const before = world.server.frames.length;
  await phone.load();
  await pass();
  return world.server.frames
    .slice(before)
    .flatMap(({ text }) => JSON.parse(text).areas ?? [])
    .map(({ id }) => id);
}

async function phoneWithOldArea() {
  const old = world.reportAt(0, 2000);
  await pass(5 * MINUTE_MS + 12_345);
  return { old, phone: await world.phone() };
}

test('a new connection is sent only what has changed, and names no exact time', async () => {
  const { old, phone } = await phoneWithOldArea();
  let added;
  expect(await reopen(phone, () => (added = world.reportAt(90, 2000)))).toEqual([added]);
  expect(phone.state().areas.map(({ id }) => id)).toEqual([old, added]);
  expect(
    world
      .sent('subscribe')
      .flatMap(({ since }) => since ?? [])
      .map((since) => since % MINUTE_MS),
  ).toEqual([0]);
});

test.each([
  ['the cache is damaged', (phone) => phone.os.storage.items.set('persist:areas', '{')],
  ['the clocks no longer agree', (phone) => (phone.os.clockErrorMs = -MINUTE_MS)],
])('everything is sent again when %s', async (_, change) => {
  const { old, phone } = await phoneWithOldArea();
  expect(await reopen(phone, () => change(phone))).toEqual([old]);
  expect(selectIsUpToDate(phone.state())).toBe(true);
});

test('whatever happens in between, a phone that has just heard from the server has every area that a new one gets', () => {
  const events = {
    report: (_, size) => world.reportAt(size * 37, size * 1500),
    wait: (_, size) => pass(size * 25 * SECOND_MS),
    sleep: (_, size) => jest.setSystemTime(Date.now() + size * MINUTE_MS),
    travel: (phone, size) => void phone.moveTo(destination(HOME, 0, size * 1500)),
    network: (phone, size) => phone.setNetwork(['up', 'down', 'silent'][size % 3]),
    pocket: (phone, size) => phone.setInFront(size % 2 === 0),
    clock: (phone, size) => (phone.os.clockErrorMs = [0, 90 * SECOND_MS, HOUR_MS, -HOUR_MS][size % 4]),
    restartApp: (phone) => (phone.kill(), phone.load()),
    restartServer: () => (world.server.stop(), world.server.start()),
  };
  const event = fc.tuple(fc.constantFrom('report', 'report', ...Object.keys(events)), fc.nat(10));
  return fc.assert(
    fc.asyncProperty(fc.array(event, { minLength: 15, maxLength: 30 }), async (story) => {
      const phone = await world.phone({ alertsOn: true });
      for (const [name, size] of story) {
        await events[name](phone, size);
        await pass();
      }
      phone.setInFront(true);
      phone.setNetwork('up');
      await pass(SECOND_MS);
      const newcomer = await world.phone(
        {},
        { position: centreOf(regionTileBounds(phone.state().region.centreTileId)) },
      );
      expect(selectIsUpToDate(phone.state())).toBe(true);
      expect(phone.state().areas).toEqual(expect.arrayContaining(newcomer.state().areas));
      for (const each of [phone, newcomer]) each.kill();
      world.server.stop();
      world.server.start();
    }),
    { numRuns: 60 },
  );
}, 60_000);
