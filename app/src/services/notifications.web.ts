import type { LocalNotification, NotificationService, NotificationTarget, WatchdogId } from './types';
import { watchdogNoticeId } from './watchdogNoticeId';

// An iPhone's tab has no notifications. There the open page's banner is the alert.
const hasNotifications = 'Notification' in window && 'serviceWorker' in navigator;
const watchdogs = new Map<WatchdogId, ReturnType<typeof setTimeout>>();

/** Android's browsers show a notification only for a service worker. */
async function worker(): Promise<ServiceWorkerRegistration> {
  const { serviceWorker } = navigator;
  // Registering again would wait for the browser's check for a newer script, which can take many seconds.
  if (!(await serviceWorker.getRegistration())?.active) await serviceWorker.register('/notifications.js');
  return serviceWorker.ready;
}

// Fetched now, since the server may be away by the first alert. If this fails, that alert tries again.
if (hasNotifications) worker().catch(console.warn);

/** Chromium forgets a notification that is being shown while the page lists any, so the two take turns. */
const inTurn = (call: () => Promise<void>): Promise<void> => navigator.locks.request('notifications', call);

async function onShow(tag?: string): Promise<Notification[]> {
  const registration = await navigator.serviceWorker.getRegistration();
  return (await registration?.getNotifications({ tag })) ?? [];
}

async function closeAll(tag?: string): Promise<void> {
  if (!hasNotifications) return;
  await inTurn(async () => {
    for (const notification of await onShow(tag)) notification.close();
  });
}

async function show({ id, delivery = 'sound', title, body, target }: LocalNotification): Promise<void> {
  if (!hasNotifications && document.hidden) throw new Error('The page is hidden');
  if (!hasNotifications) return;
  if (Notification.permission !== 'granted') throw new Error('Notifications are off');
  const sounds = delivery === 'sound';
  const options = { body, data: target, tag: id, silent: !sounds, renotify: sounds && id !== undefined };
  const registration = await worker();
  await inTurn(async () => {
    if (delivery !== 'refresh' || (await onShow(id)).length > 0)
      await registration.showNotification(title, options);
  });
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
    clearTimeout(watchdogs.get(id));
    const fallDue = (): Promise<void> =>
      show({ ...notification, id: watchdogNoticeId(id) }).catch(console.warn);
    watchdogs.set(id, setTimeout(fallDue, afterMs));
  },
  cancelWatchdog: async (id) => clearTimeout(watchdogs.get(id)),
  dismissAll: () => closeAll(),
  onTap(listener) {
    if (!hasNotifications) return () => undefined;
    const onMessage = ({ data }: MessageEvent<NotificationTarget>): void => listener(data);
    navigator.serviceWorker.addEventListener('message', onMessage);
    return () => navigator.serviceWorker.removeEventListener('message', onMessage);
  },
};
