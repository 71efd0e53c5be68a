import { nearbyAreas, SECOND_MS, wayOut, type Approach, type WayOut } from '@cwm/core';
import { createSelector } from '@reduxjs/toolkit';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector } from '../../../hooks/useRuntime';
import { formatClock } from '../../../locales/times';
import { selectAreas, selectIsUpToDate, selectKnownOnlySince } from '../../../store/areas/selectors';
import { toPhoneTime } from '../../../store/clock/clock';
import { selectLocationProblem } from '../../../store/device/selectors';
import { selectAreasOutage } from '../../../store/link/selectors';
import { selectCourse, selectFix, selectPositionQuality } from '../../../store/position/selectors';
import type { State } from '../../../store/state';

/** Ages are given in minutes. */
export const AGE_TICK_MS = 5 * SECOND_MS;

/** Why the app cannot say that all is clear. */
export type Doubt = 'noLocation' | 'weak' | 'locating' | 'offline' | 'loading';

export interface Surroundings {
  /** Most pressing first. Empty without a good position. */
  readonly nearby: readonly Approach[];
  readonly wayOut: WayOut | null;
  readonly courseDeg: number | null;
  readonly doubt: Doubt | null;
  /** The clock time before which a freshly started server knows of no report. */
  readonly knownOnlySince: string | null;
  readonly now: number;
}

const selectPosition = (state: State): ReturnType<typeof selectFix> => selectFix(state, 'screen');

const selectNearby = createSelector(
  [selectPosition, selectAreas, selectCourse],
  (position, areas, courseDeg) => (position ? nearbyAreas(position, areas, courseDeg) : []),
);

export const selectWayOut = createSelector(
  [selectPosition, selectAreas],
  (position, areas) => position && wayOut(position, areas),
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
  const now = useNow(AGE_TICK_MS);
  return {
    nearby: useAppSelector(selectNearby),
    wayOut: useAppSelector(selectWayOut),
    courseDeg: useAppSelector(selectCourse),
    doubt: useAppSelector(selectDoubt),
    knownOnlySince: useAppSelector((state) => {
      const since = selectKnownOnlySince(state, now);
      return since === null ? null : formatClock(toPhoneTime(state, since));
    }),
    now,
  };
}
