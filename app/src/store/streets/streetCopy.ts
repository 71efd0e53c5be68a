import {
  MAX_STREET_BYTES,
  rangeOver,
  streetTileName,
  tilesIn,
  tilesToForget,
  zoomsToDraw,
  type KeptTile,
  type MapView,
  type StreetTile,
  type TileRange,
} from '@cwm/core';
import type { StreetsService } from '../../services/streetsTypes';

// Tidying leaves this much, so that it is not due again after the next tile.
const TIDY_BYTES = 0.8 * MAX_STREET_BYTES;

export interface StreetLayer {
  readonly zoom: number;
  /** Rises when the zoom has gained tiles. No map library looks again for a tile that it did not find. */
  readonly revision: number;
  /** Each of its pictures in view is also there in night colours. */
  readonly hasNightTwins: boolean;
}

/** What the device holds, and how much of it the map has been told of. */
export interface StreetCopy {
  kindOf(tile: StreetTile): KeptTile['kind'] | undefined;
  bytes(): number;
  fetch(tile: StreetTile, signal: AbortSignal): Promise<void>;
  read(): Promise<void>;
  /** Deletes whatever is too old or in none of these levels. The spare ones go too when room is short. */
  tidy(wanted: readonly TileRange[], spare: readonly TileRange[], now: number): Promise<void>;
  /** A zoom's new tiles are shown together, once the view awaits no more of them. */
  layersFor(view: MapView, isAwaited: (tile: StreetTile) => boolean): StreetLayer[];
}

export function createStreetCopy(
  service: StreetsService,
  isToKeep: (tile: StreetTile) => boolean,
): StreetCopy {
  let kept = new Map<string, KeptTile>();
  let shown = new Map<string, KeptTile>();
  let bytes = 0;
  /** By zoom: the pictures that have come since the map last read it. */
  const unshown = new Map<number, Map<string, KeptTile>>();
  const revisions = new Map<number, number>();

  const bytesOf = (names: readonly string[]): number =>
    names.reduce((sum, name) => sum + (kept.get(name)?.bytes ?? 0), 0);

  function revise(zoom: number): void {
    unshown.delete(zoom);
    revisions.set(zoom, (revisions.get(zoom) ?? 0) + 1);
  }

  return {
    kindOf: (tile) => kept.get(streetTileName(tile))?.kind,
    bytes: () => bytes,

    async fetch(tile, signal) {
      const name = streetTileName(tile);
      const answer = await service.fetch(tile, signal, isToKeep(tile));
      kept.set(name, answer);
      bytes += answer.bytes;
      if (answer.kind === 'picture')
        unshown.set(tile.z, (unshown.get(tile.z) ?? new Map()).set(name, answer));
    },

    async read() {
      kept = await service.list();
      shown = new Map(kept);
      [...unshown.keys()].forEach(revise);
    },

    async tidy(wanted, spare, now) {
      const wantedNames = new Set(wanted.flatMap(tilesIn).map(streetTileName));
      // Deleting a wanted tile would only have it fetched again, without end.
      const room = Math.max(TIDY_BYTES, bytesOf([...wantedNames]));
      const unwanted = tilesToForget(kept, [...wanted, ...spare], now, room);
      for (const tiles of [kept, shown, ...unshown.values()]) unwanted.forEach((name) => tiles.delete(name));
      bytes = bytesOf([...kept.keys()]);
      await service.forget(unwanted);
    },

    layersFor(view, isAwaited) {
      for (const [zoom, pictures] of unshown) {
        if (zoom > Math.round(view.zoom)) continue;
        const inView = tilesIn(rangeOver(view, zoom));
        if (inView.some(isAwaited) || !inView.some((tile) => pictures.has(streetTileName(tile)))) continue;
        pictures.forEach((picture, name) => shown.set(name, picture));
        revise(zoom);
      }
      return zoomsToDraw(shown, view).map((zoom) => ({
        zoom,
        revision: revisions.get(zoom) ?? 0,
        hasNightTwins: tilesIn(rangeOver(view, zoom))
          .map((tile) => shown.get(streetTileName(tile)))
          .every((tile) => tile?.kind !== 'picture' || tile.hasNightTwin),
      }));
    },
  };
}
