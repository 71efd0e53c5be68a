import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapLng, type WarningArea } from '@cwm/core';
import { boundsOf, offsetOf, type Camera, type Viewport } from './viewport';

/** Areas this far outside the view, as a share of its size, are mounted so that they slide in drawn. */
const MARGIN = 0.25;
const ZOOM_SLACK = 0.25;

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
