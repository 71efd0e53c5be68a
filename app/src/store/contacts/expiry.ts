import { MINUTE_MS, REFRESH_INTERVAL_MS } from '@cwm/core';
import type { Effect, Runtime } from '../runtime';
import { hasElapsed } from '../timing';
import { contactActions } from './contactsSlice';
import type { Keyring } from './keyring';
import { flowActions } from './pairingFlowSlice';
import { CONFIRM_WITHIN_MS } from './records';
import { selectIsSharing, selectPairingFlow, selectPairings } from './selectors';

// A scan in an offer's last second must hear "expired" and not silence.
const REFUSE_AFTER_EXPIRY_MS = MINUTE_MS;
const CLOCK_SLACK_MS = MINUTE_MS;

/** Ends whatever has run out, apart from the user's own shares. */
export function expirePairings({ getState, dispatch, now: clock }: Runtime): Effect {
  return () => {
    const { contacts, pairingFlow } = getState();
    const now = clock();
    if (pairingFlow.scan && pairingFlow.scan.until <= now) dispatch(flowActions.failed('noAnswer'));
    const expiredBy = now - REFUSE_AFTER_EXPIRY_MS;
    if (pairingFlow.offers.some(({ expiresAt }) => expiresAt <= expiredBy))
      dispatch(flowActions.offersForgotten(expiredBy));
    if (contacts.farewells.some(({ keepUntil }) => keepUntil <= now))
      dispatch(contactActions.farewellsExpired(now));

    for (const { pairingId, state, createdAt, theirFix } of contacts.pairings) {
      if ((theirFix?.endsAt ?? Infinity) <= now) dispatch(contactActions.peerShareRanOut({ pairingId }));
      if (state === 'active') continue;
      const isLate = now >= createdAt + CONFIRM_WITHIN_MS;
      // The user left the screen, or the app was closed while it showed the code.
      const isAbandoned = state === 'comparing' && selectPairingFlow(getState()).step !== 'comparing';
      if (isLate || isAbandoned) dispatch(contactActions.pairingEnded({ pairingId, now }));
      if (isLate && state === 'comparing' && !isAbandoned) dispatch(flowActions.failed('timedOut'));
    }
  };
}

/**
 * A phone that slept and one whose clock was changed look alike until the server has told the time.
 * So a share ends only once the server has answered or proved out of reach; no fix leaves before that.
 */
export function expireShares({ getState, dispatch, link, services, now: clock }: Runtime): Effect {
  let ranAt = services.system.now();

  return () => {
    const hasJumped = hasElapsed(2 * REFRESH_INTERVAL_MS, ranAt, services.system.now());
    ranAt = services.system.now();
    if (!selectIsSharing(getState())) return;
    if (hasJumped) link.restart('connecting');
    const { status } = getState().link;
    if (status !== 'live' && status !== 'offline') return;

    const now = clock();
    for (const { pairingId, myShare } of selectPairings(getState())) {
      if (!myShare) continue;
      const { startedAt, endsAt } = myShare;
      const aheadMs = startedAt - now;
      if (endsAt !== null && endsAt <= now) dispatch(contactActions.shareStopped({ pairingId, now }));
      // It began offline by a clock that was ahead, and would otherwise run that much too long.
      else if (status === 'live' && aheadMs > CLOCK_SLACK_MS)
        dispatch(contactActions.shareStarted({ pairingId, now, endsAt: endsAt && endsAt - aheadMs }));
    }
  };
}

/** If the system has lost the secret key, its pairings would look alive while no letter opens. */
export function dropOrphanedPairings({ getState, dispatch }: Runtime, keyring: Keyring): Effect {
  return () => {
    const keys = keyring.current();
    if (!keys) return;
    for (const { pairingId, ownPublicKey } of selectPairings(getState()))
      if (ownPublicKey !== keys.publicKey) dispatch(contactActions.pairingLost({ pairingId }));
  };
}
