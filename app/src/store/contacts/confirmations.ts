import type { Pairing } from '@cwm/core';
import type { Effect, Runtime } from '../runtime';
import type { Keyring, Keys } from './keyring';
import type { Outbox, Posting } from './outbox';
import { sealLetter } from './sealLetter';
import { selectPairing, selectPairings } from './selectors';

/** A pending pairing asks for the other's confirmation until that has come. An active one answers it. */
export function confirmationOf(runtime: Runtime, keys: Keys, pairing: Pairing): Posting {
  const { pairingId, channelId, state } = pairing;
  const isAnswer = state === 'active';
  return {
    kind: isAnswer ? 'answer' : 'confirmation',
    channelId,
    envelope: () => sealLetter(runtime, keys, pairingId, { type: 'confirm', isAnswer }),
    isWanted: () => selectPairing(runtime.getState(), pairingId)?.state === state,
  };
}

export function postConfirmations(runtime: Runtime, keyring: Keyring, outbox: Outbox): Effect {
  return () => {
    const keys = keyring.current();
    if (!keys) return;
    for (const pairing of selectPairings(runtime.getState())) {
      const { state, channelId, counter } = pairing;
      const mustAsk = state === 'pending' && !outbox.holds('confirmation', channelId);
      // The other phone confirmed first, and has heard nothing from this one yet.
      const mustAnswer = state === 'active' && counter === 0;
      if (mustAsk || mustAnswer) outbox.post(confirmationOf(runtime, keys, pairing));
    }
  };
}
