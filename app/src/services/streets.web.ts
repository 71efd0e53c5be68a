import { forbidsWholeRegions, streetTileName, streetTileUrl, type KeptTile } from '@cwm/core';
import { readAnswer } from './streetsAnswer';
import { inTileStore, type StoredTile } from './streetsDatabase.web';
import type { StreetsService } from './streetsTypes';

// A page cannot learn the size of a picture that came without CORS.
const GUESSED_BYTES = 30_000;

function loadImage(url: string, signal?: AbortSignal): Promise<HTMLImageElement | null> {
  return new Promise((resolve) => {
    const image = new Image();
    const cancel = (): void => void (image.src = '');
    image.onload = image.onerror = (event) => {
      signal?.removeEventListener('abort', cancel);
      resolve(typeof event !== 'string' && event.type === 'load' ? image : null);
    };
    signal?.addEventListener('abort', cancel);
    image.src = url;
  });
}

async function imageOf(picture: Blob): Promise<HTMLImageElement | null> {
  const url = URL.createObjectURL(picture);
  return loadImage(url).finally(() => URL.revokeObjectURL(url));
}

/**
 * Keeps tiles in IndexedDB. A host without CORS lets a page show its pictures but not read them, so those
 * are loaded as images, in the same order, and held for as long as the page is open.
 */
export function createStreets(tileUrl: string): StreetsService {
  const inPage = new Map<string, KeptTile & { readonly image: HTMLImageElement | null }>();
  // Tiles that were fetched as they were viewed are never stored, so nothing needs to read them.
  let loadsBy: 'fetch' | 'image' | 'either' = forbidsWholeRegions(tileUrl) ? 'image' : 'either';

  async function store(
    name: string,
    kind: KeptTile['kind'],
    picture: Blob,
    isToKeep: boolean,
  ): Promise<KeptTile> {
    const tile = { kind, bytes: picture.size, savedAt: Date.now() };
    if (isToKeep) await inTileStore('readwrite', (tiles) => tiles.put({ ...tile, name, tileUrl, picture }));
    else inPage.set(name, { ...tile, image: kind === 'picture' ? await imageOf(picture) : null });
    return tile;
  }

  async function fetchTile(
    name: string,
    url: string,
    signal: AbortSignal,
    isToKeep: boolean,
  ): Promise<KeptTile> {
    const response =
      loadsBy === 'image'
        ? null
        : await fetch(url, { signal, credentials: 'omit', cache: 'no-store' }).catch(() => null);
    if (response) {
      const { kind, body } = await readAnswer(response);
      if (kind === 'picture') loadsBy = 'fetch';
      return store(
        name,
        kind,
        new Blob([body], { type: response.headers.get('Content-Type') ?? '' }),
        isToKeep,
      );
    }
    const image = loadsBy === 'fetch' || signal.aborted ? null : await loadImage(url, signal);
    signal.throwIfAborted();
    if (!image && !navigator.onLine) throw new Error('There is no network');
    // Error pages seldom allow CORS, so a missing tile and a failing host look alike.
    if (!image && loadsBy === 'fetch') return store(name, 'unclear', new Blob(), isToKeep);
    if (image) loadsBy = 'image';
    const tile = {
      kind: image ? 'picture' : 'unclear',
      bytes: image ? GUESSED_BYTES : 0,
      savedAt: Date.now(),
    } as const;
    inPage.set(name, { ...tile, image });
    return tile;
  }

  async function erase(): Promise<void> {
    inPage.clear();
    await inTileStore('readwrite', (tiles) => tiles.clear());
  }

  return {
    source: {
      async pictureOf(tile) {
        const name = streetTileName(tile);
        const stored = await inTileStore<StoredTile | undefined>('readonly', (tiles) => tiles.get(name));
        return stored?.kind === 'picture' ? imageOf(stored.picture) : (inPage.get(name)?.image ?? null);
      },
    },

    async list() {
      const stored = await inTileStore<StoredTile[]>('readonly', (tiles) => tiles.getAll());
      if (stored.every((tile) => tile.tileUrl === tileUrl))
        return new Map<string, KeptTile>([...inPage, ...stored.map((tile) => [tile.name, tile] as const)]);
      await erase();
      return new Map();
    },

    fetch: (tile, signal, isToKeep) =>
      fetchTile(streetTileName(tile), streetTileUrl(tileUrl, tile), signal, isToKeep),

    async forget(names) {
      names.forEach((name) => inPage.delete(name));
      await inTileStore('readwrite', (tiles) => void names.forEach((name) => tiles.delete(name)));
    },

    erase,
  };
}
