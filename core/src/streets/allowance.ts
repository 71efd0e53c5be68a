import { z } from 'zod';

/** What streets may take from a metered network in a day, and again each time the user lets them go on. */
export const METERED_STREET_BYTES = 30_000_000;

export const meteredDaySchema = z.object({
  /** Days since 1970, by the phone's calendar. */
  day: z.number(),
  usedBytes: z.number(),
  allowedBytes: z.number(),
});

export type MeteredDay = Readonly<z.infer<typeof meteredDaySchema>>;

/** The count for this day: the latest one, or a fresh one if that is another day's. */
export function meteredOn(day: number, latest: MeteredDay | null): MeteredDay {
  return latest?.day === day ? latest : { day, usedBytes: 0, allowedBytes: METERED_STREET_BYTES };
}
