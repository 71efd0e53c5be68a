import { isInside, type Approach, type Category, type Level } from '@cwm/core';
import { describeArea, describeWhere } from '../../../locales/describe';
import { t } from '../../../locales/i18n';

/** "Fight · 400 m north". It looks like the badge that stands there on the map. */
export interface WorstPlace {
  readonly category: Category;
  readonly level: Level;
  readonly text: string;
}

/** Where the fight is, and where the level is higher than in the area that the walker is in or meets first. */
export function describeWorstPlaces(
  fight: Approach | undefined,
  higher: Approach | undefined,
  courseDeg: number | null,
): WorstPlace[] {
  const place = (approach: Approach, category: Category, what: string): WorstPlace => ({
    category,
    level: approach.area.level,
    text: isInside(approach)
      ? what
      : t('area.approach', { area: what, where: describeWhere(approach, courseDeg) }),
  });
  if (fight && fight === higher)
    return [place(fight, 'fight', describeArea({ category: 'fight', level: fight.area.level }))];
  return [
    fight && place(fight, 'fight', t(isInside(fight) ? 'area.fightHere' : 'categories.fight.short')),
    higher && place(higher, higher.area.category, t('area.levelOnly', { level: higher.area.level })),
  ].filter((each) => each !== undefined);
}
