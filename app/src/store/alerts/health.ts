import { hasElapsed, MINUTE_MS } from '@cwm/core';
import { wordsOf } from '../../locales/i18n';
import { selectAlertsActive } from '../account/selectors';
import { riseWatcher } from '../changes';
import { selectIsTimeGuessed } from '../clock/clock';
import { notify, withdraw } from '../device/notifications';
import { selectAreasOutage } from '../link/selectors';
import type { Effect, Need, Runtime } from '../runtime';
import type { State } from '../state';
import { alertEvents } from './alertsSlice';
import { statusEvents } from './statusSlice';

// Telling the user when alerts are on but are not protecting them.

const OUTDATED_AFTER_MS = 10 * MINUTE_MS;
const LONGEST_GAP_MS = 5 * MINUTE_MS;
// Each note is a write to storage.
const NOTE_RUN_EVERY_MS = { awake: MINUTE_MS, dozing: 15 * MINUTE_MS };

/** Notes that alerts are running, and so finds the times when they were not. */
export function watchRunning(runtime: Runtime, selectIsDozing: Need): Effect {
  const { getState, dispatch } = runtime;
  return () => {
    const state = getState();
    const { lastRunAt, runNotedEveryMs } = state.alerts;
    if (!selectAlertsActive(state)) {
      if (lastRunAt === null) return;
      dispatch(alertEvents.alertsStopped());
      // The switch is still on, so it was the subscription that stopped them.
      if (state.settings.alertsOn)
        void notify(runtime, { id: 'lapsed', channel: 'status', ...wordsOf('alerts.lapsed') });
      return;
    }

    const now = runtime.now();
    if (lastRunAt === null) withdraw(runtime, 'lapsed');
    const overdueMs = now - (lastRunAt ?? now) - runNotedEveryMs - LONGEST_GAP_MS;
    if (overdueMs > 0) dispatch(alertEvents.pauseFound(selectIsTimeGuessed(state) ? overdueMs : null));
    const nextInMs = NOTE_RUN_EVERY_MS[selectIsDozing(state) ? 'dozing' : 'awake'];
    if (hasElapsed(Math.min(nextInMs, runNotedEveryMs), lastRunAt, now))
      dispatch(alertEvents.alertsRan({ now, nextInMs }));
  };
}

function hasOutageLasted(state: State, now: number | null): boolean {
  // A download may be too slow to end before the system ends the app, and then never counts as offline.
  const isFailing = selectAreasOutage(state) !== null || state.link.status === 'connecting';
  const starts = [state.region.synced?.at ?? null, state.alertStatus.watchedAt];
  return isFailing && now !== null && starts.every((since) => hasElapsed(OUTDATED_AFTER_MS, since, now));
}

/** Notes an outage once it has lasted. The next update of the areas ends it. */
export function watchOutage(runtime: Runtime): Effect {
  const { getState, dispatch } = runtime;
  const isOpened = riseWatcher();
  return () => {
    const state = getState();
    const { watchedAt, isOutdated } = state.alertStatus;
    const isNewlyOpened = isOpened(state.device.inFront);
    if (!selectAlertsActive(state)) {
      if (watchedAt !== null) dispatch(statusEvents.watchEnded());
    } else if (isNewlyOpened || watchedAt === null) {
      dispatch(statusEvents.watchBegan(runtime.now()));
    } else if (!isOutdated && hasOutageLasted(state, runtime.knownNow())) {
      dispatch(statusEvents.outageLasted());
    }
  };
}
