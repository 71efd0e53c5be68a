import {
  rangeOver,
  streetTileNamed,
  streetTileNamesIn,
  streetTilesToForget,
  zoomsToDraw,
  type Keeping,
  type KeptStreetTile,
  type KeptStreetTiles,
  type MapView,
  type PhoneTime,
  type StreetTileAnswer,
} from '@cwm/core';
import type { StreetsService } from '../../services/streetsTypes';

export interface StreetLayer {
  readonly zoom: number;
  /** Rises when the zoom has gained tiles. No map library looks again for a tile that it did not find. */
  readonly revision: number;
  /** Each of its pictures in view is also there in night colours. */
  readonly hasNightTwins: boolean;
  /** In pixels. A wider picture shows the same ground more sharply. */
  readonly pictureWidth: number;
}

/** What the device holds, and how much of it the map has been told of. */
export interface StreetCopy {
  kept(): KeptStreetTiles;
  bytes(): number;
  fetch(name: string, signal: AbortSignal): Promise<StreetTileAnswer>;
  /** Lists the files anew, since the system may have cleared some, and deletes those that are not to be kept. */
  tidy(keeping: Keeping, now: PhoneTime): Promise<void>;
  erase(): Promise<void>;
  /** A zoom's new tiles are shown together, once no more are coming for the view. */
  layersFor(view: MapView, isComing: (name: string) => boolean): StreetLayer[];
}

export function createStreetCopy(service: StreetsService): StreetCopy {
  let kept = new Map<string, KeptStreetTile>();
  let shown = new Map<string, KeptStreetTile>();
  let bytes = 0;
  /** By zoom: the pictures that have come since the map last read it. */
  const unshown = new Map<number, Map<string, KeptStreetTile>>();
  const revisions = new Map<number, number>();

  function revise(zoom: number): void {
    unshown.delete(zoom);
    revisions.set(zoom, (revisions.get(zoom) ?? 0) + 1);
  }

  function hold(tiles: Map<string, KeptStreetTile>): void {
    kept = tiles;
    shown = new Map(tiles);
    bytes = [...tiles.values()].reduce((sum, tile) => sum + tile.bytes, 0);
    [...unshown.keys()].forEach(revise);
  }

  return {
    kept: () => kept,
    bytes: () => bytes,

    async fetch(name, signal) {
      const tile = streetTileNamed(name);
      const answer = await service.fetch(tile, signal);
      if (answer.is !== 'kept') return answer;
      bytes += answer.tile.bytes - (kept.get(name)?.bytes ?? 0);
      kept.set(name, answer.tile);
      unshown.set(tile.z, (unshown.get(tile.z) ?? new Map()).set(name, answer.tile));
      return answer;
    },

    async tidy(keeping, now) {
      const listed = await service.list();
      const unwanted = streetTilesToForget(listed, keeping, now);
      unwanted.forEach((name) => listed.delete(name));
      hold(listed);
      if (unwanted.length > 0) await service.forget(unwanted);
    },

    async erase() {
      await service.erase();
      hold(await service.list());
    },

    layersFor(view, isComing) {
      const namesInView = (zoom: number): string[] => streetTileNamesIn([rangeOver(view, zoom)]);
      for (const [zoom, pictures] of unshown) {
        if (zoom > Math.round(view.zoom)) continue;
        const names = namesInView(zoom);
        if (!names.some((name) => pictures.has(name)) || names.some(isComing)) continue;
        pictures.forEach((picture, name) => shown.set(name, picture));
        revise(zoom);
      }
      return zoomsToDraw(shown, view).map((zoom) => {
        const pictures = namesInView(zoom).flatMap((name) => shown.get(name) ?? []);
        return {
          zoom,
          revision: revisions.get(zoom) ?? 0,
          hasNightTwins: pictures.every(({ hasNightTwin }) => hasNightTwin),
          pictureWidth: Math.max(...pictures.map(({ width }) => width)),
        };
      });
    },
  };
}
