import { MINUTE_MS, SECOND_MS } from '@cwm/core';
import { t } from '../../locales/i18n';
import { selectAlertsActive } from '../account/selectors';
import { createWatchdog, notify, SILENCE_MS } from '../device/notifications';
import { selectLocationProblem } from '../device/selectors';
import { selectAreasOutage } from '../link/selectors';
import { selectFix } from '../position/selectors';
import type { Effect, Runtime } from '../runtime';
import { hasElapsed } from '../timing';
import { alertsRan, alertsStopped, outageAnnounced, pauseFound } from './alertsSlice';

const OUTDATED_AFTER_MS = 10 * MINUTE_MS;
// The longest allowed gap between checks, plus the minute to which they are recorded.
const PAUSED_AFTER_MS = 6 * MINUTE_MS;

/** Tells the user when alerts are on but have not been protecting them. */
export function watchAlertHealth(runtime: Runtime): Effect {
  const { getState, dispatch, services } = runtime;
  return () => {
    const state = getState();
    const { lastRunAt, outdatedNoticeSent } = state.alerts;
    if (!selectAlertsActive(state)) {
      if (lastRunAt === null) return;
      dispatch(alertsStopped());
      // The switch is still on, so it was the subscription that stopped them.
      if (state.settings.alertsOn)
        void notify(runtime, {
          channel: 'status',
          title: t('alerts.lapsed.title'),
          body: t('alerts.lapsed.body'),
        });
      return;
    }

    const phoneNow = services.system.now();
    if (lastRunAt !== null && phoneNow - lastRunAt > PAUSED_AFTER_MS) dispatch(pauseFound());
    if (hasElapsed(MINUTE_MS, lastRunAt, phoneNow)) dispatch(alertsRan(phoneNow));

    const { link, region } = state;
    // A download may be too slow to end before the system ends the app, and then never counts as offline.
    const isStuck = link.status === 'connecting' && runtime.knownNow() !== null && region.synced !== null;
    const isOutdated =
      (selectAreasOutage(state) || isStuck) &&
      hasElapsed(OUTDATED_AFTER_MS, region.synced?.at ?? null, runtime.now());
    if (isOutdated && !outdatedNoticeSent) {
      dispatch(outageAnnounced());
      void notify(runtime, {
        channel: 'status',
        title: t('alerts.outdated.title'),
        body: t('alerts.outdated.body'),
      });
    }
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
    const fix = selectFix(state, 'alert');
    const isWorking = !hasProblem && fix !== null && !hasElapsed(MINUTE_MS, fix.takenAt, now);
    const isStarting = setAt === null && state.device.inFront;
    if (!(isWorking || isStarting) || !hasElapsed(MINUTE_MS, setAt, now)) return;
    setAt = now;
    watchdog.set(SILENCE_MS);
  };
}
