import { longestGap, MINUTE_MS, SECOND_MS, SHORTEST_GAP_MS, type Arrival, type Gap } from '@cwm/core';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { t } from '../../../locales/i18n';
import { formatPastClock } from '../../../locales/times';
import { toPhoneTime } from '../../../store/clock/clock';

export interface Reading {
  readonly label: string;
  readonly value: string;
}

export interface ArrivalReadings {
  readonly lastInPocket: readonly Reading[];
  readonly gaps: readonly Reading[];
  readonly isGapUncertain: boolean;
}

const KINDS = ['fix', 'refresh'] as const;

function describeLength(lengthMs: number, round: (minutes: number) => number): string {
  const minutes = round(lengthMs / MINUTE_MS);
  if (minutes < 120) return t('checkup.minutes', { minutes });
  return t('checkup.hours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

function describeGap(gap: Gap | null): string {
  if (!gap) return t('checkup.gap.none', { length: describeLength(SHORTEST_GAP_MS, Math.round) });
  if (gap.leastMs === gap.mostMs) return describeLength(gap.mostMs, Math.round);
  const most = describeLength(gap.mostMs, Math.ceil);
  if (gap.leastMs < MINUTE_MS) return t('checkup.gap.atMost', { most });
  return t('checkup.gap.range', { least: describeLength(gap.leastMs, Math.floor), most });
}

/** Null while alerts are off. */
export function useArrivals(): ArrivalReadings | null {
  const state = useRuntime().getState();
  const arrivals = useAppSelector(({ checkup }) => checkup.arrivals);
  const now = useNow(15 * SECOND_MS);
  if (!arrivals) return null;

  const describeArrival = (arrival: Arrival | null): string => {
    if (!arrival) return t('checkup.pocket.never');
    const time = formatPastClock(toPhoneTime(state, arrival.at), toPhoneTime(state, now));
    if (arrival.doubtMs === 0) return time;
    return t('checkup.pocket.orLater', { time, length: describeLength(arrival.doubtMs, Math.ceil) });
  };
  const gaps = KINDS.map((kind) => ({ kind, gap: longestGap(arrivals[kind], now) }));
  return {
    lastInPocket: KINDS.map((kind) => ({
      label: t(`checkup.pocket.${kind}`),
      value: describeArrival(arrivals[kind].lastInPocket),
    })),
    gaps: gaps.map(({ kind, gap }) => ({ label: t(`checkup.gap.${kind}`), value: describeGap(gap) })),
    isGapUncertain: gaps.some(({ gap }) => gap && gap.leastMs < gap.mostMs),
  };
}

/** A browser does not run in a pocket, so it has nothing to measure there. */
export function useWorksInPocket(): boolean {
  return useRuntime().config.edition === 'phone';
}
