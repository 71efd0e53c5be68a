import { z } from 'zod';
import type { LatLng } from '../geo/distance';
import type { OffsetPosition } from '../privacy/offset';
import { channelSchema, type RelayType } from '../protocol/messages';
import { entryNewsSchema } from './entries';
import { bytesSchema, publicKeySchema, RECEIPT_BYTES, SALT_BYTES } from './keys';

const fixSchema = z.object({
  type: z.literal(['fix', 'areaEnter']),
  position: z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) }),
  /** When the position was measured. */
  at: z.number(),
  endsAt: z.number().nullable(),
  ...entryNewsSchema.shape,
});
type FixBody = z.infer<typeof fixSchema>;

/** The relay drops a held fix when the share stops, so this letter repeats the entries. */
const stopSchema = z.object({ type: z.literal('shareStop'), ...entryNewsSchema.shape });
export type ShareBody = FixBody | z.infer<typeof stopSchema>;

const bodySchema = z.discriminatedUnion('type', [
  /** `until`: when the scanner stops waiting for an answer. */
  z.object({
    type: z.literal('hello'),
    publicKey: publicKeySchema,
    nonce: bytesSchema(SALT_BYTES),
    until: z.number(),
  }),
  /** Every scanner can open it. One whose receipt it does not hold has come too late. */
  z.object({ type: z.literal('accept'), salt: bytesSchema(SALT_BYTES), receipt: bytesSchema(RECEIPT_BYTES) }),
  z.object({ type: z.literal('refuse') }),
  /** `isAnswer`: the sender has the other's confirmation, and needs no more. */
  z.object({ type: z.literal('confirm'), isAnswer: z.boolean() }),
  fixSchema,
  stopSchema,
  z.object({ type: z.literal('unpair') }),
]);

/** What is inside a box. Nothing outside it is believed. */
export const letterSchema = z.object({
  channelId: channelSchema.shape.channelId,
  /** The sender's side of the channel. */
  side: channelSchema.shape.side,
  counter: z.int().nonnegative(),
  sentAt: z.number(),
  body: bodySchema,
});
export type Letter = z.infer<typeof letterSchema>;

/** A position can be sealed only after it has been offset. */
export type OutgoingBody =
  | Exclude<Letter['body'], { position: LatLng }>
  | (Omit<FixBody, 'position'> & { readonly position: OffsetPosition });
export type OutgoingLetter = Omit<Letter, 'body'> & { readonly body: OutgoingBody };

/** What the relay is told. An `areaEnter` in clear would tell it who stands in an area. */
export const OUTER_TYPES: Record<Letter['body']['type'], RelayType> = {
  hello: 'pair',
  accept: 'pair',
  refuse: 'pair',
  confirm: 'pairConfirm',
  fix: 'fix',
  areaEnter: 'fix',
  shareStop: 'shareStop',
  unpair: 'unpair',
};
