import {
  compassPointOf,
  RADIANS_PER_DEGREE,
  type CellId,
  type CompassPoint,
  type LatLng,
  type WarningArea,
} from '@cwm/core';
import { chooseBadges, type Badge, type Circle } from './badges';
import { holds, overlaps, pointsApart, pullInto, spotsAround, type Box } from './boxes';
import { placeAt, type Offset, type Size, type Viewport } from './viewport';

/** Where on its circle a badge is tried, from the centre, in shares of the radius. */
const RINGS = [0.25, 0.45, 0.65, 0.85];
/** How far a badge goes, in points, when its circle has no room. */
const POINTING_RINGS = [20, 40, 60, 80, 110, 140];
/** A badge tries at most this many of its circles. */
const MAX_TRIED = 6;

/** How far the tail of a pointing badge stands out. */
export const TAIL_POINTS = 9;
export const withTail = ({ width, height }: Size): Size => ({
  width: width + 2 * TAIL_POINTS,
  height: height + 2 * TAIL_POINTS,
});

export interface PlacedBadge extends Omit<Badge, 'circles'> {
  /** The area that it stands on or points to, whose level it gives. */
  readonly area: WarningArea;
  /** All that it stands for. */
  readonly areas: readonly WarningArea[];
  /** Where its area lies, when there was no room on it. */
  readonly pointsTo: CompassPoint | null;
  readonly place: LatLng;
  readonly box: Box;
}

export interface BadgeRoom {
  readonly sizeOf: (badge: Pick<Badge, 'look' | 'categories'>) => Size;
  /** The part of the map that no control covers. */
  readonly window: Box;
  /** Markers, the scale and the way out. */
  readonly obstacles: readonly Box[];
  readonly markedCellId: CellId | null;
}

interface Placement extends Pick<PlacedBadge, 'box' | 'pointsTo'> {
  readonly circle: Circle;
}

const isForFight = ({ categories }: Pick<Badge, 'categories'>): boolean => categories.includes('fight');

const directionTo = (from: Offset, to: Offset): CompassPoint =>
  compassPointOf((Math.atan2(to.x - from.x, from.y - to.y) / RADIANS_PER_DEGREE + 360) % 360);

function firstFree(spots: readonly Offset[], size: Size, { window, obstacles }: BadgeRoom): Box | undefined {
  return spots
    .map(({ x, y }) => ({ x, y, width: size.width, height: size.height }))
    .find((box) => holds(window, box) && !obstacles.some((obstacle) => overlaps(obstacle, box)));
}

/** On one of its own circles, but not where a higher level lies over it: "Level 1" must not stand on red. */
function placeOnCircle(badge: Badge, allCircles: readonly Circle[], room: BadgeRoom): Placement | undefined {
  const size = room.sizeOf(badge);
  const ofTopLevel = badge.circles.filter(({ area }) => area.level === badge.circles[0]?.area.level);
  for (const circle of ofTopLevel.slice(0, MAX_TRIED)) {
    const { area, radius } = circle;
    const higher = allCircles.filter(
      (other) => other.area.level > area.level && pointsApart(other, circle) < other.radius + radius,
    );
    const radii = RINGS.map((share) => share * radius);
    const spots = [...spotsAround(circle, radii), pullInto(room.window, circle, size)].filter(
      (spot) =>
        pointsApart(spot, circle) < radius &&
        higher.every((other) => pointsApart(spot, other) > other.radius + size.height / 3),
    );
    const box = firstFree(spots, size, room);
    if (box) return { circle, box, pointsTo: null };
  }
  return undefined;
}

function placeBesideCircle(badge: Badge, room: BadgeRoom): Placement | undefined {
  const [circle] = badge.circles;
  if (!circle) return undefined;
  const size = room.sizeOf(badge);
  const box = firstFree(
    spotsAround(pullInto(room.window, circle, withTail(size)), POINTING_RINGS),
    size,
    room,
  );
  return box && { circle, box, pointsTo: directionTo(box, circle) };
}

/**
 * The badges to draw. None covers another, a marker or a control. Each is on its own circle or left out,
 * but for the first and those of fights, which stand where there is room and point to theirs.
 */
export function placeBadges(areas: readonly WarningArea[], view: Viewport, room: BadgeRoom): PlacedBadge[] {
  const badges = chooseBadges(areas, view, room.window, room.markedCellId);
  const allCircles = badges.flatMap(({ circles }) => circles);
  const placed: (PlacedBadge & { areas: WarningArea[] })[] = [];
  for (const badge of badges) {
    const { circles, ...looks } = badge;
    const own = circles.map(({ area }) => area);
    const roomLeft = { ...room, obstacles: [...room.obstacles, ...placed.map(({ box }) => box)] };
    const mustShow = isForFight(badge) || badge === badges[0];
    const onCircle =
      placeOnCircle(badge, allCircles, roomLeft) ?? (mustShow && placeOnCircle(badge, [], roomLeft));

    const fightBadges = isForFight(badge) ? placed.filter(isForFight) : [];
    const pointingAlready = fightBadges.find(({ box, pointsTo }) =>
      circles.every((circle) => directionTo(box, circle) === pointsTo),
    );
    const placement = onCircle || (mustShow && !pointingAlready && placeBesideCircle(badge, roomLeft));
    if (placement) {
      const { circle, box, pointsTo } = placement;
      placed.push({ ...looks, area: circle.area, areas: own, pointsTo, box, place: placeAt(view, box) });
    } else {
      // A fight without a badge of its own is counted on another's.
      const pointsFrom = ({ box }: PlacedBadge): number =>
        Math.min(...circles.map((circle) => pointsApart(box, circle)));
      const [nearest] = fightBadges.sort((a, b) => pointsFrom(a) - pointsFrom(b));
      (pointingAlready ?? nearest)?.areas.push(...own);
    }
  }
  return placed;
}
