// The one notification that says "Approach alerts are not working" or "Warning areas are out of date".
import { hasElapsed, HOUR_MS, MINUTE_MS, SECOND_MS, type Delivery, type SteadyTime } from '@cwm/core';
import { wordsOf } from '../../locales/i18n';
import { watchdogNoticeId } from '../../services/watchdogNoticeId';
import { selectAlertsActive } from '../account/selectors';
import { changeWatcher, riseWatcher } from '../changes';
import { createWatchdog, notify, SILENCE_MS, withdraw } from '../device/notifications';
import { selectLocationProblem } from '../device/selectors';
import { selectFix } from '../position/selectors';
import type { Effect, Runtime } from '../runtime';
import type { State } from '../state';
import { selectCanNotify } from './selectors';
import { statusEvents } from './statusSlice';

const ID = watchdogNoticeId('alerts');
const SOUND_EVERY_MS = 12 * HOUR_MS;
const POSTPONE_EVERY_MS = MINUTE_MS;

function hasSoundedLately({ alertStatus: { soundAt } }: State, now: number): boolean {
  return soundAt !== null && soundAt <= now && now - soundAt < SOUND_EVERY_MS;
}

/** When "not working" falls due. Null leaves the time that an earlier process gave the system. */
function nextDueAt(state: State, dueAt: number | null, now: number, steadyNow: SteadyTime): number | null {
  if (dueAt === null && state.device.inFront) return now + SILENCE_MS;
  if (selectLocationProblem(state)) return dueAt;
  const isLocated = !hasElapsed(MINUTE_MS, selectFix(state, 'alert')?.takenAt ?? null, steadyNow);
  return isLocated && hasElapsed(POSTPONE_EVERY_MS, dueAt, now + SILENCE_MS) ? now + SILENCE_MS : dueAt;
}

/** Alerts carry a rest through a restart. It does not hold once poor fixes have ruled its place out. */
const selectRestGoesOn = ({ alerts, position }: State): boolean =>
  alerts.rest !== null && (position.motion === null || position.judged.lastGood !== null);

/**
 * The app posts "out of date" itself. "Not working" is left with the system, and postponed for as long as usable
 * fixes come. Between them they sound once in 12 hours at most, and never during a rest.
 */
export function keepStatusNotice(runtime: Runtime): Effect {
  const { getState, dispatch, steadyNow } = runtime;
  const watchdog = createWatchdog(runtime, 'alerts');
  const [isSwitchedOff, hasJustLostLocation, hasPlanChanged] = [
    riseWatcher(),
    riseWatcher(),
    changeWatcher(),
  ];
  let dueAt: number | null = null;
  let wasOutdated = getState().alertStatus.isOutdated;
  // As of the last fix, since a sleeper whose fixes stop is still asleep.
  let isResting = selectRestGoesOn(getState());

  const isNoticeScheduled = (now: number): boolean => dueAt !== null && dueAt > now;
  const maySound = (now: number): boolean =>
    !isResting && !hasSoundedLately(getState(), now) && selectCanNotify(getState(), ['status']);

  function post(words: 'alerts.outdated' | 'watchdog.alerts', delivery: Delivery): void {
    void notify(runtime, { id: ID, channel: 'status', delivery, ...wordsOf(words) });
  }

  function tellOfOutage(now: number, isPositionBack: boolean): void {
    const { isOutdated } = getState().alertStatus;
    if (!isOutdated) {
      if (wasOutdated && !isNoticeScheduled(now)) post('watchdog.alerts', 'silent');
    } else if (maySound(now)) {
      dispatch(statusEvents.soundPlanned(now));
      post('alerts.outdated', 'sound');
    } else if (!wasOutdated) {
      post('alerts.outdated', 'silent');
    } else if (isPositionBack) {
      post('alerts.outdated', 'refresh');
    }
    wasOutdated = isOutdated;
  }

  function scheduleNotWorkingNotice(now: number): void {
    const sounds = maySound(now);
    if (!hasPlanChanged(dueAt, sounds, wasOutdated) || dueAt === null || dueAt <= now) return;
    if (!wasOutdated) withdraw(runtime, ID);
    watchdog.schedule(dueAt - now, sounds ? 'sound' : 'silent');
    dispatch(sounds ? statusEvents.soundPlanned(dueAt) : statusEvents.soundCalledOff(now));
  }

  return () => {
    const state = getState();
    const now = runtime.now();
    if (isSwitchedOff(!selectAlertsActive(state))) {
      [dueAt, wasOutdated] = [null, false];
      hasPlanChanged(dueAt);
      watchdog.cancel();
      dispatch(statusEvents.soundCalledOff(now));
    }
    if (!selectAlertsActive(state)) return;

    if (selectFix(state, 'any')) isResting = selectRestGoesOn(state);
    const wasNoticeScheduled = isNoticeScheduled(now);
    dueAt = nextDueAt(state, dueAt, now, steadyNow());
    // The open app has a notice of its own. In a pocket, a known cause need not wait for the silence.
    if (
      hasJustLostLocation(selectLocationProblem(state) !== null) &&
      !state.device.inFront &&
      wasNoticeScheduled
    )
      dueAt = now + SECOND_MS;
    tellOfOutage(now, !wasNoticeScheduled && isNoticeScheduled(now));
    scheduleNotWorkingNotice(now);
  };
}
