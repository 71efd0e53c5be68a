import { SECOND_MS, type PhoneTime } from '@cwm/core';
import { formatPastClock } from '../locales/times';
import { toPhoneTime } from '../store/clock/clock';
import { useNow } from './useNow';
import { useRuntime } from './useRuntime';

/** A past time of the phone's clock in words, which gain their day when midnight passes. */
export function usePastClock(phoneTime: PhoneTime | null): string | null {
  const today = toPhoneTime(useRuntime().getState(), useNow(30 * SECOND_MS));
  return phoneTime === null ? null : formatPastClock(phoneTime, today);
}
