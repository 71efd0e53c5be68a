import { MINUTE_MS, SECOND_MS } from '@cwm/core';
import { scanCode, showCode } from '../../../../test/pairPhones';
import { pass, rest, setUpWorld } from '../../../../test/world';
import { confirmPairing, endPairing, stopSharing } from '../commands';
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
  ['a Stop', stopSharing, true, [false]],
  ['End Pairing', endPairing, true, []],
  ['cancelling it', endPairing, false, [true]],
])(
  'when storage misses the end of a second pairing, %s holds after a restart',
  async (_, end, isConfirmed, shares) => {
    const { a, b } = await pairedPhones(world);
    const pairings = () => a.state().contacts.pairings;
    await share(a);
    await scanCode(b, await showCode(a));
    confirmPairing(a.runtime, 'Ben');
    await pass(SECOND_MS);
    a.os.storage.failWrites = true;
    if (isConfirmed) confirmPairing(b.runtime, 'Ana');
    await pass(SECOND_MS);
    end(a.runtime, pairings().at(-1).pairingId);
    await pass(SECOND_MS);
    a.kill();
    a.os.storage.failWrites = false;
    const fixesBefore = relayed(world, 'fix').length;
    await a.load();
    expect(
      pairings()
        .filter(({ state }) => state === 'active')
        .map(({ myShare }) => myShare !== null),
    ).toEqual(shares);
    await rest(a, 3 * MINUTE_MS);
    expect(relayed(world, 'fix').length > fixesBefore).toBe(shares.includes(true));
  },
);

test('a note that could not be removed stops no later share', async () => {
  const { a, idOnA } = await pairedPhones(world);
  for (const goesOn of [false, true]) {
    await share(a);
    a.os.secureStorage.items.set(`ended-${idOnA}`, 'stops 2');
    await restart(a);
    expect(contactOf(a).myShare !== null).toBe(goesOn);
  }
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
