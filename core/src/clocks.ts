// How the phone's clock stands to the server's.
import { CLOCK_SLACK_MS, SECOND_MS } from './time';
import type { PrecisePosition } from './walker/precisePosition';

export interface ClockReading {
  readonly phoneNow: number;
  readonly bootTime: number;
  readonly inFront: boolean;
}

export const wasWatched = (earlier: ClockReading, later: ClockReading): boolean =>
  earlier.inFront && later.inFront;

/**
 * How far the phone's clock was moved between two readings, where that can be told. Uptime stops while
 * a phone sleeps, so in the background a step forward looks just like sleep.
 */
export function stepBetween(earlier: ClockReading, later: ClockReading): number {
  const stepMs = later.bootTime - earlier.bootTime;
  return stepMs < -CLOCK_SLACK_MS || (wasWatched(earlier, later) && stepMs > CLOCK_SLACK_MS) ? stepMs : 0;
}

/**
 * How far the phone's idea of the time is ahead, at the least. The server read its clock at some point
 * of the round trip, so a slow download proves nothing about the clocks.
 */
export function clockAheadMs(sentAt: number, answeredAt: number, serverNow: number): number {
  return Math.max(0, Math.min(sentAt, answeredAt) - serverNow) + Math.min(0, answeredAt - serverNow);
}

const DELIVERED_WITHIN_MS = 30 * SECOND_MS;

/** Android may stamp a fix with satellite time, which is the phone's own plus `offsetMs`. */
export function byPhoneClock(fix: PrecisePosition, phoneNow: number, offsetMs: number): PrecisePosition {
  const { takenAt } = fix;
  const corrected = takenAt - offsetMs;
  const isJustTaken = (time: number): boolean =>
    time > phoneNow - DELIVERED_WITHIN_MS && time < phoneNow + CLOCK_SLACK_MS;
  // Any looser, and an old fix would pass as new on a phone whose clock is ahead.
  const isSatelliteTime =
    takenAt > phoneNow + CLOCK_SLACK_MS || (!isJustTaken(takenAt) && isJustTaken(corrected));
  return fix.restamped(Math.min(phoneNow, isSatelliteTime ? corrected : takenAt));
}
