import {
  ALERT_REPEAT_MS,
  blockAround,
  cellOf,
  destination,
  levelsOfBlock,
  MINUTE_MS,
  streetTileUrl,
  regionTileOf,
  tilesIn,
} from '@cwm/core';
import { findPlaces, readRecord } from '../app/test/findPlaces';
import { expect, HOME, receivedAreas, test } from './support/fixtures';

const RECORD_WRITES = `
  window.writes = [];
  const { setItem } = Storage.prototype;
  Storage.prototype.setItem = function (key, value) {
    writes.push({ value, at: Date.now() });
    setItem.call(this, key, value);
  };`;

// As a real clock gives them. Playwright's has fractions.
const WHOLE_MILLISECONDS = `{
  const { now } = Date;
  Date.now = () => Math.floor(now());
}`;

/** Every trace finer than a region tile in frames, storage and requests, apart from the streets of whole regions. */
async function tracesOf(town, phone) {
  await expect(phone.page.getByRole('progressbar')).toHaveCount(0, { timeout: 60_000 });
  const asked = new Set(phone.traffic.requests);
  const inWholeLevels = new Set(
    levelsOfBlock(blockAround(regionTileOf(HOME)))
      .map((level) => tilesIn(level).map((tile) => streetTileUrl(town.tiles.url, tile)))
      .filter((urls) => urls.every((url) => asked.has(url)))
      .flat(),
  );
  const requests = phone.traffic.requests.filter(
    (url) => !inWholeLevels.has(url) && !/^(data|blob):/.test(url),
  );
  const writes = await phone.page.evaluate('writes');
  const { cookies, origins } = await phone.page.context().storageState({ indexedDB: true });
  const data = [
    phone.traffic.sent.map(readRecord),
    writes.map(({ value }) => readRecord(value)),
    [cookies, origins.flatMap(({ indexedDB }) => indexedDB.filter(({ name }) => name !== 'streets'))],
    // Without the content hash in a file's name, which can look like a number.
    requests.map((url) => url.replace(town.server.url, '').replace(/[0-9a-f]{32}/, '')),
  ];
  return [
    ...findPlaces(data, receivedAreas(phone)),
    ...requests.filter((url) => !url.startsWith(town.server.url)),
  ];
}

async function recordedPhone(town) {
  const phone = await town.freshPhone();
  // A running app would take the new clock for a step, and store a fraction that looks like a coordinate.
  await phone.page.goto(`${town.server.url}/terms`);
  await phone.page.clock.install();
  await phone.page.addInitScript(WHOLE_MILLISECONDS);
  await phone.page.addInitScript(RECORD_WRITES);
  await phone.page.goto(town.server.url);
  await phone.subscribe();
  await phone.page.locator('canvas[data-zoom="15"]').first().waitFor();
  await expect(phone.page.getByRole('progressbar')).toHaveCount(0, { timeout: 60_000 });
  await phone.button('Turn on alerts').click();
  return phone;
}

/** The app goes by the server's clock, so both clocks move. The phone's check of that minute gets its answer. */
async function passMinute({ server }, { page, traffic }) {
  const heard = traffic.received.length;
  await server.fastForward(MINUTE_MS);
  await page.clock.fastForward(MINUTE_MS);
  await expect.poll(() => traffic.received.length, { intervals: [20] }).toBeGreaterThan(heard);
}

test('an hour’s walk leaves nothing finer than a region tile, but one report and the AlertLog', async ({
  town,
}) => {
  for (const metres of [900, 2400]) await town.reportAt(45, metres);
  const phone = await recordedPhone(town);
  await phone.report('Severe weather or obstacle');
  for (let minute = 1; minute <= 60; minute++) {
    await phone.moveTo(destination(HOME, 45, 84 * minute));
    if (minute === 30) await town.reportAt(45, 4200);
    await passMinute(town, phone);
  }
  await phone.page.mouse.move(195, 400);
  for (let notch = 0; notch < 6; notch++) {
    await phone.page.mouse.wheel(0, -300);
    await phone.page.waitForTimeout(400);
  }

  expect(await phone.notifications()).toHaveLength(3);
  await expect(phone.page.locator('canvas[data-zoom="16"]').first()).toBeAttached({ timeout: 60_000 });
  expect(await tracesOf(town, phone)).toEqual([cellOf(HOME)]);
  const logAges = (await phone.page.evaluate('writes')).flatMap(({ value, at: writtenAt }) => {
    const { alerts, clockOffsetMs } = readRecord(value);
    return Object.values(alerts?.log ?? {}).map((at) => writtenAt + Number(clockOffsetMs) - at);
  });
  expect(logAges.length).toBeGreaterThan(0);
  expect(Math.max(...logAges)).toBeLessThan(ALERT_REPEAT_MS);
});

const LEAKS = {
  'browser storage': () => `localStorage.setItem('last', '{"lat":37.7665}')`,
  'a request': () => `fetch('/healthz?at=37.7665')`,
  'a frame': () =>
    `{ const socket = new WebSocket('/v1'); socket.onopen = () => socket.send('{"lat":37.7665}'); }`,
  'a map image': (town) => `new Image().src = '${town.tiles.url.replace('{z}/{x}/{y}', '16/10477/25332')}'`,
};

for (const [name, plant] of Object.entries(LEAKS)) {
  test(`that check finds a leak planted in ${name}`, async ({ town }) => {
    const phone = await recordedPhone(town);
    expect(await tracesOf(town, phone)).toEqual([]);
    await phone.page.evaluate(plant(town));
    await expect.poll(() => tracesOf(town, phone)).not.toEqual([]);
  });
}

test('the page may reach the tile host, and no other', async ({ town }) => {
  const { page } = await town.phone();
  const tileUrl = town.tiles.url.replace('{z}/{x}/{y}', '1/1/1');
  const blockedBy = (load) =>
    page.evaluate(`new Promise((resolve) => {
      document.addEventListener('securitypolicyviolation', (event) => resolve(event.effectiveDirective));
      ${load};
    })`);
  // The same loopback host under its other name is another origin.
  const elsewhere = tileUrl.replace('127.0.0.1', 'localhost');
  expect(await page.evaluate(`fetch('${tileUrl}').then(({ status }) => status)`)).toBe(200);
  expect(await blockedBy(`fetch('${elsewhere}').catch(() => undefined)`)).toBe('connect-src');
  expect(await blockedBy(`new Image().src = '${elsewhere}'`)).toBe('img-src');
});
