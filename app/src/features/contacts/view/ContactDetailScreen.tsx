import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Dialog } from '../../../components/ui/Dialog';
import { Row, SwitchRow } from '../../../components/ui/Row';
import { Screen } from '../../../components/ui/Screen';
import { useAppNavigation } from '../../../navigation/routes';
import { useContactDetail } from '../viewModel/useContactDetail';
import { ContactAlertsHint, ContactAlertsNotice } from './ContactAlertsNotice';
import { RenameField } from './RenameField';
import { SafetyCode } from './SafetyCode';

export function ContactDetailScreen(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { contact, confirmingEnd, setConfirmingEnd, rename, setAlerts, showOnMap, end } = useContactDetail();
  if (!contact) return null;
  return (
    <Screen
      icon="person"
      title={contact.nickname}
      subtitle={t('contact.subtitle')}
      onBack={navigation.goBack}
    >
      {showOnMap && <Button icon="map" label={t('contact.showOnMap')} onPress={showOnMap} />}
      <Card>
        <RenameField pairingId={contact.pairingId} nickname={contact.nickname} onRename={rename} />
      </Card>
      <Card>
        <SwitchRow
          lead="notifications-active"
          title={t('contact.alerts')}
          value={contact.alertsEnabled}
          onChange={setAlerts}
        />
        {contact.alertsEnabled && <ContactAlertsNotice />}
        {contact.alertsEnabled && <ContactAlertsHint />}
      </Card>
      <Card>
        <Row lead="verified-user" title={t('contact.safetyCode')} detail={t('contact.safetyCodeDetail')} />
        <SafetyCode code={contact.safetyCode} />
      </Card>
      <Button variant="danger" label={t('contact.end')} onPress={() => setConfirmingEnd(true)} />
      {confirmingEnd && (
        <Dialog
          danger
          icon="person-off"
          title={t('contact.endTitle', { name: contact.nickname })}
          message={t('contact.endWarning')}
          confirm={{ label: t('contact.end'), onPress: end }}
          dismiss={{ label: t('common.cancel'), onPress: () => setConfirmingEnd(false) }}
        />
      )}
    </Screen>
  );
}
