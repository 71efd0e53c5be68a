import { PrecisePosition, SECOND_MS } from '@cwm/core';
import { toPhoneTime } from '../clock/clock';
import type { Runtime } from '../runtime';
import { CLOCK_SLACK_MS } from '../timing';
import { fixesReceived } from './positionSlice';

const DELIVERED_WITHIN_MS = 30 * SECOND_MS;

export function receiveFixes(runtime: Runtime, fixes: readonly PrecisePosition[]): void {
  const phoneNow = runtime.services.system.now();
  // Android may stamp a fix with satellite time while the phone's own clock is wrong.
  const byPhoneClock = ({ lat, lng, accuracyM, takenAt }: PrecisePosition): PrecisePosition => {
    const corrected = toPhoneTime(runtime.getState(), takenAt);
    const isJustTaken = (time: number): boolean =>
      time > phoneNow - DELIVERED_WITHIN_MS && time < phoneNow + CLOCK_SLACK_MS;
    // Any looser, and an old fix would pass as new on a phone whose clock is ahead.
    const isSatelliteTime =
      takenAt > phoneNow + CLOCK_SLACK_MS || (!isJustTaken(takenAt) && isJustTaken(corrected));
    return new PrecisePosition(
      lat,
      lng,
      accuracyM,
      Math.min(phoneNow, isSatelliteTime ? corrected : takenAt),
    );
  };
  runtime.dispatch(fixesReceived({ fixes: fixes.map(byPhoneClock), phoneNow }));
}

/** Asks the phone for a fix now. If none comes, the position's age shows it. */
export function requestFix(runtime: Runtime): void {
  runtime.services.location.getFix().then(
    (fix) => receiveFixes(runtime, [fix]),
    () => undefined,
  );
}
