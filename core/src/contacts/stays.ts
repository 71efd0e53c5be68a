import { areasWithin, isInside, leaveMarginM } from '../areas/approach';
import type { WarningArea } from '../areas/warningArea';
import type { PrecisePosition } from '../walker/precisePosition';
import { severityOf } from './entries';

/** The areas that were entered and not yet left: by tag, the worst severity that each had meanwhile. */
export type Stay = Readonly<Record<string, number>>;

export interface Crossing {
  readonly stay: Stay;
  /** The worst of the areas that were entered with this fix, or got worse around it. */
  readonly news: { readonly area: WarningArea; readonly isRise: boolean } | null;
}

/** Null when nothing has changed. */
export function nextStay(
  before: Stay,
  position: PrecisePosition,
  areas: readonly WarningArea[],
  tagOf: (area: WarningArea) => string,
): Crossing | null {
  const stay: Record<string, number> = {};
  let news: Crossing['news'] = null;
  const worstFirst = areasWithin(position, areas, leaveMarginM(position)).sort(
    (a, b) => severityOf(b.area) - severityOf(a.area) || a.edgeM - b.edgeM,
  );
  for (const approach of worstFirst) {
    const { area } = approach;
    const tag = tagOf(area);
    const known = before[tag];
    if (isInside(approach) && severityOf(area) > (known ?? 0)) {
      stay[tag] = severityOf(area);
      news ??= { area, isRise: known !== undefined };
    } else if (known !== undefined) stay[tag] = known;
  }
  return news || Object.keys(stay).length !== Object.keys(before).length ? { stay, news } : null;
}
