import { ALERT_FIX, fixFault, MINUTE_MS, nextCentreTile, SECOND_MS, type PrecisePosition } from '@cwm/core';
import type { Unsubscribe } from '../../services/types';
import { receiveFixes, requestFix } from '../commands/fixes';
import type { Effect, Runtime } from '../runtime';
import { selectCanLocate, selectNeedsAreas, selectWalker } from '../selectors';
import { positionForgotten, qualityChanged } from '../slices/position';
import { centreTileChanged } from '../slices/sync';
import { hasElapsed } from '../timing';

// The screen describes the walker's surroundings only from a fix as recent as this.
const SCREEN_FIX = { ...ALERT_FIX, ageMs: 2 * MINUTE_MS };
const ASK_AGAIN_MS = 20 * SECOND_MS;

/** Judges how good the position is, and moves the subscribed block with it. */
export function followPosition({ getState, dispatch, services }: Runtime): Effect {
  return () => {
    const { position, device, sync } = getState();
    if (position.latest && device.access && !selectCanLocate(getState()))
      return void dispatch(positionForgotten());

    const isRecent = (fix: PrecisePosition | null): boolean =>
      fix !== null && fixFault(fix, SCREEN_FIX, services.system.now()) !== 'old';
    const fallback = isRecent(position.latest) ? 'weak' : 'none';
    const quality = isRecent(position.forAlerts) ? 'good' : fallback;
    if (quality !== position.quality) dispatch(qualityChanged(quality));

    const walker = selectWalker(getState());
    const centreTileId = walker && nextCentreTile(sync.centreTileId, walker);
    if (centreTileId && centreTileId !== sync.centreTileId) dispatch(centreTileChanged(centreTileId));
  };
}

export function watchPositionInFront(runtime: Runtime): Effect {
  const { getState, services } = runtime;
  let watching: Promise<Unsubscribe | null> | null = null;
  let askedAt: number | null = null;

  const stop = (): void => {
    void watching?.then((unsubscribe) => unsubscribe?.());
    watching = null;
  };

  return () => {
    const state = getState();
    if (!state.device.inFront || !selectNeedsAreas(state) || !selectCanLocate(state)) return stop();

    const now = services.system.now();
    const isSilent =
      hasElapsed(ASK_AGAIN_MS, state.position.latest?.takenAt ?? null, now) &&
      hasElapsed(ASK_AGAIN_MS, askedAt, now);
    if (watching && !isSilent) return;
    // A watcher that failed to start, or has gone quiet, is replaced.
    stop();
    askedAt = now;
    watching = services.location.watch((fix) => receiveFixes(runtime, [fix])).catch(() => null);
    requestFix(runtime);
  };
}
