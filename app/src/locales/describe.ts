import {
  compassPointOf,
  extentOf,
  heaviestCategoryOf,
  isInside,
  MINUTE_MS,
  sideOf,
  type Approach,
  type Category,
  type WarningArea,
  type WarningEvent,
  type WayOut,
} from '@cwm/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { t } from './i18n';

const METRES_PER_FOOT = 0.3048;
const FEET_PER_MILE = 5280;

let usesFeet = false;

/** Like the language, the units follow the phone. */
export function chooseUnits(feet: boolean): void {
  usesFeet = feet;
}

type Rounding = (value: number) => number;

/** In steps of 10 m or 50 ft. */
function describeInSmallUnits(metres: number, round: Rounding): string {
  return usesFeet
    ? t('units.feet', { value: Math.max(50, round(metres / METRES_PER_FOOT / 50) * 50) })
    : t('units.metres', { value: Math.max(10, round(metres / 10) * 10) });
}

/** Rounded down unless told otherwise, so that an area is never said to be further away than it is. */
export function describeDistance(metres: number, round: Rounding = Math.floor): string {
  const miles = metres / METRES_PER_FOOT / FEET_PER_MILE;
  if (usesFeet ? miles < 0.5 : metres < 1000) return describeInSmallUnits(metres, round);
  return usesFeet
    ? t('units.miles', { value: round(10 * miles) / 10 })
    : t('units.kilometres', { value: round(metres / 100) / 10 });
}

/** "200 m", or "200 m (660 ft)" on a phone that uses feet. */
export function describeSetDistance(metres: number): string {
  const inMetres = t('units.metres', { value: metres });
  const inFeet = t('units.feet', { value: Math.round(metres / METRES_PER_FOOT / 10) * 10 });
  return usesFeet ? `${inMetres} (${inFeet})` : inMetres;
}

/** "Gathering, police" */
export function describeCategories(categories: readonly Category[]): string {
  return categories
    .map((category) => t(`categories.${category}.short`))
    .map((name, index) => (index === 0 ? name : name.toLowerCase()))
    .join(', ');
}

/** "Police · level 2". The heaviest category is named even when outnumbered: "Gathering, fight · level 3". */
export function describeArea(area: Pick<WarningArea, 'category' | 'otherCategories' | 'level'>): string {
  const named = new Set([area.category, heaviestCategoryOf(area)]);
  return t('area.summary', { category: describeCategories([...named]), level: area.level });
}

/** "Gathering, fight, police · up to level 3". One area is described as it is everywhere. */
export function describeEvent({ areas, categories, level }: WarningEvent): string {
  const [only] = areas;
  if (only && areas.length === 1) return describeArea(only);
  const key = areas.every((area) => area.level === level) ? 'area.summary' : 'area.summaryUpTo';
  return t(key, { category: describeCategories(categories), level });
}

/** "250 m north-east"; for a walker on a course, "250 m ahead"; or "You are inside this area" */
export function describeWhere(approach: Approach, courseDeg: number | null = null): string {
  if (isInside(approach)) return t('area.insideThis');
  const { edgeM, bearingDeg: bearing } = approach;
  const direction = courseDeg === null ? compassPointOf(bearing) : sideOf(bearing, courseDeg);
  return t('area.where', { distance: describeDistance(edgeM), direction: t(`directions.${direction}`) });
}

/** "Fight · level 2 · 250 m north-east", or "You are inside: Fight · level 2" */
export function describeApproach(approach: Approach, courseDeg: number | null = null): string {
  const area = describeArea(approach.area);
  return isInside(approach)
    ? t('area.inside', { area })
    : t('area.approach', { area, where: describeWhere(approach, courseDeg) });
}

/**
 * "Way out 120 m south", or "Way out of level 3: 120 m south" when a lower level follows. It is rounded up,
 * so that going that far is enough, and in small steps, so that it does not overshoot into the next area.
 */
export function describeWayOut({ metres, direction, level, leavesEveryArea }: WayOut): string {
  return t(leavesEveryArea ? 'area.wayOut' : 'area.wayOutOfLevel', {
    level,
    distance: describeInSmallUnits(metres, Math.ceil),
    direction: t(`directions.${direction}`),
  });
}

/** "2 reports · 4 min ago" */
export function describeFreshness(
  { reportCount, updatedAt }: Pick<WarningArea, 'reportCount' | 'updatedAt'>,
  now: number,
): string {
  const minutes = Math.floor((now - updatedAt) / MINUTE_MS);
  const ago = minutes < 1 ? t('time.justNow') : t('area.minutesAgo', { minutes });
  return t('area.freshness', { count: reportCount, ago });
}

// An event can have thousands of areas, and its words are made again for each fix.
const lengthOf = weakMapMemoize(({ areas }: WarningEvent): number => 2 * extentOf(areas).radiusM);

/** "About 2 km long · 84 reports · just now". One area has no length worth saying. */
export function describeSize(event: WarningEvent, now: number): string {
  const freshness = describeFreshness(event, now);
  if (event.areas.length === 1) return freshness;
  const distance = describeDistance(lengthOf(event), (steps) => 5 * Math.round(steps / 5));
  return `${t('area.length', { distance })} · ${freshness}`;
}
