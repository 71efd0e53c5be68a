import { ALERT_RADIUS_M, levelSchema, type Level } from '@cwm/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

/** A field that is missing or damaged takes its default, which the screens then show. */
export const settingsSchema = z.object({
  ageConfirmed: z.boolean().catch(false),
  alertsOn: z.boolean().catch(false),
  alertRadiusM: z.number().min(ALERT_RADIUS_M.min).max(ALERT_RADIUS_M.max).catch(ALERT_RADIUS_M.default),
  minLevel: levelSchema.catch(1),
  /** A rise in an area's level sounds, even within the 20 minutes. */
  soundsOnRise: z.boolean().catch(false),
  contactAlertsOn: z.boolean().catch(false),
  pushToken: z.string().nullable().catch(null),
  /** The map's one offer to turn alerts on has been answered. */
  alertsOffered: z.boolean().catch(false),
});
export type Settings = z.infer<typeof settingsSchema>;

export type SettingSwitch = 'alertsOn' | 'contactAlertsOn' | 'soundsOnRise';

const initialState = settingsSchema.parse({});

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    ageConfirmed(state) {
      state.ageConfirmed = true;
    },
    switchTurned(state, { payload }: PayloadAction<{ setting: SettingSwitch; on: boolean }>) {
      state[payload.setting] = payload.on;
    },
    alertRadiusChosen(state, { payload }: PayloadAction<number>) {
      state.alertRadiusM = payload;
    },
    minLevelChosen(state, { payload }: PayloadAction<Level>) {
      state.minLevel = payload;
    },
    alertsOfferAnswered(state) {
      state.alertsOffered = true;
    },
    pushTokenIssued(state, { payload }: PayloadAction<string>) {
      state.pushToken = payload;
    },
  },
});

export const settingsEvents = settingsSlice.actions;
