import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { appReset } from '../events';

/** Only times, and only those of the last hour: no place and no category. */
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
  extraReducers: (builder) => builder.addCase(appReset, () => initialState),
});

export const { reportAccepted, reportLimitsChanged } = reportsSlice.actions;
