import { AREA_LIFETIME_MS, blockAround, onePerCell, type TileId } from '@cwm/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectIsUnlocked } from '../account/selectors';
import { selectIsSharing } from '../contacts/selectors';
import { selectAreasOutage } from '../link/selectors';
import type { State } from '../state';

/** A running share goes on after a lapse, and still tells contacts about areas. */
export const selectNeedsAreas = (state: State): boolean => selectIsUnlocked(state) || selectIsSharing(state);

/** One per cell. */
export const selectAreas = createSelector([(state: State) => state.areas], onePerCell);

export const selectWantedTileIds = createSelector(
  [
    (state: State) => (selectNeedsAreas(state) ? state.region.centreTileId : null),
    (state: State) => (selectIsUnlocked(state) && state.device.inFront ? state.region.viewedTileId : null),
  ],
  (...centres): TileId[] => [...new Set(centres.flatMap((tileId) => (tileId ? blockAround(tileId) : [])))],
);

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
