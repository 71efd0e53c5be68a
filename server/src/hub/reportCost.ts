import { AREA_LIFETIME_MS, MINUTE_MS, type WarningArea } from '@cwm/core';
import type { Tables } from '../store/store';

/** What it costs to open an area that stands alone. Costs are whole numbers, so that sums are exact. */
export const FULL_COST = 1800;
const PART_PAID_BESIDE_AN_AREA = 1 / 5;

export interface Price {
  readonly cost: number;
  /** The report pays as for opening the area, and not only for the time that it adds to the area's life. */
  readonly isForWholeArea: boolean;
  /** A cell next to this one has a live area of the same level or a higher one. */
  readonly isBesideArea: boolean;
}

/**
 * The time at which a payment stops counting against a budget. Only its minute is kept, since an exact time would
 * tie an address range to an area.
 */
export function forgottenAt(minute: number): number {
  return (minute + 1) * MINUTE_MS + AREA_LIFETIME_MS;
}

/**
 * A report is cheap when it changes little in an area that a busy address range has paid for lately, or when it lies
 * beside an area of its level. So a crowd pays little for its one event, and a vandal in full for each of many
 * places, with no record of who reported where.
 */
export function priceOf(
  before: Tables['areas'] | undefined,
  after: WarningArea,
  neighbours: readonly WarningArea[],
): Price {
  const now = after.updatedAt;
  const lifeBeyond = (end: number): number => (FULL_COST * (after.expiresAt - end)) / AREA_LIFETIME_MS;
  const isPaidFor = before?.paidIn !== undefined && now < forgottenAt(before.paidIn);
  const changesLittle = isPaidFor && before.area.id === after.id && after.level <= before.area.level;
  const alone = changesLittle ? lifeBeyond(before.area.expiresAt) : FULL_COST;

  const asHigh = neighbours.filter(({ level }) => level >= after.level);
  const neighboursEndAt = Math.max(now, ...asHigh.map(({ expiresAt }) => expiresAt));
  // Outliving the neighbours is never cheap, or stepping from cell to cell would keep a place alive at the low price.
  const beside = Math.max(PART_PAID_BESIDE_AN_AREA * alone, lifeBeyond(neighboursEndAt));
  return {
    cost: Math.ceil(Math.min(alone, beside)),
    isForWholeArea: !changesLittle,
    isBesideArea: neighboursEndAt > now,
  };
}
