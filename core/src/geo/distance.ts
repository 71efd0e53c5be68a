export interface LatLng {
  readonly lat: number;
  readonly lng: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** Brings a longitude, or a difference of two, into [-180, 180). */
export function wrapLng(lng: number): number {
  return lng - 360 * Math.floor((lng + 180) / 360);
}

export function distanceM(from: LatLng, to: LatLng): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLng = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = sinHalfLat ** 2 + cosines * sinHalfLng ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Degrees clockwise from north, in [0, 360). */
export function bearingDeg(from: LatLng, to: LatLng): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lngStep = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const east = Math.sin(lngStep) * Math.cos(toLat);
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngStep);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

export function compassPointOf(bearing: number): CompassPoint {
  return COMPASS_POINTS[Math.round(bearing / 45)] ?? 'n';
}

const SIDES = ['ahead', 'right', 'behind', 'left'] as const;
export type Side = (typeof SIDES)[number];

/** Where a bearing lies for someone who is moving along `courseDeg`. */
export function sideOf(bearing: number, courseDeg: number): Side {
  return SIDES[Math.round(((bearing - courseDeg + 360) % 360) / 90)] ?? 'ahead';
}

export function destination(from: LatLng, bearing: number, metres: number): LatLng {
  const arc = metres / EARTH_RADIUS_M;
  const heading = bearing * RADIANS_PER_DEGREE;
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const sinLat = Math.sin(fromLat) * Math.cos(arc) + Math.cos(fromLat) * Math.sin(arc) * Math.cos(heading);
  const lngStep = Math.atan2(
    Math.sin(heading) * Math.sin(arc) * Math.cos(fromLat),
    Math.cos(arc) - Math.sin(fromLat) * sinLat,
  );
  return {
    lat: Math.asin(Math.max(-1, Math.min(1, sinLat))) / RADIANS_PER_DEGREE,
    lng: wrapLng(from.lng + lngStep / RADIANS_PER_DEGREE),
  };
}

/** A point uniform over the disc, given a source of uniform numbers in [0, 1). */
export function pointInDisc(centre: LatLng, radiusM: number, random: () => number): LatLng {
  return destination(centre, 360 * random(), radiusM * Math.sqrt(random()));
}
