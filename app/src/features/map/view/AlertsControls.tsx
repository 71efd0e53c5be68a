import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { RoundButton } from '../../../components/ui/RoundButton';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { useTheme } from '../../../theme/theme';
import { useIsShort } from '../../../theme/useIsCramped';
import { useMapScreenStyles } from '../styles/warningMapScreen.styles';
import type { AlertsState } from '../viewModel/useAlertsState';

const BELLS = {
  on: 'notifications-active',
  off: 'notifications-off',
  hindered: 'notification-important',
} as const;

/** Whether the walker would be warned. It never turns alerts off, so that a slip cannot. */
export function AlertsButton({ status, turnOn, openSettings }: AlertsState): ReactElement {
  const { t } = useTranslation();
  const styles = useMapScreenStyles();
  const theme = useTheme();
  const color = { on: theme.accent, off: theme.secondaryText, hindered: theme.page }[status];
  return (
    <Tappable
      accessibilityHint={t(status === 'off' ? 'map.turnOnAlerts' : 'map.opensSettings')}
      onPress={status === 'off' ? turnOn : openSettings}
      style={[styles.bell, status === 'hindered' && styles.hinderedBell]}
    >
      <Icon name={BELLS[status]} color={color} size={22} />
      <Text variant="label" maxFontSizeMultiplier={1.15} color={color} centred style={styles.bellText}>
        {t(`map.alerts.${status}`)}
      </Text>
    </Tappable>
  );
}

/** On a short screen it is only its two answers, so that it leaves the map in sight. */
export function AlertsOffer({ worksInPocket, turnOn, decline }: AlertsState): ReactElement {
  const { t } = useTranslation();
  const styles = useMapScreenStyles();
  const no = { label: t('common.notNow'), onPress: decline };
  const yes = { label: t('map.turnOnAlerts'), onPress: turnOn };
  return useIsShort() ? (
    <View style={styles.offer}>
      <Button {...yes} compact icon="notifications-active" style={styles.offerYes} />
      <RoundButton {...no} icon="close" />
    </View>
  ) : (
    <Notice
      icon="notifications-active"
      text={t(worksInPocket ? 'map.offerAlerts' : 'map.offerAlertsInTab')}
      actions={[no, yes]}
    />
  );
}
