import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { themed } from '../../theme/theme';

const useStyles = themed((theme) =>
  StyleSheet.create({
    track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: theme.muted },
    on: { alignItems: 'flex-end', backgroundColor: theme.accent },
    thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: theme.markerRing },
  }),
);

/** Drawn, because the browser's switch is an input, and would be a second control inside the row. */
export function SwitchPicture({ value }: { readonly value: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}
