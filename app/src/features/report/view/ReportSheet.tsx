import { CATEGORIES, type Category } from '@cwm/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CATEGORY_ICONS, Icon } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { Sheet } from '../../../components/ui/Sheet';
import { Spinner } from '../../../components/ui/Spinner';
import { Tappable } from '../../../components/ui/Tappable';
import { MAX_SCALE_BESIDE_MAP, Text, TextScaleLimit } from '../../../components/ui/Text';
import { formatCountdown } from '../../../locales/times';
import { useTheme } from '../../../theme/theme';
import { useIsCramped, useIsShort } from '../../../theme/useIsCramped';
import { useReportStyles } from '../styles/report.styles';
import { useReportSheet } from '../viewModel/useReportSheet';
import type { ReportSquares } from '../viewModel/useReportSquares';
import { SquarePicker, SquareRow } from './SquarePicker';

interface CategoryButtonProps {
  readonly category: Category;
  readonly isSending: boolean;
  readonly disabled: boolean;
  readonly onPress: () => void;
}

/** All four stay in sight: on a short screen they are low, and under large text they are rows. */
function CategoryButton({ category, isSending, ...button }: CategoryButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useReportStyles();
  const { accent } = useTheme();
  const [isCramped, isShort] = [useIsCramped(), useIsShort()];
  const isLow = isShort || isCramped;
  return (
    <Tappable
      {...button}
      aria-label={t(`categories.${category}.full`)}
      style={[styles.category, isLow && styles.lowCategory, isCramped && styles.categoryAsRow]}
    >
      {isSending ? (
        <Spinner size={isLow ? 'small' : 'large'} />
      ) : (
        <Icon name={CATEGORY_ICONS[category]} color={accent} size={isLow ? 28 : 40} />
      )}
      <Text variant="label" centred={!isCramped}>
        {t(`categories.${category}.${isLow ? 'short' : 'full'}`)}
      </Text>
    </Tappable>
  );
}

interface Props {
  readonly squares: ReportSquares;
  readonly onClose: () => void;
}

export function ReportSheet({ squares, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useReportStyles();
  const { waitMs, sending, disabled, failure, report } = useReportSheet(squares.chosenCellId, onClose);
  const [wantsPicker, setWantsPicker] = useState(false);
  const isPicking = wantsPicker && squares.cells !== null;
  const whyNotNow =
    waitMs > 0 ? (
      <Notice quiet icon="timer" text={t('report.wait', { countdown: formatCountdown(waitMs) })} />
    ) : (
      failure && <Notice danger icon="error" text={t(`report.failure.${failure}`)} />
    );
  return (
    <TextScaleLimit value={MAX_SCALE_BESIDE_MAP}>
      <Sheet title={t('report.title')} pinned={whyNotNow} onClose={onClose}>
        <SquareRow
          squares={squares}
          isPicking={isPicking}
          disabled={sending !== null}
          onPress={() => setWantsPicker(!isPicking)}
        />
        {isPicking ? (
          <SquarePicker squares={squares} onChosen={() => setWantsPicker(false)} />
        ) : (
          <View style={styles.categories}>
            {CATEGORIES.map((category) => (
              <CategoryButton
                key={category}
                category={category}
                isSending={sending === category}
                disabled={disabled}
                onPress={() => report(category)}
              />
            ))}
          </View>
        )}
      </Sheet>
    </TextScaleLimit>
  );
}
