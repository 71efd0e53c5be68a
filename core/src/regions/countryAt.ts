import { getCountryForTimezone } from 'countries-and-timezones';

interface PhoneLocale {
  readonly timeZone: string | null;
  readonly region: string | null;
}

// Nearly every country has a zone of its own. These are also the zone of part of a second country.
const SECOND_COUNTRY: Partial<Record<string, string>> = {
  'Asia/Bangkok': 'VN',
  'Europe/Belgrade': 'XK',
  'Europe/Simferopol': 'UA',
};

/** Where the phone is. Its time zone travels with it; its region setting stays at home, so that comes second. */
export function countryAt({ timeZone, region }: PhoneLocale): string | null {
  const home = region?.toUpperCase() ?? null;
  if (timeZone === null || SECOND_COUNTRY[timeZone] === home) return home;
  return getCountryForTimezone(timeZone)?.id ?? home;
}
