import { hasElapsed, MINUTE_MS, SECOND_MS, type SteadyTime } from '@cwm/core';
import { wordsOf } from '../../locales/i18n';
import type { LocationTaskOptions } from '../../services/types';
import { changeWatcher } from '../changes';
import { taskFailed, taskObeyed } from '../device/deviceSlice';
import { selectCanLocate } from '../device/selectors';
import type { Effect, Need, Runtime } from '../runtime';
import { succeeds } from '../timing';

const CHECK_EVERY_MS = 10 * SECOND_MS;
// Telling the task restarts it, which an app that is started anew for each fix must not do each time.
const SETTLED_AFTER_MS = MINUTE_MS;

/** What the rest of the app asks of the location task just now. */
export interface TaskNeeds {
  /** For alerts, for a share, or to get a Stop to the server. */
  readonly isWanted: boolean;
  readonly isForAlerts: boolean;
  readonly isForSharing: boolean;
  readonly needsFewFixes: boolean;
}

/** The notice cannot be changed from a pocket, so its words stay true when the share ends there. */
function noticeOf({ isForAlerts, isForSharing }: TaskNeeds): LocationTaskOptions['notice'] {
  if (isForSharing) return wordsOf(isForAlerts ? 'task.both' : 'task.sharing');
  return wordsOf(isForAlerts ? 'task.alerts' : 'contacts.stopWaiting');
}

function paceOf({ isForSharing, needsFewFixes }: TaskNeeds): LocationTaskOptions['pace'] {
  if (isForSharing) return 'sharing';
  return needsFewFixes ? 'resting' : 'walking';
}

/** Keeps the one location task running exactly while alerts or a share need it, and no faster than they do. */
export function runLocationTask(
  { getState, dispatch, services, steadyNow, inOrder, track }: Runtime,
  selectNeeds: Need<TaskNeeds>,
): Effect {
  const task = services.locationTask;
  const noticeChanged = changeWatcher();
  // Null when it was an earlier process that gave it.
  let lastCommand: LocationTaskOptions['pace'] | 'stop' | null = null;
  let checkedAt: SteadyTime | null = null;
  const startedAt = steadyNow();

  // One call at a time, so that a quick off and on cannot end with the task stopped.
  const enqueue = (call: () => Promise<void>): void => {
    checkedAt = steadyNow();
    void track(
      succeeds(inOrder('location task', call)).then((obeyed) =>
        dispatch(obeyed ? taskObeyed() : taskFailed()),
      ),
    );
  };

  return () => {
    const state = getState();
    const needs = selectNeeds(state);
    const { inFront, taskStopped, access } = state.device;
    const isCheckDue = hasElapsed(CHECK_EVERY_MS, checkedAt, steadyNow());
    if (!needs.isWanted) {
      if (lastCommand !== 'stop' || (taskStopped && isCheckDue)) enqueue(() => task.stop());
      lastCommand = 'stop';
      return;
    }
    // The task may have died in a pocket or without location access, so it is also started when those change.
    const isNoticeNew = noticeChanged(inFront, selectCanLocate(state), needs.isForAlerts, needs.isForSharing);
    if (!selectCanLocate(state)) return;
    const pace = paceOf(needs);
    const start = (): Promise<void> => task.start({ pace, notice: inFront ? noticeOf(needs) : null });

    if (inFront) {
      if (lastCommand !== pace || isNoticeNew) enqueue(start);
      else if (isCheckDue)
        enqueue(async () => (taskStopped || !(await task.isRunning()) ? start() : undefined));
      lastCommand = pace;
      return;
    }
    // Android forgets the service of a task that is changed from a pocket, and after a restart of the app would
    // leave its notice up for good. So a task that will end there, with its share, stays as it is.
    if (!needs.isForAlerts) return;
    const isSettled = lastCommand !== null || hasElapsed(SETTLED_AFTER_MS, startedAt, steadyNow());
    // From a pocket only a running task is changed: one started there would lack its service.
    if (lastCommand === pace || !isSettled || taskStopped || access?.background !== 'granted') return;
    enqueue(async () => ((await task.isRunning()) ? start() : undefined));
    lastCommand = pace;
  };
}
