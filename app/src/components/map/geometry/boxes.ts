import { clamp, type Offset, type Size } from './viewport';

/** A rectangle on screen, given by its middle, which is measured from the middle of the map. */
export interface Box extends Offset, Size {}

/** `spread` asks for that many times their own size between them. */
export function overlaps(a: Box, b: Box, spread = 1): boolean {
  return (
    Math.abs(a.x - b.x) < ((a.width + b.width) / 2) * spread &&
    Math.abs(a.y - b.y) < ((a.height + b.height) / 2) * spread
  );
}

export function holds(outer: Box, inner: Box): boolean {
  return (
    Math.abs(outer.x - inner.x) <= (outer.width - inner.width) / 2 &&
    Math.abs(outer.y - inner.y) <= (outer.height - inner.height) / 2
  );
}

/** The spot nearest to the given one at which a thing of this size lies within the box. */
export function pullInto(box: Box, { x, y }: Offset, size: Size): Offset {
  const across = Math.max(0, (box.width - size.width) / 2 - 1);
  const down = Math.max(0, (box.height - size.height) / 2 - 1);
  return { x: clamp(x, box.x - across, box.x + across), y: clamp(y, box.y - down, box.y + down) };
}

export function pointsApart(a: Offset, b: Offset): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

// Twelfths of a turn, clockwise from straight up: above and below first, since labels are wide.
const DIRECTIONS = [0, 6, 3, 9, 1, 11, 5, 7, 2, 10, 4, 8].map((hour) => (hour * Math.PI) / 6);

/** The spot itself, then spots on each of these circles around it. */
export function spotsAround({ x, y }: Offset, radii: readonly number[]): Offset[] {
  const around = radii.flatMap((radius) =>
    DIRECTIONS.map((angle) => ({ x: x + radius * Math.sin(angle), y: y - radius * Math.cos(angle) })),
  );
  return [{ x, y }, ...around];
}
