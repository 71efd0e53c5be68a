import { ALERT_FIX, dueAlerts, fixFault, SECOND_MS, type CellId } from '@cwm/core';
import { approachNotification } from '../../locales/describe';
import { notify } from '../commands/notify';
import type { State } from '../createStore';
import type { Effect, Runtime } from '../runtime';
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
  if (session.muted && !session.sendingReport) quietSince.set(session.muted.cellId, session.muted.since);
  for (const { id, cellId } of areas) {
    const at = quietSince.get(cellId);
    if (at !== undefined && alerts.log[id] === undefined) dispatch(alertsLogged({ areaIds: [id], at }));
  }
}

const inputsOf = (state: State): unknown[] => [
  state.position.forAlerts,
  state.areas,
  state.settings,
  state.alerts.log,
  state.session,
  state.entitlement.status,
];

export function raiseApproachAlerts(runtime: Runtime): Effect {
  const { getState, dispatch, services } = runtime;
  let decidedOn: unknown[] = [];
  let failedAt: number | null = null;

  return () => {
    if (!selectAlertsActive(getState()) || !hasElapsed(RETRY_MS, failedAt, services.system.now())) return;
    const inputs = inputsOf(getState());
    if (inputs.every((input, index) => input === decidedOn[index])) return;
    decidedOn = inputs;

    logQuietAreas(runtime);
    const state = getState();
    const position = state.position.forAlerts;
    if (!position || fixFault(position, ALERT_FIX, services.system.now())) return;
    const now = runtime.now();
    const [first, ...others] = dueAlerts({
      position,
      areas: selectAreas(state),
      rule: state.settings,
      log: state.alerts.log,
      now,
    }).filter(({ area }) => area.cellId !== state.session.muted?.cellId);
    if (!first) return;

    const cellIds = new Set([first, ...others].map(({ area }) => area.cellId));
    const areaIds = state.areas.filter((area) => cellIds.has(area.cellId)).map((area) => area.id);
    dispatch(alertsLogged({ areaIds, at: now }));
    void notify(runtime, approachNotification(first, others)).then((shown) => {
      if (shown) return;
      failedAt = services.system.now();
      dispatch(alertsForgotten(areaIds));
    });
  };
}
