import { areaCentre, cellOf, destination, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { readRecord } from '../../../../test/findPlaces';
import { HOME, pass, rest, restart, setUpWorld, southOfEdge } from '../../../../test/world';
import { sendReport } from '../../reports/commands';

// No jitter: each circle lies on its cell's centre, and the cells are about 250 m apart.
const world = setUpWorld({ random: () => 0 });
const sounds = (phone) => phone.os.notifications.map(({ title }) => title);
const standing = (phone) => phone.os.tray.get('approach');
const namingFight = expect.stringMatching(/fight/i);

async function report(count, category, bearing = 0, metres = 0) {
  const ids = Array.from({ length: count }, () => world.reportAt(bearing, metres, category));
  await pass(SECOND_MS);
  return ids[0];
}

async function walker(settings = {}) {
  const phone = await world.phone({ alertsOn: true, ...settings });
  await pass();
  return phone;
}

async function walkNorth(phone, metres, afterEachFix = async () => undefined) {
  for (let walked = 0; walked < metres; walked += 42) {
    await pass(30 * SECOND_MS);
    await phone.moveTo(destination(phone.os.position, 0, 42));
    await afterEachFix();
  }
}

describe('a march', () => {
  const stage = async () => {
    for (let metres = 750; metres <= 2500; metres += 250) await report(3, 'gathering', 0, metres);
  };

  test.each([false, true])('sounds once along its length (restarts on the way: %s)', async (restarts) => {
    await stage();
    const phone = await walker();
    await walkNorth(phone, 1600, async () => restarts && restart(phone));
    expect(sounds(phone)).toHaveLength(1);
    expect(Object.keys(phone.state().alerts.log)).toHaveLength(1);
    expect(standing(phone).body).toContain('Gathering · level 2');
  });

  test('sounds again for a fight in it, and as a reminder 20 minutes after that', async () => {
    await stage();
    const areaId = await report(1, 'fight', 0, 1250);
    const phone = await walker();
    await walkNorth(phone, 2480);
    const [, fight, reminder] = phone.os.notifications;
    expect(sounds(phone)).toHaveLength(3);
    expect(fight).toMatchObject({ title: namingFight, target: { areaId } });
    expect((reminder.at - fight.at) / MINUTE_MS).toBeCloseTo(20, 1);
  });

  test.each([0, 40])(
    'that grows around someone who has stood for %i minutes sounds only for worse',
    async (minutes) => {
      await report(3, 'gathering');
      const phone = await walker({ alertRadiusM: 500 });
      for (let stood = 0; stood < minutes; stood += 20) {
        await rest(phone, 20 * MINUTE_MS);
        await report(2, 'gathering');
      }
      phone.os.notifications.length = 0;
      const cells = new Set();
      for (let step = 0; cells.size < 31; step++)
        cells.add(cellOf(destination(HOME, 137.5 * step, 4 * step)));
      for (const cellId of [...cells].slice(1)) {
        for (let count = 0; count < 3; count++) world.server.report(cellId, 'gathering');
        await rest(phone, 10 * SECOND_MS);
      }
      expect(sounds(phone)).toEqual([]);
      await report(3, 'gathering', 90, 250);
      await report(1, 'fight', 270, 250);
      expect(sounds(phone)).toEqual([expect.stringContaining('Gathering · level 3'), namingFight]);
    },
  );

  test('does not bring back a notification that was swiped away with each of its cells', async () => {
    await stage();
    const phone = await walker();
    await walkNorth(phone, 750);
    phone.os.tray.clear();
    await walkNorth(phone, 750);
    expect(standing(phone)).toBeUndefined();
  });
});

describe('a sound says what is new', () => {
  async function policeAfterFight() {
    await report(1, 'fight', 180, 500);
    const phone = await walker({ alertRadiusM: 400 });
    await rest(phone, MINUTE_MS);
    phone.setInFront(false);
    phone.setInFront(true);
    const areaId = await report(1, 'police', 0, 500);
    return {
      phone,
      police: { title: expect.stringMatching(/^Police · level 1/), channel: 'level1', target: { areaId } },
    };
  }

  test('in its title, colour, tap and banner, with the worse area on the next line', async () => {
    const { phone, police } = await policeAfterFight();
    expect([phone.os.notifications[1], phone.state().banner]).toMatchObject([police, police]);
    expect(standing(phone).body).toMatch(/^Fight · level 2 · .* · Avoid if you can/);
  });

  test('for long enough to be read, also through a restart, and then the most pressing area leads again', async () => {
    const { phone, police } = await policeAfterFight();
    await rest(phone, MINUTE_MS);
    await restart(phone);
    await rest(phone, 30 * SECOND_MS);
    expect(standing(phone)).toMatchObject(police);
    await rest(phone, MINUTE_MS);
    expect(standing(phone)).toMatchObject({ title: namingFight, channel: 'level2' });
  });

  test('when police are outnumbered in their cell', async () => {
    await report(6, 'gathering');
    await report(6, 'gathering', 0, 250);
    const phone = await walker();
    await report(1, 'police', 0, 250);
    expect(sounds(phone)[1]).toMatch(/police/i);
  });
});

describe('no fight is hidden', () => {
  test('by seven gatherings in its cell: it is named at once, and sounds when the 20 minutes are over', async () => {
    await report(7, 'gathering');
    const phone = await walker();
    phone.os.tray.clear();
    await report(4, 'fight');
    expect([standing(phone).title, phone.state().banner.title]).toEqual([namingFight, namingFight]);
    await rest(phone, 19 * MINUTE_MS);
    expect(sounds(phone)).toHaveLength(1);
    await rest(phone, MINUTE_MS);
    expect(sounds(phone).slice(1)).toEqual([namingFight]);
  });

  test('by the 20 minutes of its own area, when another in range is due', async () => {
    await report(7, 'gathering');
    await report(1, 'gathering', 0, 250);
    const phone = await walker();
    await report(1, 'fight');
    expect(sounds(phone).slice(1)).toEqual([namingFight]);
  });

  test.each([
    [5, 6],
    [0, 1],
  ])(
    'by the user’s own gathering after %i others, when they come back to %i fights',
    async (before, fights) => {
      await report(before, 'gathering');
      const phone = await world.phone();
      await sendReport(phone.runtime, 'gathering');
      phone.choose({ alertsOn: true });
      await rest(phone, MINUTE_MS);
      await phone.moveTo(destination(HOME, 180, 900));
      await report(fights, 'fight');
      expect(sounds(phone)).toEqual([]);
      await walkNorth(phone, 900);
      expect(sounds(phone)).toEqual([namingFight]);
    },
  );

  test('by an own report that left its area at the level that it has with the fight', async () => {
    await report(2, 'gathering');
    await pass(25 * MINUTE_MS);
    const phone = await world.phone();
    await sendReport(phone.runtime, 'gathering');
    phone.choose({ alertsOn: true });
    await rest(phone, 7 * MINUTE_MS);
    await report(1, 'fight');
    expect(sounds(phone)).toEqual(['You are inside: Fight · level 2']);
  });

  test('by an older gathering in its cell after a server restart, and it sounds once', async () => {
    await report(3, 'gathering', 0, 2000);
    await pass(25 * MINUTE_MS);
    const phone = await walker();
    await phone.moveTo(southOfEdge(phone.state().areas[0], 65));
    world.server.stop();
    world.server.start();
    await rest(phone, MINUTE_MS);
    await report(1, 'fight', 0, 2000);
    expect(standing(phone)).toMatchObject({
      title: 'Fight · level 2 · 60\u00a0m north',
      body: expect.stringContaining('just now'),
    });
    // The gathering ends after 5 of these minutes.
    await rest(phone, 18 * MINUTE_MS);
    expect([sounds(phone).length, standing(phone).title]).toEqual([1, namingFight]);
    await rest(phone, 2 * MINUTE_MS);
    expect(sounds(phone).slice(1)).toEqual([namingFight]);
  });

  test('by a rest beside a level 3 obstacle', async () => {
    await report(6, 'weather', 0, 250);
    const phone = await walker();
    phone.setInFront(false);
    for (let round = 0; round < 3; round++) {
      await rest(phone, 15 * MINUTE_MS);
      await report(6, 'weather', 0, 250);
    }
    phone.os.notifications.length = 0;
    await report(1, 'fight');
    await rest(phone, 5 * MINUTE_MS);
    expect(sounds(phone)).toEqual(['You are inside: Fight · level 2']);
  });

  test('by a higher level beside it, while it may not sound', async () => {
    await report(1, 'police', 0, 500);
    await report(6, 'gathering');
    const phone = await walker({ alertRadiusM: 400 });
    await report(1, 'fight', 0, 500);
    await rest(phone, 10 * MINUTE_MS);
    expect([sounds(phone).length, standing(phone).title]).toEqual([1, namingFight]);
  });
});

describe('an own report', () => {
  test('shows with the cells beside it, without a sound and stored as a bystander stores them', async () => {
    const [phone, bystander] = [await walker(), await walker()];
    await sendReport(phone.runtime, 'gathering');
    await report(1, 'gathering', 0, 250);
    await restart(phone);
    expect([sounds(phone), standing(phone).title]).toEqual([[], 'You are inside: Gathering · level 1']);
    expect(standing(phone).body).toContain('Gathering · level 1');
    await bystander.runtime.save();
    const stored = ({ os }) => readRecord(os.storage.items.get('persist:user')).alerts;
    expect(stored(phone)).toEqual(stored(bystander));
    await report(1, 'fight');
    expect(sounds(phone)).toEqual([namingFight]);
  });
});

test('what the user was told leaves storage with its sound’s 20 minutes, once they have moved on', async () => {
  const ids = [await report(1, 'fight'), await report(1, 'gathering', 0, 250)];
  const phone = await walker();
  await phone.moveTo(destination(HOME, 180, 2000));
  const storedIds = async () => {
    await phone.runtime.save();
    return ids.filter((id) => phone.os.storage.items.get('persist:user').includes(id));
  };
  await rest(phone, 19 * MINUTE_MS);
  expect(await storedIds()).toEqual(ids);
  await rest(phone, MINUTE_MS);
  expect(await storedIds()).toEqual([]);
});

test('an AlertLog of format 3, which kept nothing of what was told, still bars a repeat', async () => {
  const id = await report(1, 'fight');
  const phone = await walker();
  await phone.runtime.save();
  phone.kill();
  const { items } = phone.os.storage;
  const { told: _told, rest: _rest, ...alerts } = readRecord(items.get('persist:user')).alerts;
  const old = { version: '3', alerts: JSON.stringify({ ...alerts, levels: { [id]: 2 } }) };
  items.set('persist:user', JSON.stringify({ ...JSON.parse(items.get('persist:user')), ...old }));
  await phone.load();
  await phone.moveTo(areaCentre(phone.state().areas[0]));
  await rest(phone, MINUTE_MS);
  expect([sounds(phone).length, phone.state().alerts.shownIds]).toEqual([1, [id]]);
});
