import { HOUR_MS } from '@cwm/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Entitlement } from '../../services/billing';
import { appReset } from '../events';

export const TRUST_OFFLINE_MS = 72 * HOUR_MS;

interface EntitlementState {
  /** `unverified`: it was active, but the store has been out of reach for too long. */
  status: 'active' | 'inactive' | 'unverified';
  cached: (Entitlement & { checkedAt: number }) | null;
  /** Time since the store last answered. Only forward steps of the clock add to it. */
  uncheckedMs: number;
  countedAt: number;
}

const initialState: EntitlementState = { status: 'inactive', cached: null, uncheckedMs: 0, countedAt: 0 };

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    storeAnswered: (
      _,
      { payload: { entitlement, now } }: PayloadAction<{ entitlement: Entitlement | null; now: number }>,
    ): EntitlementState => ({
      status: entitlement?.active ? 'active' : 'inactive',
      cached: entitlement && { ...entitlement, checkedAt: now },
      uncheckedMs: 0,
      countedAt: now,
    }),
    storeFailed(state) {
      if (state.status === 'active' && state.uncheckedMs >= TRUST_OFFLINE_MS) state.status = 'unverified';
    },
    uncheckedTimeCounted(state, { payload: now }: PayloadAction<number>) {
      state.uncheckedMs += Math.max(0, now - state.countedAt);
      state.countedAt = now;
    },
  },
  extraReducers: (builder) => builder.addCase(appReset, () => initialState),
});

export const { storeAnswered, storeFailed, uncheckedTimeCounted } = entitlementSlice.actions;
