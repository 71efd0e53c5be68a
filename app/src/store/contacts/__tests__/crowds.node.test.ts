import { areaCentre, cellBounds, cellOf, centreOf, destination, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { pairPhones } from '../../../../test/pairPhones';
import { HOME, pass, rest, setUpWorld, southOfEdge } from '../../../../test/world';
import { bannerEnded } from '../../device/bannerSlice';
import { stopSharing } from '../commands';
import { moveTo, pairedPhones, restart, share } from './helpers';

const world = setUpWorld();
const sounds = (phone) => phone.os.notifications.map(({ body }) => body.split(' · at')[0]);
const tray = (phone) => [...phone.os.tray.values()];
const north = (metres) => destination(centreOf(cellBounds(cellOf(HOME))), 0, metres);
const report = (place, ...categories) =>
  categories.forEach((category) => world.server.report(cellOf(place), category));

/** 27 cells, three abreast, from 750 m to 2,750 m north. */
function reportMarch() {
  for (let metres = 750; metres <= 2750; metres += 250)
    for (const aside of [-250, 0, 250]) report(destination(north(metres), 90, aside), 'gathering');
}

async function walkThroughMarch(phone, beforeEachStep = () => undefined) {
  for (let metres = 0; metres <= 3400; metres += 100) {
    await pass(MINUTE_MS);
    beforeEachStep();
    await moveTo(phone, north(metres));
  }
}

describe('a sharer who walks through a march', () => {
  test.each([false, true])(
    'sounds once on the contact’s phone (cold start each time: %s)',
    async (isCold) => {
      reportMarch();
      const { a, b } = await pairedPhones(world);
      await share(a);
      a.setInFront(false);
      await walkThroughMarch(a, () => isCold && a.kill());
      expect([sounds(b), tray(b).length]).toEqual([['Gathering · level 1'], 1]);
    },
  );

  test('sounds again for a fight in it, even one that gatherings outnumber, in the same notification', async () => {
    reportMarch();
    report(north(2000), 'gathering', 'fight');
    const { a, b } = await pairedPhones(world);
    await share(a);
    await walkThroughMarch(a);
    expect(sounds(b)).toEqual(['Gathering · level 1', 'Fight · level 2']);
    expect(tray(b)).toMatchObject([{ body: expect.stringMatching(/^Fight/) }]);
  });
});

describe('near a fight', () => {
  async function inFight() {
    report(north(1000), 'fight');
    report(north(3000), 'weather');
    const phones = await pairedPhones(world);
    const [fight, obstacle] = ['fight', 'weather'].map((kind) =>
      phones.a.state().areas.find(({ category }) => category === kind),
    );
    await share(phones.a);
    await moveTo(phones.a, areaCentre(fight));
    return { ...phones, fight, obstacle };
  }

  test.each([
    [1, 1],
    [21, 2],
  ])('sharing again %i minutes after Stop makes %i sounds in all', async (minutes, count) => {
    const { a, b, idOnA } = await inFight();
    stopSharing(a.runtime, idOnA);
    await rest(a, minutes * MINUTE_MS);
    await share(a, 15 * MINUTE_MS);
    await restart(a);
    await rest(a, 2 * MINUTE_MS);
    expect(sounds(b)).toHaveLength(count);
  });

  test('what got worse between two shares is told', async () => {
    const { a, b, idOnA } = await inFight();
    stopSharing(a.runtime, idOnA);
    report(north(1000), 'fight');
    await pass(SECOND_MS);
    await share(a);
    expect(sounds(b)).toEqual(['Fight · level 2', 'Fight · level 3']);
  });

  test('stepping well out and back in within 20 minutes is no new entry', async () => {
    const { a, b, fight } = await inFight();
    await moveTo(a, southOfEdge(fight, 200));
    await rest(a, 5 * MINUTE_MS);
    await moveTo(a, areaCentre(fight));
    expect(sounds(b)).toHaveLength(1);
  });

  test('a lesser entry that takes over the notification still names the fight', async () => {
    const { a, b, obstacle } = await inFight();
    await rest(a, 5 * MINUTE_MS);
    await moveTo(a, areaCentre(obstacle));
    expect(tray(b)).toMatchObject([
      { body: 'Weather or obstacle · level 1 · at 22:05\nEarlier: Fight · level 2 · at 22:00' },
    ]);
  });

  test('each contact has a notification of their own', async () => {
    const { b, fight } = await inFight();
    const c = await world.phone({}, { position: areaCentre(fight) });
    await pairPhones(c, b, ['Cleo', 'Ben']);
    await share(c);
    expect(tray(b).map(({ title }) => title)).toEqual([
      'Ana entered a warning area',
      'Cleo entered a warning area',
    ]);
  });
});

describe('with the system’s notifications off', () => {
  async function mutedContact() {
    report(north(1000), 'fight');
    report(north(3000), 'weather');
    const { a, b } = await pairedPhones(world);
    b.os.access = { ...b.os.access, notifications: 'denied' };
    await share(a);
    return { a, b };
  }

  test('a dismissed banner stays away, and a later entry gets its own', async () => {
    const { a, b } = await mutedContact();
    await moveTo(a, north(1000));
    expect(b.state().banner.body).toMatch(/^Fight/);
    b.runtime.dispatch(bannerEnded());
    await rest(a, 3 * MINUTE_MS);
    expect(b.state().banner).toBeNull();
    b.kill();
    await b.load();
    await rest(a, MINUTE_MS);
    expect(b.state().banner).toBeNull();
    await moveTo(a, north(3000));
    expect(b.state().banner.body).toMatch(/^Weather/);
  });

  test('an entry that came in a pocket shows on opening the app, though no letter follows it', async () => {
    const { a, b } = await mutedContact();
    await share(b);
    b.setInFront(false);
    await moveTo(a, north(1000));
    a.kill();
    world.server.stop();
    await pass(MINUTE_MS);
    b.setInFront(true);
    await pass();
    expect(b.state().banner.title).toBe('Ana entered a warning area');
  });
});
