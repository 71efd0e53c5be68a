import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/ui/Icon';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { useTheme } from '../../../theme/theme';
import { useReportStyles } from '../styles/report.styles';

interface Props {
  readonly disabled: boolean;
  readonly onPress: () => void;
}

export function ReportButton({ disabled, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useReportStyles();
  const theme = useTheme();
  const color = disabled ? theme.onMuted : theme.onAccent;
  return (
    <Tappable disabled={disabled} onPress={onPress} style={[styles.button, disabled && styles.buttonOff]}>
      <Icon name="campaign" color={color} size={34} />
      <Text variant="label" maxFontSizeMultiplier={1.3} color={color}>
        {t('report.button')}
      </Text>
    </Tappable>
  );
}
