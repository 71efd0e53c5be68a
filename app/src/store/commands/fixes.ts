import { PrecisePosition } from '@cwm/core';
import type { Runtime } from '../runtime';
import { fixesReceived } from '../slices/position';

export function receiveFixes(runtime: Runtime, fixes: readonly PrecisePosition[]): void {
  const phoneNow = runtime.services.system.now();
  const { clockOffsetMs } = runtime.getState().sync;
  // Android may stamp a fix with satellite time while the phone's own clock is wrong.
  const byPhoneClock = ({ lat, lng, accuracyM, takenAt }: PrecisePosition): PrecisePosition => {
    const corrected = takenAt - clockOffsetMs;
    const likelier = Math.abs(phoneNow - corrected) < Math.abs(phoneNow - takenAt) ? corrected : takenAt;
    return new PrecisePosition(lat, lng, accuracyM, Math.min(phoneNow, likelier));
  };
  runtime.together(() => {
    runtime.dispatch(fixesReceived({ fixes: fixes.map(byPhoneClock), phoneNow }));
    runtime.tick();
  });
}

/** Asks the phone for a fix now. If none comes, the position's age shows it. */
export function requestFix(runtime: Runtime): void {
  runtime.services.location.getFix().then(
    (fix) => receiveFixes(runtime, [fix]),
    () => undefined,
  );
}
