import { cellOf, destination, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { HOME, pass, rest, setUpWorld } from '../../../../test/world';
import { resetApp } from '../../resetApp';
import { selectIsUpToDate } from '../../areas/selectors';

const world = setUpWorld();
const CHANGES = 'persist:area-changes';
// 300 cells, from 2 km east of home.
const CROWD = Array.from({ length: 300 }, (_, n) =>
  cellOf(destination(destination(HOME, 90, 2000 + 300 * (n % 15)), 0, 300 * Math.floor(n / 15) - 3000)),
);
const byId = (areas) => Object.fromEntries(areas.map((area) => [area.id, area]));
const stored = (phone) => [...phone.os.storage.items.values()].join();

async function phoneNearCrowd() {
  for (const cellId of CROWD) world.server.report(cellId, 'gathering');
  const phone = await world.phone({ alertsOn: true });
  await rest(phone, MINUTE_MS);
  return phone;
}

async function renew(cellIds) {
  for (const cellId of cellIds) world.server.report(cellId, 'gathering');
  await pass(4 * SECOND_MS);
}

/** The system ends the app with no warning, and it starts again. */
async function crash(phone, network) {
  phone.kill();
  phone.os.network = network;
  await phone.load();
  await rest(phone, SECOND_MS);
}

test('ten minutes of change cost a few copies of the areas, and a restart offline has them all', async () => {
  const phone = await phoneNearCrowd();
  const { items, writes } = phone.os.storage;
  writes.length = 0;
  for (let step = 0; step < 150; step++) await renew(CROWD.slice(step, step + 1));
  const bytes = writes.reduce((sum, { value }) => sum + value.length, 0);
  expect(bytes / items.get('persist:areas').length).toBeLessThan(15);
  await pass(10 * SECOND_MS);
  const { areas } = phone.state();
  await crash(phone, 'down');
  expect([byId(phone.state().areas), selectIsUpToDate(phone.state())]).toEqual([byId(areas), false]);
});

test('a warning, and then its rise, are stored at once although a burst has earned a long pause', async () => {
  const phone = await phoneNearCrowd();
  await renew(CROWD);
  for (let report = 0; report < 2; report++) {
    world.reportAt(0, 0);
    await pass(3 * SECOND_MS);
  }
  await crash(phone, 'down');
  expect(phone.os.tray.get('approach').title).toBe('You are inside: Fight · level 3');
});

test('a dozing phone stores the renewal of a warning, so a restart offline does not end it early', async () => {
  const phone = await world.phone({ alertsOn: true });
  phone.setInFront(false);
  await rest(phone, 40 * MINUTE_MS);
  for (let report = 0; report < 2; report++) {
    world.reportAt(0, 0, 'gathering');
    await rest(phone, 8 * MINUTE_MS);
  }
  await crash(phone, 'down');
  await rest(phone, 20 * MINUTE_MS);
  expect(phone.os.tray.has('approach')).toBe(true);
});

test.each([
  ['were not yet due', () => undefined],
  ['are damaged', (storage) => storage.items.set(CHANGES, '{')],
  ['belong to an older cache', (storage, older) => storage.items.set(CHANGES, older)],
])('when the last changes %s, the server makes up for them', async (_, spoil) => {
  const phone = await phoneNearCrowd();
  await renew(CROWD.slice(0, 5));
  const older = phone.os.storage.items.get(CHANGES);
  expect(older).toContain(CROWD[0]);
  await renew(CROWD);
  await renew(CROWD.slice(0, 9));
  const { areas } = phone.state();
  spoil(phone.os.storage, older);
  await crash(phone, 'up');
  expect(byId(phone.state().areas)).toEqual(byId(areas));
});

test('a cache that could not be written is written whole once storage works', async () => {
  const phone = await phoneNearCrowd();
  phone.os.storage.failWrites = true;
  await renew(CROWD);
  phone.os.storage.failWrites = false;
  await rest(phone, MINUTE_MS);
  const { areas } = phone.state();
  await crash(phone, 'down');
  expect(byId(phone.state().areas)).toEqual(byId(areas));
});

test.each([
  ['Reset App', (phone) => resetApp(phone.runtime)],
  ['a journey', (phone) => phone.moveTo(destination(HOME, 0, 80_000))],
])('%s leaves none of the areas in storage', async (_, leave) => {
  const phone = await phoneNearCrowd();
  await renew(CROWD.slice(0, 200));
  void leave(phone);
  await pass(3 * SECOND_MS);
  expect(stored(phone)).not.toContain('gathering');
});
