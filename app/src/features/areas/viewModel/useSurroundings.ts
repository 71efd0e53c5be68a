import { nearbyAreas, type Approach } from '@cwm/core';
import { createSelector } from '@reduxjs/toolkit';
import { useAppSelector } from '../../../hooks/useRuntime';
import { selectAreas, selectIsUpToDate } from '../../../store/areas/selectors';
import { selectLocationProblem } from '../../../store/device/selectors';
import { selectAreasOutage } from '../../../store/link/selectors';
import { selectCourse, selectFix, selectPositionQuality } from '../../../store/position/selectors';
import type { State } from '../../../store/state';

/** Why the app cannot say that all is clear. */
export type Doubt = 'noLocation' | 'weak' | 'locating' | 'offline' | 'loading';

export interface Surroundings {
  /** Most pressing first. Empty without a good position. */
  readonly nearby: readonly Approach[];
  readonly doubt: Doubt | null;
}

const selectNearby = createSelector(
  [(state: State) => selectFix(state, 'screen'), selectAreas, selectCourse],
  (position, areas, courseDeg) => (position ? nearbyAreas(position, areas, courseDeg) : []),
);

function selectDoubt(state: State): Doubt | null {
  const problem = selectLocationProblem(state);
  if (problem && problem !== 'approximate') return 'noLocation';
  const quality = selectPositionQuality(state);
  if (quality !== 'good') return quality === 'weak' ? 'weak' : 'locating';
  if (selectIsUpToDate(state)) return null;
  return selectAreasOutage(state) ? 'offline' : 'loading';
}

export function useSurroundings(): Surroundings {
  return { nearby: useAppSelector(selectNearby), doubt: useAppSelector(selectDoubt) };
}
