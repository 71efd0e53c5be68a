import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { pairPhones } from '../../../../test/pairPhones';
import { pass, rest, setUpWorld, southOfEdge } from '../../../../test/world';
import { selectPausedAt } from '../../alerts/selectors';
import { startSharing } from '../../contacts/commands';
import { selectIsSharing } from '../../contacts/selectors';

const world = setUpWorld();

async function pocketOffline(phone) {
  phone.setInFront(false);
  phone.setNetwork('down');
  await rest(phone, 30 * SECOND_MS);
}

async function setClock(phone, errorMs) {
  phone.os.clockErrorMs = errorMs;
  await rest(phone, 30 * SECOND_MS);
}

/** The clocks move on, and uptime does not. */
const sleep = (ms) => jest.setSystemTime(Date.now() + ms);

async function pairedPhone() {
  const [phone, contact] = [await world.phone({ alertsOn: true }), await world.phone()];
  const [pairingId] = await pairPhones(phone, contact);
  contact.kill();
  return { phone, share: (durationMs) => startSharing(phone.runtime, pairingId, durationMs) };
}

async function sharingAround(phone, time) {
  sleep(time - 2 * SECOND_MS - Date.now());
  await pass(SECOND_MS);
  const before = selectIsSharing(phone.state());
  await pass(SECOND_MS);
  return [before, selectIsSharing(phone.state())];
}

describe.each([
  ['ahead', HOUR_MS],
  ['back', -HOUR_MS],
])('offline in a pocket, the clock is set an hour %s and then right again', (_, errorMs) => {
  test('the time is right, though the phone slept around each change', async () => {
    const phone = await world.phone({ alertsOn: true });
    await pocketOffline(phone);
    for (const error of [errorMs, 0]) {
      sleep(40 * SECOND_MS);
      await setClock(phone, error);
    }
    expect([phone.runtime.now(), selectPausedAt(phone.state())]).toEqual([Date.now(), null]);
  });

  test('a live area still alerts, and ends on time', async () => {
    world.reportAt(0, 2000);
    const phone = await world.phone({ alertsOn: true });
    const [area] = phone.state().areas;
    await pocketOffline(phone);
    await setClock(phone, errorMs);
    await setClock(phone, 0);
    await Promise.all([phone.moveTo(southOfEdge(area, 100)), pass()]);
    expect(phone.os.notifications.filter(({ target }) => target?.areaId === area.id)).toHaveLength(1);

    sleep(area.expiresAt - 2 * SECOND_MS - Date.now());
    await pass(SECOND_MS);
    expect(phone.state().areas).toEqual([area]);
    await pass(SECOND_MS);
    expect(phone.state().areas).toEqual([]);
  });

  test('a share keeps its length', async () => {
    const { phone, share } = await pairedPhone();
    const endsAt = Date.now() + 4 * HOUR_MS;
    await share(4 * HOUR_MS);
    await pocketOffline(phone);
    await setClock(phone, errorMs);
    await setClock(phone, 0);
    expect(await sharingAround(phone, endsAt)).toEqual([true, false]);
  });

  test('a share begun in between keeps its length', async () => {
    const { phone, share } = await pairedPhone();
    await pocketOffline(phone);
    await setClock(phone, errorMs);
    const endsAt = Date.now() + 15 * MINUTE_MS;
    await share(15 * MINUTE_MS);
    await setClock(phone, 0);
    expect(await sharingAround(phone, endsAt)).toEqual([true, false]);
  });
});

test('a clock set back an hour does not undo three hours of real sleep', async () => {
  const phone = await world.phone({ alertsOn: true });
  await pocketOffline(phone);
  sleep(3 * HOUR_MS);
  await rest(phone, 30 * SECOND_MS);
  await setClock(phone, -HOUR_MS);
  expect(phone.runtime.now()).toBe(Date.now());
});

test('a clock set back an hour does not undo an hour of sleep that the server has confirmed', async () => {
  const phone = await world.phone({ alertsOn: true });
  phone.setInFront(false);
  await pass(SECOND_MS);
  sleep(HOUR_MS);
  await rest(phone, 30 * SECOND_MS);
  await pocketOffline(phone);
  await setClock(phone, -HOUR_MS);
  expect(phone.runtime.now()).toBe(Date.now());
});
