import { z } from 'zod';
import { channelSchema, relaySchema } from '../protocol/messages';
import { MINUTE_MS } from '../time';
import { entrySchema, severityOf, type AreaEntry } from './entries';

/** Half of a connection's channels. The rest is for farewells and QR codes. */
export const MAX_PAIRINGS = 32;
export const CONFIRM_WITHIN_MS = 10 * MINUTE_MS;
export const SHOWER_SIDE = 0;
export const SCANNER_SIDE = 1;

const shareTimesSchema = z.object({
  /** Differs for each start, so that work begun for an earlier share can tell. */
  id: z.number(),
  startedAt: z.number(),
  endsAt: z.number().nullable(),
  /** Those two times come from a clock that the server has yet to confirm. `beforeJump`: it may have moved since. */
  isTimeGuessed: z.literal([false, true, 'beforeJump']).default(false),
  /** When a fix last reached the server. */
  lastSentAt: z.number().nullable(),
});

const shareSchema = z.union([
  shareTimesSchema.extend({
    /** The areas that the user is in, under tags that name no place. */
    stay: z.record(z.string(), z.number()),
    entries: z.array(entrySchema),
  }),
  // Format 2.
  shareTimesSchema
    .extend({ insideTags: z.array(z.string()), lastEntry: entrySchema.nullable() })
    .transform(({ insideTags, lastEntry, ...times }) => ({
      ...times,
      stay: Object.fromEntries(lastEntry ? insideTags.map((tag) => [tag, severityOf(lastEntry)]) : []),
      entries: lastEntry ? [lastEntry] : [],
    })),
]);
export type Share = z.infer<typeof shareSchema>;

const peerFixSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  at: z.number(),
  endsAt: z.number().nullable(),
});
export type PeerFix = z.infer<typeof peerFixSchema>;

const newPairingSchema = channelSchema.extend({
  pairingId: z.string(),
  ownPublicKey: z.string(),
  peerPublicKey: z.string(),
  createdAt: z.number(),
});
export type NewPairing = z.infer<typeof newPairingSchema>;

const pairingSchema = newPairingSchema.extend({
  /**
   * `calling`: this phone has scanned, and has no answer yet. `comparing`: this user has not confirmed the
   * code. `pending`: only the other has not.
   */
  state: z.enum(['calling', 'comparing', 'pending', 'active']),
  safetyCode: z.string(),
  peerConfirmed: z.boolean(),
  nickname: z.string(),
  alertsEnabled: z.boolean(),
  /** Of the last letter sealed here. */
  counter: z.number(),
  /** The highest counters received. Apart, so that a confirmation cannot outdate a late `shareStop`. */
  heard: z.object({ confirm: z.number(), share: z.number() }),
  /** Serials of the last area entry: made here, known to have reached the server, and received. */
  entries: z.object({ made: z.number(), sent: z.number(), heard: z.number() }),
  /** How often Stop was pressed, so that a start still waiting for the key can tell it was overtaken. */
  stops: z.number(),
  myShare: shareSchema.nullable(),
  theirFix: peerFixSchema.nullable(),
});
export type Pairing = z.infer<typeof pairingSchema>;

export const isConfirmedHere = (pairing: Pairing): pairing is Pairing & { state: 'pending' | 'active' } =>
  pairing.state === 'pending' || pairing.state === 'active';

export function unsentEntriesOf({ myShare, entries }: Pairing): AreaEntry[] {
  return myShare?.entries.filter(({ serial }) => serial > entries.sent) ?? [];
}

/** A `shareStop` or `unpair` that is sent again on each connection. A channel has at most one. */
const farewellSchema = channelSchema.extend({
  keepUntil: z.number(),
  /** Stays a draft only while the secret key cannot be read. */
  draft: z
    .object({
      type: z.enum(['shareStop', 'unpair']),
      peerPublicKey: z.string(),
      counter: z.number(),
      sentAt: z.number(),
      entries: z.array(entrySchema).default([]),
    })
    .nullable(),
  sealed: relaySchema.nullable(),
  /** Until when the contact may go on seeing the user's marker. Null once the server has this letter. */
  markerUntil: z.number().nullable().default(null),
  /** Until when the app stays awake in a pocket to get it there. */
  awakeUntil: z.number().nullable().default(null),
});
export type Farewell = z.infer<typeof farewellSchema>;

/** A former contact's nickname, with a tag that tells when the same phone has paired again. */
const formerNicknameSchema = z.union([
  z.object({ nickname: z.string(), phoneTag: z.string().nullable() }),
  // Format 2.
  z.string().transform((nickname) => ({ nickname, phoneTag: null })),
]);
export type FormerNickname = z.infer<typeof formerNicknameSchema>;

export const storedContactsSchema = z.object({
  pairings: z.array(pairingSchema),
  /** Newest first. */
  farewells: z.array(farewellSchema),
  /** Of pairings that the user has yet to hear of: ended by the other side, and never confirmed by it. */
  endedNicknames: z.array(formerNicknameSchema),
  unconfirmedNicknames: z.array(formerNicknameSchema),
});
export type ContactsState = z.infer<typeof storedContactsSchema>;
