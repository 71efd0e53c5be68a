import { bearingDeg, compassPointOf, type CompassPoint, type MapView } from '@cwm/core';
import { useState } from 'react';
import { offsetOf, placeAt, project, type Insets } from '../../../components/map/geometry/viewport';
import type { ContactPin } from '../../../components/map/mapProps';

export interface SharerOutOfSight extends Pick<
  ContactPin,
  'id' | 'initials' | 'stale' | 'accessibilityLabel'
> {
  /** From the middle of the open map. */
  readonly direction: CompassPoint;
}

function outOfSight(pins: readonly ContactPin[], view: MapView, insets: Insets): SharerOutOfSight[] {
  const { north, west, south, east, zoom } = view;
  const corner = { lat: north, lng: west };
  const [from, to] = [project(corner, zoom), project({ lat: south, lng: east }, zoom)];
  const reach = { x: (to.x - from.x) / 2, y: (to.y - from.y - insets.top - insets.bottom) / 2 };
  const centre = placeAt({ centre: corner, zoom }, { x: reach.x, y: insets.top + reach.y });
  return pins.flatMap((pin) => {
    const { x, y } = offsetOf({ centre, zoom }, pin);
    if (Math.abs(x) <= reach.x && Math.abs(y) <= reach.y) return [];
    const { id, initials, stale, accessibilityLabel } = pin;
    return { id, initials, stale, accessibilityLabel, direction: compassPointOf(bearingDeg(centre, pin)) };
  });
}

/**
 * The contacts whose marker is off the screen or under the controls. It is the same list until that
 * changes, so that the controls are not redrawn with every fix.
 */
export function useSharersOutOfSight(
  pins: readonly ContactPin[],
  view: MapView | null,
  insets: Insets,
): readonly SharerOutOfSight[] {
  const sharers = view ? outOfSight(pins, view, insets) : [];
  const [kept, keep] = useState(sharers);
  if (JSON.stringify(sharers) !== JSON.stringify(kept)) keep(sharers);
  return kept;
}
