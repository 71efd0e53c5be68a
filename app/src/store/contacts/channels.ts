import type { Channel } from '@cwm/core';
import type { Unsubscribe } from '../../services/types';
import { changeWatcher } from '../changeWatcher';
import type { Effect, Runtime } from '../runtime';
import { settingsChanged } from '../slices/settings';
import type { Keyring } from './keyring';
import { selectChannels, selectPairings } from './selectors';

const describe = (channels: Channel[]): string => channels.map(({ channelId }) => channelId).join();

/** Runs before every effect that sends, so a live link has always joined the channels in the state. */
export function joinChannels({ getState, link }: Runtime, keyring: Keyring): Effect {
  const hasChanged = changeWatcher();
  let joined: { connectionId: number; summary: string } | null = null;

  return () => {
    const state = getState();
    const { connectionId } = state.link;
    if (connectionId === null) return;
    const channels = selectChannels(state);
    const pushToken = state.settings.pushToken ?? undefined;
    // Each join hands over what the relay holds, including whatever came while the key was unreadable.
    const hasKeys = keyring.current() !== null;
    if (!hasChanged(connectionId, channels, pushToken, hasKeys)) return;

    const summary = channels.length > 0 ? [describe(channels), pushToken, hasKeys].join() : '';
    if (summary === (joined?.connectionId === connectionId ? joined.summary : '')) return;
    link.send({ kind: 'join', channels, pushToken });
    joined = { connectionId, summary };
  };
}

/** Registers with the gateway once there is a contact, and fetches what the relay holds on a wake-up. */
export function answerWakeUps({ getState, dispatch, link, services: { push } }: Runtime): Effect {
  let listeningTo: string | null = null;
  let unsubscribe: Unsubscribe | null = null;

  const fetchHeld = (): void => {
    link.hurry();
    void link.deliver();
  };

  return () => {
    if (getState().settings.pushToken === null && selectPairings(getState()).length > 0)
      dispatch(settingsChanged({ pushToken: push.register() }));
    const { pushToken } = getState().settings;
    if (pushToken === listeningTo) return;
    unsubscribe?.();
    unsubscribe = pushToken === null ? null : push.onWake(pushToken, fetchHeld);
    listeningTo = pushToken;
  };
}
