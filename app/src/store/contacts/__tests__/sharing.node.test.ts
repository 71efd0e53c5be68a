import {
  destination,
  distanceM,
  HOUR_MS,
  MINUTE_MS,
  offsetPosition,
  PrecisePosition,
  SECOND_MS,
} from '@cwm/core';
import { pairPhones, scanCode, showCode } from '../../../../test/pairPhones';
import { HOME, pass, rest, setUpWorld } from '../../../../test/world';
import { storeAnswered } from '../../account/entitlementSlice';
import { startSharing, stopSharing } from '../commands';
import { isStale, selectContacts, selectIsSharing } from '../selectors';
import { contactOf, flowOf, lettersTo, moveTo, pairedPhones, relayed, restart, share } from './helpers';

const world = setUpWorld();
const north = (metres) => destination(HOME, 0, metres);
const fixesSent = () => relayed(world, 'fix').length;
const expectNear = (fix, place) => expect(distanceM(fix, place)).toBeLessThanOrEqual(50);

describe('a running share', () => {
  test('shows an offset position, the same at the same place', async () => {
    const { a, b } = await pairedPhones(world);
    expect(await share(a, HOUR_MS)).toBe('started');
    const first = contactOf(b).theirFix!;
    expectNear(first, HOME);
    expect(distanceM(first, HOME)).toBeGreaterThan(0);
    expect(contactOf(a).myShare).toEqual({ endsAt: Date.now() + HOUR_MS, lastSentAt: Date.now() });

    await rest(a, MINUTE_MS);
    expect(contactOf(b).theirFix).toMatchObject({ lat: first.lat, lng: first.lng });
    expect(contactOf(b).theirFix!.at).toBeGreaterThan(first.at);
  });

  test("is offset by the phone's own secret, so a contact cannot undo it with theirs", async () => {
    const { a, b } = await pairedPhones(world);
    for (const [sharer, viewer] of [
      [a, b],
      [b, a],
    ]) {
      await share(sharer);
      const { secretKey } = (await sharer.runtime.identity.get()).keyPair;
      const { lat, lng } = offsetPosition(new PrecisePosition(HOME.lat, HOME.lng, 10, 0), secretKey);
      expect(contactOf(viewer).theirFix).toMatchObject({ lat, lng });
    }
    expect(distanceM(contactOf(a).theirFix!, contactOf(b).theirFix!)).toBeGreaterThan(0);
  });

  test('sends every 60 s, or after 50 m', async () => {
    const { a } = await pairedPhones(world);
    await share(a);
    await moveTo(a, north(49));
    await pass(59 * SECOND_MS);
    expect(fixesSent()).toBe(1);
    await pass(SECOND_MS);
    expect(fixesSent()).toBe(2);
    await moveTo(a, north(100));
    expect(fixesSent()).toBe(3);
  });

  test('goes one way, and to one contact: whoever does not share sends nothing', async () => {
    const { a, b } = await pairedPhones(world);
    const c = await world.phone();
    await pairPhones(b, c);
    await share(b);
    world.reportAt(0, 0);
    await moveTo(a, north(100));
    await rest(a, 3 * MINUTE_MS);
    expect((await lettersTo(b, world)).map(({ body }) => body.type)).toEqual(['confirm', 'confirm']);
    expect(new Set(relayed(world, 'fix').map(({ channelId }) => channelId)).size).toBe(1);
    expect([a, b, c].map((phone) => contactOf(phone).theirFix !== null)).toEqual([true, false, false]);
  });

  test.each([false, true])('goes on with the phone locked (cold start each time: %s)', async (isCold) => {
    const { a, b } = await pairedPhones(world);
    await share(a);
    a.setInFront(false);
    for (const metres of [60, 120, 180, 240]) {
      if (isCold) a.kill();
      await pass(30 * SECOND_MS);
      await moveTo(a, north(metres));
      expectNear(contactOf(b).theirFix, north(metres));
      expect(contactOf(b).theirFix!.at).toBe(Date.now());
    }
  });

  test.each([
    ['the network is silently dead', (phone) => phone.setNetwork('silent')],
    ['the position is lost', (phone) => (phone.os.accuracyM = 2000)],
  ])('when %s, the sharer sees when the last fix went', async (_, breakIt) => {
    const { a } = await pairedPhones(world);
    await share(a);
    const sentAt = Date.now();
    a.setInFront(false);
    breakIt(a);
    await rest(a, 5 * MINUTE_MS);
    expect(contactOf(a).myShare!.lastSentAt).toBe(sentAt);
  });

  test('after 20 minutes offline only the newest fix goes out, with its true age', async () => {
    const { a, b } = await pairedPhones(world);
    await share(a);
    a.setInFront(false);
    a.setNetwork('down');
    for (let minute = 1; minute <= 17; minute++) {
      await pass(MINUTE_MS);
      await moveTo(a, north(80 * minute));
    }
    const takenAt = Date.now();
    await pass(3 * MINUTE_MS);
    expect(isStale(contactOf(b).theirFix!, Date.now())).toBe(true);
    a.setNetwork('up');
    await pass(SECOND_MS);
    expect(fixesSent()).toBe(2);
    expectNear(contactOf(b).theirFix, north(80 * 17));
    expect(contactOf(b).theirFix!.at).toBe(takenAt);
    expect(isStale(contactOf(b).theirFix!, Date.now())).toBe(false);
  });

  test('does not give away where the user was long before it began', async () => {
    const { a } = await pairedPhones(world);
    a.os.accuracyM = 2000;
    await pass(10 * MINUTE_MS);
    await share(a);
    expect(fixesSent()).toBe(0);
    expect(contactOf(a).myShare!.lastSentAt).toBeNull();
  });

  test('carries on across a server restart', async () => {
    const { a, b } = await pairedPhones(world);
    await share(a);
    world.server.stop();
    await moveTo(a, north(300));
    world.server.start();
    await pass(5 * SECOND_MS);
    expectNear(contactOf(b).theirFix, north(300));
  });

  test('runs to its end after the subscription has lapsed, area alerts included', async () => {
    const { a, b } = await pairedPhones(world);
    await share(a, 15 * MINUTE_MS);
    a.setInFront(false);
    a.runtime.dispatch(storeAnswered({ entitlement: null, now: Date.now() }));
    world.reportAt(0, 2000);
    await rest(a, 5 * MINUTE_MS);
    await moveTo(a, north(2000));
    expectNear(contactOf(b).theirFix, north(2000));
    expect(b.os.notifications).toHaveLength(1);
    await rest(a, 10 * MINUTE_MS);
    expect([a.state().entitlement.status, a.os.task, contactOf(b).theirFix]).toEqual([
      'inactive',
      null,
      null,
    ]);
  });

  test('gives the screens the same list until something changes', async () => {
    const { a } = await pairedPhones(world);
    const before = selectContacts(a.state());
    await rest(a, 2 * MINUTE_MS);
    expect(selectContacts(a.state())).toBe(before);
  });
});

describe('the end of a share', () => {
  test('after start, stop, start, stop and a walk, nothing has left', async () => {
    const { a, b, idOnA } = await pairedPhones(world);
    for (let round = 0; round < 2; round++) {
      await share(a);
      expect(contactOf(b).theirFix).not.toBeNull();
      stopSharing(a.runtime, idOnA);
    }
    await pass();
    const sent = world.sent('relay').length;
    for (let metres = 100; metres <= 500; metres += 100) {
      await moveTo(a, north(metres));
      await pass(MINUTE_MS);
    }
    expect(world.sent('relay')).toHaveLength(sent);
    expect([contactOf(b).theirFix, a.os.task]).toEqual([null, null]);
  });

  test('Stop overtakes a start that waits for the key, and a fix that waits for storage', async () => {
    const { a, idOnA } = await pairedPhones(world);
    void startSharing(a.runtime, idOnA, null);
    stopSharing(a.runtime, idOnA);
    await pass();
    expect([selectIsSharing(a.state()), fixesSent()]).toEqual([false, 0]);

    await share(a);
    void a.moveTo(north(500));
    stopSharing(a.runtime, idOnA);
    await pass(MINUTE_MS);
    expect(fixesSent()).toBe(1);
  });

  test('at its time a locked phone says so, then lets go of the link and the task', async () => {
    const { a } = await pairedPhones(world);
    await share(a, 15 * MINUTE_MS);
    a.setInFront(false);
    await rest(a, 15 * MINUTE_MS - SECOND_MS);
    expect(relayed(world, 'shareStop')).toHaveLength(0);
    await pass(SECOND_MS);
    expect(relayed(world, 'shareStop')).toHaveLength(1);
    expect([a.state().link.status, a.os.task]).toEqual(['idle', null]);
  });

  test('when the sharer sleeps past the end, the marker goes on time and no fix follows', async () => {
    const { a, b } = await pairedPhones(world);
    await share(a, 15 * MINUTE_MS);
    a.setInFront(false);
    a.kill();
    await pass(15 * MINUTE_MS - SECOND_MS);
    expect(contactOf(b).theirFix).not.toBeNull();
    await pass(SECOND_MS);
    expect(contactOf(b).theirFix).toBeNull();

    await pass(5 * MINUTE_MS);
    await moveTo(a, north(900));
    expect([fixesSent(), relayed(world, 'shareStop').length, a.os.task]).toEqual([1, 1, null]);
  });

  test('a process that was suspended past the end sends no fix on waking', async () => {
    const { a } = await pairedPhones(world);
    await share(a, 15 * MINUTE_MS);
    a.setInFront(false);
    jest.setSystemTime(Date.now() + 20 * MINUTE_MS);
    await moveTo(a, north(900));
    await pass(2 * SECOND_MS);
    expect([fixesSent(), selectIsSharing(a.state())]).toEqual([1, false]);
  });

  test('a fix that is fetched after its share has ended shows no marker, and still tells of its entry', async () => {
    const { a, b } = await pairedPhones(world);
    b.kill();
    world.reportAt(0, 0);
    await share(a, 15 * MINUTE_MS);
    await rest(a, 10 * MINUTE_MS);
    a.kill();
    await pass(6 * MINUTE_MS);
    await restart(b);
    expect(contactOf(b).theirFix).toBeNull();
    expect(b.os.notifications).toMatchObject([{ body: 'Fight · level 2 · at 22:00' }]);
  });
});

describe('a wrong clock', () => {
  test.each([2, -2])('%i hours off and then corrected, it changes nothing for the contact', async (hours) => {
    const { a, b } = await pairedPhones(world, { clockErrorMs: hours * HOUR_MS });
    await share(a, 15 * MINUTE_MS);
    const endsAt = Date.now() + 15 * MINUTE_MS;
    expect(contactOf(b).theirFix!.at).toBe(Date.now());

    await rest(a, MINUTE_MS);
    a.os.clockErrorMs = 0;
    for (const metres of [200, 400]) {
      await moveTo(a, north(metres));
      expectNear(contactOf(b).theirFix, north(metres));
      expect(contactOf(b).theirFix!.at).toBe(Date.now());
      await pass(MINUTE_MS);
    }
    expect(contactOf(a).myShare!.endsAt).toBe(endsAt);
  });

  test.each([2, -2])('a fresh code is not expired when a clock has just moved by %i hours', async (hours) => {
    const [a, b] = [await world.phone(), await world.phone()];
    a.os.clockErrorMs = hours * HOUR_MS;
    const code = await showCode(a);
    b.os.clockErrorMs = -hours * HOUR_MS;
    await scanCode(b, code);
    expect(flowOf(b).step).toBe('comparing');
  });

  test('a share begun offline by a clock that is ahead does not run hours too long', async () => {
    const { a } = await pairedPhones(world);
    a.setNetwork('down');
    a.os.clockErrorMs = 2 * HOUR_MS;
    await share(a, 15 * MINUTE_MS);
    a.setNetwork('up');
    await pass();
    expect(contactOf(a).myShare!.endsAt).toBe(Date.now() + 15 * MINUTE_MS);
  });
});

describe('in a pocket', () => {
  test.each([
    ['the network goes', (phone) => phone.setNetwork('down')],
    ['only poor fixes come', (phone) => (phone.os.accuracyM = 800)],
  ])('a notice falls due within 10 minutes when %s, and is taken back at Stop', async (_, breakDown) => {
    const { a, idOnA } = await pairedPhones(world);
    await share(a);
    a.setInFront(false);
    await rest(a, 20 * MINUTE_MS);
    expect(a.os.watchdogs.sharing.firesAt - Date.now()).toBeGreaterThanOrEqual(8 * MINUTE_MS);
    breakDown(a);
    await rest(a, 11 * MINUTE_MS);
    expect(a.os.watchdogs.sharing.title).toBe('Your location is not going out');
    expect(a.os.watchdogs.sharing.firesAt).toBeLessThanOrEqual(Date.now());
    stopSharing(a.runtime, idOnA);
    await pass();
    expect(a.os.watchdogs).toEqual({});
  });

  test('no such notice is left for after the share’s end', async () => {
    const { a } = await pairedPhones(world);
    await share(a, 15 * MINUTE_MS);
    await rest(a, 6 * MINUTE_MS);
    expect(a.os.watchdogs).toEqual({});
  });

  test('the system’s notice does not say "You are sharing" after a share has ended there', async () => {
    const { a } = await pairedPhones(world);
    await share(a, 15 * MINUTE_MS);
    expect(a.os.task.notice.title).toBe('Location sharing');
    a.choose({ alertsOn: true });
    await pass();
    a.setInFront(false);
    await rest(a, 16 * MINUTE_MS);
    expect(a.os.task.notice.title).toBe('Approach alerts are on');
    a.setInFront(true);
    await pass();
    expect(a.os.task.accuracy).toBe('balanced');
  });
});
