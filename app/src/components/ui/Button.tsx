import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, useTheme } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const styles = StyleSheet.create({
  pill: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: 26,
    borderWidth: 1.5,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: 16 },
});

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  readonly label: string;
  readonly variant?: 'primary' | 'outline' | 'danger';
  readonly icon?: IconName;
  readonly compact?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  compact = false,
  style,
  ...props
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const { color, ...surface } = {
    primary: { color: theme.onAccent, backgroundColor: theme.accent, borderColor: theme.accent },
    outline: { color: theme.accent, borderColor: theme.accent },
    danger: { color: theme.onDanger, backgroundColor: theme.danger, borderColor: theme.danger },
  }[variant];
  return (
    <Tappable {...props} style={[styles.pill, compact && styles.compact, surface, style]}>
      {icon && <Icon name={icon} color={color} size={20} />}
      <Text variant={compact ? 'label' : 'heading'} color={color} centred>
        {label}
      </Text>
    </Tappable>
  );
}
