import { ALERT_FIX, dueAlerts, fixFault, SECOND_MS, type CellId } from '@cwm/core';
import { approachNotification } from '../../locales/describe';
import { changeWatcher } from '../changeWatcher';
import { notify } from '../commands/notify';
import type { Effect, Runtime } from '../runtime';
import { isSameReport } from '../slices/reports';
import { selectAlertsActive, selectAreas } from '../selectors';
import { alertsForgotten, alertsLogged } from '../slices/alerts';
import { hasElapsed } from '../timing';

const RETRY_MS = 5 * SECOND_MS;

/** An area counts as alerted when it is the user's own report, or shares a cell with one that was. */
function logQuietAreas({ getState, dispatch }: Runtime): void {
  const { areas, alerts, session } = getState();
  const quietSince = new Map<CellId, number>();
  for (const { id, cellId } of areas) {
    const alertedAt = alerts.log[id];
    if (alertedAt !== undefined) quietSince.set(cellId, alertedAt);
  }
  const own = session.sendingReport ? null : session.muted;
  // Any other update of that cell is a neighbour's report, which the user's may never have joined.
  if (
    own &&
    areas.some(({ cellId, updatedAt }) => cellId === own.cellId && isSameReport(updatedAt, own.since))
  )
    quietSince.set(own.cellId, own.since);
  for (const { id, cellId } of areas) {
    const at = quietSince.get(cellId);
    if (at !== undefined && alerts.log[id] === undefined) dispatch(alertsLogged({ areaIds: [id], at }));
  }
}

export function raiseApproachAlerts(runtime: Runtime): Effect {
  const { getState, dispatch, services } = runtime;
  const quietAreasChanged = changeWatcher();
  const questionChanged = changeWatcher();
  let failedAt: number | null = null;

  return () => {
    if (!selectAlertsActive(getState()) || !hasElapsed(RETRY_MS, failedAt, services.system.now())) return;
    const { areas, alerts, session } = getState();
    if (quietAreasChanged(areas, alerts.log, session)) logQuietAreas(runtime);

    const state = getState();
    if (
      !questionChanged(
        state.position.forAlerts,
        areas,
        state.settings,
        state.alerts.log,
        session,
        state.entitlement.status,
      )
    )
      return;
    const position = state.position.forAlerts;
    if (!position || fixFault(position, ALERT_FIX, services.system.now())) return;
    const now = runtime.now();
    const reportingCellId = session.sendingReport ? session.muted?.cellId : undefined;
    const [first, ...others] = dueAlerts({
      position,
      areas: selectAreas(state),
      rule: state.settings,
      log: state.alerts.log,
      now,
    })
      // A row that looks old is still there only while the time is in doubt.
      .filter(({ area }) => area.cellId !== reportingCellId && state.alerts.log[area.id] === undefined);
    if (!first) return;

    const cellIds = new Set([first, ...others].map(({ area }) => area.cellId));
    const areaIds = areas.filter((area) => cellIds.has(area.cellId)).map((area) => area.id);
    dispatch(alertsLogged({ areaIds, at: now }));
    void notify(runtime, approachNotification(first, others)).then((shown) => {
      if (shown) return;
      failedAt = services.system.now();
      dispatch(alertsForgotten(areaIds));
    });
  };
}
