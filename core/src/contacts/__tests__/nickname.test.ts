import fc from 'fast-check';
import { initialsOf, isSameNickname, nicknameSchema } from '../nickname';

const problems = (name: string) => nicknameSchema.safeParse(name).error?.issues.map(({ message }) => message);
const CHARACTERS = [
  'a',
  'e\u0301',
  'ж',
  '李',
  '한',
  'بِ',
  'कि',
  'क्षि',
  'น้ำ',
  '😀',
  '👍🏽',
  '🇧🇷',
  '👨‍👩‍👧‍👦',
  '🏳️‍🌈',
  '1️⃣',
  '🏴󠁧󠁢󠁳󠁣󠁴󠁿',
];

test('30 characters fit and 31 do not, however many code points each has', () => {
  const names = fc.array(fc.constantFrom(...CHARACTERS), { minLength: 30, maxLength: 30 });
  fc.assert(
    fc.property(names, fc.constantFrom(...CHARACTERS), (characters, oneMore) => {
      expect(problems(characters.join(''))).toBeUndefined();
      expect(problems(characters.join('') + oneMore)).toEqual(['tooLong']);
    }),
  );
});

test.each([
  '',
  '  \n',
  '\u200b\u200d',
  '\u3164',
  '\u2800',
  '\ufe0f',
  '\u202e',
  '\u0301',
  '\u200b'.repeat(2000),
])('an invisible name is empty (%#)', (name) => expect(problems(name)).toEqual(['empty']));

test('one letter under a heap of accents is too long', () => {
  expect(problems('a' + '\u0301'.repeat(2000))).toEqual(['tooLong']);
});

test('a name is trimmed and composed, and otherwise left as it is', () => {
  expect(nicknameSchema.parse('  Jose\u0301 <b>{{x}}</b> ')).toBe('José <b>{{x}}</b>');
});

test('any accepted name is accepted again unchanged, and has initials', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'grapheme' })), (text) => {
      const { data: name } = nicknameSchema.safeParse(text);
      fc.pre(name !== undefined);
      expect(nicknameSchema.parse(name)).toBe(name);
      expect(initialsOf(name!)).not.toBe('');
    }),
  );
});

test.each([
  ['ana', 'A'],
  ['Ana  María López', 'AM'],
  ['👨‍👩‍👧 home', '👨‍👩‍👧H'],
  ['\u200bélodie', 'É'],
  ['李小龙', '李'],
])('the initials of %s are %s', (name, initials) => expect(initialsOf(name)).toBe(initials));

test.each([
  ['Mum', 'mUM', true],
  ['Ana María', 'ana  mari\u0301a', true],
  ['Мама', 'мама', true],
  ['Mum', 'Ｍｕ\u200bｍ', true],
  ['Mum', 'Mum 2', false],
  ['Rene', 'René', false],
  ['👩', '👨', false],
])('%s and %s read as one nickname: %s', (a, b, isSame) => {
  expect(isSameNickname(a, b)).toBe(isSame);
});
