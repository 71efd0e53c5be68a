import { ALERT_RADIUS_M, areasWithin, isInside, wayOut, type WayOut } from '@cwm/core';
import { changeWatcher } from '../changes';
import { selectFix } from '../position/selectors';
import type { Effect, Runtime } from '../runtime';
import type { State } from '../state';
import { selectAreas } from './selectors';
import { wayOutChanged } from './wayOutSlice';

/** From the fix that alerts go by. */
export const selectWayOut = (state: State): WayOut | null => state.wayOut.way;

/** Works out each way out from the one before, which is what keeps it steady. */
export function findWayOut({ getState, dispatch }: Runtime): Effect {
  const hasChanged = changeWatcher();
  return () => {
    const state = getState();
    const position = selectFix(state, 'alert');
    const areas = selectAreas(state);
    if (!hasChanged(position, areas)) return;

    const before = state.wayOut;
    const close = position ? areasWithin(position, areas, ALERT_RADIUS_M.default) : [];
    if (position && close.some(isInside))
      dispatch(wayOutChanged({ way: wayOut(position, areas, before.way), hasBeenInside: true }));
    else if (before.way || (before.hasBeenInside && close.length === 0))
      dispatch(wayOutChanged({ way: null, hasBeenInside: close.length > 0 }));
  };
}
