import { SECOND_MS } from '@cwm/core';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { t } from '../../../locales/i18n';
import { formatClock, formatDate, formatPastClock } from '../../../locales/times';
import { passTextOn, versionsOf } from '../../../store/checkup/commands';
import type { Verdict } from '../../../store/checkup/selectors';
import { toPhoneTime } from '../../../store/clock/clock';
import { selectFailures, type Failure } from '../../../store/failures/failuresSlice';
import type { State } from '../../../store/state';
import { useArrivals, useWorksInPocket, type ArrivalReadings, type Reading } from './useArrivals';
import type { Check } from './useChecks';

const MARKS: Record<Verdict, string> = { good: '✓', bad: '✗', neutral: '–' };

const lineOf = ({ label, value }: Reading): string => t('checkup.text.line', { label, value });

function arrivalParagraphs(arrivals: ArrivalReadings | null): string[][] {
  if (!arrivals) return [[t('checkup.pocket.title'), t('checkup.pocket.off')]];
  const note = arrivals.isGapUncertain ? [t('checkup.gap.ended')] : [];
  return [
    [t('checkup.pocket.title'), ...arrivals.lastInPocket.map(lineOf)],
    [t('checkup.gap.title'), ...arrivals.gaps.map(lineOf), ...note],
  ];
}

function failureLines(state: State, failures: readonly Failure[], now: number): string[] {
  if (failures.length === 0) return [t('checkup.text.noFailures')];
  return failures.map(({ name, hours, lastHour }) =>
    t('checkup.text.failure', {
      name,
      count: hours,
      time: formatPastClock(toPhoneTime(state, lastHour), toPhoneTime(state, now)),
    }),
  );
}

/**
 * The screen as a text to pass on. It is made of fixed words, times and versions alone. Even the server's name
 * and the size of the saved streets are left out, since either could tell the town.
 */
export function useCheckupText(checks: readonly Check[]): {
  readonly text: string;
  readonly share: () => void;
} {
  const runtime = useRuntime();
  const arrivals = useArrivals();
  const worksInPocket = useWorksInPocket();
  const failures = useAppSelector(selectFailures);
  const now = useNow(15 * SECOND_MS);
  const phoneNow = toPhoneTime(runtime.getState(), now);
  const { app, system } = versionsOf(runtime);
  const paragraphs = [
    [`${t('app.name')} ${app}`, system, `${formatDate(phoneNow)}, ${formatClock(phoneNow)}`],
    checks.map((check) => `${MARKS[check.verdict]} ${lineOf(check)}`),
    ...(worksInPocket ? arrivalParagraphs(arrivals) : []),
    [t('checkup.text.failures'), ...failureLines(runtime.getState(), failures, now)],
  ];
  const text = paragraphs.map((lines) => lines.join('\n')).join('\n\n');
  return { text, share: () => passTextOn(runtime, text) };
}
