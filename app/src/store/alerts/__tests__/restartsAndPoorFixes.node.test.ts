import { approachTo, destination, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { readRecord } from '../../../../test/findPlaces';
import { HOME, pass, rest, restart, setUpWorld, southOfEdge } from '../../../../test/world';
import { sendReport } from '../../reports/commands';

const world = setUpWorld({ random: () => 0 });
const sounds = (phone) =>
  phone.os.notifications.filter(({ id }) => id === 'approach').map(({ title }) => title);
const fight = expect.stringMatching(/fight/i);

/** A fight sounded on arriving and has ended. The user has stayed 40 minutes. */
async function restedAfterFight() {
  const phone = await world.phone({ alertsOn: true });
  phone.setInFront(false);
  world.reportAt(0, 250, 'fight');
  await rest(phone, 40 * MINUTE_MS);
  phone.os.notifications.length = 0;
  return phone;
}

test('a rest does not follow the user 1.5 km through a restart', async () => {
  const phone = await restedAfterFight();
  await phone.runtime.save();
  phone.kill();
  await pass(5 * MINUTE_MS);
  Object.assign(phone.os, { position: destination(HOME, 90, 1500), inFront: true });
  await phone.load();
  await pass();
  await phone.moveTo(phone.os.position);
  phone.setInFront(false);
  await rest(phone, MINUTE_MS);
  world.reportAt(90, 1500, 'fight');
  await rest(phone, 10 * MINUTE_MS);
  expect([phone.os.tray.get('approach')?.title, sounds(phone)]).toEqual([fight, [fight]]);
});

test.each([30, 65])(
  'after a rest, a first fix of %i m that is 8 km on and inside a fight sounds at once',
  async (accuracy) => {
    const phone = await restedAfterFight();
    world.reportAt(90, 8000, 'fight');
    await rest(phone, 5 * MINUTE_MS);
    await pass(8 * MINUTE_MS);
    let lateS = 0;
    for (; lateS < 200; lateS += 15) {
      await phone.moveTo(destination(HOME, 90, 8000), accuracy);
      if (sounds(phone).length) break;
      await pass(15 * SECOND_MS);
    }
    expect(lateS).toBe(0);
  },
);

test.each([
  [60, false],
  [80, false],
  [80, true],
])(
  'setting off to a fight %i m away sounds before its edge (home inside an obstacle: %s)',
  async (edgeM, isInside) => {
    world.reportAt(0, 2000, 'fight');
    const phone = await world.phone({ alertsOn: true });
    const fightArea = () => phone.state().areas.find(({ category }) => category === 'fight');
    world.reportAt(0, 2000, 'fight');
    await pass(SECOND_MS);
    await phone.moveTo(southOfEdge(fightArea(), edgeM));
    phone.setInFront(false);
    for (let round = 0; round < 5; round++) {
      world.reportAt(0, 2000, 'fight');
      if (isInside) world.reportAt(0, 1500, 'weather');
      await rest(phone, 15 * MINUTE_MS);
    }
    phone.os.notifications.length = 0;
    for (let fix = 0; fix < 20 && sounds(phone).length === 0; fix++) {
      await pass(15 * SECOND_MS);
      await phone.moveTo(destination(phone.os.position, 0, 21));
    }
    expect(approachTo(phone.os.position, fightArea()).edgeM).toBeGreaterThan(0);
  },
);

test('the reporter of a fight in a march stores what a bystander does', async () => {
  const id = world.reportAt(0, 0, 'gathering');
  world.reportAt(0, 250, 'gathering');
  const [reporter, bystander] = [
    await world.phone({ alertsOn: true }),
    await world.phone({ alertsOn: true }),
  ];
  await sendReport(reporter.runtime, 'fight');
  await pass(20 * SECOND_MS);
  const rowOf = async (phone) => {
    await phone.runtime.save();
    const { told, shownIds } = readRecord(phone.os.storage.items.get('persist:user')).alerts;
    return { isShown: shownIds.includes(id), ...told[id], keptWithAreaId: undefined };
  };
  expect(await rowOf(reporter)).toEqual(await rowOf(bystander));
});

async function twinFight() {
  world.reportAt(0, 250, 'gathering');
  await pass(20 * MINUTE_MS);
  const phone = await world.phone({ alertsOn: true });
  world.server.stop();
  world.server.start();
  await rest(phone, MINUTE_MS);
  world.reportAt(0, 250, 'fight');
  await rest(phone, MINUTE_MS);
  return phone;
}

test('a twin fight stays on show without a position when the older twin ends', async () => {
  const phone = await twinFight();
  phone.setInFront(false);
  phone.os.accuracyM = 600;
  await rest(phone, 7 * MINUTE_MS);
  expect(phone.os.tray.get('approach')?.title).toEqual(fight);
  await rest(phone, 2 * MINUTE_MS);
  expect(phone.state().areas.map(({ category }) => category)).toEqual(['fight']);
  expect(phone.os.tray.get('approach')?.title).toEqual(fight);
});

test('no silent rewrite follows a sound while it plays', async () => {
  const phone = await world.phone({ alertsOn: true });
  phone.services.notifications.rewriteStopsSoundMs = 3 * SECOND_MS;
  const posts = [];
  const { show } = phone.services.notifications;
  phone.services.notifications.show = (n) => (posts.push([n.delivery, Date.now()]), show(n));
  world.reportAt(0, 250, 'fight');
  await pass(200);
  world.reportAt(90, 250, 'gathering');
  await pass(5 * SECOND_MS);
  expect(posts[0][0]).toBe('sound');
  expect(posts[1][1] - posts[0][1]).toBeGreaterThan(2000);
});

test('a fight at home during a spell of poor fixes wakes a sleeper', async () => {
  const phone = await world.phone({ alertsOn: true });
  phone.setInFront(false);
  await rest(phone, 35 * MINUTE_MS);
  phone.os.accuracyM = 600;
  await rest(phone, 6 * MINUTE_MS);
  world.reportAt(0, 0, 'fight');
  await rest(phone, 20 * MINUTE_MS);
  expect({
    tray: [...phone.os.tray.values()].map(({ title }) => title),
    sounds: phone.os.notifications.length,
  }).toEqual({ tray: [fight], sounds: 1 });
});

test('two restarts within 5 minutes of a rest make no sound', async () => {
  const phone = await world.phone({ alertsOn: true });
  phone.setInFront(false);
  for (let round = 0; round < 3; round++) {
    world.reportAt(0, 250, 'gathering');
    await rest(phone, 20 * MINUTE_MS);
  }
  phone.os.notifications.length = 0;
  for (let round = 0; round < 2; round++) {
    await restart(phone);
    await rest(phone, 2 * MINUTE_MS);
  }
  expect(sounds(phone)).toEqual([]);
});

test.each([
  [400, 30],
  [700, 65],
])('one fix that strays %i m and claims %i m does not wake a sleeper', async (metres, accuracyM) => {
  const phone = await world.phone({ alertsOn: true });
  phone.setInFront(false);
  for (let round = 0; round < 2; round++) {
    world.reportAt(0, 250, 'gathering');
    await rest(phone, 20 * MINUTE_MS);
  }
  phone.os.notifications.length = 0;
  await pass(15 * SECOND_MS);
  await phone.strayTo(destination(HOME, 90, metres), accuracyM);
  await rest(phone, 2 * MINUTE_MS);
  expect(sounds(phone)).toEqual([]);
});

test('a fight that joins an own report still sounds when its first post fails', async () => {
  const phone = await world.phone({ alertsOn: true, soundsOnRise: false });
  await sendReport(phone.runtime, 'gathering');
  phone.setInFront(false);
  await rest(phone, MINUTE_MS);
  jest.spyOn(phone.services.notifications, 'show').mockRejectedValueOnce(new Error('busy'));
  world.reportAt(0, 0, 'fight');
  await rest(phone, MINUTE_MS);
  expect(sounds(phone)).toEqual([fight]);
});
