import { HOUR_MS } from '@cwm/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { purchaseSchema, type Entitlement } from '../../services/billing';
import { z } from 'zod';

export const TRUST_OFFLINE_MS = 72 * HOUR_MS;

export const entitlementSchema = z.object({
  /** `unverified`: the store is out of reach, and there is no recent "active" to go by. */
  status: z.enum(['unasked', 'active', 'inactive', 'unverified']),
  cached: purchaseSchema.extend({ active: z.boolean(), checkedAt: z.number() }).nullable(),
  /** Time since the store last answered, up to `countedAt`. */
  uncheckedMs: z.number(),
  countedAt: z.number(),
});
type EntitlementState = z.infer<typeof entitlementSchema>;

/** Only forward steps of the clock add to it. */
export const uncheckedMsOf = ({ uncheckedMs, countedAt }: EntitlementState, now: number): number =>
  uncheckedMs + Math.max(0, now - countedAt);

const initialState: EntitlementState = { status: 'unasked', cached: null, uncheckedMs: 0, countedAt: 0 };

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
      if (state.status !== 'active' || state.uncheckedMs >= TRUST_OFFLINE_MS) state.status = 'unverified';
    },
    uncheckedTimeCounted(state, { payload: now }: PayloadAction<number>) {
      state.uncheckedMs = uncheckedMsOf(state, now);
      state.countedAt = now;
    },
  },
});

export const { storeAnswered, storeFailed, uncheckedTimeCounted } = entitlementSlice.actions;
