import type { Offset } from './viewport';

// This runs for every circle in view at each update, without a JIT on phones, so it loops and seldom allocates.

export const TURN = 2 * Math.PI;
/** A crossing is one number that sorts by angle: the angle in these steps, then three bits. */
const STEPS_A_TURN = 2 ** 40;

export interface Disc extends Offset {
  readonly radius: number;
  /** From 1 to 3. */
  readonly level: number;
  /** The discs that touch it. */
  readonly near: Disc[];
}

/** Part of a disc's rim, between two angles. It runs backwards when `to` is the smaller. */
export interface Arc {
  readonly disc: Disc;
  readonly from: number;
  readonly to: number;
}

/** Part of a rim that has a lower level outside it, or 0 for open ground. */
export interface Border extends Arc {
  readonly outside: number;
}

/** Fills in each disc's `near`. Only those in the same band of the map, or the next, are compared. */
export function findNeighbours(discs: readonly Disc[]): void {
  const reach = 2 * discs.reduce((most, { radius }) => Math.max(most, radius), 0);
  const bands = new Map<number, Disc[]>();
  for (const disc of [...discs].sort((a, b) => a.x - b.x)) {
    const band = Math.floor(disc.y / reach);
    for (let each = band - 1; each <= band + 1; each++) {
      const earlier = bands.get(each) ?? [];
      for (let index = earlier.length - 1; index >= 0; index--) {
        const other = earlier[index];
        if (!other || disc.x - other.x >= reach) break;
        if (Math.hypot(disc.x - other.x, disc.y - other.y) >= disc.radius + other.radius) continue;
        disc.near.push(other);
        other.near.push(disc);
      }
      if (each !== band) continue;
      earlier.push(disc);
      bands.set(band, earlier);
    }
  }
}

/** Goes once round the rim, counting by level the discs that it is in. */
export function bordersOf(disc: Disc): Border[] {
  const depths = [0, 0, 0, 0];
  const crossings = new Float64Array(2 * disc.near.length);
  let count = 0;
  for (const other of disc.near) {
    const x = other.x - disc.x;
    const y = other.y - disc.y;
    const apart = Math.hypot(x, y);
    const cosine = (apart * apart + disc.radius ** 2 - other.radius ** 2) / (2 * apart * disc.radius);
    if (cosine >= 1) continue;
    // A higher level hides the rim no more than its own does.
    const level = Math.min(other.level, disc.level);
    const half = Math.acos(Math.max(-1, cosine)) / TURN;
    const from = (Math.atan2(y, x) / TURN - half + 1) % 1;
    const to = from + 2 * half;
    if (to >= 1) depths[level] = (depths[level] ?? 0) + 1;
    if (cosine <= -1) continue;
    crossings[count++] = 8 * Math.floor(from * STEPS_A_TURN) + level;
    crossings[count++] = 8 * Math.floor((to % 1) * STEPS_A_TURN) + 4 + level;
  }

  const borders: Border[] = [];
  const highest = (): number => (depths[3] ? 3 : depths[2] ? 2 : depths[1] ? 1 : 0);
  let from = 0;
  let outside = highest();
  for (const crossing of crossings.subarray(0, count).sort()) {
    const level = crossing % 4;
    depths[level] = (depths[level] ?? 0) + (crossing % 8 < 4 ? 1 : -1);
    const next = highest();
    if (next === outside) continue;
    const to = (Math.floor(crossing / 8) / STEPS_A_TURN) * TURN;
    if (outside < disc.level && to > from) borders.push({ disc, from, to, outside });
    from = to;
    outside = next;
  }
  if (outside < disc.level) borders.push({ disc, from, to: TURN, outside });
  return borders;
}

export function pointOn({ x, y, radius }: Disc, angle: number): Offset {
  return { x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) };
}

interface RingPart {
  readonly arc: Arc;
  readonly start: Offset;
  isUsed: boolean;
}

/** Joins arcs that together bound some ground into its closed rings. */
export function ringsOf(arcs: readonly Arc[]): Arc[][] {
  const byDisc = new Map<Disc, RingPart[]>();
  const parts = arcs.map((arc) => {
    const part = { arc, start: pointOn(arc.disc, arc.from), isUsed: false };
    byDisc.set(arc.disc, [...(byDisc.get(arc.disc) ?? []), part]);
    return part;
  });

  /** The arc that starts nearest to this one's end, so that rounding cannot break a ring. */
  function after({ disc, to }: Arc, first: RingPart): RingPart {
    const end = pointOn(disc, to);
    let best = first;
    let bestGap = Math.hypot(first.start.x - end.x, first.start.y - end.y);
    const consider = (part: RingPart): void => {
      const gap = part.isUsed ? Infinity : Math.hypot(part.start.x - end.x, part.start.y - end.y);
      if (gap >= bestGap) return;
      best = part;
      bestGap = gap;
    };
    byDisc.get(disc)?.forEach(consider);
    for (const other of disc.near) byDisc.get(other)?.forEach(consider);
    return best;
  }

  const rings: Arc[][] = [];
  for (const first of parts) {
    const ring: Arc[] = [];
    for (let part = first; !part.isUsed; part = after(part.arc, first)) {
      part.isUsed = true;
      ring.push(part.arc);
    }
    if (ring.length > 0) rings.push(ring);
  }
  return rings;
}
