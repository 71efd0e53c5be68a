import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { themed, useTheme } from '../../theme/theme';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const useStyles = themed((theme) =>
  StyleSheet.create({
    place: { alignItems: 'center', pointerEvents: 'none' },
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
  useAnnouncement(text);
  return (
    <View style={styles.place}>
      <View role="alert" style={styles.toast}>
        <Text variant="label" color={theme.page} centred>
          {text}
        </Text>
      </View>
    </View>
  );
}
