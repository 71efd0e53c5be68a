import { SECOND_MS } from '@cwm/core';
import type { Effect, Runtime } from '../runtime';
import { hasElapsed } from '../timing';

const SAVE_AGAIN_MS = 5 * SECOND_MS;

/** A Stop or a setting that storage has missed would be undone by the next start of the app. */
export function retrySave(runtime: Runtime): Effect {
  let triedAt: number | null = null;
  return () => {
    const now = runtime.services.system.now();
    if (!runtime.getState().device.saveFailed || !hasElapsed(SAVE_AGAIN_MS, triedAt, now)) return;
    triedAt = now;
    void runtime.track(runtime.save());
  };
}
