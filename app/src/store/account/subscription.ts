import { SECOND_MS } from '@cwm/core';
import { PurchaseNotSaved, type Entitlement, type Plan, type PlanId } from '../../services/billing';
import type { Unsubscribe } from '../../services/types';
import type { Runtime } from '../runtime';
import { succeeds, within } from '../timing';
import { purchaseDeferred, storeAnswered, storeFailed } from './entitlementSlice';
import { selectIsCacheTrusted } from './offlineTrust';

const STORE_ANSWER_MS = 7 * SECOND_MS;
/** How long a user who has tapped is left looking at a spinner. */
const PATIENCE_MS = 15 * SECOND_MS;

export type StoreOutcome = 'active' | 'inactive' | 'cancelled' | 'pending' | 'unavailable' | 'notSaved';

async function record(
  { getState, dispatch, now }: Runtime,
  request: Promise<Entitlement | null | 'cancelled' | 'pending'>,
): Promise<StoreOutcome> {
  const isActive = (): boolean => getState().entitlement.status === 'active';
  const wasActive = isActive();
  const [answer] = await Promise.allSettled([request]);
  if (answer.status === 'rejected') {
    if (answer.reason instanceof PurchaseNotSaved) return 'notSaved';
    dispatch(storeFailed({ isCacheTrusted: selectIsCacheTrusted(getState(), now()) }));
    return 'unavailable';
  }
  if (answer.value === 'pending') dispatch(purchaseDeferred(now()));
  if (typeof answer.value === 'string') return answer.value;
  // A slow answer from before a purchase must not lock the app again.
  const isOvertaken = !wasActive && isActive();
  if (!isOvertaken) dispatch(storeAnswered({ entitlement: answer.value, now: now() }));
  return isActive() ? 'active' : 'inactive';
}

/**
 * Ends the wait for a store that hangs. Time under the store's own sheet, where the user signs in or pays,
 * does not count. An answer that comes later is still recorded.
 */
async function unlessStalled({ getState }: Runtime, outcome: Promise<StoreOutcome>): Promise<StoreOutcome> {
  let waitedMs = 0;
  while (waitedMs < PATIENCE_MS) {
    if (await succeeds(within(SECOND_MS, outcome))) return outcome;
    waitedMs = getState().device.isActive ? waitedMs + SECOND_MS : 0;
  }
  return 'unavailable';
}

export function refreshEntitlement(runtime: Runtime): Promise<StoreOutcome> {
  return record(runtime, within(STORE_ANSWER_MS, runtime.services.billing.getEntitlement()));
}

export function listenToBilling(runtime: Runtime): Unsubscribe {
  return runtime.services.billing.onChange(() => {
    void runtime.track(refreshEntitlement(runtime));
  });
}

export function loadPlans(runtime: Runtime): Promise<Plan[] | 'unavailable'> {
  return within(STORE_ANSWER_MS, runtime.services.billing.getPlans()).catch(() => 'unavailable');
}

export function purchasePlan(runtime: Runtime, plan: PlanId): Promise<StoreOutcome> {
  return unlessStalled(runtime, record(runtime, runtime.services.billing.purchase(plan)));
}

export function restorePurchase(runtime: Runtime): Promise<StoreOutcome> {
  return unlessStalled(runtime, record(runtime, runtime.services.billing.restore()));
}

export function manageSubscription(runtime: Runtime): Promise<StoreOutcome> {
  const { billing } = runtime.services;
  const afterwards = billing.manage().then(() => billing.getEntitlement());
  return unlessStalled(runtime, record(runtime, afterwards));
}

/** Purchases are only pretended, and the screens say so. */
export const isTestStore = ({ services }: Runtime): boolean => services.billing.isTest;
