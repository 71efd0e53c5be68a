import { SECOND_MS } from '@cwm/core';
import type { Effect, Runtime } from '../runtime';
import { phoneClockChanged } from '../slices/sync';

const NOTICEABLE_MS = 5 * SECOND_MS;

/**
 * Keeps the server's time steady when the phone's clock is changed, so that no area ends early or late.
 * Uptime stops while a phone sleeps, so in the background only a step back can be told from sleep.
 */
export function absorbClockChanges({ getState, dispatch, services: { system } }: Runtime): Effect {
  const bootTime = (): number => system.now() - system.uptimeMs();
  let last = { bootTime: bootTime(), inFront: false };
  return () => {
    const current = { bootTime: bootTime(), inFront: getState().device.inFront };
    const stepMs = current.bootTime - last.bootTime;
    const wasAwake = last.inFront && current.inFront;
    last = current;
    if (stepMs < -NOTICEABLE_MS || (wasAwake && stepMs > NOTICEABLE_MS)) dispatch(phoneClockChanged(stepMs));
  };
}
