import { MINUTE_MS, SECOND_MS } from '@cwm/core';
import { readAccess } from '../commands/permissions';
import type { Effect, Runtime } from '../runtime';
import { hasElapsed } from '../timing';

/** Neither phone says when a permission or the location switch changes, so this keeps asking. */
export function watchAccess(runtime: Runtime): Effect {
  let readAt: number | null = null;
  let wasInFront = false;
  return () => {
    const { inFront } = runtime.getState().device;
    const now = runtime.services.system.now();
    const cameToFront = inFront && !wasInFront;
    wasInFront = inFront;
    if (!cameToFront && !hasElapsed(inFront ? 5 * SECOND_MS : MINUTE_MS, readAt, now)) return;
    readAt = now;
    void runtime.track(readAccess(runtime));
  };
}
