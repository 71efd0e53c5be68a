import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationTarget } from '../../services/types';

/** What the store has for the screens to show. Never stored. */
interface ScreenState {
  /** What a tapped notification asked for, until a screen has shown it. */
  tapped: NotificationTarget | null;
  toast: { text: string } | null;
}

const initialState: ScreenState = { tapped: null, toast: null };

export const screenSlice = createSlice({
  name: 'screen',
  initialState,
  reducers: {
    notificationTapped(state, { payload }: PayloadAction<NotificationTarget>) {
      state.tapped = payload;
    },
    tapAnswered(state) {
      state.tapped = null;
    },
    toastShown(state, { payload: text }: PayloadAction<string>) {
      state.toast = { text };
    },
    toastEnded(state) {
      state.toast = null;
    },
  },
});

export const { notificationTapped, tapAnswered, toastShown, toastEnded } = screenSlice.actions;
