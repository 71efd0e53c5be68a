import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const styles = StyleSheet.create({ disc: { alignItems: 'center', justifyContent: 'center' } });

type Props = ({ readonly icon: IconName } | { readonly initials: string }) & {
  readonly size?: number;
  readonly fill?: string;
  readonly color?: string;
};

/** An icon or initials in a tinted disc. */
export function Disc({ size = 44, fill, color, ...content }: Props): ReactElement {
  const theme = useTheme();
  const ink = color ?? theme.accent;
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: fill ?? theme.tint },
      ]}
    >
      {'icon' in content ? (
        <Icon name={content.icon} color={ink} size={Math.round(size * 0.55)} />
      ) : (
        <Text variant="heading" color={ink} maxFontSizeMultiplier={1} numberOfLines={1}>
          {content.initials}
        </Text>
      )}
    </View>
  );
}
