import { hasElapsed, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { wordsOf } from '../../locales/i18n';
import { selectAlertsActive } from '../account/selectors';
import { riseWatcher } from '../changes';
import { selectIsTimeGuessed } from '../clock/clock';
import { createWatchdog, notify, SILENCE_MS, withdraw } from '../device/notifications';
import { selectLocationProblem } from '../device/selectors';
import { selectAreasOutage } from '../link/selectors';
import { selectIsDozing } from '../needs';
import { selectFix } from '../position/selectors';
import type { Effect, Runtime } from '../runtime';
import { alertEvents } from './alertsSlice';

// Telling the user when alerts are on but are not protecting them.

const OUTDATED_AFTER_MS = 10 * MINUTE_MS;
const LONGEST_GAP_MS = 5 * MINUTE_MS;
// Each note is a write to storage.
const NOTE_RUN_EVERY_MS = { awake: MINUTE_MS, dozing: 15 * MINUTE_MS };

function announce(runtime: Runtime, id: 'lapsed' | 'outdated'): void {
  void notify(runtime, { id, channel: 'status', ...wordsOf(`alerts.${id}`) });
}

/** Notes that alerts are running, and so finds the times when they were not. */
export function watchRunning(runtime: Runtime): Effect {
  const { getState, dispatch } = runtime;
  return () => {
    const state = getState();
    const { lastRunAt, runNotedEveryMs } = state.alerts;
    if (!selectAlertsActive(state)) {
      if (lastRunAt === null) return;
      dispatch(alertEvents.alertsStopped());
      // The switch is still on, so it was the subscription that stopped them.
      if (state.settings.alertsOn) announce(runtime, 'lapsed');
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

/** Announces an outage once it has lasted, and takes that back when it ends. */
export function watchOutage(runtime: Runtime): Effect {
  const { getState, dispatch } = runtime;
  const isOpened = riseWatcher();
  let wasAnnounced = getState().alerts.outdatedNoticeSent;
  return () => {
    const state = getState();
    const { alerts, device, link, region } = state;
    if (wasAnnounced && !alerts.outdatedNoticeSent) withdraw(runtime, 'outdated');
    wasAnnounced = alerts.outdatedNoticeSent;
    const isActive = selectAlertsActive(state);
    const isNewlyWatched = isOpened(isActive && device.inFront) || (isActive && alerts.watchedAt === null);
    if (isNewlyWatched) return void dispatch(alertEvents.alertsWatched(runtime.now()));

    const now = runtime.knownNow();
    // A download may be too slow to end before the system ends the app, and then never counts as offline.
    const isFailing = selectAreasOutage(state) !== null || link.status === 'connecting';
    if (!isActive || !isFailing || now === null || alerts.outdatedNoticeSent) return;
    const hasLasted = [region.synced?.at ?? null, alerts.watchedAt].every((since) =>
      hasElapsed(OUTDATED_AFTER_MS, since, now),
    );
    if (!hasLasted) return;
    dispatch(alertEvents.outageAnnounced());
    announce(runtime, 'outdated');
  };
}

/** Puts off "Approach alerts are not working" for as long as usable fixes keep coming. */
export function putOffWatchdog(runtime: Runtime): Effect {
  const watchdog = createWatchdog(runtime, 'alerts');
  let setAt: number | null = null;
  let hadProblem = false;

  return () => {
    const state = runtime.getState();
    if (!selectAlertsActive(state)) {
      setAt = null;
      return watchdog.cancel();
    }
    const hasProblem = selectLocationProblem(state) !== null;
    // The open app has a notice of its own. In a pocket, a known cause need not wait for the silence.
    const isCutOff = hasProblem && !hadProblem && !state.device.inFront && setAt !== null;
    hadProblem = hasProblem;
    if (isCutOff) return watchdog.set(SECOND_MS);

    const now = runtime.services.system.now();
    const isWorking = !hasProblem && !hasElapsed(MINUTE_MS, selectFix(state, 'alert')?.takenAt ?? null, now);
    const isStarting = setAt === null && state.device.inFront;
    if (!(isWorking || isStarting) || !hasElapsed(MINUTE_MS, setAt, now)) return;
    setAt = now;
    watchdog.set(SILENCE_MS);
  };
}
