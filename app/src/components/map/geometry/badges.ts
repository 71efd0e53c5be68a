import {
  areaCentre,
  CATEGORIES,
  eventsOf,
  hasFight,
  type Category,
  type CellId,
  type WarningArea,
} from '@cwm/core';
import { pointsApart, pullInto, type Box } from './boxes';
import { metresPerPoint, offsetOf, type Offset, type Viewport } from './viewport';

/** Each badge is a native view that moves on every frame, and hides some streets. */
export const MAX_BADGES = { fight: 12, event: 8 } as const;
/** With more fights on screen than this, their badges leave out the word. */
const MAX_NAMED_FIGHTS = 5;
/** With too many fights, those within `points` share a badge. That grows by `step` until few enough are left. */
const FIGHT_GROUPING = { points: 40, step: 1.3 };

/** An area as it lies on screen. */
export interface Circle extends Offset {
  readonly area: WarningArea;
  readonly radius: number;
  /** All of it lies under the screen's controls. */
  readonly isCovered: boolean;
}

export interface Badge {
  /** `level` gives icons and a level. `fight` gives the word, and `fightIcon` only the icon and a count. */
  readonly look: 'level' | 'fight' | 'fightIcon';
  readonly categories: readonly Category[];
  /** What it stands for, the most urgent first. */
  readonly circles: readonly Circle[];
  /** It speaks for all the areas that overlap these. */
  readonly isForEvent: boolean;
}

const NO_SIZE = { width: 0, height: 0 };

/** The areas on screen, by level, and then those that no control covers. */
function circlesOnScreen(areas: readonly WarningArea[], view: Viewport, window: Box): Circle[] {
  const screen = { x: 0, y: 0, width: view.width, height: view.height };
  const ranked = areas.flatMap((area) => {
    const centre = offsetOf(view, areaCentre(area));
    const radius = area.radiusM / metresPerPoint(area.centerLat, view.zoom);
    const pointsTo = (box: Box): number => pointsApart(centre, pullInto(box, centre, NO_SIZE));
    if (pointsTo(screen) >= radius + 2) return [];
    const toWindow = pointsTo(window);
    const isCovered = toWindow >= radius;
    const rank = 3 * area.level + Number(!isCovered) + Number(toWindow === 0);
    return { area, x: centre.x, y: centre.y, radius, isCovered, rank };
  });
  // Ties go by id, so that the choice does not flicker as the list is reordered.
  return ranked.sort((a, b) => b.rank - a.rank || (a.area.id < b.area.id ? -1 : 1));
}

/** Each fight by itself, or if that makes too many, with those that lie near it on screen. */
function groupFights(fights: readonly Circle[]): Circle[][] {
  for (let reach = 0; ; reach = Math.max(FIGHT_GROUPING.points, reach * FIGHT_GROUPING.step)) {
    const groups: [Circle, ...Circle[]][] = [];
    for (const fight of fights) {
      const group = groups.find(([first]) => pointsApart(first, fight) < reach);
      if (group) group.push(fight);
      else if (groups.push([fight]) > MAX_BADGES.fight) break;
    }
    if (groups.length <= MAX_BADGES.fight) return groups;
  }
}

function levelBadge(circles: readonly Circle[], isForEvent: boolean): Badge {
  const categories = CATEGORIES.filter((category) => circles.some(({ area }) => area.category === category));
  return { look: 'level', categories, circles, isForEvent };
}

/**
 * The badges that this view needs, the most important first: the marked area's, one for every fight, and one
 * for whatever else each event holds.
 */
export function chooseBadges(
  areas: readonly WarningArea[],
  view: Viewport,
  window: Box,
  markedCellId: CellId | null,
): Badge[] {
  const onScreen = circlesOnScreen(areas, view, window);
  const circleOf = new Map(onScreen.map((circle) => [circle.area, circle]));
  const events = eventsOf([...circleOf.keys()]).map((event) =>
    event.areas.flatMap((area) => circleOf.get(area) ?? []),
  );
  const isMarked = ({ area }: Circle): boolean => area.cellId === markedCellId;
  const showsFight = ({ area }: Circle): boolean => area.category === 'fight';

  const allFights = onScreen.filter(
    (circle) => hasFight(circle.area) && !(isMarked(circle) && showsFight(circle)),
  );
  // A row of badges for fights under the controls would only hide those in sight.
  const fightsInSight = allFights.filter(({ isCovered }) => !isCovered);
  const fights = fightsInSight.length > 0 ? fightsInSight : allFights;
  const loneFights = new Set(
    events.filter((event) => event.length === 1).flatMap((event) => event.filter(showsFight)),
  );
  const fightBadge = (circles: readonly Circle[]): Badge => {
    const isBrief = fights.length > MAX_NAMED_FIGHTS;
    // A fight that stands alone has no other badge to give its level.
    if (!isBrief && circles.every((circle) => loneFights.has(circle))) return levelBadge(circles, false);
    return { look: isBrief ? 'fightIcon' : 'fight', categories: ['fight'], circles, isForEvent: false };
  };
  const rest = events
    .map((event) => event.filter((circle) => !showsFight(circle) && !isMarked(circle)))
    .filter((circles) => circles.length > 0)
    .sort(([a], [b]) => (b?.area.level ?? 0) - (a?.area.level ?? 0));
  return [
    ...onScreen.filter(isMarked).map((circle) => levelBadge([circle], false)),
    ...groupFights(fights).map(fightBadge),
    ...rest.slice(0, MAX_BADGES.event).map((circles) => levelBadge(circles, true)),
  ];
}
