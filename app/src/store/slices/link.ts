import type { TileId } from '@cwm/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { synced } from '../events';

/** `offline` lasts from the first failure to the next answer, through every retry. */
export type LinkStatus = 'idle' | 'connecting' | 'live' | 'offline';

interface LinkState {
  status: LinkStatus;
  /** Differs for each connection. Null unless the link is live. */
  connectionId: number | null;
  /** The tiles whose areas have arrived. They stay through an outage, under the offline banner. */
  loadedTileIds: TileId[];
  /** The phone's clock may have been changed unseen, and the server is being asked for the time. */
  isTimeInDoubt: boolean;
}

const initialState: LinkState = {
  status: 'idle',
  connectionId: null,
  loadedTileIds: [],
  isTimeInDoubt: true,
};

export const linkSlice = createSlice({
  name: 'link',
  initialState,
  reducers: {
    linkWentDown(state, { payload }: PayloadAction<Exclude<LinkStatus, 'live'>>) {
      state.status = payload;
      state.connectionId = null;
      if (payload === 'idle' && state.loadedTileIds.length > 0) state.loadedTileIds = [];
    },
    timeDoubted: (state) => void (state.isTimeInDoubt = true),
    /** The server will not be asked, or does not answer, so the phone's clock has to do. */
    timeAssumed: (state) => void (state.isTimeInDoubt = false),
  },
  extraReducers: (builder) =>
    builder.addCase(synced, (state, { payload }) => {
      state.status = 'live';
      state.isTimeInDoubt = false;
      state.connectionId = payload.connectionId;
      if (state.loadedTileIds.join() !== payload.tileIds.join()) state.loadedTileIds = payload.tileIds;
    }),
});

export const { linkWentDown, timeDoubted, timeAssumed } = linkSlice.actions;
