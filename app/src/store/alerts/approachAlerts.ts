import {
  ALERT_REFRESH_MS,
  decideAlert,
  hasElapsed,
  LEVELS,
  recentAlerts,
  SECOND_MS,
  sharedAmongTwins,
  type AlertMemory,
  type Rest,
  type Situation,
} from '@cwm/core';
import { selectAlertsActive } from '../account/selectors';
import { selectAreas } from '../areas/selectors';
import { changeWatcher } from '../changes';
import { selectIsTimeGuessed } from '../clock/clock';
import { channelOfLevel } from '../device/notifications';
import { selectCourse, selectFix, selectIsResting } from '../position/selectors';
import type { Effect, Runtime } from '../runtime';
import type { State } from '../state';
import { alertEvents } from './alertsSlice';
import { selectCanNotify } from './selectors';
import { standingNotification } from './standingNotification';

const RETRY_MS = 5 * SECOND_MS;

function situationOf(state: State, now: number): Situation {
  return {
    position: selectFix(state, 'alert'),
    courseDeg: selectCourse(state),
    isResting: selectIsResting(state),
    areas: selectAlertsActive(state) ? selectAreas(state) : [],
    ownReports: state.reports.own,
    rule: state.settings,
    audibleLevels: LEVELS.filter((level) => selectCanNotify(state, [channelOfLevel(level)])),
    now,
    isTimeGuessed: selectIsTimeGuessed(state),
  };
}

const isSameMemory = (a: AlertMemory, b: AlertMemory): boolean =>
  JSON.stringify([a.log, a.levels, a.shownIds]) === JSON.stringify([b.log, b.levels, b.shownIds]);

/** Decides on every change of the position, the areas or the settings, and as the notification's words age. */
export function raiseApproachAlerts(runtime: Runtime): Effect {
  const { getState, dispatch, services } = runtime;
  const post = standingNotification(runtime);
  const hasChanged = changeWatcher();
  const startedAt = services.system.now();
  let rest: Rest | null = null;
  let failedAt: number | null = null;

  return () => {
    const state = getState();
    const { alerts, areas, device, position, reports, settings } = state;
    const phoneNow = services.system.now();
    // A process that has just started has not lost the position. It is about to be handed one.
    const awaitsFix = position.held.length === 0 && !hasElapsed(ALERT_REFRESH_MS, startedAt, phoneNow);
    if (awaitsFix || !reports.isRecalled || !hasElapsed(RETRY_MS, failedAt, phoneNow)) return;

    const now = runtime.now();
    const isRowOver = recentAlerts(alerts.log, now, selectIsTimeGuessed(state)) !== alerts.log;
    const wordsAge = alerts.shownIds.length > 0 && Math.floor(now / ALERT_REFRESH_MS);
    const inputs = [position.judged, areas, settings, reports.own, device.access, selectAlertsActive(state)];
    if (!hasChanged(...inputs, failedAt, wordsAge) && !isRowOver) return;

    const situation = situationOf(state, now);
    const hasTwins = selectAreas(state).length < areas.length;
    const restBefore = rest;
    const decision = decideAlert(hasTwins ? sharedAmongTwins(alerts, areas) : alerts, rest, situation);
    rest = decision.rest;
    if (!isSameMemory(decision.memory, alerts)) dispatch(alertEvents.alertsDecided(decision.memory));
    void post(decision, situation).then((isPosted) => {
      if (isPosted) return;
      failedAt = services.system.now();
      rest = restBefore;
      dispatch(alertEvents.alertsUnheard(decision.sounding.map(({ id }) => id)));
    });
  };
}
