import { REFRESH_INTERVAL_MS, SECOND_MS, type RelayMessage } from '@cwm/core';
import type { StandingMessage } from '../../services/network';
import { selectIsSharing } from '../contacts/selectors';
import type { BaseRuntime } from '../runtime';
import { selectNeedsLink, selectWantedTileIds } from '../selectors';
import { linkWentDown, type LinkStatus } from '../slices/link';
import { hasElapsed, within } from '../timing';
import { openSession, type Session } from './openSession';

const MAX_RETRY_MS = 15 * SECOND_MS;
const DELIVER_WITHIN_MS = 6 * SECOND_MS;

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
  const deliveries = new Set<() => void>();
  const tilesAtStart = selectWantedTileIds(getState()).join();
  let session: Session | null = null;
  let connections = 0;
  let failures = 0;
  let backoff: { since: number; forMs: number } | null = null;
  let checkRequested = false;

  const drop = (status: Exclude<LinkStatus, 'live'>): void =>
    runtime.together(() => {
      session?.close();
      session = null;
      dispatch(linkWentDown(status));
    });

  const fail = (): void => {
    backoff = { since: services.system.now(), forMs: retryDelayMs(++failures) };
    drop('offline');
  };

  // Android may start the app anew for each batch of fixes, and each connection downloads every area.
  const canPutOffFirstConnection = (): boolean => {
    const state = getState();
    const isNeededNow = state.device.inFront || selectIsSharing(state) || deliveries.size > 0;
    const isUpToDate =
      !hasElapsed(REFRESH_INTERVAL_MS, state.sync.syncedAt, runtime.now()) &&
      selectWantedTileIds(state).join() === tilesAtStart;
    return connections === 0 && isUpToDate && !isNeededNow;
  };

  const connect = (): void => {
    if (backoff && !hasElapsed(backoff.forMs, backoff.since, services.system.now())) return;
    if (canPutOffFirstConnection()) return;
    session = openSession(runtime, ++connections, {
      onOpen: runtime.tick,
      onRelay: (message) => relayListeners.forEach((listener) => listener(message)),
      onLost: fail,
    });
    if (getState().link.status === 'idle') dispatch(linkWentDown('connecting'));
  };

  const refresh = (current: Session): void => {
    const state = getState();
    const tileIds = selectWantedTileIds(state);
    const walker = state.position.forAlerts;
    // Only a live link has let the other effects send, so only then can a round trip confirm them.
    const confirms = state.link.status === 'live' ? [...deliveries] : [];
    if (!checkRequested && confirms.length === 0 && !current.isRefreshDue(tileIds, walker)) return;
    checkRequested = false;
    current.refresh(tileIds, walker, () => {
      failures = 0;
      for (const confirm of confirms) {
        deliveries.delete(confirm);
        confirm();
      }
    });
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
      let confirm = (): void => undefined;
      const confirmed = new Promise<boolean>((resolve) => (confirm = () => resolve(true)));
      deliveries.add(confirm);
      runtime.tick();
      const outcome = within(DELIVER_WITHIN_MS, confirmed).catch(() => false);
      return runtime.track(
        outcome.finally(() => {
          deliveries.delete(confirm);
          runtime.tick();
        }),
      );
    },
    onRelay: (listener) => void relayListeners.add(listener),
    maintain() {
      if (!selectNeedsLink(getState()) && deliveries.size === 0) return drop('idle');
      const health = session?.health();
      if (health === 'dormant') restart('connecting');
      if (health === 'dead') fail();
      if (health === 'slow') dispatch(linkWentDown('offline'));
      if (!session) connect();
      else if (!session.isWaiting()) refresh(session);
    },
    restart,
    hurry() {
      backoff = null;
      checkRequested = true;
    },
    stop: () => drop('idle'),
  };
}
