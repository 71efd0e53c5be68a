import type { WayOut } from '@cwm/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DirectionArrow } from '../../../components/ui/DirectionArrow';
import { Text } from '../../../components/ui/Text';
import { describeWayOut } from '../../../locales/describe';
import { useTheme } from '../../../theme/theme';
import { useIsShort } from '../../../theme/useIsCramped';
import { useAreaStyles } from '../styles/areas.styles';

export function WayOutStrip({ wayOut }: { readonly wayOut: WayOut }): ReactElement {
  const styles = useAreaStyles();
  const theme = useTheme();
  const isShort = useIsShort();
  return (
    <View style={[styles.wayOut, isShort && styles.shortWayOut]}>
      <View style={styles.arrow}>
        <DirectionArrow direction={wayOut.direction} color={theme.onAccent} size={22} />
      </View>
      <Text variant={isShort ? 'label' : 'heading'} style={!isShort && styles.headline}>
        {/* The word joiner keeps "south-east" on one line, and the break keeps it with its distance. */}
        {describeWayOut(wayOut).replace('-', '-\u2060').replace(': ', ':\n')}
      </Text>
    </View>
  );
}
