import { CLOCK_SLACK_MS, correctedAlertTime, levelSchema, MINUTE_MS, type AlertMemory } from '@cwm/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { tilesSynced } from '../areas/regionSlice';
import { timeConfirmed } from '../clock/clockSlice';

export const storedAlertsSchema = z.object({
  /** The AlertLog: when each area, by id, last sounded. */
  log: z.record(z.string(), z.number()),
  levels: z.record(z.string(), levelSchema).default({}),
  shownIds: z.array(z.string()).readonly().default([]),
  /** When alerts were last switched on, or the app opened. An outage is counted from then at the earliest. */
  watchedAt: z.number().nullable().default(null),
  outdatedNoticeSent: z.boolean(),
  /** Null while alerts are off. It is renewed every `runNotedEveryMs` for as long as they run. */
  lastRunAt: z.number().nullable(),
  runNotedEveryMs: z.number().default(MINUTE_MS),
  /** When the system last stopped the app with alerts on, until the user has seen that. */
  pausedAt: z.number().nullable(),
  /** The pause was found by a guessed time. If the clock turns out this far ahead, there was none. */
  pauseDoubtMs: z.number().nullable().default(null),
});

export const NO_ALERTS = storedAlertsSchema.parse({
  log: {},
  outdatedNoticeSent: false,
  lastRunAt: null,
  pausedAt: null,
});

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState: NO_ALERTS,
  reducers: {
    alertsDecided: (state, { payload }: PayloadAction<AlertMemory>) => ({ ...state, ...payload }),
    alertsUnheard(state, { payload: areaIds }: PayloadAction<string[]>) {
      for (const id of areaIds) delete state.log[id];
    },
    alertsWatched: (state, { payload: now }: PayloadAction<number>) => void (state.watchedAt = now),
    alertsRan(state, { payload }: PayloadAction<{ now: number; nextInMs: number }>) {
      state.lastRunAt = payload.now;
      state.runNotedEveryMs = payload.nextInMs;
    },
    alertsStopped: ({ log, levels }) => ({ ...NO_ALERTS, log, levels }),
    pauseFound(state, { payload: doubtMs }: PayloadAction<number | null>) {
      if (state.pausedAt !== null) return;
      state.pausedAt = state.lastRunAt;
      state.pauseDoubtMs = doubtMs;
    },
    pauseSeen: (state) => void (state.pausedAt = null),
    outageAnnounced: (state) => void (state.outdatedNoticeSent = true),
  },
  extraReducers: (builder) =>
    builder
      .addCase(tilesSynced, (state, { payload }) => {
        if (payload.tileIds.length > 0) state.outdatedNoticeSent = false;
      })
      .addCase(timeConfirmed, (state, { payload: { aheadMs, now } }) => {
        for (const [id, at] of Object.entries(state.log))
          state.log[id] = correctedAlertTime(at, aheadMs, now);
        if (aheadMs >= (state.pauseDoubtMs ?? Infinity)) state.pausedAt = null;
        state.pauseDoubtMs = null;
        if (state.lastRunAt !== null && Math.abs(aheadMs) > CLOCK_SLACK_MS) state.lastRunAt = now;
      }),
});

export const alertEvents = alertsSlice.actions;
