import { destination, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { pairPhones, scanCode, showCode } from '../../../../test/pairPhones';
import { HOME, pass, rest, setUpWorld } from '../../../../test/world';
import { acknowledgeNotices, confirmPairing, endPairing, leavePairing, stopSharing } from '../commands';
import { contactOf, contactsOf, flowOf, loseRelays, moveTo, pairedPhones, restart, share } from './helpers';

const world = setUpWorld();
const noticesOf = (phone) =>
  phone.state().contacts.notices.map(({ kind, nickname }) => `${kind}: ${nickname}`);

/** Ana shares with Ben, and both look at the safety code of a second pairing. */
async function comparingAgain() {
  const phones = await pairedPhones(world);
  await share(phones.a);
  await scanCode(phones.b, await showCode(phones.a));
  return phones;
}

test('a contact has one row throughout, and a Stop on it holds for the new pairing', async () => {
  const { a, b } = await comparingAgain();
  const rowCounts = new Set();
  a.runtime.store.subscribe(() => rowCounts.add(contactsOf(a).length));
  confirmPairing(a.runtime, 'Benji');
  await pass();
  expect(contactOf(a)).toMatchObject({ nickname: 'Ben', isRenewing: true, myShare: { endsAt: null } });
  stopSharing(a.runtime, contactOf(a).pairingId);
  confirmPairing(b.runtime, 'Ana');
  await pass();
  expect(contactOf(a)).toMatchObject({ nickname: 'Benji', isRenewing: false, myShare: null });
  expect([[...rowCounts], contactOf(b).theirFix, noticesOf(a), noticesOf(b)]).toEqual([[1], null, [], []]);
});

test.each([
  ['cancels', true, (b) => leavePairing(b.runtime)],
  ['cancels first', false, (b) => leavePairing(b.runtime)],
  ['never confirms', true, () => pass(10 * MINUTE_MS + SECOND_MS)],
])(
  'when the contact %s, the user hears that the earlier pairing goes on, until it ends',
  async (_, confirms, act) => {
    const { a, b, idOnA } = await comparingAgain();
    if (confirms) confirmPairing(a.runtime, 'Benji');
    await act(b);
    await moveTo(a, destination(HOME, 0, 200));
    expect([noticesOf(a), contactOf(b).theirFix!.at]).toEqual([['notRenewed: Ben'], Date.now()]);
    endPairing(a.runtime, idOnA);
    expect(noticesOf(a)).toEqual([]);
  },
);

test('ending that row ends both pairings, and the sharer hears that their share has stopped', async () => {
  const { a, b } = await comparingAgain();
  confirmPairing(b.runtime, 'Ana');
  await pass();
  endPairing(b.runtime, contactOf(b).pairingId);
  await pass();
  expect([a, b].flatMap((phone) => phone.state().contacts.pairings)).toEqual([]);
  expect([flowOf(a).reason, noticesOf(a)]).toEqual(['cancelled', ['ended: Ben', 'shareEnded: Ben']]);
});

test('the notice of a stopped share outlasts a new pairing and a restart, and goes with a new share', async () => {
  const { a, b, idOnB } = await pairedPhones(world);
  await share(a);
  endPairing(b.runtime, idOnB);
  await pass();
  await pairPhones(a, b);
  await restart(a);
  expect([contactOf(a).myShare, noticesOf(a)]).toEqual([null, ['shareEnded: Ben']]);
  await share(a);
  expect(noticesOf(a)).toEqual([]);
});

test('a sharer whose phone is in a pocket hears of it by notification', async () => {
  const { a, b, idOnB } = await pairedPhones(world);
  await share(a);
  a.setInFront(false);
  endPairing(b.runtime, idOnB);
  await rest(a, MINUTE_MS);
  await restart(a);
  expect(a.os.notifications).toMatchObject([
    { title: 'Your share has stopped', body: expect.stringContaining('Ben') },
  ]);
  acknowledgeNotices(a.runtime);
  await pass(5 * SECOND_MS);
  expect(a.os.tray.size).toBe(0);
});

test('a second try, after a cancellation that never arrived, leaves one contact and no notice', async () => {
  const [a, b] = [await world.phone(), await world.phone()];
  loseRelays(b, ({ type }) => type === 'unpair');
  await scanCode(b, await showCode(a));
  confirmPairing(a.runtime, 'Ben');
  leavePairing(b.runtime);
  await pairPhones(a, b);
  await pass(11 * MINUTE_MS);
  expect([a.state().contacts.pairings.length, noticesOf(a)]).toEqual([1, []]);
});
