// Everything that the record of failures can say. An error's own message never enters the record, since it
// may hold a path, a tile, a key or a position.
import type { Services } from '../../services/types';
import { EFFECT_ORDER } from '../effectOrder';

/**
 * The calls whose failure is recorded. Left out are those that would show that the phone's owner reported:
 * `network.report`, `system.vibrate` and `crypto.randomBytes`. A report also calls `location.getFix`, but so does
 * every opening of the app.
 */
export const RECORDED_CALLS = {
  battery: ['isOptimised', 'openSetting'],
  billing: ['getPlans', 'purchase', 'restore', 'getEntitlement', 'manage'],
  camera: ['getPermission', 'requestPermission'],
  crypto: ['randomUuid', 'sha256'],
  legalPages: ['open'],
  location: ['getAccess', 'requestForeground', 'requestBackground', 'watch', 'watchHeading', 'getFix'],
  locationTask: ['start', 'stop', 'isRunning'],
  network: ['connect'],
  notifications: [
    'getPermission',
    'requestPermission',
    'getMutedChannels',
    'show',
    'withdraw',
    'setWatchdog',
    'cancelWatchdog',
    'dismissAll',
  ],
  push: ['register', 'unregister'],
  secureStorage: ['getItem', 'setItem', 'removeItem'],
  shareSheet: ['offer'],
  storage: ['getItem', 'setItem', 'removeItem'],
  streets: ['list', 'fetch', 'forget', 'erase'],
  system: ['openSettings', 'dial'],
} as const satisfies { [Service in keyof Services]?: readonly (keyof Services[Service])[] };

export type RecordedService = keyof typeof RECORDED_CALLS;

// The effect that keeps own reports has work to do, and so a way to fail, mostly after a report.
const RECORDED_EFFECTS = EFFECT_ORDER.filter((name) => name !== 'keepOwnReports');

const EFFECT_FAULTS = ['threw', 'neverSettled'] as const;
export type EffectFault = (typeof EFFECT_FAULTS)[number];

const OTHER_FAILURES = ['screen.threw', 'backgroundCheck.unfinished', 'storedAreas.unreadable'] as const;

export type FailureName =
  | { [S in RecordedService]: `${S}.${(typeof RECORDED_CALLS)[S][number]}` }[RecordedService]
  | `effect.${(typeof RECORDED_EFFECTS)[number]}.${EffectFault}`
  | (typeof OTHER_FAILURES)[number];

const FAILURE_NAMES = new Set<string>([
  ...Object.entries(RECORDED_CALLS).flatMap(([service, calls]) => calls.map((call) => `${service}.${call}`)),
  ...RECORDED_EFFECTS.flatMap((effect) => EFFECT_FAULTS.map((fault) => `effect.${effect}.${fault}`)),
  ...OTHER_FAILURES,
]);

export const isFailureName = (name: string): name is FailureName => FAILURE_NAMES.has(name);
