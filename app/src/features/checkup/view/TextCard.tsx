import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useTheme } from '../../../theme/theme';
import { useCheckupStyles } from '../styles/checkup.styles';
import type { Check } from '../viewModel/useChecks';
import { useCheckupText } from '../viewModel/useCheckupText';

export function TextCard({ checks }: { readonly checks: readonly Check[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useCheckupStyles();
  const theme = useTheme();
  const { text, share } = useCheckupText(checks);
  const [isShown, setIsShown] = useState(false);
  return (
    <Card>
      <Row lead="description" title={t('checkup.text.title')} detail={t('checkup.text.detail')} />
      <Button
        compact
        variant="outline"
        label={t(isShown ? 'checkup.text.hide' : 'checkup.text.show')}
        onPress={() => setIsShown(!isShown)}
      />
      {isShown && (
        <View style={styles.text}>
          <Text selectable testID="checkup-text" variant="detail" color={theme.text}>
            {text}
          </Text>
        </View>
      )}
      <Button compact variant="outline" icon="share" label={t('checkup.text.share')} onPress={share} />
    </Card>
  );
}
