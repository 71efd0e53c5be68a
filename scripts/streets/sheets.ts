import { FINEST_STREET_ZOOM, rangeOver, type Bounds, type StreetTileRange } from '@cwm/core';

/** In street tiles. That makes 4,096 pixels, the largest canvas that MapLibre draws. */
const SHEET_SIDE = 8;

/**
 * A sheet is a rectangle of street tiles that is drawn as one picture and then cut up. These cover every zoom of a
 * town.
 */
export function sheetsOver(town: Bounds): StreetTileRange[] {
  const sheets: StreetTileRange[] = [];
  for (let z = 0; z <= FINEST_STREET_ZOOM; z++) {
    const all = rangeOver(town, z);
    for (let top = all.top; top <= all.bottom; top += SHEET_SIDE) {
      const bottom = Math.min(all.bottom, top + SHEET_SIDE - 1);
      for (let left = all.left; left <= all.right; left += SHEET_SIDE)
        sheets.push({ z, top, bottom, left, right: Math.min(all.right, left + SHEET_SIDE - 1) });
    }
  }
  return sheets;
}
