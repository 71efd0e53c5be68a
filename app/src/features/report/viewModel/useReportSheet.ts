import type { Category, CellId } from '@cwm/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NoticeProps } from '../../../components/ui/Notice';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { useAppNavigation } from '../../../navigation/routes';
import { toastShown } from '../../../store/device/screenSlice';
import { requestFix } from '../../../store/position/commands';
import { sendReport } from '../../../store/reports/commands';
import { reportEvents } from '../../../store/reports/reportsSlice';
import {
  selectCanReport,
  selectNextReportAt,
  selectReportFailure,
  type ShownFailure,
} from '../../../store/reports/selectors';

interface ReportSheet {
  /** Above 0 while the rate limit holds. */
  readonly waitMs: number;
  readonly sending: Category | null;
  readonly disabled: boolean;
  readonly failure: ShownFailure | null;
  readonly report: (category: Category) => void;
}

const SHOW_SENDING_AFTER_MS = 100;

/** The category that is being sent, once that has taken a moment. Drawing a spinner at once would delay the report. */
function useCategoryBeingSent(): Category | null {
  const { store } = useRuntime();
  const [slow, setSlow] = useState(store.getState().reports.sending);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let seen = store.getState().reports.sending;
    const unsubscribe = store.subscribe(() => {
      const { sending } = store.getState().reports;
      if (sending === seen) return;
      seen = sending;
      clearTimeout(timer);
      if (sending) timer = setTimeout(() => setSlow(sending), SHOW_SENDING_AFTER_MS);
      else setSlow(null);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store]);
  return slow;
}

/** A report outlives the sheet that sent it, so `onReported` may be called after the sheet has closed. */
export function useReportSheet(chosenCellId: CellId | undefined, onReported: () => void): ReportSheet {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const waitMs = useAppSelector(selectNextReportAt) - useNow();
  const canReport = useAppSelector(selectCanReport);
  const sending = useCategoryBeingSent();
  const failure = useAppSelector(selectReportFailure);

  useEffect(() => {
    // A fix can take seconds, which the user spends choosing.
    requestFix(runtime);
    return () => {
      runtime.dispatch(reportEvents.failureSeen());
    };
  }, [runtime]);

  const report = async (category: Category): Promise<void> => {
    const outcome = await sendReport(runtime, category, chosenCellId);
    if (outcome === 'reported' || outcome === 'reportedEarlier') onReported();
    const failed = selectReportFailure(runtime.getState());
    // Someone who has left the map must still learn that nobody was warned.
    if (failed && !navigation.isFocused()) runtime.dispatch(toastShown(t(`report.failure.${failed}`)));
  };

  return {
    waitMs,
    sending,
    disabled: sending !== null || waitMs > 0 || !canReport,
    failure: failure ?? (canReport ? null : 'unavailable'),
    report(category) {
      void report(category);
    },
  };
}

/** A report that failed after its sheet was closed. It stays on the map until the user has seen it. */
export function useReportFailureNotice(): NoticeProps | null {
  const { t } = useTranslation();
  const { dispatch } = useRuntime();
  const failure = useAppSelector(selectReportFailure);
  if (!failure) return null;
  return {
    icon: 'campaign',
    text: t(`report.failure.${failure}`),
    actions: [{ label: t('common.ok'), onPress: () => dispatch(reportEvents.failureSeen()) }],
  };
}
