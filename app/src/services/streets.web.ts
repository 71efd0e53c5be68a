import {
  forbidsWholeRegions,
  nightTwinOf,
  pictureWidthOf,
  streetTileName,
  streetTileUrl,
  type KeptStreetTile,
  type StreetTileAnswer,
} from '@cwm/core';
import { fetchPicture } from './streetsAnswer';
import { inTileStore, type StoredTile } from './streetsDatabase.web';
import type { StreetsService } from './streetsTypes';

// A page cannot learn the size of a picture that came without CORS.
const GUESSED_BYTES = 30_000;

function loadImage(url: string, signal?: AbortSignal): Promise<HTMLImageElement | null> {
  return new Promise((resolve) => {
    const image = new Image();
    const cancel = (): void => {
      image.src = '';
    };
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

/** Version 2 stored no widths, and kept refusals and junk beside its pictures. Null for those. */
async function measure(tile: StoredTile): Promise<number | null> {
  const width = pictureWidthOf(new Uint8Array(await tile.picture.arrayBuffer()));
  if (width !== null) await inTileStore('readwrite', (tiles) => tiles.put({ ...tile, width }));
  return width;
}

/**
 * Keeps tiles in IndexedDB. A host without CORS lets a page show its pictures but not read them, so those
 * are loaded as images, in the same order, and held for as long as the page is open.
 */
export function createStreets(tileUrl: string): StreetsService {
  const inPage = new Map<string, KeptStreetTile & { readonly image: HTMLImageElement }>();
  // Tiles that were fetched as they were viewed are never stored, so nothing needs to read them.
  let loadsBy: 'fetch' | 'image' | 'either' = forbidsWholeRegions(tileUrl) ? 'image' : 'either';

  async function save(name: string, bytes: Uint8Array<ArrayBuffer>, width: number): Promise<KeptStreetTile> {
    const tile = { bytes: bytes.length, width, savedAt: Date.now() };
    await inTileStore('readwrite', (tiles) =>
      tiles.put({ ...tile, name, tileUrl, picture: new Blob([bytes]) }),
    );
    loadsBy = 'fetch';
    return tile;
  }

  async function loadAsImage(name: string, url: string, signal: AbortSignal): Promise<StreetTileAnswer> {
    const image = loadsBy === 'fetch' || signal.aborted ? null : await loadImage(url, signal);
    signal.throwIfAborted();
    // Error pages seldom allow CORS, so a missing tile and a failing host look alike.
    if (!image) return { is: navigator.onLine ? 'refused' : 'failed', receivedBytes: 0 };
    loadsBy = 'image';
    const tile = { bytes: GUESSED_BYTES, width: image.naturalWidth, savedAt: Date.now() };
    inPage.set(name, { ...tile, image });
    return { is: 'kept', tile, receivedBytes: GUESSED_BYTES };
  }

  async function forget(names: readonly string[]): Promise<void> {
    names.forEach((name) => inPage.delete(name));
    await inTileStore('readwrite', (tiles) => names.map((name) => tiles.delete(name)).at(-1));
  }

  return {
    source: {
      async pictureOf(tile, isNight) {
        const name = streetTileName(tile);
        const stored = await inTileStore<StoredTile | undefined>('readonly', (tiles) => tiles.get(name));
        const twin =
          stored && isNight ? nightTwinOf(new Uint8Array(await stored.picture.arrayBuffer())) : null;
        const picture = twin ? new Blob([new Uint8Array(twin)]) : stored?.picture;
        const image = picture ? await imageOf(picture) : inPage.get(name)?.image;
        return image ? { image, isNightTwin: twin !== null } : null;
      },
    },

    async list() {
      const stored = await inTileStore<StoredTile[]>('readonly', (tiles) => tiles.getAll());
      const kept = new Map<string, KeptStreetTile>(inPage);
      const measuring = stored.map(async (tile) => {
        const width = tile.tileUrl === tileUrl ? (tile.width ?? (await measure(tile))) : null;
        if (width !== null) kept.set(tile.name, { bytes: tile.bytes, savedAt: tile.savedAt, width });
      });
      await Promise.all(measuring);
      const unusable = stored.map(({ name }) => name).filter((name) => !kept.has(name));
      if (unusable.length > 0) await forget(unusable);
      return kept;
    },

    fetch(tile, signal) {
      const [name, url] = [streetTileName(tile), streetTileUrl(tileUrl, tile)];
      if (loadsBy === 'image') return loadAsImage(name, url, signal);
      return fetchPicture(url, { signal, cache: 'no-store' }, (bytes, width) =>
        save(name, bytes, width),
      ).catch(() => loadAsImage(name, url, signal));
    },

    forget,

    async erase() {
      inPage.clear();
      await inTileStore('readwrite', (tiles) => tiles.clear());
    },
  };
}
