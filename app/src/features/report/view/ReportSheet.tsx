import { CATEGORIES } from '@cwm/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { CATEGORY_ICONS, Icon } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { Spinner } from '../../../components/ui/Spinner';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { formatCountdown } from '../../../locales/times';
import { useTheme } from '../../../theme/theme';
import { useIsCramped } from '../../../theme/useIsCramped';
import { useReportStyles } from '../styles/report.styles';
import { useReportSheet } from '../viewModel/useReportSheet';

interface Props {
  /** Whether the map behind shows the square that would be sent. */
  readonly hasCell: boolean;
  readonly onHeight: (height: number) => void;
  readonly onClose: () => void;
}

export function ReportSheet({ hasCell, onHeight, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useReportStyles();
  const theme = useTheme();
  const isCramped = useIsCramped();
  const { waitMs, sending, disabled, failure, report } = useReportSheet(onClose);
  const note = (
    <View style={styles.cellNote}>
      <Text variant="detail" color={theme.text} maxFontSizeMultiplier={1.4} centred>
        {t(hasCell ? 'report.cellOnly' : 'report.noCell')}
      </Text>
    </View>
  );
  return (
    <BottomSheet
      title={t('report.title')}
      dimsBehind={false}
      above={note}
      onHeight={onHeight}
      onClose={onClose}
    >
      {waitMs > 0 && (
        <Notice quiet icon="timer" text={t('report.wait', { countdown: formatCountdown(waitMs) })} />
      )}
      {failure && <Notice danger icon="error" text={t(`report.failure.${failure}`)} />}
      <View style={styles.tiles}>
        {CATEGORIES.map((category) => (
          <Tappable
            key={category}
            disabled={disabled}
            onPress={() => report(category)}
            style={[styles.tile, isCramped && styles.wideTile]}
          >
            {sending === category ? (
              <Spinner />
            ) : (
              <Icon name={CATEGORY_ICONS[category]} color={theme.accent} size={40} />
            )}
            <Text variant="label" centred>
              {t(`categories.${category}.full`)}
            </Text>
          </Tappable>
        ))}
      </View>
    </BottomSheet>
  );
}
