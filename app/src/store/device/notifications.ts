import { MINUTE_MS } from '@cwm/core';
import { t } from '../../locales/i18n';
import type { LocalNotification, WatchdogId } from '../../services/types';
import type { Runtime } from '../runtime';
import { createQueue, succeeds } from '../timing';

export const SILENCE_MS = 10 * MINUTE_MS;

/** Shows a notification, then saves, so that a restart does not repeat it. False when it was not shown. */
export function notify(runtime: Runtime, notification: LocalNotification): Promise<boolean> {
  const showAndSave = async (): Promise<boolean> => {
    const shown = await succeeds(runtime.services.notifications.show(notification));
    if (shown) await runtime.save();
    return shown;
  };
  return runtime.track(showAndSave());
}

interface Watchdog {
  set(afterMs: number): void;
  cancel(): void;
}

/** An app that the system has ended cannot say so. So the notice is handed to the system in advance. */
export function createWatchdog({ services: { notifications }, track }: Runtime, id: WatchdogId): Watchdog {
  const inOrder = createQueue();
  const call = (request: () => Promise<void>): void => void track(Promise.allSettled([inOrder(request)]));
  // An earlier process may have left one.
  let mayBeSet = true;
  return {
    set(afterMs) {
      mayBeSet = true;
      const words = { title: t(`watchdog.${id}.title`), body: t(`watchdog.${id}.body`) };
      call(() => notifications.setWatchdog(id, { channel: 'status', ...words }, afterMs));
    },
    cancel() {
      if (mayBeSet) call(() => notifications.cancelWatchdog(id));
      mayBeSet = false;
    },
  };
}
