import { seal } from '@cwm/core';
import type { Effect, Runtime } from '../runtime';
import { contactActions } from './contactsSlice';
import type { Keys } from './keyring';
import type { Farewell } from './records';
import { selectChannels } from './selectors';

export function sealFarewells({ getState, dispatch, together, services }: Runtime, keys: Keys): void {
  together(() => {
    for (const { channelId, side, draft } of getState().contacts.farewells) {
      if (!draft) continue;
      const { type, peerPublicKey, counter, sentAt } = draft;
      const letter = { channelId, side, counter, sentAt, body: { type } };
      const sealed = seal(letter, keys.sharedWith(peerPublicKey), services.crypto.randomBytes);
      dispatch(contactActions.farewellSealed(sealed));
    }
  });
}

/** Sends each kept farewell once per connection: sockets die silently, and a restarted server forgets. */
export function sendFarewells(runtime: Runtime): Effect {
  const { getState, link } = runtime;
  const progress = new WeakMap<Farewell, 'saving' | { sentOn: number | null }>();
  for (const stored of getState().contacts.farewells) progress.set(stored, { sentOn: null });

  const saveAndDeliver = async (fresh: Farewell[]): Promise<void> => {
    for (const farewell of fresh) progress.set(farewell, 'saving');
    // It goes out even if this fails, since a full disk is no reason to leave a marker on a map.
    await runtime.save();
    for (const farewell of fresh) progress.set(farewell, { sentOn: null });
    // In the background nothing else holds the link once the last share has ended.
    await link.deliver();
  };

  return () => {
    const state = getState();
    const { connectionId } = state.link;
    const fresh = state.contacts.farewells.filter((farewell) => farewell.sealed && !progress.has(farewell));
    if (fresh.length > 0) void runtime.track(saveAndDeliver(fresh));

    for (const farewell of state.contacts.farewells) {
      const status = progress.get(farewell);
      if (!farewell.sealed || typeof status !== 'object' || status.sentOn === connectionId) continue;
      const isJoined = selectChannels(state).some(({ channelId }) => channelId === farewell.channelId);
      if (isJoined && link.send(farewell.sealed)) status.sentOn = connectionId;
    }
  };
}
