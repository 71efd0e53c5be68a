import type { LocalNotification, NotificationService, NotificationTarget, WatchdogId } from './types';

// An iPhone's tab has no notifications. There the open page's banner is the alert.
const hasNotifications = 'Notification' in window && 'serviceWorker' in navigator;
const watchdogs = new Map<WatchdogId, ReturnType<typeof setTimeout>>();

/** Android's browsers show a notification only for a service worker. */
async function worker(): Promise<ServiceWorkerRegistration> {
  await navigator.serviceWorker.register('/notifications.js');
  return navigator.serviceWorker.ready;
}

async function onShow(tag?: string): Promise<Notification[]> {
  const registration = hasNotifications ? await navigator.serviceWorker.getRegistration() : undefined;
  return (await registration?.getNotifications({ tag })) ?? [];
}

async function closeAll(tag?: string): Promise<void> {
  for (const notification of await onShow(tag)) notification.close();
}

async function show({ id, delivery = 'sound', title, body, target }: LocalNotification): Promise<void> {
  if (!hasNotifications && document.hidden) throw new Error('The page is hidden');
  if (!hasNotifications) return;
  if (Notification.permission !== 'granted') throw new Error('Notifications are off');
  if (delivery === 'refresh' && (await onShow(id)).length === 0) return;
  const sounds = delivery === 'sound';
  const options = { body, data: target, tag: id, silent: !sounds, renotify: sounds && id !== undefined };
  await (await worker()).showNotification(title, options);
}

export const notifications: NotificationService = {
  async getPermission() {
    if (!hasNotifications) return 'granted';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  },
  getMutedChannels: async () => [],
  async requestPermission() {
    await Notification.requestPermission();
  },
  show,
  withdraw: closeAll,
  async setWatchdog(id, notification, afterMs) {
    await notifications.cancelWatchdog(id);
    watchdogs.set(
      id,
      setTimeout(() => void Promise.allSettled([show({ ...notification, id })]), afterMs),
    );
  },
  cancelWatchdog(id) {
    clearTimeout(watchdogs.get(id));
    return closeAll(id);
  },
  dismissAll: () => closeAll(),
  onTap(listener) {
    if (!hasNotifications) return () => undefined;
    const onMessage = ({ data }: MessageEvent<NotificationTarget>): void => listener(data);
    navigator.serviceWorker.addEventListener('message', onMessage);
    return () => navigator.serviceWorker.removeEventListener('message', onMessage);
  },
};
