import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { useStreetsStyles } from '../../streets/styles/streets.styles';
import { StreetProgress } from '../../streets/view/StreetProgress';

export function MapCredit({ style }: { readonly style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStreetsStyles();
  return (
    <View style={[styles.credit, style]}>
      <Text variant="detail" maxFontSizeMultiplier={1.2} style={styles.creditText}>
        {t('map.credit')}
      </Text>
      <StreetProgress />
    </View>
  );
}
