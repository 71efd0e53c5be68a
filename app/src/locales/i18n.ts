// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { TRANSLATIONS, type Texts } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

export const i18n = createInstance();
void i18n.init({
  resources: Object.fromEntries(
    Object.entries(TRANSLATIONS).map(([code, translation]) => [code, { translation }]),
  ),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // Texts are never markup, so a nickname has to come through as typed.
  interpolation: { escapeValue: false },
});

export const t = i18n.t.bind(i18n);

/** Takes the first of the phone's languages that the app speaks. */
export function chooseLanguage(preferred: readonly string[]): void {
  const language = preferred.find((code) => code in TRANSLATIONS) ?? 'en';
  if (language !== i18n.language) void i18n.changeLanguage(language);
}
