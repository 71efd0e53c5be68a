import { MINUTE_MS, SECOND_MS } from '@cwm/core';
import { pass, rest, setUpWorld } from '../../../../test/world';
import { endPairing, stopSharing } from '../commands';
import { contactOf, pairedPhones, relayed, restart, share } from './helpers';

const world = setUpWorld();

test('a Stop that was not saved holds after a restart, though the clock was corrected during the share', async () => {
  const { a, idOnA } = await pairedPhones(world);
  a.setNetwork('down');
  a.os.clockErrorMs = 500;
  await restart(a);
  await share(a);
  a.os.storage.failWrites = true;
  a.setNetwork('up');
  await rest(a, MINUTE_MS);
  stopSharing(a.runtime, idOnA);
  await pass();
  a.kill();
  a.os.storage.failWrites = false;
  await a.load();
  await rest(a, MINUTE_MS);
  expect([contactOf(a).myShare, relayed(world, 'fix')]).toEqual([null, []]);
});

test.each([stopSharing, endPairing])('the note of %p goes once storage works again', async (end) => {
  const { a, idOnA } = await pairedPhones(world);
  const keys = () => [...a.os.secureStorage.items.keys()];
  await share(a);
  a.os.storage.failWrites = true;
  end(a.runtime, idOnA);
  await pass(MINUTE_MS);
  expect(keys()).toEqual(['identity', `ended-${idOnA}`]);
  a.os.storage.failWrites = false;
  await pass(10 * SECOND_MS);
  expect(keys()).toEqual(['identity']);
});

test.each([
  ['that share', 0, false],
  ['no later one', -1, true],
])('a note of format 2 stops %s', async (_, beforeStartMs, goesOn) => {
  const { a, idOnA } = await pairedPhones(world);
  await share(a);
  a.os.secureStorage.items.set(`ended-${idOnA}`, String(Date.now() + beforeStartMs));
  await restart(a);
  expect(contactOf(a).myShare !== null).toBe(goesOn);
});
