// Which of the areas that a sharer comes into are news to a contact.
import { z } from 'zod';
import { newsAmong, toldOf, toldSchema } from '../areas/alertNews';
import { ALERT_REPEAT_MS, areasWithin, isInside, leaveMarginM } from '../areas/approach';
import type { WarningArea } from '../areas/warningArea';
import { hasElapsed } from '../time';
import type { PrecisePosition } from '../walker/precisePosition';

/** The diameter of the largest area. One whose edge is further away overlaps none that holds the sharer. */
const OVERLAP_WITHIN_M = 800;

/** By an area's tag: what the contact knows of it, and when the sharer left it. */
export const toldToContactSchema = z.record(z.string(), toldSchema.extend({ leftAt: z.number().nullable() }));
export type ToldToContact = z.infer<typeof toldToContactSchema>;

export interface Crossing {
  /** The same object when nothing has changed. */
  readonly stay: ToldToContact;
  /** Worst first. `isRise`: the sharer was in the area already. */
  readonly news: readonly { readonly area: WarningArea; readonly isRise: boolean }[];
}

/** An area counts as told while the sharer is in it, and for 20 minutes afterwards if they stay near. */
export function nextToldToContact(
  before: ToldToContact,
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

  const stay: ToldToContact = {};
  for (const { area, edgeM, known } of near) {
    if (around.includes(area)) {
      const toldNow = toldOf(area, news.includes(area) ? 'sounded' : 'silently', known);
      stay[tagOf(area)] = { ...toldNow, leftAt: null };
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
