import { TRANSLATIONS } from '../translations';

const textsIn = (texts): string[] =>
  Object.values(texts).flatMap((text) => (typeof text === 'string' ? text : textsIn(text)));

test.each([
  ['es', /\b(sin|no hay|ninguna)( \S+ ni)? alertas?\b/i],
  ['fr', /\b(sans |pas d['’]|ni \S+ ni |aucune \S+ ni )alertes?\b|^aucune alerte/i],
  ['pt', /\b(sem|não há|nenhuma?)( \S+ (nem|ou))? alertas?\b/i],
])('no %s text says "there are no alerts", which reads as an all-clear', (language, noAlerts) => {
  expect(textsIn(TRANSLATIONS[language]).filter((text) => noAlerts.test(text))).toEqual([]);
});
