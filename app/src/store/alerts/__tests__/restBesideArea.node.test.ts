import { approachTo, destination, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { pass, rest, restart, setUpWorld, southOfEdge } from '../../../../test/world';
import { FIX_EVERY_MS } from '../../../services/taskPace';

const world = setUpWorld({ random: () => 0 });
const sounded = (phone) =>
  phone.os.notifications.filter(({ id }) => id === 'approach').map(({ channel }) => channel);
const reportInSquare = (category) => world.reportAt(0, 2000, category);

/** Someone who has just come home, this far south of a gathering in the square, which has sounded. */
async function cameHome(edgeM) {
  reportInSquare('gathering');
  const phone = await world.phone({ alertsOn: true });
  const home = southOfEdge(phone.state().areas[0], edgeM);
  await phone.moveTo(home);
  phone.setInFront(false);
  return { phone, home };
}

async function reportsEvery(minutes, phone, categories) {
  for (const category of categories) {
    reportInSquare(category);
    await rest(phone, minutes * MINUTE_MS);
  }
}

/** The same 50 minutes later, with the gathering still at level 1. */
async function resting(edgeM) {
  const { phone, home } = await cameHome(edgeM);
  await rest(phone, 20 * MINUTE_MS);
  await reportsEvery(15, phone, ['gathering', 'gathering']);
  phone.os.notifications.length = 0;
  return { phone, home };
}

async function drift(phone, home) {
  for (let second = 0; second <= 20; second += 5) {
    await phone.moveTo(destination(home, 90, 130), 65);
    await pass(5 * SECOND_MS);
  }
  await phone.moveTo(home);
}

test.each([
  ['nothing else', async () => undefined],
  ['a restart of the app', restart],
  ['a drift of 130 m for 20 s at 65 m accuracy', drift],
])('with %s, a rest sounds once for a higher level and once for the first fight', async (_, disturb) => {
  const { phone, home } = await resting(150);
  await reportsEvery(10, phone, ['police', 'police', 'police', 'police']);
  await disturb(phone, home);
  await reportsEvery(10, phone, ['police', 'police', 'police', 'fight', 'police']);
  await disturb(phone, home);
  await reportsEvery(10, phone, ['fight', 'police', 'fight', 'police', 'police']);
  expect(sounded(phone)).toEqual(['level2', 'level3', 'level3']);
  expect(phone.os.notifications.at(-1).title).toMatch(/fight/i);
});

test('what sounded in the first half hour of a rest counts, also for a new area', async () => {
  const { phone } = await cameHome(150);
  await rest(phone, 45 * MINUTE_MS);
  await reportsEvery(10, phone, ['gathering']);
  // On arriving, and the reminder after 20 minutes.
  expect([sounded(phone), phone.os.tray.has('approach')]).toEqual([['level1', 'level1'], true]);
});

test('a rest does not go on beside another area after a restart', async () => {
  const { phone, home } = await resting(150);
  world.reportAt(0, 500, 'gathering');
  await rest(phone, 5 * MINUTE_MS);
  phone.setInFront(true);
  phone.os.position = destination(home, 180, 700);
  await restart(phone);
  expect(sounded(phone)).toEqual(['level1']);
});

test.each([
  ['keeps running', async () => undefined, async () => undefined],
  [
    'was restarted just before',
    (phone) => restart(phone).then(() => rest(phone, MINUTE_MS)),
    async () => undefined,
  ],
  ['is started anew for each fix', async () => undefined, restart],
])(
  'setting off towards an area 70 m away sounds before its edge, when the app %s',
  async (_, first, each) => {
    const { phone } = await resting(70);
    await first(phone);
    const [area] = phone.state().areas;
    for (let fix = 0; fix < 10 && sounded(phone).length === 0; fix++) {
      const stepMs = FIX_EVERY_MS[phone.os.task.pace];
      await pass(stepMs);
      await each(phone);
      await phone.moveTo(destination(phone.os.position, 0, (1.4 * stepMs) / SECOND_MS));
    }
    expect(sounded(phone)).toEqual(['level1']);
    expect(approachTo(phone.os.position, area).edgeM).toBeGreaterThan(0);
  },
);

test('a few steps within a rally bring no reminder', async () => {
  const { phone, home } = await resting(-200);
  await phone.moveTo(destination(home, 90, 60));
  await rest(phone, 5 * MINUTE_MS);
  expect(sounded(phone)).toEqual([]);
});

describe('the end of an area beside a dozing phone', () => {
  async function lastMinute() {
    const { phone } = await resting(150);
    await rest(phone, phone.state().areas[0].expiresAt - Date.now() - 30 * SECOND_MS);
    return phone;
  }

  test('is no all-clear when it was renewed in its last minute', async () => {
    const phone = await lastMinute();
    const withdraw = jest.spyOn(phone.services.notifications, 'withdraw');
    await reportsEvery(10, phone, ['gathering']);
    expect(withdraw).not.toHaveBeenCalledWith('approach');
    expect([sounded(phone), phone.os.tray.has('approach')]).toEqual([[], true]);
  });

  test.each(['up', 'down', 'silent'])(
    'takes the notification away by the next check (network %s)',
    async (network) => {
      const phone = await lastMinute();
      phone.os.network = network;
      await rest(phone, 5.5 * MINUTE_MS);
      expect(phone.os.tray.has('approach')).toBe(false);
    },
  );
});
