import { COMPASS_POINTS, RADIANS_PER_DEGREE, type CompassPoint, type LatLng } from '../geo/distance';
import { areasWithin, isInside, NEARBY_M, type Approach } from './approach';
import type { WarningArea } from './warningArea';

export interface WayOut {
  readonly metres: number;
  readonly direction: CompassPoint;
}

/** How far a straight line from the walker runs inside these areas without a break. */
function metresInside(approaches: readonly Approach[], bearing: number): number {
  const crossings = approaches.flatMap(({ area: { radiusM }, edgeM, bearingDeg }) => {
    const angle = (bearingDeg - bearing) * RADIANS_PER_DEGREE;
    const along = (edgeM + radiusM) * Math.cos(angle);
    const aside = (edgeM + radiusM) * Math.sin(angle);
    const halfChord = Math.sqrt(radiusM ** 2 - aside ** 2);
    return halfChord > 0 ? { from: along - halfChord, to: along + halfChord } : [];
  });
  return crossings
    .sort((a, b) => a.from - b.from)
    .reduce((reached, { from, to }) => (from <= reached ? Math.max(reached, to) : reached), 0);
}

/**
 * The shortest straight line out of all overlapping areas, along one of the eight directions that can
 * be said. It knows no streets. Null outside every area, and when no such line ends within 2 km.
 */
export function wayOut(position: LatLng, areas: readonly WarningArea[]): WayOut | null {
  const around = areasWithin(position, areas, NEARBY_M);
  if (!around.some(isInside)) return null;
  const shortest = COMPASS_POINTS.map((direction, index) => ({
    direction,
    metres: metresInside(around, 45 * index),
  })).reduce((best, way) => (way.metres < best.metres ? way : best));
  return shortest.metres < NEARBY_M ? shortest : null;
}
