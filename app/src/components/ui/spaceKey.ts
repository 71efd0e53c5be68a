import type { PressableProps } from 'react-native';

/** A phone's keyboard already presses every kind of control. */
export const spaceKeyProps: (control: PressableProps) => object = () => ({});
