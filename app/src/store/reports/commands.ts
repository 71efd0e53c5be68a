import {
  FIX_LIMITS,
  isSameReport,
  nextReportAt,
  ownReportOf,
  SECOND_MS,
  type Category,
  type CellId,
} from '@cwm/core';
import { hex } from '@scure/base';
import { t } from '../../locales/i18n';
import { selectAreas } from '../areas/selectors';
import { nextFound } from '../changes';
import { toastShown } from '../device/screenSlice';
import { requestFix } from '../position/commands';
import { selectFix } from '../position/selectors';
import type { Runtime } from '../runtime';
import type { State } from '../state';
import { within } from '../timing';
import { reportEvents, type ReportFailure } from './reportsSlice';
import { selectCanReport, selectNextReportAt, selectOwnCell } from './selectors';

const WAIT_FOR_FIX_MS = 5 * SECOND_MS;
const DEVICE_HASH_BYTES = 32;

/** `reportedEarlier`: the try before this one had arrived after all. */
type ReportOutcome = 'reported' | 'reportedEarlier' | 'rateLimited' | 'alreadySending' | ReportFailure;

function waitForCell(runtime: Runtime): Promise<CellId | null> {
  const { found, cancel } = nextFound(runtime.store, selectOwnCell);
  requestFix(runtime);
  return within(WAIT_FOR_FIX_MS, found)
    .catch(() => null)
    .finally(cancel);
}

function whyNoCell(state: State): ReportFailure {
  return (selectFix(state, 'any')?.accuracyM ?? 0) > FIX_LIMITS.report.accuracyM ? 'impreciseFix' : 'noFix';
}

async function sendCell(runtime: Runtime, cellId: CellId, category: Category): Promise<ReportOutcome> {
  const { dispatch, getState, now, services } = runtime;
  const deviceHash =
    getState().reports.deviceHash ?? hex.encode(services.crypto.randomBytes(DEVICE_HASH_BYTES));
  const own = ownReportOf({ cellId, category, sentAt: now() }, selectAreas(getState()));
  dispatch(reportEvents.reportSent({ own, deviceHash }));

  const answer = await runtime.link.report({ kind: 'report', cellId, category, deviceHash });
  if (answer.kind === 'unanswered') return 'unanswered';
  if (answer.kind === 'reported') {
    dispatch(reportEvents.reportAccepted({ at: now(), areaId: answer.areaId }));
    return 'reported';
  }
  if (answer.kind !== 'rateLimited' || answer.scope === 'network') {
    // The network's budget is not this phone's limit: the next report may well be taken.
    dispatch(reportEvents.reportRefused(null));
    return answer.kind === 'rateLimited' ? 'networkLimited' : answer.kind;
  }

  const blockedUntil = now() + answer.retryInSeconds * SECOND_MS;
  dispatch(reportEvents.reportRefused(blockedUntil));
  const { times, unansweredAt } = getState().reports;
  // The server counts only what it accepts, so a limit that dates from a lost report proves its arrival.
  if (unansweredAt === null || !isSameReport(blockedUntil, nextReportAt([...times, unansweredAt])))
    return 'rateLimited';
  dispatch(reportEvents.reportAccepted({ at: unansweredAt }));
  return 'reportedEarlier';
}

async function attempt(
  runtime: Runtime,
  category: Category,
  chosenCell: CellId | undefined,
): Promise<ReportOutcome> {
  const state = runtime.getState();
  if (selectNextReportAt(state) > runtime.now()) return 'rateLimited';
  if (!selectCanReport(state)) return 'unavailable';
  // With the cell at hand nothing is awaited, so the connection opens before the screen redraws.
  const cellId = chosenCell ?? selectOwnCell(state) ?? (await waitForCell(runtime));
  return cellId ? sendCell(runtime, cellId, category) : whyNoCell(runtime.getState());
}

/** Reports the walker's own cell, unless they chose one beside it. */
export async function sendReport(
  runtime: Runtime,
  category: Category,
  chosenCell?: CellId,
): Promise<ReportOutcome> {
  const { dispatch, getState, services } = runtime;
  if (getState().reports.sending) return 'alreadySending';
  dispatch(reportEvents.reportTapped(category));
  const outcome = await attempt(runtime, category, chosenCell).catch((): ReportOutcome => 'notSent');
  const hasArrived = outcome === 'reported' || outcome === 'reportedEarlier';
  const hasFailed = !hasArrived && outcome !== 'rateLimited' && outcome !== 'alreadySending';
  dispatch(reportEvents.reportEnded(hasFailed ? outcome : null));
  services.system.vibrate(hasArrived ? 'success' : 'failure');
  if (hasArrived) dispatch(toastShown(t(outcome === 'reported' ? 'report.thanks' : 'report.arrivedEarlier')));
  return outcome;
}
