import { StyleSheet } from 'react-native';
import { themed } from '../../../theme/theme';

export const useAreaStyles = themed((theme) =>
  StyleSheet.create({
    status: {
      paddingHorizontal: 14,
      paddingVertical: 12,
      borderRadius: 25,
      borderWidth: 2,
      borderColor: theme.border,
      backgroundColor: theme.card,
      boxShadow: theme.shadow,
    },
  }),
);
