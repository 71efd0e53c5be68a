import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type HostInstance } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { themed } from '../../theme/theme';
import { useIsShort } from '../../theme/useIsCramped';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

const CLOSE_AFTER_DRAG = 90;
// On a short screen, a title of two lines would take its room from the content.
const MAX_SHORT_TITLE_SCALE = 1.1;

const useStyles = themed((theme) =>
  StyleSheet.create({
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
      borderRadius: 3,
      backgroundColor: theme.border,
    },
    head: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingLeft: 20,
      paddingRight: 14,
      paddingBottom: 4,
    },
    title: { flex: 1, fontSize: 20 },
    pinned: { gap: 8, paddingHorizontal: 16, paddingBottom: 6 },
    content: { gap: 10, paddingHorizontal: 16, paddingTop: 4 },
  }),
);

export interface SheetProps {
  readonly title: string;
  /** Stays in sight while the rest scrolls. */
  readonly pinned?: ReactNode;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** The panel of every bottom sheet. It needs a gesture root around it. */
export function SheetPanel({
  title,
  pinned,
  onClose,
  children,
  titleRef,
}: SheetProps & { readonly titleRef?: Ref<HostInstance> }): ReactElement {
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
      // Also on closing, which may only swap the content.
      dragged.set(withTiming(0));
    },
  });
  const followDrag = useAnimatedStyle(() => ({ transform: [{ translateY: dragged.get() }] }));
  const isShort = useIsShort();

  return (
    <Animated.View testID="sheet" style={[styles.sheet, followDrag]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.head}>
            <Text
              ref={titleRef}
              role="heading"
              maxFontSizeMultiplier={isShort ? MAX_SHORT_TITLE_SCALE : undefined}
              variant="title"
              style={styles.title}
            >
              {title}
            </Text>
            <RoundButton icon="close" variant="tinted" label={t('common.close')} onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
      {/* Under a new title the content is new, and starts at its top. */}
      <ScrollView
        key={title}
        tabIndex={0}
        contentContainerStyle={[styles.content, { paddingBottom: bottom + 14 }]}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}
