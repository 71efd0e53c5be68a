import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

const styles = StyleSheet.create({ frame: { alignSelf: 'center', overflow: 'hidden', borderRadius: 16 } });

/** Black on white with a quiet margin in both themes, since scanners struggle with anything else. */
export function QrPicture({ text, label }: { readonly text: string; readonly label: string }): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <QRCode value={text} size={250} quietZone={28} color="black" backgroundColor="white" />
    </View>
  );
}
