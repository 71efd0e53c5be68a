// What may disturb someone who is staying in one place.
import { z } from 'zod';
import { HOUR_MS, MINUTE_MS } from '../time';
import type { StayFacts } from '../walker/motion';
import { hasFight, type WarningArea } from './warningArea';

// An app that is started anew for each fix sees no movement, so it must not hand a rest on for ever.
const STORED_AFTER_MS = 5 * MINUTE_MS;

/** What has sounded since the walker arrived. It names no place. */
export const heardSchema = z.object({
  /** Zero before the first sound. */
  level: z.number(),
  hasFight: z.boolean(),
  /** Since when nothing has been in range. */
  clearSince: z.number().nullable(),
});
export type Heard = z.infer<typeof heardSchema>;

const NOTHING_HEARD: Heard = { level: 0, hasFight: false, clearSince: null };

/** One stay, as alerts see it. */
export interface Visit {
  readonly arrivedAt: number;
  readonly isRest: boolean;
  readonly heard: Heard;
}

/** Goes on with the rest that an earlier run of the app stored. */
export function resumedRest(heard: Heard, { arrivedAt }: StayFacts): Visit {
  return { arrivedAt, isRest: true, heard };
}

/** A new stay starts afresh, and so does an hour with nothing in range. */
export function nextVisit(before: Visit | null, stay: StayFacts, isClear: boolean, now: number): Visit {
  const same = before?.arrivedAt === stay.arrivedAt ? before : null;
  const heard = same?.heard ?? NOTHING_HEARD;
  const clearSince = heard.clearSince ?? now;
  const isForgotten = heard.level === 0 || now - clearSince >= HOUR_MS;
  return {
    arrivedAt: stay.arrivedAt,
    isRest: stay.isRest || (same?.isRest ?? false),
    heard: isForgotten ? NOTHING_HEARD : { ...heard, clearSince: isClear ? clearSince : null },
  };
}

export function afterSound(visit: Visit, sounding: readonly WarningArea[]): Visit {
  const level = Math.max(visit.heard.level, ...sounding.map((area) => area.level));
  return {
    ...visit,
    heard: { ...visit.heard, level, hasFight: visit.heard.hasFight || sounding.some(hasFight) },
  };
}

/** A rest is disturbed for a level higher than any that has sounded, and for the first fight. */
export function disturbsRest(area: WarningArea, heard: Heard): boolean {
  return area.level > heard.level || (hasFight(area) && !heard.hasFight);
}

export function restToStore(visit: Visit, stay: StayFacts): Heard | null {
  return visit.isRest && stay.durationMs >= STORED_AFTER_MS ? visit.heard : null;
}
