import {
  areasWithin,
  certainLevel,
  nearbyAreas,
  SECOND_MS,
  type Approach,
  type Level,
  type WarningArea,
  type WayOut,
} from '@cwm/core';
import { createSelector } from '@reduxjs/toolkit';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector } from '../../../hooks/useRuntime';
import { formatClock } from '../../../locales/times';
import { selectAreas, selectIsUpToDate, selectKnownOnlySince } from '../../../store/areas/selectors';
import { selectWayOut } from '../../../store/areas/wayOut';
import { toPhoneTime } from '../../../store/clock/clock';
import { selectLocationProblem } from '../../../store/device/selectors';
import { selectAreasOutage } from '../../../store/link/selectors';
import { selectCourse, selectFix, selectPositionQuality } from '../../../store/position/selectors';
import type { State } from '../../../store/state';
import { selectEventOf, type EventOf } from './selectEvents';

/** Ages are given in minutes. */
export const AGE_TICK_MS = 5 * SECOND_MS;
/** A fix that is better than this is taken at its word, since an edge is no more exact. */
const ROUGH_FIX_M = 30;

/** Why the app cannot say that all is clear. */
export type WalkerDoubt = 'noLocation' | 'weak' | 'locating' | 'offline' | 'loading';

export interface Surroundings {
  /** Most pressing first. Empty without a good position. */
  readonly nearby: readonly Approach[];
  /** With a poor position: an area at its middle, and the level that holds all of its accuracy ring. */
  readonly surelyInside: { readonly area: WarningArea; readonly level: Level } | null;
  readonly eventOf: EventOf;
  readonly wayOut: WayOut | null;
  /** The walker is in an area, or has left one and is still near an edge. */
  readonly hasBeenInside: boolean;
  /** The fix is too rough to rule out that the walker is in an area. */
  readonly mayBeInside: boolean;
  readonly courseDeg: number | null;
  readonly doubt: WalkerDoubt | null;
  /** The clock time before which a freshly started server knows of no report. */
  readonly knownOnlySince: string | null;
  readonly now: number;
}

const selectPosition = (state: State): ReturnType<typeof selectFix> => selectFix(state, 'screen');

const selectNearby = createSelector(
  [selectPosition, selectAreas, selectCourse],
  (position, areas, courseDeg) => (position ? nearbyAreas(position, areas, courseDeg) : []),
);

function selectMayBeInside(state: State): boolean {
  const accuracyM = selectPosition(state)?.accuracyM ?? 0;
  return accuracyM > ROUGH_FIX_M && selectNearby(state).some(({ edgeM }) => edgeM < accuracyM);
}

const selectSurelyInside = createSelector(
  [(state: State) => (selectPosition(state) ? null : selectFix(state, 'any')), selectAreas],
  (poorFix, areas): Surroundings['surelyInside'] => {
    if (!poorFix) return null;
    const [holding] = areasWithin(poorFix, areas, 0);
    const level = certainLevel(poorFix, poorFix.accuracyM, areas);
    return holding && level ? { area: holding.area, level } : null;
  },
);

/** The screens ask for a more recent fix than alerts do. */
export const selectShownWayOut = (state: State): WayOut | null =>
  selectPosition(state) && selectWayOut(state);

function selectDoubt(state: State): WalkerDoubt | null {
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
    surelyInside: useAppSelector(selectSurelyInside),
    eventOf: useAppSelector(selectEventOf),
    wayOut: useAppSelector(selectShownWayOut),
    hasBeenInside: useAppSelector((state) => state.wayOut.hasBeenInside),
    mayBeInside: useAppSelector(selectMayBeInside),
    courseDeg: useAppSelector(selectCourse),
    doubt: useAppSelector(selectDoubt),
    knownOnlySince: useAppSelector((state) => {
      const since = selectKnownOnlySince(state, now);
      return since === null ? null : formatClock(toPhoneTime(state, since));
    }),
    now,
  };
}
