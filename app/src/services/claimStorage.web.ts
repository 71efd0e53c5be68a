import { SECOND_MS } from '@cwm/core';
import { PageNeedsHttps, StorageInUse } from './keyValueStorage';

let isHeld = false;

/** Two tabs would overwrite each other's data, and one could go on with a share that the other stopped. */
export async function claimStorage(): Promise<void> {
  if (isHeld) return;
  if (!window.isSecureContext) throw new PageNeedsHttps();
  await new Promise<void>((resolve, reject) => {
    const holdUntilClosed = (): Promise<never> => new Promise(() => resolve());
    // The wait lets a page that is being reloaded give the lock up.
    navigator.locks
      .request('storage', { signal: AbortSignal.timeout(SECOND_MS) }, holdUntilClosed)
      .catch(() => reject(new StorageInUse()));
  });
  isHeld = true;
}
