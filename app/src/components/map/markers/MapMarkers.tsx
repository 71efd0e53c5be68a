import { type LatLng, type WarningArea } from '@cwm/core';
import { memo, type ComponentType, type ReactElement } from 'react';
import type { Size } from '../geometry/viewport';
import type { WarningMapProps } from '../mapProps';
import type { MapScene } from '../useMapScene';
import { BADGE_SIZE, PIN_DROP, PIN_SIZE, WALKER_SIZE } from './markers.styles';
import { AreaBadge, ContactDisc, WalkerDot } from './markerViews';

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

interface BadgeProps extends LatLng, Pick<WarningMapProps, 'describeArea'>, Pick<MapScene, 'pressAreasAt'> {
  readonly Anchor: ComponentType<AnchorProps>;
  readonly area: WarningArea;
  readonly isMarked: boolean;
}

const BadgeMarker = memo(function BadgeMarker(props: BadgeProps) {
  const { Anchor, area, lat, lng, isMarked, describeArea, pressAreasAt } = props;
  const place = { lat, lng };
  return (
    <Anchor place={place} size={BADGE_SIZE} drop={0} zIndex={area.level} onPress={() => pressAreasAt(place)}>
      <AreaBadge area={area} label={describeArea(area)} isMarked={isMarked} />
    </Anchor>
  );
});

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
  const { walker, headingDeg = null, markedCellId, describeArea, onContactPress } = map;
  const { badges, pins, pressAt, pressAreasAt } = scene;
  return (
    <>
      {badges.map(({ area, place }) => (
        <BadgeMarker
          key={area.id}
          Anchor={Anchor}
          area={area}
          {...rounded(place)}
          isMarked={area.cellId === markedCellId}
          describeArea={describeArea}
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
