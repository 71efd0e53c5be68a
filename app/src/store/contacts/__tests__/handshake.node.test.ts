import {
  channelIdOf,
  helloKeyOf,
  MINUTE_MS,
  parseOffer,
  SECOND_MS,
  sharedKeyOf,
  toText,
  unseal,
  type Offer,
} from '@cwm/core';
import { pairPhones, scanCode, showCode } from '../../../../test/pairPhones';
import { pass, setUpWorld } from '../../../../test/world';
import { resetApp } from '../../resetApp';
import { confirmPairing, endPairing, leavePairing, showOffer } from '../commands';
import { flowActions } from '../pairingFlowSlice';
import { selectNoticeNicknames } from '../selectors';
import { flowOf, loseRelays, pairedPhones, relayed, restart } from './helpers';

const world = setUpWorld();
const failed = (reason) => ({ step: 'failed', reason });
const twoPhones = async () => [await world.phone(), await world.phone()];

/** What someone who saw this QR code can read on its meeting channel. */
function overheard(code): any[] {
  const key = helloKeyOf((parseOffer(code) as Offer).offerId);
  return relayed(world, 'pair').flatMap((message) =>
    ([0, 1] as const).flatMap((side) => unseal(message, key, { ...message, side })?.body ?? []),
  );
}

describe('neither phone can steer the six digits', () => {
  test('a salt other than the one behind the QR code is refused', async () => {
    const [a, b] = await twoPhones();
    const code = await showCode(a);
    const [offer] = a.state().pairingFlow.offers;
    a.runtime.dispatch(flowActions.offerShown({ ...offer, salt: toText(new Uint8Array(16)) }));
    await scanCode(b, code);
    expect([flowOf(b), b.state().contacts.pairings]).toEqual([failed('foreign'), []]);
  });

  test('each code has a fresh salt, which stays secret until a scanner has spoken', async () => {
    const [a, b] = await twoPhones();
    const salts = new Set();
    for (let round = 0; round < 2; round++) {
      const code = await showCode(a);
      const [{ salt }] = a.state().pairingFlow.offers.slice(-1);
      expect([code.includes(salt), salts.has(salt)]).toEqual([false, false]);
      expect(overheard(code)).toEqual([]);
      await scanCode(b, code);
      expect(overheard(code).slice(0, 2)).toMatchObject([{ type: 'hello' }, { type: 'accept', salt }]);
      salts.add(salt);
      leavePairing(b.runtime);
    }
  });

  test('the same code and the same two keys give other digits with each scan', async () => {
    const [a, b] = await twoPhones();
    const code = await showCode(a);
    const [offer] = a.state().pairingFlow.offers;
    const digits = new Set();
    for (let round = 0; round < 3; round++) {
      await scanCode(b, code);
      expect(flowOf(b).step).toBe('comparing');
      digits.add(flowOf(b).safetyCode);
      leavePairing(b.runtime);
      await pass();
      world.server.stop();
      world.server.start();
      await restart(a);
      a.runtime.dispatch(flowActions.offerShown(offer));
      await pass(5 * SECOND_MS);
    }
    expect(digits.size).toBeGreaterThan(1);
  });
});

test('whoever saw the QR code and read the handshake still needs a secret key to name the channel', async () => {
  const [a, b] = await twoPhones();
  const code = await showCode(a);
  await scanCode(b, code);
  const [{ channelId }] = a.state().contacts.pairings;
  const { publicKey: showerKey, offerId } = parseOffer(code) as Offer;
  const [{ publicKey: scannerKey, nonce }] = overheard(code);
  const derivedBy = async ({ runtime, services }) => {
    const sharedKey = sharedKeyOf(showerKey, (await runtime.identity.get()).keyPair.secretKey);
    return channelIdOf({ showerKey, scannerKey, offerId, nonce }, sharedKey, services.crypto.sha256);
  };
  expect(await derivedBy(b)).toBe(channelId);
  expect(await derivedBy(await world.phone())).not.toBe(channelId);
  expect(JSON.stringify(overheard(code))).not.toContain(channelId);
});

describe.each(['confirmed', 'cancelled'])('a code that was used and %s says "expired" at once', (outcome) => {
  test.each([
    ['restarted', restart],
    ['in the background', (phone) => phone.setInFront(false)],
  ])('with the showing app %s, to a newcomer and to its first scanner', async (_, goAway) => {
    const [a, b] = await twoPhones();
    const code = await showCode(a);
    await scanCode(b, code);
    for (const phone of [a, b]) {
      if (outcome === 'confirmed') confirmPairing(phone.runtime, 'Kim');
      leavePairing(phone.runtime);
      await pass();
    }
    await goAway(a);
    await pass(4.9 * MINUTE_MS);
    for (const scanner of [await world.phone(), b]) {
      const before = scanner.state().contacts;
      await scanCode(scanner, code);
      expect([flowOf(scanner), scanner.state().contacts]).toEqual([failed('expired'), before]);
    }
  });
});

describe('a scanner that stops waiting leaves nobody showing digits', () => {
  test.each([
    ['leaves the screen', (phone) => leavePairing(phone.runtime)],
    ['gives up', () => pass(15 * SECOND_MS)],
    ['is restarted', restart],
  ])('when it %s', async (_, stopWaiting) => {
    const [a, b] = await twoPhones();
    loseRelays(a, () => true);
    await scanCode(b, await showCode(a));
    expect([flowOf(a).step, flowOf(b).step]).toEqual(['comparing', 'waiting']);
    await stopWaiting(b);
    await pass();
    expect(flowOf(a)).toEqual(failed('cancelled'));
    expect([a, b].flatMap((phone) => phone.state().contacts.pairings)).toEqual([]);
  });

  test('when its hello arrives only afterwards', async () => {
    const [a, b] = await twoPhones();
    const code = await showCode(a);
    a.setNetwork('down');
    await scanCode(b, code);
    leavePairing(b.runtime);
    await pass(SECOND_MS);
    a.setNetwork('up');
    await pass();
    expect(flowOf(a)).toEqual(failed('cancelled'));
  });
});

describe("a fault of the scanner's own link is not blamed on the other phone", () => {
  test.each(['join', 'relay'] as const)('the server refuses each %s', async (kind) => {
    const [a, b] = await twoPhones();
    b.os.refused = [kind];
    await scanCode(b, await showCode(a));
    await pass(15 * SECOND_MS);
    expect(flowOf(b)).toEqual(failed('busy'));
  });

  test('the network goes while it waits', async () => {
    const [a, b] = await twoPhones();
    loseRelays(a, () => true);
    await scanCode(b, await showCode(a));
    b.setNetwork('down');
    await pass(15 * SECOND_MS);
    expect(flowOf(b)).toEqual(failed('offline'));
  });
});

test('no code is shown while the server refuses the channels', async () => {
  const { a } = await pairedPhones(world);
  a.os.refused = ['join'];
  a.setNetwork('up');
  void showOffer(a.runtime);
  await pass();
  expect(flowOf(a)).toEqual(failed('busy'));
});

describe('a new pairing takes away the notice about the earlier one, and no other', () => {
  test('that was ended, even under another nickname and after a restart', async () => {
    const { a, b, idOnB } = await pairedPhones(world);
    const c = await world.phone();
    endPairing(c.runtime, (await pairPhones(c, a, ['Cleo', 'Ana']))[0]);
    endPairing(b.runtime, idOnB);
    await pass();
    await restart(a);
    expect(selectNoticeNicknames(a.state(), 'ended')).toEqual(['Cleo', 'Ben']);
    await pairPhones(a, b, ['Ana', 'Benji']);
    expect(selectNoticeNicknames(a.state(), 'ended')).toEqual(['Cleo']);
  });

  test('that Reset App ended, although the key is new', async () => {
    const { a, b } = await pairedPhones(world);
    await resetApp(b.runtime);
    await b.subscribe();
    await pass();
    expect(selectNoticeNicknames(a.state(), 'ended')).toEqual(['Ben']);
    await pairPhones(a, b);
    expect(selectNoticeNicknames(a.state(), 'ended')).toEqual([]);
  });

  test('that was never confirmed', async () => {
    const [a, b] = await twoPhones();
    await scanCode(b, await showCode(a));
    confirmPairing(a.runtime, 'Benji');
    leavePairing(b.runtime);
    await pass();
    expect(selectNoticeNicknames(a.state(), 'unconfirmed')).toEqual(['Benji']);
    await pairPhones(a, b);
    expect(selectNoticeNicknames(a.state(), 'unconfirmed')).toEqual([]);
  });
});
