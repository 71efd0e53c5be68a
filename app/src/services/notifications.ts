import { SECOND_MS } from '@cwm/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';
import { t } from '../locales/i18n';
import type { LocalNotification, NotificationChannel, NotificationService } from './types';
import { watchdogNoticeId } from './watchdogNoticeId';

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

// How often to poll for a posted notification. About three polls suffice, and the rest is for a busy phone.
const MAX_POLLS = 50;

const targetSchema = z.union([z.object({ areaId: z.string() }), z.object({ pairingId: z.string() })]);

// Without a handler, a notification that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => ({
    shouldShowBanner: Boolean(request.content.sound),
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
  dated,
  target,
}: LocalNotification): Notifications.NotificationContentInput {
  const sound = delivery === 'sound';
  const ifStatus = sound ? 'active' : 'passive';
  // Only a warning is worth passing a Focus. Its silent rewrites must too, or they would take it out of sight.
  const interruptionLevel = channel === 'status' ? ifStatus : 'timeSensitive';
  const words = Platform.OS === 'ios' && dated ? { subtitle: dated.subtitle, body: dated.body } : { body };
  // With neither a sound nor a vibration of its own, Android posts it silently on any channel.
  return { title, ...words, data: { ...target }, sound, interruptionLevel };
}

async function onShow(id: string | undefined): Promise<Notifications.NotificationRequest | undefined> {
  const presented = await Notifications.getPresentedNotificationsAsync();
  return presented.find(({ request }) => request.identifier === id)?.request;
}

/** By id, the gist that each notification was last written with. */
const gists = new Map<string | undefined, string | undefined>();

async function isWorthRefreshing({ id, dated }: LocalNotification): Promise<boolean> {
  const isStillTrue = Platform.OS === 'ios' && dated !== undefined && dated.gist === gists.get(id);
  return !isStillTrue && (await onShow(id)) !== undefined;
}

/**
 * On Android the library answers before it has posted, so the next withdrawal or rewrite could overtake the post.
 * There is no pause between the looks, because timers stop in the background.
 */
async function untilPosted({ id, title, body }: LocalNotification): Promise<void> {
  for (let poll = 0; poll < MAX_POLLS; poll++) {
    const content = (await onShow(id))?.content;
    if (content?.title === title && content.body === body) return;
  }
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
  rewriteStopsSoundMs: Platform.OS === 'android' ? 3 * SECOND_MS : 0,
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
    if (notification.delivery === 'refresh' && !(await isWorthRefreshing(notification))) return;
    await Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: contentOf(notification),
      trigger: Platform.OS === 'android' ? { channelId: notification.channel } : null,
    });
    gists.set(notification.id, notification.dated?.gist);
    if (Platform.OS === 'android' && notification.id) await untilPosted(notification);
  },
  withdraw: (id) => Notifications.dismissNotificationAsync(id),
  async setWatchdog(id, notification, afterMs) {
    const identifier = watchdogNoticeId(id);
    // On iOS, scheduling under the same id may remove the notice on show, so a silent one is skipped.
    if (Platform.OS === 'ios' && notification.delivery === 'silent' && (await onShow(identifier))) return;
    await ensureChannel(notification.channel);
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: contentOf(notification),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: Math.ceil(afterMs / SECOND_MS),
        channelId: notification.channel,
      },
    });
  },
  cancelWatchdog: (id) => Notifications.cancelScheduledNotificationAsync(watchdogNoticeId(id)),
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
