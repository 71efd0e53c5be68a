import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocationAccess, Permission } from '../../services/types';

export interface Access extends LocationAccess {
  readonly notifications: Permission;
}

interface DeviceState {
  inFront: boolean;
  /** Null until the phone has been asked. */
  access: Access | null;
  /** The location task should be running and is not. */
  taskStopped: boolean;
  /** The last write to storage failed. */
  saveFailed: boolean;
}

const initialState: DeviceState = { inFront: false, access: null, taskStopped: false, saveFailed: false };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    accessRead(state, { payload }: PayloadAction<Access>) {
      state.access = Object.assign(state.access ?? {}, payload);
    },
    deviceChanged(state, { payload }: PayloadAction<Partial<Omit<DeviceState, 'access'>>>) {
      Object.assign(state, payload);
    },
  },
});

export const { accessRead, deviceChanged } = deviceSlice.actions;
