import { nightTwinOf, streetTileName, streetTileUrl, type KeptTile } from '@cwm/core';
import { Directory, File, Paths } from 'expo-file-system';
import { readAnswer } from './streetsAnswer';
import type { StreetsService } from './streetsTypes';

const HEADERS = {
  // Names the app, as tile hosts ask, and nothing about the phone.
  'User-Agent': 'CommunityWarningMap/1',
  // Android's HTTP client would keep a second copy, out of Reset App's reach.
  'Cache-Control': 'no-store',
};
const KINDS = ['picture', 'blank', 'unclear'] as const;
const ENDINGS = [...KINDS, 'night'] as const;
type Ending = (typeof ENDINGS)[number];
const HOST_FILE = 'host';
// Looking at a file blocks JavaScript, and a full copy has thousands.
const FILES_AT_A_TIME = 100;

const letOthersRun = (index: number): Promise<void> | undefined =>
  index % FILES_AT_A_TIME === FILES_AT_A_TIME - 1 ? new Promise((resolve) => setTimeout(resolve)) : undefined;

/**
 * Files named for their tiles, and no index beside them that could disagree. The cache folder is in no backup,
 * and whatever the system clears from it is fetched again.
 */
export function createStreets(tileUrl: string): StreetsService {
  const folder = new Directory(Paths.cache, 'streets');

  function remove(entry: File | Directory): void {
    if (entry.exists) entry.delete();
  }

  const templateOf = (ending: Ending): string => `${folder.uri.replace(/\/$/, '')}/{z}-{x}-{y}.${ending}`;
  const removeTile = (name: string): void =>
    ENDINGS.forEach((ending) => remove(new File(folder, `${name}.${ending}`)));

  /** The file is named only once it is whole, so that no map reads half a picture. */
  async function write(name: string, ending: Ending, bytes: Uint8Array): Promise<void> {
    const file = new File(folder, `${name}.part`);
    await file.write(bytes);
    file.rename(`${name}.${ending}`);
  }

  return {
    source: { fileTemplate: templateOf('picture'), nightTemplate: templateOf('night') },

    async list() {
      const host = new File(folder, HOST_FILE);
      if (!host.exists || (await host.text()) !== tileUrl) {
        remove(folder);
        folder.create();
        await host.write(tileUrl);
      }
      const files = new Map(folder.list().map((file) => [file.name, file]));
      const kept = new Map<string, KeptTile>();
      for (const [index, [fileName, file]] of [...files].entries()) {
        const [name = '', ending] = fileName.split('.');
        const kind = KINDS.find((each) => each === ending);
        if (kind && file instanceof File) {
          const hasNightTwin = files.has(`${name}.night`);
          const bytes = file.size * (hasNightTwin ? 2 : 1);
          kept.set(name, { kind, bytes, hasNightTwin, savedAt: file.lastModified ?? 0 });
        } else if (name !== HOST_FILE && !(ending === 'night' && files.has(`${name}.picture`))) remove(file);
        await letOthersRun(index);
      }
      return kept;
    },

    async fetch(tile, signal) {
      const url = streetTileUrl(tileUrl, tile);
      const { kind, body } = await readAnswer(
        await fetch(url, { signal, headers: HEADERS, credentials: 'omit' }),
      );
      const name = streetTileName(tile);
      const twin = nightTwinOf(body);
      removeTile(name);
      if (twin) await write(name, 'night', twin);
      await write(name, kind, body);
      return {
        kind,
        bytes: body.length + (twin?.length ?? 0),
        hasNightTwin: twin !== null,
        savedAt: Date.now(),
      };
    },

    // It never yields, since timers stop once the app is in a pocket.
    forget: async (names) => names.forEach(removeTile),

    erase: async () => remove(folder),
  };
}
