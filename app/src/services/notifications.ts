import { SECOND_MS } from '@cwm/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';
import { t } from '../locales/i18n';
import type { LocalNotification, NotificationChannel, NotificationService, WatchdogId } from './types';

const { DEFAULT, HIGH, MAX, NONE } = Notifications.AndroidImportance;

// One more pulse per level, so that the level can be told through a pocket.
const CHANNELS: Record<
  NotificationChannel,
  { importance: Notifications.AndroidImportance; vibrationPattern: number[] }
> = {
  level1: { importance: HIGH, vibrationPattern: [0, 400] },
  level2: { importance: HIGH, vibrationPattern: [0, 400, 200, 400] },
  level3: { importance: MAX, vibrationPattern: [0, 400, 200, 400, 200, 400] },
  contacts: { importance: HIGH, vibrationPattern: [0, 150, 100, 150] },
  status: { importance: DEFAULT, vibrationPattern: [0, 150] },
};

const identifierOf = (id: WatchdogId): string => `watchdog-${id}`;

const targetSchema = z.union([z.object({ areaId: z.string() }), z.object({ pairingId: z.string() })]);

// Without a handler, a notification that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function contentOf({
  channel,
  title,
  body,
  target,
}: LocalNotification): Notifications.NotificationContentInput {
  // Only a warning is worth breaking through a Focus at night.
  const interruptionLevel = channel === 'status' ? 'active' : 'timeSensitive';
  return { title, body, data: { ...target }, sound: true, interruptionLevel };
}

/** The answer has the importance that the user chose. Null on iOS, which has no channels. */
async function ensureChannel(id: NotificationChannel): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(id, {
    name: t(`channels.${id}`),
    enableVibrate: true,
    ...CHANNELS[id],
  });
}

async function isAlertChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channels = await Notifications.getNotificationChannelsAsync();
  return channels.some(({ id, importance }) => id.startsWith('level') && importance === NONE);
}

export const notifications: NotificationService = {
  async getPermission() {
    const { status } = await Notifications.getPermissionsAsync();
    return (await isAlertChannelBlocked()) ? 'denied' : status;
  },
  async requestPermission() {
    // Android prompts only once a channel exists.
    await Promise.all((Object.keys(CHANNELS) as NotificationChannel[]).map(ensureChannel));
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },
  async show(notification) {
    const [channel, { status }] = await Promise.all([
      ensureChannel(notification.channel),
      Notifications.getPermissionsAsync(),
    ]);
    // Both systems would take it without complaint, and show nothing.
    if (status !== 'granted' || channel?.importance === NONE) throw new Error('Notifications are off');
    await Notifications.scheduleNotificationAsync({
      content: contentOf(notification),
      trigger: Platform.OS === 'android' ? { channelId: notification.channel } : null,
    });
  },
  async setWatchdog(id, notification, afterMs) {
    await ensureChannel(notification.channel);
    await Notifications.scheduleNotificationAsync({
      identifier: identifierOf(id),
      content: contentOf(notification),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: Math.ceil(afterMs / SECOND_MS),
        channelId: notification.channel,
      },
    });
    // One that has already fired is no longer true.
    await Notifications.dismissNotificationAsync(identifierOf(id));
  },
  cancelWatchdog: (id) => Notifications.cancelScheduledNotificationAsync(identifierOf(id)),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  onTap(listener) {
    const open = (response: Notifications.NotificationResponse | null): void => {
      const target = targetSchema.safeParse(response?.notification.request.content.data);
      if (!target.success) return;
      Notifications.clearLastNotificationResponse();
      listener(target.data);
    };
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
