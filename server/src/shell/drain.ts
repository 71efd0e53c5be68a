import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@cwm/core';
import type { Hub } from '../hub/hub';

const MS_PER_CONNECTION = 10;
const LONGEST_DRAIN_MS = 10 * SECOND_MS;
const LAST_ANSWERS_MS = SECOND_MS;

/** Sends the clients away a few at a time, so that the other processes do not get them all in one second. */
export async function drain(hub: Hub): Promise<void> {
  const { connections } = hub;
  const gapMs = Math.min(MS_PER_CONNECTION, LONGEST_DRAIN_MS / connections.length);
  const startedAt = performance.now();
  for (const [at, connection] of connections.entries()) {
    const waitMs = startedAt + at * gapMs - performance.now();
    if (waitMs > 0) await sleep(waitMs);
    hub.dismiss(connection);
  }
  const until = performance.now() + LAST_ANSWERS_MS;
  while (hub.connections.length > 0 && performance.now() < until) await sleep(MS_PER_CONNECTION);
}
