export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Clocks that differ by less than this agree. */
export const CLOCK_SLACK_MS = 5 * SECOND_MS;

/** A clock that was set back counts as time having passed, so that nothing waits for it to catch up. */
export function hasElapsed(durationMs: number, since: number | null, now: number): boolean {
  return since === null || Math.abs(now - since) >= durationMs;
}
