import { MINUTE_MS, SECOND_MS } from '@cwm/core';
import { pass, rest, setUpWorld } from '../../../../test/world';
import { stopSharing } from '../commands';
import { selectIsStopUnsent } from '../shareHealth';
import { contactOf, pairedPhones, share } from './helpers';

const world = setUpWorld({ random: () => 0 });
const fight = expect.stringMatching(/fight/i);

test('a second fight, an hour after the first, around a sharer at a rally, reaches the contact', async () => {
  const { a, b } = await pairedPhones(world);
  await share(a);
  world.reportAt(0, 0, 'fight');
  for (let round = 0; round < 3; round++) {
    await rest(a, 20 * MINUTE_MS);
    world.reportAt(0, 0, 'gathering');
  }
  await rest(a, 2 * MINUTE_MS);
  const [{ category, otherCategories, level }] = a.state().areas;
  expect([category, otherCategories, level]).toEqual(['gathering', undefined, 1]);
  b.os.notifications.length = 0;
  world.reportAt(0, 0, 'fight');
  await rest(a, 5 * MINUTE_MS);
  expect(b.os.notifications).toMatchObject([{ body: fight, namesFight: true }]);
});

test('an offline Stop still arrives after a short share that runs out offline', async () => {
  const { a, b, idOnA } = await pairedPhones(world);
  await share(a);
  await rest(a, MINUTE_MS);
  a.setNetwork('down');
  await rest(a, 2 * MINUTE_MS);
  stopSharing(a.runtime, idOnA);
  await pass(SECOND_MS);
  expect(selectIsStopUnsent(a.state())).toBe(true);
  await share(a, 15 * MINUTE_MS);
  a.setInFront(false);
  await rest(a, 17 * MINUTE_MS);
  const isWarned = selectIsStopUnsent(a.state());
  a.setNetwork('up');
  await rest(a, 20 * MINUTE_MS);
  expect({ isWarned, marker: contactOf(b).theirFix }).toEqual({ isWarned: true, marker: null });
});
