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
  /** The Report Sheet holds the map. */
  readonly isReporting: boolean;
  /** How often Reset App has run in this process. */
  readonly resets: number;
  readonly report: StreetsReport;
  /** The user has accepted that OpenStreetMap's servers see which streets are shown. */
  readonly isOsmAccepted: boolean;
}

const initialState: StreetsState = {
  view: null,
  isReporting: false,
  resets: 0,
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
    reportSheetShown: (state, { payload: isReporting }: PayloadAction<boolean>): StreetsState => ({
      ...state,
      isReporting,
    }),
    osmAccepted: (state): StreetsState => ({ ...state, isOsmAccepted: true }),
  },
  extraReducers: (builder) =>
    builder.addCase(appReset, ({ resets }): StreetsState => ({ ...initialState, resets: resets + 1 })),
});

export const { streetsViewed, streetsReported, reportSheetShown, osmAccepted } = streetsSlice.actions;
