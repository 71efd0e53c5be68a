import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { pass, rest, setUpWorld } from '../../../../test/world';
import { manageSubscription, purchasePlan } from '../../account/subscription';
import { selectAlertProblem } from '../../alertProblem';
import { selectPausedAt } from '../selectors';

const world = setUpWorld();
const OUTDATED = 'Warning areas are out of date';
const titles = (phone) => phone.os.notifications.map(({ title }) => title);

describe('the areas are not announced as out of date', () => {
  test('on renewing a subscription, which also takes back "alerts have stopped"', async () => {
    const phone = await world.phone({ alertsOn: true });
    await manageSubscription(phone.runtime);
    await rest(phone, HOUR_MS);
    expect([...phone.os.tray.keys()]).toEqual(['lapsed']);
    await purchasePlan(phone.runtime, 'monthly');
    await rest(phone, MINUTE_MS);
    expect([titles(phone), phone.os.tray.size]).toEqual([['Approach alerts have stopped'], 0]);
  });

  test('on opening the app during a brief drop', async () => {
    const phone = await world.phone({ alertsOn: true });
    await phone.runtime.save();
    phone.kill();
    await pass(HOUR_MS);
    phone.os.network = 'down';
    await phone.load();
    await rest(phone, MINUTE_MS);
    expect(titles(phone)).toEqual([]);
  });

  test('on first turning alerts on offline, until that has lasted 10 minutes', async () => {
    const phone = await world.phone({ alertsOn: true }, { network: 'down' });
    phone.setInFront(false);
    await rest(phone, 9 * MINUTE_MS);
    phone.kill();
    await rest(phone, 30 * SECOND_MS);
    expect(titles(phone)).toEqual([]);
    await rest(phone, MINUTE_MS);
    expect(titles(phone)).toEqual([OUTDATED]);
    phone.setNetwork('up');
    await pass();
    expect(phone.os.tray.size).toBe(0);
  });
});

test.each([
  ['in front', () => undefined],
  ['in a pocket', (phone) => phone.setInFront(false)],
  ['in a pocket, with the app ended', (phone) => (phone.setInFront(false), phone.kill())],
])('a clock that steps forward %s is no interruption', async (_, then) => {
  const phone = await world.phone({ alertsOn: true });
  await rest(phone, MINUTE_MS);
  then(phone);
  phone.os.clockErrorMs = HOUR_MS;
  await rest(phone, 2 * MINUTE_MS);
  expect(selectPausedAt(phone.state())).toBeNull();
});

test('a real interruption still shows once the server has confirmed the time', async () => {
  const phone = await world.phone({ alertsOn: true });
  const stoppedAt = Date.now();
  await phone.runtime.save();
  phone.kill();
  await pass(7 * MINUTE_MS);
  await phone.load();
  await pass();
  expect(selectPausedAt(phone.state())).toBe(stoppedAt);
});

test.each([
  [1, 'notifications'],
  [2, null],
])(
  'with the level 1 channel muted and a minimum level of %i, the problem is %s',
  async (minLevel, problem) => {
    const phone = await world.phone({ alertsOn: true, minLevel });
    phone.os.access = { ...phone.os.access, mutedChannels: ['level1'] };
    await pass(5 * SECOND_MS);
    expect(selectAlertProblem(phone.state())).toBe(problem);
  },
);
