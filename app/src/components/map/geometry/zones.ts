import {
  latOfMercator,
  LEVELS,
  mercator,
  RADIANS_PER_DEGREE,
  type LatLng,
  type Level,
  type WarningArea,
} from '@cwm/core';
import { bordersOf, findNeighbours, pointOn, ringsOf, TURN, type Arc, type Disc } from './arcs';
import { lngNear, metresPerPoint, STREET_TILE_POINTS } from './viewport';

/** An outer ring, then its holes. */
export type Polygon = readonly (readonly LatLng[])[];

/** The ground on which this level is the highest. No two zones overlap, so no colour is ever mixed. */
export interface Zone {
  readonly level: Level;
  readonly polygons: readonly Polygon[];
  /** Where the zone borders a lower level or open ground. */
  readonly edges: readonly (readonly LatLng[])[];
}

/** Positive for an outer ring, negative for a hole. */
function signedArea(ring: readonly LatLng[]): number {
  const [origin = { lat: 0, lng: 0 }] = ring;
  let sum = 0;
  let from = origin;
  for (const to of ring) {
    sum += (from.lng - origin.lng) * (to.lat - origin.lat) - (to.lng - origin.lng) * (from.lat - origin.lat);
    from = to;
  }
  return sum;
}

function encloses(ring: readonly LatLng[], { lat, lng }: LatLng): boolean {
  let isInside = false;
  let from = ring.at(-1) ?? { lat, lng };
  for (const to of ring) {
    if (
      from.lat > lat !== to.lat > lat &&
      lng < from.lng + ((lat - from.lat) * (to.lng - from.lng)) / (to.lat - from.lat)
    )
      isInside = !isInside;
    from = to;
  }
  return isInside;
}

/** Gives each hole to the smallest outer ring around it. */
function nest(rings: readonly LatLng[][]): Polygon[] {
  const sized = rings.map((ring) => ({ ring, area: signedArea(ring), holes: [] as LatLng[][] }));
  const outers = sized.filter(({ area }) => area > 0).sort((a, b) => a.area - b.area);
  for (const hole of sized.filter(({ area }) => area < 0)) {
    // A straight side can cut across a hole that nearly touches it, so no single corner decides.
    const corners = hole.ring.filter((_, index) => index % Math.ceil(hole.ring.length / 3) === 0);
    const isAround = (outer: typeof hole): boolean =>
      outer === outers.at(-1) ||
      (outer.area > -hole.area &&
        corners.filter((corner) => encloses(outer.ring, corner)).length * 2 > corners.length);
    outers.find(isAround)?.holes.push(hole.ring);
  }
  return outers.map(({ ring, holes }) => [ring, ...holes]);
}

/** The corners of a ring, and the stretches of it that run along the level's own circles. */
function trace(ring: readonly Arc[], level: Level, sides: number): { corners: LatLng[]; edges: LatLng[][] } {
  const corners: LatLng[] = [];
  const edges: LatLng[][] = [];
  let edge: LatLng[] | null = null;
  for (const { disc, from, to } of ring) {
    const steps = Math.ceil((Math.abs(to - from) / TURN) * sides);
    for (let step = 0; step < steps; step++) {
      const { x, y } = pointOn(disc, from + ((to - from) * step) / steps);
      const corner = { lat: latOfMercator(y), lng: x / RADIANS_PER_DEGREE };
      corners.push(corner);
      edge?.push(corner);
      if (disc.level !== level) edge = null;
      else if (!edge) edges.push((edge = [corner]));
    }
  }
  edge?.push(...corners.slice(0, 1));
  return { corners, edges };
}

/** Lowest level first. A whole circle is drawn with `sides` sides, and longitudes stay near `nearLng`. */
export function zonesOf(areas: readonly WarningArea[], nearLng: number, sides: number): Zone[] {
  // Mercator keeps a small circle round, so the work is done on the flat map, in radians.
  const discs = areas.map(({ centerLat, centerLng, radiusM, level }, index): Disc => ({
    x: lngNear(centerLng, nearLng) * RADIANS_PER_DEGREE,
    y: mercator(centerLat),
    // Under a millimetre apart, so that no two rims coincide.
    radius: (TURN * (radiusM + (index % 997) * 1e-6)) / (STREET_TILE_POINTS * metresPerPoint(centerLat, 0)),
    level,
    near: [],
  }));
  findNeighbours(discs);
  const borders = discs.flatMap(bordersOf);

  return LEVELS.map((level) => {
    const arcs: Arc[] = [];
    for (const border of borders) {
      if (border.disc.level === level) arcs.push(border);
      // Backwards, since the zone lies outside this circle.
      else if (border.outside === level) arcs.push({ disc: border.disc, from: border.to, to: border.from });
    }
    const rings = ringsOf(arcs).map((ring) => trace(ring, level, sides));
    return {
      level,
      polygons: nest(rings.map(({ corners }) => corners)),
      edges: rings.flatMap(({ edges }) => edges),
    };
  });
}
