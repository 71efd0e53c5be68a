import { areaCentre, cellOf, createLocalPushGateway, destination, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { pairPhones } from '../../../../test/pairPhones';
import { pass, rest, setUpWorld, southOfEdge } from '../../../../test/world';
import { areasReceived } from '../../areas/areasSlice';
import { setContactAlerts } from '../commands';
import { lettersTo, moveTo, pairedPhones, relayed, restart, share } from './helpers';

const push = createLocalPushGateway();
// Without jitter, neighbouring areas always overlap in the same way.
const world = setUpWorld({ pushGateway: push, random: () => 0 });
const bodies = (phone) => phone.os.notifications.map(({ body }) => body);
const entriesTo = async (phone) =>
  (await lettersTo(phone, world)).filter(({ body }) => body.type === 'areaEnter');

/** Ana shares with Ben, and there is a fight 2 km to the north. Only `wakeable` phones hear wake-ups. */
async function sharingNearFight({ wakeable = false } = {}) {
  world.reportAt(0, 2000);
  const phones = await pairedPhones(
    world,
    { push },
    { push: wakeable ? push : { ...push, onWake: () => () => {} } },
  );
  await share(phones.a);
  return { ...phones, area: phones.a.state().areas[0] };
}

test("the contact is alerted to an entry, whatever the sharer's own alert settings", async () => {
  const { a, b, idOnB, area } = await sharingNearFight();
  a.choose({ alertsOn: false, minLevel: 3, contactAlertsOn: false });
  await moveTo(a, southOfEdge(area, 60));
  expect(b.os.notifications).toEqual([]);
  await moveTo(a, southOfEdge(area, -5));
  expect(b.os.notifications).toMatchObject([
    {
      channel: 'contacts',
      title: 'Ana entered a warning area',
      body: 'Fight · level 2 · at 22:00',
      target: { pairingId: idOnB },
    },
  ]);
});

test('on the wire an entry is a fix, and waits for the next regular turn', async () => {
  const { a, b, area } = await sharingNearFight();
  await moveTo(a, southOfEdge(area, 10));
  const fixes = relayed(world, 'fix').length;
  await moveTo(a, southOfEdge(area, -10));
  await pass(59 * SECOND_MS);
  expect(relayed(world, 'fix')).toHaveLength(fixes);
  await pass(SECOND_MS);
  expect(relayed(world, 'fix')).toHaveLength(fixes + 1);
  expect([relayed(world, 'areaEnter').length, (await entriesTo(b)).length]).toEqual([0, 1]);
  expect(bodies(b)).toHaveLength(1);
});

test.each([false, true])('resting on the edge is one entry (cold start each time: %s)', async (isCold) => {
  const { a, b, area } = await sharingNearFight();
  a.setInFront(false);
  for (let step = 0; step < 12; step++) {
    if (isCold) a.kill();
    await moveTo(a, southOfEdge(area, step % 2 ? 30 : -30));
    await pass(30 * SECOND_MS);
  }
  await restart(b);
  expect(await entriesTo(b)).toHaveLength(1);
  expect(bodies(b)).toHaveLength(1);

  await moveTo(a, southOfEdge(area, 150));
  await rest(a, 20 * MINUTE_MS);
  await moveTo(a, southOfEdge(area, -30));
  expect(bodies(b)).toHaveLength(2);
});

test.each([
  ['a lesser area is no entry', ['police'], []],
  ['a worse one is', ['police', 'police', 'police'], [expect.stringMatching(/^Police.* level 3/)]],
])('walking on into %s, also after a cold start', async (_, reports, later) => {
  const { a, b, area } = await sharingNearFight();
  const next = destination(areaCentre(area), 0, 250);
  for (const category of reports) world.server.report(cellOf(next), category);
  await pass();
  a.setInFront(false);
  await moveTo(a, southOfEdge(area, -10));
  a.kill();
  const second = a.state().areas.find(({ category }) => category === 'police');
  await moveTo(a, areaCentre(second));
  expect(bodies(b)).toEqual([expect.stringMatching(/^Fight/), ...later]);
});

test('an area that appears around a resting sharer is an entry, and a lesser one does not displace it', async () => {
  const { a, b } = await pairedPhones(world, { push }, { push });
  await share(a);
  world.reportAt(0, 0);
  await pass(SECOND_MS);
  const weather = { ...a.state().areas[0], id: 'w', cellId: '1:1', category: 'weather', level: 1 };
  a.runtime.dispatch(areasReceived([weather]));
  await rest(a, MINUTE_MS);
  expect(bodies(b)).toEqual([expect.stringMatching(/^Fight/)]);
});

test('an urgent entry made offline is not displaced by a lesser one, however late, and both arrive', async () => {
  world.reportAt(0, 4000, 'weather');
  const { a, b } = await sharingNearFight();
  const [fight, weather] = ['fight', 'weather'].map((kind) =>
    a.state().areas.find(({ category }) => category === kind),
  );
  a.setNetwork('down');
  await moveTo(a, areaCentre(fight));
  await pass(3 * MINUTE_MS);
  await moveTo(a, areaCentre(weather));
  a.setNetwork('up');
  await rest(a, 2 * MINUTE_MS);
  expect(bodies(b)).toEqual(['Fight · level 2 · at 22:00\nAlso: Weather or obstacle · level 1 · at 22:03']);
});

test('an entry in a share’s last minute goes out before the end', async () => {
  const { a, b, area } = await sharingNearFight();
  await moveTo(a, southOfEdge(area, 10));
  await share(a, 15 * MINUTE_MS);
  await rest(a, 14.5 * MINUTE_MS);
  await moveTo(a, southOfEdge(area, -10));
  await pass(2 * MINUTE_MS);
  expect([bodies(b).length, (await entriesTo(b)).length]).toEqual([1, 1]);
});

test('an entry that met switched-off notifications in a pocket is shown once they are on', async () => {
  const { a, b, area } = await sharingNearFight({ wakeable: true });
  b.setInFront(false);
  b.os.access = { ...b.os.access, notifications: 'denied' };
  await moveTo(a, areaCentre(area));
  b.os.access = { ...b.os.access, notifications: 'granted' };
  await rest(a, 3 * MINUTE_MS);
  expect(bodies(b)).toHaveLength(1);
});

test('a new end for a running share is no new entry', async () => {
  const { a, b, area } = await sharingNearFight();
  await moveTo(a, areaCentre(area));
  await share(a, 15 * MINUTE_MS);
  await rest(a, 2 * MINUTE_MS);
  expect(bodies(b)).toHaveLength(1);
});

test('a fix that is too imprecise enters nothing', async () => {
  const { a, b, area } = await sharingNearFight();
  await moveTo(a, areaCentre(area), 900);
  await rest(a, 2 * MINUTE_MS);
  expect(bodies(b)).toEqual([]);
});

test.each(['in Settings', 'for this contact'])(
  'with alerts off %s, nothing is shown, then or later',
  async (where) => {
    const { a, b, idOnB, area } = await sharingNearFight();
    const turn = (on) =>
      where === 'in Settings' ? b.choose({ contactAlertsOn: on }) : setContactAlerts(b.runtime, idOnB, on);
    turn(false);
    await moveTo(a, areaCentre(area));
    turn(true);
    await rest(a, 2 * MINUTE_MS);
    expect(await entriesTo(b)).toHaveLength(1);
    expect(bodies(b)).toEqual([]);
  },
);

test('a contact who was away gets the alert late, with its real time', async () => {
  const { a, b, area } = await sharingNearFight();
  b.setInFront(false);
  await moveTo(a, areaCentre(area));
  await moveTo(a, southOfEdge(area, 500));
  await rest(a, 25 * MINUTE_MS);
  expect(bodies(b)).toEqual([]);
  b.setInFront(true);
  await pass();
  expect(bodies(b)).toEqual(['Fight · level 2 · at 22:00']);
});

test('an entry made offline goes out later, even from a new process', async () => {
  const { a, b, area } = await sharingNearFight();
  a.setNetwork('down');
  await moveTo(a, areaCentre(area));
  await moveTo(a, southOfEdge(area, 500));
  await pass(4 * MINUTE_MS);
  await restart(a);
  a.setNetwork('up');
  await pass();
  expect(bodies(b)).toEqual(['Fight · level 2 · at 22:00']);
});

test('an alert that could not be shown in a pocket is tried again with the next fix', async () => {
  const { a, b, area } = await sharingNearFight({ wakeable: true });
  b.setInFront(false);
  jest.spyOn(b.services.notifications, 'show').mockRejectedValueOnce(new Error('busy'));
  await moveTo(a, areaCentre(area));
  expect(bodies(b)).toEqual([]);
  await rest(a, 3 * MINUTE_MS);
  expect(bodies(b)).toHaveLength(1);
});

test('a wake-up without content makes an absent app connect, alert and disconnect', async () => {
  const { a, b, area } = await sharingNearFight({ wakeable: true });
  const wake = jest.spyOn(push, 'wake');
  b.setInFront(false);
  await pass(SECOND_MS);
  expect(b.state().link.status).toBe('idle');
  await moveTo(a, areaCentre(area));
  expect(wake.mock.calls).toEqual([[b.state().settings.pushToken]]);
  expect(bodies(b)).toHaveLength(1);
  expect(b.state().link.status).toBe('idle');
  wake.mockRestore();
});

test('a phone without contacts registers no token and joins nothing', async () => {
  const [a, b] = [await world.phone(), await world.phone()];
  expect([a.state().settings.pushToken, world.sent('join')]).toEqual([null, []]);
  await pairPhones(a, b);
  expect(a.state().settings.pushToken).toEqual(expect.any(String));
});
