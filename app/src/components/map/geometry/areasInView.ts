import { areaCentre, METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapLng, type WarningArea } from '@cwm/core';
import { boundsOf, offsetOf, type Camera, type Offset, type Size, type Viewport } from './viewport';

/** Areas this far outside the view, as a share of its size, are mounted so that they slide in drawn. */
const MARGIN = 0.25;
const ZOOM_SLACK = 0.25;
/** Each badge is a native view that moves on every frame. */
export const MAX_BADGES = 48;
const SPREAD_STEP = 1.3;

/** The areas of which some part is in the view or its margin. */
export function areasInView(areas: readonly WarningArea[], view: Viewport): WarningArea[] {
  const { south, west, north, east } = boundsOf(view, MARGIN);
  return areas.filter(({ centerLat, centerLng, radiusM }) => {
    const latReach = radiusM / METRES_PER_DEGREE;
    if (centerLat + latReach < south || centerLat - latReach > north) return false;
    const lngReach = latReach / Math.cos(centerLat * RADIANS_PER_DEGREE);
    return Math.abs(wrapLng(centerLng - view.centre.lng)) <= (east - west) / 2 + lngReach;
  });
}

/** Whether a moving camera is about to show ground that `areasInView` left out for this view. */
export function isLeaving(view: Viewport, camera: Camera): boolean {
  const { x, y } = offsetOf(view, camera.centre);
  const drift = Math.max(Math.abs(x) / view.width, Math.abs(y) / view.height);
  return drift > MARGIN / 2 || Math.abs(camera.zoom - view.zoom) > ZOOM_SLACK;
}

interface Candidate extends Offset {
  readonly area: WarningArea;
}

/** Null if more than `MAX_BADGES` fit at this spacing. */
function spaceOut(candidates: readonly Candidate[], width: number, height: number): Candidate[] | null {
  const placed: Candidate[] = [];
  for (const next of candidates) {
    if (placed.some(({ x, y }) => Math.abs(x - next.x) < width && Math.abs(y - next.y) < height)) continue;
    if (placed.push(next) > MAX_BADGES) return null;
  }
  return placed;
}

/** The areas that get a badge: none covers another, and in a crowd the highest level stands for the rest. */
export function badgedAreas(areas: readonly WarningArea[], camera: Camera, badge: Size): WarningArea[] {
  const candidates = areas
    .map((area) => ({ area, ...offsetOf(camera, areaCentre(area)) }))
    // Ties go by id, so that the choice does not flicker as the list is reordered.
    .sort((a, b) => b.area.level - a.area.level || (a.area.id < b.area.id ? -1 : 1));
  for (let spread = 1; ; spread *= SPREAD_STEP) {
    const placed = spaceOut(candidates, badge.width * spread, badge.height * spread);
    if (placed) return placed.map(({ area }) => area);
  }
}
