import { AREA_LIFETIME_MS, blockAround, onePerCell, type TileId } from '@cwm/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectAreasOutage } from '../link/selectors';
import type { State } from '../state';

/** One per cell. */
export const selectAreas = createSelector([(state: State) => state.areas], onePerCell);

/** What the map shows as loaded. While the server is away, that is what the phone has kept from before. */
export function selectShownTileIds(state: State): readonly TileId[] {
  const { loadedTileIds, coverage } = state.region;
  return loadedTileIds.length === 0 && selectAreasOutage(state) ? coverage.tileIds : loadedTileIds;
}

/** The walker's whole block is loaded, and the server is answering for it. */
export function selectIsUpToDate({ link, region: { centreTileId, loadedTileIds } }: State): boolean {
  if (link.status !== 'live' || link.areTilesRefused || centreTileId === null) return false;
  return blockAround(centreTileId).every((tileId) => loadedTileIds.includes(tileId));
}

/** Since when the server knows, while an area from before then could still be live. */
export function selectKnownOnlySince({ region: { knownSince } }: State, now: number): number | null {
  return knownSince !== null && now - knownSince < AREA_LIFETIME_MS ? knownSince : null;
}
