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
  handleNotification: async ({ request }) => ({
    shouldShowBanner: !(
      'interruptionLevel' in request.content && request.content.interruptionLevel === 'passive'
    ),
    shouldShowList: true,
    // This only allows the sound of a notification that has one.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function contentOf({
  channel,
  delivery = 'sound',
  title,
  body,
  target,
}: LocalNotification): Notifications.NotificationContentInput {
  const sound = delivery === 'sound';
  // Only a warning is worth breaking through a Focus at night.
  const ifSounding = channel === 'status' ? 'active' : 'timeSensitive';
  // With neither a sound nor a vibration of its own, Android posts it silently on any channel.
  return { title, body, data: { ...target }, sound, interruptionLevel: sound ? ifSounding : 'passive' };
}

async function isOnShow(id: string | undefined): Promise<boolean> {
  const presented = await Notifications.getPresentedNotificationsAsync();
  return presented.some(({ request }) => request.identifier === id);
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

const CHANNEL_IDS = Object.keys(CHANNELS) as NotificationChannel[];

export const notifications: NotificationService = {
  getPermission: async () => (await Notifications.getPermissionsAsync()).status,
  async getMutedChannels() {
    const channels = Platform.OS === 'android' ? await Notifications.getNotificationChannelsAsync() : [];
    return CHANNEL_IDS.filter((id) =>
      channels.some((channel) => channel.id === id && channel.importance === NONE),
    );
  },
  async requestPermission() {
    // Android prompts only once a channel exists.
    await Promise.all(CHANNEL_IDS.map(ensureChannel));
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },
  async show(notification) {
    const [channel, { status }] = await Promise.all([
      ensureChannel(notification.channel),
      Notifications.getPermissionsAsync(),
    ]);
    // Both systems would take it without complaint, and show nothing.
    if (status !== 'granted' || channel?.importance === NONE) throw new Error('Notifications are off');
    if (notification.delivery === 'refresh' && !(await isOnShow(notification.id))) return;
    await Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: contentOf(notification),
      trigger: Platform.OS === 'android' ? { channelId: notification.channel } : null,
    });
  },
  withdraw: (id) => Notifications.dismissNotificationAsync(id),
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
  async cancelWatchdog(id) {
    await Notifications.cancelScheduledNotificationAsync(identifierOf(id));
    await Notifications.dismissNotificationAsync(identifierOf(id));
  },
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
