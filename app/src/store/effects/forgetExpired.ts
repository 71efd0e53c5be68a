import { isRecentAlert, recentReportTimes, REPORT_GAP_MS } from '@cwm/core';
import type { Effect, Runtime } from '../runtime';
import { alertsForgotten } from '../slices/alerts';
import { areasExpired } from '../slices/areas';
import { reportLimitsChanged } from '../slices/reports';
import { sessionChanged } from '../slices/session';
import { hasElapsed } from '../timing';

/** Drops everything the moment it has served, so that no history builds up. */
export function forgetExpired({ getState, dispatch, now: clock }: Runtime): Effect {
  return () => {
    const { areas, alerts, reports, session } = getState();
    const now = clock();
    if (areas.some((area) => area.expiresAt <= now)) dispatch(areasExpired(now));

    const oldAlerts = Object.keys(alerts.log).filter((id) => !isRecentAlert(alerts.log[id], now));
    if (oldAlerts.length > 0) dispatch(alertsForgotten(oldAlerts));
    if (session.muted && hasElapsed(REPORT_GAP_MS, session.muted.since, now))
      dispatch(sessionChanged({ muted: null }));

    const times = recentReportTimes(reports.times, now);
    if (times.length < reports.times.length) dispatch(reportLimitsChanged({ times }));
    if (reports.blockedUntil !== null && reports.blockedUntil <= now)
      dispatch(reportLimitsChanged({ blockedUntil: null }));
    if (reports.unansweredAt !== null && hasElapsed(REPORT_GAP_MS, reports.unansweredAt, now))
      dispatch(reportLimitsChanged({ unansweredAt: null }));
  };
}
