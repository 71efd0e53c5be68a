import account from './texts/account.json';
import alerts from './texts/alerts.json';
import areas from './texts/areas.json';
import checkup from './texts/checkup.json';
import common from './texts/common.json';
import contacts from './texts/contacts.json';
import map from './texts/map.json';
import privacy from './texts/privacy.json';
import streets from './texts/streets.json';

export type Texts = typeof account.en &
  typeof alerts.en &
  typeof areas.en &
  typeof checkup.en &
  typeof common.en &
  typeof contacts.en &
  typeof map.en &
  typeof privacy.en &
  typeof streets.en;

type Language = keyof typeof common;

/** Typed as the English texts, all of which each language must have. */
const topicIn = <T>(language: Language, topic: { en: T } & Record<Language, NoInfer<T>>): T =>
  topic[language];

const textsIn = (language: Language): Texts => ({
  ...topicIn(language, account),
  ...topicIn(language, alerts),
  ...topicIn(language, areas),
  ...topicIn(language, checkup),
  ...topicIn(language, common),
  ...topicIn(language, contacts),
  ...topicIn(language, map),
  ...topicIn(language, privacy),
  ...topicIn(language, streets),
});

export const TRANSLATIONS = { en: textsIn('en'), es: textsIn('es'), fr: textsIn('fr'), pt: textsIn('pt') };
