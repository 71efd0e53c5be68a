import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ClockState {
  /** The server's clock minus the phone's. */
  offsetMs: number;
  /**
   * `asking`: the phone's clock may have been changed unseen, and the server is being asked.
   * `guessed`: the server was not asked or did not answer, so the phone's clock has to do.
   */
  trust: 'asking' | 'guessed' | 'confirmed';
}

const initialState: ClockState = { offsetMs: 0, trust: 'asking' };

export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    clockStepped(state, { payload: stepMs }: PayloadAction<number>) {
      state.offsetMs -= stepMs;
    },
    clockJumped(state) {
      state.trust = 'asking';
    },
    timeGuessed(state) {
      state.trust = 'guessed';
    },
    /** The time was `aheadMs` ahead of the server's, and is now `now`. */
    timeConfirmed(state, { payload }: PayloadAction<{ aheadMs: number; now: number }>) {
      state.offsetMs -= payload.aheadMs;
      state.trust = 'confirmed';
    },
  },
});

/** The phone's clock may have been moved by an amount that nobody measured. */
export const clockUnwatched = createAction('clock/clockUnwatched');

export const { clockStepped, clockJumped, timeGuessed, timeConfirmed } = clockSlice.actions;
