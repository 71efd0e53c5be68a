import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';

/** iOS never shows a modal that was opened while another was still leaving. */
export const OVERLAY_GONE_MS = Platform.OS === 'ios' ? 600 : 0;
/** The second half of a double tap would land on whatever has just appeared under the finger. */
const TAP_GUARD_MS = 400;

const styles = StyleSheet.create({ content: { flex: 1 } });

interface Props {
  readonly label: string;
  /** Called for the system's back button and VoiceOver's back gesture. */
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** What sheets and dialogs stand on. */
export function Overlay({ label, onClose, children }: Props): ReactElement {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <View style={styles.content} onAccessibilityEscape={onClose}>
        {children}
      </View>
      {isGuarded && (
        <View testID="tap-guard" style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />
      )}
    </Modal>
  );
}
