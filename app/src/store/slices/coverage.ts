import type { TileId } from '@cwm/core';
import { createSlice } from '@reduxjs/toolkit';
import { appReset, synced } from '../events';
import { areasExpired } from './areas';

/** How complete the known areas are, so that a new connection need not download them all again. */
export interface Coverage {
  /** No area of these tiles that was last updated before `at` is missing. */
  readonly tileIds: readonly TileId[];
  readonly at: number;
  /** The latest time by which areas were dropped since. A clock that was ahead dropped live ones. */
  readonly expiredBy: number;
}

export const NO_COVERAGE: Coverage = { tileIds: [], at: 0, expiredBy: 0 };

export const coverageSlice = createSlice({
  name: 'coverage',
  initialState: NO_COVERAGE,
  reducers: { coverageLost: () => NO_COVERAGE },
  extraReducers: (builder) =>
    builder
      .addCase(synced, (_, { payload }) => ({
        tileIds: payload.tileIds,
        at: payload.serverNow,
        expiredBy: 0,
      }))
      .addCase(areasExpired, (state, { payload: now }) => {
        state.expiredBy = Math.max(state.expiredBy, now);
      })
      .addCase(appReset, () => NO_COVERAGE),
});

export const { coverageLost } = coverageSlice.actions;
