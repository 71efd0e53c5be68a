import { base64urlnopad, hex } from '@scure/base';
import nacl from 'tweetnacl';
import { z } from 'zod';

export type Sha256 = (bytes: Uint8Array<ArrayBuffer>) => Promise<Uint8Array>;

export const OFFER_ID_BYTES = 16;
export const SALT_BYTES = 16;
export const RECEIPT_BYTES = 16;
const TAG_BYTES = 8;
const SAFETY_CODE_DIGITS = 6;

/** Public keys, offer ids, salts and nonces are handled as this text, which fits JSON and a QR code. */
export const toText = (bytes: Uint8Array): string => base64urlnopad.encode(bytes);

function decodedLength(text: string): number | null {
  try {
    return base64urlnopad.decode(text).length;
  } catch {
    return null;
  }
}

export const bytesSchema = (length: number): z.ZodString =>
  z.string().refine((text) => decodedLength(text) === length, { abort: true });

/** A point of low order gives zero with every secret key, so anyone could open its boxes. */
function hasLowOrder(publicKey: string): boolean {
  const anySecret = new Uint8Array(nacl.box.secretKeyLength).fill(1);
  return nacl.scalarMult(anySecret, base64urlnopad.decode(publicKey)).every((byte) => byte === 0);
}

export const publicKeySchema = bytesSchema(nacl.box.publicKeyLength).refine((key) => !hasLowOrder(key));

/** Slow: keep the result. The peer's key must have passed `publicKeySchema`. */
export function sharedKeyOf(peerPublicKey: string, secretKey: Uint8Array): Uint8Array {
  return nacl.box.before(base64urlnopad.decode(peerPublicKey), secretKey);
}

/** What both phones know once the scanner has said hello. */
export interface Handshake {
  readonly showerKey: string;
  readonly scannerKey: string;
  readonly offerId: string;
  /** Drawn for each scan, and as long as a salt. */
  readonly nonce: string;
}

// The label keeps one derived value from standing in for another.
const labelled = (label: string, ...parts: string[]): Uint8Array<ArrayBuffer> =>
  Uint8Array.from(new TextEncoder().encode(['cwm', label, ...parts].join(':')));

const digestOf = (length: number, label: string, ...parts: string[]): Uint8Array =>
  nacl.hash(labelled(label, ...parts)).slice(0, length);

/** The QR code's offer id is a hash of the salt, so the salt cannot be changed once the code is scanned. */
export function offerIdOf(showerKey: string, salt: string): string {
  return toText(digestOf(OFFER_ID_BYTES, 'offer', showerKey, salt));
}

/** The channel on which the two phones meet. */
export async function meetingIdOf(offerId: string, sha256: Sha256): Promise<string> {
  return hex.encode(await sha256(labelled('meeting', offerId)));
}

/** Only someone who saw the QR code can work this out. */
export function helloKeyOf(offerId: string): Uint8Array {
  return digestOf(nacl.secretbox.keyLength, 'hello', offerId);
}

/** Whoever saw the QR code can read the whole handshake. The shared key keeps the channel from them. */
export async function channelIdOf(
  { showerKey, scannerKey, offerId, nonce }: Handshake,
  sharedKey: Uint8Array,
  sha256: Sha256,
): Promise<string> {
  return hex.encode(
    await sha256(labelled('channel', showerKey, scannerKey, offerId, nonce, toText(sharedKey))),
  );
}

/** Tells a scanner that the offer went to its own scan, and names the channel to nobody else. */
export function receiptOf(channelId: string): string {
  return toText(digestOf(RECEIPT_BYTES, 'receipt', channelId));
}

/** Each side has to fix its part before it learns the other's, so neither can steer the digits. */
export async function safetyCodeOf(
  { showerKey, scannerKey, offerId, nonce }: Handshake,
  salt: string,
  sha256: Sha256,
): Promise<string> {
  const digest = await sha256(labelled('safety', showerKey, scannerKey, offerId, nonce, salt));
  const code = new DataView(digest.buffer, digest.byteOffset).getUint32(0) % 10 ** SAFETY_CODE_DIGITS;
  return String(code).padStart(SAFETY_CODE_DIGITS, '0');
}

/** Tells one cell from another, but names none to anyone without the device's secret. */
export function cellTagOf(cellId: string, deviceSecret: Uint8Array): string {
  return toText(digestOf(TAG_BYTES, 'cell', toText(deviceSecret), cellId));
}

/** Recognises a phone that pairs again, after its key has been deleted. */
export function phoneTagOf(publicKey: string): string {
  return toText(digestOf(TAG_BYTES, 'phone', publicKey));
}
