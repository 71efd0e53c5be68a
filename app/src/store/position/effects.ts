import { hasElapsed, judgeFixes, SECOND_MS, wrapLng, type SteadyTime } from '@cwm/core';
import type { Unsubscribe } from '../../services/types';
import { isSameRecord } from '../changes';
import { selectCanLocate } from '../device/selectors';
import type { Effect, Need, Runtime } from '../runtime';
import { receiveFixes, requestFix } from './commands';
import { compassTurned, fixesAged, locationLost } from './positionSlice';

const ASK_AGAIN_MS = 20 * SECOND_MS;
// A compass reports many times a second, and each change redraws the map.
const COMPASS_STEP_DEG = 10;

export function judgePosition({ getState, dispatch, steadyNow }: Runtime): Effect {
  return () => {
    const { position, device } = getState();
    if (position.held.length > 0 && device.access && !selectCanLocate(getState())) {
      dispatch(locationLost());
      return;
    }
    const judged = judgeFixes(position.held, position.motion, steadyNow(), position.stray);
    if (!isSameRecord(judged, position.judged)) dispatch(fixesAged(judged));
  };
}

export function watchPositionInFront(runtime: Runtime, selectNeedsFixes: Need): Effect {
  const { getState, dispatch, services, steadyNow } = runtime;
  let watchers: Promise<Unsubscribe | null>[] = [];
  let askedAt: SteadyTime | null = null;

  const stop = (): void => {
    for (const watcher of watchers) void watcher.then((unsubscribe) => unsubscribe?.());
    watchers = [];
    if (getState().position.compassDeg !== null) dispatch(compassTurned(null));
  };
  const onHeading = (degrees: number | null): void => {
    const shown = getState().position.compassDeg;
    const isNews =
      degrees === null || shown === null
        ? degrees !== shown
        : Math.abs(wrapLng(degrees - shown)) >= COMPASS_STEP_DEG;
    if (isNews) dispatch(compassTurned(degrees));
  };

  return () => {
    const state = getState();
    if (!state.device.inFront || !selectNeedsFixes(state) || !selectCanLocate(state)) return stop();

    const now = steadyNow();
    const isSilent =
      hasElapsed(ASK_AGAIN_MS, state.position.held[0]?.takenAt ?? null, now) &&
      hasElapsed(ASK_AGAIN_MS, askedAt, now);
    if (watchers.length > 0 && !isSilent) return;
    // A watcher that failed to start, or has gone quiet, is replaced.
    stop();
    askedAt = now;
    watchers = [
      services.location.watch((fix) => receiveFixes(runtime, [fix])),
      services.location.watchHeading(onHeading),
    ].map((watcher) => watcher.catch(() => null));
    requestFix(runtime);
  };
}
