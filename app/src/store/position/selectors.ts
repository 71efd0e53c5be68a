import { sideOf, type FixUse, type PrecisePosition, type RestState } from '@cwm/core';
import type { State } from '../state';

export const selectFix = ({ position }: State, use: FixUse): PrecisePosition | null => position.judged[use];

/** The fix to draw, however poor. */
export const selectWalker = (state: State): PrecisePosition | null =>
  selectFix(state, 'screen') ?? selectFix(state, 'any');

export function selectPositionQuality(state: State): 'none' | 'weak' | 'good' {
  if (selectFix(state, 'screen')) return 'good';
  return selectFix(state, 'any') ? 'weak' : 'none';
}

export const selectRestState = ({ position }: State): RestState => position.judged.restState;

/** The bearing that the walker is moving along. Null while they stand, and once they have turned from it. */
export function selectCourse({ position: { judged, compassDeg } }: State): number | null {
  const { courseDeg } = judged;
  const hasTurned = courseDeg !== null && compassDeg !== null && sideOf(compassDeg, courseDeg) !== 'ahead';
  return hasTurned ? null : courseDeg;
}

/** Which way the walker faces: by the compass, or else by their course. */
export const selectHeading = (state: State): number | null =>
  state.position.compassDeg ?? selectCourse(state);
