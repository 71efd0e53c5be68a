import { useEffect, useState } from 'react';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import type { Plan, PlanId } from '../../../services/billing';
import { purchaseDeclined } from '../../../store/account/entitlementSlice';
import {
  isTestStore,
  loadPlans,
  purchasePlan,
  refreshEntitlement,
  restorePurchase,
  type StoreOutcome,
} from '../../../store/account/subscription';
import { selectContacts } from '../../../store/contacts/selectors';

export interface Paywall {
  readonly plans: readonly Plan[];
  readonly busy: boolean;
  /** The store has said that there is no subscription, and no purchase is under way. */
  readonly canBuy: boolean;
  readonly isTest: boolean;
  readonly lapse: 'lapsed' | 'lapsedWithContacts' | null;
  readonly message: 'unavailable' | 'notSaved' | 'inactive' | 'pending' | null;
  readonly buy: (plan: PlanId) => void;
  readonly restore: () => void;
  readonly retry: () => void;
  /** The store never tells the app that a pending purchase was declined, so the user has to. */
  readonly giveUpPending: () => void;
}

export function usePaywall(): Paywall {
  const runtime = useRuntime();
  const { status, cached, pendingSince } = useAppSelector((state) => state.entitlement);
  const hasContacts = useAppSelector((state) => selectContacts(state).length > 0);
  const [plans, setPlans] = useState<Plan[] | 'loading' | 'unavailable'>('loading');
  // A stored "no subscription" may be out of date, so the Paywall begins by asking again.
  const [outcome, setOutcome] = useState<StoreOutcome | 'checking' | 'waiting' | null>('checking');

  useEffect(() => {
    if (plans === 'loading') void loadPlans(runtime).then(setPlans);
  }, [plans, runtime]);
  useEffect(() => {
    if (outcome === 'checking') void refreshEntitlement(runtime).then(() => setOutcome(null));
  }, [outcome, runtime]);

  const showOutcomeOf = (request: Promise<StoreOutcome>): void => {
    setOutcome('waiting');
    void request.then(setOutcome);
  };
  const message = (): Paywall['message'] => {
    if (plans === 'unavailable' || status === 'unverified' || outcome === 'unavailable') return 'unavailable';
    if (pendingSince !== null) return 'pending';
    return outcome === 'notSaved' || outcome === 'inactive' ? outcome : null;
  };
  const busy = plans === 'loading' || outcome === 'checking' || outcome === 'waiting';
  const hasLapsed = cached !== null && !cached.active;
  const lapse = hasContacts ? 'lapsedWithContacts' : 'lapsed';

  return {
    plans: Array.isArray(plans) ? plans : [],
    busy,
    canBuy: !busy && status === 'inactive' && pendingSince === null,
    isTest: isTestStore(runtime),
    lapse: hasLapsed ? lapse : null,
    message: message(),
    buy: (plan) => showOutcomeOf(purchasePlan(runtime, plan)),
    restore: () => showOutcomeOf(restorePurchase(runtime)),
    retry() {
      setPlans('loading');
      setOutcome('checking');
    },
    giveUpPending: () => runtime.dispatch(purchaseDeclined()),
  };
}
