import type { TileId } from '../geo/grid';
import { DAY_MS } from '../time';
import { FINEST_STREET_ZOOM, lastZoomOf, levelOf } from './levels';
import { rangeOver, streetTileName, tilesIn, type TileRange } from './streetTile';
import type { MapView } from './wanted';

export const KEEP_STREETS_MS = 30 * DAY_MS;
export const MAX_STREET_BYTES = 100_000_000;
export const MAX_TILE_BYTES = 1_000_000;
// Scaled further than this, a tile is a blur of a few pixels.
const MAX_SCALED_ZOOMS = 5;

export interface KeptTile {
  /** A blank is a tile that the host does not have. An unclear one it may have: it is asked for again. */
  readonly kind: 'picture' | 'blank' | 'unclear';
  readonly bytes: number;
  /** It is also there in night colours, which `bytes` includes. */
  readonly hasNightTwin?: boolean;
  /** By the phone's clock. */
  readonly savedAt: number;
}

/** By `streetTileName`. */
export type KeptTiles = ReadonlyMap<string, KeptTile>;

/** Every level of these regions, in the order in which they deserve room. */
export function levelsOfBlock(block: readonly TileId[]): TileRange[] {
  return Array.from({ length: FINEST_STREET_ZOOM + 1 }, (_, z) =>
    block.filter((region) => z <= lastZoomOf(region)).map((region) => levelOf(region, z)),
  ).flat();
}

/**
 * The names of the tiles to delete. Of each level, earlier ones first and while there is room, only an
 * unbroken run from its start is kept, so what is left looks the same whichever part was viewed.
 */
export function tilesToForget(
  kept: KeptTiles,
  levels: readonly TileRange[],
  now: number,
  roomBytes: number,
): string[] {
  const staying = new Set<string>();
  let room = roomBytes;
  for (const level of levels) {
    for (const name of tilesIn(level).map(streetTileName)) {
      if (staying.has(name)) continue;
      const tile = kept.get(name);
      if (!tile || Math.abs(now - tile.savedAt) >= KEEP_STREETS_MS || tile.bytes > room) break;
      staying.add(name);
      room -= tile.bytes;
    }
  }
  return [...kept.keys()].filter((name) => !staying.has(name));
}

/** The zooms to draw, coarsest first: the sharpest there is, over coarser ones wherever it has gaps. */
export function zoomsToDraw(kept: KeptTiles, view: MapView): number[] {
  const sharpest = Math.min(FINEST_STREET_ZOOM, Math.round(view.zoom));
  const zooms: number[] = [];
  for (let z = sharpest; z >= Math.max(0, sharpest - MAX_SCALED_ZOOMS); z--) {
    const isThere = tilesIn(rangeOver(view, z)).map(
      (tile) => kept.get(streetTileName(tile))?.kind === 'picture',
    );
    if (isThere.includes(true)) zooms.unshift(z);
    if (!isThere.includes(false)) break;
  }
  return zooms;
}
