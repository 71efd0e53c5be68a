import { z } from 'zod';
import { MINUTE_MS } from '../time';
import { bytesSchema, OFFER_ID_BYTES, publicKeySchema } from './keys';

export const OFFER_LIFETIME_MS = 5 * MINUTE_MS;
const PREFIX = 'cwm-pair';
const VERSION = 2;

export interface Offer {
  readonly publicKey: string;
  readonly offerId: string;
  /** By the server's clock. */
  readonly expiresAt: number;
}

export type OfferFault = 'foreign' | 'olderVersion' | 'newerVersion';

const numberSchema = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number);
const fieldsSchema = z.tuple([publicKeySchema, bytesSchema(OFFER_ID_BYTES), numberSchema]);

/** The text of the QR code. */
export function formatOffer({ publicKey, offerId, expiresAt }: Offer): string {
  return [PREFIX, VERSION, publicKey, offerId, Math.floor(expiresAt)].join(':');
}

export function parseOffer(text: string): Offer | OfferFault {
  const [prefix, versionText, ...rest] = text.split(':');
  const version = numberSchema.safeParse(versionText).data ?? 0;
  if (prefix !== PREFIX || version === 0) return 'foreign';
  if (version < VERSION) return 'olderVersion';
  if (version > VERSION) return 'newerVersion';
  const fields = fieldsSchema.safeParse(rest);
  if (!fields.success) return 'foreign';
  const [publicKey, offerId, expiresAt] = fields.data;
  return { publicKey, offerId, expiresAt };
}
