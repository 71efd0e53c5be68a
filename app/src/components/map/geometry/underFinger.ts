import { approachTo, areaCentre, byUrgency, distanceM, type LatLng, type WarningArea } from '@cwm/core';
import { metresPerPoint, offsetOf, type Size } from './viewport';

/** Points from an area's centre that always count as the area, however small it is drawn. */
const AREA_REACH = 30;

/** Most urgent first. `badged` are the areas whose badge was hit, which may stand outside them. */
export function areasUnder(
  finger: LatLng,
  areas: readonly WarningArea[],
  zoom: number,
  badged: readonly WarningArea[] = [],
): WarningArea[] {
  const reachM = AREA_REACH * metresPerPoint(finger.lat, zoom);
  return areas
    .filter(
      (area) =>
        badged.includes(area) || distanceM(finger, areaCentre(area)) <= Math.max(area.radiusM, reachM),
    )
    .map((area) => approachTo(finger, area))
    .sort(byUrgency)
    .map(({ area }) => area);
}

/** The nearest marker that the finger is on. Its middle is `drop` points below its place. */
export function markerUnder<Marker extends { readonly place: LatLng }>(
  finger: LatLng,
  markers: readonly Marker[],
  zoom: number,
  { width, height, drop = 0 }: Size & { readonly drop?: number },
): Marker | undefined {
  return markers
    .filter(({ place }) => {
      const { x, y } = offsetOf({ centre: place, zoom }, finger);
      return Math.abs(x) <= width / 2 && Math.abs(y - drop) <= height / 2;
    })
    .sort((a, b) => distanceM(finger, a.place) - distanceM(finger, b.place))[0];
}
