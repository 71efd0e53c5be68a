import { z } from 'zod';
import { DEFAULT_CAPS } from './caps';
import { StartError } from './startError';
import { valkeySettingsOf, valkeyUrlSchema, type ValkeySettings } from './valkeySettings';

export interface Settings {
  readonly host: string;
  /** 0 takes any free port. */
  readonly port: number;
  /** With no host, it is a path on this server. */
  readonly tileUrl: string;
  /** Whom the browser build's map credits beside OpenStreetMap. */
  readonly tileCredit?: string;
  /** The folder of street tiles to serve. */
  readonly streetsDir?: string;
  /** Whom the privacy policy and the terms name. */
  readonly operatorName?: string;
  readonly operatorContact?: string;
  readonly trustProxy: boolean;
  readonly maxConnections: number;
  /** Makes this process one of several. */
  readonly valkey?: ValkeySettings;
  readonly metrics?: { readonly host: string; readonly port: number };
}

export const DEFAULT_SETTINGS: Settings = {
  host: '127.0.0.1',
  port: 8080,
  tileUrl: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
  trustProxy: false,
  maxConnections: DEFAULT_CAPS.connections,
};

/** Streets are drawn from data in the OpenMapTiles schema, whose licence asks for this credit. */
const OWN_STREETS = { tileUrl: '/streets/{z}/{x}/{y}.png', tileCredit: '© OpenMapTiles' };

const TILE_URL_RULE = 'must be an http:// or https:// address with {z}, {x}, {y} and no other placeholder';
// What a Content-Security-Policy can name.
const TILE_HOST = /^[a-z\d.-]+$/;

const hostSchema = z
  .string()
  .transform((host) => host.replace(/^\[(.*)\]$/, '$1'))
  .pipe(z.union([z.ipv6(), z.hostname()], 'must be a host name or an IP address, with no scheme or port'))
  .default(DEFAULT_SETTINGS.host);

function wholeNumberSchema(least: number, most: number): z.ZodType<number, string> {
  const rule = `must be a whole number from ${least} to ${most}`;
  return z
    .string()
    .regex(/^\d+$/, rule)
    .transform(Number)
    .refine((value) => value >= least && value <= most, rule);
}
const portSchema = wholeNumberSchema(0, 65_535);

const environmentSchema = z.object({
  HOST: hostSchema,
  PORT: portSchema.default(DEFAULT_SETTINGS.port),
  TILE_URL: z
    .url({ protocol: /^https?$/, hostname: TILE_HOST, error: TILE_URL_RULE })
    .transform((url) => url.replace(/\{\s*([xyz])\s*\}/gi, (_, axis: string) => `{${axis.toLowerCase()}}`))
    .refine(
      (url) =>
        url
          .match(/\{.*?\}/g)
          ?.sort()
          .join('') === '{x}{y}{z}',
      TILE_URL_RULE,
    )
    .optional(),
  TILE_CREDIT: z.string().optional(),
  STREETS_DIR: z.string().optional(),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_CONTACT: z.string().optional(),
  TRUST_PROXY: z.stringbool('must be true or false').default(DEFAULT_SETTINGS.trustProxy),
  MAX_CONNECTIONS: wholeNumberSchema(1, 1_000_000).default(DEFAULT_SETTINGS.maxConnections),
  VALKEY_URL: valkeyUrlSchema.optional(),
  SERVICE_SECRET: z.string().optional(),
  METRICS_HOST: hostSchema,
  METRICS_PORT: portSchema.optional(),
});

/** Spaces around a value do not count, and an empty value means the default. */
export function readSettings(environment: Readonly<Record<string, string | undefined>>): Settings {
  const typed = Object.fromEntries(
    environmentSchema.keyof().options.map((name) => [name, environment[name]?.trim() || undefined]),
  );
  const result = environmentSchema.safeParse(typed);
  if (!result.success) {
    const name = String(result.error.issues[0]?.path[0]);
    // Valkey's address can hold a password.
    const given = name === 'VALKEY_URL' ? '' : `, not ${JSON.stringify(typed[name])}`;
    throw new StartError(`${name} ${result.error.issues[0]?.message}${given}.`);
  }
  const { HOST, PORT, TILE_URL, TRUST_PROXY, MAX_CONNECTIONS, VALKEY_URL, METRICS_HOST, METRICS_PORT } =
    result.data;
  const { TILE_CREDIT, STREETS_DIR, OPERATOR_NAME, OPERATOR_CONTACT } = result.data;
  const ownStreets = STREETS_DIR && !TILE_URL ? OWN_STREETS : undefined;
  return {
    host: HOST,
    port: PORT,
    tileUrl: TILE_URL ?? ownStreets?.tileUrl ?? DEFAULT_SETTINGS.tileUrl,
    tileCredit: TILE_CREDIT ?? ownStreets?.tileCredit,
    streetsDir: STREETS_DIR,
    operatorName: OPERATOR_NAME,
    operatorContact: OPERATOR_CONTACT,
    trustProxy: TRUST_PROXY,
    maxConnections: MAX_CONNECTIONS,
    valkey: VALKEY_URL ? valkeySettingsOf(VALKEY_URL, result.data.SERVICE_SECRET) : undefined,
    metrics: METRICS_PORT === undefined ? undefined : { host: METRICS_HOST, port: METRICS_PORT },
  };
}
