import type { WarningArea } from '@cwm/core';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

const initialState: readonly WarningArea[] = [];

// Reducers read the plain array: a draft of thousands of areas costs many times more.
const plain = (draft: WarningArea[]): WarningArea[] => original(draft) ?? draft;

/** Areas end only by expiring, so one that the server no longer mentions is kept. */
export const areasSlice = createSlice({
  name: 'areas',
  initialState,
  reducers: {
    areasReceived(state, { payload }: PayloadAction<readonly WarningArea[]>) {
      const byId = new Map(plain(state).map((area) => [area.id, area]));
      for (const area of payload) {
        const known = byId.get(area.id);
        // An unchanged area keeps its object, so that its circle is not redrawn.
        if (known?.updatedAt !== area.updatedAt || known.reportCount !== area.reportCount)
          byId.set(area.id, area);
      }
      return [...byId.values()];
    },
    areaRemoved: (state, { payload: id }: PayloadAction<string>) =>
      plain(state).filter((area) => area.id !== id),
    areasExpired: (state, { payload: now }: PayloadAction<number>) =>
      plain(state).filter((area) => area.expiresAt > now),
  },
});

export const { areasReceived, areaRemoved, areasExpired } = areasSlice.actions;
