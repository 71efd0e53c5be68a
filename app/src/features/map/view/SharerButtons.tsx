import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { DirectionArrow } from '../../../components/ui/DirectionArrow';
import { Disc } from '../../../components/ui/Disc';
import { Tappable } from '../../../components/ui/Tappable';
import { useTheme } from '../../../theme/theme';
import { useMapScreenStyles } from '../styles/warningMapScreen.styles';
import type { SharerOutOfSight } from '../viewModel/useSharersOutOfSight';

interface Props {
  readonly sharers: readonly SharerOutOfSight[];
  readonly onPress: (pairingId: string) => void;
}

/** A button for each contact whose marker is out of sight. It points to them, and takes the map there. */
export function SharerButtons({ sharers, onPress }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useMapScreenStyles();
  const theme = useTheme();
  if (sharers.length === 0) return null;
  return (
    <ScrollView horizontal style={styles.sharers} contentContainerStyle={styles.sharerList}>
      {sharers.map(({ id, initials, stale, accessibilityLabel, direction }) => (
        <Tappable
          key={id}
          aria-label={t('map.showSharer', {
            who: accessibilityLabel,
            direction: t(`directions.${direction}`),
          })}
          onPress={() => onPress(id)}
          style={styles.sharer}
        >
          <Disc
            initials={initials}
            size={38}
            fill={stale ? theme.muted : theme.accent}
            color={stale ? theme.onMuted : theme.onAccent}
          />
          <DirectionArrow direction={direction} color={stale ? theme.muted : theme.accent} size={20} />
        </Tappable>
      ))}
    </ScrollView>
  );
}
