// What is news to someone who has been told of some areas already. One event is often dozens of cells.
import { z } from 'zod';
import { distanceM } from '../geo/distance';
import { CATEGORY_WEIGHTS } from './areaRules';
import {
  areaCentre,
  categorySchema,
  hasFight,
  heaviestCategoryOf,
  levelSchema,
  type WarningArea,
} from './warningArea';

/** Fights whose centres are this close count as one. */
const SAME_FIGHT_M = 400;

/** How bad an area was when someone was told of it. It names no place, so it can be stored. */
export const toldSchema = z.object({
  level: levelSchema,
  /** The heaviest of its categories. */
  category: categorySchema,
  /** Only a fight that sounded silences fights near it. Otherwise a row of fights, 400 m apart, would sound once. */
  fightSounded: z.boolean(),
});
export type Told = z.infer<typeof toldSchema>;

/** What was told, with the area as it is now for its place and size. */
export interface ToldArea extends Told {
  readonly area: WarningArea;
}

/** It follows an area down as well as up, so that a second fight after a calm is news. */
export function toldOf(area: WarningArea, how: 'sounded' | 'silently', before?: Told): Told {
  const fightSounded = (how === 'sounded' || before?.fightSounded === true) && hasFight(area);
  return { level: area.level, category: heaviestCategoryOf(area), fightSounded };
}

const metresApart = (a: WarningArea, b: WarningArea): number => distanceM(areaCentre(a), areaCentre(b));
const weightOf = (area: WarningArea): number => CATEGORY_WEIGHTS[heaviestCategoryOf(area)];

/**
 * An area is news when it overlaps none that was told, when its level is higher or its category heavier than
 * those it overlaps, or when it holds a new fight over 400 m from any that sounded.
 */
export function isNews(area: WarningArea, told: readonly ToldArea[]): boolean {
  const overlapped = told.filter(
    (other) => metresApart(area, other.area) < area.radiusM + other.area.radiusM,
  );
  const isSameFight = (other: ToldArea): boolean =>
    other.fightSounded
      ? metresApart(area, other.area) <= SAME_FIGHT_M
      : other.category === 'fight' && other.area.cellId === area.cellId;
  return (
    overlapped.every(({ level }) => area.level > level) ||
    overlapped.every(({ category }) => weightOf(area) > CATEGORY_WEIGHTS[category]) ||
    (hasFight(area) && !overlapped.some(isSameFight))
  );
}

/** Fights first, then by level, then by category. */
export function worstFirst(a: WarningArea, b: WarningArea): number {
  return Number(hasFight(b)) - Number(hasFight(a)) || b.level - a.level || weightOf(b) - weightOf(a);
}

/**
 * The areas that one sound has to name so that none of the others is news any more. The worst comes first,
 * and equals keep their order.
 */
export function newsAmong(areas: readonly WarningArea[], told: readonly ToldArea[]): WarningArea[] {
  const known = [...told];
  for (const area of [...areas].sort(worstFirst)) {
    if (isNews(area, known)) known.push({ area, ...toldOf(area, 'sounded') });
  }
  return known.slice(told.length).map(({ area }) => area);
}
