import { nearbyAreas, type Approach } from '@cwm/core';
import { createSelector } from '@reduxjs/toolkit';
import { useAppSelector } from '../../../hooks/useRuntime';
import type { State } from '../../../store/createStore';
import { selectAreas, selectIsUpToDate, selectLocationProblem } from '../../../store/selectors';

/** Why the app cannot say that all is clear. */
export type Doubt = 'noLocation' | 'weak' | 'locating' | 'offline' | 'loading';

export interface Surroundings {
  /** Most pressing first. Empty without a good position. */
  readonly nearby: readonly Approach[];
  readonly doubt: Doubt | null;
}

export const selectGoodPosition = ({ position }: State): State['position']['forAlerts'] =>
  position.quality === 'good' ? position.forAlerts : null;

const selectNearby = createSelector([selectGoodPosition, selectAreas], (position, areas) =>
  position ? nearbyAreas(position, areas) : [],
);

function selectDoubt(state: State): Doubt | null {
  const problem = selectLocationProblem(state);
  if (problem && problem !== 'approximate') return 'noLocation';
  if (state.position.quality !== 'good') return state.position.quality === 'weak' ? 'weak' : 'locating';
  if (selectIsUpToDate(state)) return null;
  return state.link.status === 'offline' ? 'offline' : 'loading';
}

export function useSurroundings(): Surroundings {
  return { nearby: useAppSelector(selectNearby), doubt: useAppSelector(selectDoubt) };
}
