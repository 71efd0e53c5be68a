import {
  areaCentre,
  cellOf,
  destination,
  HOUR_MS,
  MINUTE_MS,
  PrecisePosition,
  SECOND_MS,
  regionTileBounds,
  regionTileOf,
} from '@cwm/core';
import { HOME, pass, rest, setUpWorld, southOfEdge } from '../../../../test/world';
import { selectAreas } from '../../areas/selectors';
import { runBackgroundCheck } from '../../backgroundCheck';
import { sendReport } from '../../reports/commands';
import { selectAlertProblem } from '../../alertProblem';

const world = setUpWorld();
const titles = (phone) => phone.os.notifications.map(({ title }) => title);

/** A walker with alerts on, and a fight 2 km to the north. */
async function walkerAndFight(settings = {}, os = {}) {
  world.reportAt(0, 2000);
  const phone = await world.phone({ alertsOn: true, ...settings }, os);
  return { phone, area: phone.state().areas[0] };
}

async function pocketAndKill(phone) {
  await phone.runtime.save();
  phone.setInFront(false);
  phone.kill();
}

test('an alert says what, how urgent, how far and which way', async () => {
  const { phone, area } = await walkerAndFight();
  await phone.moveTo(southOfEdge(area, 201));
  expect(titles(phone)).toEqual([]);
  await phone.moveTo(southOfEdge(area, 195));
  expect(phone.os.notifications).toMatchObject([
    {
      channel: 'level2',
      title: 'Fight · level 2 · 190\u00a0m north',
      body: 'Avoid if you can\n1 report · just now',
      target: { areaId: area.id },
    },
  ]);
});

test('refreshes, a reconnect and a restart bring no second alert within 20 minutes', async () => {
  const { phone, area } = await walkerAndFight();
  await phone.moveTo(southOfEdge(area, 100));
  await rest(phone, 5 * MINUTE_MS);
  phone.setNetwork('up');
  await rest(phone, 5 * MINUTE_MS);
  phone.kill();
  await phone.load();
  await rest(phone, 10 * MINUTE_MS - SECOND_MS);
  expect(titles(phone)).toHaveLength(1);
  await pass(SECOND_MS);
  expect(titles(phone)).toHaveLength(2);
});

test('an area on a region-tile border is one area and one alert', async () => {
  const border = { lat: regionTileBounds(regionTileOf(HOME)).north, lng: HOME.lng };
  const phone = await world.phone({ alertsOn: true }, { position: destination(border, 180, 50) });
  world.server.report(cellOf(destination(border, 0, 1)), 'fight');
  for (const bearing of [0, 180, 0]) {
    await phone.moveTo(destination(border, bearing, 1500));
    await phone.moveTo(border);
    await pass(MINUTE_MS);
  }
  expect(selectAreas(phone.state())).toHaveLength(1);
  expect(titles(phone)).toHaveLength(1);
});

test.each([true, false])(
  'someone standing still is alerted at once when an area appears (in front: %s)',
  async (inFront) => {
    const phone = await world.phone({ alertsOn: true });
    phone.setInFront(inFront);
    await rest(phone, 10 * MINUTE_MS);
    world.reportAt(0, 0);
    await pass();
    expect(titles(phone)).toEqual(['You are inside: Fight · level 2']);
  },
);

test('offline, an area goes on time and cannot alert afterwards', async () => {
  const { phone, area } = await walkerAndFight();
  await rest(phone, 10 * MINUTE_MS);
  phone.setNetwork('down');
  await rest(phone, 20 * MINUTE_MS - SECOND_MS);
  expect(phone.state().areas).toHaveLength(1);
  await pass(SECOND_MS);
  expect(phone.state().areas).toEqual([]);
  await phone.moveTo(areaCentre(area));
  expect(titles(phone)).toEqual(['Warning areas are out of date']);
});

test('a fix with 800 m of error raises no alert and files no report', async () => {
  const { phone, area } = await walkerAndFight();
  phone.os.position = null;
  await pass(61 * SECOND_MS);
  await phone.moveTo(areaCentre(area), 800);
  const outcome = sendReport(phone.runtime, 'fight');
  await pass(5 * SECOND_MS);
  expect(await outcome).toBe('impreciseFix');
  expect(world.sent('report')).toEqual([]);
  expect(titles(phone)).toEqual([]);
});

test('with alerts off and nothing shared, the background has no watcher, task, socket or timer', async () => {
  const phone = await world.phone({ alertsOn: true });
  expect([phone.os.watchers.size, phone.os.task.accuracy, world.server.openConnections]).toEqual([
    1,
    'balanced',
    1,
  ]);
  phone.choose({ alertsOn: false });
  phone.setInFront(false);
  await pass(10 * SECOND_MS);
  expect([phone.os.watchers.size, phone.os.task, world.server.openConnections]).toEqual([0, null, 0]);
  world.server.stop();
  expect(jest.getTimerCount()).toBe(0);
});

test('a change of settings is decided on without a new fix', async () => {
  const { phone, area } = await walkerAndFight({ minLevel: 3 });
  await phone.moveTo(southOfEdge(area, 300));
  phone.choose({ alertRadiusM: 400 });
  expect(titles(phone)).toHaveLength(0);
  phone.choose({ minLevel: 2 });
  expect(titles(phone)).toHaveLength(1);
});

test('areas that trigger together make one notification, led by the worst', async () => {
  world.reportAt(0, 0, 'weather');
  world.reportAt(90, 750);
  world.reportAt(90, 750);
  const phone = await world.phone({ alertsOn: true, alertRadiusM: 500 });
  await pass();
  expect(phone.os.notifications).toMatchObject([
    {
      channel: 'level3',
      title: expect.stringMatching(/^Fight · level 3 · \d+\sm (\w+-)?east$/),
      body: expect.stringMatching(
        /^Stay away · Way out .*\n2 reports · just now\nYou are inside: Weather or obstacle · level 1$/,
      ),
    },
  ]);
});

test('a rise in level, or a twin area after a server restart, brings no second alert', async () => {
  const phone = await world.phone({ alertsOn: true });
  world.reportAt(0, 0, 'weather');
  await pass();
  world.reportAt(0, 0, 'police');
  await pass();
  world.server.stop();
  world.server.start();
  world.reportAt(0, 0);
  world.reportAt(0, 0);
  await rest(phone, MINUTE_MS);
  expect(phone.state().areas).toHaveLength(2);
  expect(selectAreas(phone.state())).toMatchObject([{ level: 3 }]);
  expect(titles(phone)).toHaveLength(1);
});

test('the phone of someone who just reported stays quiet, also after a restart', async () => {
  const phone = await world.phone({ alertsOn: true });
  expect(await sendReport(phone.runtime, 'fight')).toBe('reported');
  await rest(phone, MINUTE_MS);
  phone.kill();
  await phone.load();
  await rest(phone, 10 * MINUTE_MS);
  expect(phone.state().areas).toHaveLength(1);
  expect(titles(phone)).toEqual([]);
});

test('an alert that could not be shown is tried again', async () => {
  const { phone, area } = await walkerAndFight();
  jest.spyOn(phone.services.notifications, 'show').mockRejectedValueOnce(new Error('busy'));
  await phone.moveTo(southOfEdge(area, 150));
  await pass(6 * SECOND_MS);
  expect(titles(phone)).toHaveLength(1);
});

test('an alert that met switched-off notifications comes once they are on', async () => {
  const { phone, area } = await walkerAndFight();
  phone.os.access = { ...phone.os.access, notifications: 'denied' };
  await phone.moveTo(southOfEdge(area, 150));
  await rest(phone, MINUTE_MS);
  phone.os.access = { ...phone.os.access, notifications: 'granted' };
  await pass(6 * SECOND_MS);
  expect(titles(phone)).toHaveLength(1);
});

test.each([2, -2])('areas expire by the server’s clock with the phone’s %i hours off', async (hours) => {
  const { phone, area } = await walkerAndFight({}, { clockErrorMs: hours * HOUR_MS });
  await pocketAndKill(phone);
  phone.os.network = 'down';
  await pass(29 * MINUTE_MS);
  await phone.moveTo(southOfEdge(area, 150));
  expect(titles(phone)).toContainEqual(expect.stringContaining('Fight'));
  await pass(MINUTE_MS + SECOND_MS);
  expect(phone.state().areas).toEqual([]);
});

test.each([2, -2])(
  'a change of the phone’s clock by %i hours neither ends an area nor repeats its alert',
  async (hours) => {
    const { phone, area } = await walkerAndFight();
    await phone.moveTo(southOfEdge(area, 100));
    phone.setNetwork('down');
    phone.os.clockErrorMs = hours * HOUR_MS;
    await rest(phone, 5 * MINUTE_MS);
    expect(phone.state().areas).toHaveLength(1);
    expect(phone.runtime.now()).toBe(Date.now());
    expect(titles(phone)).toHaveLength(1);
  },
);

describe('the background task, from a cold start', () => {
  test('refreshes when due, alerts and saves', async () => {
    const phone = await world.phone({ alertsOn: true });
    await pocketAndKill(phone);
    await phone.moveTo(HOME);
    expect(world.server.openConnections).toBe(0);
    phone.kill();

    await pass(MINUTE_MS);
    const areaId = world.reportAt(0, 0);
    await phone.moveTo(HOME);
    expect(titles(phone)).toHaveLength(1);
    expect(phone.os.storage.items.get('persist:user')).toContain(areaId);
  });

  test('alerts at once from the areas it has, and ends in under 10 s, when the server hangs', async () => {
    const { phone, area } = await walkerAndFight();
    await pocketAndKill(phone);
    phone.os.network = 'silent';
    await pass(11 * MINUTE_MS);
    const ended = jest.fn();
    void phone.moveTo(southOfEdge(area, 150)).then(ended);
    await pass();
    expect(titles(phone)).toHaveLength(1);
    await pass(9.9 * SECOND_MS);
    expect(ended).toHaveBeenCalled();
    expect([...phone.os.tray.values()].map(({ title }) => title)).toContain('Warning areas are out of date');
  });

  test('decides on the newest usable fix of a batch', async () => {
    const { phone, area } = await walkerAndFight();
    await pocketAndKill(phone);
    const fix = (edgeM, accuracyM, ageS) => {
      const { lat, lng } = southOfEdge(area, edgeM);
      return new PrecisePosition(lat, lng, accuracyM, Date.now() - ageS * SECOND_MS);
    };
    await runBackgroundCheck(phone.load, [fix(155, 20, 10), fix(900, 500, 0), fix(-50, 20, 200)]);
    expect(titles(phone)).toEqual(['Fight · level 2 · 150\u00a0m north']);
  });
});

describe('never looking protected when not', () => {
  test('outdated areas are shown in each outage, and sound in the first', async () => {
    const phone = await world.phone({ alertsOn: true });
    for (const outage of [1, 2]) {
      phone.setNetwork('down');
      await rest(phone, 9 * MINUTE_MS);
      expect([titles(phone).length, phone.os.tray.size]).toEqual([outage - 1, 0]);
      await rest(phone, 30 * MINUTE_MS);
      expect([titles(phone).length, phone.os.tray.size]).toEqual([1, 1]);
      phone.setNetwork('up');
      await pass();
    }
  });

  test.each([
    [{ foreground: 'denied' }, 'location'],
    [{ precise: false }, 'location'],
    [{ servicesOn: false }, 'location'],
    [{ notifications: 'denied' }, 'notifications'],
    [{ background: 'denied' }, 'background'],
  ])('%j is noticed while the app is open', async (change, problem) => {
    const phone = await world.phone({ alertsOn: true });
    expect(selectAlertProblem(phone.state())).toBeNull();
    phone.os.access = { ...phone.os.access, ...change };
    await pass(5 * SECOND_MS);
    expect(selectAlertProblem(phone.state())).toBe(problem);
  });

  test('a task that stopped is restarted, and shown while that fails', async () => {
    const phone = await world.phone({ alertsOn: true });
    phone.os.task = null;
    jest.spyOn(phone.services.locationTask, 'start').mockRejectedValueOnce(new Error('refused'));
    await pass(10 * SECOND_MS);
    expect(selectAlertProblem(phone.state())).toBe('taskStopped');
    await pass(10 * SECOND_MS);
    expect([selectAlertProblem(phone.state()), phone.os.task.accuracy]).toEqual([null, 'balanced']);
  });

  test.each([
    ['the system ends the app', (phone) => pocketAndKill(phone)],
    ['only poor fixes come', async (phone) => void (phone.os.accuracyM = 800)],
  ])('a notice left with the system falls due within 11 minutes when %s', async (_, breakDown) => {
    const phone = await world.phone({ alertsOn: true });
    phone.setInFront(false);
    await rest(phone, 30 * MINUTE_MS);
    expect(phone.os.watchdogs.alerts.firesAt - Date.now()).toBeGreaterThanOrEqual(9 * MINUTE_MS);
    await breakDown(phone);
    await (phone.os.accuracyM > 200 ? rest(phone, 11 * MINUTE_MS) : pass(11 * MINUTE_MS));
    expect(phone.os.watchdogs.alerts.title).toBe('Approach alerts are not working');
    expect(phone.os.watchdogs.alerts.firesAt).toBeLessThanOrEqual(Date.now());
  });

  test('that notice comes within a minute when location is switched off in the pocket', async () => {
    const phone = await world.phone({ alertsOn: true });
    phone.setInFront(false);
    await rest(phone, 5 * MINUTE_MS);
    phone.os.access = { ...phone.os.access, servicesOn: false };
    await pass(MINUTE_MS + SECOND_MS);
    expect(phone.os.watchdogs.alerts.firesAt).toBeLessThanOrEqual(Date.now());
  });

  test('that notice is set even before a first fix, and taken back when alerts are switched off', async () => {
    const phone = await world.phone({ alertsOn: true }, { position: null });
    expect(phone.os.watchdogs.alerts).toBeDefined();
    phone.choose({ alertsOn: false });
    await pass();
    expect(phone.os.watchdogs).toEqual({});
  });

  test('time during which the system had stopped the app is owned up to', async () => {
    const phone = await world.phone({ alertsOn: true });
    const stoppedAt = Date.now();
    await pocketAndKill(phone);
    await pass(HOUR_MS);
    await phone.load();
    expect(phone.state().alerts.pausedAt).toBe(stoppedAt);
  });
});
