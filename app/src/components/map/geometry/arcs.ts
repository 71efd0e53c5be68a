import type { Offset } from './viewport';

export const TURN = 2 * Math.PI;

export interface Disc extends Offset {
  readonly radius: number;
  readonly level: number;
}

/** Part of a disc's rim, between two angles. It runs backwards when `to` is the smaller. */
export interface Arc {
  readonly disc: Disc;
  readonly from: number;
  readonly to: number;
}

/** Angles within one turn. */
type Span = readonly [from: number, to: number];

/** The parts of the disc's rim that lie in the other. */
function spansIn(disc: Disc, other: Disc): Span[] {
  const [x, y] = [other.x - disc.x, other.y - disc.y];
  const apart = Math.hypot(x, y);
  const cosine = (apart ** 2 + disc.radius ** 2 - other.radius ** 2) / (2 * apart * disc.radius);
  if (cosine >= 1) return [];
  if (cosine <= -1) return [[0, TURN]];
  const half = Math.acos(cosine);
  const from = (Math.atan2(y, x) - half + TURN) % TURN;
  const to = from + 2 * half;
  return to <= TURN
    ? [[from, to]]
    : [
        [from, TURN],
        [0, to - TURN],
      ];
}

/** The rest of the turn. */
function gapsBetween(spans: Span[]): Span[] {
  const gaps: Span[] = [];
  let reached = 0;
  for (const [from, to] of spans.sort((a, b) => a[0] - b[0])) {
    if (from > reached) gaps.push([reached, from]);
    reached = Math.max(reached, to);
  }
  return reached < TURN ? [...gaps, [reached, TURN]] : gaps;
}

/** For each disc, those that touch it. */
export function neighboursOf(discs: readonly Disc[]): Map<Disc, Disc[]> {
  const sorted = [...discs].sort((a, b) => a.x - b.x).map((disc) => ({ disc, near: [] as Disc[] }));
  const widest = discs.reduce((most, { radius }) => Math.max(most, radius), 0);
  sorted.forEach(({ disc, near }, index) => {
    for (let next = index + 1; next < sorted.length; next++) {
      const other = sorted[next];
      if (!other || other.disc.x - disc.x >= disc.radius + widest) break;
      const reach = disc.radius + other.disc.radius;
      if ((other.disc.x - disc.x) ** 2 + (other.disc.y - disc.y) ** 2 >= reach ** 2) continue;
      near.push(other.disc);
      other.near.push(disc);
    }
  });
  return new Map(sorted.map(({ disc, near }) => [disc, near]));
}

/** The parts of the disc's rim that lie in none of `outside` and, if it is given, in one of `inside`. */
export function arcsOf(disc: Disc, outside: readonly Disc[], inside?: readonly Disc[]): Arc[] {
  const spansInAny = (others: readonly Disc[]): Span[] => others.flatMap((other) => spansIn(disc, other));
  const excluded = [...spansInAny(outside), ...(inside ? gapsBetween(spansInAny(inside)) : [])];
  return gapsBetween(excluded).map(([from, to]) => ({ disc, from, to }));
}

export function pointOn({ x, y, radius }: Disc, angle: number): Offset {
  return { x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) };
}

/** Joins arcs that together bound some ground into its closed rings. */
export function ringsOf(arcs: readonly Arc[], neighbours: ReadonlyMap<Disc, readonly Disc[]>): Arc[][] {
  const unused = new Map<Disc, Set<Arc>>();
  for (const arc of arcs) unused.set(arc.disc, (unused.get(arc.disc) ?? new Set()).add(arc));

  /** The arc that starts nearest to this one's end, so that rounding cannot break a ring. */
  function after(arc: Arc, first: Arc): Arc {
    const end = pointOn(arc.disc, arc.to);
    const gapTo = ({ disc, from }: Arc): number => {
      const start = pointOn(disc, from);
      return Math.hypot(start.x - end.x, start.y - end.y);
    };
    let [best, bestGap] = [first, gapTo(first)];
    for (const disc of [arc.disc, ...(neighbours.get(arc.disc) ?? [])]) {
      unused.get(disc)?.forEach((other) => {
        const gap = gapTo(other);
        if (gap < bestGap) [best, bestGap] = [other, gap];
      });
    }
    return best;
  }

  const rings: Arc[][] = [];
  for (const first of arcs) {
    const ring: Arc[] = [];
    for (let arc = first; unused.get(arc.disc)?.delete(arc); arc = after(arc, first)) ring.push(arc);
    if (ring.length > 0) rings.push(ring);
  }
  return rings;
}
