import type { TileId } from '@cwm/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { appReset, synced } from '../events';

interface SyncState {
  /** The middle of the subscribed block: the only stored trace of where the walker is. */
  centreTileId: TileId | null;
  /** When the areas were last known to be up to date. */
  syncedAt: number | null;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
}

const initialState: SyncState = { centreTileId: null, syncedAt: null, clockOffsetMs: 0 };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    clockCorrected(state, { payload: aheadMs }: PayloadAction<number>) {
      state.clockOffsetMs -= aheadMs;
    },
    centreTileChanged(state, { payload }: PayloadAction<TileId>) {
      state.centreTileId = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(synced, (state, { payload }) => {
        if (payload.tileIds.length > 0) state.syncedAt = payload.serverNow;
      })
      .addCase(appReset, ({ clockOffsetMs }) => ({ ...initialState, clockOffsetMs })),
});

export const { centreTileChanged, clockCorrected } = syncSlice.actions;
