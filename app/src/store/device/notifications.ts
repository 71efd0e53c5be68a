import { MINUTE_MS, type Delivery, type Level } from '@cwm/core';
import { wordsOf } from '../../locales/i18n';
import type { LocalNotification, NotificationChannel, WatchdogId } from '../../services/types';
import { watchdogNoticeId } from '../../services/watchdogNoticeId';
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
  /** Takes back the notice, if it has fallen due, and sets it anew. */
  set(afterMs: number): void;
  /** Sets it anew, and leaves what is on show under its id until then. */
  schedule(afterMs: number, delivery: Delivery): void;
  cancel(): void;
}

/** An app that the system has ended cannot say so. So the notice is handed to the system in advance. */
export function createWatchdog(runtime: Runtime, id: Exclude<WatchdogId, 'test'>): Watchdog {
  const { notifications } = runtime.services;
  const noticeId = watchdogNoticeId(id);
  // An earlier process may have left one.
  let mayBeSet = true;

  function call(request: () => Promise<void>): void {
    void runtime.track(succeeds(runtime.inOrder(noticeId, request)));
  }
  function schedule(afterMs: number, delivery: Delivery): void {
    mayBeSet = true;
    const words = wordsOf(`watchdog.${id}`);
    call(() => notifications.setWatchdog(id, { channel: 'status', delivery, ...words }, afterMs));
  }

  return {
    schedule,
    set(afterMs) {
      withdraw(runtime, noticeId);
      schedule(afterMs, 'sound');
    },
    cancel() {
      if (!mayBeSet) return;
      mayBeSet = false;
      call(() => notifications.cancelWatchdog(id));
      withdraw(runtime, noticeId);
    },
  };
}
