import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/ui/Dialog';
import { useContactAlertsOffer } from '../viewModel/useContactAlertsOffer';

export function ContactAlertsOfferDialog(): ReactElement | null {
  const { t } = useTranslation();
  const offer = useContactAlertsOffer();
  if (!offer) return null;
  const content = offer.isRefused
    ? {
        title: t('permissions.notifications.refusedTitle'),
        message: t('permissions.notifications.refused'),
        confirm: { label: t('common.openSettings'), onPress: offer.openSettings },
      }
    : {
        title: t('contacts.alertsOffer.title', { name: offer.nickname }),
        message: t('contacts.alertsOffer.why'),
        confirm: { label: t('map.turnOnAlerts'), onPress: offer.accept },
      };
  return (
    <Dialog
      icon="notifications-active"
      {...content}
      dismiss={{ label: t('common.notNow'), onPress: offer.decline }}
    />
  );
}
