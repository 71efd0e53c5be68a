// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type ParseKeys, type PostProcessorModule } from 'i18next';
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

type TopicOf<Key> = Key extends `${infer Topic}.body`
  ? `${Topic}.title` extends ParseKeys
    ? Topic
    : never
  : never;

/** For a notification that has nothing to fill in. */
export function wordsOf(topic: TopicOf<ParseKeys>): { title: string; body: string } {
  return { title: t(`${topic}.title`), body: t(`${topic}.body`) };
}

/** Takes the first of the phone's languages that the app speaks. */
export function chooseLanguage(preferred: readonly string[]): void {
  const language = preferred.find((code) => code in TRANSLATIONS) ?? 'en';
  if (language !== i18n.language) void i18n.changeLanguage(language);
}
