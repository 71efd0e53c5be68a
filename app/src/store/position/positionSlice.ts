import {
  courseOf,
  holdFixes,
  nextMotion,
  reposeOf,
  usableFix,
  type FixUse,
  type HeldFixes,
  type Motion,
  type PrecisePosition,
  type Repose,
} from '@cwm/core';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { appReset } from '../events';

/** What the fixes are good for just now. Screens, reports and alerts all go by this. */
export type Judgement = Readonly<Record<FixUse, PrecisePosition | null>> & {
  readonly repose: Repose;
  readonly courseDeg: number | null;
};

/** Never stored. */
interface PositionState {
  readonly held: HeldFixes;
  readonly motion: Motion | null;
  readonly judged: Judgement;
  readonly compassDeg: number | null;
}

export function judge({ held, motion }: Pick<PositionState, 'held' | 'motion'>, phoneNow: number): Judgement {
  const fixFor = (use: FixUse): PrecisePosition | null => usableFix(held, use, phoneNow);
  return {
    report: fixFor('report'),
    screen: fixFor('screen'),
    alert: fixFor('alert'),
    any: fixFor('any'),
    repose: fixFor('alert') ? reposeOf(motion) : 'moving',
    courseDeg: courseOf(motion, phoneNow),
  };
}

const NO_FIXES = { held: [], motion: null };
const initialState: PositionState = { ...NO_FIXES, judged: judge(NO_FIXES, 0), compassDeg: null };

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
      return { ...state, held, motion, judged: judge({ held, motion }, phoneNow) };
    },
    fixesAged: (state, { payload: judged }: PayloadAction<Judgement>) => ({ ...state, judged }),
    compassTurned: (state, { payload: compassDeg }: PayloadAction<number | null>) => ({
      ...state,
      compassDeg,
    }),
    locationLost: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(appReset, () => initialState),
});

export const { fixesReceived, fixesAged, compassTurned, locationLost } = positionSlice.actions;
