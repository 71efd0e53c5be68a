import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BannerHeight } from '../../../components/ui/bannerHeight';
import { Stage } from '../../../components/ui/Stage';
import { MAX_SCALE_BESIDE_MAP, Text, TextScaleLimit } from '../../../components/ui/Text';
import type { AppConfig } from '../../../services/types';
import { DialFailure, EmergencyButton } from '../../emergency/view/EmergencyButton';
import type { EmergencyCall } from '../../emergency/viewModel/useEmergencyCall';
import { useShellStyles } from '../styles/shell.styles';

interface Props {
  readonly emergency: EmergencyCall;
  readonly edition?: AppConfig['edition'];
  /** Hangs under the top bar, and the screens make room for it. */
  readonly banner?: ReactNode;
  /** Hangs under the banner. It lets taps through and soon goes, so nothing moves for it. */
  readonly toast?: ReactNode;
  readonly children: ReactNode;
}

/** Keeps the emergency button in one place, and the app's messages in sight, above every screen, sheet and dialog. */
export function Frame({ emergency, edition = 'phone', banner, toast, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useShellStyles();
  const { top } = useSafeAreaInsets();
  const [editionHeight, setEditionHeight] = useState(0);
  const [bannerHeight, setBannerHeight] = useState(0);
  const hasBanners = emergency.dialFailed || Boolean(banner);
  const topmost = (
    <View style={[styles.topmost, { top: top + editionHeight }]}>
      <View style={styles.column}>
        <View style={[styles.bar, styles.barEnd]}>
          <EmergencyButton {...emergency} />
        </View>
        <TextScaleLimit value={MAX_SCALE_BESIDE_MAP}>
          {hasBanners && (
            <View
              style={styles.banners}
              onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}
            >
              {emergency.dialFailed && <DialFailure {...emergency} />}
              {banner}
            </View>
          )}
          {toast}
        </TextScaleLimit>
      </View>
    </View>
  );
  return (
    <Stage topmost={topmost}>
      <View style={styles.frame}>
        {edition !== 'phone' && (
          <View
            style={styles.edition}
            onLayout={({ nativeEvent }) => setEditionHeight(nativeEvent.layout.height)}
          >
            <Text variant="detail" maxFontSizeMultiplier={1} centred style={styles.editionText}>
              {t(`app.${edition}`)}
            </Text>
          </View>
        )}
        <BannerHeight value={hasBanners ? bannerHeight : 0}>{children}</BannerHeight>
      </View>
    </Stage>
  );
}
