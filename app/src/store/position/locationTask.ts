import { hasElapsed, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { wordsOf } from '../../locales/i18n';
import type { LocationTaskOptions } from '../../services/types';
import { selectAlertsActive } from '../account/selectors';
import { changeWatcher } from '../changes';
import { selectIsSharing } from '../contacts/selectors';
import { taskFailed, taskObeyed } from '../device/deviceSlice';
import { selectCanLocate } from '../device/selectors';
import { selectNeedsBackground, selectNeedsFewFixes } from '../needs';
import type { Effect, Runtime } from '../runtime';
import type { State } from '../state';
import { succeeds } from '../timing';

const CHECK_EVERY_MS = 10 * SECOND_MS;
// Telling the task restarts it, which an app that is started anew for each fix must not do each time.
const SETTLED_AFTER_MS = MINUTE_MS;

/** The notice cannot be changed from a pocket, so its words stay true when the share ends there. */
function noticeOf(state: State): LocationTaskOptions['notice'] {
  if (!state.device.inFront) return null;
  if (!selectIsSharing(state) && !selectAlertsActive(state)) return wordsOf('contacts.stopWaiting');
  const ifSharing = selectAlertsActive(state) ? 'both' : 'sharing';
  const purpose = selectIsSharing(state) ? ifSharing : 'alerts';
  return wordsOf(`task.${purpose}`);
}

function paceOf(state: State): LocationTaskOptions['pace'] {
  if (selectIsSharing(state)) return 'sharing';
  return selectNeedsFewFixes(state) ? 'resting' : 'walking';
}

/** Keeps the one location task running exactly while alerts or a share need it, and no faster than they do. */
export function runLocationTask({ getState, dispatch, services, inOrder, track }: Runtime): Effect {
  const task = services.locationTask;
  const noticeChanged = changeWatcher();
  // What the task was last told. Null when an earlier process told it.
  let told: LocationTaskOptions['pace'] | 'stop' | null = null;
  let checkedAt: number | null = null;
  const startedAt = services.system.now();

  // One call at a time, so that a quick off and on cannot end with the task stopped.
  const enqueue = (call: () => Promise<void>): void => {
    checkedAt = services.system.now();
    void track(
      succeeds(inOrder('location task', call)).then((obeyed) =>
        dispatch(obeyed ? taskObeyed() : taskFailed()),
      ),
    );
  };

  return () => {
    const state = getState();
    const { inFront, taskStopped, access } = state.device;
    const isCheckDue = hasElapsed(CHECK_EVERY_MS, checkedAt, services.system.now());
    if (!selectNeedsBackground(state)) {
      if (told !== 'stop' || (taskStopped && isCheckDue)) enqueue(() => task.stop());
      told = 'stop';
      return;
    }
    // It may have died while it could not be started, so it is set right at the next chance.
    const isNoticeNew = noticeChanged(
      inFront,
      selectCanLocate(state),
      selectAlertsActive(state),
      selectIsSharing(state),
    );
    if (!selectCanLocate(state)) return;
    const pace = paceOf(state);
    const start = (): Promise<void> => task.start({ pace, notice: noticeOf(state) });

    if (inFront) {
      if (told !== pace || isNoticeNew) enqueue(start);
      else if (isCheckDue)
        enqueue(async () => (taskStopped || !(await task.isRunning()) ? start() : undefined));
      told = pace;
      return;
    }
    // Android forgets the service of a task that is changed from a pocket, and after a restart of the app would
    // leave its notice up for good. So a task that will end there, with its share, stays as it is.
    if (!selectAlertsActive(state)) return;
    const isSettled = told !== null || hasElapsed(SETTLED_AFTER_MS, startedAt, services.system.now());
    // From a pocket only a running task is changed: one started there would lack its service.
    if (told === pace || !isSettled || taskStopped || access?.background !== 'granted') return;
    enqueue(async () => ((await task.isRunning()) ? start() : undefined));
    told = pace;
  };
}
