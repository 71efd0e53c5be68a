import type { ConfigPlugin } from 'expo/config-plugins';
import { parseArgs } from 'node:util';

type Environment = Readonly<Record<string, string | undefined>>;

export interface Endpoints {
  readonly serverUrl: string;
  readonly tileUrl: string;
  readonly tileCredit: string | undefined;
}

interface LegalUrls {
  readonly terms: string;
  readonly privacyPolicy: string;
}

const DEVELOPMENT_SERVER = 'ws://127.0.0.1:8080';
const DEVELOPMENT_TILES = 'https://tile.openstreetmap.org/{z}/{x}/{y}.png';
// A server's own streets are drawn from data in the OpenMapTiles schema, whose licence asks for this.
const OWN_STREETS_CREDIT = '© OpenMapTiles';
const OSM_STANDARD_HOST = /(^|\.)tile\.(openstreetmap|osm)\.org\.?$/;
const TILE_PLACEHOLDERS = ['{z}', '{x}', '{y}'];
// Metro's workers read the config again, with the command's environment but not its arguments.
const WEB_EXPORT_MARK = 'CWM_WEB_EXPORT';

function checkedUrl(name: string, value: string | undefined, schemes: readonly string[]): URL {
  const wanted = schemes.map((scheme) => `${scheme}://`).join(' or ');
  if (!value) throw new Error(`A release build needs ${name}, starting with ${wanted}`);
  if (!URL.canParse(value) || !schemes.some((scheme) => value.toLowerCase().startsWith(`${scheme}://`))) {
    throw new Error(`${name} must be a URL starting with ${wanted}`);
  }
  return new URL(value);
}

function tileUrl(value: string, release: boolean): string {
  const { hostname } = checkedUrl('TILE_URL', value, release ? ['https'] : ['http', 'https']);
  const placeholders = value.match(/\{[^}]*\}/g) ?? [];
  // Others, such as {s} and {r}, mean different things to the three map libraries.
  if (placeholders.sort().join() !== [...TILE_PLACEHOLDERS].sort().join()) {
    throw new Error('TILE_URL must hold {z}, {x} and {y}, and no other placeholder');
  }
  if (release && OSM_STANDARD_HOST.test(hostname)) {
    throw new Error(
      "A release build needs its own TILE_URL: OpenStreetMap's standard tiles are not for apps",
    );
  }
  return value;
}

/** Expo sets NODE_ENV itself: to production for `expo export` and for Gradle's and Xcode's release builds. */
const isRelease = (environment: Environment): boolean => environment.NODE_ENV === 'production';

const setting = (environment: Environment, name: string): string | undefined =>
  environment[name]?.trim() || undefined;

/** The server's address as a browser would open it, with no slash at its end. */
function siteFrom(environment: Environment): string {
  const release = isRelease(environment);
  const value = setting(environment, 'SERVER_URL') ?? (release ? undefined : DEVELOPMENT_SERVER);
  const { origin, pathname } = checkedUrl(
    'SERVER_URL',
    value,
    release ? ['https', 'wss'] : ['http', 'https', 'ws', 'wss'],
  );
  return origin.replace(/^ws/, 'http') + pathname.replace(/(\/v1)?\/*$/, '');
}

export function endpointsFrom(environment: Environment): Endpoints {
  const [release, site] = [isRelease(environment), siteFrom(environment)];
  const otherHost = setting(environment, 'TILE_URL') ?? (release ? undefined : DEVELOPMENT_TILES);
  return {
    serverUrl: `${site.replace(/^http/, 'ws')}/v1`,
    tileUrl: tileUrl(otherHost ?? `${site}/streets/{z}/{x}/{y}.png`, release),
    tileCredit: setting(environment, 'TILE_CREDIT') ?? (otherHost ? undefined : OWN_STREETS_CREDIT),
  };
}

/** The stores ask for both pages on the Paywall. They are the server's own, unless others are named. */
export function legalUrlsFrom(environment: Environment): LegalUrls {
  const page = (name: string, path: string): string => {
    const other = setting(environment, name);
    return other ? checkedUrl(name, other, ['https']).href : siteFrom(environment) + path;
  };
  return { terms: page('TERMS_URL', '/terms'), privacyPolicy: page('PRIVACY_POLICY_URL', '/privacy') };
}

/** Expo does not tell a config which platform it is for. Anything but a plain web export counts as a phone. */
export function isWebExport(args: readonly string[]): boolean {
  const { values, positionals } = parseArgs({
    args: [...args],
    options: { platform: { type: 'string', short: 'p', multiple: true } },
    strict: false,
  });
  const platforms = values.platform ?? [];
  return positionals[0] === 'export' && platforms.length > 0 && platforms.every((name) => name === 'web');
}

/** Puts the URLs into `extra`. The exported browser build sells nothing, and gets the other two from its server. */
const withEndpoints: ConfigPlugin = (config) => {
  if (isWebExport(process.argv.slice(2))) process.env[WEB_EXPORT_MARK] = '1';
  if (process.env[WEB_EXPORT_MARK]) return config;
  const extra = { ...config.extra, ...endpointsFrom(process.env), legalUrls: legalUrlsFrom(process.env) };
  return { ...config, extra };
};

export default withEndpoints;
