import { MINUTE_MS, SECOND_MS, type PhoneTime } from '@cwm/core';
import type { Locale } from 'date-fns';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { ptBR } from 'date-fns/locale/pt-BR';
import { i18n, t } from './i18n';

const DATE_LOCALES: Record<string, Locale> = { en: enUS, es, fr, pt: ptBR };
const locale = (): Locale | undefined => DATE_LOCALES[i18n.language];

/** "hh:mm", in the phone's time zone. */
export function formatClock(time: PhoneTime): string {
  return format(Number(time), 'HH:mm');
}

/** "10:06", "10:06 yesterday" or "10:06 on Jan 4, 2027". */
export function formatPastClock(time: PhoneTime, now: PhoneTime): string {
  const daysAgo = differenceInCalendarDays(Number(now), Number(time));
  const clock = formatClock(time);
  if (daysAgo <= 0) return clock;
  return daysAgo === 1
    ? t('time.yesterday', { clock })
    : t('time.onDate', { clock, date: format(Number(time), 'PP', { locale: locale() }) });
}

export function formatDate(time: number | PhoneTime): string {
  return format(Number(time), 'PPP', { locale: locale() });
}

/** "m:ss", rounded up, so that 0:00 means over. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** "5 minutes ago". A time that seems to lie ahead is "just now". */
export function formatAgo(time: number, now: number): string {
  if (now - time < MINUTE_MS) return t('time.justNow');
  return formatDistanceStrict(time, now, { addSuffix: true, roundingMethod: 'floor', locale: locale() });
}
