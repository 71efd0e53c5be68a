import { DAY_MS, hasElapsed, HOUR_MS, MINUTE_MS } from '@cwm/core';
import { riseWatcher } from '../changes';
import type { Effect, Runtime } from '../runtime';
import { TRUST_OFFLINE_MS, uncheckedMsOf, uncheckedTimeCounted } from './entitlementSlice';
import { refreshEntitlement } from './subscription';

const RETRY_MS = 5 * MINUTE_MS;
// Each count is a write to storage. A clock that is set back gains this much at most.
const COUNT_EVERY_MS = HOUR_MS;

/** Asks the store when the app comes to the front, daily in the background, and when the plan runs out. */
export function checkEntitlement(runtime: Runtime): Effect {
  const { getState, dispatch } = runtime;
  let askedAt: number | null = null;
  const [isOpened, isNewlyDoubted] = [riseWatcher(), riseWatcher()];

  return () => {
    const { settings, device, entitlement } = getState();
    const { status, cached, countedAt } = entitlement;
    const now = runtime.now();
    const cameToFront = isOpened(device.inFront && settings.ageConfirmed);
    const uncheckedMs = uncheckedMsOf(entitlement, now);
    const trustRanOut = isNewlyDoubted(uncheckedMs >= TRUST_OFFLINE_MS) && status === 'active';
    if (status === 'active' && (trustRanOut || hasElapsed(COUNT_EVERY_MS, countedAt, now)))
      dispatch(uncheckedTimeCounted(now));

    const isStale = uncheckedMs >= DAY_MS || (cached?.expiresAt ?? 0) <= now;
    const isDue = status === 'unverified' || (status === 'active' && isStale);
    if (cameToFront || trustRanOut || (isDue && hasElapsed(RETRY_MS, askedAt, now))) {
      askedAt = now;
      void runtime.track(refreshEntitlement(runtime));
    }
  };
}
