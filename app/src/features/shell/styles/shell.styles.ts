import { StyleSheet } from 'react-native';
import { themed } from '../../../theme/theme';

export const useShellStyles = themed((theme) =>
  StyleSheet.create({
    frame: { flex: 1, backgroundColor: theme.page },
    bar: {
      width: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      pointerEvents: 'box-none',
    },
    barEnd: { flexDirection: 'row', gap: 10 },
    centred: { alignItems: 'center', justifyContent: 'center' },
    edition: {
      paddingHorizontal: 8,
      paddingVertical: 3,
      backgroundColor: theme.header[1],
      color: theme.onHeader,
      fontSize: 12,
      flexShrink: 0,
    },
  }),
);
