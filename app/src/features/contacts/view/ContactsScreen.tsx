import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Disc } from '../../../components/ui/Disc';
import { Notices } from '../../../components/ui/Notices';
import { Screen } from '../../../components/ui/Screen';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { useAppNavigation } from '../../../navigation/routes';
import { useSaveNotice } from '../../shell/viewModel/useSaveNotice';
import { useContactStyles } from '../styles/contacts.styles';
import {
  useContactsOfflineNotice,
  usePairingNotice,
  useUnsentStopNotice,
} from '../viewModel/useContactNotices';
import { useContacts } from '../viewModel/useContacts';
import { useShareNotifications } from '../viewModel/useShareNotifications';
import { ContactAlertsHint, ContactAlertsNotice } from './ContactAlertsNotice';
import { ContactAlertsOfferDialog } from './ContactAlertsOfferDialog';
import { ContactCard } from './ContactCard';
import { ShareNotificationsDialog } from './ShareNotificationsDialog';
import { ShareSheet } from './ShareSheet';

export function ContactsScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useContactStyles();
  const navigation = useAppNavigation();
  const notifications = useShareNotifications();
  const { contacts, isUnlocked, choosingFor, chooseDuration, share, stop } = useContacts(notifications.offer);
  const wantsAlerts = contacts.some(({ alertsEnabled }) => alertsEnabled);
  const pair = (): void => navigation.navigate('Pair');
  return (
    <Screen
      icon="people"
      title={t('contacts.title')}
      subtitle={t('contacts.subtitle')}
      onBack={navigation.goBack}
      floating={
        isUnlocked && (
          <Button icon="qr-code-2" label={t('contacts.pair')} onPress={pair} style={styles.pairButton} />
        )
      }
    >
      <Notices
        notices={[
          isUnlocked ? null : { icon: 'lock', text: t('contacts.locked') },
          useContactsOfflineNotice(),
          useUnsentStopNotice(),
          usePairingNotice(),
          useSaveNotice(),
        ]}
      />
      {wantsAlerts && <ContactAlertsNotice />}
      {contacts.length === 0 && (
        <Tappable disabled={!isUnlocked} onPress={pair} style={styles.empty}>
          <Disc icon="person-add" size={60} />
          <Text variant="label" centred>
            {t('contacts.empty')}
          </Text>
        </Tappable>
      )}
      {contacts.map((contact) => (
        <ContactCard
          key={contact.pairingId}
          contact={contact}
          canShare={isUnlocked}
          onOpen={() => navigation.navigate('ContactDetail', { pairingId: contact.pairingId })}
          onShare={() => chooseDuration(contact.pairingId)}
          onStop={() => stop(contact.pairingId)}
        />
      ))}
      {wantsAlerts && <ContactAlertsHint />}
      {choosingFor && (
        <ShareSheet
          nickname={choosingFor.nickname}
          onChoose={(durationMs) => share(choosingFor.pairingId, durationMs)}
          onClose={() => chooseDuration(null)}
        />
      )}
      <ShareNotificationsDialog {...notifications} />
      <ContactAlertsOfferDialog />
    </Screen>
  );
}
