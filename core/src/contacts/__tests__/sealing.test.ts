import { randomBytes } from 'node:crypto';
import { base64, hex } from '@scure/base';
import fc from 'fast-check';
import nacl from 'tweetnacl';
import { CATEGORIES, LEVELS } from '../../areas/warningArea';
import { MAX_ENTRIES, packEntries } from '../entries';
import { toText } from '../keys';
import { PADDED_BYTES, seal, unseal } from '../sealing';

const bytes = (length: number) => fc.uint8Array({ minLength: length, maxLength: length });
// JSON has no negative zero.
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true }).map((value) => value + 0);
const times = between(-1e15, 1e15);
const counts = fc.integer({ min: 1, max: Number.MAX_SAFE_INTEGER });
const entries = fc.record({
  serial: counts,
  category: fc.constantFrom(...CATEGORIES),
  level: fc.constantFrom(...LEVELS),
  at: times,
});
const bodies = fc.oneof(
  fc.record({
    type: fc.constantFrom('fix', 'areaEnter'),
    position: fc.record({ lat: between(-90, 90), lng: between(-180, 180) }),
    at: times,
    endsAt: fc.option(times),
    entry: fc.option(entries),
  }),
  fc.record({ type: fc.constantFrom('refuse', 'shareStop', 'unpair') }),
  fc.record({ type: fc.constant('confirm'), isAnswer: fc.boolean() }),
  fc.record({ type: fc.constant('accept'), salt: bytes(16).map(toText), receipt: bytes(16).map(toText) }),
);
const letters: fc.Arbitrary<any> = fc.record({
  channelId: bytes(32).map(hex.encode),
  side: fc.constantFrom(0, 1),
  counter: counts,
  sentAt: times,
  body: bodies,
});

const key = randomBytes(32);
const sealed = (letter) => seal(letter, key, randomBytes);
const receiverOf = ({ channelId, side }): any => ({ channelId, side: 1 - side });

test('every letter opens as it was sealed, and all have one size', () => {
  fc.assert(
    fc.property(letters, (letter) => {
      const message = sealed(letter);
      expect(unseal(message, key, receiverOf(letter))).toEqual(letter);
      expect(base64.decode(message.ciphertext)).toHaveLength(PADDED_BYTES + nacl.box.overheadLength);
      expect(message.type).not.toBe('areaEnter');
    }),
    { numRuns: 300 },
  );
});

test('the longest letter of a share that has run for years fits that size', () => {
  const time = 4_102_444_800_000.1235;
  const entry = { serial: 999_999, category: 'gathering', level: 3, at: Math.round(time), isRise: true };
  const position = { lat: -0.0000012345678901234567, lng: -0.0000012345678901234567 };
  const news = packEntries(
    Array.from({ length: MAX_ENTRIES }, (): any => ({ ...entry })),
    0,
  );
  const body = { type: 'areaEnter', position, at: Math.round(time), endsAt: time, ...news };
  const letter = { channelId: 'a'.repeat(64), side: 0, counter: 999_999_999, sentAt: time, body };
  expect(unseal(sealed(letter), key, receiverOf(letter))).toEqual(letter);
});

test('a letter does not open for its sender, on another channel or with another key', () => {
  fc.assert(
    fc.property(letters, (letter) => {
      const message = sealed(letter);
      const channelId = randomBytes(32).toString('hex');
      expect(unseal(message, key, letter)).toBeNull();
      expect(unseal({ ...message, channelId }, key, { ...receiverOf(letter), channelId })).toBeNull();
      expect(unseal(message, randomBytes(32), receiverOf(letter))).toBeNull();
    }),
  );
});

test('one flipped bit in the box or its nonce spoils it', () => {
  fc.assert(
    fc.property(letters, fc.constantFrom('ciphertext', 'nonce'), fc.nat(), (letter, field, bit) => {
      const message = sealed(letter);
      const altered = base64.decode(message[field]);
      altered[(bit >> 3) % altered.length] ^= 1 << (bit % 8);
      return unseal({ ...message, [field]: base64.encode(altered) }, key, receiverOf(letter)) === null;
    }),
  );
});

test('rubbish, outside a box or inside a good one, opens as nothing', () => {
  const texts = fc.oneof(fc.string(), fc.base64String());
  fc.assert(
    fc.property(letters, texts, texts, bytes(PADDED_BYTES), (letter, nonce, ciphertext, content) => {
      const message = sealed(letter);
      const boxed = base64.encode(nacl.box.after(content, base64.decode(message.nonce), key));
      for (const change of [{ nonce }, { ciphertext }, { ciphertext: boxed }])
        expect(unseal({ ...message, ...change } as any, key, receiverOf(letter))).toBeNull();
    }),
  );
});

test.each([
  [
    'a hello with an all-zero key',
    { type: 'hello', publicKey: toText(new Uint8Array(32)), nonce: toText(new Uint8Array(16)), until: 1 },
  ],
  ['a fix off the globe', { type: 'fix', position: { lat: 91, lng: 0 }, at: 1, endsAt: null, entry: null }],
  ['an unknown type', { type: 'poke' }],
])('%s opens as nothing', (_, body) => {
  const [letter] = fc.sample(letters, 1);
  const nonce = randomBytes(24);
  const padded = Uint8Array.from(Buffer.from(JSON.stringify({ ...letter, body }).padEnd(PADDED_BYTES)));
  const box = { nonce: base64.encode(nonce), ciphertext: base64.encode(nacl.box.after(padded, nonce, key)) };
  expect(unseal({ ...sealed(letter), ...box } as any, key, receiverOf(letter))).toBeNull();
});
