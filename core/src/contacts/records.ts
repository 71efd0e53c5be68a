import { z } from 'zod';
import { channelSchema, relaySchema } from '../protocol/messages';
import { MINUTE_MS } from '../time';
import { entrySchema, type AreaEntry } from './entries';
import { shareSchema } from './shares';

/** Half of a connection's channels. The rest is for farewells and QR codes. */
export const MAX_PAIRINGS = 32;
export const CONFIRM_WITHIN_MS = 10 * MINUTE_MS;
export const SHOWER_SIDE = 0;
export const SCANNER_SIDE = 1;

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
  /** Serials of the last area entry: made here, known to have reached the server, and told to this user. */
  entries: z.object({ made: z.number(), sent: z.number(), heard: z.number() }),
  /** How often Stop was pressed, so that a start still waiting for the key can tell it was overtaken. */
  stops: z.number(),
  myShare: shareSchema.nullable(),
  /** The end that the contact may know from an earlier share, until a fix of the present one has left. */
  earlierMarkerUntil: z.number().nullable().default(null),
  theirFix: peerFixSchema.nullable(),
  /** Those of the contact's newest letter, until the user has been told of them. */
  theirEntries: z.array(entrySchema).default([]),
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
  /** Whose map that marker is on. It goes with `markerUntil`, and at Reset App. */
  nickname: z.string().nullable().default(null),
  /** Until when the app stays awake in a pocket to get it there. */
  awakeUntil: z.number().nullable().default(null),
});
export type Farewell = z.infer<typeof farewellSchema>;

/**
 * `ended`: by the other side. `unconfirmed`: the other side never confirmed it. `notRenewed`: the same, but an
 * earlier pairing with that phone goes on. `shareEnded`: the user's own share went with the pairing.
 */
export const PAIRING_NOTICE_KINDS = ['ended', 'unconfirmed', 'notRenewed', 'shareEnded'] as const;
export type PairingNoticeKind = (typeof PAIRING_NOTICE_KINDS)[number];

/** The tag tells when the same phone has paired again. */
const namedPhoneSchema = z.object({ nickname: z.string(), phoneTag: z.string().nullable() });

/** Formats 2 and 3 kept a list for each kind, format 2 of bare nicknames. */
const noticeListSchema = (kind: PairingNoticeKind): z.ZodType<ContactsState['notices']> =>
  z.array(
    z
      .union([namedPhoneSchema, z.string().transform((nickname) => ({ nickname, phoneTag: null }))])
      .transform((phone) => ({ kind, ...phone })),
  );

const inEveryFormatSchema = z.object({
  /** Oldest first. */
  pairings: z.array(pairingSchema),
  /** Newest first. */
  farewells: z.array(farewellSchema),
});

const contactsSchema = inEveryFormatSchema.extend({
  /** What the user has yet to acknowledge. */
  notices: z.array(namedPhoneSchema.extend({ kind: z.enum(PAIRING_NOTICE_KINDS) })),
});
export type ContactsState = z.infer<typeof contactsSchema>;

export const storedContactsSchema = z.union([
  contactsSchema,
  inEveryFormatSchema
    .extend({
      endedNicknames: noticeListSchema('ended'),
      unconfirmedNicknames: noticeListSchema('unconfirmed'),
    })
    .transform(({ endedNicknames, unconfirmedNicknames, ...rest }): ContactsState => ({
      ...rest,
      notices: [...endedNicknames, ...unconfirmedNicknames],
    })),
]);
