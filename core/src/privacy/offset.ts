import nacl from 'tweetnacl';
import { pointInDisc, type LatLng } from '../geo/distance';
import { cellOf } from '../geo/grid';
import type { PrecisePosition } from '../walker/precisePosition';

export const MAX_OFFSET_M = 50;

declare const offsetBrand: unique symbol;
/** The only kind of own position that can be sealed for a contact. */
export type OffsetPosition = LatLng & { readonly [offsetBrand]: true };

/**
 * Moves a fix by 0–50 m. The move depends only on the secret and the cell: a fresh random one per fix
 * would average out, and give away the front door of someone who stays at home.
 */
export function offsetPosition(position: PrecisePosition, deviceSecret: Uint8Array): OffsetPosition {
  const place = new TextEncoder().encode(`offset:${cellOf(position)}`);
  const digest = new DataView(nacl.hash(Uint8Array.from([...deviceSecret, ...place])).buffer);
  let drawn = 0;
  const random = (): number => digest.getUint32(4 * drawn++) / 2 ** 32;
  return pointInDisc(position, MAX_OFFSET_M, random) as OffsetPosition;
}
