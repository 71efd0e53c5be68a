import { REFRESH_INTERVAL_MS } from '@cwm/core';
import type { Effect, Runtime } from '../runtime';
import { clockCorrected } from '../slices/sync';
import { CLOCK_SLACK_MS, hasElapsed } from '../timing';

// Past a missed heartbeat, the socket cannot be trusted either.
const JUMP_MS = 2 * REFRESH_INTERVAL_MS;

/**
 * Keeps the server's time steady when the phone's clock is changed, so that no area ends early or late.
 * Uptime stops while a phone sleeps, so in the background a step forward looks just like sleep. Only
 * the server can tell them apart.
 */
export function watchClock({ getState, dispatch, link, services: { system } }: Runtime): Effect {
  const read = (): { now: number; bootTime: number; inFront: boolean } => {
    const now = system.now();
    return { now, bootTime: now - system.uptimeMs(), inFront: getState().device.inFront };
  };
  let last = read();
  return () => {
    const current = read();
    const stepMs = current.bootTime - last.bootTime;
    const wasAwake = last.inFront && current.inFront;
    const hasJumped = hasElapsed(JUMP_MS, last.now, current.now);
    last = current;
    if (stepMs < -CLOCK_SLACK_MS || (wasAwake && stepMs > CLOCK_SLACK_MS)) dispatch(clockCorrected(stepMs));
    if (hasJumped) link.startOver();
  };
}
