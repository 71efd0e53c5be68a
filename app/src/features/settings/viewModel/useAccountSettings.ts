import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { formatDate } from '../../../locales/times';
import { useAppNavigation } from '../../../navigation/routes';
import { resetApp } from '../../../store/account/resetApp';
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
  const active = useAppSelector(({ entitlement }) =>
    entitlement.status === 'active' ? entitlement.cached : null,
  );
  const [dialog, setDialog] = useState<AccountSettings['dialog']>(null);
  const toast = (text: string): void => void runtime.dispatch(toastShown(text));

  const goToStore = (): void => {
    setDialog(null);
    void manageSubscription(runtime).then(
      (outcome) => outcome === 'unavailable' && toast(t('paywall.unavailable')),
    );
  };

  return {
    plan: active
      ? t('settings.plan', { plan: t(`paywall.${active.plan}`), date: formatDate(active.expiresAt) })
      : t('paywall.inactive'),
    dialog,
    manage() {
      if (!isTestStore(runtime)) goToStore();
      else if (active) setDialog('testSubscription');
      else navigation.popToTop();
    },
    endTestSubscription: goToStore,
    askToReset: () => setDialog('reset'),
    reset: () => void resetApp(runtime).catch(() => toast(t('settings.resetFailed'))),
    closeDialog: () => setDialog(null),
  };
}
