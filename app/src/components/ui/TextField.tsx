import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { scaledText } from '../../theme/textScale';
import { themed, useTheme } from '../../theme/theme';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const useStyles = themed((theme) =>
  StyleSheet.create({
    field: { gap: 6 },
    input: {
      minHeight: 52,
      paddingHorizontal: 16,
      borderRadius: 16,
      borderWidth: 1.5,
      borderColor: theme.secondaryText,
      backgroundColor: theme.page,
      color: theme.text,
      fontSize: 17,
    },
    invalid: { borderColor: theme.danger },
  }),
);

interface Props extends TextInputProps {
  readonly label: string;
  readonly hint: string;
  readonly error: string | null;
}

export function TextField({ label, hint, error, ...input }: Props): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <TextInput
        {...input}
        aria-label={label}
        style={scaledText([styles.input, error !== null && styles.invalid])}
      />
      <Text variant="detail" aria-live="polite" color={error === null ? undefined : theme.danger}>
        {error ?? hint}
      </Text>
    </View>
  );
}
