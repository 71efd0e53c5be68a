import type { Level } from '@cwm/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CATEGORY_ICONS, Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { LEVEL_COLOURS } from '../../../theme/theme';
import { useAreaStyles } from '../styles/areas.styles';
import type { WorstPlace } from '../viewModel/worstPlaces';

interface Props {
  readonly places: readonly WorstPlace[];
  /** The level whose colour they stand on. A place of that level swaps its colours, so as to stand out. */
  readonly onLevel?: Level;
}

export function WorstPlaces({ places, onLevel }: Props): ReactElement | null {
  const styles = useAreaStyles();
  if (places.length === 0) return null;
  return (
    <View style={styles.places}>
      {places.map(({ category, level, text }) => {
        const { fill, onFill } = LEVEL_COLOURS[level];
        const [ground, ink] = level === onLevel ? [onFill, fill] : [fill, onFill];
        return (
          <View key={text} style={[styles.place, { backgroundColor: ground }]}>
            <Icon name={CATEGORY_ICONS[category]} color={ink} size={16} />
            <Text variant="detail" color={ink} style={styles.tagText}>
              {text}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
