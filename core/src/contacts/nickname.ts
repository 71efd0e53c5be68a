import { z } from 'zod';

const MAX_CHARACTERS = 30;
// One character can carry any number of accents, so the count alone does not bound the text.
const MAX_CODE_UNITS = 32 * MAX_CHARACTERS;

// Hermes has no Intl.Segmenter, so these are the parts of Unicode's grapheme rules that names meet.
const FLAG = /[\u{1f1e6}-\u{1f1ff}]{2}/u;
const INDIC_CONJUNCT = /[\u094d\u09cd\u0acd\u0b4d\u0c4d\u0d4d]\u200d?\p{L}/u;
const JOINED_EMOJI = /\u200d\p{Extended_Pictographic}/u;
const EXTENDER = /[\p{M}\p{Grapheme_Extend}\p{Emoji_Modifier}\u0e33\u0eb3\u1160-\u11ff]|\u200d/u;
const CHARACTER = new RegExp(
  `(?:${FLAG.source}|[^])(?:${INDIC_CONJUNCT.source}|${JOINED_EMOJI.source}|${EXTENDER.source})*`,
  'gu',
);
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
