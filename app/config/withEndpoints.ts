import type { ConfigPlugin } from 'expo/config-plugins';
import { parseArgs } from 'node:util';

type Environment = Readonly<Record<string, string | undefined>>;

export interface Endpoints {
  readonly serverUrl: string;
  readonly tileUrl: string;
}

interface LegalUrls {
  readonly terms: string | undefined;
  readonly privacyPolicy: string | undefined;
}

const DEVELOPMENT_SERVER = 'ws://127.0.0.1:8080';
const DEVELOPMENT_TILES = 'https://tile.openstreetmap.org/{z}/{x}/{y}.png';
const OSM_STANDARD_HOST = /(^|\.)tile\.(openstreetmap|osm)\.org\.?$/;
const TILE_PLACEHOLDERS = ['{z}', '{x}', '{y}'];
// Metro's workers read the config again, with the command's environment but not its arguments.
const WEB_EXPORT_MARK = 'CWM_WEB_EXPORT';

function checkedUrl(name: string, value: string | undefined, schemes: readonly string[]): URL {
  const wanted = schemes.map((scheme) => `${scheme}://`).join(' or ');
  if (!value) throw new Error(`A release build needs ${name}, starting with ${wanted}`);
  if (!URL.canParse(value) || !schemes.some((scheme) => value.startsWith(`${scheme}://`))) {
    throw new Error(`${name} must be a URL starting with ${wanted}`);
  }
  return new URL(value);
}

function serverUrl(value: string | undefined, release: boolean): string {
  const url = checkedUrl('SERVER_URL', value, release ? ['wss'] : ['ws', 'wss']);
  url.pathname = `${url.pathname.replace(/(\/v1)?\/*$/, '')}/v1`;
  return url.href;
}

function tileUrl(value: string | undefined, release: boolean): string {
  const { hostname } = checkedUrl('TILE_URL', value, release ? ['https'] : ['http', 'https']);
  const placeholders = value?.match(/\{[^}]*\}/g) ?? [];
  // Others, such as {s} and {r}, mean different things to the three map libraries.
  if (!value || placeholders.sort().join() !== [...TILE_PLACEHOLDERS].sort().join()) {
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

export function endpointsFrom(environment: Environment): Endpoints {
  const release = isRelease(environment);
  return {
    serverUrl: serverUrl(environment.SERVER_URL || (release ? undefined : DEVELOPMENT_SERVER), release),
    tileUrl: tileUrl(environment.TILE_URL || (release ? undefined : DEVELOPMENT_TILES), release),
  };
}

/** The stores ask for both pages on the Paywall. A development build may leave either out. */
export function legalUrlsFrom(environment: Environment): LegalUrls {
  const page = (name: string): string | undefined =>
    isRelease(environment) || environment[name]
      ? checkedUrl(name, environment[name], ['https']).href
      : undefined;
  return { terms: page('TERMS_URL'), privacyPolicy: page('PRIVACY_POLICY_URL') };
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
