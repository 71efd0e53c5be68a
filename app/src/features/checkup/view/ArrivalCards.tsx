import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useCheckupStyles } from '../styles/checkup.styles';
import { useArrivals, type Reading } from '../viewModel/useArrivals';

function Readings({ readings }: { readonly readings: readonly Reading[] }): ReactElement[] {
  const styles = useCheckupStyles();
  return readings.map(({ label, value }) => (
    <View key={label} accessible style={styles.reading}>
      <Text variant="detail">{label}</Text>
      <Text variant="label">{value}</Text>
    </View>
  ));
}

export function ArrivalCards(): ReactElement {
  const { t } = useTranslation();
  const arrivals = useArrivals();
  return (
    <>
      <Card>
        <Row
          lead="screen-lock-portrait"
          title={t('checkup.pocket.title')}
          detail={t(arrivals ? 'checkup.pocket.detail' : 'checkup.pocket.off')}
        />
        {arrivals && <Readings readings={arrivals.lastInPocket} />}
      </Card>
      {arrivals && (
        <Card>
          <Row lead="hourglass-empty" title={t('checkup.gap.title')} detail={t('checkup.gap.detail')} />
          <Readings readings={arrivals.gaps} />
          {arrivals.isGapUncertain && <Text variant="detail">{t('checkup.gap.ended')}</Text>}
        </Card>
      )}
    </>
  );
}
