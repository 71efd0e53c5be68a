import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { pass, rest, setUpWorld } from '../../../../test/world';
import { contactOf, pairedPhones, relayed, restart, share } from './helpers';

const world = setUpWorld();

test.each([10, 60])(
  'a share begun offline is not lengthened by a clock set back %i minutes while the app was not running',
  async (minutes) => {
    const { a } = await pairedPhones(world);
    a.setNetwork('down');
    await restart(a);
    await share(a, 15 * MINUTE_MS);
    await rest(a, 12 * MINUTE_MS);
    a.kill();
    a.os.clockErrorMs = -minutes * MINUTE_MS;
    a.setNetwork('up');
    await a.load();
    await rest(a, 3 * MINUTE_MS - SECOND_MS);
    expect(contactOf(a).myShare).not.toBeNull();
    await pass(SECOND_MS);
    expect(contactOf(a).myShare).toBeNull();
  },
);

async function sharingOfflineBy(clockErrorMs: number) {
  const { a } = await pairedPhones(world);
  a.setNetwork('down');
  await a.runtime.save();
  a.kill();
  a.os.clockErrorMs = clockErrorMs;
  await a.load();
  await share(a, 15 * MINUTE_MS);
  return a;
}

test.each([
  ['still is', HOUR_MS],
  ['has been put right', 0],
])(
  'a share begun offline by a clock that was ahead, and %s, ends in time after a restart',
  async (_, clockErrorMs) => {
    const a = await sharingOfflineBy(HOUR_MS);
    await rest(a, 5 * MINUTE_MS);
    a.kill();
    Object.assign(a.os, { network: 'up', clockErrorMs });
    await a.load();
    await rest(a, 10 * MINUTE_MS);
    expect(contactOf(a).myShare).toBeNull();
  },
);

test('a share begun offline keeps its length when the open app sees the clock put right', async () => {
  const a = await sharingOfflineBy(-HOUR_MS);
  a.os.clockErrorMs = 0;
  await rest(a, MINUTE_MS);
  a.setNetwork('up');
  await rest(a, 13 * MINUTE_MS);
  expect(contactOf(a).myShare).not.toBeNull();
  await rest(a, MINUTE_MS);
  expect(contactOf(a).myShare).toBeNull();
});

test('a position from before the share does not go out because the clock went back by its age', async () => {
  const { a } = await pairedPhones(world);
  a.os.position = null;
  await pass(4 * MINUTE_MS);
  a.os.clockErrorMs = -4 * MINUTE_MS;
  await pass(2 * SECOND_MS);
  await share(a);
  expect(relayed(world, 'fix')).toEqual([]);
});

test('a contact’s marker outlasts a start with a clock that is past the share’s end', async () => {
  const { a, b } = await pairedPhones(world);
  await share(a, HOUR_MS);
  a.setNetwork('down');
  await b.runtime.save();
  b.kill();
  b.os.clockErrorMs = 2 * HOUR_MS;
  await b.load();
  await pass(MINUTE_MS);
  expect(contactOf(b).theirFix).not.toBeNull();
});
