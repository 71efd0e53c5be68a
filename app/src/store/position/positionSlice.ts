import {
  asSteadyTime,
  holdFixes,
  judgeFixes,
  msBetween,
  nextMotion,
  screenFix,
  type HeldFixes,
  type Judgement,
  type Motion,
  type PrecisePosition,
  type SteadyTime,
} from '@cwm/core';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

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
  judged: judgeFixes([], null, asSteadyTime(0)),
  compassDeg: null,
};

export const positionSlice = createSlice({
  name: 'position',
  initialState,
  reducers: {
    fixesReceived(
      draft,
      { payload: { fixes, now } }: PayloadAction<{ fixes: PrecisePosition[]; now: SteadyTime }>,
    ): PositionState {
      const state: PositionState = original(draft) ?? draft;
      let { held, stray, motion } = state;
      for (const fix of [...fixes].sort((a, b) => msBetween(b.takenAt, a.takenAt))) {
        const screened = screenFix(held, stray, fix);
        stray = screened.stray;
        held = holdFixes(held, screened.believed);
        motion = screened.believed.reduce(nextMotion, motion);
      }
      return { ...state, held, stray, motion, judged: judgeFixes(held, motion, now, stray) };
    },
    fixesAged: (state, { payload: judged }: PayloadAction<Judgement>) => ({ ...state, judged }),
    compassTurned: (state, { payload: compassDeg }: PayloadAction<number | null>) => ({
      ...state,
      compassDeg,
    }),
    locationLost: () => initialState,
  },
});

export const { fixesReceived, fixesAged, compassTurned, locationLost } = positionSlice.actions;
