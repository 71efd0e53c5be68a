import { hasElapsed, SECOND_MS } from '@cwm/core';
import { selectConnectionId } from '../link/selectors';
import type { Effect, Runtime } from '../runtime';
import type { Keyring, Keys } from './keyring';
import { selectPairings } from './selectors';
import { sendLetter } from './sendLetter';

const CONFIRM_AGAIN_MS = 10 * SECOND_MS;

/** Repeats this user's confirmation until the other's has arrived. */
export function sendConfirmations(runtime: Runtime, keyring: Keyring): Effect {
  const lastSent = new Map<string, { connectionId: number; at: number }>();
  return () => {
    const state = runtime.getState();
    const connectionId = selectConnectionId(state);
    const keys = keyring.current();
    if (!keys || connectionId === null) return;

    for (const { pairingId, state: step, counter } of selectPairings(state)) {
      const last = lastSent.get(pairingId);
      const now = runtime.now();
      if (step === 'pending') {
        if (last?.connectionId === connectionId && !hasElapsed(CONFIRM_AGAIN_MS, last.at, now)) continue;
        lastSent.set(pairingId, { connectionId, at: now });
        void runtime.track(sendLetter(runtime, keys, pairingId, { type: 'confirm', isAnswer: false }));
      } else if (step === 'active' && counter === 0) {
        // The other phone confirmed first, and has heard nothing from this one yet.
        answerConfirmation(runtime, keys, pairingId);
      }
    }
  };
}

export function answerConfirmation(runtime: Runtime, keys: Keys, pairingId: string): void {
  void runtime.track(sendLetter(runtime, keys, pairingId, { type: 'confirm', isAnswer: true }));
}
