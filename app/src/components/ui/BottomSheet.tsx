import { use, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, themed, TOP_BAR_HEIGHT } from '../../theme/theme';
import { BannerHeight } from './bannerHeight';
import { Overlay } from './Overlay';
import { useSecondTapGuard } from './secondTaps';
import { SheetPanel, type SheetProps } from './SheetPanel';

const useStyles = themed((theme) =>
  StyleSheet.create({
    root: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: theme.scrim },
    column: { width: '100%', maxWidth: CONTENT_WIDTH, maxHeight: '95%' },
  }),
);

/** A sheet that dims and blocks the screen behind it. */
export function BottomSheet(sheet: SheetProps): ReactElement {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + TOP_BAR_HEIGHT + use(BannerHeight);
  const pressScrim = useSecondTapGuard(sheet.onClose);
  return (
    <Overlay label={sheet.title} onClose={sheet.onClose}>
      {/* On Android a modal is a window of its own, so gestures need their own root. */}
      <GestureHandlerRootView style={[styles.root, { paddingTop }]}>
        <Pressable accessible={false} tabIndex={-1} onPress={pressScrim} style={StyleSheet.absoluteFill} />
        <View style={styles.column}>
          <SheetPanel {...sheet} />
        </View>
      </GestureHandlerRootView>
    </Overlay>
  );
}
