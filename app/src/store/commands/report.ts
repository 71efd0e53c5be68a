import {
  cellOf,
  dailyDeviceHash,
  fixFault,
  nextReportAt,
  REPORT_FIX,
  SECOND_MS,
  type Category,
  type CellId,
} from '@cwm/core';
import type { State } from '../createStore';
import type { Runtime } from '../runtime';
import { selectCanReport, selectNextReportAt } from '../selectors';
import { alertsLogged } from '../slices/alerts';
import { isSameReport, reportAccepted, reportLimitsChanged } from '../slices/reports';
import { sessionChanged } from '../slices/session';
import { within } from '../timing';
import { requestFix } from './fixes';

const WAIT_FOR_FIX_MS = 5 * SECOND_MS;

export type ReportFailure =
  'unavailable' | 'noFix' | 'impreciseFix' | 'noIdentity' | 'notSent' | 'unanswered' | 'error';
/** `reportedEarlier`: the try before this one had arrived after all. */
type ReportOutcome = 'reported' | 'reportedEarlier' | 'rateLimited' | 'alreadySending' | ReportFailure;

/** The cell that a report would name now. */
export function reportableCell({ getState, services }: Runtime): CellId | null {
  const fix = getState().position.forReports;
  return fix && !fixFault(fix, REPORT_FIX, services.system.now()) ? cellOf(fix) : null;
}

/** Does the slow parts while the user is still choosing a category. */
export function prepareReport(runtime: Runtime): void {
  requestFix(runtime);
  void Promise.allSettled([runtime.identity.get()]);
}

async function waitForCell(runtime: Runtime): Promise<CellId | null> {
  const known = reportableCell(runtime);
  if (known) return known;
  let unsubscribe = (): void => undefined;
  const arrival = new Promise<CellId>((resolve) => {
    unsubscribe = runtime.store.subscribe(() => {
      const cellId = reportableCell(runtime);
      if (cellId) resolve(cellId);
    });
  });
  requestFix(runtime);
  return within(WAIT_FOR_FIX_MS, arrival)
    .catch(() => null)
    .finally(unsubscribe);
}

function whyNoCell({ getState, services }: Runtime): ReportFailure {
  const { latest } = getState().position;
  return latest && fixFault(latest, REPORT_FIX, services.system.now()) === 'imprecise'
    ? 'impreciseFix'
    : 'noFix';
}

/**
 * The hash that a report would carry now. After a lost answer it stays on that report's day, so that
 * the server's limit catches a second try even across midnight.
 */
export async function currentDeviceHash(runtime: Runtime): Promise<string> {
  const { deviceId } = await runtime.identity.get();
  const time = runtime.getState().reports.unansweredAt ?? runtime.now();
  return dailyDeviceHash(deviceId, time, runtime.services.crypto.sha256);
}

/** The server counts only what it accepts, so a limit that dates from a lost report proves its arrival. */
function provesArrival({ times }: State['reports'], unansweredAt: number, blockedUntil: number): boolean {
  return isSameReport(blockedUntil, nextReportAt([...times, unansweredAt]));
}

async function sendCell(
  runtime: Runtime,
  cellId: CellId,
  category: Category,
  deviceHash: string,
): Promise<ReportOutcome> {
  const { dispatch, getState, now } = runtime;
  const before = { muted: getState().session.muted, unansweredAt: getState().reports.unansweredAt };
  // The area can arrive before the answer, and the reporter's phone must stay quiet.
  dispatch(sessionChanged({ muted: { cellId, since: now() } }));
  dispatch(reportLimitsChanged({ unansweredAt: before.unansweredAt ?? now() }));

  const answer = await runtime.services.network.report({ kind: 'report', cellId, category, deviceHash });
  if (answer.kind === 'reported') {
    dispatch(alertsLogged({ areaIds: [answer.areaId], at: now() }));
    dispatch(reportAccepted(now()));
    return 'reported';
  }
  if (answer.kind === 'unanswered') return 'unanswered';

  const { muted, unansweredAt } = before;
  const blockedUntil = answer.kind === 'rateLimited' ? now() + answer.retryInSeconds * SECOND_MS : null;
  dispatch(reportLimitsChanged({ blockedUntil, unansweredAt }));
  dispatch(sessionChanged({ muted }));
  if (!unansweredAt || !blockedUntil || !provesArrival(getState().reports, unansweredAt, blockedUntil))
    return answer.kind;
  dispatch(reportAccepted(unansweredAt));
  return 'reportedEarlier';
}

export async function sendReport(runtime: Runtime, category: Category): Promise<ReportOutcome> {
  const state = runtime.getState();
  if (state.session.sendingReport) return 'alreadySending';
  if (selectNextReportAt(state) > runtime.now()) return 'rateLimited';
  if (!selectCanReport(state)) return 'unavailable';

  runtime.dispatch(sessionChanged({ sendingReport: true }));
  try {
    const cellId = await waitForCell(runtime);
    if (!cellId) return whyNoCell(runtime);
    const deviceHash = await currentDeviceHash(runtime).catch(() => null);
    return deviceHash ? await sendCell(runtime, cellId, category, deviceHash) : 'noIdentity';
  } finally {
    runtime.dispatch(sessionChanged({ sendingReport: false }));
  }
}
