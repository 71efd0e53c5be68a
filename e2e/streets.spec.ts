import { centreOf, destination, regionTileBounds, regionTileOf } from '@cwm/core';
import { plainTilePng } from '../core/src/streets/__tests__/plainTilePng';
import { expect, HOME, test } from './support/fixtures';

const MIDDLE = centreOf(regionTileBounds(regionTileOf(HOME)));
// A first opening fetches about 500 tiles, which takes a busy machine half a minute.
const WHOLE_DOWNLOAD = { timeout: 60_000 };
const tilesAt = ({ page }, zoom) => page.locator(`canvas[data-zoom="${zoom}"]`);

/** Every tile on the map is a picture of this zoom, and nothing more is loading. */
async function expectSharp(phone, zoom = 15) {
  await expect(tilesAt(phone, zoom).first()).toBeAttached(WHOLE_DOWNLOAD);
  await expect(phone.page.getByRole('progressbar')).toHaveCount(0, WHOLE_DOWNLOAD);
  await expect(phone.page.locator(`.leaflet-tile:not([data-zoom="${zoom}"])`)).toHaveCount(0);
}

const storedTiles = ({ page }) =>
  page.evaluate(`new Promise((resolve) => {
    indexedDB.open('streets').onsuccess = ({ target }) =>
      (target.result.transaction('tiles').objectStore('tiles').count().onsuccess = (count) => resolve(count.target.result));
  })`);

for (const allowsCors of [true, false]) {
  test(`A18: two walkers 4 km apart in one region ask for the same tiles, ${allowsCors ? 'with' : 'without'} CORS`, async ({
    town,
  }) => {
    town.tiles.allowsCors = allowsCors;
    const asked = [];
    for (const bearing of [60, 240]) {
      const at = destination(MIDDLE, bearing, 2000);
      const phone = await town.phone({ at });
      await expectSharp(phone);
      for (let step = 1; step <= 8; step++) {
        await phone.moveTo(destination(at, bearing + 80, 150 * step));
        await phone.page.waitForTimeout(100);
      }
      await expectSharp(phone);
      // As the page sent them. Four are under way at a time, so the host may hear them in another order.
      const tileHost = new URL(town.tiles.url).origin;
      asked.push([...new Set(phone.traffic.requests.filter((url) => url.startsWith(tileHost)))]);
    }
    expect(asked[0].length).toBeGreaterThan(150);
    expect(asked[1]).toEqual(asked[0]);
  });
}

test('a second opening asks for nothing, the whole region shows with the network off, and Reset App erases it', async ({
  town,
}) => {
  const phone = await town.phone({ at: MIDDLE });
  await expectSharp(phone);
  expect(await storedTiles(phone)).toBe(town.tiles.asked.splice(0).length);

  await phone.page.reload();
  await expectSharp(phone);
  await phone.page.context().setOffline(true);
  await tilesAt(phone, 15).evaluateAll((tiles) => tiles.forEach((tile) => tile.classList.add('seen')));
  await phone.moveTo(destination(MIDDLE, 90, 3500));
  await expect(phone.page.locator('.seen')).toHaveCount(0);
  await expectSharp(phone);
  expect(town.tiles.asked).toEqual([]);

  await phone.button('Settings').click();
  await phone.button(/^Reset App/).click();
  await phone.button(phone.words.settings.resetConfirm).click();
  await expect(phone.page.getByRole('checkbox')).toBeVisible();
  await expect.poll(() => storedTiles(phone)).toBe(0);
  await phone.page.context().setOffline(false);
  await phone.page.getByRole('checkbox').click();
  await phone.button('Continue').click();
  await expectSharp(phone);
});

test('the pictures that version 2 stored are used, and its blanks are asked for again', async ({ town }) => {
  const phone = await town.phone();
  await expectSharp(phone);
  await phone.page.evaluate(`new Promise((resolve) => {
    indexedDB.open('streets').onsuccess = ({ target }) => {
      const tiles = target.result.transaction('tiles', 'readwrite').objectStore('tiles');
      tiles.transaction.oncomplete = () => resolve();
      tiles.getAll().onsuccess = (all) => all.target.result.forEach(({ width, ...tile }) => {
        const blank = tile.name === '15-5238-12666' && { kind: 'blank', bytes: 0, picture: new Blob() };
        tiles.put({ ...tile, kind: 'picture', ...blank });
      });
    };
  })`);
  town.tiles.asked.length = 0;
  await phone.page.reload();
  await expectSharp(phone);
  expect(town.tiles.asked).toEqual(['15/5238/12666']);
});

test('a walker at the corner of a region asks for the same tiles as one in its middle', async ({ town }) => {
  const { north, east } = regionTileBounds(regionTileOf(HOME));
  const asked = [];
  for (const at of [MIDDLE, destination({ lat: north, lng: east }, 225, 50)]) {
    const phone = await town.phone({ at });
    await expect(tilesAt(phone, 15).first()).toBeAttached(WHOLE_DOWNLOAD);
    await expect(phone.page.getByRole('progressbar')).toHaveCount(0, WHOLE_DOWNLOAD);
    asked.push(town.tiles.asked.splice(0).sort());
  }
  expect(asked[1]).toEqual(asked[0]);
});

test('A27: a picture of 512 pixels is drawn with all of them on 256 points', async ({ town }) => {
  const picture = plainTilePng(512);
  town.tiles.pictureFor = () => picture;
  const phone = await town.phone({ at: MIDDLE });
  await expectSharp(phone);
  const sizes = await tilesAt(phone, 15)
    .first()
    .evaluate((canvas) => [canvas.width, canvas.clientWidth]);
  expect(sizes).toEqual([512, 256]);
});

test('zoomed out, the map has streets from edge to edge, and a second opening asks for none of them', async ({
  town,
}) => {
  const phone = await town.phone();
  for (const isFirstOpening of [true, false]) {
    await expectSharp(phone);
    await phone.page.locator('.leaflet-container').focus();
    for (const zoom of [14, 13, 12, 11, 10, 9]) {
      await phone.page.keyboard.press('Minus');
      // At zoom 12 the view reaches past the block, where zoom 11 shows.
      if (zoom === 12) await expect(tilesAt(phone, 13)).toHaveCount(0, WHOLE_DOWNLOAD);
      else await expectSharp(phone, zoom);
    }
    expect(town.tiles.asked.splice(0).length > 0).toBe(isFirstOpening);
    await phone.page.reload();
  }
});

test('coarser streets show while finer ones load, and circles wait for neither', async ({ town }) => {
  town.tiles.pictureFor = ((pictureFor) => (tile) => {
    if (tile.startsWith('15/')) town.tiles.bytesPerSecond = 20;
    return pictureFor(tile);
  })(town.tiles.pictureFor);
  await town.reportAt(0, 300);
  const phone = await town.phone();
  await expect(phone.circles(2)).toHaveCount(1);
  await expect(tilesAt(phone, 14).first()).toBeVisible();
  await expect(phone.page.getByRole('progressbar', { name: 'Loading streets' })).toBeVisible();
});

for (const allowsCors of [true, false]) {
  test(`a host that has only some zooms still gives streets, ${allowsCors ? 'with' : 'without'} CORS`, async ({
    town,
  }) => {
    const { pictureFor } = town.tiles;
    Object.assign(town.tiles, {
      allowsCors,
      pictureFor: (tile) => (tile.startsWith('14/') ? pictureFor(tile) : null),
    });
    const phone = await town.phone();
    await expectSharp(phone, 14);
    await expect(phone.text(/street map is unavailable/)).toHaveCount(0);
  });
}

test('once there are streets, no frame is without them while finer ones load or the map jumps', async ({
  town,
}) => {
  // Forty tiles a second, whatever pictures TILES_DIR holds.
  const picture = plainTilePng();
  Object.assign(town.tiles, { pictureFor: () => picture, bytesPerSecond: 40 * picture.length });
  const phone = await town.phone({ viewport: { width: 320, height: 568 } });
  await phone.page.locator('canvas[data-zoom]').first().waitFor();
  await phone.page.evaluate(`
    window.blankFrames = 0;
    (function check() {
      if (!document.querySelector('canvas[data-zoom]')) blankFrames++;
      requestAnimationFrame(check);
    })();`);
  await expectSharp(phone);
  await phone.button('Report').click();
  await phone.page.waitForTimeout(1500);
  expect(await phone.page.evaluate('blankFrames')).toBe(0);
});

test('a hidden tab is covered and fetches nothing', async ({ town }) => {
  town.tiles.bytesPerSecond = 2000;
  const { page } = await town.phone();
  await expect.poll(() => town.tiles.asked.length).toBeGreaterThan(0);
  await page.evaluate(`
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    Object.defineProperty(document, 'hidden', { value: true });
    document.dispatchEvent(new Event('visibilitychange'));`);
  await expect(page.getByTestId('map-cover')).toBeVisible();
  await expect
    .poll(() => page.evaluate('[330, 640, 760].map((y) => document.elementFromPoint(195, y).dataset.testid)'))
    .toEqual(['map-cover', 'map-cover', 'map-cover']);
  await page.waitForTimeout(500);
  const asked = town.tiles.asked.length;
  await page.waitForTimeout(1500);
  expect(town.tiles.asked).toHaveLength(asked);
});

test('zooming keeps the map on the walker, a drag lets go, and recentring keeps the zoom', async ({
  town,
}) => {
  const phone = await town.phone({ locale: 'en-DE' });
  const { page } = phone;
  const dot = async () => {
    const { x, y } = await page.getByTestId('walker').boundingBox();
    return [x, y];
  };
  await expectSharp(phone);
  const [x, y] = await dot();
  const expectCentred = () =>
    expect
      .poll(async () => Math.hypot(...(await dot()).map((at, axis) => at - [x, y][axis])))
      .toBeLessThan(2);
  const scale = page.getByTestId('map-scale');
  await expect(scale).toHaveText('200 m');

  await page.mouse.dblclick(60, 330);
  await expect(scale).toHaveText('100 m');
  await phone.moveTo(destination(HOME, 90, 100));
  await page.waitForTimeout(500);
  await expectCentred();

  await page.mouse.down();
  await page.mouse.move(200, 350, { steps: 8 });
  await page.waitForTimeout(200);
  await page.mouse.up();
  await phone.moveTo(destination(HOME, 90, 120));
  await page.waitForTimeout(500);
  expect((await dot())[0]).toBeGreaterThan(x + 100);
  await phone.button(phone.words.map.recentre).click();
  await expectCentred();
  await expect(scale).toHaveText('100 m');
});
