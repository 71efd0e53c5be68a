import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStreetsStyles } from '../styles/streets.styles';
import { useStreetProgress } from '../viewModel/useStreets';

/** A thin line along the foot of its parent, which moves nothing and is not announced. */
export function StreetProgress(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStreetsStyles();
  const progress = useStreetProgress();
  if (progress === null) return null;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('streets.loading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progress}
      style={styles.progress}
    >
      <View style={[styles.done, { width: `${progress}%` }]} />
    </View>
  );
}
