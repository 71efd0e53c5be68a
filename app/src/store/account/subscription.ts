import { SECOND_MS } from '@cwm/core';
import type { Entitlement, Plan, PlanId } from '../../services/billing';
import type { Runtime } from '../runtime';
import { within } from '../timing';
import { storeAnswered, storeFailed } from './entitlementSlice';

const STORE_ANSWER_MS = 7 * SECOND_MS;

export type StoreOutcome = 'active' | 'inactive' | 'cancelled' | 'pending' | 'unavailable';

async function record(
  runtime: Runtime,
  request: Promise<Entitlement | null | 'cancelled' | 'pending'>,
): Promise<StoreOutcome> {
  const [answer] = await Promise.allSettled([request]);
  if (answer.status === 'rejected') {
    runtime.dispatch(storeFailed());
    return 'unavailable';
  }
  if (typeof answer.value === 'string') return answer.value;
  runtime.dispatch(storeAnswered({ entitlement: answer.value, now: runtime.now() }));
  return answer.value?.active ? 'active' : 'inactive';
}

export function refreshEntitlement(runtime: Runtime): Promise<StoreOutcome> {
  return record(runtime, within(STORE_ANSWER_MS, runtime.services.billing.getEntitlement()));
}

export function loadPlans(runtime: Runtime): Promise<Plan[] | 'unavailable'> {
  return within(STORE_ANSWER_MS, runtime.services.billing.getPlans()).catch(() => 'unavailable');
}

export function purchasePlan(runtime: Runtime, plan: PlanId): Promise<StoreOutcome> {
  return record(runtime, runtime.services.billing.purchase(plan));
}

export function restorePurchase(runtime: Runtime): Promise<StoreOutcome> {
  return record(runtime, runtime.services.billing.restore());
}

export function manageSubscription(runtime: Runtime): Promise<StoreOutcome> {
  const { billing } = runtime.services;
  return record(
    runtime,
    billing.manage().then(() => billing.getEntitlement()),
  );
}

/** Purchases are only pretended, and the screens say so. */
export const isTestStore = ({ services }: Runtime): boolean => services.billing.isTest;
