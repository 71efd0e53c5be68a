// What may disturb someone who is staying in one place.
import { z } from 'zod';
import { HOUR_MS, MINUTE_MS, type SteadyTime } from '../time';
import type { StayFacts } from '../walker/motion';
import { hasFight, type WarningArea } from './warningArea';

const CONFIRMED_AFTER_MS = MINUTE_MS;

/** What has sounded since the walker arrived. It names no place. */
export const soundedSoFarSchema = z.object({
  /** Zero before the first sound. */
  level: z.number(),
  hasFight: z.boolean(),
  /** Since when nothing has been in range. */
  clearSince: z.number().nullable(),
});
export type SoundedSoFar = z.infer<typeof soundedSoFarSchema>;

const NOTHING_SOUNDED: SoundedSoFar = { level: 0, hasFight: false, clearSince: null };

/** One stay, as alerts see it. */
export interface StayAlerts {
  readonly arrivedAt: SteadyTime;
  readonly isRest: boolean;
  readonly soundedSoFar: SoundedSoFar;
}

export const storedRestSchema = soundedSoFarSchema.extend({
  /**
   * The run of the app that stored it had itself seen the user keep still. Only such a rest is resumed, because
   * an app that is restarted for each fix would never see them leave.
   */
  isConfirmed: z.boolean(),
});
type StoredRest = z.infer<typeof storedRestSchema>;

/** Goes on with a stored rest. With nothing in range the user may be anywhere, so what had sounded no longer counts. */
export function resumedRest(
  { isConfirmed, ...soundedSoFar }: StoredRest,
  { arrivedAt }: StayFacts,
  isClear: boolean,
): StayAlerts | null {
  return isConfirmed
    ? { arrivedAt, isRest: true, soundedSoFar: isClear ? NOTHING_SOUNDED : soundedSoFar }
    : null;
}

/** A new stay starts afresh, and so does an hour with nothing in range. */
export function nextStayAlerts(
  before: StayAlerts | null,
  stay: StayFacts,
  isClear: boolean,
  now: number,
): StayAlerts {
  const same = before?.arrivedAt === stay.arrivedAt ? before : null;
  const soundedSoFar = same?.soundedSoFar ?? NOTHING_SOUNDED;
  const clearSince = soundedSoFar.clearSince ?? now;
  const isForgotten = soundedSoFar.level === 0 || now - clearSince >= HOUR_MS;
  return {
    arrivedAt: stay.arrivedAt,
    isRest: stay.isRest || (same?.isRest ?? false),
    soundedSoFar: isForgotten
      ? NOTHING_SOUNDED
      : { ...soundedSoFar, clearSince: isClear ? clearSince : null },
  };
}

export const withNothingSounded = (alerts: StayAlerts): StayAlerts => ({
  ...alerts,
  soundedSoFar: NOTHING_SOUNDED,
});

export function afterSound(alerts: StayAlerts, sounding: readonly WarningArea[]): StayAlerts {
  const level = Math.max(alerts.soundedSoFar.level, ...sounding.map((area) => area.level));
  return {
    ...alerts,
    soundedSoFar: {
      ...alerts.soundedSoFar,
      level,
      hasFight: alerts.soundedSoFar.hasFight || sounding.some(hasFight),
    },
  };
}

/** A rest is disturbed for a level higher than any that has sounded, and for the first fight. */
export function disturbsRest(area: WarningArea, soundedSoFar: SoundedSoFar): boolean {
  return area.level > soundedSoFar.level || (hasFight(area) && !soundedSoFar.hasFight);
}

export function restToStore({ isRest, soundedSoFar }: StayAlerts, stay: StayFacts): StoredRest | null {
  return isRest ? { ...soundedSoFar, isConfirmed: stay.isRest || stay.stillMs >= CONFIRMED_AFTER_MS } : null;
}
