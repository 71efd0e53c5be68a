import { hex } from '@scure/base';
import fc from 'fast-check';
import nacl from 'tweetnacl';
import { toText } from '../keys';
import { formatOffer, parseOffer } from '../offer';

const bytes = (length: number) => fc.uint8Array({ minLength: length, maxLength: length });
const offers = fc.record({
  publicKey: bytes(32).map((secret) => toText(nacl.box.keyPair.fromSecretKey(secret).publicKey)),
  offerId: bytes(16).map(toText),
  expiresAt: fc.integer({ min: 0, max: 4e12 }),
});
const [offer] = fc.sample(offers, 1);
const text = formatOffer(offer);

test('an offer comes back as it was written', () => {
  fc.assert(
    fc.property(offers, (any) => void expect(parseOffer(formatOffer(any))).toEqual(any)),
    { numRuns: 30 },
  );
});

test('other text is foreign', () => {
  const texts = fc.tuple(
    fc.constantFrom('', 'cwm-pair:0:', 'cwm-pair:2:', `${text}:`),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(fc.property(texts, (parts) => parseOffer(parts.join('')) === 'foreign'));
});

test('a damaged offer never throws, and is never read as the original', () => {
  fc.assert(
    fc.property(fc.nat(text.length - 1), fc.string({ unit: 'binary-ascii', maxLength: 1 }), (at, put) => {
      fc.pre(put !== text[at]);
      expect(parseOffer(text.slice(0, at) + put + text.slice(at + 1))).not.toEqual(offer);
    }),
  );
});

test('a newer version is told apart whatever follows it', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 3 }),
      fc.string(),
      (version, rest) => parseOffer(`cwm-pair:${version}:${rest}`) === 'newerVersion',
    ),
  );
});

test.each([
  '00'.repeat(32),
  '01' + '00'.repeat(31),
  '00'.repeat(31) + '80',
  'e0eb7a7c3b41b8ae1656e3faf19fc46ada098deb9c32b1fd866205165f49b800',
  '5f9c95bca3508c24b1d0b1559c83ef5b04445cc4581c8e86d8224eddd09f1157',
  ...['ec', 'ed', 'ee'].map((first) => first + 'ff'.repeat(30) + '7f'),
])('the low-order key %s is refused', (key) => {
  expect(parseOffer(formatOffer({ ...offer, publicKey: toText(hex.decode(key)) }))).toBe('foreign');
});
