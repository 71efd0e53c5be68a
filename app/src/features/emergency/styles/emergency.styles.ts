import { StyleSheet } from 'react-native';
import { themed } from '../../../theme/theme';

export const useEmergencyStyles = themed((theme) =>
  StyleSheet.create({
    button: {
      // The top bar's own buttons fit beside this on the narrowest phone.
      maxWidth: 176,
      height: 50,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingLeft: 14,
      paddingRight: 18,
      borderRadius: 25,
      borderWidth: 1.5,
      borderColor: theme.border,
      backgroundColor: theme.card,
      boxShadow: theme.shadow,
    },
    words: { flexShrink: 1 },
    number: { fontWeight: '800', lineHeight: 19 },
    country: { fontSize: 12, lineHeight: 15 },
  }),
);
