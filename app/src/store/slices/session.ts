import type { CellId, TileId } from '@cwm/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationTarget } from '../../services/types';
import { appReset } from '../events';

/** What the screens and the store tell each other. Never stored. */
interface SessionState {
  /** The centre tile of a map that was moved beyond the walker's block. */
  viewedTileId: TileId | null;
  sendingReport: boolean;
  /** The cell of the user's own report, quiet until its area is in the AlertLog. */
  muted: { cellId: CellId; since: number } | null;
  /** What a tapped notification asked for, until a screen has shown it. */
  tapped: NotificationTarget | null;
  toast: { text: string } | null;
}

const initialState: SessionState = {
  viewedTileId: null,
  sendingReport: false,
  muted: null,
  tapped: null,
  toast: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged(state, { payload }: PayloadAction<Partial<SessionState>>) {
      Object.assign(state, payload);
    },
    toastShown(state, { payload: text }: PayloadAction<string>) {
      state.toast = { text };
    },
  },
  extraReducers: (builder) => builder.addCase(appReset, () => initialState),
});

export const { sessionChanged, toastShown } = sessionSlice.actions;
