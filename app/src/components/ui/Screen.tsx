import { LinearGradient } from 'expo-linear-gradient';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, themed, TOP_BAR_HEIGHT, useTheme } from '../../theme/theme';
import { useIsCramped } from '../../theme/useIsCramped';
import { BannerHeight } from './bannerHeight';
import { Disc } from './Disc';
import type { IconName } from './Icon';
import { RoundButton } from './RoundButton';
import { MAX_SCALE_BESIDE_MAP, Text, TextScaleLimit } from './Text';

const useStyles = themed((theme) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: theme.page },
    header: {
      paddingTop: TOP_BAR_HEIGHT + 6,
      paddingBottom: 26,
      borderBottomLeftRadius: 40,
      borderBottomRightRadius: 40,
    },
    column: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center', gap: 14, paddingHorizontal: 16 },
    barPlace: { position: 'absolute', left: 0, right: 0, zIndex: 1 },
    barOverContent: { backgroundColor: theme.header[0] },
    bar: { height: TOP_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 12 },
    titleRow: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingHorizontal: 6,
    },
    titles: { flex: 1, gap: 2 },
    content: { paddingTop: 18 },
    footer: { paddingTop: 10, borderTopWidth: 1, borderColor: theme.border, backgroundColor: theme.card },
    floating: { position: 'absolute', right: 16 },
  }),
);

interface Props {
  readonly title: string;
  readonly subtitle: string;
  readonly icon: IconName;
  readonly onBack?: () => void;
  /** Buttons at the left of the top bar, whose right is the emergency button's. */
  readonly bar?: ReactNode;
  /** Stays at the lower right while the rest scrolls. */
  readonly floating?: ReactNode;
  /** The answer to a tap. It stays in sight under the page, and moves nothing on it. */
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

/** A page with the gradient header. The header scrolls under the top bar, so that large text leaves room to read. */
export function Screen(props: Props): ReactElement {
  const { title, subtitle, icon, onBack, bar, floating, footer, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const isCramped = useIsCramped();
  const { top, bottom } = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  // A banner lies on the header and not on a control, and the page moves only if the header is too low for it.
  const minHeight = TOP_BAR_HEIGHT + use(BannerHeight);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={{ height: top, backgroundColor: theme.header[0] }} />
      <View style={[styles.barPlace, isScrolled && [styles.barOverContent, { minHeight }], { top }]}>
        <View style={[styles.column, styles.bar]}>
          {onBack && (
            <RoundButton icon="arrow-back" variant="header" label={t('common.back')} onPress={onBack} />
          )}
          {bar}
        </View>
      </View>
      <ScrollView
        tabIndex={0}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom + (floating ? 96 : 24) }}
      >
        <LinearGradient
          colors={theme.header}
          start={{ x: 0.3, y: 0 }}
          end={{ x: 0.8, y: 1 }}
          style={[styles.header, { minHeight }]}
        >
          <View style={styles.column}>
            <View style={styles.titleRow}>
              <View style={styles.titles}>
                <Text role="heading" variant="title" color={theme.onHeader}>
                  {title}
                </Text>
                <Text variant="detail" color={theme.onHeader}>
                  {subtitle}
                </Text>
              </View>
              {!isCramped && <Disc icon={icon} size={64} fill={theme.headerDisc} color={theme.onHeader} />}
            </View>
          </View>
        </LinearGradient>
        <View style={[styles.column, styles.content]}>{children}</View>
      </ScrollView>
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottom + 10 }]}>
          <View style={styles.column}>
            <TextScaleLimit value={MAX_SCALE_BESIDE_MAP}>{footer}</TextScaleLimit>
          </View>
        </View>
      )}
      {floating && <View style={[styles.floating, { bottom: bottom + 20 }]}>{floating}</View>}
    </KeyboardAvoidingView>
  );
}
