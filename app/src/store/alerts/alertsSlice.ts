import { correctedAlertTime } from '@cwm/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { tilesSynced } from '../areas/regionSlice';
import { timeConfirmed } from '../clock/clockSlice';
import { appReset } from '../events';

export const storedAlertsSchema = z.object({
  /** The AlertLog: when each area, by id, last raised an alert. */
  log: z.record(z.string(), z.number()),
  outdatedNoticeSent: z.boolean(),
  /** To the minute. Null while alerts are off. */
  lastRunAt: z.number().nullable(),
  /** When the system last stopped the app with alerts on, until the user has seen that. */
  pausedAt: z.number().nullable(),
});

const initialState: z.infer<typeof storedAlertsSchema> = {
  log: {},
  outdatedNoticeSent: false,
  lastRunAt: null,
  pausedAt: null,
};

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
    alertsRan: (state, { payload }: PayloadAction<number>) => void (state.lastRunAt = payload),
    alertsStopped: () => initialState,
    pauseFound: (state) => void (state.pausedAt = state.lastRunAt),
    pauseSeen: (state) => void (state.pausedAt = null),
    outageAnnounced: (state) => void (state.outdatedNoticeSent = true),
  },
  extraReducers: (builder) =>
    builder
      .addCase(tilesSynced, (state, { payload }) => {
        if (payload.tileIds.length > 0) state.outdatedNoticeSent = false;
      })
      .addCase(timeConfirmed, ({ log }, { payload: { aheadMs, now } }) => {
        for (const [id, at] of Object.entries(log)) log[id] = correctedAlertTime(at, aheadMs, now);
      })
      .addCase(appReset, () => initialState),
});

export const {
  alertsLogged,
  alertsForgotten,
  alertsRan,
  alertsStopped,
  pauseFound,
  pauseSeen,
  outageAnnounced,
} = alertsSlice.actions;
