import { createLocalBilling, type Billing } from '../src/services/billing';
import type { KeyValueStorage } from '../src/services/keyValueStorage';

/** The local store, behind a connection that tests can take away. */
export function fakeBilling(
  os: { storage: KeyValueStorage; storeReachable: boolean },
  now: () => number,
): Billing {
  const local = createLocalBilling(os.storage, now);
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
  };
}
