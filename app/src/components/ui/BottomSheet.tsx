import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { CONTENT_WIDTH, themed } from '../../theme/theme';
import { Overlay } from './Overlay';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

const CLOSE_AFTER_DRAG = 90;

const useStyles = themed((theme) =>
  StyleSheet.create({
    root: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
    scrim: { backgroundColor: theme.scrim },
    column: { width: '100%', maxWidth: CONTENT_WIDTH, maxHeight: '88%', pointerEvents: 'box-none' },
    sheet: {
      flexShrink: 1,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: theme.border,
      borderTopLeftRadius: 30,
      borderTopRightRadius: 30,
      backgroundColor: theme.card,
      boxShadow: theme.shadow,
    },
    handle: {
      alignSelf: 'center',
      width: 44,
      height: 5,
      marginTop: 8,
      marginBottom: 4,
      borderRadius: 3,
      backgroundColor: theme.border,
    },
    head: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingLeft: 20,
      paddingRight: 14,
      paddingBottom: 8,
    },
    title: { flex: 1, fontSize: 20 },
    content: { gap: 12, paddingHorizontal: 16, paddingTop: 4 },
  }),
);

interface Props {
  readonly title: string;
  /** False over the map, which the sheet speaks about. */
  readonly dimsBehind?: boolean;
  /** Floats over the sheet. */
  readonly above?: ReactNode;
  readonly onHeight?: (height: number) => void;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

export function BottomSheet({
  title,
  dimsBehind = true,
  above,
  onHeight,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const dragged = useSharedValue(0);
  const drag = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => {
      'worklet';
      dragged.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, canceled }) => {
      'worklet';
      if (!canceled && translationY > CLOSE_AFTER_DRAG) scheduleOnRN(onClose);
      else dragged.set(withTiming(0));
    },
  });
  const followDrag = useAnimatedStyle(() => ({ transform: [{ translateY: dragged.get() }] }));

  return (
    <Overlay label={title} onClose={onClose}>
      {/* On Android a modal is a window of its own, so gestures need their own root. */}
      <GestureHandlerRootView style={[styles.root, dimsBehind && styles.scrim]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          style={[styles.column, followDrag]}
          onLayout={({ nativeEvent }) => onHeight?.(nativeEvent.layout.height)}
        >
          {above}
          <View style={styles.sheet} testID="sheet">
            <GestureDetector gesture={drag}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <View style={styles.head}>
                  <Text role="heading" variant="title" style={styles.title}>
                    {title}
                  </Text>
                  <RoundButton icon="close" variant="tinted" label={t('common.close')} onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            <ScrollView tabIndex={0} contentContainerStyle={[styles.content, { paddingBottom: bottom + 16 }]}>
              {children}
            </ScrollView>
          </View>
        </Animated.View>
      </GestureHandlerRootView>
    </Overlay>
  );
}
