import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { parseJson, type StreetTile } from '@cwm/core';

const townSchema = z.object({
  bounds: z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() }),
  /** A hash of the map data and the style. When it changes, the drawing starts afresh. */
  fingerprint: z.string(),
  /** How far the drawing has come. */
  drawnSheets: z.number(),
});

/** What `npm run streets` notes beside the street tiles. */
export type Town = z.infer<typeof townSchema>;

export const townPath = (folder: string): string => join(folder, 'town.json');

export const streetTilePath = (folder: string, { z, x, y }: StreetTile): string =>
  join(folder, `${z}/${x}/${y}.png`);

/** Null for a folder of street tiles that something else has drawn. */
export function readTown(folder: string): Town | null {
  const path = townPath(folder);
  const note = existsSync(path) ? parseJson(readFileSync(path, 'utf8'), townSchema) : null;
  return note?.ok ? note.value : null;
}
