import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { ModalTop } from './Stage';

/** iOS never shows a modal that was opened while another was still leaving. */
export const OVERLAY_GONE_MS = Platform.OS === 'ios' ? 600 : 0;

const styles = StyleSheet.create({ content: { flex: 1 } });

interface Props {
  readonly label: string;
  /** Called for the system's back button and VoiceOver's back gesture. */
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** What dialogs and modal sheets stand on. */
export function Overlay({ label, onClose, children }: Props): ReactElement {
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
      <ModalTop />
    </Modal>
  );
}
