import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed, useTheme } from '../../theme/theme';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const useStyles = themed((theme) =>
  StyleSheet.create({
    place: { position: 'absolute', left: 20, right: 20, alignItems: 'center', pointerEvents: 'none' },
    toast: {
      paddingHorizontal: 22,
      paddingVertical: 14,
      borderRadius: 25,
      backgroundColor: theme.text,
      boxShadow: theme.shadow,
    },
  }),
);

export function Toast({ text }: { readonly text: string }): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(text);
  return (
    // High enough to clear the map's Report button.
    <View style={[styles.place, { bottom: bottom + 236 }]}>
      <View role="alert" style={styles.toast}>
        <Text variant="label" color={theme.page} centred>
          {text}
        </Text>
      </View>
    </View>
  );
}
