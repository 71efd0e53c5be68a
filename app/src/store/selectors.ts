import { blockAround, nextReportAt, onePerCell, type PrecisePosition, type TileId } from '@cwm/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectContactsNeedLink, selectIsSharing } from './contacts/selectors';
import type { State } from './createStore';

export const selectIsUnlocked = ({ settings, entitlement }: State): boolean =>
  settings.ageConfirmed && entitlement.status === 'active';

export const selectAlertsActive = (state: State): boolean =>
  state.settings.alertsOn && selectIsUnlocked(state);

export const selectNeedsBackground = (state: State): boolean =>
  selectAlertsActive(state) || selectIsSharing(state);

export const selectIsAwake = (state: State): boolean =>
  state.device.inFront || state.device.saveFailed || selectNeedsBackground(state);

/** A running share goes on after a lapse, and still tells contacts about areas. */
export const selectNeedsAreas = (state: State): boolean => selectIsUnlocked(state) || selectIsSharing(state);

export const selectNeedsLink = (state: State): boolean =>
  selectNeedsBackground(state) ||
  (state.device.inFront && (selectIsUnlocked(state) || selectContactsNeedLink(state)));

/** One per cell. */
export const selectAreas = createSelector([(state: State) => state.areas], onePerCell);

export const selectWantedTileIds = createSelector(
  [
    (state: State) => (selectNeedsAreas(state) ? state.sync.centreTileId : null),
    (state: State) => (selectIsUnlocked(state) && state.device.inFront ? state.session.viewedTileId : null),
  ],
  (...centres): TileId[] => [...new Set(centres.flatMap((tileId) => (tileId ? blockAround(tileId) : [])))],
);

/** The fix to draw. */
export function selectWalker({ position }: State): PrecisePosition | null {
  return { good: position.forAlerts, weak: position.latest, none: null }[position.quality];
}

export type LocationProblem = 'notAsked' | 'denied' | 'servicesOff' | 'approximate';

export function selectLocationProblem({ device: { access } }: State): LocationProblem | null {
  if (!access) return null;
  // First, because iOS also reports the permission as denied while the services are off.
  if (!access.servicesOn) return 'servicesOff';
  if (access.foreground !== 'granted') return access.foreground === 'denied' ? 'denied' : 'notAsked';
  return access.precise ? null : 'approximate';
}

export function selectCanLocate({ device: { access } }: State): boolean {
  return access?.foreground === 'granted' && access.servicesOn;
}

export type AlertProblem = 'location' | 'notifications' | 'background' | 'taskStopped';

/** Why alerts or a share, though switched on, cannot work. */
export function selectAlertProblem(state: State): AlertProblem | null {
  const { access, taskStopped } = state.device;
  if (!access || !selectNeedsBackground(state)) return null;
  if (selectLocationProblem(state)) return 'location';
  if (selectAlertsActive(state) && access.notifications !== 'granted') return 'notifications';
  if (selectAlertsActive(state) && access.background !== 'granted') return 'background';
  return taskStopped ? 'taskStopped' : null;
}

export const selectNextReportAt = ({ reports }: State): number =>
  Math.max(nextReportAt(reports.times), reports.blockedUntil ?? -Infinity);

/** The walker's whole block is loaded and the server is answering. */
export function selectIsUpToDate({ link, sync: { centreTileId } }: State): boolean {
  const isLoaded = (tileId: TileId): boolean => link.loadedTileIds.includes(tileId);
  return link.status === 'live' && centreTileId !== null && blockAround(centreTileId).every(isLoaded);
}

export const selectCanReport = (state: State): boolean =>
  selectIsUnlocked(state) && state.link.status !== 'offline' && !selectLocationProblem(state);
