// Which of the areas that a sharer comes into are news to a contact.
import { z } from 'zod';
import { newsAmong, toldOf, toldSchema, type Told } from '../areas/alertNews';
import { ALERT_REPEAT_MS, areasWithin, isInside, leaveMarginM } from '../areas/approach';
import { CATEGORY_WEIGHTS } from '../areas/areaRules';
import type { WarningArea } from '../areas/warningArea';
import { hasElapsed } from '../time';
import type { PrecisePosition } from '../walker/precisePosition';

/** The widest area. One whose edge is further away overlaps none that holds the sharer. */
const OVERLAP_WITHIN_M = 800;

/** By an area's tag: the worst that the contact knows of it, and when the sharer left it. */
export const staySchema = z.record(z.string(), toldSchema.extend({ leftAt: z.number().nullable() }));
export type Stay = z.infer<typeof staySchema>;

export interface Crossing {
  /** The same object when nothing has changed. */
  readonly stay: Stay;
  /** Worst first. `isRise`: the sharer was in the area already. */
  readonly news: readonly { readonly area: WarningArea; readonly isRise: boolean }[];
}

/** An area that eases and gets as bad again is no news. */
function worstOf(told: Told, before: Told = told): Told {
  const isHeavier = CATEGORY_WEIGHTS[told.category] > CATEGORY_WEIGHTS[before.category];
  return {
    level: told.level > before.level ? told.level : before.level,
    category: isHeavier ? told.category : before.category,
    fightSounded: told.fightSounded || before.fightSounded,
  };
}

/** An area counts as told while the sharer is in it, and for 20 minutes afterwards if they stay near. */
export function nextStay(
  before: Stay,
  position: PrecisePosition,
  areas: readonly WarningArea[],
  tagOf: (area: WarningArea) => string,
  now: number,
): Crossing {
  const near = areasWithin(position, areas, OVERLAP_WITHIN_M)
    .sort((a, b) => a.edgeM - b.edgeM)
    .map((approach) => {
      const row = before[tagOf(approach.area)];
      const isForgotten = hasElapsed(ALERT_REPEAT_MS, row?.leftAt ?? now, now);
      return { ...approach, known: isForgotten ? undefined : row };
    });
  const told = near.flatMap(({ area, known }) => (known ? { ...known, area } : []));
  const around = near.filter(isInside).map(({ area }) => area);
  const news = newsAmong(around, told);

  const stay: Stay = {};
  for (const { area, edgeM, known } of near) {
    if (around.includes(area)) {
      const toldNow = toldOf(area, news.includes(area) ? 'sounded' : 'silently');
      stay[tagOf(area)] = { ...worstOf(toldNow, known), leftAt: null };
    } else if (known) {
      stay[tagOf(area)] = { ...known, leftAt: known.leftAt ?? (edgeM < leaveMarginM(position) ? null : now) };
    }
  }
  const hasChanged = Object.keys({ ...before, ...stay }).some(
    (tag) => JSON.stringify(stay[tag]) !== JSON.stringify(before[tag]),
  );
  return {
    stay: hasChanged ? stay : before,
    news: news.map((area) => ({ area, isRise: before[tagOf(area)]?.leftAt === null })),
  };
}
