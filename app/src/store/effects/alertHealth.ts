import { MINUTE_MS } from '@cwm/core';
import { t } from '../../locales/i18n';
import { notify } from '../commands/notify';
import type { Effect, Runtime } from '../runtime';
import { selectAlertsActive } from '../selectors';
import { alertHealthChanged } from '../slices/alerts';
import { hasElapsed } from '../timing';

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
      dispatch(alertHealthChanged({ lastRunAt: null, pausedAt: null }));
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
    if (lastRunAt !== null && phoneNow - lastRunAt > PAUSED_AFTER_MS)
      dispatch(alertHealthChanged({ pausedAt: lastRunAt }));
    if (hasElapsed(MINUTE_MS, lastRunAt, phoneNow)) dispatch(alertHealthChanged({ lastRunAt: phoneNow }));

    const { link, sync } = state;
    // A download may be too slow to end before the system ends the app, and then never counts as offline.
    const isStuck = link.status === 'connecting' && !link.isTimeInDoubt && sync.syncedAt !== null;
    const isOutdated =
      (link.status === 'offline' || isStuck) && hasElapsed(OUTDATED_AFTER_MS, sync.syncedAt, runtime.now());
    if (isOutdated && !outdatedNoticeSent) {
      dispatch(alertHealthChanged({ outdatedNoticeSent: true }));
      void notify(runtime, {
        channel: 'status',
        title: t('alerts.outdated.title'),
        body: t('alerts.outdated.body'),
      });
    }
  };
}
