import {
  hasElapsed,
  REFRESH_INTERVAL_MS,
  SECOND_MS,
  stepBetween,
  wasWatched,
  type ClockReading,
} from '@cwm/core';
import type { Store } from '@reduxjs/toolkit';
import type { SystemService } from '../../services/types';
import type { Effect, Runtime, ServerLink } from '../runtime';
import type { State } from '../state';
import { clockJumped, clockStepped, clockUnwatched, timeGuessed } from './clockSlice';

// Past a missed heartbeat, the socket cannot be trusted either.
const JUMP_MS = 2 * REFRESH_INTERVAL_MS;
const ASK_FOR_MS = 6 * SECOND_MS;

export const selectIsAskingTime = ({ clock }: State): boolean => clock.trust === 'asking';

export const selectIsTimeGuessed = ({ clock }: State): boolean => clock.trust !== 'confirmed';

/** For showing a time, which the user compares with the phone's own clock. */
export const toPhoneTime = ({ clock }: State, serverTime: number): number => serverTime - clock.offsetMs;

export const toServerTime = ({ clock }: State, phoneTime: number): number => phoneTime + clock.offsetMs;

interface Clock extends Pick<Runtime, 'now' | 'knownNow'> {
  readonly watch: (link: ServerLink) => Effect;
  /** Runs after the link's effect, which is what asks. */
  readonly stopAsking: Effect;
}

/** Keeps the server's time steady when the phone's clock is changed, so that nothing ends early or late. */
export function createClock({ getState, dispatch }: Store<State>, system: SystemService): Clock {
  const read = (): ClockReading => {
    const phoneNow = system.now();
    return { phoneNow, bootTime: phoneNow - system.uptimeMs(), inFront: getState().device.inFront };
  };
  let last = read();
  let askedAt = last.phoneNow;
  // Nobody watched the clock while the app was not running.
  dispatch(clockUnwatched());

  // A command may come before the effect has seen a step.
  const now = (): number => {
    const current = read();
    return toServerTime(getState(), current.phoneNow) - stepBetween(last, current);
  };

  return {
    now,
    knownNow: () => (selectIsAskingTime(getState()) ? null : now()),
    watch: (link) => () => {
      const [earlier, current] = [last, read()];
      last = current;
      const stepMs = stepBetween(earlier, current);
      if (stepMs !== 0) dispatch(clockStepped(stepMs));
      if (!hasElapsed(JUMP_MS, earlier.phoneNow, current.phoneNow)) return;
      askedAt = current.phoneNow;
      dispatch(clockJumped());
      if (!wasWatched(earlier, current)) dispatch(clockUnwatched());
      link.restart();
    },
    stopAsking() {
      if (!selectIsAskingTime(getState())) return;
      const { link } = getState();
      if (link.phase !== 'greeting' || hasElapsed(ASK_FOR_MS, askedAt, system.now())) dispatch(timeGuessed());
    },
  };
}
