import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoundButton } from '../../../components/ui/RoundButton';
import { useAppNavigation } from '../../../navigation/routes';
import { EmergencyButton } from '../../emergency/view/EmergencyButton';
import { useShellStyles } from '../styles/shell.styles';

/** On the Paywall too: nobody may be unable to call for help or to stop sharing. */
export function TopBar(): ReactElement {
  const { t } = useTranslation();
  const styles = useShellStyles();
  const navigation = useAppNavigation();
  return (
    <View style={styles.bar}>
      <EmergencyButton />
      <View style={styles.barEnd}>
        <RoundButton
          icon="people"
          label={t('contacts.title')}
          onPress={() => navigation.navigate('Contacts')}
        />
        <RoundButton
          icon="settings"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </View>
  );
}
