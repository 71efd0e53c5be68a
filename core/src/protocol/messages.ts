import { z } from 'zod';
import { categorySchema, warningAreaSchema } from '../areas/warningArea';
import { cellIdSchema, regionTileIdSchema } from '../geo/grid';
import { DAY_MS, MINUTE_MS } from '../time';

export const SOCKET_PATH = '/v1';
export const REFRESH_INTERVAL_MS = MINUTE_MS;
/** How long the relay keeps a `pairConfirm`. */
export const CONFIRMATION_HELD_MS = DAY_MS;

/** Limits on what one connection of the app may send. */
export const WIRE_LIMITS = {
  frameBytes: 16 * 1024,
  /** In base64 characters. */
  ciphertext: 2048,
  tiles: 32,
  channels: 64,
  framesPerSecond: 20,
  frameBurst: 200,
} as const;

/** The types that the relay sees. `pair` is the scanner's hello and the answer to it. */
export const RELAY_TYPES = ['fix', 'areaEnter', 'shareStop', 'unpair', 'pair', 'pairConfirm'] as const;
export type RelayType = (typeof RELAY_TYPES)[number];

const hex256Schema = z
  .string()
  .regex(/^[0-9a-f]{64}$/i, 'expected 64 hex digits')
  .toLowerCase();

export const channelSchema = z.object({ channelId: hex256Schema, side: z.literal([0, 1]) });
export type Channel = z.infer<typeof channelSchema>;

export const relaySchema = z.object({
  kind: z.literal('relay'),
  channelId: hex256Schema,
  nonce: z.base64().min(1).max(64),
  // Branded, so that only the sealing code can fill it.
  ciphertext: z.base64().min(1).max(WIRE_LIMITS.ciphertext).brand<'Sealed'>(),
  type: z.enum(RELAY_TYPES),
  sentAt: z.number(),
});
export type RelayMessage = z.infer<typeof relaySchema>;

/** A client may number a frame, and the answer then carries the same number. */
export const numberedSchema = z.object({
  id: z
    .int()
    .min(0)
    .max(2 ** 31 - 1)
    .optional(),
});

export const clientMessageSchema = z.discriminatedUnion('kind', [
  numberedSchema.extend({
    kind: z.literal('subscribe'),
    regionTileIds: z.array(regionTileIdSchema).max(WIRE_LIMITS.tiles),
    /** The app already has every area of these tiles that was last updated before this time. */
    since: z.number().optional(),
  }),
  numberedSchema.extend({
    kind: z.literal('report'),
    cellId: cellIdSchema,
    category: categorySchema,
    deviceHash: hex256Schema,
  }),
  numberedSchema.extend({
    kind: z.literal('join'),
    channels: z.array(channelSchema).max(WIRE_LIMITS.channels),
    pushToken: z.string().min(1).max(256).optional(),
  }),
  relaySchema.extend(numberedSchema.shape),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;
export type ReportMessage = Extract<ClientMessage, { kind: 'report' }>;
/** A report is left out: its cell never shares a connection with tiles or channels. */
export type StandingMessage = Exclude<ClientMessage, ReportMessage>;

export const serverMessageSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('areas'), tileId: regionTileIdSchema, areas: z.array(warningAreaSchema) }),
  numberedSchema.extend({
    kind: z.literal('subscribed'),
    now: z.number(),
    /** The service knows nothing of reports from before this time. */
    knownSince: z.number().optional(),
  }),
  z.object({ kind: z.literal('areaRemoved'), id: z.string() }),
  numberedSchema.extend({ kind: z.literal('reported'), areaId: z.string() }),
  numberedSchema.extend({
    kind: z.literal('rateLimited'),
    retryInSeconds: z.number().nonnegative(),
    /** Whose limit was reached. Absent means the device's. */
    scope: z.enum(['device', 'network']).optional(),
  }),
  numberedSchema.required().extend({ kind: z.literal('ack') }),
  numberedSchema.extend({ kind: z.literal('error'), code: z.string(), message: z.string() }),
  relaySchema,
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;
