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
