import { createContext, use, type ReactElement, type Ref } from 'react';
import { StyleSheet, Text as PlainText, type HostInstance, type TextProps } from 'react-native';
import { scaledText } from '../../theme/textScale';
import { themed } from '../../theme/theme';

// Titles start out large, and at full scale their words would break.
const MAX_TITLE_SCALE = 1.4;

const useStyles = themed((theme) =>
  StyleSheet.create({
    title: { color: theme.text, fontSize: 25, fontWeight: '800' },
    heading: { color: theme.text, fontSize: 17, fontWeight: '700' },
    label: { color: theme.text, fontSize: 15, fontWeight: '700' },
    body: { color: theme.text, fontSize: 15, lineHeight: 21 },
    detail: { color: theme.secondaryText, fontSize: 13, lineHeight: 18 },
    shrinkable: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
    centred: { textAlign: 'center' },
  }),
);

interface Props extends TextProps {
  readonly variant?: 'title' | 'heading' | 'label' | 'body' | 'detail';
  readonly ref?: Ref<HostInstance>;
  readonly color?: string;
  readonly centred?: boolean;
}

/** For text that shares the screen with the map, which larger text would leave no room for. */
export const MAX_SCALE_BESIDE_MAP = 1.5;
/** Limits how far the text inside it grows with the user's text size. */
export const TextScaleLimit = createContext(Infinity);

export function Text({ variant = 'body', color, centred = false, style, ...props }: Props): ReactElement {
  const styles = useStyles();
  const ownLimit = props.maxFontSizeMultiplier ?? (variant === 'title' ? MAX_TITLE_SCALE : Infinity);
  const limit = Math.min(ownLimit, use(TextScaleLimit));
  const maxScale = limit === Infinity ? undefined : limit;
  const look = [
    styles[variant],
    styles.shrinkable,
    centred && styles.centred,
    color !== undefined && { color },
    style,
  ];
  return <PlainText {...props} maxFontSizeMultiplier={maxScale} style={scaledText(look, maxScale)} />;
}
