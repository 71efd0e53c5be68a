import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { themed } from '../../theme/theme';

const useStyles = themed((theme) =>
  StyleSheet.create({
    card: {
      gap: 14,
      padding: 16,
      borderRadius: 22,
      borderWidth: 1,
      borderColor: theme.border,
      backgroundColor: theme.card,
    },
  }),
);

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[useStyles().card, style]} />;
}
