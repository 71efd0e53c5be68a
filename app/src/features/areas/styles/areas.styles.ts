import { StyleSheet } from 'react-native';
import { themed } from '../../../theme/theme';

export const useAreaStyles = themed((theme) =>
  StyleSheet.create({
    status: {
      gap: 8,
      paddingHorizontal: 12,
      paddingVertical: 10,
      borderRadius: 25,
      borderWidth: 2,
      borderColor: theme.border,
      backgroundColor: theme.card,
      boxShadow: theme.shadow,
    },
    face: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    words: { flex: 1 },
    headRow: { flexDirection: 'row', alignItems: 'center' },
    grow: { flexGrow: 1 },
    headline: { fontSize: 20, fontWeight: '800' },
    more: { flexShrink: 0, paddingLeft: 6 },
    wayOut: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      padding: 6,
      paddingRight: 12,
      borderRadius: 18,
      borderWidth: 1,
      borderColor: theme.border,
      backgroundColor: theme.card,
    },
    shortWayOut: { gap: 8, padding: 3, paddingRight: 6 },
    arrow: { padding: 6, borderRadius: 13, backgroundColor: theme.accent },
    whereYouAre: {
      alignSelf: 'flex-start',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 9,
      paddingVertical: 1,
      borderRadius: 12,
      backgroundColor: theme.accent,
    },
    walkerDot: { width: 11, height: 11, borderRadius: 6, borderWidth: 2, borderColor: theme.onAccent },
    tag: { fontWeight: '700' },
  }),
);
