import { useEffect, useState } from 'react';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import type { Plan, PlanId } from '../../../services/billing';
import {
  isTestStore,
  loadPlans,
  purchasePlan,
  refreshEntitlement,
  restorePurchase,
  type StoreOutcome,
} from '../../../store/account/subscription';
import { selectContacts } from '../../../store/contacts/selectors';

interface Paywall {
  readonly plans: readonly Plan[];
  readonly busy: boolean;
  readonly isTest: boolean;
  readonly lapse: 'lapsed' | 'lapsedWithContacts' | null;
  readonly message: 'unavailable' | 'inactive' | 'pending' | null;
  readonly buy: (plan: PlanId) => void;
  readonly restore: () => void;
  readonly retry: () => void;
}

export function usePaywall(): Paywall {
  const runtime = useRuntime();
  const { status, cached } = useAppSelector((state) => state.entitlement);
  const hasContacts = useAppSelector((state) => selectContacts(state).length > 0);
  const [plans, setPlans] = useState<Plan[] | 'loading' | 'unavailable'>('loading');
  const [outcome, setOutcome] = useState<StoreOutcome | 'waiting' | null>(null);

  useEffect(() => {
    if (plans === 'loading') void loadPlans(runtime).then(setPlans);
  }, [plans, runtime]);

  const follow = (request: Promise<StoreOutcome | null>): void => {
    setOutcome('waiting');
    void request.then(setOutcome);
  };
  const message = (): Paywall['message'] => {
    if (plans === 'unavailable' || outcome === 'unavailable' || status === 'unverified') return 'unavailable';
    return outcome === 'inactive' || outcome === 'pending' ? outcome : null;
  };
  const hasLapsed = cached !== null && !cached.active;
  const lapse = hasContacts ? 'lapsedWithContacts' : 'lapsed';

  return {
    plans: Array.isArray(plans) ? plans : [],
    busy: plans === 'loading' || outcome === 'waiting',
    isTest: isTestStore(runtime),
    lapse: hasLapsed ? lapse : null,
    message: message(),
    buy: (plan) => follow(purchasePlan(runtime, plan)),
    restore: () => follow(restorePurchase(runtime)),
    retry() {
      setPlans('loading');
      follow(refreshEntitlement(runtime).then((answer) => (answer === 'inactive' ? null : answer)));
    },
  };
}
