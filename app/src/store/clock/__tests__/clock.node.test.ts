import { HOUR_MS, MINUTE_MS, PrecisePosition, SECOND_MS } from '@cwm/core';
import { pairPhones } from '../../../../test/pairPhones';
import { HOME, pass, rest, setUpWorld, southOfEdge } from '../../../../test/world';
import { selectIsUpToDate } from '../../areas/selectors';
import { startSharing } from '../../contacts/commands';
import { selectIsSharing } from '../../contacts/selectors';
import { receiveFixes } from '../../position/commands';
import { selectOwnCell } from '../../reports/selectors';

const world = setUpWorld();
const fightAlerts = (phone) => phone.os.notifications.filter(({ title }) => title.includes('Fight'));

/** A phone in a pocket that was alerted to one fight 6 minutes ago, and has another ahead. */
async function walker() {
  const ids = [2000, 4000].map((metres) => world.reportAt(0, metres));
  const phone = await world.phone({ alertsOn: true });
  const [first, second] = ids.map((id) => phone.state().areas.find((area) => area.id === id));
  await phone.moveTo(southOfEdge(first, 100));
  phone.setInFront(false);
  await rest(phone, 6 * MINUTE_MS);
  return { phone, second };
}

describe.each([15, 120, -120])('the clock steps by %i minutes in the pocket', (minutes) => {
  test.each([
    ['with nothing else', () => undefined],
    ['just before a frame arrives', () => world.reportAt(90, 3000, 'weather')],
    ['while the app is not running', (phone) => phone.kill()],
    ['as the network comes back', (phone) => phone.setNetwork('up'), 'down'],
  ])('%s: no area is lost and no alert repeats', async (_, then, network = 'up') => {
    const { phone, second } = await walker();
    phone.setNetwork(network);
    await pass(SECOND_MS);
    phone.os.clockErrorMs = minutes * MINUTE_MS;
    then(phone);
    await rest(phone, 2 * MINUTE_MS);
    expect([phone.runtime.now(), fightAlerts(phone).length]).toEqual([Date.now(), 1]);
    await phone.moveTo(southOfEdge(second, 150));
    expect(fightAlerts(phone)).toHaveLength(2);
  });
});

test.each([
  ['a step too small to look like a jump', 100 * SECOND_MS, 0],
  ['a step that was undone while offline', 2 * HOUR_MS, -2 * HOUR_MS],
])(
  'areas dropped early by %s come back, and nothing counts as up to date without them',
  async (_, stepMs, backMs) => {
    const { phone } = await walker();
    await rest(phone, 22.5 * MINUTE_MS);
    if (backMs) phone.setNetwork('down');
    phone.os.clockErrorMs += stepMs;
    await pass(SECOND_MS);
    phone.os.clockErrorMs += backMs;
    if (backMs) phone.setNetwork('up');
    await pass(SECOND_MS);
    expect([selectIsUpToDate(phone.state()), phone.state().areas.length]).toEqual([true, 2]);
  },
);

test('an answer that lay waiting while the phone slept does not set the clock', async () => {
  const phone = await world.phone({ alertsOn: true });
  phone.setInFront(false);
  void phone.runtime.link.roundTrip();
  const serverNow = Date.now();
  const { openSocket } = world.server;
  // The server has answered. The frame is still on its way.
  await Promise.resolve();
  jest.setSystemTime(serverNow + HOUR_MS);
  world.server.openSocket = () => Object.assign(openSocket(), { send() {} });
  await pass(SECOND_MS);
  expect(phone.runtime.now()).toBe(Date.now());
});

describe.each([2, -2])('with the phone’s clock %i hours off', (hours) => {
  async function isUsable(ageMs, stampedBy) {
    const phone = await world.phone({}, { clockErrorMs: hours * HOUR_MS, position: null });
    const now = stampedBy === 'satellites' ? Date.now() : phone.services.system.now();
    receiveFixes(phone.runtime, [new PrecisePosition(HOME.lat, HOME.lng, 10, now - ageMs)]);
    return selectOwnCell(phone.state()) !== null;
  }

  test.each(['the phone', 'satellites'])(
    'a fix stamped by %s is usable only while new',
    async (stampedBy) => {
      const usable = [];
      for (const ageMs of [5 * SECOND_MS, 5 * MINUTE_MS, 90 * MINUTE_MS])
        usable.push(await isUsable(ageMs, stampedBy));
      expect(usable).toEqual([true, false, false]);
    },
  );
});

test.each([
  ['with the app open', () => undefined],
  ['unseen and offline', (phone) => (phone.setNetwork('down'), phone.kill(), phone.load())],
])('a 15-minute share begun just after the clock went back 10 minutes %s lasts 15', async (_, then) => {
  const [a, b] = [await world.phone(), await world.phone()];
  const [id] = await pairPhones(a, b);
  await a.runtime.save();
  a.os.clockErrorMs = -10 * MINUTE_MS;
  await then(a);
  await startSharing(a.runtime, id, 15 * MINUTE_MS);
  a.setNetwork('up');
  await rest(a, 15 * MINUTE_MS - SECOND_MS);
  expect(selectIsSharing(a.state())).toBe(true);
  await pass(SECOND_MS);
  expect(selectIsSharing(a.state())).toBe(false);
});
