// From the Unicode CLDR, by way of Node's Intl.DisplayNames, which Hermes lacks.
import names from './countryNames.json';
import { i18n } from './i18n';

const COLUMNS = ['en', 'es', 'fr', 'pt'];
const NAMES: Partial<Record<string, string[]>> = names;

/** Null for a code that is no country's. */
export function countryName(code: string): string | null {
  return NAMES[code]?.[COLUMNS.indexOf(i18n.language)] ?? null;
}
