import { MINUTE_MS } from '@cwm/core';
import fc from 'fast-check';
import { describeDistance } from '../describe';
import { chooseLanguage, t } from '../i18n';
import { formatAgo, formatCountdown } from '../times';
import { TRANSLATIONS } from '../translations';

/** Each key, with the placeholders of its text. */
const outline = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? `${prefix}${key} ${text.trim() ? (text.match(/{{.*?}}/g) ?? []).sort() : 'EMPTY'}`
      : outline(text, `${prefix}${key}.`),
  );

afterEach(() => chooseLanguage(['en']));

test.each(['es', 'fr', 'pt'])('%s has every key and placeholder that English has', (language) => {
  expect(outline(TRANSLATIONS[language])).toEqual(outline(TRANSLATIONS.en));
});

test('the first known language of the phone decides words, plurals, numbers and times', () => {
  chooseLanguage(['de', 'fr', 'en']);
  expect([0, 2].map((count) => t('status.count', { count }))).toEqual([
    '0 zone à proximité',
    '2 zones à proximité',
  ]);
  expect(describeDistance(1290)).toBe('1,2\u00a0km');
  expect(formatAgo(0, 5.9 * MINUTE_MS)).toBe('il y a 5 minutes');
  chooseLanguage(['de']);
  expect(t('status.count', { count: 1 })).toBe('1 area nearby');
});

test('a nickname comes through as typed', () => {
  const name = '<b>$t(app.name) {{name}} $& & ü';
  expect(t('contacts.shareWith', { name })).toBe(`Share with ${name}`);
});

test('a value is never read as part of the text, whatever it holds', () => {
  const pieces = fc.constantFrom(
    '{{age}}',
    '{{name}}',
    '{{- age}}',
    '{',
    '}',
    '$',
    '$&',
    '$t(app.name)',
    '\uffff',
    'a',
  );
  const values = fc.string({ unit: pieces });
  fc.assert(
    fc.property(
      values,
      values,
      (name, age) => void expect(t('contacts.pin', { name, age })).toBe(`${name}, ${age}`),
    ),
    { numRuns: 500 },
  );
});

test('no time is negative', () => {
  expect([formatCountdown(-5), formatCountdown(61_001), formatAgo(MINUTE_MS * 5, 0)]).toEqual([
    '0:00',
    '1:02',
    'just now',
  ]);
});
