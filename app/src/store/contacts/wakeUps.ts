import { DAY_MS, hasElapsed, MINUTE_MS } from '@cwm/core';
import type { Unsubscribe } from '../../services/types';
import { settingsEvents } from '../account/settingsSlice';
import type { Effect, Runtime } from '../runtime';
import { succeeds } from '../timing';
import { selectPairings } from './selectors';

const REGISTER_AGAIN_MS = { registered: DAY_MS, unanswered: MINUTE_MS };

/** While there is a contact, asks the gateway for the token at each start and each day, as it may change. */
export function registerForWakeUps({ getState, dispatch, now, services: { push } }: Runtime): Effect {
  let last: { readonly at: number; outcome: keyof typeof REGISTER_AGAIN_MS } | null = null;

  const register = async (): Promise<void> => {
    const attempt: typeof last = (last = { at: now(), outcome: 'unanswered' });
    const token = await push.register(getState().settings.pushToken);
    // A token that arrives after Reset App must not be kept.
    if (last !== attempt) return;
    attempt.outcome = 'registered';
    dispatch(settingsEvents.pushTokenIssued(token));
  };

  return () => {
    if (selectPairings(getState()).length === 0) last = null;
    else if (!last || hasElapsed(REGISTER_AGAIN_MS[last.outcome], last.at, now())) void succeeds(register());
  };
}

/** Fetches what the relay holds on a wake-up, and gives the token up when Reset App erases it. */
export function answerWakeUps({ getState, link, settled, services: { push } }: Runtime): Effect {
  let listeningTo: string | null = null;
  let unsubscribe: Unsubscribe | null = null;

  const fetchMail = async (): Promise<void> => {
    await link.roundTrip();
    await settled();
  };

  return () => {
    const { pushToken } = getState().settings;
    if (pushToken === listeningTo) return;
    unsubscribe?.();
    if (pushToken === null && listeningTo !== null) void succeeds(push.unregister(listeningTo));
    unsubscribe = pushToken === null ? null : push.onWake(pushToken, fetchMail);
    listeningTo = pushToken;
  };
}
