import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { Tappable } from '../../../components/ui/Tappable';
import { Text, TextScaleLimit } from '../../../components/ui/Text';
import { useTheme } from '../../../theme/theme';
import { useEmergencyStyles } from '../styles/emergency.styles';
import type { EmergencyCall } from '../viewModel/useEmergencyCall';

const MAX_SCALE_IN_BAR = 1.25;

export function EmergencyButton({ number, country, dial }: EmergencyCall): ReactElement {
  const { t } = useTranslation();
  const styles = useEmergencyStyles();
  const { accent } = useTheme();
  const label = country ? t('emergency.callIn', { number, country }) : t('emergency.call', { number });
  return (
    <Tappable aria-label={label} onPress={dial} style={styles.button}>
      <Icon name="call" color={accent} size={22} />
      <TextScaleLimit value={MAX_SCALE_IN_BAR}>
        <View style={styles.words}>
          <Text variant="heading" color={accent} style={styles.number}>
            {number}
          </Text>
          {country !== null && (
            <Text variant="detail" numberOfLines={1} style={styles.country}>
              {country}
            </Text>
          )}
        </View>
      </TextScaleLimit>
    </Tappable>
  );
}

export function DialFailure({ number, dismiss }: EmergencyCall): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      icon="phone-disabled"
      text={t('emergency.dialFailed', { number })}
      actions={[{ label: t('common.ok'), onPress: dismiss }]}
    />
  );
}
