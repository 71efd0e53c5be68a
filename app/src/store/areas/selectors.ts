import { AREA_LIFETIME_MS, blockAround, onePerCell, type RegionTileId } from '@cwm/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectAreasOutage } from '../link/selectors';
import type { State } from '../state';

/** One per cell. */
export const selectAreas = createSelector([(state: State) => state.areas], onePerCell);

/** What the map shows as loaded. While the server is away, that is what the phone has kept from before. */
export function selectShownRegionTileIds(state: State): readonly RegionTileId[] {
  const { loadedRegionTileIds, coverage } = state.region;
  return loadedRegionTileIds.length === 0 && selectAreasOutage(state)
    ? coverage.tileIds
    : loadedRegionTileIds;
}

/** The walker's whole block is loaded, and the server is answering for it. */
export function selectIsUpToDate({ link, region: { centreTileId, loadedRegionTileIds } }: State): boolean {
  if (link.status !== 'live' || link.areRegionTilesRefused || centreTileId === null) return false;
  return blockAround(centreTileId).every((tileId) => loadedRegionTileIds.includes(tileId));
}

/** Since when the server knows, while an area from before then could still be live. */
export function selectKnownOnlySince({ region: { knownSince } }: State, now: number): number | null {
  return knownSince !== null && now - knownSince < AREA_LIFETIME_MS ? knownSince : null;
}
