import { ALERT_FIX, fixFault, MINUTE_MS, SECOND_MS } from '@cwm/core';
import type { Effect, Runtime } from '../runtime';
import { selectAlertsActive, selectLocationProblem } from '../selectors';
import { hasElapsed } from '../timing';
import { createWatchdog, SILENCE_MS } from '../watchdog';

/** Puts off "Approach alerts are not working" for as long as usable fixes keep coming. */
export function putOffWatchdog(runtime: Runtime): Effect {
  const watchdog = createWatchdog(runtime, 'alerts');
  let setAt: number | null = null;
  let hadProblem = false;

  return () => {
    const state = runtime.getState();
    if (!selectAlertsActive(state)) {
      setAt = null;
      return watchdog.cancel();
    }
    const hasProblem = selectLocationProblem(state) !== null;
    // The open app has a notice of its own. In a pocket, a known cause need not wait for the silence.
    const isCutOff = hasProblem && !hadProblem && !state.device.inFront && setAt !== null;
    hadProblem = hasProblem;
    if (isCutOff) return watchdog.set(SECOND_MS);

    const now = runtime.services.system.now();
    const fix = state.position.forAlerts;
    const isWorking = !hasProblem && fix !== null && !fixFault(fix, { ...ALERT_FIX, ageMs: MINUTE_MS }, now);
    const isStarting = setAt === null && state.device.inFront;
    if (!(isWorking || isStarting) || !hasElapsed(MINUTE_MS, setAt, now)) return;
    setAt = now;
    watchdog.set(SILENCE_MS);
  };
}
