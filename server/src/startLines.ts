import { LOOPBACK, addressRangeOf } from './hub/addressRange';
import type { RunningServer, ServerOptions } from './shell/startServer';

const NEEDS_HTTPS = `Other devices need HTTPS: over plain HTTP, a browser runs the app only on this machine.
Put Caddy in front, as docs/pilot.md shows for a home network and for the internet.`;

const isLoopback = (host: string): boolean =>
  host.toLowerCase() === 'localhost' || addressRangeOf(host) === LOOPBACK;

/** What the command prints once it is listening. */
export function startLines(
  { host, trustProxy, web }: ServerOptions,
  { url, metricsUrl }: Pick<RunningServer, 'url' | 'metricsUrl'>,
): string {
  const lines = [`Community Warning Map is running at ${url}`];
  if (web && !trustProxy && !isLoopback(host)) lines.push(NEEDS_HTTPS);
  if (metricsUrl) lines.push(`Its metrics are at ${metricsUrl}`);
  return lines.join('\n');
}
