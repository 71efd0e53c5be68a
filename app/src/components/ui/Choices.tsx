import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { themed, useTheme } from '../../theme/theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

const useStyles = themed((theme) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
    choice: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 8,
      borderRadius: 24,
      backgroundColor: theme.tint,
    },
    chosen: { backgroundColor: theme.accent },
  }),
);

interface Props<Value> {
  readonly label: string;
  readonly options: readonly Value[];
  readonly value: Value;
  readonly describe: (option: Value) => string;
  readonly onChange: (option: Value) => void;
  readonly tabs?: boolean;
}

/** One of a few, as a row of pills. */
export function Choices<Value extends string | number>({
  label,
  options,
  value,
  describe,
  onChange,
  tabs = false,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option === value;
        const state = tabs
          ? ({ role: 'tab', 'aria-selected': chosen } as const)
          : ({ role: 'radio', 'aria-checked': chosen } as const);
        return (
          <Tappable
            key={option}
            {...state}
            onPress={() => onChange(option)}
            style={[styles.choice, chosen && styles.chosen]}
          >
            <Text variant="label" color={chosen ? theme.onAccent : theme.text} centred>
              {describe(option)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
