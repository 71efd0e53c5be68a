import { bearingOf, type Category, type CompassPoint, type Level } from '@cwm/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LEVEL_COLOURS, useTheme } from '../../../theme/theme';
import { CATEGORY_ICONS, Icon } from '../../ui/Icon';
import { TAIL_POINTS, withTail } from '../geometry/badgePlaces';
import type { Badge } from '../geometry/badges';
import { BADGE_ICON_SIZE, badgeRoom, useMarkerStyles } from './markers.styles';

export interface AreaBadgeProps {
  readonly look: Badge['look'];
  readonly categories: readonly Category[];
  readonly level: Level;
  /** How many areas with a fight share this badge. */
  readonly fightCount: number;
  readonly pointsTo: CompassPoint | null;
  readonly label: string;
  readonly isMarked: boolean;
}

// Open at its base, and pointing north from the middle of a square of 18.
const TAIL = 'M3 9.5 9 1 15 9.5';

/** Like a speech bubble's. An arrow could be taken for the way to go. */
function Tail({
  direction,
  fill,
}: {
  readonly direction: CompassPoint;
  readonly fill: string;
}): ReactElement {
  const styles = useMarkerStyles();
  const { markerRing } = useTheme();
  const sideOf = (start: string, end: string): `${number}%` =>
    direction.includes(start) ? '0%' : direction.includes(end) ? '100%' : '50%';
  // The badge's corners are round, so a tail there has to be drawn in.
  const transform = [{ rotate: `${bearingOf(direction)}deg` }, { translateY: direction.length > 1 ? 4 : 0 }];
  return (
    <View style={[styles.tail, { top: sideOf('n', 's'), left: sideOf('w', 'e'), transform }]}>
      <Svg width={2 * TAIL_POINTS} height={2 * TAIL_POINTS} aria-hidden>
        <Path d={TAIL} fill={fill} stroke={markerRing} strokeWidth={1.5} strokeLinejoin="round" />
      </Svg>
    </View>
  );
}

/** It spells the level out, since a bare numeral beside an icon reads as a count. */
export function AreaBadge(props: AreaBadgeProps): ReactElement {
  const { look, categories, level, fightCount, pointsTo, label, isMarked } = props;
  const { t } = useTranslation();
  const styles = useMarkerStyles();
  const { fill, onFill } = LEVEL_COLOURS[level];
  const words = {
    level: t('area.levelOnly', { level }),
    fight: t('categories.fight.short'),
    fightIcon: null,
  };
  const text = fightCount > 1 ? `×${fightCount}` : words[look];
  return (
    <View style={[styles.badge, withTail(badgeRoom(props))]}>
      <View
        testID="area-badge"
        accessible
        role="img"
        aria-label={label}
        style={[styles.badgePill, isMarked && styles.markedBadgePill, { backgroundColor: fill }]}
      >
        {categories.map((category) => (
          <Icon key={category} name={CATEGORY_ICONS[category]} color={onFill} size={BADGE_ICON_SIZE} />
        ))}
        {text !== null && (
          <Text allowFontScaling={false} numberOfLines={1} style={[styles.badgeText, { color: onFill }]}>
            {text}
          </Text>
        )}
        {pointsTo && <Tail direction={pointsTo} fill={fill} />}
      </View>
    </View>
  );
}
