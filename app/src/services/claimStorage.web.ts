import { SECOND_MS } from '@cwm/core';
import { PageNeedsHttps, StorageInUse } from './keyValueStorage';

let isHeld = false;

/** Resolves to whether this page got the lock, which it then holds until it closes. */
function takeLock(options: LockOptions): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const hold = (lock: Lock | null): Promise<never> | undefined => {
      resolve(lock !== null);
      return lock ? new Promise(() => undefined) : undefined;
    };
    navigator.locks.request('storage', options, hold).catch(reject);
  });
}

/** Two tabs would overwrite each other's data, and one could go on with a share that the other stopped. */
export async function claimStorage(): Promise<void> {
  if (!window.isSecureContext) throw new PageNeedsHttps();
  // The wait lets a page that is being reloaded give the lock up. On a busy machine it can run out although the
  // lock is free, so the last word goes to a request that has no time limit.
  isHeld ||= await takeLock({ signal: AbortSignal.timeout(SECOND_MS) }).catch(() =>
    takeLock({ ifAvailable: true }),
  );
  if (!isHeld) throw new StorageInUse();
}
