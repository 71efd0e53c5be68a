import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, TextStyle } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { useMapScreenStyles } from '../styles/warningMapScreen.styles';

export function MapCredit({ style }: { readonly style?: StyleProp<TextStyle> }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="detail" maxFontSizeMultiplier={1.2} style={[useMapScreenStyles().credit, style]}>
      {t('map.credit')}
    </Text>
  );
}
