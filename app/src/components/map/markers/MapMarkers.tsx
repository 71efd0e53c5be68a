import type { LatLng } from '@cwm/core';
import { memo, type ComponentType, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { withTail } from '../geometry/badgePlaces';
import type { Size } from '../geometry/viewport';
import type { WarningMapProps } from '../mapProps';
import type { MapScene } from '../useMapScene';
import { AreaBadge, type AreaBadgeProps } from './AreaBadge';
import { badgeRoom, PIN_DROP, PIN_SIZE, WALKER_SIZE } from './markers.styles';
import { ContactDisc, WalkerDot } from './markerViews';

/** Holds a view at a place. Each map library has its own. */
export interface AnchorProps {
  readonly place: LatLng;
  readonly size: Size;
  /** How many points below the place the view's middle is. */
  readonly drop: number;
  readonly zIndex: number;
  /** For a press that comes without the finger's position. */
  readonly onPress: () => void;
  readonly children: ReactElement;
}

// Badges stack by their level, 1 to 3.
const Z_INDEX = { contact: 4, walker: 5 };

interface BadgeProps extends LatLng, AreaBadgeProps, Pick<MapScene, 'pressAreasAt'> {
  readonly Anchor: ComponentType<AnchorProps>;
}

const isSameBadge = (
  { categories, ...one }: BadgeProps,
  { categories: others, ...other }: BadgeProps,
): boolean => shallowEqual(categories, others) && shallowEqual(one, other);

const BadgeMarker = memo(function BadgeMarker({ Anchor, lat, lng, pressAreasAt, ...badge }: BadgeProps) {
  const place = { lat, lng };
  return (
    <Anchor
      place={place}
      size={withTail(badgeRoom(badge))}
      drop={0}
      zIndex={badge.level}
      onPress={() => pressAreasAt(place)}
    >
      <AreaBadge {...badge} />
    </Anchor>
  );
}, isSameBadge);

/** To a tenth of a metre, so that a badge which has not moved is not drawn again. */
function rounded({ lat, lng }: LatLng): LatLng {
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

interface Props {
  readonly Anchor: ComponentType<AnchorProps>;
  readonly map: WarningMapProps;
  readonly scene: MapScene;
}

export function MapMarkers({ Anchor, map, scene }: Props): ReactElement {
  const { walker, headingDeg = null, markedCellId, describeAreas, describeEventOf, onContactPress } = map;
  const { badges, pins, pressAt, pressAreasAt } = scene;
  return (
    <>
      {badges.map(({ area, areas, isForEvent, look, categories, pointsTo, place }) => (
        <BadgeMarker
          // An area can have two badges, and a marker cannot change its size.
          key={`${area.id} ${look} ${categories.join()}`}
          Anchor={Anchor}
          {...rounded(place)}
          look={look}
          categories={categories}
          level={area.level}
          fightCount={isForEvent ? 0 : areas.length}
          pointsTo={pointsTo}
          label={isForEvent ? describeEventOf(area) : describeAreas(areas)}
          isMarked={area.cellId === markedCellId}
          pressAreasAt={pressAreasAt}
        />
      ))}
      {pins.map(({ pin, place }) => (
        <Anchor
          key={pin.id}
          place={place}
          size={PIN_SIZE}
          drop={PIN_DROP}
          zIndex={Z_INDEX.contact}
          onPress={() => onContactPress(pin.id)}
        >
          <ContactDisc pin={pin} />
        </Anchor>
      ))}
      {walker && (
        <Anchor
          place={walker}
          size={WALKER_SIZE}
          drop={0}
          zIndex={Z_INDEX.walker}
          onPress={() => pressAt(walker)}
        >
          <WalkerDot headingDeg={headingDeg} />
        </Anchor>
      )}
    </>
  );
}
