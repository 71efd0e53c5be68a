import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 14,
  },
});

interface Props {
  readonly icon: IconName;
  readonly text: string;
  readonly active?: boolean;
}

export function Badge({ icon, text, active = false }: Props): ReactElement {
  const theme = useTheme();
  const color = active ? theme.onAccent : theme.secondaryText;
  return (
    <View style={[styles.badge, { backgroundColor: active ? theme.accent : theme.tint }]}>
      <Icon name={icon} color={color} size={14} />
      <Text variant="detail" color={color}>
        {text}
      </Text>
    </View>
  );
}

export function Badges({ children }: { readonly children: ReactNode }): ReactElement {
  return <View style={styles.badges}>{children}</View>;
}
