import type { Category } from '@cwm/core';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { toastShown } from '../../../store/device/screenSlice';
import { requestFix } from '../../../store/position/commands';
import { sendReport } from '../../../store/reports/commands';
import { reportEvents, type ReportFailure } from '../../../store/reports/reportsSlice';
import { selectCanReport, selectNextReportAt } from '../../../store/reports/selectors';

interface ReportSheet {
  /** Above 0 while the rate limit holds. */
  readonly waitMs: number;
  readonly sending: Category | null;
  readonly disabled: boolean;
  readonly failure: ReportFailure | null;
  readonly report: (category: Category) => void;
}

export function useReportSheet(onReported: () => void): ReportSheet {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const waitMs = useAppSelector(selectNextReportAt) - useNow();
  const canReport = useAppSelector(selectCanReport);
  const { sending, failure } = useAppSelector((state) => state.reports);
  const isOpen = useRef(true);

  useEffect(() => {
    isOpen.current = true;
    runtime.dispatch(reportEvents.failureSeen());
    // A fix can take seconds, which the user spends choosing.
    requestFix(runtime);
    return () => void (isOpen.current = false);
  }, [runtime]);

  const report = async (category: Category): Promise<void> => {
    const outcome = await sendReport(runtime, category);
    const ended = runtime.getState().reports;
    if (isOpen.current && (outcome === 'reported' || outcome === 'reportedEarlier')) onReported();
    // Someone who has closed the sheet must still learn that nobody was warned.
    if (!isOpen.current && ended.failure) runtime.dispatch(toastShown(t(`report.failure.${ended.failure}`)));
  };

  return {
    waitMs,
    sending,
    disabled: sending !== null || waitMs > 0 || !canReport,
    failure: failure ?? (canReport ? null : 'unavailable'),
    report: (category) => void report(category),
  };
}
