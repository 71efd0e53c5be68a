import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { themed, useTheme } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

const useStyles = themed((theme) =>
  StyleSheet.create({
    round: { width: 50, height: 50, borderRadius: 25, alignItems: 'center', justifyContent: 'center' },
    floating: {
      borderWidth: 1.5,
      borderColor: theme.border,
      backgroundColor: theme.card,
      boxShadow: theme.shadow,
    },
    header: { backgroundColor: theme.headerDisc },
    tinted: { backgroundColor: theme.tint },
  }),
);

interface Props {
  readonly icon: IconName;
  readonly label: string;
  readonly variant?: 'floating' | 'header' | 'tinted';
  readonly onPress: () => void;
}

export function RoundButton({ icon, label, variant = 'floating', onPress }: Props): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.round, styles[variant]]}>
      <Icon name={icon} color={variant === 'header' ? theme.onHeader : theme.accent} />
    </Tappable>
  );
}
