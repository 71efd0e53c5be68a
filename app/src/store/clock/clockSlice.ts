import type { ClockMove } from '@cwm/core';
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

/** The app's time was `aheadMs` ahead of the server's, and is now `now`. */
export interface Confirmation {
  readonly aheadMs: number;
  readonly now: number;
}

export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    phoneClockSet(state, { payload: offsetMs }: PayloadAction<number>) {
      state.offsetMs = offsetMs;
    },
    clockJumped(state) {
      state.trust = 'asking';
    },
    timeGuessed(state) {
      state.trust = 'guessed';
    },
    timeConfirmed(state, { payload }: PayloadAction<Confirmation>) {
      state.offsetMs -= payload.aheadMs;
      state.trust = 'confirmed';
    },
  },
});

/** The phone's clock may have been moved by an amount that nobody measured. */
export const clockUnwatched = createAction('clock/clockUnwatched');

/** What was taken for sleep was a clock set ahead, and the app's time has gone back by as much. */
export const sleepDisproved = createAction<ClockMove>('clock/sleepDisproved');

export const { phoneClockSet, clockJumped, timeGuessed, timeConfirmed } = clockSlice.actions;
