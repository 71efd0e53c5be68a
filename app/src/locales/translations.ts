import account from './texts/account.json';
import alerts from './texts/alerts.json';
import areas from './texts/areas.json';
import common from './texts/common.json';
import contacts from './texts/contacts.json';
import map from './texts/map.json';
import privacy from './texts/privacy.json';
import streets from './texts/streets.json';

export type Texts = typeof account.en &
  typeof alerts.en &
  typeof areas.en &
  typeof common.en &
  typeof contacts.en &
  typeof map.en &
  typeof privacy.en &
  typeof streets.en;

const textsIn = (language: keyof typeof common): Texts => ({
  ...account[language],
  ...alerts[language],
  ...areas[language],
  ...common[language],
  ...contacts[language],
  ...map[language],
  ...privacy[language],
  ...streets[language],
});

export const TRANSLATIONS = { en: textsIn('en'), es: textsIn('es'), fr: textsIn('fr'), pt: textsIn('pt') };
