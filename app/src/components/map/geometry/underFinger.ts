import { approachTo, areaCentre, byUrgency, distanceM, type LatLng, type WarningArea } from '@cwm/core';
import type { ContactPin } from '../mapProps';
import { metresPerPoint, offsetOf } from './viewport';

/** Points from an area's centre that always count as the area: its whole badge, and a fingertip. */
const AREA_REACH = 30;
/** Half a touch target; downwards it takes in the label under the disc. */
const PIN_REACH = { side: 24, up: 24, down: 44 };

/** Most urgent first. */
export function areasUnder(finger: LatLng, areas: readonly WarningArea[], zoom: number): WarningArea[] {
  const reachM = AREA_REACH * metresPerPoint(finger.lat, zoom);
  return areas
    .filter((area) => distanceM(finger, areaCentre(area)) <= Math.max(area.radiusM, reachM))
    .map((area) => approachTo(finger, area))
    .sort(byUrgency)
    .map(({ area }) => area);
}

/** The nearest, where pins overlap. */
export function pinUnder(finger: LatLng, pins: readonly ContactPin[], zoom: number): ContactPin | undefined {
  return pins
    .filter((pin) => {
      const { x, y } = offsetOf({ centre: pin, zoom }, finger);
      return Math.abs(x) <= PIN_REACH.side && y >= -PIN_REACH.up && y <= PIN_REACH.down;
    })
    .sort((a, b) => distanceM(finger, a) - distanceM(finger, b))[0];
}
