import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

export const REPORT_GAP_MS = 5 * MINUTE_MS;
const REPORTS_PER_HOUR = 3;

/** The report times that still count towards the limit. */
export function recentReportTimes(times: readonly number[], now: number): number[] {
  return times.filter((time) => now - time < HOUR_MS);
}

/** When a device with these reports, oldest first, may report again. */
export function nextReportAt(times: readonly number[]): number {
  const last = times.at(-1) ?? -Infinity;
  const thirdLast = times.at(-REPORTS_PER_HOUR) ?? -Infinity;
  return Math.max(last + REPORT_GAP_MS, thirdLast + HOUR_MS);
}

/** Rounded up, so that waiting this long is always enough. */
export function secondsUntil(time: number, now: number): number {
  return Math.max(0, Math.ceil((time - now) / SECOND_MS));
}
