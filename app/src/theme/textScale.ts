import { useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';

/** The user's text size setting; 1 is the default. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

/** Phones scale text by themselves. */
export const scaledText: (style: StyleProp<TextStyle>, maxScale?: number | null) => StyleProp<TextStyle> = (
  style,
) => style;
