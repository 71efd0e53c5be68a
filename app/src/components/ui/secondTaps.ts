import { useId } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';

// Whatever a tap brings under the finger would take the second half of a double tap.

const DOUBLE_TAP_MS = 600;
/** How far a finger strays between the halves of a double tap, in points. */
const DOUBLE_TAP_REACH = 36;

interface Tap {
  readonly controlId: string;
  readonly x: number;
  readonly y: number;
  /** When the finger lifted, which on a busy phone is well before the app hears of it. */
  readonly at: number;
}

let lastTap: Tap | null = null;

/** Null for a press by a keyboard or a screen reader, which has no spot on the screen. */
function tapOf(controlId: string, event: GestureResponderEvent | undefined): Tap | null {
  if (!event) return null;
  const { pageX: x, pageY: y } = event.nativeEvent;
  return x || y ? { controlId, x, y, at: event.timeStamp } : null;
}

function isStray(tap: Tap, last: Tap): boolean {
  return (
    tap.controlId !== last.controlId &&
    Math.abs(tap.at - last.at) < DOUBLE_TAP_MS &&
    Math.hypot(tap.x - last.x, tap.y - last.y) <= DOUBLE_TAP_REACH
  );
}

/** Wraps a control's `onPress`, to drop the second half of a double tap that began on another control. */
export function useSecondTapGuard(
  onPress: PressableProps['onPress'],
): (event: GestureResponderEvent) => void {
  const controlId = useId();
  return (event) => {
    const tap = tapOf(controlId, event);
    if (tap && lastTap && isStray(tap, lastTap)) return;
    lastTap = tap;
    onPress?.(event);
  };
}
