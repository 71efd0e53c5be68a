import { destination, HOUR_MS, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { pairPhones } from '../../../../test/pairPhones';
import { HOME, pass, rest, setUpWorld } from '../../../../test/world';
import { startSharing } from '../../contacts/commands';

const world = setUpWorld();
const sounded = (phone) => phone.os.notifications.map(({ channel }) => channel);

async function sleeper(settings = {}) {
  const phone = await world.phone({ alertsOn: true, ...settings });
  phone.setInFront(false);
  await rest(phone, 31 * MINUTE_MS);
  return phone;
}

test('asleep near a square with a report every 10 minutes, each level sounds once and every alert shows', async () => {
  const phone = await sleeper();
  const categories = ['gathering', 'gathering', 'police', 'fight', 'weather', 'fight'];
  for (let report = 0; report < 24; report++) {
    world.reportAt(0, 200, categories[report % categories.length]);
    await rest(phone, 10 * MINUTE_MS);
    expect(phone.os.tray.has('approach')).toBe(true);
  }
  expect(sounded(phone)).toEqual(['level1', 'level2', 'level3']);
});

test('an hour with nothing in range starts that afresh', async () => {
  const phone = await sleeper();
  for (const minutes of [80, 100, 5]) {
    world.reportAt(0, 0);
    await rest(phone, minutes * MINUTE_MS);
  }
  expect(sounded(phone)).toEqual(['level2', 'level2']);
});

test('an alert that showed silently sounds on setting off, and the link is live from that fix', async () => {
  const phone = await sleeper();
  world.reportAt(180, 0);
  await rest(phone, 40 * MINUTE_MS);
  world.reportAt(0, 250);
  await rest(phone, 5 * MINUTE_MS);
  expect([sounded(phone).length, phone.os.tray.has('approach'), world.server.openConnections]).toEqual([
    1,
    true,
    0,
  ]);
  await phone.moveTo(destination(HOME, 0, 110));
  expect([sounded(phone).length, phone.state().link.status, phone.os.task.pace]).toEqual([
    2,
    'live',
    'walking',
  ]);
});

test('an area that appears beside a resting phone alerts within 5 minutes, whenever it appears', async () => {
  for (const minutes of [0, 1, 2, 3, 4]) {
    const phone = await sleeper({ minLevel: 2 });
    await rest(phone, minutes * MINUTE_MS);
    world.reportAt(0, 100);
    await rest(phone, 5 * MINUTE_MS);
    expect(sounded(phone)).toEqual(['level2']);
    phone.kill();
    jest.setSystemTime(Date.now() + HOUR_MS);
  }
});

test.each([
  ['in a quiet town', () => undefined],
  ['with reports all around', (step) => world.reportAt(step * 137.5, 300 + ((step * 997) % 9000), 'weather')],
  ['with the server away', () => world.server.stop()],
])('%s, a phone on a table wakes its radio and writes at most 15 times an hour', async (_, eachStep) => {
  const phone = await sleeper();
  const connect = jest.spyOn(phone.services.network, 'connect');
  const counts = () => [
    connect.mock.calls.length,
    phone.os.storage.writes.length + phone.os.secureStorage.writes.length,
  ];
  const hour = async () => {
    const before = counts();
    for (let step = 0; step < 120; step++) {
      eachStep(step);
      await rest(phone, 30 * SECOND_MS);
      expect(world.server.openConnections).toBe(0);
    }
    return counts().map((count, index) => count - before[index]);
  };
  // An outage begins with a few quick retries.
  const [[, firstWrites], second] = [await hour(), await hour()];
  expect(Math.max(firstWrites, ...second)).toBeLessThanOrEqual(15);
  expect(second[0]).toBeGreaterThanOrEqual(12);
  expect([phone.os.task.pace, phone.state().alerts.pausedAt]).toEqual(['resting', null]);
});

test.each([0, 1])('while phone %i shares with the other, both keep their sockets', async (sharer) => {
  const phones = [await world.phone({ alertsOn: true }), await world.phone({ alertsOn: true })];
  const ids = await pairPhones(phones[0], phones[1]);
  await startSharing(phones[sharer].runtime, ids[sharer], null);
  for (const phone of phones) phone.setInFront(false);
  for (let minute = 0; minute < 40; minute++) for (const phone of phones) await rest(phone, 30 * SECOND_MS);
  expect(world.server.openConnections).toBe(2);
});

test('a share that ends in a pocket takes its high accuracy with it', async () => {
  const [a, b] = [await world.phone({ alertsOn: true }), await world.phone()];
  const [id] = await pairPhones(a, b);
  await startSharing(a.runtime, id, 15 * MINUTE_MS);
  await pass();
  a.setInFront(false);
  await rest(a, 14 * MINUTE_MS);
  expect(a.os.task.accuracy).toBe('high');
  await rest(a, 2 * MINUTE_MS);
  expect(a.os.task.accuracy).toBe('balanced');
});

test.each([
  [1300, 800],
  [120, 30],
])('a fix that strays %i m, with an accuracy of %i m, wakes nobody', async (metres, accuracyM) => {
  const phone = await sleeper();
  for (let report = 0; report < 6; report++) {
    world.reportAt(0, 0, 'weather');
    await rest(phone, 25 * MINUTE_MS);
    await phone.moveTo(destination(HOME, 0, metres), accuracyM);
    await pass(15 * SECOND_MS);
    await phone.moveTo(HOME);
  }
  expect(sounded(phone)).toEqual(['level1']);
});

test('setting off ends the long wait that an outage at rest has led to', async () => {
  const phone = await sleeper();
  world.server.stop();
  const connect = jest.spyOn(phone.services.network, 'connect');
  await rest(phone, 30 * MINUTE_MS);
  for (connect.mockClear(); connect.mock.calls.length === 0;) await rest(phone, 30 * SECOND_MS);
  world.server.start();
  await rest(phone, 30 * SECOND_MS);
  await phone.moveTo(destination(HOME, 0, 110));
  expect(phone.state().link.status).toBe('live');
});

test('an alert from a rest outlives the app being ended, also offline, and the task then speeds up again', async () => {
  const phone = await sleeper();
  world.reportAt(0, 0);
  await rest(phone, 5 * MINUTE_MS);
  phone.kill();
  phone.os.network = 'down';
  await rest(phone, 2 * MINUTE_MS);
  expect([phone.os.tray.get('approach').title, phone.os.task.pace]).toEqual([
    'You are inside: Fight · level 2',
    'walking',
  ]);
});

test('a contact whose share has gone stale does not keep the phone awake', async () => {
  const [a, b] = [await world.phone({ alertsOn: true }), await world.phone()];
  const [, id] = await pairPhones(a, b);
  await startSharing(b.runtime, id, null);
  await pass();
  b.kill();
  a.setInFront(false);
  await rest(a, 31 * MINUTE_MS);
  expect([a.state().contacts.pairings[0].theirFix !== null, world.server.openConnections]).toEqual([true, 0]);
});
