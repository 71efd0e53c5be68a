import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { regionTilesSynced } from '../areas/regionSlice';

export const storedStatusSchema = z.object({
  /** When alerts were last switched on, or the app opened. An outage is counted from then at the earliest. */
  watchedAt: z.number().nullable(),
  /** The areas have gone without an update for long enough to say so. */
  isOutdated: z.boolean(),
  /** When the status notice last sounded or, if that lies ahead, when the system will sound it unless it is postponed. */
  soundAt: z.number().nullable(),
});

export const NO_STATUS: z.infer<typeof storedStatusSchema> = {
  watchedAt: null,
  isOutdated: false,
  soundAt: null,
};

/** What the notice that says when alerts cannot work has to remember through a restart. */
export const statusSlice = createSlice({
  name: 'alertStatus',
  initialState: NO_STATUS,
  reducers: {
    watchBegan: (state, { payload: watchedAt }: PayloadAction<number>) => ({ ...state, watchedAt }),
    watchEnded: (state) => ({ ...NO_STATUS, soundAt: state.soundAt }),
    outageLasted: (state) => ({ ...state, isOutdated: true }),
    soundPlanned(state, { payload: soundAt }: PayloadAction<number>) {
      state.soundAt = soundAt;
    },
    soundCalledOff(state, { payload: now }: PayloadAction<number>) {
      if (state.soundAt !== null && state.soundAt > now) state.soundAt = null;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(regionTilesSynced, (state, { payload }) => {
      if (payload.tileIds.length > 0) state.isOutdated = false;
    }),
});

export const statusEvents = statusSlice.actions;
