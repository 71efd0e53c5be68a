import { byPhoneClock, type PrecisePosition } from '@cwm/core';
import type { Runtime } from '../runtime';
import { fixesReceived } from './positionSlice';

export function receiveFixes(runtime: Runtime, fixes: readonly PrecisePosition[]): void {
  runtime.together(() => {
    // First, or a step would be applied to these fixes too.
    runtime.watchClock();
    const phoneNow = runtime.services.system.now();
    const { offsetMs } = runtime.getState().clock;
    runtime.dispatch(
      fixesReceived({ fixes: fixes.map((fix) => byPhoneClock(fix, phoneNow, offsetMs)), phoneNow }),
    );
  });
}

/** Asks the phone for a fix now. If none comes, the position's age shows it. */
export function requestFix(runtime: Runtime): void {
  runtime.services.location.getFix().then(
    (fix) => receiveFixes(runtime, [fix]),
    () => undefined,
  );
}
