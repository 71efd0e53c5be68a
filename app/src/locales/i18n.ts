// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type PostProcessorModule } from 'i18next';
import { TRANSLATIONS, type Texts } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

// i18next searches the text again after each value that it puts in, so a nickname like "{{age}}" would be
// filled in. A mark after each brace and dollar hides a value's own until the text is done.
const hideSyntax = (value: string): string => value.replace(/[{$]/g, '$&\uffff');
const restoreSyntax: PostProcessorModule = {
  type: 'postProcessor',
  name: 'restoreSyntax',
  process: (text) => text.replace(/([{$])\uffff/g, '$1'),
};

export const i18n = createInstance().use(restoreSyntax);
void i18n.init({
  resources: Object.fromEntries(
    Object.entries(TRANSLATIONS).map(([code, translation]) => [code, { translation }]),
  ),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  showSupportNotice: false,
  interpolation: { escape: hideSyntax },
  postProcess: restoreSyntax.name,
});

export const t = i18n.t.bind(i18n);

/** Takes the first of the phone's languages that the app speaks. */
export function chooseLanguage(preferred: readonly string[]): void {
  const language = preferred.find((code) => code in TRANSLATIONS) ?? 'en';
  if (language !== i18n.language) void i18n.changeLanguage(language);
}
