// How steadily something that alerts depend on arrives, such as fixes. It holds times and lengths, never a place.
import { z } from 'zod';
import { DAY_MS, hasElapsed, HOUR_MS, MINUTE_MS } from './time';

/** A resting phone refreshes its areas within this time, so counting shorter gaps would tell rests from walks. */
export const SHORTEST_GAP_MS = 5 * MINUTE_MS;

/** `doubtMs`: more may have come for this long, which the app was ended too soon to write down. */
const arrivalSchema = z.object({ at: z.number(), doubtMs: z.number() });
export type Arrival = z.infer<typeof arrivalSchema>;

/** `endedBy` is a whole hour, so that it does not tell when someone came out of a tunnel. */
const gapSchema = z.object({ leastMs: z.number(), mostMs: z.number(), endedBy: z.number() });
export type Gap = z.infer<typeof gapSchema>;

export const arrivalsSchema = z.object({
  last: arrivalSchema,
  lastInPocket: arrivalSchema.nullable(),
  /** Only those that are, or can yet become, the day's longest. So each is shorter than the one before it. */
  gaps: z.array(gapSchema),
});
export type Arrivals = z.infer<typeof arrivalsSchema>;

/** The wait for the first arrival counts as a gap too. */
export function arrivalsFrom(now: number): Arrivals {
  return { last: { at: now, doubtMs: 0 }, lastInPocket: null, gaps: [] };
}

function gapsUntil({ last, gaps }: Arrivals, now: number): Gap[] {
  const recent = gaps.filter(({ endedBy }) => !hasElapsed(DAY_MS, endedBy, now));
  const mostMs = now - last.at;
  if (mostMs <= SHORTEST_GAP_MS) return recent;
  const leastMs = Math.max(0, mostMs - last.doubtMs);
  const endedBy = Math.ceil(now / HOUR_MS) * HOUR_MS;
  return [...recent.filter((gap) => gap.mostMs > mostMs), { leastMs, mostMs, endedBy }];
}

export function withArrival(arrivals: Arrivals, now: number, isInPocket: boolean): Arrivals {
  const last = { at: now, doubtMs: 0 };
  return { last, lastInPocket: isInPocket ? last : arrivals.lastInPocket, gaps: gapsUntil(arrivals, now) };
}

/** Of the last day, counting one that is still going on. */
export function longestGap(arrivals: Arrivals, now: number): Gap | null {
  return gapsUntil(arrivals, now)[0] ?? null;
}

/** The copy for a later start of the app, which cannot know what came between this write and the next. */
export function arrivalsToStore(arrivals: Arrivals, now: number, nextWriteInMs: number): Arrivals {
  if (isNextArrivalUrgent(arrivals, now)) return arrivals;
  const { at } = arrivals.last;
  const last = { at, doubtMs: Math.max(0, now - at) + nextWriteInMs };
  return { ...arrivals, last, lastInPocket: arrivals.lastInPocket?.at === at ? last : arrivals.lastInPocket };
}

/** One that ends the day's longest gap, or is the first since the app started, must be stored at once. */
export function isNextArrivalUrgent(arrivals: Arrivals, now: number): boolean {
  const { at, doubtMs } = arrivals.last;
  return doubtMs > 0 || longestGap(arrivals, now)?.mostMs === now - at;
}
