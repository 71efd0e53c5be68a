import { nightTwinOf, pictureWidthOf, streetTileName, streetTileUrl, type KeptStreetTile } from '@cwm/core';
import { Directory, File, Paths } from 'expo-file-system';
import { fetchPicture } from './streetsAnswer';
import { createStreetsIndex } from './streetsIndex';
import type { StreetsService } from './streetsTypes';

const HEADERS = {
  // Names the app, as tile hosts ask, and nothing about the phone.
  'User-Agent': 'CommunityWarningMap/1',
  // Android's HTTP client would keep a second copy, out of Reset App's reach.
  'Cache-Control': 'no-store',
};
const ENDINGS = ['picture', 'night'] as const;
type Ending = (typeof ENDINGS)[number];
const HOST_FILE = 'host';
const INDEX_FILE = 'index';
const MEASURED_AT_A_TIME = 16;

function remove(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** A night twin differs only in its palette, so it is as large as its picture. */
function keptTile(
  picture: Uint8Array,
  width: number,
  hasNightTwin: boolean,
  savedAt: number,
): KeptStreetTile {
  return { bytes: picture.length * (hasNightTwin ? 2 : 1), width, hasNightTwin, savedAt };
}

/** Files named for their tiles. The cache folder is in no backup, and what the system clears is fetched again. */
export function createStreets(tileUrl: string): StreetsService {
  const folder = new Directory(Paths.cache, 'streets');
  const index = createStreetsIndex(new File(folder, INDEX_FILE));

  const templateOf = (ending: Ending): string => `${folder.uri.replace(/\/$/, '')}/{z}-{x}-{y}.${ending}`;
  const removeTile = (name: string): void =>
    ENDINGS.forEach((ending) => remove(new File(folder, `${name}.${ending}`)));

  /** The file is named only once it is whole, so that no map reads half a picture and the old one lasts until then. */
  async function write(name: string, ending: Ending, bytes: Uint8Array): Promise<void> {
    const file = new File(folder, `${name}.part`);
    await file.write(bytes);
    remove(new File(folder, `${name}.${ending}`));
    file.rename(`${name}.${ending}`);
  }

  async function save(name: string, picture: Uint8Array, width: number): Promise<KeptStreetTile> {
    const twin = nightTwinOf(picture);
    if (twin) await write(name, 'night', twin);
    else remove(new File(folder, `${name}.night`));
    await write(name, 'picture', picture);
    const tile = keptTile(picture, width, twin !== null, Date.now());
    index.add(name, tile);
    return tile;
  }

  /** Null for a file that is no picture. */
  async function measure(name: string, hasNightTwin: boolean): Promise<KeptStreetTile | null> {
    const file = new File(folder, `${name}.picture`);
    const picture = await file.bytes();
    const width = pictureWidthOf(picture);
    return width === null ? null : keptTile(picture, width, hasNightTwin, file.lastModified ?? 0);
  }

  async function claimFolder(): Promise<void> {
    const host = new File(folder, HOST_FILE);
    if (host.exists && (await host.text()) === tileUrl) return;
    remove(folder);
    folder.create();
    await host.write(tileUrl);
  }

  return {
    source: { fileTemplate: templateOf('picture'), nightTemplate: templateOf('night') },

    async list() {
      await claimFolder();
      const indexed = await index.read();
      // `list()` would block JavaScript with three native calls for each of thousands of files.
      const files = new Set(folder.listAsRecords().map(({ uri }) => uri.slice(uri.lastIndexOf('/') + 1)));
      const kept = new Map<string, KeptStreetTile>();
      const unknown: string[] = [];
      for (const file of files) {
        const [name = '', ending] = file.split('.');
        if (ending === 'picture') {
          const tile = indexed.get(name);
          if (tile?.hasNightTwin === files.has(`${name}.night`)) kept.set(name, tile);
          else unknown.push(name);
        } else if (ending && !(ending === 'night' && files.has(`${name}.picture`))) {
          remove(new File(folder, file));
        }
      }
      const isIndexRight = unknown.length === 0 && kept.size === indexed.size;
      while (unknown.length > 0) {
        const batch = unknown.splice(0, MEASURED_AT_A_TIME).map(async (name) => {
          const tile = await measure(name, files.has(`${name}.night`));
          if (tile) kept.set(name, tile);
          else removeTile(name);
        });
        await Promise.all(batch);
      }
      if (!isIndexRight) await index.replace(kept);
      return kept;
    },

    fetch: (tile, signal) =>
      fetchPicture(streetTileUrl(tileUrl, tile), { signal, headers: HEADERS }, (picture, width) =>
        save(streetTileName(tile), picture, width),
      ),

    async forget(names) {
      // Without a pause, since the app may be on its way into a pocket.
      names.forEach(removeTile);
      const tiles = await index.read();
      names.forEach((name) => tiles.delete(name));
      await index.replace(tiles);
    },

    erase: async () => remove(folder),
  };
}
