import { dueAlerts, isOwnWarning, recentAlerts, SECOND_MS, type Approach } from '@cwm/core';
import { describeApproach } from '../../locales/describe';
import { t } from '../../locales/i18n';
import type { LocalNotification } from '../../services/types';
import { selectAlertsActive } from '../account/selectors';
import { selectAreas } from '../areas/selectors';
import { changeWatcher } from '../changes';
import { selectIsTimeGuessed } from '../clock/clock';
import { notify } from '../device/notifications';
import { selectFix } from '../position/selectors';
import type { Effect, Runtime } from '../runtime';
import { hasElapsed } from '../timing';
import { alertsForgotten, alertsLogged } from './alertsSlice';

const RETRY_MS = 5 * SECOND_MS;
const MAX_LINES = 3;

function approachNotification(first: Approach, others: readonly Approach[]): LocalNotification {
  const lines = others.slice(0, MAX_LINES).map((other) => describeApproach(other));
  if (others.length > MAX_LINES) lines.push(t('alerts.more', { count: others.length - MAX_LINES }));
  return {
    channel: `level${first.area.level}`,
    title: describeApproach(first),
    body: [t(`levels.${first.area.level}`), ...lines].join('\n'),
    target: { areaId: first.area.id },
  };
}

/** An area counts as alerted when it shares a cell with one that was. */
function logTwins({ getState, dispatch }: Runtime): void {
  const { areas, alerts } = getState();
  for (const { id, cellId } of areas) {
    const at = alerts.log[id];
    if (at === undefined) continue;
    const areaIds = areas.flatMap((twin) =>
      twin.cellId === cellId && !(twin.id in alerts.log) ? twin.id : [],
    );
    if (areaIds.length > 0) dispatch(alertsLogged({ areaIds, at }));
  }
}

export function raiseApproachAlerts(runtime: Runtime): Effect {
  const { getState, dispatch, services } = runtime;
  const questionChanged = changeWatcher();
  let failedAt: number | null = null;

  return () => {
    const now = runtime.now();
    const isTimeGuessed = selectIsTimeGuessed(getState());
    const { log } = getState().alerts;
    const recent = recentAlerts(log, now, isTimeGuessed);
    if (recent !== log) dispatch(alertsForgotten(Object.keys(log).filter((id) => !(id in recent))));

    const { areas, alerts, settings, reports } = getState();
    const position = selectFix(getState(), 'alert');
    if (!selectAlertsActive(getState()) || !reports.isRecalled) return;
    if (!hasElapsed(RETRY_MS, failedAt, services.system.now())) return;
    if (!questionChanged(position, areas, settings, alerts.log, reports.own)) return;
    logTwins(runtime);
    if (!position) return;
    const [first, ...others] = dueAlerts({
      position,
      areas: selectAreas(getState()),
      rule: settings,
      log: getState().alerts.log,
      now,
      isTimeGuessed,
    }).filter(({ area }) => !isOwnWarning(area, reports.own));
    if (!first) return;

    const areaIds = [first, ...others].map(({ area }) => area.id);
    dispatch(alertsLogged({ areaIds, at: now }));
    void notify(runtime, approachNotification(first, others)).then((shown) => {
      if (shown) return;
      failedAt = services.system.now();
      dispatch(alertsForgotten(areaIds));
    });
  };
}
