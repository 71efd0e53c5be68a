import { destination, distanceM, isSendDue, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { scanCode, showCode } from '../../../../test/pairPhones';
import { HOME, pass, setUpWorld } from '../../../../test/world';
import { confirmPairing, stopSharing } from '../commands';
import { contactOf, moveTo, pairedPhones, relayed, share } from './helpers';

const world = setUpWorld();

test.each([
  ['hello', 3, 3, true],
  ['confirmation', 10, 10, true],
  ['farewell', 10, undefined, true],
  ['answer', 10, undefined, false],
  ['fix', 10, undefined, false],
] as const)(
  'a %s is retried after %i s, and once acknowledged repeated after %s s (on a new connection: %s)',
  (kind, retryS, repeatS, isRepeatedOnConnection) => {
    const isDue = (isAcknowledged, connectionId, seconds) =>
      isSendDue(kind, { connectionId: 1, at: 0, isAcknowledged }, connectionId, seconds * SECOND_MS);
    const firstDue = (isAcknowledged) => [...Array(600).keys()].find((s) => isDue(isAcknowledged, 1, s));
    expect([firstDue(false), firstDue(true)]).toEqual([retryS, repeatS]);
    expect([isDue(false, 2, 0), isDue(true, 2, 0)]).toEqual([true, isRepeatedOnConnection]);
  },
);

test('a refused fix is tried again after 10 s, with the newest position', async () => {
  const { a, b } = await pairedPhones(world);
  a.os.refused = ['relay'];
  await share(a);
  await pass(5 * SECOND_MS);
  await moveTo(a, destination(HOME, 0, 20));
  const movedAt = Date.now();
  a.os.refused = [];
  await pass(4 * SECOND_MS);
  expect(contactOf(b).theirFix).toBeNull();
  await pass(SECOND_MS);
  expect(contactOf(b).theirFix!.at).toBeGreaterThanOrEqual(movedAt);
  expect(distanceM(contactOf(b).theirFix!, a.os.position)).toBeLessThanOrEqual(50);
});

test('a fix that waits in the outbox does not leave after Stop', async () => {
  const { a, idOnA } = await pairedPhones(world);
  a.os.refused = ['relay'];
  await share(a);
  stopSharing(a.runtime, idOnA);
  a.os.refused = [];
  a.setNetwork('up');
  await pass(MINUTE_MS);
  expect([relayed(world, 'fix').length, relayed(world, 'shareStop').length]).toEqual([0, 1]);
});

test('a refused answer to a confirmation is tried again, though the other phone no longer asks', async () => {
  const [a, b] = [await world.phone(), await world.phone()];
  await scanCode(b, await showCode(a));
  confirmPairing(a.runtime, 'Ben');
  await pass();
  a.setInFront(false);
  b.os.refused = ['relay'];
  confirmPairing(b.runtime, 'Ana');
  await pass(SECOND_MS);
  b.os.refused = [];
  await pass(10 * SECOND_MS);
  b.kill();
  a.setInFront(true);
  await pass();
  expect(contactOf(a).state).toBe('active');
});
