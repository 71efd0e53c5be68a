import { seal, type OutgoingBody, type Pairing } from '@cwm/core';
import type { Runtime } from '../runtime';
import { contactActions } from './contactsSlice';
import type { Keys } from './keyring';
import { selectPairing } from './selectors';

/**
 * Saves the next counter, then seals and sends. A counter that was used but not saved would be used
 * again after a restart, and the contact would take that letter for a replay. True once the server has it.
 */
export async function sendLetter(
  runtime: Runtime,
  keys: Keys,
  pairingId: string,
  body: OutgoingBody,
  isStillWanted: (pairing: Pairing) => boolean = () => true,
): Promise<boolean> {
  const { getState, dispatch, link, services } = runtime;
  dispatch(contactActions.counterAdvanced({ pairingId }));
  const counter = selectPairing(getState(), pairingId)?.counter;
  if (counter === undefined || !(await runtime.save())) return false;

  const pairing = selectPairing(getState(), pairingId);
  if (!pairing || !isStillWanted(pairing)) return false;
  const { channelId, side, peerPublicKey } = pairing;
  const letter = { channelId, side, counter, sentAt: runtime.now(), body };
  return link.send(seal(letter, keys.sharedWith(peerPublicKey), services.crypto.randomBytes));
}
