import type { Delivery, Level, PhoneFix, PhoneTime, PushGateway, Sha256 } from '@cwm/core';
import type { BatteryService } from './batteryTypes';
import type { Billing } from './billing';
import type { KeyValueStorage } from './keyValueStorage';
import type { Network } from './network';
import type { ShareSheetService } from './shareSheetTypes';
import type { StreetsService } from './streetsTypes';
import type { TaskPace } from './taskPace';

export type Unsubscribe = () => void;
export type Permission = 'undetermined' | 'granted' | 'denied';

export interface LocationAccess {
  readonly foreground: Permission;
  readonly background: Permission;
  /** False when the user granted only an approximate position. */
  readonly precise: boolean;
  readonly servicesOn: boolean;
  /** Android only. Without Google Play services the location library gets no position. */
  readonly lacksPlayServices?: boolean;
}

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  requestForeground(): Promise<void>;
  requestBackground(): Promise<void>;
  /** Delivers fixes while the app is in front. */
  watch(onFix: (fix: PhoneFix) => void): Promise<Unsubscribe>;
  /** Degrees from true north that the top of the phone points to. Null while the compass is unsure. */
  watchHeading(onHeading: (degrees: number | null) => void): Promise<Unsubscribe>;
  getFix(): Promise<PhoneFix>;
}

export interface CameraService {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<void>;
}

export interface LocationTaskOptions {
  readonly pace: TaskPace;
  /** Android shows this for as long as the task runs. Null, from a pocket, leaves it as it is. */
  readonly notice: { readonly title: string; readonly body: string } | null;
}

export interface LocationTask {
  /** Starts the task or changes its options. Android takes a notice only while the app is in front. */
  start(options: LocationTaskOptions): Promise<void>;
  stop(): Promise<void>;
  isRunning(): Promise<boolean>;
}

export type NotificationChannel = `level${Level}` | 'contacts' | 'status';
export type NotificationTarget = { readonly areaId: string } | { readonly pairingId: string };

export interface LocalNotification {
  /** A notification replaces the one with the same id. */
  readonly id?: string;
  /** It sounds unless this says otherwise. */
  readonly delivery?: Delivery;
  readonly channel: NotificationChannel;
  readonly title: string;
  readonly body: string;
  /** Its banner then comes before any that names none. */
  readonly namesFight?: boolean;
  /** For iOS, where each rewrite lights the screen: words that stay true without one. */
  readonly dated?: {
    /** Says at what time the distances held. */
    readonly subtitle: string;
    readonly body: string;
    /** Stays the same while only distances and ages change. */
    readonly gist: string;
  };
  /** What a tap opens. */
  readonly target?: NotificationTarget;
}

export type WatchdogId = 'alerts' | 'sharing' | 'test';

export interface NotificationService {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<void>;
  /** For this long after a sound, a silent rewrite would cut off the sound and the vibration. */
  readonly rewriteStopsSoundMs?: number;
  /** Android lets the user switch off single channels. */
  getMutedChannels(): Promise<NotificationChannel[]>;
  /** Rejects when the user would not see it. */
  show(notification: LocalNotification): Promise<void>;
  withdraw(id: string): Promise<void>;
  /** Has the system show this later, even if the app is gone by then. It replaces the one set before. */
  setWatchdog(id: WatchdogId, notification: LocalNotification, afterMs: number): Promise<void>;
  cancelWatchdog(id: WatchdogId): Promise<void>;
  dismissAll(): Promise<void>;
  /** Also reports the tap that started the app. */
  onTap(listener: (target: NotificationTarget) => void): Unsubscribe;
}

export interface CryptoService {
  randomBytes(length: number): Uint8Array;
  randomUuid(): string;
  readonly sha256: Sha256;
}

/** `inactive`: still on screen, but under a system prompt or in the app switcher. */
export type AppState = 'active' | 'inactive' | 'background';

export interface Locale {
  /** Language codes, most preferred first. */
  readonly languages: string[];
  readonly region: string | null;
  readonly timeZone: string | null;
  readonly usesFeet: boolean;
}

export interface SystemService {
  /** The phone's own clock, which may be wrong. */
  now(): PhoneTime;
  /** Unmoved by changes to that clock, but it may stand still while the phone sleeps. */
  uptimeMs(): number;
  appState(): AppState;
  onAppStateChange(listener: (appState: AppState) => void): Unsubscribe;
  /** Fires when the phone gains, loses or changes its network. */
  onNetworkChange(listener: (connected: boolean) => void): Unsubscribe;
  /** The network is paid for by the byte, as mobile data is. */
  isMetered(): boolean;
  locale(): Locale;
  /** The app's own page, or where the system has one that an app may open, that of the location switch. */
  openSettings(page?: 'location'): Promise<void>;
  dial(number: string): Promise<void>;
  vibrate(outcome: 'success' | 'failure'): void;
}

export type LegalPage = 'terms' | 'privacyPolicy';

export interface LegalPages {
  /** A release for phones has both addresses. Any other build has those that it was given. */
  readonly urls: Readonly<Partial<Record<LegalPage, string>>>;
  /** Shows the page in the phone's browser. */
  open(url: string): Promise<void>;
}

export interface AppConfig {
  readonly serverUrl: string;
  readonly tileUrl: string;
  /** Whom the map credits beside OpenStreetMap. */
  readonly tileCredit?: string;
  readonly edition: 'phone' | 'trial' | 'demo';
}

export interface Versions {
  readonly app: string;
  readonly system: string;
}

/** Everything outside the store. The store is handed these, so it runs the same with no phone. */
export interface Services {
  readonly battery: BatteryService;
  readonly billing: Billing;
  readonly camera: CameraService;
  /** Rejects with `StorageInUse` when another copy of the app is running on the same data. */
  readonly claimStorage: () => Promise<void>;
  readonly config: AppConfig;
  readonly crypto: CryptoService;
  readonly legalPages: LegalPages;
  readonly location: LocationService;
  readonly locationTask: LocationTask;
  readonly network: Network;
  readonly notifications: NotificationService;
  readonly push: PushGateway;
  readonly secureStorage: KeyValueStorage;
  readonly shareSheet: ShareSheetService;
  readonly storage: KeyValueStorage;
  readonly streets: StreetsService;
  readonly system: SystemService;
  readonly versions: Versions;
}
