import type { NotificationService, NotificationTarget } from './types';

const shown = new Set<Notification>();
const tapListeners = new Set<(target: NotificationTarget) => void>();
let watchdog: ReturnType<typeof setTimeout> | undefined;

export const notifications: NotificationService = {
  getPermission: async () =>
    Notification.permission === 'default' ? 'undetermined' : Notification.permission,
  async requestPermission() {
    await Notification.requestPermission();
  },
  async show({ title, body, target }) {
    const notification = new Notification(title, { body });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      if (target) tapListeners.forEach((listener) => listener(target));
    };
  },
  async setWatchdog(notification, afterMs) {
    clearTimeout(watchdog);
    watchdog = setTimeout(() => void notifications.show(notification), afterMs);
  },
  cancelWatchdog: async () => clearTimeout(watchdog),
  dismissAll: async () => shown.forEach((notification) => notification.close()),
  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
