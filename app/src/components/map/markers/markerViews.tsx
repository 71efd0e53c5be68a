import type { WarningArea } from '@cwm/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LEVEL_COLOURS, useTheme } from '../../../theme/theme';
import { CATEGORY_ICONS, Icon } from '../../ui/Icon';
import type { ContactPin } from '../mapProps';
import { MAX_FONT_SCALE, useMarkerStyles, WALKER_SIZE } from './markers.styles';

// An arrowhead that stands clear of the dot and points north, in a square of 52.
const ARROWHEAD = 'M26 2 36 16Q26 10 16 16Z';

interface BadgeProps {
  readonly area: WarningArea;
  readonly label: string;
  readonly isMarked: boolean;
}

/** It spells the level out, since a bare numeral beside an icon reads as a count. */
export function AreaBadge({ area, label, isMarked }: BadgeProps): ReactElement {
  const { t } = useTranslation();
  const styles = useMarkerStyles();
  const { fill, onFill } = LEVEL_COLOURS[area.level];
  return (
    <View testID="area-badge" accessible role="img" aria-label={label} style={styles.badge}>
      <View style={[styles.badgePill, isMarked && styles.markedBadgePill, { backgroundColor: fill }]}>
        <Icon name={CATEGORY_ICONS[area.category]} color={onFill} size={17} />
        <Text allowFontScaling={false} style={[styles.level, { color: onFill }]}>
          {t('streets.level', { level: area.level })}
        </Text>
      </View>
    </View>
  );
}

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
