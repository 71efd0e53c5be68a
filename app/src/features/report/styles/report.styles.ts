import { StyleSheet } from 'react-native';
import { themed } from '../../../theme/theme';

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
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    tile: {
      flexGrow: 1,
      flexBasis: '45%',
      minHeight: 116,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      padding: 10,
      borderRadius: 22,
      borderWidth: 1,
      borderColor: theme.border,
      backgroundColor: theme.tint,
    },
    wideTile: { flexBasis: '100%' },
    cellNote: {
      alignSelf: 'center',
      marginHorizontal: 12,
      marginBottom: 10,
      paddingHorizontal: 14,
      paddingVertical: 8,
      borderRadius: 18,
      backgroundColor: theme.card,
      boxShadow: theme.shadow,
    },
  }),
);
