import { z } from 'zod';

const MAX_CHARACTERS = 30;
// One character can carry any number of accents, so the count alone does not bound the text.
const MAX_CODE_UNITS = 32 * MAX_CHARACTERS;

// Hermes has no Intl.Segmenter, so this holds the parts of Unicode's grapheme rules that names meet: a
// flag or any code point, then any Indic conjuncts, joined emoji, marks, skin tones and Hangul endings.
// It must stay one literal, because Babel rewrites it.
const CHARACTER =
  /(?:[\u{1f1e6}-\u{1f1ff}]{2}|[^])(?:[\u094d\u09cd\u0acd\u0b4d\u0c4d\u0d4d]\u200d?\p{L}|\u200d\p{Extended_Pictographic}?|[\p{M}\p{Grapheme_Extend}\p{Emoji_Modifier}\u0e33\u0eb3\u1160-\u11ff])*/gu;
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

const charactersOf = (text: string): string[] => text.match(CHARACTER) ?? [];

export const nicknameSchema = z
  .string()
  .trim()
  .normalize('NFC')
  .refine((name) => VISIBLE.test(name), { error: 'empty', abort: true })
  .refine((name) => name.length <= MAX_CODE_UNITS && charactersOf(name).length <= MAX_CHARACTERS, 'tooLong');

/** The first character of each of the first two words. */
export function initialsOf(nickname: string): string {
  return nickname
    .split(/\s+/)
    .flatMap((word) => charactersOf(word).find((character) => VISIBLE.test(character)) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}

/** Whether a reader would take the two for one name: letter case, spacing and unseen characters aside. */
export function isSameNickname(a: string, b: string): boolean {
  const plain = (name: string): string =>
    name
      .normalize('NFKC')
      .replace(/[\s\p{Default_Ignorable_Code_Point}]/gu, '')
      .toUpperCase();
  return plain(a) === plain(b);
}
