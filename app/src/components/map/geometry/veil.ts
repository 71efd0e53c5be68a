import { MAX_MAP_LAT, regionTileBounds, type Bounds, type RegionTileId } from '@cwm/core';

// Apple's map draws an edge the short way round the world, so no patch may span half of it.
const MAX_PATCH_DEGREES = 120;

function patches({ south, west, north, east }: Bounds): Bounds[] {
  if (north <= south) return [];
  const pieces: Bounds[] = [];
  for (let from = west; from < east; from += MAX_PATCH_DEGREES) {
    pieces.push({ south, north, west: from, east: Math.min(east, from + MAX_PATCH_DEGREES) });
  }
  return pieces;
}

/**
 * Rectangles that cover the whole map except the given regions, without overlap and within ±180.
 * It does not depend on the view, so no fling is fast enough to show unloaded ground as clear.
 */
export function veilAround(loadedRegionIds: readonly RegionTileId[]): Bounds[] {
  const regions = loadedRegionIds
    .map(regionTileBounds)
    .filter(({ south, north }) => north > -MAX_MAP_LAT && south < MAX_MAP_LAT)
    .sort((a, b) => a.south - b.south || a.west - b.west);
  const gaps: Bounds[] = [];
  // The row of regions being swept from west to east, and how far the sweep has come.
  let row = { south: -MAX_MAP_LAT, north: -MAX_MAP_LAT };
  let west = 180;
  for (const region of regions) {
    if (region.north !== row.north) {
      gaps.push(
        { ...row, west, east: 180 },
        { south: row.north, north: region.south, west: -180, east: 180 },
      );
      row = { south: region.south, north: region.north };
      west = -180;
    }
    gaps.push({ ...row, west, east: region.west });
    west = region.east;
  }
  gaps.push({ ...row, west, east: 180 }, { south: row.north, north: MAX_MAP_LAT, west: -180, east: 180 });
  return gaps.flatMap(patches);
}
