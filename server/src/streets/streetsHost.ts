import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import type { ServerResponse } from 'node:http';
import { FINEST_STREET_ZOOM, rangeOver, type Bounds, type StreetTile } from '@cwm/core';
import { addressRangeOf } from '../hub/addressRange';
import { StartError } from '../startError';
import { ThrottledQueue } from './throttledQueue';
import { readTown, streetTilePath } from './folder';
import { hatchingAt } from './palette';
import { streetPicture } from './picture';

/** With the street tiles of a town's centre, that is about 200 Mbit/s. */
const STREET_TILES_PER_SECOND = 2000;
const STREET_TILE_PATH = /^\/streets\/(\d{1,2})\/(\d{1,7})\/(\d{1,7})\.png$/;
const ALLOW_ANY_ORIGIN = { 'Access-Control-Allow-Origin': '*' };
const FOLDER_FAULTS: Record<string, string> = {
  ENOENT: 'does not exist',
  ENOTDIR: 'is not a folder',
  EACCES: 'may not be read by this user',
};

export type StreetsHost = (tile: StreetTile, address: string, response: ServerResponse) => void;

/** The street tile that a request's path names, if the app could ask for it. */
export function streetTileAt(path: string): StreetTile | undefined {
  const [z = NaN, x = NaN, y = NaN] = STREET_TILE_PATH.exec(path)?.slice(1).map(Number) ?? [];
  return z <= FINEST_STREET_ZOOM && Math.max(x, y) < 2 ** z ? { z, x, y } : undefined;
}

/** A wrong folder has to stop the start: it would be served as empty ground, which phones keep for months. */
function readBounds(folder: string): Bounds | undefined {
  let fault = 'holds no street tiles';
  try {
    if (readdirSync(folder).some((name) => /^\d{1,2}$/.test(name))) return readTown(folder)?.bounds;
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    fault = FOLDER_FAULTS[code] ?? `cannot be read (${message})`;
  }
  throw new StartError(
    `STREETS_DIR must be a folder that "npm run streets" has drawn, but ${JSON.stringify(folder)} ${fault}.`,
  );
}

function touches({ z, x, y }: StreetTile, bounds: Bounds): boolean {
  const { left, right, top, bottom } = rangeOver(bounds, z);
  return x >= left && x <= right && y >= top && y <= bottom;
}

/** Serves a town's folder of street tiles, and hatched ground everywhere else. */
export function createStreetsHost(folder: string): StreetsHost {
  const townBounds = readBounds(folder);
  const emptyGround = streetPicture(hatchingAt);
  const queue = new ThrottledQueue(STREET_TILES_PER_SECOND);

  /** Null for a street tile that the town should have, as while it is being drawn or copied. The app asks again. */
  async function pictureOf(tile: StreetTile): Promise<Buffer | null> {
    try {
      return await readFile(streetTilePath(folder, tile));
    } catch (error) {
      const isInTown = townBounds !== undefined && touches(tile, townBounds);
      return (error as NodeJS.ErrnoException).code === 'ENOENT' && !isInTown ? emptyGround : null;
    }
  }

  async function answer(tile: StreetTile, response: ServerResponse): Promise<void> {
    const picture = await pictureOf(tile);
    if (!picture) {
      response
        .writeHead(503, ALLOW_ANY_ORIGIN)
        .end('This street tile is missing from STREETS_DIR, or unreadable.\n');
      return;
    }
    const headers = { 'Content-Type': 'image/png', 'Content-Length': picture.length };
    // The app keeps its own copy. One in a browser's cache would be out of Reset App's reach.
    response.writeHead(200, { ...ALLOW_ANY_ORIGIN, ...headers, 'Cache-Control': 'no-store' }).end(picture);
  }

  return (tile, address, response) => {
    const [widestPrefix = ''] = addressRangeOf(address);
    const withdraw = queue.add(widestPrefix, () => answer(tile, response));
    response.once('close', withdraw);
  };
}
