// The state of each thing that alerts depend on.
import { forbidsWholeRegions, LEVELS } from '@cwm/core';
import type { AppConfig, NotificationChannel } from '../../services/types';
import { selectIsUnlocked } from '../account/selectors';
import { channelOfLevel } from '../device/notifications';
import { selectLocationProblem } from '../device/selectors';
import { selectAreasOutage } from '../link/selectors';
import { selectPositionQuality } from '../position/selectors';
import type { State } from '../state';
import { selectMustAskForOsm } from '../streets/selectors';

/** `neutral`: it is not known yet, or this device cannot do it. */
export type Verdict = 'good' | 'bad' | 'neutral';

/** Each finding is a check's name and its state. */
export const VERDICTS = {
  'alerts.on': 'good',
  'alerts.off': 'bad',
  'alerts.locked': 'bad',
  'location.good': 'good',
  'location.none': 'bad',
  'location.weak': 'bad',
  'location.notAsked': 'bad',
  'location.denied': 'bad',
  'location.servicesOff': 'bad',
  'location.noPlayServices': 'bad',
  'location.approximate': 'bad',
  'background.granted': 'good',
  'background.inBrowser': 'neutral',
  'background.undetermined': 'bad',
  'background.denied': 'bad',
  'background.stopped': 'bad',
  'notifications.granted': 'good',
  'notifications.inBrowser': 'good',
  'notifications.undetermined': 'bad',
  'notifications.denied': 'bad',
  'notifications.muted': 'bad',
  'battery.exempt': 'good',
  'battery.optimised': 'bad',
  'server.live': 'good',
  'server.connecting': 'neutral',
  'server.idle': 'neutral',
  'server.offline': 'bad',
  'server.busy': 'bad',
  'streets.kept': 'good',
  'streets.viewed': 'good',
  'streets.none': 'bad',
  'streets.notAccepted': 'bad',
  'streets.overAllowance': 'bad',
  'streets.unavailable': 'bad',
} as const satisfies Record<string, Verdict>;

export type Finding = keyof typeof VERDICTS;
export type CheckName = Finding extends `${infer Name}.${string}` ? Name : never;

/** Those that are switched off although the settings rely on them. */
export function selectMutedChannels({ settings, device }: State): NotificationChannel[] {
  const needed = LEVELS.filter((level) => level >= settings.minLevel).map(channelOfLevel);
  needed.push('status');
  if (settings.contactAlertsOn) needed.push('contacts');
  return needed.filter((channel) => device.access?.mutedChannels.includes(channel));
}

function checkAlerts(state: State): Finding {
  if (!selectIsUnlocked(state)) return 'alerts.locked';
  return state.settings.alertsOn ? 'alerts.on' : 'alerts.off';
}

function checkLocation(state: State): Finding {
  return `location.${selectLocationProblem(state) ?? selectPositionQuality(state)}`;
}

function checkBackground({ device }: State, { edition }: AppConfig): Finding {
  if (edition !== 'phone') return 'background.inBrowser';
  const permission = device.access?.background ?? 'undetermined';
  return permission === 'granted' && device.taskStopped ? 'background.stopped' : `background.${permission}`;
}

function checkNotifications(state: State, { edition }: AppConfig): Finding {
  const permission = state.device.access?.notifications ?? 'undetermined';
  if (permission !== 'granted') return `notifications.${permission}`;
  if (edition !== 'phone') return 'notifications.inBrowser';
  return selectMutedChannels(state).length > 0 ? 'notifications.muted' : 'notifications.granted';
}

function checkBattery({ checkup: { isBatteryOptimised } }: State): Finding | null {
  if (isBatteryOptimised === null) return null;
  return isBatteryOptimised ? 'battery.optimised' : 'battery.exempt';
}

function checkServer(state: State): Finding {
  return `server.${selectAreasOutage(state) ?? state.link.status}`;
}

function checkStreets(state: State, config: AppConfig): Finding {
  const { isOverAllowance, isUnavailable, keptBytes } = state.streets.summary;
  if (selectMustAskForOsm(state, config)) return 'streets.notAccepted';
  if (isOverAllowance) return 'streets.overAllowance';
  if (isUnavailable) return 'streets.unavailable';
  if (forbidsWholeRegions(config.tileUrl)) return 'streets.viewed';
  return keptBytes > 0 ? 'streets.kept' : 'streets.none';
}

const CHECKS = [
  checkAlerts,
  checkLocation,
  checkBackground,
  checkNotifications,
  checkBattery,
  checkServer,
  checkStreets,
];

export function selectFindings(state: State, config: AppConfig): Finding[] {
  return CHECKS.flatMap((check) => check(state, config) ?? []);
}
