import { createHash, randomBytes, randomUUID } from 'node:crypto';
import {
  asPhoneTime,
  createLocalPushGateway,
  isWithinReach,
  PrecisePosition,
  type PhoneFix,
} from '@cwm/core';
import type { FakeServer } from '@cwm/server/fake';
import { createNetwork } from '../src/services/network';
import type { AppState, LocalNotification, Services } from '../src/services/types';
import { settingsEvents, type Settings, type SettingSwitch } from '../src/store/account/settingsSlice';
import { purchasePlan } from '../src/store/account/subscription';
import { runBackgroundCheck } from '../src/store/backgroundCheck';
import type { Runtime } from '../src/store/runtime';
import { runtimeLoader } from '../src/store/startRuntime';
import { fakeBilling } from './fakeBilling';
import { fakeSystem, socketThrough, type FakeSystem } from './fakeSystem';

type Choices = Partial<Omit<Settings, 'pushToken'>>;

/** The events of a user who makes these choices. */
function eventsFor({ ageConfirmed, alertsOffered, alertRadiusM, minLevel, ...switches }: Choices) {
  return [
    ...Object.entries(switches).map(([setting, on]) =>
      settingsEvents.switchTurned({ setting: setting as SettingSwitch, on }),
    ),
    alertRadiusM && settingsEvents.alertRadiusChosen(alertRadiusM),
    minLevel && settingsEvents.minLevelChosen(minLevel),
    alertsOffered && settingsEvents.alertsOfferAnswered(),
    ageConfirmed && settingsEvents.ageConfirmed(),
  ].flatMap((event) => event || []);
}

/** A phone that runs the app's real store and network code against a fake server. Use it with fake timers. */
export function fakePhone(
  server: FakeServer,
  { push = createLocalPushGateway(), ...changes }: Partial<FakeSystem & Pick<Services, 'push'>> = {},
) {
  const os = Object.assign(fakeSystem(), changes);
  const now = () => Date.now() + os.clockErrorMs;
  const fix = () => new PrecisePosition(os.position!.lat, os.position!.lng, os.accuracyM, asPhoneTime(now()));
  const listen =
    <Listener>(listeners: Set<Listener>) =>
    (listener: Listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    };
  const prompt = (kind: keyof typeof os.answers) => async () => {
    os.prompts.push(kind);
    os.access = { ...os.access, [kind]: os.answers[kind] };
  };
  const appState = (): AppState => (os.inFront ? 'active' : 'background');

  const services: Services = {
    battery: {
      isOptimised: async () => os.isBatteryOptimised,
      async openSetting() {
        os.opened.push('battery setting');
      },
    },
    billing: fakeBilling(os, now),
    camera: { getPermission: async () => os.access.camera, requestPermission: prompt('camera') },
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
    legalPages: {
      urls: { terms: 'https://127.0.0.1:3/terms', privacyPolicy: 'https://127.0.0.1:3/privacy' },
      open: async (url) => void os.opened.push(url),
    },
    location: {
      getAccess: async () => os.access,
      requestForeground: prompt('foreground'),
      requestBackground: prompt('background'),
      watch: async (onFix) => listen(os.watchers)(onFix),
      watchHeading: async (onHeading) => listen(os.compasses)((degrees) => onHeading(degrees)),
      getFix: async () => fix(),
    },
    locationTask: {
      async start(options) {
        if (!os.inFront && options.notice) throw new Error('not in front');
        const notice = options.notice ?? os.task?.notice ?? null;
        os.task = { ...options, notice, accuracy: options.pace === 'sharing' ? 'high' : 'balanced' };
      },
      stop: async () => void (os.task = null),
      isRunning: async () => os.task !== null,
    },
    network: createNetwork(() => socketThrough(os, server)),
    notifications: {
      getPermission: async () => os.access.notifications,
      requestPermission: prompt('notifications'),
      getMutedChannels: async () => [...(os.access.mutedChannels ?? [])],
      async show(notification) {
        const { id, channel, delivery = 'sound' } = notification;
        if (os.access.notifications !== 'granted' || os.access.mutedChannels?.includes(channel))
          throw new Error('notifications are off');
        if (id && (delivery !== 'refresh' || os.tray.has(id))) os.tray.set(id, notification);
        if (delivery === 'sound') os.notifications.push({ ...notification, at: Date.now() });
      },
      withdraw: async (id) => void os.tray.delete(id),
      setWatchdog: async (id, notification, afterMs) =>
        void (os.watchdogs[id] = { ...notification, firesAt: Date.now() + afterMs }),
      cancelWatchdog: async (id: string) => void delete os.watchdogs[id],
      dismissAll: async () => void (os.notifications.splice(0), os.tray.clear()),
      onTap(listener) {
        if (os.launchTap) listener(os.launchTap);
        os.launchTap = null;
        return listen(os.listeners.tap)(listener);
      },
    },
    push,
    secureStorage: os.secureStorage,
    shareSheet: {
      async offer(text) {
        os.sharedTexts.push(text);
        return 'offered';
      },
    },
    storage: os.storage,
    streets: os.streets,
    versions: { app: '3.0.0 (7)', system: 'Android 15, Acme' },
    system: {
      now: () => asPhoneTime(now()),
      uptimeMs: () => performance.now(),
      appState,
      onAppStateChange: listen(os.listeners.appState),
      onNetworkChange: listen(os.listeners.network),
      isMetered: () => os.streets.isMetered,
      locale: () => ({
        languages: os.languages,
        region: os.region,
        timeZone: os.timeZone,
        usesFeet: os.usesFeet,
      }),
      openSettings: async (page) => void os.opened.push(page ? `${page} settings` : 'settings'),
      dial: async (number: string) => void os.opened.push(`tel:${number}`),
      vibrate: (outcome: string) => void os.vibrations.push(outcome),
    },
  };

  let loader = runtimeLoader(services);
  async function deliver(fixes: PhoneFix[]) {
    if (os.inFront) fixes.forEach((each) => os.watchers.forEach((onFix) => onFix(each)));
    else if (os.task) await runBackgroundCheck(phone.load, fixes);
  }
  const phone = {
    os,
    services,
    runtime: undefined as unknown as Runtime,
    state: () => phone.runtime.getState(),
    /** Starts the app's process, if it is not running. */
    load: async () => (phone.runtime = await loader()),
    /** Starts the app as someone who is past onboarding and has paid. */
    async subscribe(settings: Choices = {}) {
      await phone.load();
      await purchasePlan(phone.runtime, 'yearly');
      phone.choose({ ageConfirmed: true, ...settings });
      return phone;
    },
    choose: (choices: Choices): void =>
      phone.runtime.together(() => eventsFor(choices).forEach(phone.runtime.dispatch)),
    /** Ends the process. Storage and the registered location task stay. */
    kill() {
      phone.runtime.stop();
      os.watchers.clear();
      os.compasses.clear();
      loader = runtimeLoader(services);
    },
    setInFront(inFront: boolean) {
      os.inFront = inFront;
      os.listeners.appState.forEach((listener) => listener(appState()));
    },
    setNetwork(network: typeof os.network) {
      os.network = network;
      if (network !== 'silent') os.listeners.network.forEach((listener) => listener(network === 'up'));
    },
    tapNotification: ({ target }: LocalNotification) =>
      os.listeners.tap.forEach((listener) => target && listener(target)),
    /** Delivers a fix as the system would: to the open app's watchers, or else to the location task. */
    async moveTo(position: { lat: number; lng: number }, accuracyM = 10) {
      Object.assign(os, { position, accuracyM });
      if (os.inFront ? os.watchers.size === 0 : !os.task) return;
      // A test may skip the way there. The phone really is there, so it has a second fix to show for it.
      const isJump = phone.runtime
        ?.getState()
        .position.held.some((held) => !isWithinReach(held, phone.runtime.clock.stampFix(fix())));
      await deliver(isJump ? [fix().restamped(asPhoneTime(now() - 1000)), fix()] : [fix()]);
    },
    /** Delivers a single fix of a place where the phone is not. */
    strayTo: ({ lat, lng }: { lat: number; lng: number }, accuracyM = 10): Promise<void> =>
      deliver([new PrecisePosition(lat, lng, accuracyM, asPhoneTime(now()))]),
  };
  return phone;
}
