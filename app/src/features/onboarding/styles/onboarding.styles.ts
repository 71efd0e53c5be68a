import { StyleSheet } from 'react-native';
import { themed } from '../../../theme/theme';

export const useOnboardingStyles = themed((theme) =>
  StyleSheet.create({
    consent: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      padding: 12,
      borderRadius: 18,
      borderWidth: 1.5,
      borderColor: theme.accent,
      backgroundColor: theme.tint,
    },
  }),
);
