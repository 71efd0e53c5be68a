import { hasElapsed, SECOND_MS, sharedKeyOf, toText, type SteadyTime } from '@cwm/core';
import type { DeviceIdentity } from '../account/identity';
import type { Effect, Runtime } from '../runtime';
import { within } from '../timing';
import { selectNeedsKey, selectPairings } from './selectors';
import { redoUnsavedEndings } from './unsavedEndings';

const READ_WITHIN_MS = 3 * SECOND_MS;
const RETRY_MS = 5 * SECOND_MS;

/** The secrets, which live here and never in the store. */
export interface Keys {
  readonly publicKey: string;
  readonly secretKey: Uint8Array;
  sharedWith(peerPublicKey: string): Uint8Array;
  forgetAllBut(peerPublicKeys: readonly string[]): void;
}

export interface Keyring {
  /** Null while secure storage cannot be read. The effects run again once it has been. */
  readonly current: () => Keys | null;
  readonly maintain: Effect;
}

/** Rejects when secure storage fails or does not answer. */
export function readIdentity({ identity }: Runtime): Promise<DeviceIdentity> {
  return within(READ_WITHIN_MS, identity.get());
}

export function keysOf({ keyPair: { publicKey, secretKey } }: DeviceIdentity): Keys {
  const sharedKeys = new Map<string, Uint8Array>();
  return {
    publicKey: toText(publicKey),
    secretKey,
    sharedWith(peerPublicKey) {
      const key = sharedKeys.get(peerPublicKey) ?? sharedKeyOf(peerPublicKey, secretKey);
      sharedKeys.set(peerPublicKey, key);
      return key;
    },
    forgetAllBut(peerPublicKeys) {
      for (const peer of sharedKeys.keys()) if (!peerPublicKeys.includes(peer)) sharedKeys.delete(peer);
    },
  };
}

/** Holds the keys only while something needs them, so that none outlives its pairing or Reset App. */
export function createKeyring(runtime: Runtime): Keyring {
  const { getState, steadyNow } = runtime;
  let keys: Keys | null = null;
  let askedAt: SteadyTime | null = null;
  let seenPairings = selectPairings(getState());

  const load = async (): Promise<void> => {
    const [identity, endings] = await Promise.allSettled([
      readIdentity(runtime),
      within(READ_WITHIN_MS, redoUnsavedEndings(runtime)),
    ]);
    if (identity.status === 'rejected' || endings.status === 'rejected') return;
    keys ??= keysOf(identity.value);
    runtime.tick();
  };

  return {
    current: () => keys,
    maintain() {
      const pairings = selectPairings(getState());
      if (!selectNeedsKey(getState())) {
        keys = askedAt = null;
      } else if (!keys && hasElapsed(RETRY_MS, askedAt, steadyNow())) {
        askedAt = steadyNow();
        void runtime.track(load());
      } else if (pairings !== seenPairings) {
        keys?.forgetAllBut(pairings.map(({ peerPublicKey }) => peerPublicKey));
      }
      seenPairings = pairings;
    },
  };
}
