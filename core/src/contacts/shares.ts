import { z } from 'zod';
import { LEVELS } from '../areas/warningArea';
import { entrySchema, type AreaEntry } from './entries';
import { toldToContactSchema, type ToldToContact } from './stays';

const shareTimesSchema = z.object({
  /** Differs for each start, so that work begun for an earlier share can tell. */
  id: z.number(),
  startedAt: z.number(),
  endsAt: z.number().nullable(),
  /** Those two times come from a clock that the server has yet to confirm. `beforeJump`: it may have moved since. */
  isTimeGuessed: z.literal([false, true, 'beforeJump']).default(false),
  /** When a fix last reached the server. */
  lastSentAt: z.number().nullable(),
});

function stayingIn({ level, category }: Pick<AreaEntry, 'level' | 'category'>): ToldToContact[string] {
  return { level, category, fightSounded: category === 'fight', leftAt: null };
}

/** Format 3 noted twice the level, plus one for a fight. Any other category is taken from the entries. */
function stayOfFormat3(severities: Record<string, number>, entries: AreaEntry[]): ToldToContact {
  const other = entries.filter(({ category }) => category !== 'fight').at(-1)?.category ?? 'weather';
  return Object.fromEntries(
    Object.entries(severities).map(([tag, severity]) => {
      const level = LEVELS.find((candidate) => candidate === Math.floor(severity / 2)) ?? 1;
      return [tag, stayingIn({ level, category: severity % 2 === 1 ? 'fight' : other })];
    }),
  );
}

export const shareSchema = z.union([
  shareTimesSchema.extend({ stay: toldToContactSchema, entries: z.array(entrySchema) }),
  // Format 3.
  shareTimesSchema
    .extend({ stay: z.record(z.string(), z.number()), entries: z.array(entrySchema) })
    .transform((share) => ({ ...share, stay: stayOfFormat3(share.stay, share.entries) })),
  // Format 2.
  shareTimesSchema
    .extend({ insideTags: z.array(z.string()), lastEntry: entrySchema.nullable() })
    .transform(({ insideTags, lastEntry, ...times }) => ({
      ...times,
      stay: Object.fromEntries(lastEntry ? insideTags.map((tag) => [tag, stayingIn(lastEntry)]) : []),
      entries: lastEntry ? [lastEntry] : [],
    })),
]);
export type Share = z.infer<typeof shareSchema>;
