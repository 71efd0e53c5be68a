import { DAY_MS, destination, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { pairPhones } from '../../../../test/pairPhones';
import { HOME, pass, setUpWorld } from '../../../../test/world';
import { resetApp } from '../../resetApp';
import { acknowledgeNotices, endPairing, stopSharing } from '../commands';
import { selectContactsNeedLink, selectNoticeNicknames, selectIsSharing } from '../selectors';
import { contactOf, contactsOf, moveTo, pairedPhones, relayed, restart, share } from './helpers';

const world = setUpWorld();

async function sharing() {
  const phones = await pairedPhones(world);
  await share(phones.a);
  expect(contactOf(phones.b).theirFix).not.toBeNull();
  return phones;
}

function restartServer() {
  world.server.stop();
  world.server.start();
}

describe.each([
  ['Stop', stopSharing, (b) => contactOf(b)?.theirFix === null],
  ['End Pairing', endPairing, (b) => contactsOf(b).length === 0],
])('%s', (_, end, hasHeard) => {
  test.each(['down', 'silent'] as const)(
    'holds at once with the network %s, and arrives later',
    async (network) => {
      const { a, b, idOnA } = await sharing();
      a.setNetwork(network);
      end(a.runtime, idOnA);
      expect(selectIsSharing(a.state())).toBe(false);
      await moveTo(a, destination(HOME, 0, 500));
      a.kill();
      await a.load();
      await pass(5 * MINUTE_MS);
      expect(hasHeard(b)).toBe(false);

      a.setNetwork('up');
      await pass();
      expect(hasHeard(b)).toBe(true);
      expect(relayed(world, 'fix')).toHaveLength(1);
    },
  );

  test('reaches a contact who was away while the server restarted', async () => {
    const { a, b, idOnA } = await sharing();
    b.setNetwork('down');
    end(a.runtime, idOnA);
    await pass(MINUTE_MS);
    restartServer();
    await pass(MINUTE_MS);
    a.kill();
    b.setNetwork('up');
    await pass();
    expect(hasHeard(b)).toBe(true);
  });

  test('holds while the key is unreadable, and is sealed once it can be read', async () => {
    const { a, b, idOnA } = await sharing();
    a.os.secureStorage.failReads = true;
    await restart(a);
    end(a.runtime, idOnA);
    await pass(MINUTE_MS);
    expect([selectIsSharing(a.state()), hasHeard(b)]).toEqual([false, false]);
    a.os.secureStorage.failReads = false;
    await pass(5 * SECOND_MS);
    expect(hasHeard(b)).toBe(true);
  });

  test('goes out when storage is full, and is saved as soon as it can be', async () => {
    const { a, b, idOnA } = await sharing();
    a.os.storage.failWrites = true;
    end(a.runtime, idOnA);
    await pass(MINUTE_MS);
    expect(hasHeard(b)).toBe(true);
    a.os.storage.failWrites = false;
    await pass(5 * SECOND_MS);
    a.kill();
    await a.load();
    expect(selectIsSharing(a.state())).toBe(false);
  });

  test('stays in force when the app is ended before storage works again', async () => {
    const { a, b, idOnA } = await sharing();
    a.os.storage.failWrites = true;
    a.setNetwork('down');
    stopSharing(a.runtime, idOnA);
    await pass(SECOND_MS);
    await share(a);
    end(a.runtime, idOnA);
    await pass();
    a.kill();
    Object.assign(a.os, { network: 'up' }).storage.failWrites = false;
    await a.load();
    await moveTo(a, destination(HOME, 0, 500));
    expect([selectIsSharing(a.state()), hasHeard(b), relayed(world, 'fix').length]).toEqual([false, true, 1]);
    expect([...a.os.secureStorage.items.keys()]).toEqual(['identity']);
  });
});

test('a Stop that was saved late does not end a later share', async () => {
  const { a, idOnA } = await sharing();
  a.os.storage.failWrites = true;
  stopSharing(a.runtime, idOnA);
  a.setInFront(false);
  await pass(SECOND_MS);
  a.os.storage.failWrites = false;
  await pass(MINUTE_MS);
  expect(a.state().device.saveFailed).toBe(false);
  a.setInFront(true);
  await share(a);
  await restart(a);
  expect(selectIsSharing(a.state())).toBe(true);
});

test('End Pairing stops both directions, and the contact is told once, until they have seen it', async () => {
  const { a, b, idOnA } = await sharing();
  await share(b);
  const [{ peerPublicKey }] = a.state().contacts.pairings;
  endPairing(a.runtime, idOnA);
  await pass();
  const fixes = relayed(world, 'fix').length;
  for (const phone of [a, b]) {
    await restart(phone);
    await moveTo(phone, destination(HOME, 0, 500));
    expect([contactsOf(phone), phone.os.task]).toEqual([[], null]);
  }
  expect(relayed(world, 'fix')).toHaveLength(fixes);
  expect([...a.os.storage.items.values()].join()).not.toContain(peerPublicKey);
  expect([a, b].map((phone) => selectNoticeNicknames(phone.state(), 'ended'))).toEqual([[], ['Ana']]);
  acknowledgeNotices(b.runtime);
  expect(selectNoticeNicknames(b.state(), 'ended')).toEqual([]);
});

test('a new share discards the kept stop', async () => {
  const { a, b, idOnA } = await sharing();
  stopSharing(a.runtime, idOnA);
  await pass();
  await share(a);
  await restart(a);
  await restart(b);
  expect(relayed(world, 'shareStop')).toHaveLength(1);
  expect(contactOf(b).theirFix).not.toBeNull();
});

test('a farewell is kept for 7 days, and does not end a later pairing of the same phones', async () => {
  const { a, b, idOnA } = await sharing();
  endPairing(a.runtime, idOnA);
  await pass();
  await pairPhones(a, b);
  const reopenAfter = async (ms) => {
    jest.setSystemTime(Date.now() + ms);
    await restart(a);
    return relayed(world, 'unpair').length;
  };
  expect(await reopenAfter(7 * DAY_MS - MINUTE_MS)).toBe(2);
  expect(await reopenAfter(MINUTE_MS)).toBe(2);
  await restart(b);
  expect(contactOf(b).state).toBe('active');
});

test('a pairing whose key the system has lost ends visibly, and does not go on looking shared', async () => {
  const { a } = await sharing();
  a.os.secureStorage.items.clear();
  await restart(a);
  expect([contactsOf(a), a.os.task]).toEqual([[], null]);
  expect(selectNoticeNicknames(a.state(), 'ended')).toEqual(['Ben']);
});

describe('Reset App', () => {
  test('tells every contact, even when it was done offline, and makes no new key for that', async () => {
    const { a, b } = await sharing();
    const c = await world.phone();
    await pairPhones(c, a, ['Cy', 'Ana']);
    a.setNetwork('down');
    await restart(a);
    await resetApp(a.runtime);
    expect(a.state().contacts).toMatchObject({ pairings: [], farewells: [{ draft: null }, { draft: null }] });
    expect([...a.os.storage.items.values()].join()).not.toMatch(/\\"(Ben|Cy)\\"/);

    await restart(a);
    expect([a.state().settings.ageConfirmed, selectContactsNeedLink(a.state())]).toEqual([false, true]);
    a.setNetwork('up');
    await pass();
    for (const phone of [b, c]) expect(selectNoticeNicknames(phone.state(), 'ended')).toEqual(['Ana']);
    expect(a.os.secureStorage.items.size).toBe(0);
  });

  test('leaves a phone that pairs with a new key', async () => {
    const { a, b } = await sharing();
    const [{ peerPublicKey }] = b.state().contacts.pairings;
    await resetApp(a.runtime);
    await a.subscribe();
    await pairPhones(a, b);
    expect(b.state().contacts.pairings[0].peerPublicKey).not.toBe(peerPublicKey);
  });

  test.each([
    ['fails', () => Promise.reject(new Error('locked'))],
    ['never answers', () => new Promise(() => {})],
  ])('finishes when reading the key %s', async (_, getItem: any) => {
    const { a } = await sharing();
    a.os.secureStorage.getItem = getItem;
    await restart(a);
    const reset = resetApp(a.runtime);
    await pass(3 * SECOND_MS);
    await reset;
    expect(a.state().contacts).toEqual({
      pairings: [],
      farewells: [],
      notices: [],
    });
  });
});
