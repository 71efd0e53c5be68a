import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/ui/Dialog';
import { useOpenSettings } from '../../permissions/viewModel/useOpenSettings';
import type { ShareNotifications } from '../viewModel/useShareNotifications';

export function ShareNotificationsDialog({ dialog, ask, close }: ShareNotifications): ReactElement | null {
  const { t } = useTranslation();
  const settings = useOpenSettings();
  if (!dialog) return null;
  const leaveForSettings = (): void => {
    close();
    settings.onPress();
  };
  return (
    <Dialog
      icon="notifications-active"
      title={t(`permissions.notifications.${dialog === 'why' ? 'title' : 'refusedTitle'}`)}
      message={t(`contacts.notifications.${dialog}`)}
      confirm={
        dialog === 'why'
          ? { label: t('common.continue'), onPress: ask }
          : { ...settings, onPress: leaveForSettings }
      }
      dismiss={{ label: t('common.notNow'), onPress: close }}
    />
  );
}
