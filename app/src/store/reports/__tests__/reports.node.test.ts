import { cellOf, destination, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { HOME, pass, rest, restart, setUpWorld } from '../../../../test/world';
import { resetApp } from '../../resetApp';
import { sendReport } from '../commands';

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

test('Reset App erases the reports, and so lifts the limit as a reinstall would', async () => {
  const phone = await world.phone();
  await report(phone);
  await resetApp(phone.runtime);
  await pass();
  expect(phone.os.secureStorage.items.size).toBe(0);
  await phone.subscribe();
  await phone.moveTo(HOME);
  await pass();
  expect(await report(phone)).toBe('reported');
});

test('the device hash is random, and new only after an hour without a report', async () => {
  const [phone, other] = [await world.phone(), await world.phone()];
  await report(other);
  for (const minutes of [59, 59, 61, 0]) {
    await report(phone);
    await rest(phone, minutes * MINUTE_MS);
    await restart(phone);
  }
  const hashes = world.sent('report').map(({ deviceHash }) => deviceHash);
  expect(hashes.map((hash) => hashes.indexOf(hash))).toEqual([0, 1, 1, 1, 4]);
});

test('a refusal for the network is told apart, and does not block the next report', async () => {
  const phone = await world.phone();
  jest
    .spyOn(phone.services.network, 'report')
    .mockResolvedValueOnce({ kind: 'rateLimited', retryInSeconds: 1798, scope: 'network' });
  expect([await report(phone), await report(phone)]).toEqual(['networkLimited', 'reported']);
});

test('a report names the chosen square in place of the walker’s own', async () => {
  const chosen = cellOf(destination(HOME, 0, 250));
  await sendReport((await world.phone()).runtime, 'fight', chosen);
  expect(world.sent('report')).toMatchObject([{ cellId: chosen }]);
});

describe('one’s own report', () => {
  const titles = (phone) => phone.os.notifications.map(({ title }) => title);

  test.each([0, MINUTE_MS])(
    'of an obstacle does not hide a fight that neighbours report %i ms later',
    async (ms) => {
      const phone = await world.phone({ alertsOn: true });
      const outcome = sendReport(phone.runtime, 'weather');
      if (ms) await pass(ms);
      for (let neighbour = 0; neighbour < 3; neighbour++) world.reportAt(0, 0);
      await outcome;
      await pass(SECOND_MS);
      expect([titles(phone).length, phone.os.tray.get('approach').title]).toEqual([
        1,
        'You are inside: Fight · level 3',
      ]);
    },
  );

  test('stays quiet for as long as its area lasts, also after a restart', async () => {
    const phone = await world.phone({ alertsOn: true });
    await report(phone);
    await rest(phone, 22 * MINUTE_MS);
    await restart(phone);
    await rest(phone, 7 * MINUTE_MS);
    expect([phone.state().areas.length, titles(phone)]).toEqual([1, []]);
  });

  test('of a fight does not hide a new one, once its area has calmed down', async () => {
    const phone = await world.phone({ alertsOn: true, minLevel: 2 });
    await report(phone);
    for (const [minutes, category] of [
      [20, 'weather'],
      [20, 'weather'],
      [10, 'fight'],
    ]) {
      await rest(phone, minutes * MINUTE_MS);
      expect(titles(phone)).toEqual([]);
      world.reportAt(0, 0, category);
    }
    await pass();
    expect(titles(phone)).toHaveLength(1);
  });

  test.each(['slow', 'failing'])(
    'still limits the next when secure storage is %s at the start',
    async (how) => {
      const phone = await world.phone();
      await report(phone);
      const { secureStorage } = phone.os;
      const text = secureStorage.items.get('reports');
      jest
        .spyOn(secureStorage, 'getItem')
        .mockImplementationOnce(() =>
          how === 'slow'
            ? new Promise((resolve) => setTimeout(resolve, 3000, text))
            : Promise.reject(new Error('locked')),
        );
      await restart(phone);
      await pass(6 * SECOND_MS);
      expect(await report(phone)).toBe('rateLimited');
    },
  );

  test('does not silence a new area in that cell', async () => {
    const phone = await world.phone({ alertsOn: true });
    await report(phone);
    await rest(phone, 31 * MINUTE_MS);
    world.reportAt(0, 0, 'weather');
    await pass();
    expect(titles(phone)).toHaveLength(1);
  });

  test('is still on the map after a restart with alerts off and the server down', async () => {
    const phone = await world.phone();
    await report(phone);
    world.reportAt(0, 2000);
    await pass(5 * SECOND_MS);
    world.server.stop();
    await restart(phone);
    expect(phone.state().areas).toHaveLength(2);
  });
});
