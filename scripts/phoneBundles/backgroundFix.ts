// Starts a release bundle as the system does for the location task: with no screen and, here, no network.
import { getRandomValues } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { constants, createContext, Script } from 'node:vm';
import type { LatLng } from '@cwm/core';
import { anything, withConstants, nativeGlobals, type Fields } from './nativeGlobals';

export interface StoredPhone {
  readonly savedAt: number;
  readonly storage: Readonly<Record<string, string>>;
  readonly secureStorage: Readonly<Record<string, string>>;
}

export interface Posted {
  readonly title: string;
  readonly sound: boolean;
}

type Done = (errors: null, rows?: (string | undefined)[][]) => void;
type Listener = (event: unknown) => Promise<void>;

const TASK_EVENT = 'TaskManager.executeTask';
const granted = async (): Promise<Fields> => ({ status: 'granted', granted: true, canAskAgain: true });

function storageModules(stored: StoredPhone): Fields {
  const items = new Map(Object.entries(stored.storage));
  return {
    RNCAsyncStorage: anything({
      multiGet: (keys: string[], done: Done) =>
        done(
          null,
          keys.map((key) => [key, items.get(key)]),
        ),
      multiSet(rows: [string, string][], done: Done) {
        for (const [key, value] of rows) items.set(key, value);
        done(null);
      },
      multiRemove(keys: string[], done: Done) {
        for (const key of keys) items.delete(key);
        done(null);
      },
    }),
    ExpoSecureStore: anything({
      getValueWithKeyAsync: async (key: string) => stored.secureStorage[key] ?? null,
    }),
  };
}

function notificationModules(posted: Posted[]): Fields {
  const presented: Fields[] = [];
  return {
    ExpoNotificationPermissionsModule: anything({ getPermissionsAsync: granted }),
    ExpoNotificationChannelManager: anything({ getNotificationChannelsAsync: async () => [] }),
    ExpoNotificationPresenter: anything({ getPresentedNotificationsAsync: async () => presented }),
    ExpoNotificationsEmitter: anything({ getLastNotificationResponse: () => null }),
    ExpoNotificationScheduler: anything({
      async scheduleNotificationAsync(
        identifier: string,
        content: Posted,
        trigger: { seconds?: number } | null,
      ) {
        if (trigger?.seconds) return;
        posted.push(content);
        presented.push({ request: { identifier, content } });
      },
    }),
  };
}

const SYSTEM_MODULES: Fields = {
  AppState: withConstants({ initialAppState: 'background' }),
  NativeMicrotasksCxx: { queueMicrotask },
  RNCNetInfo: anything({
    getCurrentState: async () => ({ type: 'none', isConnected: false, details: null }),
  }),
  ExpoCrypto: anything({ getRandomValues }),
  ExpoLocalization: anything({
    getLocales: () => [{ languageCode: 'en', regionCode: 'GB' }],
    getCalendars: () => [{ timeZone: 'Europe/London' }],
  }),
  ExpoLocation: anything({
    getForegroundPermissionsAsync: granted,
    getBackgroundPermissionsAsync: granted,
    getProviderStatusAsync: async () => ({}),
    hasServicesEnabledAsync: async () => true,
    hasStartedLocationUpdatesAsync: async () => true,
  }),
};

/** Hands one fix to the bundle's location task, and gives the notifications that it posted before it finished. */
export async function handOverFix(
  bundle: string,
  stored: StoredPhone,
  { lat, lng }: LatLng,
): Promise<Posted[]> {
  const posted: Posted[] = [];
  const listeners = new Map<string, Listener>();
  const globals = nativeGlobals({
    ...SYSTEM_MODULES,
    ...storageModules(stored),
    ...notificationModules(posted),
    ExpoTaskManager: anything({ EVENT_NAME: TASK_EVENT, addListener: listeners.set.bind(listeners) }),
  });
  const phone = Object.assign(createContext(constants.DONT_CONTEXTIFY), globals, {
    setTimeout,
    clearTimeout,
    // The app's own ticking must not keep this process alive.
    setInterval: (run: () => void, everyMs: number) => setInterval(run, everyMs).unref(),
    clearInterval,
  });
  const setClock = `Date.now = ((now) => () => now() + ${stored.savedAt - Date.now()})(Date.now)`;
  new Script(setClock).runInContext(phone);
  new Script(readFileSync(bundle, 'utf8'), { filename: bundle }).runInContext(phone);

  const runTask = listeners.get(TASK_EVENT);
  if (!runTask) throw new Error('The bundle does not listen for its background task');
  await runTask({
    data: {
      locations: [{ coords: { latitude: lat, longitude: lng, accuracy: 10 }, timestamp: stored.savedAt }],
    },
    executionInfo: { eventId: '1', taskName: 'warning-map-location' },
  });
  return posted;
}
