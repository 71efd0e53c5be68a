import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../theme/theme';
import type { ContactPin } from '../mapProps';
import { MAX_FONT_SCALE, useMarkerStyles, WALKER_SIZE } from './markers.styles';

// An arrowhead that stands clear of the dot and points north, in a square of 52.
const ARROWHEAD = 'M26 2 36 16Q26 10 16 16Z';

export function WalkerDot({ headingDeg }: { headingDeg: number | null }): ReactElement {
  const styles = useMarkerStyles();
  const { accent, markerRing } = useTheme();
  return (
    <View testID="walker" style={styles.walker}>
      {headingDeg !== null && (
        <View testID="heading" style={[styles.heading, { transform: [{ rotate: `${headingDeg}deg` }] }]}>
          <Svg {...WALKER_SIZE} aria-hidden>
            <Path d={ARROWHEAD} fill={accent} stroke={markerRing} strokeWidth={2} strokeLinejoin="round" />
          </Svg>
        </View>
      )}
      <View style={styles.walkerDot} />
    </View>
  );
}

export function ContactDisc({ pin }: { pin: ContactPin }): ReactElement {
  const styles = useMarkerStyles();
  return (
    <View
      testID="contact-pin"
      accessible
      role="button"
      aria-label={pin.accessibilityLabel}
      style={styles.pin}
    >
      <View style={[styles.pinDisc, pin.stale && styles.stalePinDisc]}>
        <Text
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.initials, pin.stale && styles.staleInitials]}
        >
          {pin.initials}
        </Text>
      </View>
      <View style={styles.agePill}>
        <Text
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.age, pin.stale && styles.staleAge]}
        >
          {pin.age}
        </Text>
      </View>
    </View>
  );
}
