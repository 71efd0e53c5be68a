import { StyleSheet } from 'react-native';
import { themed } from '../../../theme/theme';

export const useContactStyles = themed((theme) =>
  StyleSheet.create({
    empty: {
      alignItems: 'center',
      gap: 12,
      padding: 28,
      borderRadius: 22,
      borderWidth: 2,
      borderStyle: 'dashed',
      borderColor: theme.accent,
    },
    pairButton: { boxShadow: theme.shadow, paddingHorizontal: 26 },
    code: {
      paddingVertical: 12,
      borderRadius: 16,
      overflow: 'hidden',
      backgroundColor: theme.tint,
      fontSize: 30,
      letterSpacing: 3,
      fontVariant: ['tabular-nums'],
    },
  }),
);
