import { destination, type Bounds, type LatLng } from '@cwm/core';
import { lngNear } from './viewport';

// The sides of a 400 m circle then stray from it by a fifth of a metre.
const CIRCLE_SIDES = 96;

export function cornersOf({ south, west, north, east }: Bounds): LatLng[] {
  return [
    { lat: south, lng: west },
    { lat: south, lng: east },
    { lat: north, lng: east },
    { lat: north, lng: west },
  ];
}

/** Longitudes run on past ±180, so that a circle there stays in one piece. */
export function circleRing(centre: LatLng, radiusM: number): LatLng[] {
  return Array.from({ length: CIRCLE_SIDES }, (_, side) => {
    const { lat, lng } = destination(centre, (-360 * side) / CIRCLE_SIDES, radiusM);
    return { lat, lng: lngNear(lng, centre.lng) };
  });
}
