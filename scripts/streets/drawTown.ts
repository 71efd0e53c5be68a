import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { tilesIn, type StreetTileRange } from '@cwm/core';
import { readTown, streetTilePath, townPath, type Town } from '@cwm/server/streets/folder';
import { PALETTE } from '@cwm/server/streets/palette';
import { createProgress } from './progress';
import { startRenderer } from './renderer';
import { sheetsOver } from './sheets';
import { GROUND_LAYERS, NAME_LAYERS } from './style';
import type { TownFile } from './townFile';

/** A file gets its name only once it is whole, since a server may be reading the folder. */
function writeWhole(path: string, content: Buffer | string): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(`${path}.part`, content);
  renameSync(`${path}.part`, path);
}

/** Draws what the folder still lacks of this file's streets, and gives the size of every street tile in bytes. */
export async function drawTown(file: TownFile, folder: string): Promise<number[]> {
  const { bounds, checksum } = file;
  const fingerprint = createHash('sha256')
    .update(JSON.stringify([checksum, bounds, PALETTE, GROUND_LAYERS, NAME_LAYERS]))
    .digest('hex');
  const earlier = readTown(folder);
  const drawnBefore = earlier?.fingerprint === fingerprint ? earlier.drawnSheets : 0;
  const note = (drawnSheets: number): void =>
    writeWhole(townPath(folder), JSON.stringify({ bounds, fingerprint, drawnSheets } satisfies Town));
  const pathsOf = (sheet: StreetTileRange): string[] =>
    tilesIn(sheet).map((tile) => streetTilePath(folder, tile));

  const sheets = sheetsOver(bounds);
  const paths = sheets.flatMap(pathsOf);
  const toDraw = [...sheets.entries()].filter(
    ([index, sheet]) => index >= drawnBefore || !pathsOf(sheet).every(existsSync),
  );
  note(drawnBefore);
  const renderer = await startRenderer(file);
  const progress = createProgress(paths.length, toDraw.flatMap(([, sheet]) => tilesIn(sheet)).length);
  try {
    for (const [index, sheet] of toDraw) {
      for await (const [tile, picture] of renderer.draw(sheet))
        writeWhole(streetTilePath(folder, tile), picture);
      note(Math.max(drawnBefore, index + 1));
      progress.add(tilesIn(sheet).length);
    }
  } finally {
    progress.end();
    await renderer.close();
  }
  return paths.map((path) => statSync(path).size);
}
