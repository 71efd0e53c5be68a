import { cellOf, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { Platform } from 'react-native';
import { HOME, pass, setUpWorld, southOfEdge } from '../test/world';

// These run the entry file and the real adapters. Only the native libraries are stand-ins.
const mockSystem = {} as any;
jest.mock('../App', () => ({ App: () => null }));
jest.mock('expo', () => ({ registerRootComponent: () => undefined }));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { serverUrl: 'ws://127.0.0.1:1/v1', tileUrl: 'http://127.0.0.1:2/{z}/{x}/{y}.png' } },
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'US', measurementSystem: 'metric' }],
  getCalendars: () => [{ timeZone: 'UTC' }],
}));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: async () => ({ status: 'granted' }) },
}));
jest.mock('expo-linking', () => ({}));
jest.mock('expo-haptics', () => ({}));
jest.mock('expo-battery', () => ({ isBatteryOptimizationEnabledAsync: async () => false }));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => mockSystem.storage);
jest.mock('@react-native-community/netinfo', () => mockSystem.netInfo);
jest.mock('expo-task-manager', () => ({ defineTask: (name, run) => (mockSystem.tasks[name] = run) }));
jest.mock('expo-location', () => mockSystem.location);
jest.mock('expo-notifications', () => mockSystem.notifications);
jest.mock('expo-secure-store', () => mockSystem.secureStore);

const world = setUpWorld();
const isAndroid = Platform.OS === 'android';
const granted = async () => ({ status: 'granted' });

beforeEach(() => {
  global.WebSocket = function WebSocket() {
    return world.server.openSocket();
  };
  Object.assign(mockSystem, {
    tasks: {},
    shown: jest.fn(),
    rewritten: jest.fn(),
    scheduled: jest.fn(),
    storage: {},
    netInfo: { configure: jest.fn(), addEventListener: jest.fn(() => () => undefined) },
    secureStore: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
      getItemAsync: async () => null,
      setItemAsync: jest.fn(),
    },
    location: {
      Accuracy: { Balanced: 3, High: 4 },
      getForegroundPermissionsAsync: jest.fn(granted),
      getBackgroundPermissionsAsync: granted,
      getProviderStatusAsync: jest.fn(async () => ({})),
      hasServicesEnabledAsync: async () => true,
      hasStartedLocationUpdatesAsync: jest.fn(async () => true),
      startLocationUpdatesAsync: jest.fn(),
      stopLocationUpdatesAsync: jest.fn(),
    },
    notifications: {
      AndroidImportance: { NONE: 2, DEFAULT: 5, HIGH: 6, MAX: 7 },
      setNotificationHandler: jest.fn(),
      setNotificationChannelAsync: jest.fn(),
      getNotificationChannelsAsync: jest.fn(async () => []),
      getPermissionsAsync: jest.fn(granted),
      cancelScheduledNotificationAsync: jest.fn(async () => undefined),
      requestPermissionsAsync: jest.fn(),
      SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
      scheduleNotificationAsync: (request) =>
        mockSystem[request.trigger?.seconds ? 'scheduled' : request.content.sound ? 'shown' : 'rewritten'](
          request,
        ),
      getPresentedNotificationsAsync: jest.fn(async () => [{ request: { identifier: 'approach' } }]),
      dismissNotificationAsync: jest.fn(async () => undefined),
      getLastNotificationResponse: jest.fn(() => null),
      clearLastNotificationResponse: jest.fn(),
      addNotificationResponseReceivedListener: () => ({ remove: () => undefined }),
    },
  });
});

/** Loads a module into a new JavaScript runtime, with the app in the background. */
function coldStart(path) {
  jest.resetModules();
  require('react-native').AppState.currentState = 'background';
  return require(path);
}

const services = () => coldStart('../src/services/deviceServices').deviceServices;

test('acceptance 7: through the background task, walking towards an area brings one notification in 20 minutes', async () => {
  world.reportAt(0, 1500);
  const phone = await world.phone({ alertsOn: true });
  const [area] = phone.state().areas;
  await phone.runtime.save();
  phone.kill();
  mockSystem.storage = phone.os.storage;
  const { shown, scheduled } = mockSystem;

  const shownAtEdgeM = [];
  for (let step = 0; step < 44; step++) {
    const edgeM = Math.max(-100, 405 - step * 42);
    // Android may end the app after each batch, so every fourth one starts it anew.
    if (step % 4 === 0) {
      // Clearing the timers also winds the clock back.
      const now = Date.now();
      jest.clearAllTimers();
      jest.setSystemTime(now);
      coldStart('../index');
    }
    const { lat, lng } = southOfEdge(area, edgeM);
    const locations = [{ coords: { latitude: lat, longitude: lng, accuracy: 25 }, timestamp: Date.now() }];
    await mockSystem.tasks['warning-map-location']({ data: { locations }, error: null });
    if (shown.mock.calls.length > shownAtEdgeM.length) shownAtEdgeM.push(edgeM);
    await pass(30 * SECOND_MS);
  }

  expect(shownAtEdgeM).toEqual([195]);
  expect(scheduled.mock.lastCall).toMatchObject([
    { identifier: 'watchdog-alerts', trigger: { type: 'timeInterval', seconds: 600, channelId: 'status' } },
  ]);
  expect(shown).toHaveBeenCalledWith({
    identifier: 'approach',
    content: {
      title: 'Fight · level 2 · 190\u00a0m north',
      subtitle: isAndroid ? undefined : 'As of 22:02',
      body: `Avoid if you can\n1 report · ${isAndroid ? '2\u00a0min ago' : 'last at 22:00'}`,
      data: { areaId: area.id },
      sound: true,
      interruptionLevel: 'timeSensitive',
    },
    trigger: isAndroid ? { channelId: 'level2' } : null,
  });
  expect(mockSystem.rewritten.mock.lastCall).toEqual([
    {
      identifier: 'approach',
      content: {
        title: 'You are inside: Fight · level 2',
        subtitle: isAndroid ? undefined : 'As of 22:20',
        body: expect.stringMatching(
          `^Avoid if you can · Way out 1[01]0\\sm south\n1 report · ${isAndroid ? '22\\smin ago' : 'last at 22:00'}$`,
        ),
        data: { areaId: area.id },
        sound: false,
        interruptionLevel: 'timeSensitive',
      },
      trigger: isAndroid ? { channelId: 'level2' } : null,
    },
  ]);
});

test('a task call with an error and no fixes still refreshes the areas', async () => {
  const phone = await world.phone({ alertsOn: true });
  await phone.runtime.save();
  phone.kill();
  mockSystem.storage = phone.os.storage;
  await pass(MINUTE_MS);
  const areaId = world.server.report(cellOf(HOME), 'fight');
  coldStart('../index');
  await mockSystem.tasks['warning-map-location']({
    data: null,
    error: { code: 0, message: 'location unknown' },
  });
  expect(phone.os.storage.items.get('persist:areas')).toContain(areaId);
});

describe('adapters', () => {
  test('a notification that the system would swallow counts as not shown', async () => {
    const show = () =>
      services()
        .notifications.show({ channel: 'level1', title: 'T', body: 'B' })
        .then(
          () => true,
          () => false,
        );
    mockSystem.notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });
    expect(await show()).toBe(false);
    mockSystem.notifications.setNotificationChannelAsync.mockResolvedValueOnce({ importance: 2 });
    expect([await show(), await show()]).toEqual([!isAndroid, true]);
  });

  test('alerts alone ask for balanced accuracy, with no distance filter and no pausing', async () => {
    await services().locationTask.start({ pace: 'walking', notice: { title: 'T', body: 'B' } });
    expect(mockSystem.location.startLocationUpdatesAsync.mock.calls[0][1]).toMatchObject({
      accuracy: 3,
      timeInterval: 15_000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'T', notificationBody: 'B' },
    });
  });

  test('from a pocket the pace changes without the option that Android would refuse', async () => {
    await services().locationTask.start({ pace: 'resting', notice: null });
    const [[, options]] = mockSystem.location.startLocationUpdatesAsync.mock.calls;
    expect([options.accuracy, options.timeInterval, 'foregroundService' in options]).toEqual([
      3,
      30_000,
      false,
    ]);
  });

  test('a refresh leaves a notification that was swiped away, and a withdrawal dismisses it', async () => {
    const { notifications } = services();
    mockSystem.notifications.getPresentedNotificationsAsync.mockResolvedValue([]);
    await notifications.show({
      id: 'approach',
      delivery: 'refresh',
      channel: 'level1',
      title: 'T',
      body: 'B',
    });
    await notifications.withdraw('approach');
    expect(mockSystem.rewritten).not.toHaveBeenCalled();
    expect(mockSystem.notifications.dismissNotificationAsync.mock.calls).toEqual([['approach']]);
  });

  test('in the open app a silent rewrite raises no system banner', async () => {
    services();
    const [[{ handleNotification }]] = mockSystem.notifications.setNotificationHandler.mock.calls;
    const handle = (sound) => handleNotification({ request: { content: { sound } } });
    expect(await handle(null)).toMatchObject({ shouldShowBanner: false, shouldShowList: true });
    expect(await handle('default')).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  });

  test('without network location, the task asks for satellites', async () => {
    mockSystem.location.getProviderStatusAsync.mockResolvedValue({ networkAvailable: false });
    await services().locationTask.start({ pace: 'walking', notice: { title: 'T', body: 'B' } });
    expect(mockSystem.location.startLocationUpdatesAsync.mock.calls[0][1].accuracy).toBe(4);
  });

  test('a task that is not running is not stopped, which would throw', async () => {
    mockSystem.location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
    await services().locationTask.stop();
    expect(mockSystem.location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test('an approximate grant is not precise', async () => {
    const detail = isAndroid ? { android: { accuracy: 'coarse' } } : { ios: { accuracy: 'reduced' } };
    mockSystem.location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', ...detail });
    expect(await services().location.getAccess()).toMatchObject({ foreground: 'granted', precise: false });
  });

  test('Android gets a channel per level before the prompt, and a muted one is known', async () => {
    const { notifications } = services();
    const { setNotificationChannelAsync, getNotificationChannelsAsync, requestPermissionsAsync } =
      mockSystem.notifications;
    let channelsAtPrompt;
    requestPermissionsAsync.mockImplementation(
      () => (channelsAtPrompt = setNotificationChannelAsync.mock.calls.map(([id]) => id)),
    );
    await notifications.requestPermission();
    expect(channelsAtPrompt).toEqual(isAndroid ? ['level1', 'level2', 'level3', 'contacts', 'status'] : []);
    getNotificationChannelsAsync.mockResolvedValue([{ id: 'level3', importance: 2 }]);
    expect(await notifications.getMutedChannels()).toEqual(isAndroid ? ['level3'] : []);
  });

  test('the tap that started the app is reported once', () => {
    const listener = jest.fn();
    mockSystem.notifications.getLastNotificationResponse.mockReturnValue({
      notification: { request: { content: { data: { areaId: 'a' } } } },
    });
    services().notifications.onTap(listener);
    expect(listener.mock.calls).toEqual([[{ areaId: 'a' }]]);
    expect(mockSystem.notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('keys can be read while the phone is locked, and stay on it', async () => {
    await services().secureStorage.setItem('k', 'v');
    expect(mockSystem.secureStore.setItemAsync).toHaveBeenCalledWith('k', 'v', {
      keychainAccessible: 'afterFirstUnlock',
    });
  });

  test('NetInfo polls nobody, and only a real change of network is passed on', () => {
    const listener = jest.fn();
    services().system.onNetworkChange(listener);
    const { configure, addEventListener } = mockSystem.netInfo;
    expect(configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
    for (const type of ['wifi', 'wifi', 'cellular', 'none'])
      addEventListener.mock.lastCall[0]({ type, isConnected: type !== 'none' });
    expect(listener.mock.calls).toEqual([[true], [false]]);
  });
});
