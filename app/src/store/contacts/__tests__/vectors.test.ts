import {
  channelIdOf,
  formatOffer,
  helloKeyOf,
  initialsOf,
  meetingIdOf,
  nicknameSchema,
  offerIdOf,
  parseOffer,
  receiptOf,
  safetyCodeOf,
  seal,
  sharedKeyOf,
  toText,
  unseal,
} from '@cwm/core';
import { base64, hex } from '@scure/base';
import nacl from 'tweetnacl';
import { crypto } from '../../../services/crypto';

// The expected values come from libsodium (PyNaCl) and Python's hashlib, not from this code.
const counting = (from: number, length: number) => Uint8Array.from({ length }, (_, index) => from + index);
const [shower, scanner] = [0, 32].map((from) => nacl.box.keyPair.fromSecretKey(counting(from, 32)));
const showerKey = 'j0DFrbaPJWJK5bIU6nZ6bslNgp09e14a0bpvPiE4KF8';
const scannerKey = 'NYBy1jZYgNGu6jKa35EhODhR7SGijjt16WXQ0s0WYlQ';
const offerId = 'QEFCQ0RFRkdISUpLTE1OTw';
const salt = 'UFFSU1RVVldYWVpbXF1eXw';
const nonce = 'gIGCg4SFhoeIiYqLjI2Ojw';
const meetingId = '4031e8e6886760e1841e9c7fd456ed87d81c6f40301220cd958d510426115781';
const channelId = 'd260734b3c47d6915638617e6d6b6bf3a1659e1dc2184abda5f1ce9ab43bcd48';
const sentAt = 1_800_000_000_000;

const fixedNonce = (length: number) => counting(96, length);
const digestOf = async ({ ciphertext }) =>
  hex.encode(await crypto.sha256(Uint8Array.from(base64.decode(ciphertext))));

test('the QR text', () => {
  const offer = { publicKey: toText(shower.publicKey), offerId: toText(counting(64, 16)), expiresAt: sentAt };
  const text = `cwm-pair:2:${showerKey}:${offerId}:1800000000000`;
  expect(formatOffer(offer)).toBe(text);
  expect(parseOffer(text)).toEqual(offer);
});

test('the channels and the safety code', async () => {
  const handshake = { showerKey, scannerKey: toText(scanner.publicKey), offerId, nonce };
  const sharedKey = sharedKeyOf(scannerKey, shower.secretKey);
  const derived = 'cba4804396f9a257a9d663681dba8d5d372890b936f89a784dbbaf28fdf06140';
  expect(offerIdOf(showerKey, salt)).toBe('mM5LZiwjYXgSYKmgWwoGCA');
  expect(await meetingIdOf(offerId, crypto.sha256)).toBe(meetingId);
  expect(await channelIdOf(handshake, sharedKey, crypto.sha256)).toBe(derived);
  expect(receiptOf(derived)).toBe('dXNMyn6ZrQjtWyjMTEJLEg');
  expect(await safetyCodeOf(handshake, salt, crypto.sha256)).toBe('697325');
});

test('a sealed hello', async () => {
  const body = { type: 'hello', publicKey: scannerKey, nonce, until: sentAt + 15_000 } as const;
  const letter = { channelId: meetingId, side: 1, counter: 0, sentAt, body } as const;
  const message = seal(letter, helloKeyOf(offerId), fixedNonce);
  expect(await digestOf(message)).toBe('6075c22dc61796ece760a276c925aded921a46000032e6daf14829157fa366c5');
  expect(unseal(message, helloKeyOf(offerId), { channelId: meetingId, side: 0 })).toEqual(letter);
});

test('a sealed area entry', async () => {
  const at = sentAt - 5000;
  const entry = { serial: 1, category: 'fight', level: 2, at };
  const body = { type: 'areaEnter', position: { lat: 52.52, lng: 13.405 }, at, endsAt: null, entry };
  const letter: any = { channelId, side: 0, counter: 7, sentAt, body };
  const message = seal(letter, sharedKeyOf(scannerKey, shower.secretKey), fixedNonce);
  expect(message).toMatchObject({ type: 'fix', channelId, nonce: base64.encode(counting(96, 24)) });
  expect(await digestOf(message)).toBe('adcaea1bc6ec6dfa27876b3a952c0cb89423958fe28d18a72b432b24b728bf56');
  expect(unseal(message, sharedKeyOf(showerKey, scanner.secretKey), { channelId, side: 1 })).toEqual(letter);
});

test("with the phone's randomness, no two boxes are alike", () => {
  const letter = { channelId, side: 0, counter: 1, sentAt, body: { type: 'shareStop' } } as const;
  const [first, second] = [1, 2].map(() => seal(letter, helloKeyOf(offerId), crypto.randomBytes));
  expect(first.ciphertext).not.toBe(second.ciphertext);
});

test("a nickname is counted the same after the phone's Babel preset", () => {
  expect(initialsOf(nicknameSchema.parse('👨‍👩‍👧'.repeat(30)))).toBe('👨‍👩‍👧');
  expect(nicknameSchema.safeParse('👨‍👩‍👧'.repeat(31)).success).toBe(false);
});
