import { SECOND_MS } from '@cwm/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const TRANSIT_MS = 15 * SECOND_MS;

/** Whether the server's time and the phone's are close enough to stem from one report. */
export const isSameReport = (serverTime: number, phoneTime: number): boolean =>
  Math.abs(serverTime - phoneTime) <= TRANSIT_MS;

/** Only times, and only those of the last hour: no place and no category. Reset App does not lift the limit. */
interface ReportsState {
  times: number[];
  /** Set when the server refused. */
  blockedUntil: number | null;
  /** A report left at this time, and no answer has come. */
  unansweredAt: number | null;
}

const initialState: ReportsState = { times: [], blockedUntil: null, unansweredAt: null };

export const reportsSlice = createSlice({
  name: 'reports',
  initialState,
  reducers: {
    reportAccepted(state, { payload: now }: PayloadAction<number>) {
      state.times.push(now);
      state.unansweredAt = null;
    },
    reportLimitsChanged: (state, { payload }: PayloadAction<Partial<ReportsState>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { reportAccepted, reportLimitsChanged } = reportsSlice.actions;
