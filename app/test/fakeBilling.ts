import { createLocalBilling, type Billing, type PlanId } from '../src/services/billing';
import type { KeyValueStorage } from '../src/services/keyValueStorage';

/** The local store, behind a connection that tests can take away. */
export function fakeBilling(
  os: { storage: KeyValueStorage; storeReachable: boolean },
  now: () => number,
): Billing & { approve(plan: PlanId): Promise<void> } {
  const local = createLocalBilling(os.storage, now);
  const listeners = new Set<() => void>();
  const reach = async () => {
    if (!os.storeReachable) throw new Error('store away');
    return local;
  };
  return {
    isTest: local.isTest,
    getPlans: async () => (await reach()).getPlans(),
    purchase: async (plan) => (await reach()).purchase(plan),
    restore: async () => (await reach()).restore(),
    getEntitlement: async () => (await reach()).getEntitlement(),
    manage: async () => (await reach()).manage(),
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** A parent or a bank lets a purchase through, outside the app. */
    async approve(plan) {
      await local.purchase(plan);
      listeners.forEach((listener) => listener());
    },
  };
}
