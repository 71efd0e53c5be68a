import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useTheme } from '../../../theme/theme';
import { useCheckupStyles } from '../styles/checkup.styles';
import type { Check } from '../viewModel/useChecks';

const ICONS: Record<Check['name'], IconName> = {
  alerts: 'notifications-active',
  location: 'my-location',
  background: 'directions-walk',
  notifications: 'volume-up',
  battery: 'battery-saver',
  server: 'cloud',
  streets: 'map',
};

const MARKS = {
  good: { icon: 'check', colour: 'accent' },
  bad: { icon: 'error', colour: 'danger' },
  neutral: { icon: 'remove', colour: 'secondaryText' },
} as const;

export function CheckList({ checks }: { readonly checks: readonly Check[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useCheckupStyles();
  const theme = useTheme();
  const count = checks.filter(({ verdict }) => verdict === 'bad').length;
  return (
    <Card>
      <Text role="heading" aria-live="polite" variant="heading" color={count > 0 ? theme.danger : theme.text}>
        {count > 0 ? t('checkup.toFix', { count }) : t('checkup.allGood')}
      </Text>
      {checks.map(({ name, label, value, verdict, remedy }) => (
        <View key={name} testID={`check-${name}`} style={styles.check}>
          <Row lead={ICONS[name]} title={label} detail={value}>
            <Icon name={MARKS[verdict].icon} color={theme[MARKS[verdict].colour]} />
          </Row>
          {remedy && <Button compact {...remedy} />}
        </View>
      ))}
    </Card>
  );
}
