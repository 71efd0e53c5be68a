import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { useStreetsStyles } from '../../streets/styles/streets.styles';
import { StreetProgress } from '../../streets/view/StreetProgress';
import { useMapCredit } from '../viewModel/useMapCredit';

export function MapCredit({ style }: { readonly style?: StyleProp<ViewStyle> }): ReactElement {
  const credit = useMapCredit();
  const styles = useStreetsStyles();
  return (
    <View style={[styles.credit, style]}>
      <Text variant="detail" maxFontSizeMultiplier={1.2} style={styles.creditText}>
        {credit}
      </Text>
      <StreetProgress />
    </View>
  );
}
