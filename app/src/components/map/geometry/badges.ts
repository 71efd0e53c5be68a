import { areaCentre, type CellId, type LatLng, type WarningArea } from '@cwm/core';
import { holds, overlaps, pointsApart, spotsAround, type Box } from './boxes';
import { clamp, metresPerPoint, offsetOf, placeAt, type Offset, type Size, type Viewport } from './viewport';

/** Each badge is a native view that moves on every frame. */
export const MAX_BADGES = 24;
/** Only so many of the most urgent look for room. The rest stand at their centres or go without. */
const MAX_MOVED = 12;
const SPREAD_STEP = 1.3;
/** Shares of the radius. */
const RINGS = [0.25, 0.45, 0.65, 0.85];
/** How far the most urgent badge goes, in points, when its circle has no room. */
const LAST_RESORT_RINGS = [20, 40, 60, 80, 110, 140];

export interface PlacedBadge {
  readonly area: WarningArea;
  readonly place: LatLng;
}

export interface BadgeRoom {
  readonly size: Size;
  /** The part of the map that no control covers. */
  readonly window: Box;
  /** Markers and the scale. */
  readonly obstacles: readonly Box[];
  readonly walker: LatLng | null;
  readonly markedCellId: CellId | null;
}

interface Circle extends Offset {
  readonly area: WarningArea;
  readonly radius: number;
  readonly isOnScreen: boolean;
}

type Badge = Box & { readonly area: WarningArea };

/** The spot nearest to the given one at which a thing of this size lies within the box. */
function pullInto(box: Box, { x, y }: Offset, size: Size): Offset {
  const across = Math.max(0, (box.width - size.width) / 2 - 1);
  const down = Math.max(0, (box.height - size.height) / 2 - 1);
  return { x: clamp(x, box.x - across, box.x + across), y: clamp(y, box.y - down, box.y + down) };
}

/** Those on screen first: the marked one, then by level, then those that hold the walker. */
function byUrgency(areas: readonly WarningArea[], view: Viewport, room: BadgeRoom): Circle[] {
  const screen = { x: 0, y: 0, width: view.width, height: view.height };
  const walker = room.walker && offsetOf(view, room.walker);
  const ranked = areas.map((area) => {
    const centre = offsetOf(view, areaCentre(area));
    const radius = area.radiusM / metresPerPoint(area.centerLat, view.zoom);
    const reaches = (box: Box): boolean =>
      pointsApart(centre, pullInto(box, centre, { width: 0, height: 0 })) < radius + 2;
    const isOnScreen = reaches(screen);
    const rank = [
      isOnScreen,
      area.cellId === room.markedCellId,
      area.level > 2,
      area.level > 1,
      reaches(room.window),
      walker !== null && pointsApart(centre, walker) < radius,
    ].reduce((sum, bit) => 2 * sum + Number(bit), 0);
    return { area, ...centre, radius, isOnScreen, rank };
  });
  // Ties go by id, so that the choice does not flicker as the list is reordered.
  return ranked.sort((a, b) => b.rank - a.rank || (a.area.id < b.area.id ? -1 : 1));
}

/** Where the badge may stand, best first. An orange badge on red ground would understate it. */
function spotsFor(circle: Circle, circles: readonly Circle[], room: BadgeRoom, mustShow: boolean): Offset[] {
  const pulled = pullInto(room.window, circle, room.size);
  const inCircle = [
    ...spotsAround(
      circle,
      RINGS.map((share) => share * circle.radius),
    ),
    pulled,
  ].filter((spot) => pointsApart(spot, circle) < circle.radius);
  const higher = circles.filter(
    (other) =>
      other.area.level > circle.area.level && pointsApart(other, circle) < other.radius + circle.radius,
  );
  const isOnOwnColour = (spot: Offset): boolean =>
    higher.every((other) => pointsApart(spot, other) > other.radius + room.size.height / 3);
  const lastResorts = mustShow ? [...inCircle, ...spotsAround(pulled, LAST_RESORT_RINGS)] : [];
  return [...inCircle.filter(isOnOwnColour), ...lastResorts];
}

/**
 * The badges to draw. None covers another, a marker or a control, the most urgent area on screen always has
 * one, and in a crowd the highest level stands for the rest.
 */
export function placeBadges(areas: readonly WarningArea[], view: Viewport, room: BadgeRoom): PlacedBadge[] {
  const circles = byUrgency(areas, view, room);
  const screen = { x: 0, y: 0, width: view.width, height: view.height };
  const firstUnmarked = circles.find(({ area }) => area.cellId !== room.markedCellId);
  const choices = circles.map((circle, index) => {
    const mustShow = index === 0 || circle === firstUnmarked;
    const mayMove = circle.isOnScreen && index < MAX_MOVED;
    const spots = mayMove ? spotsFor(circle, circles, room, mustShow) : [circle];
    const boxes = spots.map(({ x, y }): Badge => ({ x, y, ...room.size, area: circle.area }));
    // One that is off screen is mounted so that it slides in drawn.
    const isClear = (box: Box): boolean =>
      (holds(room.window, box) || !(circle.isOnScreen || overlaps(screen, box))) &&
      !room.obstacles.some((obstacle) => overlaps(obstacle, box));
    return { mustShow, boxes: boxes.filter(isClear) };
  });

  for (let spread = 1; ; spread *= SPREAD_STEP) {
    const placed: Badge[] = [];
    for (const { mustShow, boxes } of choices) {
      const free = boxes.find((box) => !placed.some((other) => overlaps(other, box, mustShow ? 1 : spread)));
      if (free && placed.push(free) > MAX_BADGES) break;
    }
    if (placed.length <= MAX_BADGES)
      return placed.map((badge) => ({ area: badge.area, place: placeAt(view, badge) }));
  }
}
