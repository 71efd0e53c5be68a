import { isIP } from 'node:net';
import { Valkey } from 'iovalkey';
import { SCRIPTS, type Scripts } from './scripts';

export type Client = Valkey & Scripts;

/** One connection to Valkey, not yet opened. */
export function newClient(url: string): Client {
  const { protocol, hostname } = new URL(url);
  // A host that serves several names picks its certificate by this one, and TLS forbids an address here.
  const servername = isIP(hostname.replace(/^\[|\]$/g, '')) ? undefined : hostname;
  return new Valkey(url, {
    tls: protocol === 'rediss:' ? { servername } : undefined,
    // Both IPv4 and IPv6.
    family: 0,
    // It never reconnects or resends: after a gap this process may have missed news, and has to start afresh.
    lazyConnect: true,
    retryStrategy: () => null,
    enableOfflineQueue: false,
    disconnectTimeout: 0,
    scripts: SCRIPTS,
  }) as Client;
}
