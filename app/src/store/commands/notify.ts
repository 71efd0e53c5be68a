import type { LocalNotification } from '../../services/types';
import type { Runtime } from '../runtime';

/** Shows a notification, then saves, so that a restart does not repeat it. False when it was not shown. */
export function notify(runtime: Runtime, notification: LocalNotification): Promise<boolean> {
  const showAndSave = async (): Promise<boolean> => {
    const [shown] = await Promise.allSettled([runtime.services.notifications.show(notification)]);
    if (shown.status === 'fulfilled') await runtime.save();
    return shown.status === 'fulfilled';
  };
  return runtime.track(showAndSave());
}
