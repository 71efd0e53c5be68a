import { MINUTE_MS, type Level } from '@cwm/core';
import { wordsOf } from '../../locales/i18n';
import type { LocalNotification, NotificationChannel, WatchdogId } from '../../services/types';
import type { Runtime } from '../runtime';
import { succeeds } from '../timing';
import { alertShownInFront, notificationWithdrawn } from './bannerSlice';

export const SILENCE_MS = 10 * MINUTE_MS;

export const channelOfLevel = (level: Level): NotificationChannel => `level${level}`;

export function showBanner({ getState, dispatch }: Runtime, notification: LocalNotification): void {
  if (getState().device.inFront) dispatch(alertShownInFront(notification));
}

/** Shows a notification, and saves after a sound so that a restart does not repeat it. False when it was not shown. */
export function notify(runtime: Runtime, notification: LocalNotification): Promise<boolean> {
  const show = (): Promise<void> => runtime.services.notifications.show(notification);
  const showAndSave = async (): Promise<boolean> => {
    const isShown = await succeeds(notification.id ? runtime.inOrder(notification.id, show) : show());
    if (isShown && (notification.delivery ?? 'sound') === 'sound') await runtime.save();
    return isShown;
  };
  if (notification.channel !== 'status') showBanner(runtime, notification);
  return runtime.track(showAndSave());
}

/** Takes back a notification that is no longer true. */
export function withdraw({ dispatch, services, inOrder, track }: Runtime, id: string): void {
  dispatch(notificationWithdrawn(id));
  void track(succeeds(inOrder(id, () => services.notifications.withdraw(id))));
}

interface Watchdog {
  set(afterMs: number): void;
  cancel(): void;
}

/** An app that the system has ended cannot say so. So the notice is handed to the system in advance. */
export function createWatchdog(
  { services: { notifications }, inOrder, track }: Runtime,
  id: WatchdogId,
): Watchdog {
  const call = (request: () => Promise<void>): void =>
    void track(succeeds(inOrder(`watchdog ${id}`, request)));
  // An earlier process may have left one.
  let mayBeSet = true;
  return {
    set(afterMs) {
      mayBeSet = true;
      const words = wordsOf(`watchdog.${id}`);
      call(() => notifications.setWatchdog(id, { channel: 'status', ...words }, afterMs));
    },
    cancel() {
      if (mayBeSet) call(() => notifications.cancelWatchdog(id));
      mayBeSet = false;
    },
  };
}
