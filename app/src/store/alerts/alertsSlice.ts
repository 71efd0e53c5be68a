import { alertMemorySchema, MINUTE_MS, type AlertMemory } from '@cwm/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const storedAlertsSchema = alertMemorySchema.extend({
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
  lastRunAt: null,
  pausedAt: null,
});

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState: NO_ALERTS,
  reducers: {
    alertsDecided: (state, { payload }: PayloadAction<AlertMemory>) => ({ ...state, ...payload }),
    alertsRan(state, { payload }: PayloadAction<{ now: number; nextInMs: number }>) {
      state.lastRunAt = payload.now;
      state.runNotedEveryMs = payload.nextInMs;
    },
    alertsStopped: ({ log, told }) => ({ ...NO_ALERTS, log, told }),
    pauseFound(state, { payload: doubtMs }: PayloadAction<number | null>) {
      // The user may have gone anywhere meanwhile.
      state.rest = null;
      if (state.pausedAt !== null) return;
      state.pausedAt = state.lastRunAt;
      state.pauseDoubtMs = doubtMs;
    },
    pauseSeen(state) {
      state.pausedAt = null;
    },
  },
});

export const alertEvents = alertsSlice.actions;
