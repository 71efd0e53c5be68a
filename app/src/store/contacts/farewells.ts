import {
  hasElapsed,
  packEntries,
  seal,
  SECOND_MS,
  unpackEntries,
  unseal,
  type AreaEntry,
  type OutgoingBody,
  type Pairing,
  type RelayMessage,
} from '@cwm/core';
import { selectConnectionId } from '../link/selectors';
import type { Effect, Runtime } from '../runtime';
import { contactActions } from './contactsSlice';
import type { Keys } from './keyring';
import { selectChannels } from './selectors';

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

const RETRY_MS = 10 * SECOND_MS;

interface Progress {
  /** The connection that has it, or is being given it. */
  sentOn: number | null;
  failedAt: number | null;
}

/** Sends each kept farewell once per connection: sockets die silently, and a restarted server forgets. */
export function sendFarewells(runtime: Runtime): Effect {
  const { getState, dispatch, link, services } = runtime;
  const progress = new WeakMap<RelayMessage, 'saving' | Progress>();
  const markUnsent = (letter: RelayMessage): void =>
    void progress.set(letter, { sentOn: null, failedAt: null });
  const keptLetters = (): RelayMessage[] =>
    getState().contacts.farewells.flatMap(({ sealed }) => sealed ?? []);
  keptLetters().forEach(markUnsent);

  const saveAndDeliver = async (fresh: RelayMessage[]): Promise<void> => {
    for (const letter of fresh) progress.set(letter, 'saving');
    // It goes out even if this fails, since a full disk is no reason to leave a marker on a map.
    await runtime.save();
    fresh.forEach(markUnsent);
    // In the background nothing else holds the link once the last share has run out.
    await link.roundTrip();
  };

  return () => {
    const state = getState();
    const connectionId = selectConnectionId(state);
    const fresh = keptLetters().filter((letter) => !progress.has(letter));
    if (fresh.length > 0) void runtime.track(saveAndDeliver(fresh));
    if (connectionId === null) return;

    for (const letter of keptLetters()) {
      const last = progress.get(letter);
      if (typeof last !== 'object') continue;
      const isRetryDue = last.failedAt !== null && hasElapsed(RETRY_MS, last.failedAt, services.system.now());
      if (last.sentOn === connectionId && !isRetryDue) continue;
      if (!selectChannels(state).some(({ channelId }) => channelId === letter.channelId)) continue;
      const attempt: Progress = { sentOn: connectionId, failedAt: null };
      progress.set(letter, attempt);
      void link.send(letter).then((hasArrived) => {
        if (hasArrived) dispatch(contactActions.farewellDelivered(letter));
        else attempt.failedAt = services.system.now();
      });
    }
  };
}
