import { SECOND_MS } from '@cwm/core';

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

/** Gives a function whose calls share one attempt. After that has failed, the next call makes another. */
export function untilItWorks<T>(attempt: () => Promise<T>): () => Promise<T> {
  let shared: Promise<T> | null = null;
  return () =>
    (shared ??= attempt().catch((error: unknown) => {
      shared = null;
      throw error;
    }));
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
