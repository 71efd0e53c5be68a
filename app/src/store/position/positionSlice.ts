import {
  holdFixes,
  judgeFixes,
  nextMotion,
  screenFix,
  type HeldFixes,
  type Judgement,
  type Motion,
  type PrecisePosition,
} from '@cwm/core';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { clockStepped } from '../clock/clockSlice';

/** Never stored. */
interface PositionState {
  readonly held: HeldFixes;
  /** A fix that nobody could have reached, until the next one bears it out or not. */
  readonly stray: PrecisePosition | null;
  readonly motion: Motion | null;
  readonly judged: Judgement;
  readonly compassDeg: number | null;
}

const initialState: PositionState = {
  held: [],
  stray: null,
  motion: null,
  judged: judgeFixes([], null, 0),
  compassDeg: null,
};

export const positionSlice = createSlice({
  name: 'position',
  initialState,
  reducers: {
    fixesReceived(
      draft,
      { payload: { fixes, phoneNow } }: PayloadAction<{ fixes: PrecisePosition[]; phoneNow: number }>,
    ): PositionState {
      const state: PositionState = original(draft) ?? draft;
      let { held, stray, motion } = state;
      for (const fix of [...fixes].sort((a, b) => a.takenAt - b.takenAt)) {
        const screened = screenFix(held, stray, fix);
        stray = screened.stray;
        held = holdFixes(held, screened.believed, phoneNow);
        motion = screened.believed.reduce(nextMotion, motion);
      }
      return { ...state, held, stray, motion, judged: judgeFixes(held, motion, phoneNow, stray) };
    },
    fixesAged: (state, { payload: judged }: PayloadAction<Judgement>) => ({ ...state, judged }),
    compassTurned: (state, { payload: compassDeg }: PayloadAction<number | null>) => ({
      ...state,
      compassDeg,
    }),
    locationLost: () => initialState,
  },
  // A fix keeps its true age, so that an old one cannot pass for new.
  extraReducers: (builder) =>
    builder.addCase(clockStepped, (state, { payload: stepMs }) => {
      state.held = state.held.map((fix) => fix.restamped(fix.takenAt + stepMs));
    }),
});

export const { fixesReceived, fixesAged, compassTurned, locationLost } = positionSlice.actions;
