import {
  DAY_MS,
  destination,
  formatOffer,
  HOUR_MS,
  MAX_PAIRINGS,
  MINUTE_MS,
  parseOffer,
  SECOND_MS,
  toText,
  type Offer,
} from '@cwm/core';
import { pairPhones, scanCode, showCode } from '../../../../test/pairPhones';
import { HOME, pass, setUpWorld } from '../../../../test/world';
import { confirmPairing, endPairing, leavePairing, renameContact, scanOffer, showOffer } from '../commands';
import { contactActions } from '../contactsSlice';
import { selectContactsNeedLink, selectNoticeNicknames } from '../selectors';
import {
  contactOf,
  contactsOf,
  flowOf,
  loseRelays,
  moveTo,
  pairedPhones,
  relayed,
  restart,
  share,
} from './helpers';

const world = setUpWorld();
const failed = (reason) => ({ step: 'failed', reason });
const twoPhones = async () => [await world.phone(), await world.phone()];

async function comparing() {
  const [a, b] = await twoPhones();
  const code = await showCode(a);
  await scanCode(b, code);
  return { a, b, code };
}

describe('the handshake', () => {
  test('both phones show one code, and the pairing is active only after both confirm', async () => {
    const { a, b } = await comparing();
    const { safetyCode } = flowOf(a);
    expect(safetyCode).toMatch(/^\d{6}$/);
    expect(flowOf(b)).toEqual({ step: 'comparing', safetyCode });
    expect(contactsOf(a)).toEqual([]);

    confirmPairing(a.runtime, '  Ben ');
    await pass(MINUTE_MS);
    expect(flowOf(a)).toEqual({ step: 'idle' });
    expect(contactsOf(a)).toMatchObject([{ nickname: 'Ben', state: 'pending' }]);
    expect(contactsOf(b)).toEqual([]);

    confirmPairing(b.runtime, 'Ana');
    await pass();
    expect(contactsOf(a)).toMatchObject([{ state: 'active', safetyCode, myShare: null, theirFix: null }]);
    expect(contactsOf(b)).toMatchObject([{ state: 'active', safetyCode, nickname: 'Ana' }]);
    const confirmations = relayed(world, 'pairConfirm').length;
    await pass(MINUTE_MS);
    expect(relayed(world, 'pairConfirm')).toHaveLength(confirmations);
  });

  test('the server sees neither the offer id nor a public key', async () => {
    const { a, code } = await comparing();
    const { offerId, publicKey } = parseOffer(code) as Offer;
    const wire = JSON.stringify(world.server.frames);
    for (const secret of [offerId, publicKey, a.state().contacts.pairings[0].peerPublicKey])
      expect(wire).not.toContain(secret);
  });

  test('one scan that fires five callbacks makes one pairing and no failure', async () => {
    const [a, b] = await twoPhones();
    const code = await showCode(a);
    const steps = new Set();
    b.runtime.store.subscribe(() => steps.add(flowOf(b).step));
    for (let i = 0; i < 3; i++) void scanOffer(b.runtime, code);
    await scanCode(b, code);
    await scanCode(b, code);
    expect([...steps]).toEqual(['waiting', 'comparing']);
    expect([a, b].map((phone) => phone.state().contacts.pairings.length)).toEqual([1, 1]);
  });

  test('of two scanners at once, the first is taken and the second hears "expired"', async () => {
    const [a, b] = await twoPhones();
    const c = await world.phone();
    const code = await showCode(a);
    void scanOffer(b.runtime, code);
    await scanCode(c, code);
    expect(flowOf(a).step).toBe('comparing');
    expect(flowOf(b)).toEqual(flowOf(a));
    expect(flowOf(c)).toEqual(failed('expired'));
  });

  test.each(['confirmed', 'cancelled'])('a used code stays expired after it was %s', async (outcome) => {
    const { a, b, code } = await comparing();
    for (const phone of [a, b]) {
      if (outcome === 'confirmed') confirmPairing(phone.runtime, 'Kim');
      leavePairing(phone.runtime);
    }
    await pass(4 * MINUTE_MS);
    for (const scanner of [await world.phone(), b]) {
      await scanCode(scanner, code);
      expect(flowOf(scanner)).toEqual(failed('expired'));
    }
    expect(flowOf(a)).toEqual({ step: 'idle' });
  });

  test('a lost answer is given again, with the same code', async () => {
    const [a, b] = await twoPhones();
    const mend = loseRelays(a, () => true);
    await scanCode(b, await showCode(a));
    expect(flowOf(b).step).toBe('waiting');
    mend();
    await pass(3 * SECOND_MS);
    expect(flowOf(b)).toEqual({ step: 'comparing', safetyCode: flowOf(a).safetyCode });
  });

  test('pairing the same phones again leaves one contact, on a new channel', async () => {
    const { a, b } = await pairedPhones(world);
    const [{ channelId }] = a.state().contacts.pairings;
    await pairPhones(b, a, ['Benji', 'Annie']);
    expect(contactsOf(a)).toMatchObject([{ nickname: 'Benji' }]);
    expect(contactsOf(b)).toMatchObject([{ nickname: 'Annie' }]);
    expect(a.state().contacts.pairings[0].channelId).not.toBe(channelId);
  });

  test('a nickname can be changed, and survives a restart', async () => {
    const { a, idOnA } = await pairedPhones(world);
    renameContact(a.runtime, idOnA, ' 👩‍👩‍👧 Мама ');
    expect(() => renameContact(a.runtime, idOnA, ' ')).toThrow('empty');
    await restart(a);
    expect(contactOf(a).nickname).toBe('👩‍👩‍👧 Мама');
  });
});

describe('a scan that fails says why', () => {
  test("someone else's code, one's own, and other versions", async () => {
    const a = await world.phone();
    const code = await showCode(a);
    const weakKey = formatOffer({ ...(parseOffer(code) as Offer), publicKey: toText(new Uint8Array(32)) });
    for (const [text, reason] of [
      ['a café menu', 'foreign'],
      [weakKey, 'foreign'],
      [code, 'own'],
      [code.replace(':2:', ':1:'), 'olderVersion'],
      [code.replace(':2:', ':3:'), 'newerVersion'],
    ]) {
      await scanCode(a, text);
      expect(flowOf(a)).toEqual(failed(reason));
    }
    expect(world.sent('relay')).toEqual([]);
  });

  test('both phones judge expiry', async () => {
    const [a, b] = await twoPhones();
    const code = await showCode(a);
    await pass(5 * MINUTE_MS);
    await scanCode(b, code);
    expect(flowOf(b)).toEqual(failed('expired'));
    expect(world.sent('relay')).toEqual([]);

    await scanCode(b, formatOffer({ ...(parseOffer(code) as Offer), expiresAt: Date.now() + HOUR_MS }));
    expect(flowOf(b)).toEqual(failed('expired'));
    expect(flowOf(a).step).toBe('showing');
  });

  test('a phone that does not answer in time does not take the scanner later', async () => {
    const [a, b] = await twoPhones();
    const code = await showCode(a);
    a.setNetwork('down');
    await scanCode(b, code);
    await pass(15 * SECOND_MS);
    expect(flowOf(b)).toEqual(failed('noAnswer'));
    a.setNetwork('up');
    await pass(SECOND_MS);
    expect(flowOf(a).step).toBe('showing');
    await scanCode(b, code);
    expect(flowOf(b).step).toBe('comparing');
  });

  test('a code that was left unused pairs nobody', async () => {
    const [a, b] = await twoPhones();
    const code = await showCode(a);
    leavePairing(a.runtime);
    await scanCode(b, code);
    await pass(15 * SECOND_MS);
    expect([flowOf(a), flowOf(b)]).toEqual([{ step: 'idle' }, failed('noAnswer')]);
    expect(selectContactsNeedLink(a.state())).toBe(false);
  });

  test.each(['down', 'silent'] as const)('the network is %s', async (network) => {
    const [a, b] = await twoPhones();
    const code = await showCode(a);
    for (const phone of [a, b]) phone.setNetwork(network);
    void showOffer(a.runtime);
    await scanCode(b, code);
    await pass(6 * SECOND_MS);
    expect([flowOf(a), flowOf(b)]).toEqual([failed('offline'), failed('offline')]);
  });

  test('the phone holds as many contacts as it can', async () => {
    const { a, b, idOnA } = await pairedPhones(world);
    const [model] = a.state().contacts.pairings;
    a.runtime.together(() => {
      for (let i = 1; i < MAX_PAIRINGS; i++) {
        const id = String(i).padStart(64, '0');
        a.runtime.dispatch(contactActions.comparisonBegan({ ...model, pairingId: id, channelId: id }));
        confirmPairing(a.runtime, id.slice(-2));
      }
    });
    await scanCode(a, await showCode(b));
    expect(flowOf(a)).toEqual(failed('tooMany'));
    endPairing(a.runtime, idOnA);
    await expect(showCode(a)).resolves.toMatch(/^cwm-pair:/);
  });

  test('an unreadable key means "try again later", and never a new identity', async () => {
    const { a, b } = await pairedPhones(world);
    a.os.secureStorage.failReads = true;
    await restart(a);
    await showOffer(a.runtime);
    expect(flowOf(a)).toEqual(failed('keyUnavailable'));
    await scanCode(a, await showCode(b));
    expect(flowOf(a)).toEqual(failed('keyUnavailable'));
    expect(await share(a)).toBe('keyUnavailable');
    await share(b);
    expect(contactOf(a)).toMatchObject({ myShare: null, theirFix: null });

    a.os.secureStorage.failReads = false;
    await pass(5 * SECOND_MS);
    expect(contactOf(a).theirFix).not.toBeNull();
    expect(a.os.secureStorage.writes).toHaveLength(1);
  });
});

describe('confirming', () => {
  test('leaving a comparison cancels it on both phones', async () => {
    const { a, b } = await comparing();
    leavePairing(b.runtime);
    await pass();
    expect([flowOf(a), flowOf(b)]).toEqual([failed('cancelled'), { step: 'idle' }]);
    await pass(10 * MINUTE_MS);
    for (const phone of [a, b]) expect(selectContactsNeedLink(phone.state())).toBe(false);
  });

  test('closing the app cancels it too, and whoever had confirmed is told', async () => {
    const { a, b } = await comparing();
    confirmPairing(a.runtime, 'Ben');
    await restart(b);
    expect([contactsOf(a), b.state().contacts.pairings]).toEqual([[], []]);
    expect(selectNoticeNicknames(a.state(), 'unconfirmed')).toEqual(['Ben']);
  });

  test('leaving before the code is ready shows none', async () => {
    const a = await world.phone();
    void showOffer(a.runtime);
    leavePairing(a.runtime);
    await pass();
    expect(flowOf(a)).toEqual({ step: 'idle' });
  });

  test.each([
    ['the first', [0]],
    ['the second', [1]],
    ['each', [0, 1]],
  ])('when %s confirmation is lost, it is sent again until answered', async (_, losers) => {
    const { a, b } = await comparing();
    const mends = losers.map((index) => loseRelays([a, b][index], () => true));
    for (const phone of [a, b]) {
      confirmPairing(phone.runtime, 'Kim');
      await pass(MINUTE_MS);
    }
    for (const index of losers) expect(contactOf([b, a][index]).state).toBe('pending');
    mends.forEach((mend) => mend());
    await pass(10 * SECOND_MS);
    expect([contactOf(a).state, contactOf(b).state]).toEqual(['active', 'active']);
  });

  test('a confirmation outlasts a restart of the app and of the server', async () => {
    const { a, b } = await comparing();
    b.setNetwork('down');
    confirmPairing(a.runtime, 'Ben');
    confirmPairing(b.runtime, 'Ana');
    await restart(b);
    world.server.stop();
    world.server.start();
    b.setNetwork('up');
    await pass(5 * SECOND_MS);
    expect([contactOf(a).state, contactOf(b).state]).toEqual(['active', 'active']);
  });

  test('a pending pairing goes after 10 minutes', async () => {
    const { a, b } = await comparing();
    confirmPairing(a.runtime, 'Ben');
    await pass(10 * MINUTE_MS - SECOND_MS);
    expect(contactOf(a).state).toBe('pending');
    await pass(SECOND_MS);
    expect(contactsOf(a)).toEqual([]);
    expect(flowOf(b)).toEqual(failed('timedOut'));
    expect(selectNoticeNicknames(a.state(), 'unconfirmed')).toEqual(['Ben']);
  });

  test.each([false, true])(
    'whoever confirmed first may pocket the phone for hours (app ended: %s)',
    async (isEnded) => {
      const { a, b } = await comparing();
      confirmPairing(a.runtime, 'Ben');
      await pass(SECOND_MS);
      a.setInFront(false);
      await pass(MINUTE_MS);
      confirmPairing(b.runtime, 'Ana');
      await pass(SECOND_MS);
      b.setInFront(false);
      await pass(3 * HOUR_MS);
      if (isEnded) await restart(a);
      for (const phone of [a, b]) phone.setInFront(true);
      await pass(SECOND_MS);
      expect([contactOf(a).state, contactOf(b).state]).toEqual(['active', 'active']);
    },
  );

  test('offline, a pending pairing waits only as long as the relay could hold the answer', async () => {
    const { a } = await comparing();
    confirmPairing(a.runtime, 'Ben');
    a.setNetwork('down');
    await pass(11 * MINUTE_MS);
    expect(contactOf(a).state).toBe('pending');
    a.kill();
    jest.setSystemTime(Date.now() + DAY_MS);
    await a.load();
    await pass();
    expect([contactsOf(a), selectNoticeNicknames(a.state(), 'unconfirmed')]).toEqual([[], ['Ben']]);
  });
});

describe('pairing with the same phone again', () => {
  /** Ana shares with Ben, they scan a new code, and she has confirmed it. */
  async function halfWay() {
    const { a, b } = await pairedPhones(world);
    await share(a, HOUR_MS);
    await scanCode(b, await showCode(a));
    confirmPairing(a.runtime, 'Benji');
    await pass();
    return { a, b };
  }

  test.each(['confirmation', 'unpair'])('keeps a running share, when the %s arrives first', async (first) => {
    const { a, b } = await halfWay();
    const { endsAt } = contactOf(a).myShare!;
    const mend = loseRelays(b, ({ type }) => first === 'unpair' && type === 'pairConfirm');
    confirmPairing(b.runtime, 'Ana');
    await pass();
    mend();
    await pass(10 * SECOND_MS);
    await moveTo(a, destination(HOME, 0, 500));
    expect(contactsOf(a)).toMatchObject([{ nickname: 'Benji', state: 'active', myShare: { endsAt } }]);
    expect(contactsOf(b)).toMatchObject([{ theirFix: { at: Date.now() } }]);
    expect([a, b].flatMap((phone) => selectNoticeNicknames(phone.state(), 'ended'))).toEqual([]);
  });

  test('keeps an area entry that had not gone out yet', async () => {
    const { a, b } = await halfWay();
    world.reportAt(0, 0);
    await pass();
    confirmPairing(b.runtime, 'Ana');
    await pass(2 * MINUTE_MS);
    expect([a, b].map((phone) => phone.os.notifications.length)).toEqual([0, 1]);
  });

  test('keeps the earlier pairing when the new one times out while one phone is offline', async () => {
    const { a, b } = await pairedPhones(world);
    await share(a);
    await scanCode(b, await showCode(a));
    a.setNetwork('down');
    for (const phone of [a, b]) confirmPairing(phone.runtime, 'New');
    await pass(11 * MINUTE_MS);
    a.setNetwork('up');
    await pass(SECOND_MS);
    expect([contactsOf(a), contactsOf(b)]).toMatchObject([
      [{ nickname: 'Ben', myShare: { endsAt: null } }],
      [{ nickname: 'Ana' }],
    ]);
  });

  test('leaves nobody sharing into a dead channel when the new pairing fails on one phone', async () => {
    const { a, b } = await halfWay();
    loseRelays(b, ({ type }) => type === 'pairConfirm');
    confirmPairing(b.runtime, 'Ana');
    await pass(10 * MINUTE_MS + SECOND_MS);
    expect([contactsOf(a), contactsOf(b), selectNoticeNicknames(a.state(), 'unconfirmed')]).toEqual([
      [],
      [],
      ['Benji'],
    ]);
  });
});
