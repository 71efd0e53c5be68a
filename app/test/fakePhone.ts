import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { createLocalPushGateway, PrecisePosition } from '@cwm/core';
import { createLocalBilling } from '../src/services/billing';
import { createNetwork } from '../src/services/network';
import { runBackgroundCheck } from '../src/store/backgroundCheck';
import { purchasePlan } from '../src/store/commands/subscription';
import type { Runtime } from '../src/store/runtime';
import { settingsChanged } from '../src/store/slices/settings';
import { runtimeLoader } from '../src/store/startRuntime';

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
function fakeSystem() {
  return {
    position: HOME as { lat: number; lng: number } | null,
    accuracyM: 10,
    clockErrorMs: 0,
    inFront: true,
    languages: ['en'],
    region: 'US' as string | null,
    access: {
      foreground: 'granted',
      background: 'granted',
      notifications: 'granted',
      precise: true,
      servicesOn: true,
    } as any,
    /** What the user will answer to each prompt. */
    answers: { foreground: 'granted', background: 'granted', notifications: 'granted' },
    /** `down` refuses connections; `silent` leaves them open and loses everything. */
    network: 'up' as 'up' | 'down' | 'silent',
    /** Of a connection's download. */
    bytesPerSecond: Infinity,
    storeReachable: true,
    task: null as { accuracy: string } | null,
    watchers: new Set<(fix: PrecisePosition) => void>(),
    prompts: [] as string[],
    notifications: [] as any[],
    watchdogs: {} as Record<string, { title: string; firesAt: number }>,
    opened: [] as string[],
    vibrations: [] as string[],
    launchTap: null as any,
    storage: memoryStorage(),
    secureStorage: memoryStorage(),
    listeners: { front: new Set<any>(), network: new Set<any>(), tap: new Set<any>() },
  };
}

function socketThrough(os: ReturnType<typeof fakeSystem>, server: any) {
  const socket: any = { send: () => undefined, close: () => undefined };
  if (os.network === 'down') void Promise.resolve().then(() => socket.onclose?.({}));
  if (os.network !== 'up') return socket;
  const real = server.openSocket();
  for (const event of ['onopen', 'onmessage', 'onclose', 'onerror']) {
    real[event] = (data: unknown) => os.network !== 'silent' && socket[event]?.(data);
  }
  const receive = real.onmessage;
  let busyUntil = 0;
  real.onmessage = (event: { data: string }) => {
    if (os.bytesPerSecond === Infinity) return receive(event);
    busyUntil = Math.max(busyUntil, Date.now()) + (1000 * event.data.length) / os.bytesPerSecond;
    setTimeout(() => receive(event), busyUntil - Date.now());
  };
  return Object.assign(socket, {
    send: (text: string) => os.network !== 'silent' && real.send(text),
    close: () => real.close(),
  });
}

/** A phone that runs the app's real store and network code against a fake server. Use it with fake timers. */
export function fakePhone(server: any, { push = createLocalPushGateway(), ...changes }: any = {}) {
  const os = Object.assign(fakeSystem(), changes as Partial<ReturnType<typeof fakeSystem>>);
  const now = () => Date.now() + os.clockErrorMs;
  const fix = () => new PrecisePosition(os.position!.lat, os.position!.lng, os.accuracyM, now());
  const listen = (listeners: Set<any>) => (listener: any) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };
  const prompt = (kind: keyof typeof os.answers) => async () => {
    os.prompts.push(kind);
    os.access = { ...os.access, [kind]: os.answers[kind] };
  };
  const localBilling: any = createLocalBilling(os.storage, now);
  const storeCalls = ['getPlans', 'purchase', 'restore', 'getEntitlement', 'manage'].map((name) => [
    name,
    (plan: string) =>
      os.storeReachable ? localBilling[name](plan) : Promise.reject(new Error('store away')),
  ]);

  const services: any = {
    billing: { ...localBilling, ...Object.fromEntries(storeCalls) },
    claimStorage: async () => undefined,
    config: {
      serverUrl: 'ws://127.0.0.1:1/v1',
      tileUrl: 'http://127.0.0.1:2/{z}/{x}/{y}.png',
      edition: 'phone',
    },
    crypto: {
      randomBytes: (length: number) => Uint8Array.from(randomBytes(length)),
      randomUuid: randomUUID,
      sha256: async (bytes: Uint8Array) => Uint8Array.from(createHash('sha256').update(bytes).digest()),
    },
    location: {
      getAccess: async () => os.access,
      requestForeground: prompt('foreground'),
      requestBackground: prompt('background'),
      watch: async (onFix: any) => listen(os.watchers)(onFix),
      getFix: async () => fix(),
    },
    locationTask: {
      async start(options: any) {
        if (!os.inFront) throw new Error('not in front');
        os.task = options;
      },
      stop: async () => void (os.task = null),
      isRunning: async () => os.task !== null,
    },
    network: createNetwork(() => socketThrough(os, server)),
    notifications: {
      getPermission: async () => os.access.notifications,
      requestPermission: prompt('notifications'),
      async show(notification: object) {
        if (os.access.notifications !== 'granted') throw new Error('notifications are off');
        os.notifications.push({ ...notification, at: Date.now() });
      },
      setWatchdog: async (id: string, notification: { title: string }, afterMs: number) =>
        void (os.watchdogs[id] = { ...notification, firesAt: Date.now() + afterMs }),
      cancelWatchdog: async (id: string) => void delete os.watchdogs[id],
      dismissAll: async () => void os.notifications.splice(0),
      onTap(listener: any) {
        if (os.launchTap) listener(os.launchTap);
        os.launchTap = null;
        return listen(os.listeners.tap)(listener);
      },
    },
    push,
    secureStorage: os.secureStorage,
    storage: os.storage,
    system: {
      now,
      uptimeMs: () => performance.now(),
      isInFront: () => os.inFront,
      onFrontChange: listen(os.listeners.front),
      onNetworkChange: listen(os.listeners.network),
      languages: () => os.languages,
      region: () => os.region,
      openSettings: async () => void os.opened.push('settings'),
      dial: async (number: string) => void os.opened.push(`tel:${number}`),
      vibrate: (outcome: string) => void os.vibrations.push(outcome),
    },
  };

  let loader = runtimeLoader(services);
  const phone = {
    os,
    services,
    runtime: undefined as unknown as Runtime,
    state: () => phone.runtime.getState(),
    /** Starts the app's process, if it is not running. */
    load: async () => (phone.runtime = await loader()),
    /** Starts the app as someone who is past onboarding and has paid. */
    async subscribe(settings = {}) {
      await phone.load();
      await purchasePlan(phone.runtime, 'yearly');
      phone.runtime.dispatch(settingsChanged({ ageConfirmed: true, ...settings }));
      return phone;
    },
    /** Ends the process. Storage and the registered location task stay. */
    kill() {
      phone.runtime.stop();
      os.watchers.clear();
      loader = runtimeLoader(services);
    },
    setInFront(inFront: boolean) {
      os.inFront = inFront;
      os.listeners.front.forEach((listener) => listener(inFront));
    },
    setNetwork(network: typeof os.network) {
      os.network = network;
      if (network !== 'silent') os.listeners.network.forEach((listener) => listener(network === 'up'));
    },
    tapNotification: (notification: any) =>
      os.listeners.tap.forEach((listener) => listener(notification.target)),
    /** Delivers a fix as the system would: to the open app's watchers, or else to the location task. */
    async moveTo(position: { lat: number; lng: number }, accuracyM = 10) {
      Object.assign(os, { position, accuracyM });
      if (os.inFront) os.watchers.forEach((onFix) => onFix(fix()));
      else if (os.task) await runBackgroundCheck(phone.load, [fix()]);
    },
  };
  return phone;
}
