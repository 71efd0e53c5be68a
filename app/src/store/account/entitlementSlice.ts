import { HOUR_MS } from '@cwm/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { purchaseSchema, type Entitlement } from '../../services/billing';
import { z } from 'zod';

/** The stores say nothing when a purchase is declined. By this time they have dropped it. */
const PENDING_MS = 72 * HOUR_MS;

export const entitlementSchema = z.object({
  /** `unverified`: the store is out of reach, and there is no recent "active" to go by. */
  status: z.enum(['unasked', 'active', 'inactive', 'unverified']),
  cached: purchaseSchema.extend({ active: z.boolean(), checkedAt: z.number() }).nullable(),
  /** Time since the store last answered, up to `countedAt`. */
  uncheckedMs: z.number(),
  countedAt: z.number(),
  /** Since when a purchase has been waiting for a parent or a bank. */
  pendingSince: z.number().nullable().default(null),
});
type EntitlementState = z.infer<typeof entitlementSchema>;

const initialState: EntitlementState = {
  status: 'unasked',
  cached: null,
  uncheckedMs: 0,
  countedAt: 0,
  pendingSince: null,
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    storeAnswered(
      { pendingSince },
      { payload: { entitlement, now } }: PayloadAction<{ entitlement: Entitlement | null; now: number }>,
    ): EntitlementState {
      const isStillPending = !entitlement?.active && pendingSince !== null && now - pendingSince < PENDING_MS;
      return {
        status: entitlement?.active ? 'active' : 'inactive',
        cached: entitlement && { ...entitlement, checkedAt: now },
        uncheckedMs: 0,
        countedAt: now,
        pendingSince: isStillPending ? pendingSince : null,
      };
    },
    storeFailed(state, { payload }: PayloadAction<{ isCacheTrusted: boolean }>) {
      state.status = payload.isCacheTrusted ? 'active' : 'unverified';
    },
    uncheckedTimeCounted(state, { payload }: PayloadAction<{ uncheckedMs: number; now: number }>) {
      state.uncheckedMs = payload.uncheckedMs;
      state.countedAt = payload.now;
    },
    purchaseDeferred(state, { payload: now }: PayloadAction<number>) {
      state.pendingSince = now;
    },
    purchaseDeclined(state) {
      state.pendingSince = null;
    },
  },
});

export const { storeAnswered, storeFailed, uncheckedTimeCounted, purchaseDeferred, purchaseDeclined } =
  entitlementSlice.actions;
