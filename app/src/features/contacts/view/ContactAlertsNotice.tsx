import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { PermissionDialog } from '../../permissions/view/PermissionDialog';
import { usePermissionFlow } from '../../permissions/viewModel/usePermissionFlow';
import { useContactAlertsReach } from '../viewModel/useContactNotices';
import { useOpenSettings } from '../../permissions/viewModel/useOpenSettings';

/** Shown where the user would otherwise believe that a contact's alerts always reach them. */
export function ContactAlertsHint(): ReactElement | null {
  const { t } = useTranslation();
  return useContactAlertsReach() === 'fine' ? <Text variant="detail">{t('contact.alertsReach')}</Text> : null;
}

/** Says that no contact's alert can reach the user, and offers the remedy. */
export function ContactAlertsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const flow = usePermissionFlow();
  const settings = useOpenSettings();
  const reach = useContactAlertsReach();
  if (reach === 'fine') return null;
  const turnOn = { label: t('map.turnOnAlerts'), onPress: () => flow.set('contactAlertsOn', true) };
  return (
    <>
      <Notice
        icon="notifications-off"
        text={t(reach === 'off' ? 'contact.alertsOffInSettings' : 'alerts.problem.notifications')}
        actions={[reach === 'off' ? turnOn : settings]}
      />
      <PermissionDialog flow={flow} />
    </>
  );
}
