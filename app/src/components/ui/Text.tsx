import type { ReactElement } from 'react';
import { StyleSheet, Text as PlainText, type TextProps } from 'react-native';
import { themed } from '../../theme/theme';

const useStyles = themed((theme) =>
  StyleSheet.create({
    title: { color: theme.text, fontSize: 25, fontWeight: '800' },
    heading: { color: theme.text, fontSize: 17, fontWeight: '700' },
    label: { color: theme.text, fontSize: 15, fontWeight: '700' },
    body: { color: theme.text, fontSize: 15, lineHeight: 21 },
    detail: { color: theme.secondaryText, fontSize: 13, lineHeight: 18 },
    shrinkable: { flexShrink: 1 },
    centred: { textAlign: 'center' },
  }),
);

interface Props extends TextProps {
  readonly variant?: 'title' | 'heading' | 'label' | 'body' | 'detail';
  readonly color?: string;
  readonly centred?: boolean;
}

export function Text({ variant = 'body', color, centred = false, style, ...props }: Props): ReactElement {
  const styles = useStyles();
  return (
    <PlainText
      {...props}
      style={[
        styles[variant],
        styles.shrinkable,
        centred && styles.centred,
        color !== undefined && { color },
        style,
      ]}
    />
  );
}
