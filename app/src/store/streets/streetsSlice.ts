import type { MapView } from '@cwm/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { appReset } from '../events';
import type { StreetLayer } from './streetCopy';

export interface StreetsReport {
  readonly layers: readonly StreetLayer[];
  /** How much of what the view needs has come, in per cent. Null unless it is coming now. */
  readonly progress: number | null;
  /** The view has no streets, and none are on their way. */
  readonly isUnavailable: boolean;
}

interface StreetsState {
  /** Null while no map is on screen. Never stored. */
  readonly view: MapView | null;
  readonly report: StreetsReport;
  /** The user has accepted that OpenStreetMap's servers see which streets are shown. */
  readonly isOsmAccepted: boolean;
}

const initialState: StreetsState = {
  view: null,
  report: { layers: [], progress: null, isUnavailable: false },
  isOsmAccepted: false,
};

export const streetsSlice = createSlice({
  name: 'streets',
  initialState,
  reducers: {
    streetsViewed: (state, { payload: view }: PayloadAction<MapView | null>): StreetsState => ({
      ...state,
      view,
    }),
    streetsReported: (state, { payload: report }: PayloadAction<StreetsReport>): StreetsState => ({
      ...state,
      report,
    }),
    osmAccepted: (state): StreetsState => ({ ...state, isOsmAccepted: true }),
  },
  extraReducers: (builder) => builder.addCase(appReset, () => initialState),
});

export const { streetsViewed, streetsReported, osmAccepted } = streetsSlice.actions;
