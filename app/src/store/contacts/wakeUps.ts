import type { Unsubscribe } from '../../services/types';
import { settingsEvents } from '../account/settingsSlice';
import type { Effect, Runtime } from '../runtime';
import { selectPairings } from './selectors';

/** Registers with the gateway once there is a contact, and fetches what the relay holds on a wake-up. */
export function answerWakeUps({ getState, dispatch, link, services: { push } }: Runtime): Effect {
  let listeningTo: string | null = null;
  let unsubscribe: Unsubscribe | null = null;

  return () => {
    if (getState().settings.pushToken === null && selectPairings(getState()).length > 0)
      dispatch(settingsEvents.pushTokenIssued(push.register()));
    const { pushToken } = getState().settings;
    if (pushToken === listeningTo) return;
    unsubscribe?.();
    unsubscribe = pushToken === null ? null : push.onWake(pushToken, () => void link.roundTrip());
    listeningTo = pushToken;
  };
}
