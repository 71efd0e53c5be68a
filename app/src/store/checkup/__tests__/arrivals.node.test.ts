import { DAY_MS, destination, HOUR_MS, longestGap, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { readRecord } from '../../../../test/findPlaces';
import { HOME, pass, rest, restart, setUpWorld } from '../../../../test/world';

const world = setUpWorld();

async function pocketedPhone() {
  const phone = await world.phone({ alertsOn: true });
  phone.setInFront(false);
  return phone;
}

const gapOf = (phone, kind) => longestGap(phone.state().checkup.arrivals[kind], phone.runtime.now());
const storedOf = (phone) => readRecord(phone.os.storage.items.get('persist:user')).arrivals;

async function endFor(phone, ms) {
  phone.kill();
  await pass(ms);
  await phone.moveTo(HOME);
  await pass();
}

test('a resting hour has no gap, and costs no write of its own', async () => {
  const phone = await pocketedPhone();
  await rest(phone, 30 * MINUTE_MS);
  phone.os.storage.writes.length = 0;
  await rest(phone, HOUR_MS);
  expect([gapOf(phone, 'fix'), gapOf(phone, 'refresh')]).toEqual([null, null]);
  const records = phone.os.storage.writes.flatMap(({ key, value }) =>
    key === 'persist:user' ? readRecord(value) : [],
  );
  const changesOf = (pick) =>
    records
      .slice(1)
      .map((record, before) => JSON.stringify(pick(record)) !== JSON.stringify(pick(records[before])));
  expect(changesOf(({ arrivals }) => arrivals)).toEqual(changesOf(({ alerts }) => alerts.lastRunAt));
  // Four notes that alerts are running, and one of the subscription's.
  expect(records).toHaveLength(5);
});

test('the time for which the system had ended the app is a gap, which outlasts another restart', async () => {
  const phone = await pocketedPhone();
  await rest(phone, 50 * MINUTE_MS);
  await endFor(phone, 2 * HOUR_MS);
  await endFor(phone, SECOND_MS);
  for (const kind of ['fix', 'refresh']) {
    const { leastMs, mostMs } = gapOf(phone, kind)!;
    expect(leastMs).toBeGreaterThanOrEqual(105 * MINUTE_MS);
    expect(leastMs).toBeLessThanOrEqual(120 * MINUTE_MS);
    expect(mostMs).toBeGreaterThanOrEqual(120 * MINUTE_MS);
    expect(mostMs).toBeLessThanOrEqual(140 * MINUTE_MS);
  }
  expect(longestGap(phone.state().checkup.arrivals!.fix, Date.now() + 2 * DAY_MS)?.mostMs).toBe(2 * DAY_MS);
});

test('a quick restart during a rest claims no gap that did not happen', async () => {
  const phone = await pocketedPhone();
  await rest(phone, 30 * MINUTE_MS);
  await rest(phone, phone.state().alerts.lastRunAt! + 29 * MINUTE_MS - Date.now());
  await endFor(phone, 30 * SECOND_MS);
  expect(gapOf(phone, 'fix')?.leastMs).toBe(0);
});

test('an app that is started anew for each fix has no gap, and knows its last fix and refresh', async () => {
  const phone = await pocketedPhone();
  for (let fixes = 0; fixes < 40; fixes++) await endFor(phone, 30 * SECOND_MS);
  phone.os.inFront = true;
  await restart(phone);
  for (const kind of ['fix', 'refresh']) {
    expect(gapOf(phone, kind)).toBeNull();
    expect(Date.now() - phone.state().checkup.arrivals![kind].lastInPocket.at).toBeLessThanOrEqual(MINUTE_MS);
  }
});

test('an outage is a gap between refreshes alone, and poor fixes are none', async () => {
  const phone = await pocketedPhone();
  phone.setNetwork('down');
  phone.os.accuracyM = 900;
  await rest(phone, 40 * MINUTE_MS);
  phone.setNetwork('up');
  await rest(phone, MINUTE_MS);
  expect(gapOf(phone, 'fix')).toBeNull();
  expect(gapOf(phone, 'refresh')).toMatchObject({ leastMs: 40 * MINUTE_MS, mostMs: 40 * MINUTE_MS });
});

test("setting the phone's clock makes no gap", async () => {
  const phone = await pocketedPhone();
  await rest(phone, MINUTE_MS);
  phone.os.clockErrorMs = 3 * HOUR_MS;
  await rest(phone, MINUTE_MS);
  phone.os.clockErrorMs = 6 * HOUR_MS;
  await endFor(phone, SECOND_MS);
  expect([gapOf(phone, 'fix'), gapOf(phone, 'refresh')]).toEqual([null, null]);
});

test('a walk leaves no earlier time in storage, and switching alerts off erases the rest', async () => {
  const phone = await pocketedPhone();
  for (let step = 1; step <= 40; step++) {
    await pass(15 * SECOND_MS);
    await phone.moveTo(destination(HOME, 90, 20 * step));
  }
  const walkEndedAt = Date.now();
  await rest(phone, 40 * MINUTE_MS);
  const times = JSON.stringify(storedOf(phone))
    .match(/\d{13}/g)!
    .map(Number);
  expect(times).toHaveLength(4);
  expect(Math.min(...times)).toBeGreaterThan(walkEndedAt + 15 * MINUTE_MS);

  phone.choose({ alertsOn: false });
  await phone.runtime.save();
  expect(storedOf(phone)).toBe('null');
});
