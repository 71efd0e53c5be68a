import { areaCentre, type WarningArea } from '../areas/warningArea';
import { distanceM, wrapLng } from '../geo/distance';
import { centreOf, type Bounds } from '../geo/grid';

/** The areas of which some part lies within the bounds: the highest level first, then the most central. */
export function areasInBounds(bounds: Bounds, areas: readonly WarningArea[]): WarningArea[] {
  const middle = centreOf(bounds);
  const halfWidth = (bounds.east - bounds.west) / 2;
  const reachesIn = (area: WarningArea): boolean => {
    const lat = Math.max(bounds.south, Math.min(bounds.north, area.centerLat));
    const lng = middle.lng + Math.max(-halfWidth, Math.min(halfWidth, wrapLng(area.centerLng - middle.lng)));
    return distanceM(areaCentre(area), { lat, lng }) < area.radiusM;
  };
  return areas
    .filter(reachesIn)
    .map((area) => ({ area, offCentreM: distanceM(middle, areaCentre(area)) }))
    .sort((a, b) => b.area.level - a.area.level || a.offCentreM - b.offCentreM)
    .map(({ area }) => area);
}
