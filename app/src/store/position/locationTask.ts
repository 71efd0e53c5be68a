import { SECOND_MS } from '@cwm/core';
import { t } from '../../locales/i18n';
import type { LocationTaskOptions } from '../../services/types';
import { selectAlertsActive } from '../account/selectors';
import { selectIsSharing } from '../contacts/selectors';
import { taskFailed, taskObeyed } from '../device/deviceSlice';
import { selectCanLocate } from '../device/selectors';
import { selectNeedsBackground } from '../needs';
import type { Effect, Runtime } from '../runtime';
import type { State } from '../state';
import { createQueue, hasElapsed } from '../timing';

const CHECK_EVERY_MS = 10 * SECOND_MS;

/** The task cannot be changed from a pocket, so the notice for `both` stays true when the share ends there. */
type Purpose = 'alerts' | 'sharing' | 'both';

function purposeOf(state: State): Purpose {
  if (!selectIsSharing(state)) return 'alerts';
  return selectAlertsActive(state) ? 'both' : 'sharing';
}

function optionsFor(purpose: Purpose): LocationTaskOptions {
  return {
    accuracy: purpose === 'alerts' ? 'balanced' : 'high',
    notice: { title: t(`task.${purpose}.title`), body: t(`task.${purpose}.body`) },
  };
}

/** Keeps the one location task running exactly while alerts or a share need it. */
export function runLocationTask(runtime: Runtime): Effect {
  const { getState, dispatch, services } = runtime;
  const task = services.locationTask;
  // What the task was last told. Null when it has to be told again.
  let told: Purpose | 'stop' | null = null;
  let checkedAt: number | null = null;
  const inOrder = createQueue();

  // One call at a time, so that a quick off and on cannot end with the task stopped.
  const enqueue = (call: () => Promise<void>): void => {
    checkedAt = services.system.now();
    void runtime.track(
      inOrder(call).then(
        () => void dispatch(taskObeyed()),
        () => void dispatch(taskFailed()),
      ),
    );
  };

  return () => {
    const state = getState();
    const isCheckDue = hasElapsed(CHECK_EVERY_MS, checkedAt, services.system.now());
    if (!selectNeedsBackground(state)) {
      if (told !== 'stop' || (state.device.taskStopped && isCheckDue)) enqueue(() => task.stop());
      told = 'stop';
    } else if (!state.device.inFront || !selectCanLocate(state)) {
      // It cannot be started now, and may die meanwhile, so it is set right at the next chance.
      told = null;
    } else {
      const purpose = purposeOf(state);
      const start = (): Promise<void> => task.start(optionsFor(purpose));
      if (told !== purpose) enqueue(start);
      else if (isCheckDue)
        enqueue(async () => (state.device.taskStopped || !(await task.isRunning()) ? start() : undefined));
      told = purpose;
    }
  };
}
