import { REFRESH_INTERVAL_MS, SECOND_MS, type RelayMessage } from '@cwm/core';
import type { StandingMessage } from '../../services/network';
import { selectIsSharing } from '../contacts/selectors';
import { synced } from '../events';
import type { BaseRuntime } from '../runtime';
import { selectNeedsLink, selectWantedTileIds } from '../selectors';
import { linkWentDown, timeAssumed, timeDoubted, type LinkStatus } from '../slices/link';
import { hasElapsed } from '../timing';
import { beginCatchUp } from './catchUp';
import { createDeliveries } from './deliveries';
import { openSession, type Session } from './openSession';

const MAX_RETRY_MS = 15 * SECOND_MS;

/** The standing connection to the server. */
export interface Link {
  /** False when the link is not live. True is no proof of arrival; `deliver` is. */
  send(message: Exclude<StandingMessage, { kind: 'subscribe' }>): boolean;
  /** Keeps the link up for one more round trip. True means that the server has all that was sent before. */
  deliver(): Promise<boolean>;
  onRelay(listener: (message: RelayMessage) => void): void;
  /** Opens, refreshes, retries or closes the connection, as the state and the time require. */
  maintain(): void;
  /** Drops the connection, which may be dead without showing it, and retries at once. */
  restart(status: 'connecting' | 'offline'): void;
  /** Reconnects, and counts the time as unknown until that has worked or failed. */
  startOver(): void;
  /** Skips the wait before the next attempt, or checks a connection that looks fine. */
  hurry(): void;
  stop(): void;
}

/** Doubles from 1 s. The jitter keeps a whole city from reconnecting in the same second. */
function retryDelayMs(failures: number): number {
  return Math.min(MAX_RETRY_MS, SECOND_MS * 2 ** (failures - 1)) * (0.5 + Math.random() / 2);
}

/** It has no timers of its own, because Android stops them in the background. */
export function createLink(runtime: BaseRuntime): Link {
  const { getState, dispatch, services } = runtime;
  const relayListeners = new Set<(message: RelayMessage) => void>();
  const deliveries = createDeliveries();
  const tilesAtStart = selectWantedTileIds(getState()).join();
  let session: Session | null = null;
  let connectionId = 0;
  let wasRefused = false;
  let failures = 0;
  let backoff: { since: number; forMs: number } | null = null;
  let checkRequested = false;

  const goDown = (status: Exclude<LinkStatus, 'live'>): void => {
    // What went into this connection may be lost, whatever a later one says.
    if (getState().link.status === 'live') deliveries.current()(false);
    dispatch(linkWentDown(status));
  };

  const drop = (status: Exclude<LinkStatus, 'live'>): void =>
    runtime.together(() => {
      session?.close();
      session = null;
      goDown(status);
    });

  // `maintain` runs after every change of state, and a dispatch goes through every reducer and screen.
  const assumeTime = (): void => {
    if (getState().link.isTimeInDoubt) dispatch(timeAssumed());
  };

  const fail = (): void => {
    backoff = { since: services.system.now(), forMs: retryDelayMs(++failures) };
    drop('offline');
    assumeTime();
  };

  // Android may start the app anew for each batch of fixes, and each would make a connection.
  const canPutOffFirstConnection = (): boolean => {
    const state = getState();
    const isNeededNow = state.device.inFront || selectIsSharing(state) || !deliveries.isEmpty();
    const isUpToDate =
      !hasElapsed(REFRESH_INTERVAL_MS, state.sync.syncedAt, runtime.now()) &&
      selectWantedTileIds(state).join() === tilesAtStart;
    return connectionId === 0 && isUpToDate && !isNeededNow;
  };

  const connect = (): void => {
    if (backoff && !hasElapsed(backoff.forMs, backoff.since, services.system.now())) return;
    if (canPutOffFirstConnection()) return assumeTime();
    connectionId++;
    session = openSession(runtime, {
      onOpen: runtime.tick,
      onRelay: (message) => relayListeners.forEach((listener) => listener(message)),
      onRefused() {
        wasRefused = true;
        deliveries.current()(false);
      },
      onLost: fail,
    });
    if (getState().link.status === 'idle') dispatch(linkWentDown('connecting'));
  };

  const refresh = (current: Session): void => {
    const state = getState();
    const tileIds = selectWantedTileIds(state);
    const walker = state.position.forAlerts;
    // Only a live link has let the other effects send, so only then can a round trip confirm them.
    const settle = state.link.status === 'live' && !deliveries.isEmpty() ? deliveries.current() : null;
    const isDue = current.isRefreshDue(tileIds, walker);
    if (!isDue && !checkRequested && !settle) return;
    checkRequested = false;
    // The refused frame may have been a join. Under a new id, the channels are joined again.
    if (isDue && wasRefused) connectionId++;
    wasRefused &&= !isDue;

    const { since, finish } = beginCatchUp(runtime, tileIds, !current.hasSubscribed());
    const onAnswer = (serverNow: number): void => {
      failures = 0;
      settle?.(true);
      if (finish(serverNow)) dispatch(synced({ tileIds, serverNow, connectionId }));
      else restart('connecting');
    };
    current.refresh({ tileIds, since, walker, onAnswer });
  };

  const restart: Link['restart'] = (status) => {
    backoff = null;
    drop(getState().link.status === 'offline' ? 'offline' : status);
    runtime.tick();
  };

  return {
    send(message) {
      if (!session || getState().link.status !== 'live') return false;
      session.send(message);
      return true;
    },
    deliver() {
      const outcome = deliveries.add().finally(runtime.tick);
      runtime.tick();
      return runtime.track(outcome);
    },
    onRelay: (listener) => void relayListeners.add(listener),
    maintain() {
      const isWanted = selectNeedsLink(getState()) || !deliveries.isEmpty();
      const health = session?.health();
      if (!isWanted || session?.hasHadItsTime()) assumeTime();
      if (!isWanted) return drop('idle');
      if (health === 'dead') fail();
      if (health === 'slow') goDown('offline');
      if (!session) connect();
      else if (!session.isWaiting()) refresh(session);
    },
    restart,
    startOver: () =>
      runtime.together(() => {
        dispatch(timeDoubted());
        restart('connecting');
      }),
    hurry() {
      backoff = null;
      checkRequested = true;
    },
    stop: () => drop('idle'),
  };
}
