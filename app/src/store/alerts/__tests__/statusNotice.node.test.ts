import { destination, HOUR_MS, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { HOME, pass, rest, restart, setUpWorld } from '../../../../test/world';
import { watchdogNoticeId } from '../../../services/watchdogNoticeId';
import { selectIsDozing } from '../../needs';

const world = setUpWorld();
const NOT_WORKING = 'Approach alerts are not working';
const OUTDATED = 'Warning areas are out of date';
const sounded = (phone) => phone.os.notifications.map(({ title }) => title);
const onShow = (phone) => [...phone.os.tray.values()].map(({ title }) => title);

/** A phone in a pocket, whose system shows a watchdog's notice when it falls due. */
async function pocketedPhone() {
  const phone = await world.phone();
  const { notifications } = phone.services;
  let timer;
  notifications.cancelWatchdog = async () => clearTimeout(timer);
  notifications.setWatchdog = async (id, notice, afterMs) => {
    clearTimeout(timer);
    timer = setTimeout(() => notifications.show({ ...notice, id: watchdogNoticeId(id) }), afterMs);
  };
  phone.choose({ alertsOn: true });
  await pass();
  phone.setInFront(false);
  return phone;
}

/** Walks up and down a street, with a fix a minute. */
async function walk(phone, minutes, accuracyM = 10) {
  for (let minute = 0; minute < minutes; minute++) {
    await pass(MINUTE_MS);
    void phone.moveTo(destination(HOME, 0, 80 * Math.abs((minute % 20) - 10)), accuracyM);
    await pass();
  }
}

test('a night of good and poor indoor fixes by turns sounds once, and the phone goes on dozing', async () => {
  const phone = await pocketedPhone();
  for (let round = 0; round < 8; round++) {
    phone.os.accuracyM = 30;
    await rest(phone, 15 * MINUTE_MS);
    expect(onShow(phone)).toEqual([]);
    phone.os.accuracyM = 600;
    await rest(phone, 15 * MINUTE_MS);
    expect(onShow(phone)).toEqual([NOT_WORKING]);
  }
  expect([sounded(phone), selectIsDozing(phone.state())]).toEqual([[NOT_WORKING], true]);
});

test('both troubles share one notification and one sound, and it names the one that is left', async () => {
  const phone = await pocketedPhone();
  const shownAfter = async (network, accuracyM) => {
    phone.setNetwork(network);
    await walk(phone, 12, accuracyM);
    return onShow(phone);
  };
  expect(await shownAfter('down', 10)).toEqual([OUTDATED]);
  expect(await shownAfter('down', 900)).toEqual([NOT_WORKING]);
  expect(await shownAfter('down', 10)).toEqual([OUTDATED]);
  expect(await shownAfter('up', 900)).toEqual([NOT_WORKING]);
  expect(await shownAfter('down', 900)).toEqual([OUTDATED]);
  expect(await shownAfter('up', 900)).toEqual([NOT_WORKING]);
  expect(await shownAfter('up', 10)).toEqual([]);
  expect(sounded(phone)).toEqual([OUTDATED]);
});

test('a sound that the system made for an ended app counts, and the next comes only after 12 hours', async () => {
  const phone = await pocketedPhone();
  const soundsAfterBeingEndedFor = async (ms) => {
    await walk(phone, 2);
    phone.kill();
    await pass(ms);
    expect(onShow(phone)).toEqual([NOT_WORKING]);
    return sounded(phone).length;
  };
  expect(await soundsAfterBeingEndedFor(11 * HOUR_MS)).toBe(1);
  expect(await soundsAfterBeingEndedFor(2 * HOUR_MS)).toBe(1);
  expect(await soundsAfterBeingEndedFor(11 * MINUTE_MS)).toBe(2);
});

test('a sound that was put off in time is not used up, also through a restart', async () => {
  const phone = await pocketedPhone();
  await walk(phone, 8, 900);
  await restart(phone);
  await walk(phone, 20);
  expect(sounded(phone)).toEqual([]);
  await walk(phone, 11, 900);
  expect(sounded(phone)).toEqual([NOT_WORKING]);
});

describe('during a rest', () => {
  async function restingPhone() {
    const phone = await pocketedPhone();
    await rest(phone, 35 * MINUTE_MS);
    return phone;
  }

  test.each([
    ['the server is out of reach', OUTDATED, (phone) => phone.setNetwork('down')],
    ['the fixes turn poor', NOT_WORKING, (phone) => (phone.os.accuracyM = 600)],
  ])('it shows without a sound when %s', async (_, title, breakDown) => {
    const phone = await restingPhone();
    breakDown(phone);
    await rest(phone, 20 * MINUTE_MS);
    expect([onShow(phone), sounded(phone)]).toEqual([[title], []]);
  });

  test.each([
    ['no more fixes come', () => undefined],
    ['the app is ended', (phone) => phone.kill()],
    ['location is switched off', (phone) => (phone.os.access = { ...phone.os.access, servicesOn: false })],
  ])('it shows without a sound when %s', async (_, breakDown) => {
    const phone = await restingPhone();
    breakDown(phone);
    await pass(20 * MINUTE_MS);
    expect([onShow(phone), sounded(phone)]).toEqual([[NOT_WORKING], []]);
  });

  test('a restart of the app does not make it sound', async () => {
    const phone = await restingPhone();
    phone.setNetwork('down');
    await rest(phone, 20 * MINUTE_MS);
    await restart(phone);
    await rest(phone, 20 * MINUTE_MS);
    expect([onShow(phone), sounded(phone)]).toEqual([[OUTDATED], []]);
  });

  test('an outage that showed silently sounds when the user sets off', async () => {
    const phone = await restingPhone();
    phone.setNetwork('down');
    await rest(phone, 20 * MINUTE_MS);
    await walk(phone, 2);
    expect(sounded(phone)).toEqual([OUTDATED]);
  });

  test('poor fixes from somewhere else end the rest, so the notice sounds', async () => {
    const phone = await restingPhone();
    await pass(30 * SECOND_MS);
    await phone.moveTo(destination(HOME, 0, 1400), 600);
    await rest(phone, 11 * MINUTE_MS);
    expect(sounded(phone)).toEqual([NOT_WORKING]);
  });
});
