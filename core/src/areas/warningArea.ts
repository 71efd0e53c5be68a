import { z } from 'zod';
import type { LatLng } from '../geo/distance';
import { cellIdSchema, type CellId } from '../geo/grid';

/** Ordered by weight. The earlier category wins a tie. */
export const CATEGORIES = ['fight', 'police', 'gathering', 'weather'] as const;
export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;

export const LEVELS = [1, 2, 3] as const;
export const levelSchema = z.literal(LEVELS);
export type Level = z.infer<typeof levelSchema>;

export const warningAreaSchema = z.object({
  id: z.string().min(1).max(64),
  cellId: cellIdSchema,
  centerLat: z.number().min(-90).max(90),
  centerLng: z.number().min(-180).max(180),
  radiusM: z.int().min(150).max(400),
  category: categorySchema,
  /** What else was reported here, heaviest first. Absent when there is nothing else. */
  otherCategories: z.array(categorySchema).optional(),
  level: levelSchema,
  reportCount: z.int().positive(),
  updatedAt: z.number(),
  expiresAt: z.number(),
});
export type WarningArea = z.infer<typeof warningAreaSchema>;

export function areaCentre(area: WarningArea): LatLng {
  return { lat: area.centerLat, lng: area.centerLng };
}

type Categorised = Pick<WarningArea, 'category' | 'otherCategories'>;

/** Everything that was reported in an area, heaviest first. */
export function categoriesOf({ category, otherCategories = [] }: Categorised): Category[] {
  return CATEGORIES.filter((other) => other === category || otherCategories.includes(other));
}

export function heaviestCategoryOf(area: Categorised): Category {
  return categoriesOf(area)[0] ?? area.category;
}

export function hasFight(area: Categorised): boolean {
  return heaviestCategoryOf(area) === 'fight';
}

/**
 * After a server restart a cell can hold two areas. They are one warning, with the higher level, the newer
 * age, the later expiry and every category. An area that is alone in its cell comes back as the same object.
 */
export function onePerCell(areas: readonly WarningArea[]): WarningArea[] {
  const byCell = new Map<CellId, WarningArea>();
  for (const area of areas) {
    const twin = byCell.get(area.cellId);
    byCell.set(area.cellId, twin ? combine(twin, area) : area);
  }
  return [...byCell.values()];
}

function combine(first: WarningArea, second: WarningArea): WarningArea {
  const [older, newer] = second.updatedAt < first.updatedAt ? [second, first] : [first, second];
  const { level, radiusM, category } = older.level > newer.level ? older : newer;
  return {
    // The circle does not move, and an open sheet or a notification still finds it by its id.
    ...older,
    level,
    radiusM,
    category,
    ...categoriesBeside(category, [older, newer].flatMap(categoriesOf)),
    reportCount: older.reportCount + newer.reportCount,
    updatedAt: newer.updatedAt,
    expiresAt: Math.max(older.expiresAt, newer.expiresAt),
  };
}

/** An area's `otherCategories`: those of `counted` but `category`, heaviest first. */
export function categoriesBeside(
  category: Category,
  counted: readonly Category[],
): Pick<WarningArea, 'otherCategories'> {
  const otherCategories = CATEGORIES.filter((other) => other !== category && counted.includes(other));
  return otherCategories.length > 0 ? { otherCategories } : {};
}
