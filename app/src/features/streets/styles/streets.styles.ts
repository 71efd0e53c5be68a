import { StyleSheet } from 'react-native';
import { themed } from '../../../theme/theme';

export const useStreetsStyles = themed((theme) =>
  StyleSheet.create({
    credit: {
      alignSelf: 'flex-end',
      paddingHorizontal: 8,
      borderRadius: 9,
      overflow: 'hidden',
      backgroundColor: theme.card,
    },
    cover: { position: 'absolute', inset: 0, zIndex: 10, backgroundColor: theme.page },
    creditText: { fontSize: 12 },
    progress: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      height: 2,
      backgroundColor: theme.border,
    },
    done: { height: '100%', backgroundColor: theme.accent },
  }),
);
