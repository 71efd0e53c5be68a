import { z } from 'zod';
import { categorySchema, LEVELS, levelSchema, type WarningArea } from '../areas/warningArea';
import { DAY_MS } from '../time';

/** As many as a letter has room for. */
export const MAX_ENTRIES = 4;
const KEEP_ENTRY_MS = DAY_MS;

const serialSchema = z.int().positive();

export const entrySchema = z.object({
  /** Counts a pairing's entries, so that a repeated one raises no second alert. */
  serial: serialSchema,
  category: categorySchema,
  level: levelSchema,
  at: z.number(),
  /** The sharer was in the area already, and it got worse. */
  isRise: z.literal(true).optional(),
});
export type AreaEntry = z.infer<typeof entrySchema>;

/** A fight is worse than anything else, and then the level decides. */
export function severityOf({ level, category }: Pick<WarningArea, 'level' | 'category'>): number {
  return level + (category === 'fight' ? LEVELS.length : 0);
}

export function recentEntries(entries: readonly AreaEntry[], now: number): AreaEntry[] {
  return entries.filter(({ at }) => now - at < KEEP_ENTRY_MS);
}

/**
 * The sharer cannot know what the contact has heard, so an entry gives way only to a later one that is
 * at least as bad. The list therefore runs from the worst and oldest to the newest.
 */
export function withEntry(entries: readonly AreaEntry[], entry: AreaEntry): AreaEntry[] {
  const worse = recentEntries(entries, entry.at).filter((earlier) => severityOf(earlier) > severityOf(entry));
  return [...worse.slice(0, MAX_ENTRIES - 1), entry];
}

/** A letter's entries: one written out, and the others as rows, which take half the room. */
export const entryNewsSchema = z.object({
  entry: entrySchema.nullish(),
  more: z
    .array(z.tuple([serialSchema, categorySchema, levelSchema, z.number(), z.literal([0, 1])]))
    .optional(),
});
export type EntryNews = z.infer<typeof entryNewsSchema>;

/** A contact's app may read `entry` alone, so each entry after `sentSerial` gets its turn there. */
export function packEntries(entries: readonly AreaEntry[], sentSerial: number): EntryNews {
  const entry = entries.find(({ serial }) => serial > sentSerial) ?? entries.at(-1) ?? null;
  const more = entries
    .filter((other) => other !== entry)
    .map(({ serial, category, level, at, isRise }): NonNullable<EntryNews['more']>[number] => [
      serial,
      category,
      level,
      at,
      isRise ? 1 : 0,
    ]);
  return { entry, more };
}

/** Oldest first. */
export function unpackEntries({ entry, more = [] }: EntryNews): AreaEntry[] {
  return more
    .map(([serial, category, level, at, isRise]): AreaEntry => ({
      serial,
      category,
      level,
      at,
      ...(isRise === 1 && { isRise: true }),
    }))
    .concat(entry ?? [])
    .sort((a, b) => a.serial - b.serial);
}
