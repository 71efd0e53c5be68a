import {
  channelIdOf,
  helloKeyOf,
  safetyCodeOf,
  SALT_BYTES,
  seal,
  SECOND_MS,
  toText,
  unseal,
  type Channel,
  type OutgoingBody,
  type RelayMessage,
} from '@cwm/core';
import type { Effect, Runtime } from '../runtime';
import { hasElapsed } from '../timing';
import { contactActions } from './contactsSlice';
import type { Keyring, Keys } from './keyring';
import { flowActions, type OwnOffer, type Scan } from './pairingFlowSlice';
import { SCANNER_SIDE, SHOWER_SIDE, type NewPairing } from './records';
import { selectPairings } from './selectors';

const HELLO_AGAIN_MS = 3 * SECOND_MS;

/** Letters on the meeting channel need no counter: a repeated one only gets the same answer again. */
function sendOnMeeting(runtime: Runtime, meeting: Channel, key: Uint8Array, body: OutgoingBody): void {
  const letter = { ...meeting, counter: 0, sentAt: runtime.now(), body };
  void runtime.link.send(seal(letter, key, runtime.services.crypto.randomBytes));
}

function beginComparison(
  runtime: Runtime,
  keys: Keys,
  pairing: Omit<NewPairing, 'pairingId' | 'ownPublicKey' | 'createdAt'>,
): void {
  const pairingId = runtime.services.crypto.randomUuid();
  runtime.dispatch(
    contactActions.comparisonBegan({
      ...pairing,
      pairingId,
      ownPublicKey: keys.publicKey,
      createdAt: runtime.now(),
    }),
  );
}

/** The scanner's side. It repeats itself, since another scanner's hello can displace its own. */
export function sayHello(runtime: Runtime, keyring: Keyring): Effect {
  let last: { scan: Scan; at: number } | null = null;
  return () => {
    const { pairingFlow, link } = runtime.getState();
    const { scan } = pairingFlow;
    const keys = keyring.current();
    if (!scan || !keys || link.status !== 'live') return;
    if (last?.scan === scan && !hasElapsed(HELLO_AGAIN_MS, last.at, runtime.now())) return;
    last = { scan, at: runtime.now() };
    sendOnMeeting(
      runtime,
      { channelId: scan.meetingId, side: SCANNER_SIDE },
      helloKeyOf(scan.offer.offerId),
      {
        type: 'hello',
        publicKey: keys.publicKey,
        until: scan.until,
      },
    );
  };
}

/** The showing side: it takes the first scanner in time, and refuses every other. */
export async function answerHello(
  runtime: Runtime,
  keys: Keys,
  { meetingId, offerId }: OwnOffer,
  message: RelayMessage,
): Promise<void> {
  const { getState, dispatch, now, services } = runtime;
  const meeting = { channelId: meetingId, side: SHOWER_SIDE } as const;
  const hello = unseal(message, helloKeyOf(offerId), meeting)?.body;
  if (hello?.type !== 'hello' || hello.until <= now() || hello.publicKey === keys.publicKey) return;

  const handshake = { showerKey: keys.publicKey, scannerKey: hello.publicKey, offerId };
  const salt = toText(services.crypto.randomBytes(SALT_BYTES));
  const channelId = await channelIdOf(handshake, services.crypto.sha256);
  const safetyCode = await safetyCodeOf(handshake, salt, services.crypto.sha256);

  // Read only now, because another scanner or the user may have been quicker than the hashing.
  const findOffer = (): OwnOffer | undefined =>
    getState().pairingFlow.offers.find((offer) => offer.meetingId === meetingId);
  const offer = findOffer();
  if (!offer) return;
  if (!offer.taken && now() < offer.expiresAt) {
    runtime.together(() => {
      dispatch(flowActions.offerTaken({ meetingId, taken: { channelId, salt } }));
      beginComparison(runtime, keys, {
        channelId,
        side: SHOWER_SIDE,
        peerPublicKey: hello.publicKey,
        safetyCode,
      });
    });
  }

  const taken = findOffer()?.taken;
  const isUnderWay = selectPairings(getState()).some(
    (pairing) => pairing.channelId === channelId && pairing.state !== 'active',
  );
  const answer: OutgoingBody =
    taken && isUnderWay ? { type: 'accept', salt: taken.salt } : { type: 'refuse' };
  sendOnMeeting(runtime, meeting, keys.sharedWith(hello.publicKey), answer);
}

/** The scanner's side. An answer to another scanner does not open, and is ignored. */
export async function receiveAnswer(
  runtime: Runtime,
  keys: Keys,
  scan: Scan,
  message: RelayMessage,
): Promise<void> {
  const { publicKey: showerKey, offerId } = scan.offer;
  const meeting = { channelId: scan.meetingId, side: SCANNER_SIDE } as const;
  const answer = unseal(message, keys.sharedWith(showerKey), meeting)?.body;
  if (answer?.type === 'refuse') runtime.dispatch(flowActions.failed('expired'));
  if (answer?.type !== 'accept') return;

  const handshake = { showerKey, scannerKey: keys.publicKey, offerId };
  const safetyCode = await safetyCodeOf(handshake, answer.salt, runtime.services.crypto.sha256);
  if (runtime.getState().pairingFlow.scan !== scan) return;
  beginComparison(runtime, keys, {
    channelId: scan.channelId,
    side: SCANNER_SIDE,
    peerPublicKey: showerKey,
    safetyCode,
  });
}
