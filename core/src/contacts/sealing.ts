import { base64 } from '@scure/base';
import nacl from 'tweetnacl';
import { relaySchema, type Channel, type RelayMessage } from '../protocol/messages';
import { parseJson } from '../protocol/parseJson';
import { letterSchema, OUTER_TYPES, type Letter, type OutgoingLetter } from './letters';

export const PADDED_BYTES = 512;
const SPACE = 0x20;

export type RandomBytes = (length: number) => Uint8Array;

export function seal(letter: OutgoingLetter, key: Uint8Array, randomBytes: RandomBytes): RelayMessage {
  // JSON ignores the trailing spaces, and `set` throws if a letter should ever outgrow them.
  const padded = new Uint8Array(PADDED_BYTES).fill(SPACE);
  padded.set(new TextEncoder().encode(JSON.stringify(letter)));
  const nonce = randomBytes(nacl.box.nonceLength);
  return relaySchema.parse({
    kind: 'relay',
    channelId: letter.channelId,
    nonce: base64.encode(nonce),
    ciphertext: base64.encode(nacl.box.after(padded, nonce, key)),
    type: OUTER_TYPES[letter.body.type],
    sentAt: letter.sentAt,
  });
}

function openBox({ ciphertext, nonce }: RelayMessage, key: Uint8Array): Uint8Array | null {
  try {
    return nacl.box.open.after(base64.decode(ciphertext), base64.decode(nonce), key);
  } catch {
    // Bad base64, or a nonce of the wrong length.
    return null;
  }
}

/**
 * Null unless the other side of this very channel sealed it. The key alone does not show that: a box
 * opens in both directions, and two phones have the same key each time they pair.
 */
export function unseal(message: RelayMessage, key: Uint8Array, receiver: Channel): Letter | null {
  const padded = openBox(message, key);
  if (padded?.length !== PADDED_BYTES) return null;
  const letter = parseJson(new TextDecoder().decode(padded), letterSchema);
  if (!letter.ok) return null;
  const { channelId, side } = letter.value;
  return channelId === receiver.channelId && side !== receiver.side ? letter.value : null;
}
