import {
  CONFIRM_WITHIN_MS,
  isConfirmedHere,
  SECOND_MS,
  unpackEntries,
  unseal,
  type Pairing,
  type PeerFix,
  type RelayMessage,
  type ShareBody,
} from '@cwm/core';
import type { Effect, Runtime } from '../runtime';
import { confirmationOf } from './confirmations';
import { contactActions } from './contactsSlice';
import { answerHello, receiveAnswer } from './handshake';
import type { Keyring, Keys } from './keyring';
import type { Outbox } from './outbox';
import { flowActions } from './pairingFlowSlice';
import { selectPairing, selectPairings } from './selectors';

// The two phones' deadlines lie a moment apart, and the first to pass ends the pairing for both.
const DEADLINE_SLACK_MS = 20 * SECOND_MS;

/** Null when the letter says that the share is over. */
function fixIn(body: ShareBody, now: number): PeerFix | null {
  if (body.type === 'shareStop' || (body.endsAt ?? Infinity) <= now) return null;
  return { ...body.position, at: Math.min(body.at, now), endsAt: body.endsAt };
}

function receiveShare(runtime: Runtime, pairing: Pairing, counter: number, body: ShareBody): void {
  const { pairingId, heard, state } = pairing;
  if (counter <= heard.share) return;
  const now = runtime.now();
  // Only an active pairing sends fixes, so one stands in for a confirmation that was lost.
  if (state === 'pending' && body.type !== 'shareStop')
    runtime.dispatch(contactActions.peerConfirmed({ pairingId, counter, now }));
  const news = { fix: fixIn(body, now), entries: unpackEntries(body) };
  runtime.dispatch(contactActions.peerShareHeard({ pairingId, counter, ...news }));
}

function receiveUnpair({ dispatch, now }: Runtime, pairing: Pairing): void {
  const { pairingId, createdAt } = pairing;
  dispatch(contactActions.pairingLost({ pairingId }));
  const ranOut = now() >= createdAt + CONFIRM_WITHIN_MS - DEADLINE_SLACK_MS;
  if (!isConfirmedHere(pairing)) dispatch(flowActions.failed(ranOut ? 'timedOut' : 'cancelled'));
}

function receiveLetter(
  runtime: Runtime,
  keys: Keys,
  outbox: Outbox,
  pairing: Pairing,
  message: RelayMessage,
): void {
  const letter = unseal(message, keys.sharedWith(pairing.peerPublicKey), pairing);
  if (!letter) return;
  const { body, counter } = letter;
  const { pairingId, heard } = pairing;

  if (body.type === 'unpair') return receiveUnpair(runtime, pairing);
  if (body.type === 'confirm' && counter > heard.confirm) {
    runtime.dispatch(contactActions.peerConfirmed({ pairingId, counter, now: runtime.now() }));
    const confirmed = selectPairing(runtime.getState(), pairingId);
    if (confirmed?.state === 'active' && !body.isAnswer)
      outbox.post(confirmationOf(runtime, keys, confirmed));
  }
  const isOfShare = body.type === 'fix' || body.type === 'areaEnter' || body.type === 'shareStop';
  if (isOfShare && isConfirmedHere(pairing)) receiveShare(runtime, pairing, counter, body);
}

/** The channel decides how a message is opened. Its outer type and time are never read. */
function receiveRelay(runtime: Runtime, keys: Keys, outbox: Outbox, message: RelayMessage): void {
  const state = runtime.getState();
  const { offers, scan } = state.pairingFlow;
  const pairing = selectPairings(state).find(({ channelId }) => channelId === message.channelId);
  const offer = offers.find(({ meetingId }) => meetingId === message.channelId);
  // If hashing fails, the scanner's next hello tries again.
  const attempt = (work: Promise<void>): void => {
    Promise.allSettled([runtime.track(work)]);
  };

  if (pairing) runtime.together(() => receiveLetter(runtime, keys, outbox, pairing, message));
  else if (offer) attempt(answerHello(runtime, keys, outbox, offer, message));
  else if (scan?.meetingId === message.channelId) attempt(receiveAnswer(runtime, keys, scan, message));
}

/** Opens what arrives. While the key cannot be read, the newest of each kind waits, as it would at the relay. */
export function openMail(runtime: Runtime, keyring: Keyring, outbox: Outbox): Effect {
  const unopened = new Map<string, RelayMessage>();
  const openAll = (): void => {
    const keys = keyring.current();
    if (!keys) return;
    for (const [slot, message] of unopened) {
      unopened.delete(slot);
      receiveRelay(runtime, keys, outbox, message);
    }
  };
  runtime.link.onRelay((message) => {
    const slot = message.channelId + message.type;
    unopened.delete(slot);
    unopened.set(slot, message);
    openAll();
  });
  return openAll;
}
