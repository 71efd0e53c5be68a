import {
  decideAlert,
  isInside,
  recentAlerts,
  SECOND_MS,
  sharedAmongTwins,
  type AlertDecision,
  type AlertMemory,
  type Rest,
  type Situation,
} from '@cwm/core';
import type { Delivery } from '../../services/types';
import { selectAlertsActive } from '../account/selectors';
import { selectAreas } from '../areas/selectors';
import { changeWatcher } from '../changes';
import { selectIsTimeGuessed } from '../clock/clock';
import { notify, withdraw } from '../device/notifications';
import { selectCourse, selectFix, selectIsResting } from '../position/selectors';
import type { Effect, Runtime } from '../runtime';
import type { State } from '../state';
import { hasElapsed } from '../timing';
import { alertNotificationOf } from './alertNotification';
import { alertEvents } from './alertsSlice';

const RETRY_MS = 5 * SECOND_MS;
// Distances and ages change all the time. They are rewritten this often at most.
const REFRESH_MS = 10 * SECOND_MS;

function situationOf(state: State, now: number): Situation {
  const isActive = selectAlertsActive(state);
  return {
    position: selectFix(state, 'alert'),
    courseDeg: selectCourse(state),
    isResting: selectIsResting(state),
    areas: isActive ? selectAreas(state) : [],
    ownReports: state.reports.own,
    rule: state.settings,
    now,
    isTimeGuessed: selectIsTimeGuessed(state),
  };
}

const isSameMemory = (a: AlertMemory, b: AlertMemory): boolean =>
  JSON.stringify([a.log, a.levels, a.shownIds]) === JSON.stringify([b.log, b.levels, b.shownIds]);

/** A change of this is news, which brings back even a notification that the user has swiped away. */
const gistOf = ({ shown }: AlertDecision): string =>
  shown
    .map(({ area, approach }) => [area.cellId, area.level, area.category, approach && isInside(approach)])
    .sort()
    .join();

/** Keeps the one notification true: raises it, rewrites it and takes it back. */
export function raiseApproachAlerts(runtime: Runtime): Effect {
  const { getState, dispatch, services } = runtime;
  const hasChanged = changeWatcher();
  let rest: Rest | null = null;
  let failedAt: number | null = null;
  // What an earlier process left on show is not known. A gist of '' means that nothing is.
  let posted: { gist: string | null; text: string; at: number } = {
    gist: null,
    text: '',
    at: services.system.now(),
  };

  const deliveryOf = (
    decision: AlertDecision,
    text: string,
    shownBefore: readonly string[],
  ): Delivery | null => {
    if (decision.sounding.length > 0) return 'sound';
    const isNews =
      posted.gist === null
        ? decision.memory.shownIds.some((id) => !shownBefore.includes(id))
        : posted.gist !== gistOf(decision);
    if (isNews) return 'silent';
    // A process that has just started may not have been handed its fix yet.
    const isFirst = posted.gist === null && decision.shown.some(({ approach }) => approach);
    return text !== posted.text && (isFirst || hasElapsed(REFRESH_MS, posted.at, services.system.now()))
      ? 'refresh'
      : null;
  };

  return () => {
    const state = getState();
    const { alerts, areas, position, reports, settings } = state;
    const now = runtime.now();
    if (!reports.isRecalled || !hasElapsed(RETRY_MS, failedAt, services.system.now())) return;
    const isTimeGuessed = selectIsTimeGuessed(state);
    const inputs = [position.judged, areas, settings, reports.own, selectAlertsActive(state), isTimeGuessed];
    const isRowOver = recentAlerts(alerts.log, now, isTimeGuessed) !== alerts.log;
    if (
      !hasChanged(...inputs, failedAt, alerts.shownIds.length && Math.floor(now / REFRESH_MS)) &&
      !isRowOver
    )
      return;

    const situation = situationOf(state, now);
    const hasTwins = selectAreas(state).length < areas.length;
    const restBefore = rest;
    const decision = decideAlert(hasTwins ? sharedAmongTwins(alerts, areas) : alerts, rest, situation);
    rest = decision.rest;
    if (!isSameMemory(decision.memory, alerts)) dispatch(alertEvents.alertsDecided(decision.memory));

    const notification = alertNotificationOf(decision.shown, situation);
    if (!notification) {
      if (posted.gist !== '') withdraw(runtime, 'approach');
      posted = { gist: '', text: '', at: services.system.now() };
      return;
    }
    const text = notification.title + notification.body;
    const delivery = deliveryOf(decision, text, alerts.shownIds);
    if (!delivery) return;
    posted = { gist: gistOf(decision), text, at: services.system.now() };
    void notify(runtime, { ...notification, id: 'approach', delivery }).then((isShown) => {
      if (isShown) return;
      failedAt = services.system.now();
      posted = { ...posted, gist: 'failed' };
      rest = restBefore;
      dispatch(alertEvents.alertsUnheard(decision.sounding.map(({ id }) => id)));
    });
  };
}
