import {
  channelIdOf,
  MAX_PAIRINGS,
  meetingIdOf,
  nicknameSchema,
  OFFER_LIFETIME_MS,
  offerIdOf,
  parseOffer,
  SALT_BYTES,
  SCANNER_SIDE,
  SECOND_MS,
  toText,
} from '@cwm/core';
import type { Action } from '@reduxjs/toolkit';
import { selectContactsOutage, type Outage } from '../link/selectors';
import type { Runtime } from '../runtime';
import { contactActions } from './contactsSlice';
import { keysOf, readIdentity, type Keys } from './keyring';
import { flowActions } from './pairingFlowSlice';
import { selectComparison, selectPairingFlow, selectPairings } from './selectors';

const ANSWER_WITHIN_MS = 15 * SECOND_MS;

/** A fresh round trip, which also sets the clock that an offer's expiry is judged by. */
async function askServer({ link, getState }: Runtime): Promise<Outage | null> {
  const wasOffline = getState().link.status === 'offline';
  const answer = link.roundTrip();
  if (wasOffline) return 'offline';
  return (await answer) ? null : (selectContactsOutage(getState()) ?? 'offline');
}

/** Runs a step that needs this phone's keys. Its outcome is dropped if the user has moved on. */
async function runStep(runtime: Runtime, step: (keys: Keys) => Promise<Action[]>): Promise<void> {
  const { getState, dispatch } = runtime;
  const { turn } = getState().pairingFlow;
  const outcome = async (): Promise<Action[]> => {
    if (selectPairings(getState()).length >= MAX_PAIRINGS) return [flowActions.failed('tooMany')];
    return step(keysOf(await readIdentity(runtime)));
  };
  const actions = await outcome().catch(() => [flowActions.failed('keyUnavailable')]);
  if (getState().pairingFlow.turn === turn)
    runtime.together(() => actions.forEach((action) => dispatch(action)));
}

/** The flow is idle until the code is ready. */
export function showOffer(runtime: Runtime): Promise<void> {
  const { randomBytes, sha256 } = runtime.services.crypto;
  leavePairing(runtime);
  return runStep(runtime, async ({ publicKey }) => {
    const outage = await askServer(runtime);
    if (outage) return [flowActions.failed(outage)];
    const salt = toText(randomBytes(SALT_BYTES));
    const offerId = offerIdOf(publicKey, salt);
    const meetingId = await meetingIdOf(offerId, sha256);
    const expiresAt = runtime.now() + OFFER_LIFETIME_MS;
    return [flowActions.offerShown({ publicKey, offerId, expiresAt, meetingId, salt })];
  });
}

/** The camera reports one code many times, so a scan is ignored while another is under way. */
export async function scanOffer(runtime: Runtime, text: string): Promise<void> {
  const { getState, dispatch, now } = runtime;
  const { randomBytes, randomUuid, sha256 } = runtime.services.crypto;
  const { step } = selectPairingFlow(getState());
  if (step === 'waiting' || step === 'comparing') return;
  const offer = parseOffer(text);
  if (typeof offer === 'string') {
    dispatch(flowActions.failed(offer));
    return;
  }

  dispatch(flowActions.scanBegan());
  await runStep(runtime, async ({ publicKey: scannerKey, sharedWith }) => {
    const { publicKey: showerKey, offerId } = offer;
    if (showerKey === scannerKey) return [flowActions.failed('own')];
    const outage = await askServer(runtime);
    if (outage) return [flowActions.failed(outage)];
    if (offer.expiresAt <= now()) return [flowActions.failed('expired')];

    const [pairingId, nonce] = [randomUuid(), toText(randomBytes(SALT_BYTES))];
    const meetingId = await meetingIdOf(offerId, sha256);
    const channelId = await channelIdOf(
      { showerKey, scannerKey, offerId, nonce },
      sharedWith(showerKey),
      sha256,
    );
    return [
      flowActions.scanChecked({
        offer,
        meetingId,
        nonce,
        pairingId,
        channelId,
        until: now() + ANSWER_WITHIN_MS,
      }),
      contactActions.callBegan({
        pairingId,
        channelId,
        side: SCANNER_SIDE,
        ownPublicKey: scannerKey,
        peerPublicKey: showerKey,
        createdAt: now(),
      }),
    ];
  });
}

/** Throws for a nickname that `nicknameSchema` refuses. */
export function confirmPairing(runtime: Runtime, nickname: string): void {
  const comparison = selectComparison(runtime.getState());
  if (!comparison) return;
  const confirmed = {
    pairingId: comparison.pairingId,
    nickname: nicknameSchema.parse(nickname),
    now: runtime.now(),
  };
  runtime.together(() => {
    runtime.dispatch(contactActions.userConfirmed(confirmed));
    runtime.dispatch(flowActions.left());
  });
}

/** A scan or comparison that has lost its screen is then cancelled by `expirePairings`. */
export function leavePairing(runtime: Runtime): void {
  runtime.dispatch(flowActions.left());
}
