import {
  ageOfFix,
  asPhoneTime,
  clockAheadMs,
  followClocks,
  hasElapsed,
  msBetween,
  plusMs,
  REFRESH_INTERVAL_MS,
  SECOND_MS,
  serverTimeOf,
  steadyTimeOf,
  wasWatched,
  type ClockReading,
  type Clocks,
  type PhoneFix,
  type PhoneTime,
  type PrecisePosition,
  type SteadyTime,
} from '@cwm/core';
import type { Store } from '@reduxjs/toolkit';
import type { SystemService } from '../../services/types';
import type { State } from '../state';
import {
  clockJumped,
  clockUnwatched,
  phoneClockSet,
  sleepDisproved,
  timeConfirmed,
  timeGuessed,
} from './clockSlice';

// After this long between two readings of the phone's clock, the server is asked for the time. That takes a new
// connection, since the old one has missed a refresh and may be dead.
const JUMP_MS = 2 * REFRESH_INTERVAL_MS;
const ASK_FOR_MS = 6 * SECOND_MS;

export const selectIsAskingTime = ({ clock }: State): boolean => clock.trust === 'asking';

export const selectIsTimeGuessed = ({ clock }: State): boolean => clock.trust !== 'confirmed';

/** For showing a time, which the user compares with the phone's own clock. */
export const toPhoneTime = ({ clock }: State, serverTime: number): PhoneTime =>
  asPhoneTime(serverTime - clock.offsetMs);

export interface Clock {
  /** The server's time, as well as it is known. Whatever is stored or sent goes by it. */
  readonly now: () => number;
  /** The same, but null while the server is being asked for it. Whatever cannot be undone waits for that. */
  readonly knownNow: () => number | null;
  /** For waits and for the age of fixes. */
  readonly steadyNow: () => SteadyTime;
  readonly toServerTime: (time: SteadyTime) => number;
  /** Puts a fix on the steady clock, where it keeps its true age. */
  readonly stampFix: (fix: PhoneFix) => PrecisePosition;
  /** Takes in the time that the server gave in answer to a request. Gives how far the app's time was ahead. */
  readonly confirm: (askedAt: number, serverNow: number) => number;
  /** Notices a change of the phone's clock, or a gap in which one could hide. */
  readonly watch: (askServer: () => void) => void;
  /** Settles for a guess when the server's answer is not coming, or is late. */
  readonly stopAsking: (isAnswerComing: boolean) => void;
}

/** The one owner of time. It keeps the app's time right when the phone's clock is wrong or is changed. */
export function createClock({ getState, dispatch }: Store<State>, system: SystemService): Clock {
  const read = (): ClockReading => ({
    phoneNow: system.now(),
    uptimeMs: system.uptimeMs(),
    inFront: getState().device.inFront,
  });
  let watched: Clocks = {
    reading: read(),
    offsetMs: getState().clock.offsetMs,
    steadyOffsetMs: 0,
    moves: [],
  };
  let askingSince = steadyTimeOf(watched);
  // Nobody watched the clock while the app was not running.
  dispatch(clockUnwatched());

  // A command or a fix may come before `watch` has seen a change.
  const current = (): Clocks => followClocks(watched, read()).clocks;
  const now = (): number => serverTimeOf(current());
  const steadyNow = (): SteadyTime => steadyTimeOf(current());

  return {
    now,
    steadyNow,
    knownNow: () => (selectIsAskingTime(getState()) ? null : now()),
    toServerTime(time) {
      const clocks = current();
      return serverTimeOf(clocks) - msBetween(time, steadyTimeOf(clocks));
    },
    stampFix(fix) {
      const clocks = current();
      return fix.restamped(plusMs(steadyTimeOf(clocks), -ageOfFix(fix.takenAt, clocks)));
    },
    confirm(askedAt, serverNow) {
      const aheadMs = clockAheadMs(askedAt, now(), serverNow);
      // Earlier moves are forgotten, except one that `now` has just counted as reversed: `watch` has not seen
      // that reversal yet, and needs the move to reach the same time.
      const { undone } = followClocks(watched, read());
      watched = { ...watched, offsetMs: watched.offsetMs - aheadMs, moves: undone ? [undone] : [] };
      dispatch(timeConfirmed({ aheadMs, now: now() }));
      return aheadMs;
    },
    watch(askServer) {
      const before = watched;
      const { clocks, undone } = followClocks(before, read());
      watched = clocks;
      if (clocks.offsetMs !== before.offsetMs) dispatch(phoneClockSet(clocks.offsetMs));
      if (undone?.isTakenForSleep) dispatch(sleepDisproved(undone));
      if (!hasElapsed(JUMP_MS, before.reading.phoneNow, clocks.reading.phoneNow)) return;
      askingSince = steadyTimeOf(clocks);
      dispatch(clockJumped());
      if (!wasWatched(before.reading, clocks.reading)) dispatch(clockUnwatched());
      askServer();
    },
    stopAsking(isAnswerComing) {
      if (!selectIsAskingTime(getState())) return;
      if (!isAnswerComing || hasElapsed(ASK_FOR_MS, askingSince, steadyNow())) dispatch(timeGuessed());
    },
  };
}
