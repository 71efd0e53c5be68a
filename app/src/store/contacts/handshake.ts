import {
  channelIdOf,
  helloKeyOf,
  offerIdOf,
  receiptOf,
  safetyCodeOf,
  SCANNER_SIDE,
  seal,
  SHOWER_SIDE,
  unseal,
  type Channel,
  type OutgoingBody,
  type RelayMessage,
} from '@cwm/core';
import type { Effect, Runtime } from '../runtime';
import { contactActions } from './contactsSlice';
import type { Keyring, Keys } from './keyring';
import type { Envelope, Outbox } from './outbox';
import { flowActions, type OwnOffer, type Scan } from './pairingFlowSlice';

/** Letters on the meeting channel need no counter: a repeated one only gets the same answer again. */
function sealForMeeting(runtime: Runtime, meeting: Channel, offerId: string, body: OutgoingBody): Envelope {
  const letter = { ...meeting, counter: 0, sentAt: runtime.now(), body };
  return { sealed: seal(letter, helloKeyOf(offerId), runtime.services.crypto.randomBytes) };
}

/** The scanner's side. */
export function postHello(runtime: Runtime, keyring: Keyring, outbox: Outbox): Effect {
  return () => {
    const { scan } = runtime.getState().pairingFlow;
    const keys = keyring.current();
    if (!scan || !keys || outbox.holds('hello', scan.meetingId)) return;
    const { meetingId: channelId, offer, nonce, until } = scan;
    const hello = { type: 'hello', publicKey: keys.publicKey, nonce, until } as const;
    outbox.post({
      kind: 'hello',
      channelId,
      envelope: sealForMeeting(runtime, { channelId, side: SCANNER_SIDE }, offer.offerId, hello),
      isWanted: () => runtime.getState().pairingFlow.scan === scan,
    });
  };
}

/**
 * The showing side takes the first scanner in time, and gives every scanner that same answer. The relay
 * holds it, so a later scanner learns that the code is used even when this phone is away.
 */
export async function answerHello(
  runtime: Runtime,
  keys: Keys,
  outbox: Outbox,
  { meetingId, offerId, salt }: OwnOffer,
  message: RelayMessage,
): Promise<void> {
  const { getState, dispatch, now, services } = runtime;
  const meeting = { channelId: meetingId, side: SHOWER_SIDE } as const;
  const hello = unseal(message, helloKeyOf(offerId), meeting)?.body;
  if (hello?.type !== 'hello' || hello.until <= now() || hello.publicKey === keys.publicKey) return;

  const handshake = { showerKey: keys.publicKey, scannerKey: hello.publicKey, offerId, nonce: hello.nonce };
  const channelId = await channelIdOf(handshake, keys.sharedWith(hello.publicKey), services.crypto.sha256);
  const safetyCode = await safetyCodeOf(handshake, salt, services.crypto.sha256);

  // Read only now, because another scanner or the user may have been quicker than the hashing.
  const findOffer = (): OwnOffer | undefined =>
    getState().pairingFlow.offers.find((offer) => offer.meetingId === meetingId);
  const offer = findOffer();
  if (!offer) return;
  if (offer.receipt === null && now() < offer.expiresAt) {
    runtime.together(() => {
      dispatch(flowActions.offerTaken({ meetingId, receipt: receiptOf(channelId) }));
      dispatch(
        contactActions.comparisonBegan({
          pairingId: services.crypto.randomUuid(),
          channelId,
          side: SHOWER_SIDE,
          ownPublicKey: keys.publicKey,
          peerPublicKey: hello.publicKey,
          createdAt: now(),
          safetyCode,
        }),
      );
    });
  }

  const receipt = findOffer()?.receipt;
  const answer: OutgoingBody = receipt ? { type: 'accept', salt, receipt } : { type: 'refuse' };
  outbox.post({
    kind: 'answer',
    channelId: meetingId,
    envelope: sealForMeeting(runtime, meeting, offerId, answer),
    isWanted: () => findOffer() !== undefined,
  });
}

/** The scanner's side. */
export async function receiveAnswer(
  runtime: Runtime,
  keys: Keys,
  scan: Scan,
  message: RelayMessage,
): Promise<void> {
  const { getState, dispatch, services } = runtime;
  const { offer, meetingId, nonce, pairingId, channelId } = scan;
  const { publicKey: showerKey, offerId } = offer;
  const answer = unseal(message, helloKeyOf(offerId), { channelId: meetingId, side: SCANNER_SIDE })?.body;
  if (answer?.type !== 'accept' && answer?.type !== 'refuse') return;
  if (answer.type === 'refuse' || answer.receipt !== receiptOf(channelId)) {
    // The other phone never took this pairing up, so it needs no farewell.
    return runtime.together(() => {
      dispatch(contactActions.pairingLost({ pairingId }));
      dispatch(flowActions.failed('expired'));
    });
  }
  // A salt other than the one behind the QR code may have been picked to steer the digits.
  if (offerIdOf(showerKey, answer.salt) !== offerId) {
    dispatch(flowActions.failed('foreign'));
    return;
  }

  const handshake = { showerKey, scannerKey: keys.publicKey, offerId, nonce };
  const safetyCode = await safetyCodeOf(handshake, answer.salt, services.crypto.sha256);
  if (getState().pairingFlow.scan === scan) dispatch(contactActions.callAccepted({ pairingId, safetyCode }));
}
