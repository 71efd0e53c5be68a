import { nextCentreTile } from '@cwm/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectWalker } from '../position/selectors';
import type { Effect, Need, Runtime } from '../runtime';
import type { State } from '../state';
import { areasExpired } from './areasSlice';
import { centreTileEntered } from './regionSlice';

const selectNextExpiry = createSelector([(state: State) => state.areas], (areas) =>
  areas.reduce((earliest, area) => Math.min(earliest, area.expiresAt), Infinity),
);

/** It need not wait for a known time: an area that a wrong clock drops is downloaded again. */
export function expireAreas({ getState, dispatch, now: clock }: Runtime): Effect {
  return () => {
    const now = clock();
    if (selectNextExpiry(getState()) <= now) dispatch(areasExpired(now));
  };
}

/** Moves the subscribed block with the walker. Its tile is stored, so not while no areas are needed, as after Reset App. */
export function followWalker({ getState, dispatch }: Runtime, selectNeedsAreas: Need): Effect {
  return () => {
    if (!selectNeedsAreas(getState())) return;
    const { centreTileId } = getState().region;
    const walker = selectWalker(getState());
    const next = walker && nextCentreTile(centreTileId, walker);
    if (next && next !== centreTileId) dispatch(centreTileEntered(next));
  };
}
