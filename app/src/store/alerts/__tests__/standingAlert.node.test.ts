import { areaCentre, cellOf, destination, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { HOME, pass, rest, restart, setUpWorld, southOfEdge } from '../../../../test/world';
import { sendReport } from '../../reports/commands';
import { selectPositionQuality } from '../../position/selectors';

const world = setUpWorld();
const plain = (text) => text?.replaceAll('\u00a0', ' ');
const title = (phone) => plain(phone.os.tray.get('approach')?.title);
const body = (phone) => plain(phone.os.tray.get('approach')?.body);
const sounds = (phone) => phone.os.notifications.length;

async function moveTo(phone, place, accuracyM = 10) {
  await phone.moveTo(place, accuracyM);
  await pass();
}

/** A walker 150 m south of a gathering, which has just sounded. */
async function alerted(settings = {}) {
  world.reportAt(0, 2000, 'gathering');
  const phone = await world.phone({ alertsOn: true, ...settings });
  const [area] = phone.state().areas;
  await moveTo(phone, southOfEdge(area, 155));
  expect([title(phone), sounds(phone)]).toEqual(['Gathering · level 1 · 150 m north', 1]);
  return { phone, area };
}

async function twoFights() {
  world.reportAt(0, 2000);
  world.reportAt(0, 2000);
  await pass(SECOND_MS);
}

test.each([true, false])(
  'the notification is gone once its area has ended (app kept running: %s)',
  async (isKept) => {
    const { phone } = await alerted();
    phone.setInFront(false);
    await pass();
    if (!isKept) phone.kill();
    await pass(60 * MINUTE_MS);
    await moveTo(phone, phone.os.position);
    expect(title(phone)).toBeUndefined();
  },
);

test('alerted at level 1, two fights later it says level 3, without a sound', async () => {
  const { phone } = await alerted();
  await twoFights();
  expect([title(phone), body(phone), sounds(phone)]).toEqual([
    'Fight · level 3 · 30 m north',
    'Stay away\n3 reports · just now',
    1,
  ]);
});

test('with the switch on, a rise in level sounds once, also after a restart', async () => {
  const { phone } = await alerted({ soundsOnRise: true });
  await restart(phone);
  for (let round = 0; round < 2; round++) {
    world.reportAt(0, 2000, 'police');
    await rest(phone, MINUTE_MS);
  }
  expect(phone.os.notifications.map(({ channel }) => channel)).toEqual(['level1', 'level2']);
});

test('a rise that is the user’s own doing does not sound', async () => {
  const { phone, area } = await alerted({ soundsOnRise: true });
  await sendReport(phone.runtime, 'fight', area.cellId);
  await pass(SECOND_MS);
  expect([title(phone), sounds(phone)]).toEqual([expect.stringContaining('level 2'), 1]);
});

test('inside, it gives the way out', async () => {
  const { phone, area } = await alerted();
  await moveTo(phone, southOfEdge(area, -115));
  expect([title(phone), body(phone), sounds(phone)]).toEqual([
    'You are inside: Gathering · level 1',
    'Take care · Way out 120 m south\n1 report · just now',
    1,
  ]);
});

test('its distance and age stay true, but one that was swiped away returns only with news', async () => {
  const { phone, area } = await alerted();
  phone.os.position = southOfEdge(area, 95);
  await rest(phone, 4 * MINUTE_MS);
  expect([title(phone), body(phone)]).toEqual([
    'Gathering · level 1 · 90 m north',
    'Take care\n1 report · 4 min ago',
  ]);
  phone.os.tray.clear();
  await rest(phone, 2 * MINUTE_MS);
  expect(title(phone)).toBeUndefined();
  await twoFights();
  expect(title(phone)).toContain('level 3');
});

test('noise at the edge leaves it standing; walking away withdraws it, and coming back brings it silently', async () => {
  const { phone, area } = await alerted();
  const isShown = [];
  for (const edgeM of [215, 190, 255, 265, 215, 190]) {
    await moveTo(phone, southOfEdge(area, edgeM));
    isShown.push(title(phone) !== undefined);
  }
  expect([isShown, sounds(phone)]).toEqual([[true, true, true, false, false, true], 1]);
});

test('when the position is lost it stays, and no longer says where the area is', async () => {
  const { phone } = await alerted();
  phone.setInFront(false);
  await pass(6 * MINUTE_MS);
  expect([title(phone), body(phone)]).toEqual([
    'Gathering · level 1',
    'Take care · Near your last known position\n1 report · 6 min ago',
  ]);
});

test('switching alerts off withdraws it, and switching them on again does not repeat its sound', async () => {
  const { phone } = await alerted();
  phone.choose({ alertsOn: false });
  await pass(SECOND_MS);
  expect(title(phone)).toBeUndefined();
  phone.choose({ alertsOn: true });
  await pass();
  expect([title(phone), sounds(phone)]).toEqual([expect.stringContaining('Gathering'), 1]);
});

test.each([
  [0, 'behind you'],
  [90, 'to your right'],
  [180, 'ahead'],
  [270, 'to your left'],
])('walking on a bearing of %i, an area that appears 150 m south is "%s"', async (course, side) => {
  const probe = await world.phone();
  world.reportAt(0, 3000);
  await pass();
  const [area] = probe.state().areas;
  const here = southOfEdge(area, -2 * area.radiusM - 155);
  const phone = await world.phone({}, { position: destination(here, course + 180, 42) });
  await pass(30 * SECOND_MS);
  await moveTo(phone, here);
  phone.choose({ alertsOn: true });
  await pass();
  expect(title(phone)).toBe(`Fight · level 2 · 150 m ${side}`);
});

test.each([150, 400])(
  'after 1 km with fixes of %i m, the old good fix neither alerts, clears nor reports',
  async (accuracyM) => {
    const phone = await world.phone({ alertsOn: true });
    await pass(20 * SECOND_MS);
    await moveTo(phone, destination(HOME, 0, 1000), accuracyM);
    world.reportAt(0, 0);
    const outcome = sendReport(phone.runtime, 'fight');
    await pass(5 * SECOND_MS);
    expect([await outcome, sounds(phone)]).toEqual(['impreciseFix', 0]);
    expect(selectPositionQuality(phone.state())).toBe(accuracyM > 200 ? 'weak' : 'good');
    expect(world.sent('report').map(({ cellId }) => cellId)).not.toContain(cellOf(HOME));
  },
);

test('the open app also shows it as a banner, which follows the notification', async () => {
  const { phone, area } = await alerted();
  expect(phone.state().banner).toMatchObject({ target: { areaId: area.id } });
  await moveTo(phone, areaCentre(area));
  expect(phone.state().banner.title).toBe('You are inside: Gathering · level 1');
  await moveTo(phone, HOME);
  expect(phone.state().banner).toBeNull();
});

test('a clock that steps forward offline, with the app then ended, repeats nothing', async () => {
  const { phone } = await alerted();
  phone.setNetwork('down');
  await pass(SECOND_MS);
  phone.os.clockErrorMs = 25 * MINUTE_MS;
  phone.kill();
  await phone.load();
  await rest(phone, 2 * MINUTE_MS);
  phone.setNetwork('up');
  await rest(phone, 2 * MINUTE_MS);
  expect(phone.os.notifications.filter(({ channel }) => channel !== 'status')).toHaveLength(1);
});

test('noise on an area’s own edge does not bring back a notification that was swiped away', async () => {
  const { phone, area } = await alerted();
  await moveTo(phone, southOfEdge(area, -4));
  phone.os.tray.clear();
  for (const edgeM of [4, -4, 4, -4]) await moveTo(phone, southOfEdge(area, edgeM));
  expect(title(phone)).toBeUndefined();
});

test('an app that is started anew for each fix keeps it true as well', async () => {
  const { phone, area } = await alerted();
  phone.setInFront(false);
  const titles = [];
  for (const [edgeM, accuracyM] of [
    [-50, 10],
    [3000, 300],
  ]) {
    await pass(15 * SECOND_MS);
    phone.kill();
    phone.os.tray.clear();
    await moveTo(phone, southOfEdge(area, edgeM), accuracyM);
    titles.push(title(phone));
  }
  expect(titles).toEqual(['You are inside: Gathering · level 1', 'Gathering · level 1']);
});

test('one that cannot be rewritten on a muted channel is withdrawn, and nothing is tried over and over', async () => {
  const phone = await world.phone({ alertsOn: true });
  phone.os.access = { ...phone.os.access, mutedChannels: ['level1'] };
  world.reportAt(0, 0);
  await rest(phone, 20 * MINUTE_MS);
  world.reportAt(0, 250, 'weather');
  await rest(phone, 9 * MINUTE_MS);
  expect(title(phone)).toContain('Fight');
  const show = jest.spyOn(phone.services.notifications, 'show');
  await rest(phone, 90 * SECOND_MS);
  show.mockClear();
  await rest(phone, 5 * MINUTE_MS);
  expect([title(phone), show.mock.calls.length]).toEqual([undefined, 0]);
});

test('with notifications off, the open app still shows its banner', async () => {
  const phone = await world.phone({ alertsOn: true });
  phone.os.access = { ...phone.os.access, notifications: 'denied' };
  await pass(5 * SECOND_MS);
  world.reportAt(0, 0);
  await pass();
  expect(phone.state().banner.title).toBe('You are inside: Fight · level 2');
});
