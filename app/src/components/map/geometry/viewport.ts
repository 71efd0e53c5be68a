import {
  latOfMercator,
  mercator,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Bounds,
  type LatLng,
} from '@cwm/core';

export const STREET_TILE_POINTS = 256;
export const ZOOM = { min: 3, max: 18, street: 15 } as const;
// However little a sheet leaves of the map, a circle is drawn large enough to be seen.
const MIN_FIT_POINTS = 64;

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** Points to the right and down. */
export interface Offset {
  readonly x: number;
  readonly y: number;
}

export interface Insets {
  readonly top: number;
  readonly bottom: number;
}

export interface Camera {
  readonly centre: LatLng;
  /** As in a street tile's URL: the world is 256 × 2^zoom points wide. */
  readonly zoom: number;
}

export interface Viewport extends Camera, Size {}

export function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

/** From the world's north-west corner. */
export function project({ lat, lng }: LatLng, zoom: number): Offset {
  const world = STREET_TILE_POINTS * 2 ** zoom;
  return { x: world * (lng / 360 + 0.5), y: world * (0.5 - mercator(lat) / (2 * Math.PI)) };
}

/** The same meridian, written so that it lies within 180° of the reference. */
export function lngNear(lng: number, referenceLng: number): number {
  return lng + 360 * Math.round((referenceLng - lng) / 360);
}

/** Where a place is on screen, from the camera's centre, by the short way round the world. */
export function offsetOf({ centre, zoom }: Camera, place: LatLng): Offset {
  const from = project(centre, zoom);
  const to = project({ lat: place.lat, lng: lngNear(place.lng, centre.lng) }, zoom);
  return { x: to.x - from.x, y: to.y - from.y };
}

/** The inverse of `offsetOf`. The longitude may lie past ±180. */
export function placeAt({ centre, zoom }: Camera, offset: Offset): LatLng {
  const world = STREET_TILE_POINTS * 2 ** zoom;
  const northing = (0.5 - (project(centre, zoom).y + offset.y) / world) * 2 * Math.PI;
  return { lat: latOfMercator(northing), lng: centre.lng + (offset.x / world) * 360 };
}

export function metresPerPoint(lat: number, zoom: number): number {
  return (360 * METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)) / (STREET_TILE_POINTS * 2 ** zoom);
}

/** `margin` widens the view on every side, as a share of its size. */
export function boundsOf(view: Viewport, margin = 0): Bounds {
  const [x, y] = [view.width * (0.5 + margin), view.height * (0.5 + margin)];
  const northWest = placeAt(view, { x: -x, y: -y });
  const southEast = placeAt(view, { x, y });
  return { north: northWest.lat, west: northWest.lng, south: southEast.lat, east: southEast.lng };
}

/** The camera that shows the place midway between the top and bottom insets. */
export function cameraOn(place: LatLng, zoom: number, insets: Insets): Camera {
  return { centre: placeAt({ centre: place, zoom }, { x: 0, y: (insets.bottom - insets.top) / 2 }), zoom };
}

/** The highest zoom, in quarters, at which the circle fits between the insets, with a little air. */
export function zoomToFit(centre: LatLng, radiusM: number, size: Size, insets: Insets): number {
  const room = Math.max(MIN_FIT_POINTS, Math.min(size.width, size.height - insets.top - insets.bottom) - 8);
  return Math.floor(4 * Math.log2((room * metresPerPoint(centre.lat, 0)) / (2 * radiusM))) / 4;
}

/** The view's longitude, roughly: it changes seldom, since every shape is worked out again when it does. */
export function roughLng(lng: number): number {
  return Math.round(lng / 30) * 30;
}
