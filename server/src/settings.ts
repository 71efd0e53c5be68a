import { z } from 'zod';
import { StartError } from './startError';

export interface Settings {
  readonly host: string;
  /** 0 takes any free port. */
  readonly port: number;
  readonly tileUrl: string;
  readonly trustProxy: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  host: '127.0.0.1',
  port: 8080,
  tileUrl: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
  trustProxy: false,
};

const PORT_RULE = 'must be a whole number from 0 to 65535';
const TILE_URL_RULE = 'must be an http:// or https:// address with {z}, {x}, {y} and no other placeholder';
// What a Content-Security-Policy can name.
const TILE_HOST = /^[a-z\d.-]+$/;

const environmentSchema = z.object({
  HOST: z
    .string()
    .transform((host) => host.replace(/^\[(.*)\]$/, '$1'))
    .pipe(z.union([z.ipv6(), z.hostname()], 'must be a host name or an IP address, with no scheme or port'))
    .default(DEFAULT_SETTINGS.host),
  PORT: z
    .string()
    .regex(/^\d+$/, PORT_RULE)
    .transform(Number)
    .refine((port) => port <= 65_535, PORT_RULE)
    .default(DEFAULT_SETTINGS.port),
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
    .default(DEFAULT_SETTINGS.tileUrl),
  TRUST_PROXY: z.stringbool('must be true or false').default(DEFAULT_SETTINGS.trustProxy),
});

/** Spaces around a value do not count, and an empty value means the default. */
export function readSettings(environment: Readonly<Record<string, string | undefined>>): Settings {
  const typed = Object.fromEntries(
    environmentSchema.keyof().options.map((name) => [name, environment[name]?.trim() || undefined]),
  );
  const result = environmentSchema.safeParse(typed);
  if (!result.success) {
    const name = String(result.error.issues[0]?.path[0]);
    throw new StartError(`${name} ${result.error.issues[0]?.message}, not ${JSON.stringify(typed[name])}.`);
  }
  const { HOST, PORT, TILE_URL, TRUST_PROXY } = result.data;
  return { host: HOST, port: PORT, tileUrl: TILE_URL, trustProxy: TRUST_PROXY };
}
