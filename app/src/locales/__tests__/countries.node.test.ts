import { countryAt } from '@cwm/core';
import { countryName } from '../countries';
import { chooseLanguage } from '../i18n';

afterEach(() => chooseLanguage(['en']));

test.each([
  ['en', 'Germany'],
  ['es', 'Alemania'],
  ['fr', 'Allemagne'],
  ['pt', 'Alemanha'],
])('%s has a name for the country of every time zone', (language, germany) => {
  chooseLanguage([language]);
  const codes = Intl.supportedValuesOf('timeZone').flatMap(
    (timeZone) => countryAt({ timeZone, region: null }) ?? [],
  );
  expect(codes.filter((code) => !countryName(code))).toEqual([]);
  expect([countryName('DE'), countryName('419')]).toEqual([germany, null]);
});
