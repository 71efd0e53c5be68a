import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

const DEFAULT_FONT_PX = 16;
const SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_PX;

/** The browser's font size setting, as it was when the page loaded. */
export function useTextScale(): number {
  return SCALE;
}

/** react-native-web ignores that setting, so it is applied here. */
export function scaledText(style: StyleProp<TextStyle>, maxScale?: number | null): StyleProp<TextStyle> {
  const scale = Math.min(SCALE, maxScale ?? Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}
