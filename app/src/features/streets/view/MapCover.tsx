import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStreetsStyles } from '../styles/streets.styles';
import { useIsAppActive } from '../viewModel/useStreets';

/** Hides the map, its card and its sheets, so that the app switcher keeps no picture of them. */
export function MapCover(): ReactElement | null {
  const styles = useStreetsStyles();
  return useIsAppActive() ? null : <View testID="map-cover" style={styles.cover} />;
}
