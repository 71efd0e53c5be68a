import { CONFIRM_WITHIN_MS, CONFIRMATION_HELD_MS, MINUTE_MS, type Farewell, type Pairing } from '@cwm/core';
import { selectContactsOutage } from '../link/selectors';
import type { Effect, Runtime } from '../runtime';
import { contactActions } from './contactsSlice';
import type { Keyring } from './keyring';
import { flowActions } from './pairingFlowSlice';
import { selectPairingFlow, selectPairings } from './selectors';

// A scan in an offer's last second must hear "expired" and not silence.
const REFUSE_AFTER_EXPIRY_MS = MINUTE_MS;

const nextDeadlineOf = ({ awakeUntil, markerUntil, keepUntil }: Farewell): number =>
  awakeUntil ?? markerUntil ?? keepUntil;

/** Ends whatever has run out, apart from pending pairings and the user's own shares. */
export function expirePairings({ getState, dispatch, now: clock, knownNow }: Runtime): Effect {
  return () => {
    const { contacts, pairingFlow } = getState();
    const now = clock();
    const isTimeKnown = knownNow() !== null;
    if (pairingFlow.scan && pairingFlow.scan.until <= now)
      dispatch(flowActions.failed(selectContactsOutage(getState()) ?? 'noAnswer'));
    const expiredBy = now - REFUSE_AFTER_EXPIRY_MS;
    if (pairingFlow.offers.some(({ expiresAt }) => expiresAt <= expiredBy))
      dispatch(flowActions.offersForgotten(expiredBy));
    if (isTimeKnown && contacts.farewells.some((farewell) => nextDeadlineOf(farewell) <= now))
      dispatch(contactActions.farewellsAged(now));

    for (const { pairingId, state, createdAt, theirFix } of contacts.pairings) {
      if (isTimeKnown && (theirFix?.endsAt ?? Infinity) <= now)
        dispatch(contactActions.peerShareRanOut({ pairingId }));
      // The other phone may have taken the scan, and must not be left showing digits to nobody.
      if (state === 'calling' && getState().pairingFlow.scan?.pairingId !== pairingId)
        dispatch(contactActions.pairingEnded({ pairingId, now }));
      if (state !== 'comparing') continue;
      const isLate = now >= createdAt + CONFIRM_WITHIN_MS;
      // The user left the screen, or the app was closed while it showed the code.
      const isAbandoned = selectPairingFlow(getState()).step !== 'comparing';
      if (isLate || isAbandoned) dispatch(contactActions.pairingEnded({ pairingId, now }));
      if (isLate && !isAbandoned) dispatch(flowActions.failed('timedOut'));
    }
  };
}

/**
 * The other's confirmation may have come in time while this phone was in a pocket. So a pending pairing
 * ends only once the relay has handed over what it holds, or can hold it no longer.
 */
export function expirePendingPairings(
  { getState, dispatch, link, now, knownNow }: Runtime,
  keyring: Keyring,
): Effect {
  let isAsking = false;
  const end = ({ pairingId }: Pairing): void => {
    dispatch(contactActions.pairingUnconfirmed({ pairingId, now: now() }));
  };
  const pendingFor = (durationMs: number): Pairing[] =>
    selectPairings(getState()).filter(
      ({ state, createdAt }) => state === 'pending' && now() >= createdAt + durationMs,
    );

  return () => {
    const { status } = getState().link;
    if (status === 'offline' && knownNow() !== null)
      pendingFor(CONFIRM_WITHIN_MS + CONFIRMATION_HELD_MS).forEach(end);
    const late = pendingFor(CONFIRM_WITHIN_MS);
    if (late.length === 0 || isAsking || status !== 'live' || !keyring.current()) return;
    isAsking = true;
    void link.roundTrip().then((hasAnswered) => {
      if (hasAnswered) late.forEach(end);
      isAsking = false;
    });
  };
}

export function expireShares({ getState, dispatch, knownNow }: Runtime): Effect {
  return () => {
    const now = knownNow();
    if (now === null) return;
    for (const { pairingId, myShare } of selectPairings(getState()))
      if ((myShare?.endsAt ?? Infinity) <= now) dispatch(contactActions.shareStopped({ pairingId, now }));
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
