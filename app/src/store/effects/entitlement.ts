import { DAY_MS, MINUTE_MS } from '@cwm/core';
import { refreshEntitlement } from '../commands/subscription';
import type { Effect, Runtime } from '../runtime';
import { TRUST_OFFLINE_MS, uncheckedTimeCounted } from '../slices/entitlement';
import { hasElapsed } from '../timing';

const RETRY_MS = 5 * MINUTE_MS;

/** Asks the store when the app comes to the front, daily in the background, and when the plan runs out. */
export function checkEntitlement(runtime: Runtime): Effect {
  const { getState, dispatch } = runtime;
  let askedAt: number | null = null;
  let wasInFront = false;
  let wasTrusted = true;

  return () => {
    const { settings, device, entitlement } = getState();
    const now = runtime.now();
    const inFront = device.inFront && settings.ageConfirmed;
    const cameToFront = inFront && !wasInFront;
    wasInFront = inFront;

    if (entitlement.status === 'active' && hasElapsed(MINUTE_MS, entitlement.countedAt, now))
      dispatch(uncheckedTimeCounted(now));
    const { status, cached, uncheckedMs } = getState().entitlement;
    const isTrusted = uncheckedMs < TRUST_OFFLINE_MS;
    const trustRanOut = wasTrusted && !isTrusted;
    wasTrusted = isTrusted;

    const isDue = status !== 'inactive' && (uncheckedMs >= DAY_MS || (cached?.expiresAt ?? 0) <= now);
    if (cameToFront || trustRanOut || (isDue && hasElapsed(RETRY_MS, askedAt, now))) {
      askedAt = now;
      void runtime.track(refreshEntitlement(runtime));
    }
  };
}
