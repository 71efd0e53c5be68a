import type { KeptStreetTile, KeptStreetTiles } from '@cwm/core';
import type { File } from 'expo-file-system';

const LINE = /^(\d+-\d+-\d+) (\d+) (\d+) (\d+) (twin|single)$/;

/**
 * A line for each street tile, with what would otherwise take several blocking calls to learn from its file.
 * The files are the truth: a line that is lost or damaged only has its tile measured again.
 */
export interface StreetsIndex {
  read(): Promise<Map<string, KeptStreetTile>>;
  add(name: string, tile: KeptStreetTile): void;
  replace(tiles: KeptStreetTiles): Promise<void>;
}

const lineOf = (name: string, { bytes, width, savedAt, hasNightTwin }: KeptStreetTile): string =>
  `${name} ${bytes} ${width} ${Math.round(savedAt)} ${hasNightTwin ? 'twin' : 'single'}\n`;

export function createStreetsIndex(file: File): StreetsIndex {
  return {
    async read() {
      const tiles = new Map<string, KeptStreetTile>();
      for (const line of file.exists ? (await file.text()).split('\n') : []) {
        const [, name, bytes, width, savedAt, files] = LINE.exec(line) ?? [];
        if (!name) continue;
        tiles.set(name, {
          bytes: Number(bytes),
          width: Number(width),
          savedAt: Number(savedAt),
          hasNightTwin: files === 'twin',
        });
      }
      return tiles;
    },
    // At once, so that the lines of two tiles cannot mix.
    add: (name, tile) => file.writeSync(lineOf(name, tile), { append: true }),
    replace: (tiles) => file.write([...tiles].map(([name, tile]) => lineOf(name, tile)).join('')),
  };
}
