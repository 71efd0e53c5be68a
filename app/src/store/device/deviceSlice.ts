import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppState, Locale, LocationAccess, NotificationChannel, Permission } from '../../services/types';
import { appReset } from '../events';

export interface Access extends LocationAccess {
  readonly notifications: Permission;
  readonly mutedChannels: readonly NotificationChannel[];
  readonly camera: Permission;
}

interface DeviceState {
  inFront: boolean;
  /** In front, and not under a system prompt or in the app switcher. */
  isActive: boolean;
  locale: Locale;
  /** Null until the phone has been asked. */
  access: Access | null;
  /** The location task should be running and is not. */
  taskStopped: boolean;
  /** The last write to storage failed. */
  saveFailed: boolean;
  /** The last Reset App left something behind. */
  isResetUnfinished: boolean;
}

const initialState: DeviceState = {
  inFront: false,
  isActive: false,
  locale: { languages: [], region: null, timeZone: null, usesFeet: false },
  access: null,
  taskStopped: false,
  saveFailed: false,
  isResetUnfinished: false,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    appStateRead(
      state,
      { payload: { appState, locale } }: PayloadAction<{ appState: AppState; locale: Locale }>,
    ) {
      state.inFront = appState !== 'background';
      state.isActive = appState === 'active';
      state.locale = locale;
    },
    accessRead(state, { payload }: PayloadAction<Access>) {
      // It is read every few seconds, and hardly ever differs.
      if (JSON.stringify(payload) !== JSON.stringify(state.access)) return { ...state, access: payload };
      return state;
    },
    taskObeyed(state) {
      state.taskStopped = false;
    },
    taskFailed(state) {
      state.taskStopped = true;
    },
    writeSucceeded(state) {
      state.saveFailed = false;
    },
    writeFailed(state) {
      state.saveFailed = true;
    },
    resetFailed(state) {
      state.isResetUnfinished = true;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(appReset, (state) => {
      state.isResetUnfinished = false;
    }),
});

export const { appStateRead, accessRead, taskObeyed, taskFailed, writeSucceeded, writeFailed, resetFailed } =
  deviceSlice.actions;
