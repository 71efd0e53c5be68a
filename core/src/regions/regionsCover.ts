import { wrapLng } from '../geo/distance';
import { centreOf, regionTileBounds, type Bounds, type RegionTileId } from '../geo/grid';

/** The share of the bounds that rounding errors may leave uncovered. */
const ROUNDING = 1e-6;

/** Whether these regions leave no part of the bounds out. Their rows are staggered, so corners prove nothing. */
export function regionsCover(regionIds: readonly RegionTileId[], bounds: Bounds): boolean {
  const { south, west, north, east } = bounds;
  const middleLng = (west + east) / 2;
  let covered = 0;
  for (const regionId of new Set(regionIds)) {
    const region = regionTileBounds(regionId);
    // A map's bounds may lie past longitude 180.
    const { lng } = centreOf(region);
    const shift = middleLng + wrapLng(lng - middleLng) - lng;
    const width = Math.min(east, region.east + shift) - Math.max(west, region.west + shift);
    const height = Math.min(north, region.north) - Math.max(south, region.south);
    covered += Math.max(0, width) * Math.max(0, height);
  }
  return covered >= (1 - ROUNDING) * (east - west) * (north - south);
}
