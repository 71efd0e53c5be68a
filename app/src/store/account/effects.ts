import { DAY_MS, hasElapsed, HOUR_MS, MINUTE_MS } from '@cwm/core';
import { riseWatcher } from '../changes';
import { selectIsTimeGuessed } from '../clock/clock';
import type { Effect, Runtime } from '../runtime';
import { uncheckedTimeCounted } from './entitlementSlice';
import { selectIsCacheTrusted, selectUncheckedMs } from './offlineTrust';
import { refreshEntitlement } from './subscription';

const RETRY_MS = 5 * MINUTE_MS;
// Each count is a write to storage. A clock that is set back gains this much at most.
const COUNT_EVERY_MS = HOUR_MS;

/** Asks the store when the app comes to the front, daily in the background, and when the plan runs out. */
export function checkEntitlement(runtime: Runtime): Effect {
  const { getState, dispatch } = runtime;
  let askedAt: number | null = null;
  const [isOpened, hasTrustJustChanged] = [riseWatcher(), riseWatcher()];

  return () => {
    const now = runtime.knownNow();
    if (now === null) return;
    const state = getState();
    const { status, cached, countedAt } = state.entitlement;
    const cameToFront = isOpened(state.device.inFront && state.settings.ageConfirmed);
    const uncheckedMs = selectUncheckedMs(state, now);
    const isTrusted = selectIsCacheTrusted(state, now);
    const hasTrustChanged = hasTrustJustChanged(isTrusted !== (status === 'active'));
    // A date that may be wrong can lock the app, but only for as long as it stands.
    const mayCount = status === 'active' && (isTrusted || !selectIsTimeGuessed(state));
    if (mayCount && (hasTrustChanged || hasElapsed(COUNT_EVERY_MS, countedAt, now)))
      dispatch(uncheckedTimeCounted({ uncheckedMs, now }));

    const isStale = uncheckedMs >= DAY_MS || (cached?.expiresAt ?? 0) <= now;
    const isDue = status === 'unverified' || (status === 'active' && isStale);
    if (cameToFront || hasTrustChanged || (isDue && hasElapsed(RETRY_MS, askedAt, now))) {
      askedAt = now;
      void runtime.track(refreshEntitlement(runtime));
    }
  };
}
