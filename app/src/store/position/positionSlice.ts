import {
  holdFixes,
  judgeFixes,
  nextMotion,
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
  readonly motion: Motion | null;
  readonly judged: Judgement;
  readonly compassDeg: number | null;
}

const initialState: PositionState = {
  held: [],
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
      const state = original(draft) ?? draft;
      const held = holdFixes(state.held, fixes, phoneNow);
      const motion = [...fixes].sort((a, b) => a.takenAt - b.takenAt).reduce(nextMotion, state.motion);
      return { ...state, held, motion, judged: judgeFixes(held, motion, phoneNow) };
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
