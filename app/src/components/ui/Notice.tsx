import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { themed, useTheme } from '../../theme/theme';
import { useIsCramped } from '../../theme/useIsCramped';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const useStyles = themed((theme) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      paddingHorizontal: 12,
      borderRadius: 18,
      borderWidth: 1.5,
      borderColor: theme.accent,
      backgroundColor: theme.tint,
    },
    danger: { borderColor: theme.danger, backgroundColor: theme.dangerTint },
    message: {
      flexGrow: 1,
      flexShrink: 1,
      // A short action stays on the same line, a long one drops below.
      flexBasis: 200,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingVertical: 10,
    },
    text: { fontSize: 14, lineHeight: 19 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, justifyContent: 'flex-end' },
    action: { flexShrink: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 8 },
  }),
);

export interface NoticeAction {
  readonly label: string;
  readonly onPress: () => void;
}

export interface NoticeProps {
  readonly icon: IconName;
  readonly text: string;
  /** Not on the map, where red means level 3. */
  readonly danger?: boolean;
  /** Screen readers announce a notice when it changes, unless it is quiet. */
  readonly quiet?: boolean;
  readonly actions?: readonly NoticeAction[];
}

export function Notice({
  icon,
  text,
  danger = false,
  quiet = false,
  actions = [],
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const isCramped = useIsCramped();
  useAnnouncement(quiet ? null : text);
  const color = danger ? theme.danger : theme.accent;
  return (
    <View style={[styles.box, danger && styles.danger]}>
      <View style={styles.message}>
        {!isCramped && <Icon name={icon} color={color} size={22} />}
        <Text aria-live={quiet ? 'off' : 'polite'} style={styles.text}>
          {text}
        </Text>
      </View>
      <View style={styles.actions}>
        {actions.map(({ label, onPress }) => (
          <Tappable key={label} onPress={onPress} style={styles.action}>
            <Text variant="label" color={color}>
              {label}
            </Text>
          </Tappable>
        ))}
      </View>
    </View>
  );
}
