import type { NotificationService, NotificationTarget, WatchdogId } from './types';

const shown = new Set<Notification>();
const tapListeners = new Set<(target: NotificationTarget) => void>();
const watchdogs = new Map<WatchdogId, ReturnType<typeof setTimeout>>();

export const notifications: NotificationService = {
  getPermission: async () =>
    Notification.permission === 'default' ? 'undetermined' : Notification.permission,
  async requestPermission() {
    await Notification.requestPermission();
  },
  async show({ title, body, target }) {
    if (Notification.permission !== 'granted') throw new Error('Notifications are off');
    const notification = new Notification(title, { body });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      if (target) tapListeners.forEach((listener) => listener(target));
    };
  },
  async setWatchdog(id, notification, afterMs) {
    clearTimeout(watchdogs.get(id));
    watchdogs.set(
      id,
      setTimeout(() => void Promise.allSettled([notifications.show(notification)]), afterMs),
    );
  },
  cancelWatchdog: async (id) => clearTimeout(watchdogs.get(id)),
  dismissAll: async () => shown.forEach((notification) => notification.close()),
  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
