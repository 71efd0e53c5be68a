import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { useTheme } from '../../theme/theme';

/** The phone's own switch, for show: the row around it takes the taps. */
export function SwitchPicture({ value }: { readonly value: boolean }): ReactElement {
  const theme = useTheme();
  return (
    <View aria-hidden pointerEvents="none">
      <Switch
        value={value}
        trackColor={{ true: theme.accent, false: theme.muted }}
        thumbColor={theme.markerRing}
      />
    </View>
  );
}
