import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium, type Browser } from '@playwright/test';
import { buildSync } from 'esbuild';
import { tilesIn, type StreetTile, type StreetTileRange } from '@cwm/core';
import { streetPicture, STREET_TILE_PIXELS } from '@cwm/server/streets/picture';
import { launchOptions } from '../chromium';
import { DrawError } from './drawError';
import type { TownFile } from './townFile';

export interface Renderer {
  /** Gives each tile of the sheet with its PNG. */
  draw(sheet: StreetTileRange): AsyncGenerator<[StreetTile, Buffer]>;
  close(): Promise<void>;
}

// MapLibre's plugin for Arabic and Hebrew. Its package does not export the built script.
const RTL_PLUGIN = new URL(
  '../../node_modules/@mapbox/mapbox-gl-rtl-text/dist/mapbox-gl-rtl-text.js',
  import.meta.url,
);

async function launch(): Promise<Browser> {
  try {
    // WebGL in software, so that no graphics card is needed.
    return await chromium.launch(launchOptions('--enable-unsafe-swiftshader'));
  } catch (error) {
    throw new DrawError(`Streets are drawn in a browser, which did not start. ${(error as Error).message}`);
  }
}

/** MapLibre in a headless Chromium that is offline, and gets its map data from the file. */
export async function startRenderer(file: TownFile): Promise<Renderer> {
  const entryPoints = [fileURLToPath(new URL('page.ts', import.meta.url))];
  const [script] = buildSync({ entryPoints, bundle: true, write: false }).outputFiles;
  const browser = await launch();
  const page = await browser.newPage({ offline: true });
  await page.exposeFunction('readVectorTile', async (tile: StreetTile) =>
    Buffer.from((await file.vectorTile(tile)) ?? new ArrayBuffer()).toString('base64'),
  );
  await page.addScriptTag({ content: script?.text });
  const painter = await page.evaluateHandle((options) => window.createSheetPainter(options), {
    town: file.bounds,
    tilePixels: STREET_TILE_PIXELS,
    rtlPluginUrl: `data:text/javascript;base64,${readFileSync(RTL_PLUGIN, 'base64')}`,
  });

  return {
    async *draw(sheet) {
      await painter
        .evaluate((inPage, range) => inPage.draw(range), sheet)
        .catch(({ message }: Error) => {
          const cause = message.split('\n')[0]?.replace(/^.*?Error: /, '');
          throw new DrawError(
            `Zoom ${sheet.z} could not be drawn, perhaps because the file is damaged: ${cause}`,
          );
        });
      for (const tile of tilesIn(sheet)) {
        const digits = await painter.evaluate((inPage, { column, row }) => inPage.cut(column, row), {
          column: tile.x - sheet.left,
          row: tile.y - sheet.top,
        });
        yield [tile, streetPicture((x, y) => parseInt(digits.charAt(y * STREET_TILE_PIXELS + x), 16))];
      }
    },
    close: () => browser.close(),
  };
}
