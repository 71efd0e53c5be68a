import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme/theme';
import { useIsCramped } from '../../theme/useIsCramped';
import { Disc } from './Disc';
import { Icon, type IconName } from './Icon';
import { SwitchPicture } from './SwitchPicture';
import { Tappable } from './Tappable';
import { Text } from './Text';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1, gap: 2 },
  link: { justifyContent: 'center' },
});

interface RowProps {
  /** An icon's name, as decoration that large text pushes out, or a disc that stays. */
  readonly lead?: IconName | ReactElement;
  readonly title: string;
  readonly detail?: string;
  readonly children?: ReactNode;
}

export function Row({ lead, title, detail, children }: RowProps): ReactElement {
  const isCramped = useIsCramped();
  return (
    <View style={styles.row}>
      {typeof lead === 'string' ? !isCramped && <Disc icon={lead} /> : lead}
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        {detail !== undefined && <Text variant="detail">{detail}</Text>}
      </View>
      {children}
    </View>
  );
}

interface LinkRowProps extends Omit<RowProps, 'children'> {
  readonly onPress: () => void;
  readonly hint?: string;
  readonly disabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function LinkRow({ onPress, hint, disabled, style, ...row }: LinkRowProps): ReactElement {
  const theme = useTheme();
  return (
    <Tappable onPress={onPress} accessibilityHint={hint} disabled={disabled} style={[styles.link, style]}>
      <Row {...row}>
        <Icon name="chevron-right" color={theme.secondaryText} />
      </Row>
    </Tappable>
  );
}

interface SwitchRowProps extends Omit<RowProps, 'children'> {
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

/** The whole row is the switch, since the control alone is too small for a thumb. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-label={row.title}
      accessibilityHint={row.detail}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.link}
    >
      <Row {...row}>
        <SwitchPicture value={value} />
      </Row>
    </Tappable>
  );
}
