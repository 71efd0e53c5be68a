import { MINUTE_MS, SECOND_MS } from '@cwm/core';
import { HOME, pass, rest, setUpWorld } from '../../../test/world';
import { sendReport } from '../commands/report';
import { resetApp } from '../commands/resetApp';

const world = setUpWorld();

/** The next connection loses what the app sends, or what the server answers. */
function lose(part: 'report' | 'answer') {
  const { openSocket } = world.server;
  jest
    .spyOn(world.server, 'openSocket')
    .mockImplementationOnce(() =>
      part === 'report'
        ? Object.assign(openSocket(), { send() {} })
        : Object.defineProperty(openSocket(), 'onmessage', { set() {}, get: () => null }),
    );
}
const report = async (phone, waitMs = 0) => {
  const outcome = sendReport(phone.runtime, 'fight');
  await pass(waitMs);
  return outcome;
};

test('a report goes out on a connection of its own, which then closes', async () => {
  await report(await world.phone());
  const { connection } = world.server.frames.find(({ text }) => text.includes('"report"'));
  const kinds = world.server.frames
    .filter((frame) => frame.connection === connection)
    .map(({ text }) => JSON.parse(text).kind);
  expect(kinds).toEqual(['report', 'reported']);
  expect(world.server.openConnections).toBe(1);
});

test('a double tap makes one report', async () => {
  const phone = await world.phone();
  expect(await Promise.all([report(phone), report(phone)])).toEqual(['reported', 'alreadySending']);
  expect(world.sent('report')).toHaveLength(1);
});

test('a second try after a lost answer does not count twice, even across midnight UTC', async () => {
  const phone = await world.phone();
  phone.kill();
  jest.setSystemTime(Date.UTC(2027, 0, 8, 23, 59, 55));
  await phone.load();
  await pass();
  lose('answer');
  expect(await report(phone, 8 * SECOND_MS)).toBe('unanswered');
  expect([await report(phone), await report(phone)]).toEqual(['reportedEarlier', 'rateLimited']);
  expect(phone.state().areas).toMatchObject([{ reportCount: 1 }]);
});

test('a tap waits up to 5 s for a good fix', async () => {
  const phone = await world.phone({}, { accuracyM: 150 });
  const outcome = sendReport(phone.runtime, 'fight');
  await pass(4 * SECOND_MS);
  await phone.moveTo(HOME, 20);
  expect(await outcome).toBe('reported');
});

test('the phone keeps the limit itself, across a restart of both sides', async () => {
  const phone = await world.phone();
  for (let count = 0; count < 3; count++) {
    expect(await report(phone)).toBe('reported');
    await rest(phone, 5 * MINUTE_MS);
  }
  phone.kill();
  world.server.stop();
  world.server.start();
  await phone.load();
  await rest(phone, 44 * MINUTE_MS);
  expect(await report(phone)).toBe('rateLimited');
  await rest(phone, MINUTE_MS);
  expect(await report(phone)).toBe('reported');
});

test('a second try after a lost report is sent and thanked for', async () => {
  const phone = await world.phone();
  lose('report');
  expect([await report(phone, 8 * SECOND_MS), await report(phone)]).toEqual(['unanswered', 'reported']);
});

test('the reporter’s phone stays quiet when only the answer was lost', async () => {
  const phone = await world.phone({ alertsOn: true });
  lose('answer');
  await report(phone, 8 * SECOND_MS);
  await rest(phone, 10 * MINUTE_MS);
  expect([phone.state().areas.length, phone.os.notifications]).toEqual([1, []]);
});

test('a report that never arrived does not silence a neighbour’s in the same cell', async () => {
  const phone = await world.phone({ alertsOn: true });
  lose('report');
  await report(phone, 8 * SECOND_MS);
  await rest(phone, MINUTE_MS);
  world.reportAt(0, 0);
  await pass();
  expect(phone.os.notifications).toMatchObject([{ title: 'You are inside: Fight · level 2' }]);
});

test('a report that never arrived does not silence an older area that later rises to the user’s level', async () => {
  world.reportAt(0, 0, 'weather');
  const phone = await world.phone({ alertsOn: true, minLevel: 2 });
  await rest(phone, MINUTE_MS);
  lose('report');
  await report(phone, 8 * SECOND_MS);
  await rest(phone, MINUTE_MS);
  world.reportAt(0, 0);
  await pass();
  expect(phone.os.notifications).toHaveLength(1);
});

test('Reset App does not lift the limit', async () => {
  const phone = await world.phone();
  await report(phone);
  await resetApp(phone.runtime);
  await phone.subscribe();
  await pass();
  expect([await report(phone), world.sent('report').length]).toEqual(['rateLimited', 1]);
});
