import type { WarningArea } from '@cwm/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: readonly WarningArea[] = [];

/** Areas that ended by a guessed time, which may yet turn out to have been ahead. Never stored. */
export const expiredAreasSlice = createSlice({
  name: 'expiredAreas',
  initialState,
  reducers: {
    expiredAreasChanged: (_, { payload }: PayloadAction<readonly WarningArea[]>) => payload,
  },
});

export const { expiredAreasChanged } = expiredAreasSlice.actions;
