import { isRecentAlert, recentReportTimes, REPORT_GAP_MS } from '@cwm/core';
import { createSelector } from '@reduxjs/toolkit';
import type { State } from '../createStore';
import type { Effect, Runtime } from '../runtime';
import { alertsForgotten } from '../slices/alerts';
import { areasExpired } from '../slices/areas';
import { reportLimitsChanged } from '../slices/reports';
import { sessionChanged } from '../slices/session';
import { hasElapsed } from '../timing';

const selectNextExpiry = createSelector([(state: State) => state.areas], (areas) =>
  areas.reduce((earliest, area) => Math.min(earliest, area.expiresAt), Infinity),
);

/** Drops everything the moment it has served, so that no history builds up. */
export function forgetExpired({ getState, dispatch, now: clock }: Runtime): Effect {
  return () => {
    const { alerts, link, reports, session } = getState();
    const now = clock();
    if (selectNextExpiry(getState()) <= now) dispatch(areasExpired(now));
    // The server sends an area again if it was dropped by a wrong clock. The rest would be gone for good.
    if (link.isTimeInDoubt) return;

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
