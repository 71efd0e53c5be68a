import {
  compassPointOf,
  isInside,
  MINUTE_MS,
  sideOf,
  type Approach,
  type WarningArea,
  type WayOut,
} from '@cwm/core';
import { t } from './i18n';

const METRES_PER_FOOT = 0.3048;
const FEET_PER_MILE = 5280;

let usesFeet = false;

/** Like the language, the units follow the phone. */
export function chooseUnits(feet: boolean): void {
  usesFeet = feet;
}

/** Rounded down unless told otherwise, so that an area is never said to be further away than it is. */
export function describeDistance(metres: number, round: (value: number) => number = Math.floor): string {
  const feet = metres / METRES_PER_FOOT;
  if (usesFeet && feet < FEET_PER_MILE / 2)
    return t('units.feet', { value: Math.max(50, round(feet / 50) * 50) });
  if (usesFeet) return t('units.miles', { value: round((10 * feet) / FEET_PER_MILE) / 10 });
  return metres < 1000
    ? t('units.metres', { value: Math.max(10, round(metres / 10) * 10) })
    : t('units.kilometres', { value: round(metres / 100) / 10 });
}

/** "200 m", or "200 m (660 ft)" on a phone that uses feet. */
export function describeSetDistance(metres: number): string {
  const inMetres = t('units.metres', { value: metres });
  const inFeet = t('units.feet', { value: Math.round(metres / METRES_PER_FOOT / 10) * 10 });
  return usesFeet ? `${inMetres} (${inFeet})` : inMetres;
}

/** "Fight · level 2" */
export function describeArea({ category, level }: Pick<WarningArea, 'category' | 'level'>): string {
  return t('area.summary', { category: t(`categories.${category}.short`), level });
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

/** "Way out 120 m south". Rounded up, so that going that far is enough. */
export function describeWayOut({ metres, direction }: WayOut): string {
  return t('area.wayOut', {
    distance: describeDistance(metres, Math.ceil),
    direction: t(`directions.${direction}`),
  });
}

/** "2 reports · 4 min ago" */
export function describeFreshness({ reportCount, updatedAt }: WarningArea, now: number): string {
  const minutes = Math.floor((now - updatedAt) / MINUTE_MS);
  const ago = minutes < 1 ? t('time.justNow') : t('area.minutesAgo', { minutes });
  return t('area.freshness', { count: reportCount, ago });
}
