import { regionTileBounds, type RegionTileId } from '../geo/grid';
import { rangeOver, type StreetTileRange } from './streetTile';

/** About 500 m a tile. Beyond it the picture is scaled. */
export const FINEST_STREET_ZOOM = 16;
/** Beyond this zoom, the regions around are too large to fetch just in case. */
export const FINEST_BLOCK_ZOOM = 14;
export const MAX_LEVEL_TILES = 1024;

/** Every tile of this zoom that touches the region. */
export function levelOf(region: RegionTileId, z: number): StreetTileRange {
  return rangeOver(regionTileBounds(region), z);
}

/** The lowest zoom at which a tile is narrower than the region, and so could tell a part of it. */
export function firstZoomOf(region: RegionTileId): number {
  const { west, east } = regionTileBounds(region);
  return Math.ceil(Math.log2(360 / (east - west)));
}

/** Tiles shrink towards the poles, so there the streets stop at a lower zoom. */
export function lastZoomOf(region: RegionTileId): number {
  for (let z = FINEST_STREET_ZOOM; ; z--) {
    const { left, right, top, bottom } = levelOf(region, z);
    if ((right - left + 1) * (bottom - top + 1) <= MAX_LEVEL_TILES) return z;
  }
}

/** The finest zoom that the regions around this one are fetched at. */
export function lastBlockZoomOf(region: RegionTileId): number {
  return Math.min(FINEST_BLOCK_ZOOM, lastZoomOf(region) - 1);
}

/** With both ends included. */
export function zoomsBetween(first: number, last: number): number[] {
  return Array.from({ length: Math.max(0, last - first + 1) }, (_, step) => first + step);
}
