import type { Dispatch, Store } from '@reduxjs/toolkit';
import type { Services } from '../services/types';
import type { State } from './createStore';
import type { IdentityKeeper } from './identity';
import type { Link } from './link/link';

export interface BaseRuntime {
  readonly services: Services;
  readonly store: Store<State>;
  readonly identity: IdentityKeeper;
  readonly getState: () => State;
  readonly dispatch: Dispatch;
  /** The server's clock, as well as it is known. */
  readonly now: () => number;
  /** Runs every effect. */
  readonly tick: () => void;
  /** Holds the effects back until all these changes are made. */
  readonly together: (changes: () => void) => void;
  /** Makes the background task wait for this work. Its rejection is the caller's to handle. */
  readonly track: <T>(work: Promise<T>) => Promise<T>;
  /** Resolves when no tracked work is left. */
  readonly settled: () => Promise<void>;
  /** Writes to storage now. False when that failed. */
  readonly save: () => Promise<boolean>;
}

/** The running app without its screens. The map and the background task share one. */
export interface Runtime extends BaseRuntime {
  readonly link: Link;
  readonly stop: () => void;
}

/**
 * Looks at the state and the time, and does what is due. Effects run after every change of state and
 * once a second, so one that has nothing to do must be cheap and change nothing.
 */
export type Effect = () => void;
