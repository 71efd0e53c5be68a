import { areaCentre, cellOf, destination, MINUTE_MS, sharedKeyOf, toText } from '@cwm/core';
import { base64 } from '@scure/base';
import { findPlaces, readRecord } from '../../../../test/findPlaces';
import { pairPhones } from '../../../../test/pairPhones';
import { HOME, pass, rest, setUpWorld } from '../../../../test/world';
import { endPairing, stopSharing } from '../commands';
import {
  contactOf,
  handTo,
  lettersTo,
  loseRelays,
  moveTo,
  pairedPhones,
  relayed,
  restart,
  share,
} from './helpers';

const world = setUpWorld();
const north = (metres) => destination(HOME, 0, metres);
const lastOf = (type) => relayed(world, type).at(-1);

/** Keeps back what the phone relays during `action`, for a test to hand over as it likes. */
async function intercept(phone, action) {
  const kept: any[] = [];
  const mend = loseRelays(phone, (message) => kept.push(message) > 0);
  await action();
  await pass();
  mend();
  return kept;
}

describe('a relay that misbehaves changes nothing', () => {
  test('when fixes arrive as 8, 7, 8, the marker stays at 8', async () => {
    const { a, b } = await pairedPhones(world);
    await share(a);
    const [seventh] = await intercept(a, () => moveTo(a, north(700)));
    const [eighth] = await intercept(a, () => moveTo(a, north(1400)));
    const before = b.state().contacts;
    await handTo(b, world, eighth);
    const after = b.state().contacts;
    expect(after).not.toEqual(before);
    await handTo(b, world, seventh, eighth, seventh);
    expect(b.state().contacts).toBe(after);
  });

  test('an old fix does not undo a stop, nor an old stop a new share, even after a restart', async () => {
    const { a, b, idOnA } = await pairedPhones(world);
    await share(a);
    stopSharing(a.runtime, idOnA);
    await pass();
    await restart(b);
    await handTo(b, world, lastOf('fix'));
    expect(contactOf(b).theirFix).toBeNull();
    await share(a);
    await handTo(b, world, lastOf('shareStop'));
    expect(contactOf(b).theirFix).not.toBeNull();
  });

  test("one's own letters, bounced back", async () => {
    const { a, idOnA } = await pairedPhones(world);
    await share(a);
    const before = a.state().contacts;
    await handTo(a, world, lastOf('fix'));
    expect(a.state().contacts).toBe(before);
    expect(contactOf(a)).toMatchObject({ pairingId: idOnA, theirFix: null });
  });

  test('an altered box is dropped, and an altered outside is not believed', async () => {
    const { a, b } = await pairedPhones(world);
    const [fix] = await intercept(a, () => share(a));
    const bytes = base64.decode(fix.ciphertext);
    bytes[40] ^= 1;
    const before = b.state().contacts;
    await handTo(b, world, { ...fix, ciphertext: base64.encode(bytes) }, { ...fix, nonce: 'AAAA' });
    expect(b.state().contacts).toBe(before);
    await handTo(b, world, { ...fix, type: 'unpair', sentAt: 0 });
    expect(contactOf(b).theirFix).toMatchObject({ at: Date.now() });
  });

  test('letters of an earlier pairing of the same phones, moved to the new channel', async () => {
    const { a, b, idOnA } = await pairedPhones(world);
    await share(a);
    await rest(a, 3 * MINUTE_MS);
    endPairing(a.runtime, idOnA);
    await pass();
    await pairPhones(a, b);
    const before = b.state().contacts;
    await handTo(b, world, lastOf('fix'), lastOf('unpair'));
    expect(b.state().contacts).toBe(before);
  });
});

describe('the counter', () => {
  test('is in storage before its letter leaves', async () => {
    const { a, b, idOnA } = await pairedPhones(world);
    const stored: number[] = [];
    loseRelays(a, () => {
      const { contacts } = JSON.parse(a.os.storage.items.get('persist:user')!);
      return !stored.push(JSON.parse(contacts).pairings[0].counter);
    });
    await share(a);
    await moveTo(a, north(100));
    stopSharing(a.runtime, idOnA);
    await pass();
    expect(stored).toHaveLength(3);
    expect((await lettersTo(b, world)).slice(-3).map(({ counter }) => counter)).toEqual(stored);
  });

  test('holds a fix back while it cannot be saved', async () => {
    const { a, b } = await pairedPhones(world);
    a.os.storage.failWrites = true;
    await share(a);
    await rest(a, 2 * MINUTE_MS);
    expect(relayed(world, 'fix')).toEqual([]);
    a.os.storage.failWrites = false;
    await rest(a, MINUTE_MS);
    expect(contactOf(b).theirFix).not.toBeNull();
  });
});

test('from pairing to unpairing, no frame or write gives away a position, a name or a secret', async () => {
  const areaId = world.reportAt(0, 2000);
  const [a, b] = [await world.phone(), await world.phone({ contactAlertsOn: true })];
  const [idOnA] = await pairPhones(a, b, ['Anastasia', 'Benedikt']);
  const { secretKey } = (await a.runtime.identity.get()).keyPair;
  const secrets = [secretKey, sharedKeyOf(a.state().contacts.pairings[0].peerPublicKey, secretKey)];
  const places = [HOME, north(700), destination(areaCentre(a.state().areas[0]), 45, 150)];
  const offsetPlaces: any[] = [];
  await share(a);
  for (const place of places) {
    await moveTo(a, place);
    await rest(a, MINUTE_MS);
    offsetPlaces.push(contactOf(b).theirFix);
  }
  const { contacts, pairingFlow } = a.state();
  stopSharing(a.runtime, idOnA);
  await pass();
  endPairing(a.runtime, idOnA);
  await pass(MINUTE_MS);
  expect(b.os.notifications).toHaveLength(1);

  const frames = world.server.frames.filter(({ from }) => from === 'app').map(({ text }) => text);
  const boxes = world.sent('relay').map(({ ciphertext }) => Buffer.from(ciphertext, 'base64'));
  const wire = [...frames, ...boxes.map((box) => box.toString('latin1'))].join();
  // The area cache holds the public list of areas, and the next line shows that nothing else is in it.
  const cache = a.os.storage.writes.filter(({ key }) => key === 'persist:areas');
  expect(
    findPlaces(
      cache.map(({ value }) => readRecord(value)),
      a.state().areas,
    ),
  ).toEqual([]);
  const written = [...a.os.storage.writes, ...a.os.secureStorage.writes].filter(
    (write) => !cache.includes(write),
  );

  const digits = (degrees) => String(degrees).slice(0, String(degrees).indexOf('.') + 3);
  const traces = [...places, ...offsetPlaces].flatMap(({ lat, lng }) => [
    digits(lat),
    digits(lng),
    cellOf({ lat, lng }),
  ]);
  for (const trace of [...traces, areaId, a.state().areas[0].cellId]) {
    expect(wire).not.toContain(trace);
    expect(written.map(({ value }) => value).join()).not.toContain(trace);
  }
  expect(wire).not.toMatch(/Anastasia|Benedikt|areaEnter|fight/);
  const inStore = JSON.stringify([contacts, pairingFlow, a.os.storage.writes]);
  for (const secret of secrets.flatMap((bytes) => [toText(bytes), base64.encode(bytes)]))
    expect(inStore + wire).not.toContain(secret);

  expect(new Set(world.sent('relay').map(({ type }) => type)).size).toBe(5);
  expect(new Set(boxes.map((box) => box.length))).toEqual(new Set([528]));
});
