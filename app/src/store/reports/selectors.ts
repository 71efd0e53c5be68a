import { cellOf, nextReportAt, type CellId } from '@cwm/core';
import { selectIsUnlocked } from '../account/selectors';
import { selectLocationProblem } from '../device/selectors';
import { selectFix } from '../position/selectors';
import type { State } from '../state';
import type { ReportFailure } from './reportsSlice';

export const selectNextReportAt = ({ reports }: State): number =>
  Math.max(nextReportAt(reports.times), reports.blockedUntil ?? -Infinity);

export const selectCanReport = (state: State): boolean =>
  selectIsUnlocked(state) && state.link.status !== 'offline' && !selectLocationProblem(state);

/** The walker's own cell, if their position is good enough to name it. */
export function selectOwnCell(state: State): CellId | null {
  const fix = selectFix(state, 'report');
  return fix && cellOf(fix);
}

/**
 * `causeGone`: what stopped the report has passed. `stillUnanswered`: a second try has to wait for the server.
 * `longUnanswered`: a second try would now count as new.
 */
export type ShownFailure = ReportFailure | 'causeGone' | 'stillUnanswered' | 'longUnanswered';

/** Why the last tap warned nobody, in terms that still hold. */
export function selectReportFailure(state: State): ShownFailure | null {
  const { failure, unansweredAt } = state.reports;
  if (failure === 'unanswered' && unansweredAt === null) return 'longUnanswered';
  if (failure === 'unanswered' && state.link.status === 'offline') return 'stillUnanswered';
  const wasForPosition = failure === 'noFix' || failure === 'impreciseFix';
  if (wasForPosition && selectOwnCell(state)) return 'causeGone';
  const wasForLink = failure === 'unavailable' || failure === 'notSent';
  return wasForLink && selectCanReport(state) ? 'causeGone' : failure;
}
