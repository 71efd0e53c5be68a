import type { WarningArea } from '@cwm/core';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { LEVEL_COLOURS } from '../../../theme/theme';
import { CATEGORY_ICONS, Icon } from '../../ui/Icon';
import type { ContactPin } from '../mapProps';
import { MAX_FONT_SCALE, useMarkerStyles } from './markers.styles';

export function AreaBadge({ area, label }: { area: WarningArea; label: string }): ReactElement {
  const styles = useMarkerStyles();
  const { fill, onFill } = LEVEL_COLOURS[area.level];
  return (
    <View
      testID="area-badge"
      accessible
      role="img"
      aria-label={label}
      style={[styles.badge, { backgroundColor: fill }]}
    >
      <Icon name={CATEGORY_ICONS[area.category]} color={onFill} size={20} />
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.numeral, { color: onFill }]}>
        {area.level}
      </Text>
    </View>
  );
}

export function WalkerDot(): ReactElement {
  return <View testID="walker" style={useMarkerStyles().walker} />;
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
