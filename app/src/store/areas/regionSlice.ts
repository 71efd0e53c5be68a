import { regionTileIdSchema, type Coverage, type RegionTileId } from '@cwm/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { linkMoved } from '../link/linkSlice';
import { fixesReceived } from '../position/positionSlice';
import { areasExpired } from './areasSlice';

/** When the areas were last known to be up to date, and around which tile. */
export const syncedSchema = z.object({ at: z.number(), centreTileId: regionTileIdSchema.nullable() });

interface RegionState {
  /** The middle of the subscribed block: the only stored trace of where the walker is. */
  centreTileId: RegionTileId | null;
  /** The centre tile of a map that was moved beyond the walker's block. */
  viewedRegionTileId: RegionTileId | null;
  /** Where the map opens on a phone that gives no position. It is stored, and the next fix erases it. */
  lastViewedTileId: RegionTileId | null;
  /** The tiles whose areas have arrived. They stay through an outage, under the offline banner. */
  loadedRegionTileIds: readonly RegionTileId[];
  coverage: Coverage;
  synced: z.infer<typeof syncedSchema> | null;
  /** The server knows of no report from before this time. */
  knownSince: number | null;
}

const NO_COVERAGE: Coverage = { tileIds: [], at: 0, expiredBy: 0 };

const initialState: RegionState = {
  centreTileId: null,
  viewedRegionTileId: null,
  lastViewedTileId: null,
  loadedRegionTileIds: [],
  coverage: NO_COVERAGE,
  synced: null,
  knownSince: null,
};

export const regionSlice = createSlice({
  name: 'region',
  initialState,
  reducers: {
    centreRegionTileEntered(state, { payload }: PayloadAction<RegionTileId>) {
      state.centreTileId = payload;
    },
    regionViewed(state, { payload }: PayloadAction<RegionTileId | null>) {
      state.viewedRegionTileId = payload;
    },
    regionViewedWithoutLocation(state, { payload }: PayloadAction<RegionTileId>) {
      state.lastViewedTileId = payload;
    },
    coverageLost: (state) => ({ ...state, coverage: NO_COVERAGE }),
    /** The server answered a `subscribe`: the areas of these tiles are up to date. */
    regionTilesSynced: (
      state,
      {
        payload: { tileIds, now, knownSince },
      }: PayloadAction<{ tileIds: readonly RegionTileId[]; now: number; knownSince?: number }>,
    ) => ({
      ...state,
      loadedRegionTileIds:
        state.loadedRegionTileIds.join() === tileIds.join() ? state.loadedRegionTileIds : tileIds,
      coverage: { tileIds, at: now, expiredBy: 0 },
      // A block names its centre first.
      synced: tileIds[0] ? { at: now, centreTileId: tileIds[0] } : state.synced,
      knownSince: knownSince ?? null,
    }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(areasExpired, ({ coverage }, { payload: now }) => {
        coverage.expiredBy = Math.max(coverage.expiredBy, now);
      })
      .addCase(fixesReceived, (state) => {
        state.lastViewedTileId = null;
      })
      .addCase(linkMoved, (state, { payload: { status } }) => {
        if (status === 'idle' && state.loadedRegionTileIds.length > 0) state.loadedRegionTileIds = [];
      }),
});

export const {
  centreRegionTileEntered,
  regionViewed,
  regionViewedWithoutLocation,
  coverageLost,
  regionTilesSynced,
} = regionSlice.actions;
