import { CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import './hostQrReader';

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 1, overflow: 'hidden', borderRadius: 16 },
  camera: { flex: 1 },
});

interface Props {
  /** Fires again and again while a code is in view. */
  readonly onScan: (text: string) => void;
  readonly onError: () => void;
}

export function QrScanner({ onScan, onError }: Props): ReactElement {
  return (
    <View style={styles.frame}>
      <CameraView
        facing="back"
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={({ data }) => onScan(data)}
        onMountError={onError}
        style={styles.camera}
      />
    </View>
  );
}
