import type { PhoneFix } from '@cwm/core';
import type { Runtime } from '../runtime';
import { fixesReceived } from './positionSlice';

export function receiveFixes({ clock, dispatch }: Runtime, fixes: readonly PhoneFix[]): void {
  dispatch(fixesReceived({ fixes: fixes.map(clock.stampFix), now: clock.steadyNow() }));
}

/** Asks the phone for a fix now. If none comes, the position's age shows it. */
export function requestFix(runtime: Runtime): void {
  runtime.services.location.getFix().then(
    (fix) => receiveFixes(runtime, [fix]),
    () => undefined,
  );
}
