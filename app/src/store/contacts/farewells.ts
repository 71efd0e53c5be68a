import {
  packEntries,
  seal,
  unpackEntries,
  unseal,
  type AreaEntry,
  type OutgoingBody,
  type Pairing,
  type RelayMessage,
} from '@cwm/core';
import type { Effect, Runtime } from '../runtime';
import { contactActions } from './contactsSlice';
import type { Keys } from './keyring';
import type { Outbox } from './outbox';

export function sealFarewells({ getState, dispatch, together, services }: Runtime, keys: Keys): void {
  together(() => {
    for (const { channelId, side, draft } of getState().contacts.farewells) {
      if (!draft) continue;
      const { type, peerPublicKey, counter, sentAt, entries } = draft;
      const body: OutgoingBody = type === 'unpair' ? { type } : { type, ...packEntries(entries, 0) };
      const letter = { channelId, side, counter, sentAt, body };
      const sealed = seal(letter, keys.sharedWith(peerPublicKey), services.crypto.randomBytes);
      dispatch(contactActions.farewellSealed(sealed));
    }
  });
}

/** A new share discards the kept Stop, whose entries the contact may not have fetched yet. */
export function entriesInKeptStop({ getState }: Runtime, keys: Keys, pairing: Pairing): AreaEntry[] {
  const { channelId, side, peerPublicKey } = pairing;
  const kept = getState().contacts.farewells.find((farewell) => farewell.channelId === channelId);
  if (!kept?.sealed) return kept?.draft?.entries ?? [];
  const body = unseal(kept.sealed, keys.sharedWith(peerPublicKey), {
    channelId,
    side: side === 0 ? 1 : 0,
  })?.body;
  return body?.type === 'shareStop' ? unpackEntries(body) : [];
}

/** Hands each kept farewell to the outbox, a new one after it has been saved. */
export function postFarewells(runtime: Runtime, outbox: Outbox): Effect {
  const keptLetters = (): RelayMessage[] =>
    runtime.getState().contacts.farewells.flatMap(({ sealed }) => sealed ?? []);
  const post = (sealed: RelayMessage): void =>
    outbox.post({
      kind: 'farewell',
      channelId: sealed.channelId,
      envelope: { sealed, delivered: contactActions.farewellDelivered(sealed) },
      isWanted: () => keptLetters().includes(sealed),
    });
  const known = new WeakSet(keptLetters());
  keptLetters().forEach(post);

  const saveAndPost = async (fresh: RelayMessage[]): Promise<void> => {
    // It goes out even if this fails, since a full disk is no reason to leave a marker on a map.
    await runtime.save();
    fresh.forEach(post);
    // In the background nothing else holds the link once the last share has run out.
    await runtime.link.roundTrip();
  };

  return () => {
    const fresh = keptLetters().filter((letter) => !known.has(letter));
    for (const letter of fresh) known.add(letter);
    if (fresh.length > 0) void runtime.track(saveAndPost(fresh));
  };
}
