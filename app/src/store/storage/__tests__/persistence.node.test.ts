import { cellOf, destination, HOUR_MS, SECOND_MS } from '@cwm/core';
import { fakePhone } from '../../../../test/fakePhone';
import { HOME } from '../../../../test/fakeSystem';
import { pass, restart, setUpWorld } from '../../../../test/world';
import { areasReceived } from '../../areas/areasSlice';
import { areaCacheOf } from '../../areas/cache';
import { selectContacts } from '../../contacts/selectors';
import format2 from './storedFormat2.json';
import format3 from './storedFormat3.json';
import format4 from './storedFormat4.json';

const world = setUpWorld();

/** A phone in a pocket, whose app has saved its data and was then ended. */
async function stoppedPhone() {
  world.reportAt(0, 2000);
  const phone = await world.phone({ alertsOn: true, alertRadiusM: 400 });
  await phone.runtime.save();
  phone.setInFront(false);
  phone.kill();
  const stored = new Map(phone.os.storage.items);
  return { phone, stored };
}

test('settings and areas outlive the app, also with the server away', async () => {
  const { phone } = await stoppedPhone();
  world.server.stop();
  await phone.load();
  expect(phone.state()).toMatchObject({ settings: { alertRadiusM: 400 }, areas: [{ level: 2 }] });
});

test('a failed read erases nothing, and the next one succeeds', async () => {
  const { phone, stored } = await stoppedPhone();
  phone.os.storage.failReads = true;
  await phone.moveTo(phone.os.position);
  await pass(HOUR_MS);
  expect(phone.os.storage.items).toEqual(stored);
  expect(phone.os.task).not.toBeNull();
  phone.os.storage.failReads = false;
  await phone.load();
  expect(phone.state().settings.alertRadiusM).toBe(400);
});

test('a slow read erases nothing, and holds the task for less than 10 s', async () => {
  const { phone, stored } = await stoppedPhone();
  const { getItem } = phone.os.storage;
  phone.os.storage.getItem = (key) =>
    new Promise((resolve) => setTimeout(() => resolve(getItem(key)), 20 * SECOND_MS));
  const ended = jest.fn();
  void phone.moveTo(phone.os.position).then(ended);
  await pass(9.9 * SECOND_MS);
  expect(ended).toHaveBeenCalled();
  expect(phone.os.storage.items).toEqual(stored);
  await pass(11 * SECOND_MS);
  expect(phone.state().settings.alertRadiusM).toBe(400);
});

test.each([
  ['damaged', '{"settings":'],
  ['from a newer version', '{"version":"5"}'],
])('data that is %s is left as it is', async (_, text) => {
  const { phone } = await stoppedPhone();
  phone.os.storage.items.set('persist:user', text);
  await expect(phone.load()).rejects.toThrow();
  await pass(HOUR_MS);
  expect(phone.os.storage.items.get('persist:user')).toBe(text);
});

/** Rewrites one slice of the stored user's record. */
function damage(phone, slice, change) {
  const record = JSON.parse(phone.os.storage.items.get('persist:user'));
  record[slice] = JSON.stringify({ ...JSON.parse(record[slice]), ...change });
  phone.os.storage.items.set('persist:user', JSON.stringify(record));
}

test.each([undefined, 'far', 0])(
  'settings with an alert radius of %j still alert, at the default one',
  async (alertRadiusM) => {
    const { phone } = await stoppedPhone();
    damage(phone, 'settings', { alertRadiusM });
    await phone.moveTo(destination(HOME, 0, 2000));
    expect([phone.state().settings.alertRadiusM, phone.os.notifications.length]).toEqual([200, 1]);
  },
);

test('contacts of the wrong shape are left as they are', async () => {
  const { phone } = await stoppedPhone();
  damage(phone, 'contacts', { pairings: [{ nickname: 'Ben' }] });
  await expect(phone.load()).rejects.toThrow();
  await pass(HOUR_MS);
  expect(phone.os.storage.items.get('persist:user')).toContain('Ben');
});

test('a full cache keeps the walker’s own tile, and claims to be complete for none', async () => {
  const { phone } = await stoppedPhone();
  await phone.load();
  const [area] = phone.state().areas;
  const far = cellOf(destination(HOME, 180, 10_000));
  const copies = (cellId, count) =>
    Array.from({ length: count }, (_, n) => ({ ...area, id: cellId + n, cellId }));
  phone.runtime.dispatch(
    areasReceived([...copies(far, 3000), ...copies(cellOf(HOME), 700), ...copies(far, 6000)]),
  );
  const { areas, coverage } = areaCacheOf(phone.state());
  expect([
    areas.length,
    areas.filter(({ cellId }) => cellId === cellOf(HOME)).length,
    coverage.tileIds,
  ]).toEqual([5000, 700, []]);
});

test('a damaged area cache costs nothing but itself', async () => {
  const { phone } = await stoppedPhone();
  phone.os.storage.items.set('persist:areas', '{');
  phone.os.inFront = true;
  await phone.load();
  await pass();
  expect(phone.state()).toMatchObject({ settings: { alertRadiusM: 400 }, areas: [{ level: 2 }] });
});

test('a failed write is known, and made good once storage works', async () => {
  const phone = await world.phone();
  phone.os.storage.failWrites = true;
  phone.choose({ minLevel: 3 });
  await pass(SECOND_MS);
  expect(phone.state().device.saveFailed).toBe(true);
  phone.os.storage.failWrites = false;
  await pass(5 * SECOND_MS);
  expect(phone.state().device.saveFailed).toBe(false);
  phone.kill();
  await phone.load();
  expect(phone.state().settings.minLevel).toBe(3);
});

// Each file was written by the app of its day. Never regenerate one: add one for each new format.
test.each([
  [2, format2],
  [3, format3],
  [4, format4],
])('data stored in format %i opens whole', async (format, stored) => {
  jest.setSystemTime(stored.savedAt);
  const phone = fakePhone(world.server, { network: 'down' });
  for (const name of ['storage', 'secureStorage'])
    phone.os[name].items = new Map(Object.entries(stored[name]));
  // Only apps before format 4 could leave a notification with this id.
  if (format < 4) phone.os.tray.set('outdated', { title: 'Warning areas are out of date' });
  await phone.load();
  await pass(SECOND_MS);
  expect(phone.os.tray.has('outdated')).toBe(false);
  expect(phone.state()).toMatchObject({
    settings: { ageConfirmed: true, alertsOn: true, alertRadiusM: 300, minLevel: 2 },
    entitlement: { status: 'active' },
    areas: [{ category: 'fight' }],
    reports: { times: [expect.any(Number)] },
    contacts: { notices: [] },
  });
  expect(selectContacts(phone.state())).toMatchObject([
    { nickname: 'Ben', state: 'active', myShare: { endsAt: null }, theirFix: { lat: expect.any(Number) } },
  ]);
  expect(phone.os.notifications).toEqual([]);
  expect((await phone.runtime.identity.get()).deviceId).toBe(
    JSON.parse(stored.secureStorage.identity).deviceId,
  );

  // Written again in today's format, it is still whole, and the reports have left ordinary storage.
  const { settings, contacts, entitlement, areas, region, reports } = phone.state();
  await restart(phone);
  expect(phone.state()).toMatchObject({
    settings,
    contacts,
    areas,
    region,
    reports,
    entitlement: { cached: { plan: entitlement.cached.plan } },
  });
  expect(JSON.parse(phone.os.storage.items.get('persist:user'))).not.toHaveProperty('reports');
});
