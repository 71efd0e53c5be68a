import { Platform } from 'react-native';
import { notifications } from '../notifications';
import { watchdogNoticeId } from '../watchdogNoticeId';

// Like the library's Android service: every call is a message in one queue, and a post is answered at its first
// pass but reaches the tray only at its third (schedule, receive, present). On iOS it needs one.
const mockSystem = { tray: new Map(), scheduled: new Map(), passes: Platform.OS === 'android' ? 3 : 1 };
jest.mock('expo-notifications', () => {
  const queued = (work) => new Promise((resolve) => setImmediate(() => resolve(work())));
  const post = (request, passes) =>
    queued(() => {
      if (passes > 1) post(request, passes - 1);
      else mockSystem.tray.set(request.identifier, request);
    });
  return {
    AndroidImportance: { NONE: 2 },
    SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
    setNotificationHandler: () => undefined,
    setNotificationChannelAsync: async () => ({ importance: 6 }),
    getPermissionsAsync: async () => ({ status: 'granted' }),
    scheduleNotificationAsync: async (request) =>
      request.trigger?.seconds
        ? mockSystem.scheduled.set(request.identifier, request)
        : post(request, mockSystem.passes),
    getPresentedNotificationsAsync: () =>
      queued(() => [...mockSystem.tray.values()].map((request) => ({ request }))),
    dismissNotificationAsync: (id) => queued(() => mockSystem.tray.delete(id)),
  };
});

const WARNING = { id: 'approach', channel: 'level2', title: 'Fight', body: 'Avoid' } as const;
const STATUS = {
  id: watchdogNoticeId('alerts'),
  channel: 'status',
  title: 'Out of date',
  body: 'B',
} as const;

beforeEach(() => {
  mockSystem.tray.clear();
  mockSystem.scheduled.clear();
});

test.each([
  ['its post', [WARNING]],
  ['a rewrite', [WARNING, { ...WARNING, body: 'Nearer', delivery: 'refresh' }]],
] as const)('a withdrawal does not overtake %s', async (_, posts) => {
  for (const post of posts) await notifications.show(post);
  expect(mockSystem.tray.get(WARNING.id)?.content.body).toBe(posts.at(-1)!.body);
  await notifications.withdraw(WARNING.id);
  for (let pass = 0; pass < mockSystem.passes; pass++) await new Promise(setImmediate);
  expect(mockSystem.tray.size).toBe(0);
});

test.each([
  [WARNING, 'timeSensitive'],
  [{ ...WARNING, channel: 'contacts' }, 'timeSensitive'],
  [STATUS, 'passive'],
] as const)(
  'a silent rewrite of %j is %s, so a Focus hides no warning',
  async (notification, interruptionLevel) => {
    await notifications.show({ ...notification, delivery: 'silent' });
    expect(mockSystem.tray.get(notification.id).content).toMatchObject({ sound: false, interruptionLevel });
  },
);

test('a watchdog leaves the status notice on show, and on iOS waits until that is gone', async () => {
  const set = () =>
    notifications.setWatchdog('alerts', { ...STATUS, title: 'Not working', delivery: 'silent' }, 1000);
  await notifications.show(STATUS);
  await set();
  expect([mockSystem.tray.has(STATUS.id), mockSystem.scheduled.has(STATUS.id)]).toEqual([
    true,
    Platform.OS === 'android',
  ]);
  mockSystem.tray.clear();
  await set();
  expect(mockSystem.scheduled.get(STATUS.id).content).toMatchObject({ title: 'Not working', sound: false });
});

test('iOS gets dated words, and no rewrite for distance or age alone', async () => {
  const isIos = Platform.OS === 'ios';
  async function shownAfter(title, gist, delivery) {
    const dated = { subtitle: 'As of 22:00', body: 'Dated', gist };
    await notifications.show({ ...WARNING, title, dated, delivery });
    return mockSystem.tray.get(WARNING.id).content;
  }
  const { subtitle, body } = await shownAfter('190 m', 'outside', 'sound');
  expect([subtitle, body]).toEqual(isIos ? ['As of 22:00', 'Dated'] : [undefined, WARNING.body]);
  expect((await shownAfter('150 m', 'outside', 'refresh')).title).toBe(isIos ? '190 m' : '150 m');
  expect((await shownAfter('Inside', 'inside', 'refresh')).title).toBe('Inside');
});
