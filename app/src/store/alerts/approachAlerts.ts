import {
  ALERT_REFRESH_MS,
  alertMemoryOf,
  decideAlert,
  hasElapsed,
  LEVELS,
  MINUTE_MS,
  NO_DECISION,
  recentAlerts,
  SECOND_MS,
  stayFactsOf,
  toldByOwnReports,
  type AlertMemory,
  type Situation,
  type SteadyTime,
} from '@cwm/core';
import { selectAlertsActive } from '../account/selectors';
import { selectAreas } from '../areas/selectors';
import { changeWatcher } from '../changes';
import { selectIsTimeGuessed } from '../clock/clock';
import { areasNamed } from '../device/bannerSlice';
import { channelOfLevel } from '../device/notifications';
import { selectCourse, selectFix } from '../position/selectors';
import { reportEvents } from '../reports/reportsSlice';
import type { Effect, Runtime } from '../runtime';
import type { State } from '../state';
import { alertEvents } from './alertsSlice';
import { selectCanNotify } from './selectors';
import { standingNotification } from './standingNotification';

const RETRY_MS = 5 * SECOND_MS;
// A resting phone checks the server at least this often.
const LONGEST_UNCHECKED_MS = 5 * MINUTE_MS;

/** A live link hears of each renewal, and without the server an area has to go on time. */
function uncheckedSince(state: State, now: number): number | null {
  const { link, region } = state;
  if (!selectAlertsActive(state) || link.status === 'live' || link.status === 'offline') return null;
  return Math.max(region.synced?.at ?? 0, now - LONGEST_UNCHECKED_MS);
}

function situationOf(state: State, now: number): Situation {
  const { motion, judged } = state.position;
  return {
    // Indoors, fixes can be too poor for half the night, and a sleeper must still hear of a fight.
    position: state.alerts.rest ? judged.lastGood : selectFix(state, 'alert'),
    courseDeg: selectCourse(state),
    stay: motion && stayFactsOf(motion),
    areas: selectAlertsActive(state) ? selectAreas(state) : [],
    uncheckedSince: uncheckedSince(state, now),
    mutedIds: state.reports.mutedIds,
    toldByOwnReports: toldByOwnReports(state.reports.own, state.areas),
    rule: state.settings,
    audibleLevels: LEVELS.filter((level) => selectCanNotify(state, [channelOfLevel(level)])),
    now,
    isTimeGuessed: selectIsTimeGuessed(state),
  };
}

const isSameMemory = (a: AlertMemory, b: AlertMemory): boolean =>
  JSON.stringify(alertMemoryOf(a)) === JSON.stringify(alertMemoryOf(b));

/** Decides on every change of the position, the areas or the settings, and as the notification's words age. */
export function raiseApproachAlerts(runtime: Runtime): Effect {
  const { getState, dispatch, services, steadyNow } = runtime;
  const post = standingNotification(runtime);
  const hasChanged = changeWatcher();
  const startedAt = steadyNow();
  let last = NO_DECISION;
  let soundedAt: SteadyTime | null = null;
  let failedAt: SteadyTime | null = null;

  return () => {
    const state = getState();
    const { alerts, areas, device, position, reports, settings } = state;
    // A process that has just started has not lost the position. It is about to be handed one.
    const awaitsFix = position.held.length === 0 && !hasElapsed(ALERT_REFRESH_MS, startedAt, steadyNow());
    if (awaitsFix || !reports.isRecalled || !hasElapsed(RETRY_MS, failedAt, steadyNow())) return;

    const now = runtime.now();
    const isRowOver = recentAlerts(alerts.log, now, selectIsTimeGuessed(state)) !== alerts.log;
    const wordsAge = last.shown.length > 0 && Math.floor(now / ALERT_REFRESH_MS);
    const inputs = [position.judged, areas, settings, reports.own, device.access, selectAlertsActive(state)];
    const isSoundPlaying = !hasElapsed(
      services.notifications.rewriteStopsSoundMs ?? 0,
      soundedAt,
      steadyNow(),
    );
    if (!hasChanged(...inputs, failedAt, wordsAge, soundedAt, isSoundPlaying) && !isRowOver) return;

    const situation = situationOf(state, now);
    const before = last;
    const decision = decideAlert(alertMemoryOf(alerts), before, situation);
    last = decision;
    if (!isSameMemory(decision.memory, alerts)) dispatch(alertEvents.alertsDecided(decision.memory));
    if (decision.mutedIds.join() !== reports.mutedIds.join())
      dispatch(reportEvents.soundsMuted(decision.mutedIds));
    if (decision.sounding.length > 0) soundedAt = steadyNow();
    else if (isSoundPlaying && decision.shown.length > 0) return;
    void post(decision, situation).then((isPosted) => {
      if (isPosted) return;
      failedAt = steadyNow();
      // Nobody was told, so it is all decided again.
      last = before;
      dispatch(alertEvents.alertsDecided(alertMemoryOf(alerts)));
      dispatch(reportEvents.soundsMuted(reports.mutedIds));
    });
    dispatch(areasNamed(decision.shown.map(({ area }) => area.id)));
  };
}
