import type { touchProps as phoneTouchProps } from './touches';

/** Pointer events, because they cover the mouse too. */
export const touchProps: typeof phoneTouchProps = (onDown, onUp) => ({
  onPointerDown: ({ nativeEvent }) => onDown({ x: nativeEvent.clientX, y: nativeEvent.clientY }),
  onPointerUp: ({ nativeEvent }) => onUp({ x: nativeEvent.clientX, y: nativeEvent.clientY }),
});
