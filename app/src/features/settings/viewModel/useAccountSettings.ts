import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { formatDate } from '../../../locales/times';
import { useAppNavigation } from '../../../navigation/routes';
import { resetApp } from '../../../store/resetApp';
import { isTestStore, manageSubscription } from '../../../store/account/subscription';
import { toastShown } from '../../../store/device/screenSlice';

interface AccountSettings {
  readonly plan: string;
  readonly dialog: 'reset' | 'testSubscription' | null;
  readonly manage: () => void;
  readonly endTestSubscription: () => void;
  readonly askToReset: () => void;
  readonly reset: () => void;
  readonly closeDialog: () => void;
}

export function useAccountSettings(): AccountSettings {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const { status, cached } = useAppSelector((state) => state.entitlement);
  const [dialog, setDialog] = useState<AccountSettings['dialog']>(null);

  const goToStore = (): void => {
    setDialog(null);
    void manageSubscription(runtime).then((outcome) => {
      if (outcome === 'unavailable' || outcome === 'notSaved')
        runtime.dispatch(toastShown(t(`paywall.${outcome}`)));
    });
  };
  const describePlan = (): string => {
    if (status === 'unasked') return t('settings.asking');
    if (status === 'unverified') return t('settings.unverified');
    if (status === 'inactive' || !cached) return t('paywall.inactive');
    return t('settings.plan', { plan: t(`paywall.${cached.plan}`), date: formatDate(cached.expiresAt) });
  };

  return {
    plan: describePlan(),
    dialog,
    manage() {
      if (!isTestStore(runtime)) goToStore();
      else if (status === 'active') setDialog('testSubscription');
      else navigation.popToTop();
    },
    endTestSubscription: goToStore,
    askToReset: () => setDialog('reset'),
    reset() {
      void resetApp(runtime);
    },
    closeDialog: () => setDialog(null),
  };
}
