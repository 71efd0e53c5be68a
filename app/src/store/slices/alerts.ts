import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { appReset, synced } from '../events';

interface AlertsState {
  /** The AlertLog: when each area, by id, last raised an alert. */
  log: Record<string, number>;
  outdatedNoticeSent: boolean;
  /** To the minute, by the phone's clock. Null while alerts are off. */
  lastRunAt: number | null;
  /** When the system last stopped the app with alerts on, until the user has seen that. */
  pausedAt: number | null;
}

const initialState: AlertsState = { log: {}, outdatedNoticeSent: false, lastRunAt: null, pausedAt: null };

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertsLogged(state, { payload }: PayloadAction<{ areaIds: string[]; at: number }>) {
      for (const id of payload.areaIds) state.log[id] = payload.at;
    },
    alertsForgotten(state, { payload: areaIds }: PayloadAction<string[]>) {
      for (const id of areaIds) delete state.log[id];
    },
    alertHealthChanged(state, { payload }: PayloadAction<Partial<Omit<AlertsState, 'log'>>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(synced, (state, { payload }) => {
        if (payload.tileIds.length > 0) state.outdatedNoticeSent = false;
      })
      .addCase(appReset, () => initialState),
});

export const { alertsLogged, alertsForgotten, alertHealthChanged } = alertsSlice.actions;
