import { areaCentre, LEVELS, type LatLng, type Level, type WarningArea } from '@cwm/core';
import { arcsOf, neighboursOf, pointOn, ringsOf, TURN, type Arc, type Disc } from './arcs';
import { metresPerPoint, offsetOf, placeAt, type Camera, type Offset } from './viewport';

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
function signedArea(ring: readonly Offset[]): number {
  const [origin = { x: 0, y: 0 }] = ring;
  return ring.reduce((sum, to, index) => {
    const from = ring[index - 1] ?? origin;
    return sum + (from.x - origin.x) * (to.y - origin.y) - (to.x - origin.x) * (from.y - origin.y);
  }, 0);
}

function encloses(ring: readonly Offset[], { x, y }: Offset): boolean {
  return ring.reduce((isInside, to, index) => {
    const from = ring.at(index - 1) ?? to;
    const crosses =
      from.y > y !== to.y > y && x < from.x + ((y - from.y) * (to.x - from.x)) / (to.y - from.y);
    return isInside !== crosses;
  }, false);
}

/** Gives each hole to the smallest outer ring around it. */
function nest(rings: readonly Offset[][]): Offset[][][] {
  const sized = rings.map((ring) => ({ ring, area: signedArea(ring), holes: [] as Offset[][] }));
  const outers = sized.filter(({ area }) => area > 0).sort((a, b) => a.area - b.area);
  for (const hole of sized.filter(({ area }) => area < 0)) {
    // A straight side can cut across a hole that nearly touches it, so no single corner decides.
    const corners = hole.ring.filter((_, index) => index % Math.ceil(hole.ring.length / 3) === 0);
    const isAround = ({ ring, area }: typeof hole): boolean =>
      area > -hole.area && corners.filter((corner) => encloses(ring, corner)).length * 2 > corners.length;
    outers.find(isAround)?.holes.push(hole.ring);
  }
  return outers.map(({ ring, holes }) => [ring, ...holes]);
}

/** The stretches of a ring that run along the level's own circles. */
function ownStretches(ring: readonly Arc[], level: Level): Arc[][] {
  const stretches: Arc[][] = [[]];
  for (const arc of ring) {
    if (arc.disc.level === level) stretches.at(-1)?.push(arc);
    else stretches.push([]);
  }
  return stretches.filter((stretch) => stretch.length > 0);
}

/** Lowest level first. A whole circle is drawn with `sides` sides, and longitudes stay near `nearLng`. */
export function zonesOf(areas: readonly WarningArea[], nearLng: number, sides: number): Zone[] {
  // Mercator keeps a small circle round, so the work is done on the flat map.
  const plane: Camera = { centre: { lat: 0, lng: nearLng }, zoom: 0 };
  const discs = areas.map((area, index): Disc => ({
    ...offsetOf(plane, areaCentre(area)),
    // Under a millimetre apart, so that no two rims coincide.
    radius: (area.radiusM + (index % 997) * 1e-6) / metresPerPoint(area.centerLat, 0),
    level: area.level,
  }));
  const neighbours = neighboursOf(discs);

  const pointsOf = (arcs: readonly Arc[]): Offset[] =>
    arcs.flatMap(({ disc, from, to }, index) => {
      const steps = Math.max(2, Math.ceil((Math.abs(to - from) / TURN) * sides));
      const length = index === arcs.length - 1 ? steps + 1 : steps;
      return Array.from({ length }, (_, step) => pointOn(disc, from + ((to - from) * step) / steps));
    });
  const onMap = (points: readonly Offset[]): LatLng[] => points.map((point) => placeAt(plane, point));

  return LEVELS.map((level) => {
    const arcs = discs.flatMap((disc) => {
      if (disc.level < level) return [];
      const near = neighbours.get(disc) ?? [];
      const [own, higher] = [near.filter((it) => it.level === level), near.filter((it) => it.level > level)];
      if (disc.level === level) return arcsOf(disc, [...own, ...higher]);
      if (own.length === 0) return [];
      // Backwards, since the zone lies outside these circles.
      return arcsOf(disc, higher, own).map(({ from, to }) => ({ disc, from: to, to: from }));
    });
    const rings = ringsOf(arcs, neighbours);
    return {
      level,
      polygons: nest(rings.map((ring) => pointsOf(ring).slice(0, -1))).map((polygon) => polygon.map(onMap)),
      edges: rings.flatMap((ring) => ownStretches(ring, level)).map((stretch) => onMap(pointsOf(stretch))),
    };
  });
}
