import type { AreaOutput, RelayMessage, ReportMessage } from '@cwm/core';
import type { Dispatch, Store } from '@reduxjs/toolkit';
import type { ReportAnswer } from '../services/network';
import type { AppConfig, Services } from '../services/types';
import type { IdentityKeeper } from './account/identity';
import type { Clock } from './clock/clock';
import type { EffectName } from './effectOrder';
import type { FailureName } from './failures/failureNames';
import type { State } from './state';
import type { InOrder } from './timing';

/** The standing connection to the server. */
export interface ServerLink {
  /** True once the server has acknowledged it. False when it was refused, or may be lost. */
  send(message: RelayMessage): Promise<boolean>;
  /**
   * Brings the link up for a fresh answer. True means that the server has handed over what it holds for
   * the channels, and told the time unless it refused the tiles.
   */
  roundTrip(): Promise<boolean>;
  /** Goes on a short connection of its own. If that fails, the standing one checks itself. */
  report(message: ReportMessage): Promise<ReportAnswer>;
  onAreas(listener: (output: AreaOutput) => void): void;
  onRelay(listener: (message: RelayMessage) => void): void;
  /** Drops the connection, which may be dead without showing it, and retries at once. */
  restart(): void;
}

/** The running app without its screens. The map and the background task share one. */
export interface Runtime extends Pick<Clock, 'now' | 'knownNow' | 'steadyNow'> {
  /** For the store alone. A view model calls a command. */
  readonly services: Services;
  readonly config: AppConfig;
  readonly store: Store<State>;
  readonly identity: IdentityKeeper;
  readonly link: ServerLink;
  readonly getState: () => State;
  readonly dispatch: Dispatch;
  readonly clock: Clock;
  /** Runs every effect. */
  readonly tick: () => void;
  /** Holds the effects back until all these changes are made. */
  readonly together: (changes: () => void) => void;
  readonly inOrder: InOrder;
  /** Makes the background task wait for this work. Its rejection is the caller's to handle. */
  readonly track: <T>(work: Promise<T>) => Promise<T>;
  /** Resolves when no tracked work is left. */
  readonly settled: () => Promise<void>;
  /** Writes what is waiting for storage. False when that failed. */
  readonly save: () => Promise<boolean>;
  /** For a failure that is neither a call of a service nor an effect. Those are recorded by themselves. */
  readonly recordFailure: (name: FailureName) => void;
  readonly stop: () => void;
}

/**
 * Looks at the state and the time, and does what is due. Effects run after every change of state and
 * once a second, so one that has nothing to do must be cheap and change nothing.
 */
export type Effect = () => void;

/** A selector from `needs.ts`. It joins several domains, so a domain is handed it and cannot import it. */
export type Need<T = boolean> = (state: State) => T;

export type Effects = Readonly<Record<EffectName, Effect>>;
