import { SECOND_MS } from '@cwm/core';

/** Clocks that differ by less than this agree. */
export const CLOCK_SLACK_MS = 5 * SECOND_MS;

/** A clock that was set back counts as time having passed, so that nothing waits for it to catch up. */
export function hasElapsed(durationMs: number, since: number | null, now: number): boolean {
  return since === null || Math.abs(now - since) >= durationMs;
}

/** Rejects when the work takes longer. The work itself goes on. */
export async function within<T>(durationMs: number, work: Promise<T>): Promise<T> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error(`No answer within ${durationMs} ms`)), durationMs);
  });
  try {
    return await Promise.race([work, timeout]);
  } finally {
    clearTimeout(timer);
  }
}

const HOLD_QUEUE_MS = 10 * SECOND_MS;

export type InOrder = <T>(topic: string, call: () => Promise<T>) => Promise<T>;

/** Runs a topic's calls one at a time, so that a later one cannot overtake an earlier. One that hangs is passed. */
export function createQueues(): InOrder {
  const lasts = new Map<string, Promise<unknown>>();
  return (topic, call) => {
    const result = lasts.get(topic)?.then(call) ?? call();
    const last: Promise<unknown> = succeeds(within(HOLD_QUEUE_MS, result)).then(
      () => lasts.get(topic) === last && lasts.delete(topic),
    );
    lasts.set(topic, last);
    return result;
  };
}

export const succeeds = (work: Promise<unknown>): Promise<boolean> =>
  work.then(
    () => true,
    () => false,
  );
