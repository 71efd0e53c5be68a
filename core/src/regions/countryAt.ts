import { getCountryForTimezone } from 'countries-and-timezones';

interface PhoneLocale {
  readonly timeZone: string | null;
  readonly region: string | null;
}

/** Where the phone is. Its time zone travels with it; its region setting stays at home, so that comes second. */
export function countryAt({ timeZone, region }: PhoneLocale): string | null {
  return getCountryForTimezone(timeZone ?? '')?.id ?? region?.toUpperCase() ?? null;
}
