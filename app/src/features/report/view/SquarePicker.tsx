import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DirectionArrow } from '../../../components/ui/DirectionArrow';
import { Icon } from '../../../components/ui/Icon';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { t as translate } from '../../../locales/i18n';
import { useTheme } from '../../../theme/theme';
import { useIsShort } from '../../../theme/useIsCramped';
import { useReportStyles } from '../styles/report.styles';
import type { ReportSquares, SquarePlace } from '../viewModel/useReportSquares';

const AS_ON_THE_MAP = ['nw', 'n', 'ne', 'w', 'own', 'e', 'sw', 's', 'se'] as const;

const describePlace = (place: SquarePlace): string =>
  place === 'own'
    ? translate('report.ownSquare')
    : translate('report.otherSquare', { direction: translate(`directions.${place}`) });

interface RowProps {
  readonly squares: ReportSquares;
  readonly isPicking: boolean;
  readonly disabled: boolean;
  readonly onPress: () => void;
}

/** Says which square would be sent, and opens the picker. */
export function SquareRow({
  squares: { cells, place },
  isPicking,
  disabled,
  onPress,
}: RowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useReportStyles();
  const theme = useTheme();
  const isShort = useIsShort();
  if (!cells) {
    return (
      <View style={styles.squareRow}>
        <Text variant="detail">{t('report.noCell')}</Text>
      </View>
    );
  }
  const title = place === 'own' ? t('report.ranFromIt') : describePlace(place);
  return (
    <Tappable
      aria-label={`${describePlace(place)}. ${t('report.cellOnly')} ${t('report.chooseSquare')}`}
      aria-expanded={isPicking}
      disabled={disabled}
      onPress={onPress}
      style={styles.squareRow}
    >
      <View style={styles.squareWords}>
        <Text variant="label" maxFontSizeMultiplier={isShort ? 1.1 : undefined} color={theme.accent}>
          {title}
        </Text>
        <Text variant="detail" maxFontSizeMultiplier={isShort ? 1.1 : undefined}>
          {t(isShort ? 'report.cellOnlyShort' : 'report.cellOnly')}
        </Text>
      </View>
      <Icon name={isPicking ? 'expand-less' : 'grid-on'} color={theme.accent} />
    </Tappable>
  );
}

/** The squares as buttons: for a screen reader, a keyboard, or a map too small to aim at. */
export function SquarePicker({
  squares: { cells, place: chosen, choose },
  onChosen,
}: Pick<RowProps, 'squares'> & { readonly onChosen: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useReportStyles();
  const theme = useTheme();
  return (
    <View role="radiogroup" aria-label={t('report.chooseSquare')} style={styles.squares}>
      {cells &&
        AS_ON_THE_MAP.map((place) => {
          const color = place === chosen ? theme.onAccent : theme.accent;
          return (
            <Tappable
              key={place}
              role="radio"
              aria-label={describePlace(place)}
              aria-checked={place === chosen}
              onPress={() => {
                choose(cells[place]);
                onChosen();
              }}
              style={[styles.square, place === chosen && styles.chosenSquare]}
            >
              {place === 'own' ? (
                <Icon name="my-location" color={color} />
              ) : (
                <DirectionArrow direction={place} color={color} />
              )}
            </Tappable>
          );
        })}
    </View>
  );
}
