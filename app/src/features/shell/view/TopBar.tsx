import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoundButton } from '../../../components/ui/RoundButton';
import { useAppNavigation } from '../../../navigation/routes';
import { useShellStyles } from '../styles/shell.styles';

/** On the Paywall too: nobody may be unable to stop sharing. The frame adds the emergency button. */
export function TopBar(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={useShellStyles().bar}>
      <RoundButton
        icon="settings"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
      <RoundButton
        icon="people"
        label={t('contacts.title')}
        onPress={() => navigation.navigate('Contacts')}
      />
    </View>
  );
}
