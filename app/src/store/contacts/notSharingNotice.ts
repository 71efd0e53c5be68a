import { hasElapsed, MINUTE_MS } from '@cwm/core';
import { changeWatcher } from '../changes';
import { createWatchdog, SILENCE_MS } from '../device/notifications';
import type { Effect, Runtime } from '../runtime';
import { selectPairings } from './selectors';

/** Postpones "Your location is not going out" for as long as fixes keep reaching the server. */
export function postponeNotSharingNotice(runtime: Runtime): Effect {
  const watchdog = createWatchdog(runtime, 'sharing');
  const hasPermissionChanged = changeWatcher();
  let setFor: number | null = null;

  return () => {
    const deadlines = selectPairings(runtime.getState()).flatMap(({ myShare }) => {
      if (!myShare) return [];
      const deadline = (myShare.lastSentAt ?? myShare.startedAt) + SILENCE_MS;
      return deadline < (myShare.endsAt ?? Infinity) ? [deadline] : [];
    });
    if (deadlines.length === 0) {
      setFor = null;
      return watchdog.cancel();
    }
    // One that was set before the user allowed notifications may have been turned away.
    if (hasPermissionChanged(runtime.getState().device.access?.notifications)) setFor = null;
    const deadline = Math.min(...deadlines);
    const afterMs = deadline - runtime.now();
    // One that is past has been shown, or is about to be.
    if (afterMs <= 0 || !hasElapsed(MINUTE_MS, setFor, deadline)) return;
    setFor = deadline;
    watchdog.set(afterMs);
  };
}
