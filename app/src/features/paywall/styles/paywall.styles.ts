import { StyleSheet } from 'react-native';
import { themed } from '../../../theme/theme';

export const usePaywallStyles = themed((theme) =>
  StyleSheet.create({
    links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 8 },
    link: { flexShrink: 1, justifyContent: 'center', paddingHorizontal: 8 },
    linkText: { color: theme.accent, textDecorationLine: 'underline' },
  }),
);
