import { ALERT_RADIUS_M, type Level } from '@cwm/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { appReset } from '../events';

export interface Settings {
  ageConfirmed: boolean;
  alertsOn: boolean;
  alertRadiusM: number;
  minLevel: Level;
  contactAlertsOn: boolean;
  pushToken: string | null;
  /** The map's one offer to turn alerts on has been answered. */
  alertsOffered: boolean;
}

const initialState: Settings = {
  ageConfirmed: false,
  alertsOn: false,
  alertRadiusM: ALERT_RADIUS_M.default,
  minLevel: 1,
  contactAlertsOn: false,
  pushToken: null,
  alertsOffered: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) => builder.addCase(appReset, () => initialState),
});

export const { settingsChanged } = settingsSlice.actions;
