import {
  blockAround,
  catchUpFrom,
  hasElapsed,
  MINUTE_MS,
  REFRESH_INTERVAL_MS,
  SECOND_MS,
  type LinkNeeds,
  type RegionTileId,
} from '@cwm/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectAlertsActive, selectIsUnlocked } from './account/selectors';
import {
  isStale,
  selectChannels,
  selectContactsNeedLink,
  selectIsSharing,
  selectIsStopping,
  selectPairings,
} from './contacts/selectors';
import type { TaskNeeds } from './position/locationTask';
import { selectFix, selectRestState } from './position/selectors';
import type { State } from './state';

// What has to run, given what every domain wants. No domain imports this: `startRuntime` hands each its part.

/** While the walker rests, the areas are refreshed this often: 14 times an hour, and within 5 minutes. */
const RESTING_REFRESH_MS = 4.25 * MINUTE_MS;
const LONGEST_RETRY_MS = {
  awake: [7.5 * SECOND_MS, 15 * SECOND_MS],
  dozing: [RESTING_REFRESH_MS, RESTING_REFRESH_MS + 15 * SECOND_MS],
} as const;

/** A running share goes on after a lapse, and still tells contacts about areas. */
export const selectNeedsAreas = (state: State): boolean => selectIsUnlocked(state) || selectIsSharing(state);

export const selectWantedRegionTileIds = createSelector(
  [
    (state: State) => (selectNeedsAreas(state) ? state.region.centreTileId : null),
    (state: State) =>
      selectIsUnlocked(state) && state.device.inFront ? state.region.viewedRegionTileId : null,
  ],
  (...centres): RegionTileId[] => [
    ...new Set(centres.flatMap((tileId) => (tileId ? blockAround(tileId) : []))),
  ],
);

/** A contact is waiting for a position, or for the Stop that takes it off their map. */
const selectOwesContact = (state: State): boolean => selectIsSharing(state) || selectIsStopping(state);

export const selectNeedsBackground = (state: State): boolean =>
  selectAlertsActive(state) || selectOwesContact(state);

export const selectIsAwake = (state: State): boolean =>
  state.device.inFront ||
  state.device.saveFailed ||
  state.link.status !== 'idle' ||
  selectNeedsBackground(state);

/** The phone lies in a pocket or on a table, and nobody is waiting for news from it or through it. */
export const selectIsDozing = (state: State): boolean =>
  selectRestState(state) === 'resting' &&
  !state.device.inFront &&
  !selectOwesContact(state) &&
  !selectPairings(state).some(({ theirFix }) => theirFix && !isStale(theirFix, state.region.synced?.at ?? 0));

/** Beside an area, fixes keep their walking pace, so that setting off is noticed before its edge. */
const selectNeedsFewFixes = (state: State): boolean =>
  selectIsDozing(state) && state.alerts.shownIds.length === 0;

export const selectTaskNeeds = (state: State): TaskNeeds => ({
  isWanted: selectNeedsBackground(state),
  isForAlerts: selectAlertsActive(state),
  isForSharing: selectIsSharing(state),
  needsFewFixes: selectNeedsFewFixes(state),
});

function isLinkWanted(state: State, now: number): boolean {
  if (selectOwesContact(state)) return true;
  if (state.device.inFront) return selectIsUnlocked(state) || selectContactsNeedLink(state);
  if (!selectAlertsActive(state)) return false;
  const { synced, centreTileId } = state.region;
  const isOlderThan = (ageMs: number): boolean =>
    synced?.centreTileId !== centreTileId || hasElapsed(ageMs, synced.at, now);
  if (selectIsDozing(state)) return isOlderThan(RESTING_REFRESH_MS);
  // Android may start the app anew for each batch of fixes, and each would make a connection.
  return state.link.connection > 0 || isOlderThan(REFRESH_INTERVAL_MS);
}

export function selectLinkNeeds(state: State, now: number): LinkNeeds {
  const tileIds = selectWantedRegionTileIds(state);
  return {
    isWanted: isLinkWanted(state, now),
    longestRetryMs: LONGEST_RETRY_MS[selectIsDozing(state) ? 'dozing' : 'awake'],
    tileIds,
    since: catchUpFrom(state.region.coverage, tileIds, now),
    walker: selectFix(state, 'alert'),
    channels: selectChannels(state),
    pushToken: state.settings.pushToken ?? undefined,
  };
}
