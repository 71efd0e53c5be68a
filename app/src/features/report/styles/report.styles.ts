import { StyleSheet } from 'react-native';
import { themed, TOUCH_TARGET } from '../../../theme/theme';

export const useReportStyles = themed((theme) =>
  StyleSheet.create({
    button: {
      minWidth: 96,
      minHeight: 96,
      alignItems: 'center',
      justifyContent: 'center',
      padding: 8,
      borderRadius: 64,
      borderWidth: 4,
      borderColor: theme.markerRing,
      backgroundColor: theme.accent,
      boxShadow: theme.shadow,
    },
    // Opaque, so that the map does not show through.
    buttonOff: { opacity: 1, backgroundColor: theme.muted },
    categories: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    category: {
      flexGrow: 1,
      flexBasis: '45%',
      minHeight: 108,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      padding: 10,
      borderRadius: 22,
      borderWidth: 1,
      borderColor: theme.border,
      backgroundColor: theme.tint,
    },
    lowCategory: { minHeight: 62, gap: 0, padding: 4, borderRadius: 18 },
    categoryAsRow: {
      flexBasis: '100%',
      minHeight: TOUCH_TARGET,
      flexDirection: 'row',
      justifyContent: 'flex-start',
      gap: 10,
      paddingHorizontal: 12,
    },
    squareRow: {
      minHeight: TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingLeft: 4,
      paddingRight: 11,
    },
    squareWords: { flex: 1 },
    squares: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    square: {
      flexGrow: 1,
      flexBasis: '30%',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 14,
      backgroundColor: theme.tint,
    },
    chosenSquare: { backgroundColor: theme.accent },
  }),
);
