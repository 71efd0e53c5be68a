import { seal, type OutgoingBody } from '@cwm/core';
import type { Runtime } from '../runtime';
import { contactActions } from './contactsSlice';
import type { Keys } from './keyring';
import type { Envelope } from './outbox';
import { selectPairing } from './selectors';

/**
 * Saves the pairing's next counter, then seals. A counter that was used but not saved would be used again
 * after a restart, and the contact would take that letter for a replay. Null when it was not saved.
 */
export async function sealLetter(
  runtime: Runtime,
  keys: Keys,
  pairingId: string,
  body: OutgoingBody,
): Promise<Envelope | null> {
  const { getState, dispatch, services } = runtime;
  dispatch(contactActions.counterAdvanced({ pairingId }));
  const counter = selectPairing(getState(), pairingId)?.counter;
  if (counter === undefined || !(await runtime.save())) return null;

  const pairing = selectPairing(getState(), pairingId);
  if (!pairing) return null;
  const { channelId, side, peerPublicKey } = pairing;
  const letter = { channelId, side, counter, sentAt: runtime.now(), body };
  return { sealed: seal(letter, keys.sharedWith(peerPublicKey), services.crypto.randomBytes) };
}
