import { forbidsWholeRegions, streetTileName, streetTileUrl, type KeptTile } from '@cwm/core';
import { Directory, File, Paths } from 'expo-file-system';
import { readAnswer } from './streetsAnswer';
import type { StreetsService } from './streetsTypes';

/** Names the app, as tile hosts ask, and nothing about the phone. */
const USER_AGENT = 'CommunityWarningMap/1';
const KINDS = ['picture', 'blank', 'unclear'] as const;
const HOST_FILE = 'host';
// Looking at a file blocks JavaScript, and a full copy has thousands.
const FILES_AT_A_TIME = 100;

const letOthersRun = (index: number): Promise<void> | undefined =>
  index % FILES_AT_A_TIME === FILES_AT_A_TIME - 1 ? new Promise((resolve) => setTimeout(resolve)) : undefined;

/**
 * One file for each tile, and no index beside them that could disagree. The cache folder is in no backup,
 * and whatever the system clears from it is fetched again.
 */
export function createStreets(tileUrl: string): StreetsService {
  const folder = new Directory(Paths.cache, 'streets');
  const headers = {
    'User-Agent': USER_AGENT,
    // Android's HTTP client would keep a second copy. OpenStreetMap's policy asks for just that.
    ...(!forbidsWholeRegions(tileUrl) && { 'Cache-Control': 'no-store' }),
  };

  function remove(entry: File | Directory): void {
    if (entry.exists) entry.delete();
  }

  return {
    source: { fileTemplate: `${folder.uri.replace(/\/$/, '')}/{z}-{x}-{y}.picture` },

    async list() {
      const host = new File(folder, HOST_FILE);
      if (!host.exists || (await host.text()) !== tileUrl) {
        remove(folder);
        folder.create();
        await host.write(tileUrl);
      }
      const kept = new Map<string, KeptTile>();
      for (const [index, file] of folder.list().entries()) {
        const [name = '', ending] = file.name.split('.');
        const kind = KINDS.find((each) => each === ending);
        if (kind && file instanceof File)
          kept.set(name, { kind, bytes: file.size, savedAt: file.lastModified ?? 0 });
        else if (name !== HOST_FILE) remove(file);
        await letOthersRun(index);
      }
      return kept;
    },

    async fetch(tile, signal) {
      const url = streetTileUrl(tileUrl, tile);
      const { kind, body } = await readAnswer(await fetch(url, { signal, headers, credentials: 'omit' }));
      const name = streetTileName(tile);
      // Named only once it is whole, so that no map reads half a picture.
      const file = new File(folder, `${name}.part`);
      await file.write(body);
      KINDS.forEach((each) => remove(new File(folder, `${name}.${each}`)));
      file.rename(`${name}.${kind}`);
      return { kind, bytes: body.length, savedAt: Date.now() };
    },

    // It never yields, since timers stop once the app is in a pocket.
    async forget(names) {
      for (const name of names) KINDS.forEach((kind) => remove(new File(folder, `${name}.${kind}`)));
    },

    erase: async () => remove(folder),
  };
}
