import { z } from 'zod';
import { cellIdSchema, type CellId } from '../geo/grid';
import { SECOND_MS } from '../time';
import type { ToldArea } from './alertNews';
import { CATEGORY_WEIGHTS, highestLevelAfter } from './areaRules';
import {
  categoriesOf,
  categorySchema,
  heaviestCategoryOf,
  levelSchema,
  type Category,
  type WarningArea,
} from './warningArea';

const TRANSIT_MS = 15 * SECOND_MS;

/** A report that this phone has sent, whether or not it arrived. */
export const ownReportSchema = z.object({
  cellId: cellIdSchema,
  sentAt: z.number(),
  /** Null until the server has named or shown the area that the report went into. */
  areaId: z.string().nullable(),
  /** The level that the report left that area at, or at most. */
  level: levelSchema,
  /** Likewise its heaviest category. Formats 2 and 3 kept none, so theirs count as fights, and stay silent. */
  category: categorySchema.default('fight'),
});
export type OwnReport = z.infer<typeof ownReportSchema>;

/** Whether two times are close enough to stem from one report. */
export const isSameReport = (first: number, second: number): boolean =>
  Math.abs(first - second) <= TRANSIT_MS;

export function ownReportOf(
  { cellId, category, sentAt }: { cellId: CellId; category: Category; sentAt: number },
  areas: readonly WarningArea[],
): OwnReport {
  const before = areas.find((area) => area.cellId === cellId);
  return {
    cellId,
    sentAt,
    areaId: null,
    level: highestLevelAfter(before?.level ?? null, category),
    category: heaviestCategoryOf({ category, otherCategories: before && categoriesOf(before) }),
  };
}

/**
 * Finds the report's area by its time: a later one in that cell is a neighbour's, which the user's report may
 * never have joined. As that area calms down the record follows, so that a new rise is news.
 */
export function withUpdates(own: OwnReport, updated: readonly WarningArea[]): OwnReport {
  const area = updated.find(
    ({ id, cellId, updatedAt }) =>
      cellId === own.cellId &&
      (id === own.areaId ? updatedAt >= own.sentAt - TRANSIT_MS : isSameReport(updatedAt, own.sentAt)),
  );
  if (!area) return own;
  const heaviest = heaviestCategoryOf(area);
  return {
    ...own,
    areaId: area.id,
    level: area.level < own.level ? area.level : own.level,
    category: CATEGORY_WEIGHTS[heaviest] < CATEGORY_WEIGHTS[own.category] ? heaviest : own.category,
  };
}

/** A report counts as having been told of its area as the report left it. */
export function toldByOwnReports(reports: readonly OwnReport[], areas: readonly WarningArea[]): ToldArea[] {
  return reports.flatMap(({ areaId, level, category }) => {
    const area = areas.find(({ id }) => id === areaId);
    return area ? { area, level, category, fightSounded: category === 'fight' } : [];
  });
}
