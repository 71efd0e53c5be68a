import {
  distanceM,
  REFRESH_INTERVAL_MS,
  SECOND_MS,
  type LatLng,
  type RelayMessage,
  type ServerMessage,
  type TileId,
  type WarningArea,
} from '@cwm/core';
import type { StandingMessage } from '../../services/network';
import type { BaseRuntime } from '../runtime';
import { areaRemoved, areasReceived } from '../slices/areas';
import { hasElapsed } from '../timing';

const REFRESH_AFTER_M = 1000;
const HOLD_AREAS_MS = 2 * SECOND_MS;
const SLOW_AFTER_MS = 6 * SECOND_MS;
const DEAD_AFTER_MS = 12 * SECOND_MS;

type Health = 'fine' | 'slow' | 'dead';

interface Refresh {
  readonly tileIds: TileId[];
  readonly since: number | undefined;
  readonly walker: LatLng | null;
  readonly onAnswer: (serverNow: number) => void;
}

/** One connection, from opening to closing. It has at most one `subscribe` under way. */
export interface Session {
  health(): Health;
  /** It is old enough to have had its first answer, on any but a slow link. */
  hasHadItsTime(): boolean;
  isWaiting(): boolean;
  hasSubscribed(): boolean;
  isRefreshDue(tileIds: TileId[], walker: LatLng | null): boolean;
  refresh(request: Refresh): void;
  send(message: StandingMessage): void;
  close(): void;
}

interface SessionEvents {
  onOpen(): void;
  onRelay(message: RelayMessage): void;
  onRefused(): void;
  onLost(): void;
}

export function openSession(runtime: BaseRuntime, events: SessionEvents): Session {
  const { dispatch, services } = runtime;
  const openedAt = services.system.now();
  let lastActivityAt = openedAt;
  let lastRefresh: (Omit<Refresh, 'walker'> & { at: number; walker: LatLng | null }) | null = null;
  // Ends the wait for the socket to open, or for the answer to a `subscribe`.
  let endWait: (() => void) | null = null;
  // Held briefly during an answer, so that areas which arrive together make one notification.
  let snapshot: WarningArea[] = [];

  const wait = (): void => void runtime.track(new Promise<void>((resolve) => (endWait = resolve)));
  const finishWait = (): void => {
    endWait?.();
    endWait = null;
  };
  const takeSnapshot = (): WarningArea[] => snapshot.splice(0);

  const onMessage = (message: ServerMessage): void => {
    lastActivityAt = services.system.now();
    if (message.kind === 'areas') {
      snapshot = snapshot.concat(message.areas);
      // On a slow link, a warning must not wait for the rest of the download.
      if (!endWait || hasElapsed(HOLD_AREAS_MS, lastRefresh?.at ?? null, lastActivityAt))
        dispatch(areasReceived(takeSnapshot()));
    } else if (message.kind === 'subscribed' && lastRefresh) {
      const { onAnswer } = lastRefresh;
      finishWait();
      // Together, since the areas mean nothing without the clock, nor "up to date" without the areas.
      runtime.together(() => {
        dispatch(areasReceived(takeSnapshot()));
        onAnswer(message.now);
      });
    } else if (message.kind === 'areaRemoved') {
      dispatch(areaRemoved(message.id));
    } else if (message.kind === 'relay') {
      events.onRelay(message);
    } else if (message.kind === 'error') {
      events.onRefused();
    }
  };

  wait();
  const connection = services.network.connect({
    onOpen() {
      lastActivityAt = services.system.now();
      finishWait();
      events.onOpen();
    },
    onMessage,
    onLost: events.onLost,
  });

  return {
    health() {
      const quietFor = (ms: number): boolean => hasElapsed(ms, lastActivityAt, services.system.now());
      if (!endWait || !quietFor(SLOW_AFTER_MS)) return 'fine';
      return quietFor(DEAD_AFTER_MS) ? 'dead' : 'slow';
    },
    hasHadItsTime: () => hasElapsed(SLOW_AFTER_MS, openedAt, services.system.now()),
    isWaiting: () => endWait !== null,
    hasSubscribed: () => lastRefresh !== null,
    isRefreshDue(tileIds, walker) {
      if (!lastRefresh || lastRefresh.tileIds.join() !== tileIds.join()) return true;
      lastRefresh.walker ??= walker;
      const movedM = walker && lastRefresh.walker ? distanceM(lastRefresh.walker, walker) : 0;
      return (
        movedM >= REFRESH_AFTER_M || hasElapsed(REFRESH_INTERVAL_MS, lastRefresh.at, services.system.now())
      );
    },
    refresh(request) {
      lastActivityAt = services.system.now();
      lastRefresh = { ...request, at: lastActivityAt };
      connection.send({ kind: 'subscribe', regionTileIds: request.tileIds, since: request.since });
      wait();
    },
    send: connection.send,
    close() {
      connection.close();
      finishWait();
      dispatch(areasReceived(takeSnapshot()));
    },
  };
}
