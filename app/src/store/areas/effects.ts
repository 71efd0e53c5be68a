import { nextCentreRegionTile, type WarningArea } from '@cwm/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectIsTimeGuessed } from '../clock/clock';
import { selectWalker } from '../position/selectors';
import type { Effect, Need, Runtime } from '../runtime';
import type { State } from '../state';
import { areasExpired, areasReceived } from './areasSlice';
import { expiredAreasChanged } from './expiredAreasSlice';
import { centreRegionTileEntered } from './regionSlice';

const selectNextExpiry = createSelector([(state: State) => state.areas], (areas) =>
  areas.reduce((earliest, area) => Math.min(earliest, area.expiresAt), Infinity),
);

const selectLatestExpired = createSelector([(state: State) => state.expiredAreas], (areas) =>
  areas.reduce((latest, area) => Math.max(latest, area.expiresAt), -Infinity),
);

/**
 * It need not wait for a known time. An area that a wrong time drops is downloaded again, and until the server
 * is reached it is kept aside, to come back if the time goes back.
 */
export function expireAreas({ getState, dispatch, clock }: Runtime): Effect {
  return () => {
    const state = getState();
    const { areas, expiredAreas } = state;
    const now = clock.now();
    const hasEnded = ({ expiresAt }: WarningArea): boolean => expiresAt <= now;
    if (selectNextExpiry(state) <= now) {
      if (selectIsTimeGuessed(state))
        dispatch(expiredAreasChanged([...expiredAreas, ...areas.filter(hasEnded)]));
      dispatch(areasExpired(now));
    } else if (expiredAreas.length > 0 && !selectIsTimeGuessed(state)) {
      dispatch(expiredAreasChanged([]));
    } else if (selectLatestExpired(state) > now) {
      // The known areas go last, so that a newer copy of an area wins.
      dispatch(areasReceived([...expiredAreas.filter((area) => !hasEnded(area)), ...areas]));
      dispatch(expiredAreasChanged(expiredAreas.filter(hasEnded)));
    }
  };
}

/** Moves the subscribed block with the walker. Its tile is stored, so not while no areas are needed, as after Reset App. */
export function followWalker({ getState, dispatch }: Runtime, selectNeedsAreas: Need): Effect {
  return () => {
    if (!selectNeedsAreas(getState())) return;
    const { centreTileId } = getState().region;
    const walker = selectWalker(getState());
    const next = walker && nextCentreRegionTile(centreTileId, walker);
    if (next && next !== centreTileId) dispatch(centreRegionTileEntered(next));
  };
}
