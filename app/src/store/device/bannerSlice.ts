import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalNotification } from '../../services/types';
import { appStateRead } from './deviceSlice';

/** An alert that the open app shows over its screens. It is rewritten and withdrawn with its notification. */
export const bannerSlice = createSlice({
  name: 'banner',
  initialState: null as (LocalNotification & { readonly serial: number }) | null,
  reducers: {
    alertShownInFront(banner, { payload }: PayloadAction<LocalNotification>) {
      if (payload.delivery !== 'refresh') return { ...payload, serial: (banner?.serial ?? 0) + 1 };
      return banner && banner.id === payload.id ? { ...payload, serial: banner.serial } : banner;
    },
    notificationWithdrawn: (banner, { payload: id }: PayloadAction<string>) =>
      banner?.id === id ? null : banner,
    bannerEnded: () => null,
  },
  extraReducers: (builder) =>
    builder.addCase(appStateRead, (banner, { payload }) =>
      payload.appState === 'background' ? null : banner,
    ),
});

export const { alertShownInFront, notificationWithdrawn, bannerEnded } = bannerSlice.actions;
