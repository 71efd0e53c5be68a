import { areaCentre, cellOf, DAY_MS, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { fakePhone } from '../../../../test/fakePhone';
import { HOME, pass, rest, setUpWorld, southOfEdge } from '../../../../test/world';
import format2 from '../../storage/__tests__/storedFormat2.json';
import { stopSharing } from '../commands';
import { contactOf, lettersTo, moveTo, pairedPhones, relayed, restart, share } from './helpers';

const world = setUpWorld();
const BOTH = 'Fight · level 2 · at 22:00\nAlso: Weather or obstacle · level 1 · at 22:05';
const bodies = (phone) => phone.os.notifications.map(({ body }) => body);

/** Ana shares with Ben. There is a fight 2 km to the north, and an obstacle beyond it. */
async function sharing(durationMs: number | null = null) {
  world.reportAt(0, 2000);
  world.reportAt(0, 4000, 'weather');
  const phones = await pairedPhones(world);
  await share(phones.a, durationMs);
  const [fight, obstacle] = ['fight', 'weather'].map((kind) =>
    phones.a.state().areas.find(({ category }) => category === kind),
  );
  return { ...phones, fight, obstacle };
}

async function passBoth({ a, fight, obstacle }) {
  for (const area of [fight, obstacle]) {
    await moveTo(a, areaCentre(area));
    await rest(a, 5 * MINUTE_MS);
  }
}

test('an entry just before Stop is told once, inside the Stop and with no fix of its own', async () => {
  const { a, b, idOnA, fight } = await sharing();
  await moveTo(a, southOfEdge(fight, 10));
  const fixes = relayed(world, 'fix').length;
  await moveTo(a, southOfEdge(fight, -10));
  await pass(20 * SECOND_MS);
  stopSharing(a.runtime, idOnA);
  await pass();
  for (const phone of [a, b]) await restart(phone);
  expect([bodies(b), contactOf(b).theirFix]).toEqual([['Fight · level 2 · at 22:00'], null]);
  expect(relayed(world, 'fix')).toHaveLength(fixes);
  expect(new Set(world.sent('relay').map(({ ciphertext }) => ciphertext.length)).size).toBe(1);
  expect(a.os.storage.items.get('persist:user')).not.toContain('fight');
});

test('a contact who was away hears one sound, for the fight and the obstacle after it', async () => {
  const walk = await sharing();
  const { a, b } = walk;
  b.setInFront(false);
  await passBoth(walk);
  await restart(a);
  b.setInFront(true);
  await pass();
  expect(bodies(b)).toEqual([BOTH]);
  await rest(a, 5 * MINUTE_MS);
  expect(bodies(b)).toEqual([BOTH]);
});

test.each([0, 1, 2])('the worst is still told after Stop and %i more shares', async (laterShares) => {
  const walk = await sharing();
  const { a, b, idOnA } = walk;
  b.setInFront(false);
  await passBoth(walk);
  await moveTo(a, HOME);
  for (let round = 0; round <= laterShares; round++) {
    if (round > 0) await share(a);
    stopSharing(a.runtime, idOnA);
    await pass();
  }
  await pass(20 * MINUTE_MS);
  b.setInFront(true);
  await pass();
  await restart(b);
  expect(bodies(b)).toEqual([BOTH]);
});

test('an entry that is told a day late names its day, and no new share takes it over', async () => {
  const { a, b, idOnA, fight } = await sharing();
  b.kill();
  await moveTo(a, areaCentre(fight));
  stopSharing(a.runtime, idOnA);
  await pass();
  jest.setSystemTime(Date.now() + DAY_MS);
  await restart(b);
  expect(bodies(b)).toEqual(['Fight · level 2 · January 6th, 2027, 22:00']);
  await moveTo(a, HOME);
  await share(a);
  expect(a.state().contacts.pairings[0].myShare.entries).toEqual([]);
});

test('the area around the sharer gets worse: that is told once, at the regular turn', async () => {
  const { a, b } = await pairedPhones(world);
  world.server.report(cellOf(HOME), 'weather');
  await share(a);
  await rest(a, MINUTE_MS);
  const fixes = relayed(world, 'fix').length;
  for (let report = 0; report < 2; report++) world.server.report(cellOf(HOME), 'fight');
  await pass(SECOND_MS);
  expect(relayed(world, 'fix')).toHaveLength(fixes);
  await rest(a, MINUTE_MS);
  world.server.report(cellOf(HOME), 'fight');
  await restart(a);
  await rest(a, 3 * MINUTE_MS);
  expect(b.os.notifications).toMatchObject([
    { title: 'Ana entered a warning area', body: expect.stringMatching(/^Weather/) },
    { title: 'The warning area around Ana got worse', body: expect.stringMatching(/^Fight · level 3/) },
  ]);
});

test("an entry near a share's end changes nothing in when the letters leave", async () => {
  const leaveTimes = async (metresFromEdge) => {
    const [startedAt, earlier] = [Date.now(), world.sent('relay').length];
    const { a, fight } = await sharing(15 * MINUTE_MS);
    await moveTo(a, southOfEdge(fight, 10));
    await rest(a, 13.5 * MINUTE_MS);
    await moveTo(a, southOfEdge(fight, metresFromEdge));
    await rest(a, 2 * MINUTE_MS);
    return world
      .sent('relay')
      .slice(earlier)
      .map(({ type, sentAt }) => [type, sentAt - startedAt]);
  };
  const withoutEntry = await leaveTimes(20);
  expect(await leaveTimes(-10)).toEqual(withoutEntry);
});

test('an app that reads only `entry` gets each entry there in turn', async () => {
  const walk = await sharing();
  const { a, b } = walk;
  a.setNetwork('down');
  await passBoth(walk);
  a.setNetwork('up');
  await rest(a, 2 * MINUTE_MS);
  const entries = (await lettersTo(b, world)).flatMap(({ body }: any) => body.entry?.category ?? []);
  expect([...new Set(entries)]).toEqual(['fight', 'weather']);
});

test('a share stored in format 2 goes on, on its channel, with its entry and no second one', async () => {
  jest.setSystemTime(format2.savedAt);
  const phone = fakePhone(world.server);
  for (const name of ['storage', 'secureStorage'])
    phone.os[name].items = new Map(Object.entries(format2[name]));
  await phone.load();
  await rest(phone, 2 * MINUTE_MS);
  expect(relayed(world, 'fix').at(-1).channelId).toMatch(/^1ab3dca2/);
  expect(phone.state().contacts.pairings).toMatchObject([
    { entries: { made: 1, sent: 1 }, myShare: { entries: [{ category: 'fight', level: 2 }] } },
  ]);
});
