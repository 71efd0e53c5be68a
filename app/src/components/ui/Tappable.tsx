import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '../../theme/theme';
import { useSecondTapGuard } from './secondTaps';
import { spaceKeyProps } from './spaceKey';

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});

export interface TappableProps extends Omit<PressableProps, 'style'> {
  readonly style?: StyleProp<ViewStyle>;
}

/** Everything that can be tapped is one of these, so it is large enough, shows the press and takes no stray tap. */
export function Tappable({ style, role = 'button', ...props }: TappableProps): ReactElement {
  const onPress = useSecondTapGuard(props.onPress);
  return (
    <Pressable
      {...props}
      {...spaceKeyProps({ ...props, role })}
      role={role}
      onPress={onPress}
      style={({ pressed }) => [
        styles.target,
        pressed && styles.pressed,
        props.disabled === true && styles.disabled,
        style,
      ]}
    />
  );
}
