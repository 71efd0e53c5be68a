import type { ViewProps } from 'react-native';

/** A place in the window. */
export interface Spot {
  readonly x: number;
  readonly y: number;
}

/** Has a view tell where fingers land and lift anywhere inside it, without taking the touch. */
export function touchProps(onDown: (spot: Spot) => void, onUp: (spot: Spot) => void): ViewProps {
  return {
    onTouchStart: ({ nativeEvent }) => onDown({ x: nativeEvent.pageX, y: nativeEvent.pageY }),
    onTouchEnd: ({ nativeEvent }) => onUp({ x: nativeEvent.pageX, y: nativeEvent.pageY }),
  };
}
