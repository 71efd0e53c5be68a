// A test alert that the system sounds later, so that it can be heard with the phone locked.
import { hasElapsed, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { t, wordsOf } from '../../locales/i18n';
import type { LocalNotification } from '../../services/types';
import { selectCanNotify } from '../alerts/selectors';
import { readAccess } from '../device/access';
import { channelOfLevel, showBanner } from '../device/notifications';
import { toastShown } from '../device/screenSlice';
import type { Effect, Runtime } from '../runtime';
import type { State } from '../state';
import { succeeds } from '../timing';
import { checkupEvents } from './checkupSlice';

const DELAY_MS = MINUTE_MS;
// An app that was suspended meanwhile must not show the banner long after the sound.
const BANNER_WITHIN_MS = 3 * SECOND_MS;

function testAlertOf({ settings }: State): LocalNotification {
  return { channel: channelOfLevel(settings.minLevel), ...wordsOf('alerts.test') };
}

export async function scheduleTestAlert(runtime: Runtime): Promise<void> {
  const { getState, dispatch, services } = runtime;
  await readAccess(runtime);
  const alert = testAlertOf(getState());
  const isScheduled =
    selectCanNotify(getState(), [alert.channel]) &&
    (await succeeds(services.notifications.setWatchdog('test', alert, DELAY_MS)));
  if (isScheduled) dispatch(checkupEvents.testAlertScheduled(runtime.now() + DELAY_MS));
  else dispatch(toastShown(t('alerts.test.failed')));
}

export async function cancelTestAlert({ dispatch, services }: Runtime): Promise<void> {
  if (await succeeds(services.notifications.cancelWatchdog('test'))) dispatch(checkupEvents.testAlertEnded());
}

/** Ends the countdown. An open app shows its banner too, as it does for a real alert. */
export function endTestAlert(runtime: Runtime): Effect {
  return () => {
    const dueAt = runtime.getState().checkup.testAlertDueAt;
    if (dueAt === null || runtime.now() < dueAt) return;
    runtime.dispatch(checkupEvents.testAlertEnded());
    if (!hasElapsed(BANNER_WITHIN_MS, dueAt, runtime.now()))
      showBanner(runtime, testAlertOf(runtime.getState()));
  };
}
