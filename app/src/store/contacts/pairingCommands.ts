import {
  channelIdOf,
  meetingIdOf,
  nicknameSchema,
  OFFER_ID_BYTES,
  OFFER_LIFETIME_MS,
  parseOffer,
  SECOND_MS,
  toText,
} from '@cwm/core';
import type { Action } from '@reduxjs/toolkit';
import type { Runtime } from '../runtime';
import { contactActions } from './contactsSlice';
import { readIdentity } from './keyring';
import { flowActions } from './pairingFlowSlice';
import { MAX_PAIRINGS } from './records';
import { selectChannels, selectComparison, selectPairingFlow, selectPairings } from './selectors';

const ANSWER_WITHIN_MS = 15 * SECOND_MS;

/** A fresh round trip, which also sets the clock that an offer's expiry is judged by. */
async function reachServer({ link, getState }: Runtime): Promise<boolean> {
  const wasOffline = getState().link.status === 'offline';
  const answer = link.roundTrip();
  return !wasOffline && answer;
}

/** Runs a step that needs this phone's public key. Its outcome is dropped if the user has moved on. */
async function runStep(runtime: Runtime, step: (ownKey: string) => Promise<Action>): Promise<void> {
  const { getState, dispatch } = runtime;
  const { turn } = getState().pairingFlow;
  const outcome = async (): Promise<Action> => {
    if (selectPairings(getState()).length >= MAX_PAIRINGS) return flowActions.failed('tooMany');
    return step(toText((await readIdentity(runtime)).keyPair.publicKey));
  };
  const action = await outcome().catch(() => flowActions.failed('keyUnavailable'));
  if (getState().pairingFlow.turn === turn) dispatch(action);
}

/** The flow is idle until the code is ready. */
export function showOffer(runtime: Runtime): Promise<void> {
  const { randomBytes, sha256 } = runtime.services.crypto;
  leavePairing(runtime);
  return runStep(runtime, async (publicKey) => {
    if (!(await reachServer(runtime))) return flowActions.failed('offline');
    const offerId = toText(randomBytes(OFFER_ID_BYTES));
    const meetingId = await meetingIdOf(offerId, sha256);
    const expiresAt = runtime.now() + OFFER_LIFETIME_MS;
    return flowActions.offerShown({ publicKey, offerId, expiresAt, meetingId });
  });
}

/** The camera reports one code many times, so a scan is ignored while another is under way. */
export async function scanOffer(runtime: Runtime, text: string): Promise<void> {
  const { getState, dispatch, services } = runtime;
  const { step } = selectPairingFlow(getState());
  if (step === 'waiting' || step === 'comparing') return;
  const offer = parseOffer(text);
  if (typeof offer === 'string') return void dispatch(flowActions.failed(offer));

  dispatch(flowActions.scanBegan());
  await runStep(runtime, async (scannerKey) => {
    if (offer.publicKey === scannerKey) return flowActions.failed('own');
    if (!(await reachServer(runtime))) return flowActions.failed('offline');
    const { publicKey: showerKey, offerId } = offer;
    const meetingId = await meetingIdOf(offerId, services.crypto.sha256);
    const channelId = await channelIdOf({ showerKey, scannerKey, offerId }, services.crypto.sha256);
    const wasUsedHere = selectChannels(getState()).some((channel) => channel.channelId === channelId);
    if (wasUsedHere || offer.expiresAt <= runtime.now()) return flowActions.failed('expired');
    return flowActions.scanChecked({ offer, meetingId, channelId, until: runtime.now() + ANSWER_WITHIN_MS });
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

/** A comparison that has lost its screen is then cancelled by `expirePairings`. */
export function leavePairing(runtime: Runtime): void {
  runtime.dispatch(flowActions.left());
}
