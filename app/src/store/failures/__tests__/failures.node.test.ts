import { cellOf, HOUR_MS, MINUTE_MS, SECOND_MS, regionTileOf } from '@cwm/core';
import { HOME, pass, rest, restart, setUpWorld } from '../../../../test/world';
import { resetApp } from '../../resetApp';
import { sendTestAlert } from '../../alerts/commands';
import { EFFECT_ORDER } from '../../effectOrder';
import { sendReport } from '../../reports/commands';
import { RECORDED_CALLS } from '../failureNames';
import { MAX_FAILURES, selectFailures } from '../failuresSlice';

const world = setUpWorld();
afterEach(() => jest.restoreAllMocks());

const TELLING = `/streets/15/5238/12666.png ${HOME.lat},${HOME.lng} ${cellOf(HOME)} ${regionTileOf(HOME)}`;
const tellingError = () => Object.assign(new Error(TELLING), { name: TELLING, code: TELLING });
const rejects = () => Promise.reject(tellingError());
const throws = () => {
  throw tellingError();
};
const failuresOf = (phone) => selectFailures(phone.state());
const namesOf = (phone) => failuresOf(phone).map(({ name }) => name);
const storedOn = (phone) => [...phone.os.storage.items.values()].join();

test('a broken native call is recorded by name and hour, outlasts a restart, and goes with Reset App', async () => {
  const phone = await world.phone({ alertsOn: true });
  const tenOClock = Math.floor(Date.now() / HOUR_MS) * HOUR_MS;
  const show = jest.spyOn(phone.services.notifications, 'show').mockImplementation(rejects);
  await pass(7 * SECOND_MS);
  await sendTestAlert(phone.runtime);
  await sendTestAlert(phone.runtime);
  show.mockRestore();

  await restart(phone);
  expect(failuresOf(phone)).toEqual([{ name: 'notifications.show', lastHour: tenOClock, hours: 1 }]);

  await resetApp(phone.runtime);
  expect(failuresOf(phone)).toEqual([]);
  expect(storedOn(phone)).not.toContain('notifications.show');
});

test('a phone on which nothing is broken records nothing, also while the server is out of reach', async () => {
  world.reportAt(0, 100);
  const phone = await world.phone({ alertsOn: true });
  phone.setInFront(false);
  for (const network of ['up', 'down', 'up']) {
    phone.setNetwork(network);
    await rest(phone, 6 * MINUTE_MS);
  }
  expect(failuresOf(phone)).toEqual([]);
});

test.each([
  ['rejects', rejects],
  ['throws', throws],
])('each call that %s still fails for its caller, and leaves only its name', async (_, fail) => {
  const phone = await world.phone();
  for (const [service, calls] of Object.entries(RECORDED_CALLS)) {
    for (const call of calls) {
      const broken = jest.spyOn(phone.services[service], call).mockImplementationOnce(fail);
      await expect(async () => phone.runtime.services[service][call](TELLING)).rejects.toThrow(TELLING);
      broken.mockRestore();
      expect(failuresOf(phone)[0]).toEqual({
        name: `${service}.${call}`,
        lastHour: expect.any(Number),
        hours: 1,
      });
    }
  }
  await phone.runtime.save();
  expect(failuresOf(phone)).toHaveLength(MAX_FAILURES);
  expect(storedOn(phone) + JSON.stringify(phone.state())).not.toContain('12666.png');
});

test('a name from outside the list is not recorded, nor read from storage', async () => {
  const phone = await world.phone();
  phone.runtime.recordFailure(TELLING);
  phone.runtime.recordFailure('screen.threw');
  expect(namesOf(phone)).toEqual(['screen.threw']);

  await phone.runtime.save();
  const { items } = phone.os.storage;
  items.set('persist:user', items.get('persist:user').replace('screen.threw', TELLING));
  await restart(phone);
  expect([namesOf(phone), phone.state().settings.ageConfirmed]).toEqual([[], true]);
});

test.each([
  ['network', 'report', rejects],
  ['crypto', 'randomBytes', throws],
  ['secureStorage', 'setItem', rejects],
  ['secureStorage', 'removeItem', rejects],
  ['system', 'vibrate', throws],
])('a report for which %s.%s fails leaves no trace in the record', async (service, call, fail) => {
  const phone = await world.phone();
  const broken = jest.spyOn(phone.services[service], call).mockImplementation(fail);
  await Promise.allSettled([sendReport(phone.runtime, 'fight')]);
  // An hour on, the report is erased from secure storage.
  jest.setSystemTime(Date.now() + HOUR_MS);
  await pass(10 * SECOND_MS);
  expect(broken).toHaveBeenCalled();
  expect(failuresOf(phone)).toEqual([]);
});

test('every effect can be recorded but the one that keeps own reports', async () => {
  const phone = await world.phone();
  const unrecorded = EFFECT_ORDER.filter((effect) => {
    phone.runtime.recordFailure(`effect.${effect}.threw`);
    return namesOf(phone)[0] !== `effect.${effect}.threw`;
  });
  expect(unrecorded).toEqual(['keepOwnReports']);
});

test('an effect that throws each second is recorded once', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const phone = await world.phone();
  phone.services.system.isMetered = throws;
  await pass(5 * SECOND_MS);
  expect(failuresOf(phone)).toMatchObject([{ name: 'effect.keepStreets.threw', hours: 1 }]);
});

test('a download that the app cancelled itself is no failure', async () => {
  const phone = await world.phone();
  phone.services.streets.fetch = rejects;
  await expect(phone.runtime.services.streets.fetch({}, AbortSignal.abort())).rejects.toThrow();
  expect(failuresOf(phone)).toEqual([]);
});

test('stored areas that cannot be read are recorded', async () => {
  const phone = await world.phone();
  await phone.runtime.save();
  phone.os.storage.items.set('persist:areas', '{');
  await restart(phone);
  expect(namesOf(phone)).toEqual(['storedAreas.unreadable']);
});

test('a native call that hangs in a pocket is recorded as a check that did not finish', async () => {
  const phone = await world.phone({ alertsOn: true });
  phone.setInFront(false);
  phone.services.camera.getPermission = () => new Promise(() => undefined);
  await rest(phone, 2 * MINUTE_MS);
  expect(namesOf(phone)).toEqual(['backgroundCheck.unfinished']);
});

test('a call that keeps failing costs a resting phone no write', async () => {
  const phones = [await world.phone({ alertsOn: true }), await world.phone({ alertsOn: true })];
  const [sound, broken] = phones;
  broken.services.camera.getPermission = rejects;
  const restBoth = async (minutes) => {
    for (let minute = 0; minute < minutes; minute++) {
      jest.setSystemTime(Date.now() + MINUTE_MS - SECOND_MS);
      await Promise.all([...phones.map((phone) => phone.moveTo(HOME)), pass(SECOND_MS)]);
    }
  };
  for (const phone of phones) phone.setInFront(false);
  await restBoth(10);
  for (const phone of phones) phone.os.storage.writes.length = 0;

  await restBoth(130);
  expect(broken.os.storage.writes).toHaveLength(sound.os.storage.writes.length);
  await restart(broken);
  expect(failuresOf(broken)).toMatchObject([{ name: 'camera.getPermission', hours: 3 }]);
});
