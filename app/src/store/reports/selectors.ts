import { cellOf, nextReportAt, type CellId } from '@cwm/core';
import { selectIsUnlocked } from '../account/selectors';
import { selectLocationProblem } from '../device/selectors';
import { selectFix } from '../position/selectors';
import type { State } from '../state';

export const selectNextReportAt = ({ reports }: State): number =>
  Math.max(nextReportAt(reports.times), reports.blockedUntil ?? -Infinity);

export const selectCanReport = (state: State): boolean =>
  selectIsUnlocked(state) && state.link.status !== 'offline' && !selectLocationProblem(state);

/** The walker's own cell, if their position is good enough to name it. */
export function selectOwnCell(state: State): CellId | null {
  const fix = selectFix(state, 'report');
  return fix && cellOf(fix);
}
