import { seal, SECOND_MS } from '@cwm/core';
import { selectConnectionId } from '../link/selectors';
import type { Effect, Runtime } from '../runtime';
import { hasElapsed } from '../timing';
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

const RETRY_MS = 10 * SECOND_MS;

interface Progress {
  /** The connection that has it, or is being given it. */
  sentOn: number | null;
  failedAt: number | null;
}

/** Sends each kept farewell once per connection: sockets die silently, and a restarted server forgets. */
export function sendFarewells(runtime: Runtime): Effect {
  const { getState, link, services } = runtime;
  const progress = new WeakMap<Farewell, 'saving' | Progress>();
  const markUnsent = (farewell: Farewell): void =>
    void progress.set(farewell, { sentOn: null, failedAt: null });
  getState().contacts.farewells.forEach(markUnsent);

  const saveAndDeliver = async (fresh: Farewell[]): Promise<void> => {
    for (const farewell of fresh) progress.set(farewell, 'saving');
    // It goes out even if this fails, since a full disk is no reason to leave a marker on a map.
    await runtime.save();
    fresh.forEach(markUnsent);
    // In the background nothing else holds the link once the last share has ended.
    await link.roundTrip();
  };

  return () => {
    const state = getState();
    const connectionId = selectConnectionId(state);
    const fresh = state.contacts.farewells.filter((farewell) => farewell.sealed && !progress.has(farewell));
    if (fresh.length > 0) void runtime.track(saveAndDeliver(fresh));
    if (connectionId === null) return;

    for (const farewell of state.contacts.farewells) {
      const last = progress.get(farewell);
      if (!farewell.sealed || typeof last !== 'object') continue;
      const isRetryDue = last.failedAt !== null && hasElapsed(RETRY_MS, last.failedAt, services.system.now());
      if (last.sentOn === connectionId && !isRetryDue) continue;
      if (!selectChannels(state).some(({ channelId }) => channelId === farewell.channelId)) continue;
      const attempt: Progress = { sentOn: connectionId, failedAt: null };
      progress.set(farewell, attempt);
      void link
        .send(farewell.sealed)
        .then((hasArrived) => (attempt.failedAt = hasArrived ? null : services.system.now()));
    }
  };
}
