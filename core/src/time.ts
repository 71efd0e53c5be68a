export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Clocks that differ by less than this agree. */
export const CLOCK_SLACK_MS = 5 * SECOND_MS;

// A time that is a plain number is by the server's clock. Times by the other two clocks are numbers only when
// the code runs. Their types hide that, so that comparing or swapping times of two clocks does not compile.

/** For waits and for the age of fixes. Setting the phone's clock does not move it back. It is never stored. */
export interface SteadyTime {
  readonly clock: 'steady';
}

/** What the phone's own clock shows, which may be wrong. It is for showing times, and for what the system stamps. */
export interface PhoneTime {
  readonly clock: 'phone';
}

type Time = number | SteadyTime | PhoneTime;

export const asSteadyTime = (ms: number): SteadyTime => ms as unknown as SteadyTime;

export const asPhoneTime = (ms: number): PhoneTime => ms as unknown as PhoneTime;

export const msBetween = <T extends Time>(from: NoInfer<T>, to: T): number => Number(to) - Number(from);

export const plusMs = <T extends SteadyTime | PhoneTime>(time: T, ms: number): T =>
  (Number(time) + ms) as unknown as T;

/** A clock that was set back counts as time having passed, so that nothing waits for it to catch up. */
export function hasElapsed<T extends Time>(durationMs: number, since: NoInfer<T> | null, now: T): boolean {
  return since === null || Math.abs(msBetween<T>(since, now)) >= durationMs;
}
