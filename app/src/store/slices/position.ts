import { ALERT_FIX, REPORT_FIX, type PrecisePosition } from '@cwm/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { appReset } from '../events';

export type PositionQuality = 'none' | 'weak' | 'good';

/** Never stored. Each field holds the newest fix that is accurate enough for its use. */
interface PositionState {
  latest: PrecisePosition | null;
  forAlerts: PrecisePosition | null;
  forReports: PrecisePosition | null;
  quality: PositionQuality;
}

const initialState: PositionState = { latest: null, forAlerts: null, forReports: null, quality: 'none' };

export const positionSlice = createSlice({
  name: 'position',
  initialState,
  reducers: {
    fixesReceived(state, { payload }: PayloadAction<{ fixes: PrecisePosition[]; phoneNow: number }>) {
      const newest = (current: PrecisePosition | null, accuracyM: number): PrecisePosition | null =>
        payload.fixes
          .filter((fix) => fix.accuracyM <= accuracyM)
          .reduce(
            (best, fix) => (best && best.takenAt > fix.takenAt ? best : fix),
            // After the clock is set back, the held fix would look newer than any other.
            current && current.takenAt <= payload.phoneNow ? current : null,
          );
      state.latest = newest(state.latest, Infinity);
      state.forAlerts = newest(state.forAlerts, ALERT_FIX.accuracyM);
      state.forReports = newest(state.forReports, REPORT_FIX.accuracyM);
    },
    qualityChanged(state, { payload }: PayloadAction<PositionQuality>) {
      state.quality = payload;
    },
    positionForgotten: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(appReset, () => initialState),
});

export const { fixesReceived, qualityChanged, positionForgotten } = positionSlice.actions;
