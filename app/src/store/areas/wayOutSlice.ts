import type { WayOut } from '@cwm/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** It holds a place, so it is never stored. */
export interface WayOutState {
  /** The one answer that the card, the map's arrow and the notification all give. */
  readonly way: WayOut | null;
  /** The walker is inside an area, or has been and is not yet well away from them. */
  readonly hasBeenInside: boolean;
}

const initialState: WayOutState = { way: null, hasBeenInside: false };

export const wayOutSlice = createSlice({
  name: 'wayOut',
  initialState,
  reducers: {
    wayOutChanged: (_, { payload }: PayloadAction<WayOutState>) => payload,
  },
});

export const { wayOutChanged } = wayOutSlice.actions;
