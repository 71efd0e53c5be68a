import type { KeyboardEvent } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';

/** In a browser Space presses only buttons, though it is the usual key for a switch or a checkbox too. */
export function spaceKeyProps({ role, disabled, onPress }: PressableProps): object {
  if (role === 'button' || disabled) return {};
  return {
    onKeyDown(event: KeyboardEvent & GestureResponderEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress?.(event);
    },
  };
}
