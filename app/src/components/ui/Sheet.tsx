import { useRef, type ReactElement } from 'react';
import { StyleSheet, type HostInstance } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SheetPanel, type SheetProps } from './SheetPanel';
import { useSheetFocus } from './useSheetFocus';

const styles = StyleSheet.create({ root: { flexShrink: 1 } });

/** A sheet that takes its place in the screen's layout, so that the map and buttons beside it stay live. */
export function Sheet(sheet: SheetProps): ReactElement {
  const titleRef = useRef<HostInstance>(null);
  useSheetFocus(titleRef, sheet);
  return (
    <GestureHandlerRootView style={styles.root} onAccessibilityEscape={sheet.onClose}>
      <SheetPanel {...sheet} titleRef={titleRef} />
    </GestureHandlerRootView>
  );
}
