import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, test } from '@playwright/test';
import { PNG } from 'pngjs';
import { FINEST_STREET_ZOOM, rangeOver, tilesIn } from '@cwm/core';
import { streetTilePath } from '@cwm/server/streets/folder';
import { INKS } from '@cwm/server/streets/palette';
import { sheetsOver } from '../scripts/streets/sheets';
import { openTownFile } from '../scripts/streets/townFile';
import { HOME, openPhone } from './support/browserPhone';
import { startServerProcess } from './support/serverProcess';
import { LAKE, PARK, SMALL_TOWN, smallTownFile } from './support/smallTown';

const FILE = 'my town.pmtiles';
const FOLDER = 'Töölö streets';
const here = (name = '') => test.info().outputPath(name);
const EVERY_TILE = Array.from({ length: FINEST_STREET_ZOOM + 1 }, (_, z) =>
  tilesIn(rangeOver(SMALL_TOWN, z)),
).flat();

/** As npm runs it for a user in another folder. */
async function drawStreets(args = [FILE, FOLDER], interruptAt?: RegExp) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'scripts/streets/main.ts', ...args], {
    cwd: join(__dirname, '..'),
    env: { ...process.env, INIT_CWD: here() },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => {
      output += chunk;
      if (!child.killed && interruptAt?.test(output)) child.kill('SIGINT');
    });
  }
  const [status] = await once(child, 'close');
  return { status, output };
}

function pixelsOf(tile) {
  const { data } = PNG.sync.read(readFileSync(streetTilePath(here(FOLDER), tile)));
  expect(data.length).toBe(4 * 512 * 512);
  return (x, y) => `#${data.toString('hex', 4 * (512 * y + x), 4 * (512 * y + x) + 3)}`;
}

function colourAt({ lat, lng }) {
  // A tile nine zooms further in is one pixel.
  const { left, top } = rangeOver({ south: lat, north: lat, west: lng, east: lng }, FINEST_STREET_ZOOM + 9);
  return pixelsOf({ z: FINEST_STREET_ZOOM, x: left >> 9, y: top >> 9 })(left % 512, top % 512);
}

/** How many pixels of names lie along the western border of a column of the finest tiles, on either side. */
function inkOnBorder(column: number) {
  const sides = EVERY_TILE.filter(
    ({ z, x }) => z === FINEST_STREET_ZOOM && (x === column || x === column - 1),
  );
  return sides
    .flatMap((tile) => {
      const pixelAt = pixelsOf(tile);
      return Array.from({ length: 512 }, (_, y) => pixelAt(tile.x === column ? 0 : 511, y));
    })
    .filter((colour) => colour === INKS.name.day).length;
}

test('a town is drawn, through an interruption, and shows in the app by day and by night', async ({
  browser,
}) => {
  test.slow();
  writeFileSync(here(FILE), smallTownFile());
  const [kept, lost, last] = [0, 1, -1].map((at) => streetTilePath(here(FOLDER), EVERY_TILE.at(at)!));

  await test.step('it resumes, and draws only what is missing', async () => {
    expect((await drawStreets(undefined, /\(\d\d%\)/)).status).toBe(130);
    expect(existsSync(last)).toBe(false);
    const { mtimeMs } = statSync(kept);
    rmSync(lost);
    expect(await drawStreets()).toEqual({
      status: 0,
      output: expect.stringMatching(/^Resuming[^]*\(100%\)/),
    });
    expect(statSync(kept).mtimeMs).toBe(mtimeMs);
    expect(EVERY_TILE.filter((tile) => !existsSync(streetTilePath(here(FOLDER), tile)))).toEqual([]);
  });

  await test.step('things lie where they belong', () => {
    expect([PARK, LAKE, { ...HOME, lng: HOME.lng + 0.00008 }].map(colourAt)).toEqual(
      [INKS.park, INKS.water, INKS.station].map(({ day }) => day),
    );
  });

  await test.step('names run across the tiles of a sheet, and never off its edge', () => {
    const { left } = sheetsOver(SMALL_TOWN).at(-1)!;
    expect(inkOnBorder(left - 4)).toBeGreaterThan(0);
    expect(inkOnBorder(left)).toBe(0);
  });

  const server = await startServerProcess('', '0', undefined, { STREETS_DIR: here(FOLDER) });
  try {
    for (const [colorScheme, park] of [
      ['light', INKS.park.day],
      ['dark', INKS.park.night],
    ] as const) {
      const phone = await (await openPhone(browser, server.url, { colorScheme })).subscribe();
      await expect(phone.text('© OpenMapTiles © OpenStreetMap contributors')).toBeVisible();
      const showsPark = () =>
        phone.page
          .locator('.warning-map canvas')
          .evaluateAll(
            (canvases: HTMLCanvasElement[], pixel) =>
              canvases.some((canvas) =>
                new Uint32Array(canvas.getContext('2d')!.getImageData(0, 0, 512, 512).data.buffer).includes(
                  pixel,
                ),
              ),
            Buffer.from(`${park.slice(1)}ff`, 'hex').readUInt32LE(),
          );
      await expect.poll(showsPark, { timeout: 60_000 }).toBe(true);
      expect(phone.traffic.requests.filter((url) => !url.includes(server.url))).toEqual([]);
      await phone.page.context().close();
    }
  } finally {
    await server.kill();
  }
});

const withByteChanged = (file: Buffer, at: number) => file.fill(~file.at(at)!, at, at + 1);
const UNFIT_FILES: [string, () => Buffer | string, string][] = [
  ['empty', () => '', 'is empty'],
  ['cut short', () => smallTownFile().subarray(0, -1), 'is damaged: it is cut short'],
  ['cut within its header', () => smallTownFile().subarray(0, 50), 'is damaged'],
  ['damaged in its directory', () => withByteChanged(smallTownFile(), 140), 'is damaged'],
  ['damaged in a tile', () => withByteChanged(smallTownFile(), smallTownFile().length - 30), 'is damaged'],
  ['raster', () => smallTownFile({ tileType: 2 }), 'holds raster pictures'],
  ['MBTiles', () => 'SQLite format 3\0', 'is an MBTiles file'],
  ['an extract', () => '\0\0\0\r\n\tOSMHeader', 'is an OpenStreetMap extract'],
  ['an error page', () => '<!DOCTYPE html>', 'is a web page'],
  ['gzipped', () => gzipSync(smallTownFile()), 'has to be unpacked'],
  ['GeoJSON', () => '{}', 'is not a PMTiles file'],
  [
    'in another schema',
    () => smallTownFile({ metadata: { vector_layers: [{ id: 'roads' }, { id: 'water' }] } }),
    'is not in the OpenMapTiles schema: it names no layer "transportation", only roads, water',
  ],
  ['too coarse', () => smallTownFile({ maxZoom: 12 }), 'stops at zoom 12'],
  ['a continent', () => smallTownFile({ moreTiles: [{ z: 14, x: 0, y: 0 }] }), 'more than a million'],
];

for (const [kind, content, cause] of UNFIT_FILES) {
  test(`a file that is ${kind} is refused with that cause`, async () => {
    writeFileSync(here(FILE), content());
    await expect(openTownFile(here(FILE))).rejects.toThrow(cause);
  });
}

test('a converted file is read, with its layers as text and the whole world or nothing as its bounds', async () => {
  const metadata = { json: JSON.stringify({ vector_layers: [{ id: 'transportation' }] }) };
  for (const size of [0, 85]) {
    const statedBounds = { south: -size, north: size, west: -2 * size, east: 2 * size };
    writeFileSync(here(FILE), smallTownFile({ metadata, statedBounds }));
    expect(rangeOver((await openTownFile(here(FILE))).bounds, 14)).toEqual(rangeOver(SMALL_TOWN, 14));
  }
});

test('a wrong command says what is wrong, with no stack, and makes no folder', async () => {
  writeFileSync(here(FILE), smallTownFile());
  mkdirSync(here('tiles'));
  for (const [args, cause] of [
    [['my', 'town.pmtiles', FOLDER], 'Put quotes around a path with spaces'],
    [['missing.pmtiles', FOLDER], 'missing.pmtiles" does not exist'],
    [['tiles', FILE], 'is a folder'],
    [[FILE, FILE], 'Cannot write into'],
  ] as const) {
    const result = await drawStreets([...args]);
    expect(result).toEqual({ status: 1, output: expect.stringContaining(cause) });
    expect(result.output).not.toContain('    at ');
  }
  expect(existsSync(here(FOLDER))).toBe(false);
});
