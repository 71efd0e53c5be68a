import { bearingOf, RADIANS_PER_DEGREE, WAY_OUT_ROOM_M, type LatLng, type WayOut } from '@cwm/core';
import type { Box } from './boxes';
import { metresPerPoint, offsetOf, placeAt, type Camera, type Offset } from './viewport';

/** In points. */
const ARROW = { minLength: 44, shaft: 7, headWidth: 22, headLength: 17 };
/** Enough to keep badges off the part of it that a screen can show. */
const MAX_BOXES = 24;

type Way = Pick<WayOut, 'metres' | 'direction' | 'worseAtM'>;

/** A short way is drawn longer, or the walker's dot would hide it. It still stops short of anything worse. */
function lengthOf(from: LatLng, { metres, worseAtM }: Way, zoom: number): number {
  const scale = metresPerPoint(from.lat, zoom);
  const safeLength = ((worseAtM ?? Infinity) - WAY_OUT_ROOM_M) / scale;
  return Math.max(metres / scale, Math.min(ARROW.minLength, safeLength));
}

function turned({ direction }: Way, along: number, aside: number): Offset {
  const angle = bearingOf(direction) * RADIANS_PER_DEGREE;
  const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
  return { x: along * sin + aside * cos, y: aside * sin - along * cos };
}

/** The corners of a straight arrow along the way out, beginning with its tip. Null if not even its head fits. */
export function arrowCorners(from: LatLng, way: Way, zoom: number): LatLng[] | null {
  const length = lengthOf(from, way, zoom);
  const neck = length - ARROW.headLength;
  if (neck < 0) return null;
  const side = (sign: number): Offset[] => [
    turned(way, neck, (sign * ARROW.headWidth) / 2),
    turned(way, neck, (sign * ARROW.shaft) / 2),
    turned(way, 0, (sign * ARROW.shaft) / 2),
  ];
  return [turned(way, length, 0), ...side(-1), ...side(1).reverse()].map((corner) =>
    placeAt({ centre: from, zoom }, corner),
  );
}

/** Boxes that cover the arrow on screen. */
export function arrowBoxes(from: LatLng, way: Way, camera: Camera): Box[] {
  const start = offsetOf(camera, from);
  const length = lengthOf(from, way, camera.zoom);
  const count = Math.min(MAX_BOXES, Math.ceil(length / ARROW.headWidth));
  return Array.from({ length: count }, (_, index) => {
    const { x, y } = turned(way, Math.min(length, (index + 1) * ARROW.headWidth), 0);
    return { x: start.x + x, y: start.y + y, width: ARROW.headWidth, height: ARROW.headWidth };
  });
}
