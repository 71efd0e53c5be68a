import type { Category } from '@cwm/core';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { prepareReport, sendReport, type ReportFailure } from '../../../store/commands/report';
import { selectCanReport, selectNextReportAt } from '../../../store/selectors';
import { toastShown } from '../../../store/slices/session';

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
  const isSending = useAppSelector((state) => state.session.sendingReport);
  const [chosen, setChosen] = useState<Category | null>(null);
  const [failure, setFailure] = useState<ReportFailure | null>(null);
  const isOpen = useRef(true);

  useEffect(() => {
    isOpen.current = true;
    prepareReport(runtime);
    return () => void (isOpen.current = false);
  }, [runtime]);

  const report = async (category: Category): Promise<void> => {
    setChosen(category);
    setFailure(null);
    const outcome = await sendReport(runtime, category);
    if (outcome === 'alreadySending') return;
    const hasArrived = outcome === 'reported' || outcome === 'reportedEarlier';
    runtime.services.system.vibrate(hasArrived ? 'success' : 'failure');
    if (hasArrived) {
      runtime.dispatch(toastShown(t(outcome === 'reported' ? 'report.thanks' : 'report.arrivedEarlier')));
      if (isOpen.current) onReported();
    } else if (outcome !== 'rateLimited') {
      setFailure(outcome);
      // Someone who has closed the sheet must still learn that nobody was warned.
      if (!isOpen.current) runtime.dispatch(toastShown(t(`report.failure.${outcome}`)));
    }
  };

  return {
    waitMs,
    sending: isSending ? chosen : null,
    disabled: isSending || waitMs > 0 || !canReport,
    failure: failure ?? (canReport ? null : 'unavailable'),
    report: (category) => void report(category),
  };
}
