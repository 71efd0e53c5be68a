import type { PhoneFix } from '@cwm/core';
import type { FakeServer } from '@cwm/server/fake';
import type { Socket } from '../src/services/network';
import type {
  AppState,
  LocalNotification,
  LocationTaskOptions,
  NotificationTarget,
  Permission,
} from '../src/services/types';
import type { PermissionKind } from '../src/store/device/access';
import type { Access } from '../src/store/device/deviceSlice';
import { fakeStreets } from './fakeStreets';

export const HOME = { lat: 37.7665, lng: -122.4475 };

function memoryStorage() {
  const storage = {
    items: new Map<string, string>(),
    writes: [] as { key: string; value: string; at: number }[],
    failReads: false,
    failWrites: false,
    async getItem(key: string) {
      if (storage.failReads) throw new Error('read failed');
      return storage.items.get(key) ?? null;
    },
    async setItem(key: string, value: string) {
      if (storage.failWrites) throw new Error('write failed');
      storage.items.set(key, value);
      storage.writes.push({ key, value, at: Date.now() });
    },
    async removeItem(key: string) {
      storage.items.delete(key);
    },
  };
  return storage;
}

/** The operating system's side of a phone. Tests set its fields, and read what the app did to it. */
export function fakeSystem() {
  return {
    position: HOME as { lat: number; lng: number } | null,
    accuracyM: 10,
    clockErrorMs: 0,
    inFront: true,
    languages: ['en'],
    region: 'US' as string | null,
    timeZone: null as string | null,
    usesFeet: false,
    access: {
      foreground: 'granted',
      background: 'granted',
      notifications: 'granted',
      mutedChannels: [],
      camera: 'granted',
      precise: true,
      servicesOn: true,
    } as Access,
    /** What the user will answer to each prompt. */
    answers: {
      foreground: 'granted',
      background: 'granted',
      notifications: 'granted',
      camera: 'granted',
    } as Record<PermissionKind, Permission>,
    /** `down` refuses connections; `silent` leaves them open and loses everything. */
    network: 'up' as 'up' | 'down' | 'silent',
    /** The kinds of request that the server turns away, as when a cap is reached. */
    refused: [] as string[],
    /** Of a connection's download. */
    bytesPerSecond: Infinity,
    storeReachable: true,
    /** Null on an iPhone. */
    isBatteryOptimised: null as boolean | null,
    sharedTexts: [] as string[],
    task: null as (LocationTaskOptions & { accuracy: string }) | null,
    watchers: new Set<(fix: PhoneFix) => void>(),
    compasses: new Set<(degrees: number | null) => void>(),
    prompts: [] as string[],
    /** Those that sounded. */
    notifications: [] as (LocalNotification & { at: number })[],
    /** Those with an id that are on show. */
    tray: new Map<string, LocalNotification>(),
    watchdogs: {} as Record<string, { title: string; firesAt: number }>,
    opened: [] as string[],
    vibrations: [] as string[],
    launchTap: null as NotificationTarget | null,
    storage: memoryStorage(),
    secureStorage: memoryStorage(),
    streets: fakeStreets(),
    listeners: {
      appState: new Set<(appState: AppState) => void>(),
      network: new Set<(connected: boolean) => void>(),
      tap: new Set<(target: NotificationTarget) => void>(),
    },
  };
}

export type FakeSystem = ReturnType<typeof fakeSystem>;

export function socketThrough(os: FakeSystem, server: FakeServer): Socket {
  const socket: Socket = {
    send: () => undefined,
    close: () => undefined,
    onopen: null,
    onmessage: null,
    onclose: null,
    onerror: null,
  };
  const fire = (name: 'onopen' | 'onmessage' | 'onclose' | 'onerror') => (event: object) => {
    if (os.network !== 'silent') (socket[name] as ((event: object) => void) | null)?.(event);
  };
  if (os.network === 'down') void Promise.resolve({}).then(fire('onclose'));
  if (os.network !== 'up') return socket;
  let busyUntil = 0;
  const real = Object.assign(server.openSocket(), {
    onopen: fire('onopen'),
    onclose: fire('onclose'),
    onerror: fire('onerror'),
    onmessage(event: { data: string }) {
      if (os.bytesPerSecond === Infinity) return fire('onmessage')(event);
      busyUntil = Math.max(busyUntil, Date.now()) + (1000 * event.data.length) / os.bytesPerSecond;
      setTimeout(() => fire('onmessage')(event), busyUntil - Date.now());
    },
  });
  return Object.assign(socket, {
    send(text: string) {
      const { kind, id } = JSON.parse(text);
      const data = JSON.stringify({ kind: 'error', id, code: 'serverFull', message: 'Full.' });
      if (os.refused.includes(kind)) void Promise.resolve({ data }).then(real.onmessage);
      else if (os.network !== 'silent') real.send(text);
    },
    close: () => real.close(),
  });
}
