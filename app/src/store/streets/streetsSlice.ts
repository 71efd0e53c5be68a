import { METERED_STREET_BYTES, meteredOn, type MeteredDay, type StreetView } from '@cwm/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { appReset } from '../events';
import type { StreetLayer } from './streetCopy';

export interface StreetsSummary {
  readonly layers: readonly StreetLayer[];
  /** How much of what the view needs has come, in per cent. Null unless it is coming now. */
  readonly progress: number | null;
  /** The view has no streets, and none are on their way. */
  readonly isUnavailable: boolean;
  /** Streets are missing because the day's allowance for a metered network is used up. */
  readonly isOverAllowance: boolean;
  /** The size of the copy, for Settings. It is not kept up while the map is on screen. */
  readonly keptBytes: number;
}

interface StreetsState {
  /** Null while no map is on screen. Never stored. */
  readonly view: StreetView | null;
  /** The Report Sheet holds the map. */
  readonly isReporting: boolean;
  /** How often Reset App or Settings has cleared the streets in this process. */
  readonly clearCount: number;
  readonly summary: StreetsSummary;
  /** The user has accepted that OpenStreetMap's servers see which streets are shown. */
  readonly isOsmAccepted: boolean;
  /** The latest day on which streets came over a metered network. */
  readonly metered: MeteredDay | null;
}

const initialState: StreetsState = {
  view: null,
  isReporting: false,
  clearCount: 0,
  summary: { layers: [], progress: null, isUnavailable: false, isOverAllowance: false, keptBytes: 0 },
  isOsmAccepted: false,
  metered: null,
};

export const streetsSlice = createSlice({
  name: 'streets',
  initialState,
  reducers: {
    streetsViewed: (state, { payload: view }: PayloadAction<StreetView | null>): StreetsState => ({
      ...state,
      view,
    }),
    streetsSummaryChanged: (state, { payload: summary }: PayloadAction<StreetsSummary>): StreetsState => ({
      ...state,
      summary,
    }),
    reportSheetShown: (state, { payload: isReporting }: PayloadAction<boolean>): StreetsState => ({
      ...state,
      isReporting,
    }),
    osmAccepted: (state): StreetsState => ({ ...state, isOsmAccepted: true }),
    streetsCleared: (state): StreetsState => ({ ...state, clearCount: state.clearCount + 1 }),
    meteredStreetsReceived(state, { payload }: PayloadAction<{ day: number; bytes: number }>) {
      const before = meteredOn(payload.day, state.metered);
      state.metered = { ...before, usedBytes: before.usedBytes + payload.bytes };
    },
    moreStreetsAllowed({ metered }) {
      if (metered) metered.allowedBytes = metered.usedBytes + METERED_STREET_BYTES;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(appReset, ({ clearCount }): StreetsState => ({
      ...initialState,
      clearCount: clearCount + 1,
    })),
});

export const {
  streetsViewed,
  streetsSummaryChanged,
  reportSheetShown,
  osmAccepted,
  streetsCleared,
  meteredStreetsReceived,
  moreStreetsAllowed,
} = streetsSlice.actions;
