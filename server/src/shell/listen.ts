import { once } from 'node:events';
import type { Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { StartError } from '../startError';

/** After an outage every phone connects at once. The system may allow a shorter backlog. */
const ACCEPT_BACKLOG = 8192;

const causesFor = (prefix: string): Record<string, string> => ({
  EADDRINUSE: `the port is already in use. Set ${prefix}PORT to another one`,
  EACCES: `this user may not open that port. Set ${prefix}PORT to another one`,
  EADDRNOTAVAIL: `${prefix}HOST is not an address of this machine`,
  ENOTFOUND: `${prefix}HOST is not a known name`,
  EAI_AGAIN: `${prefix}HOST could not be looked up`,
});

/** Resolves to the server's http:// address. */
export async function listen(
  server: Server,
  host: string,
  port: number,
  settingPrefix = '',
): Promise<string> {
  const urlHost = isIPv6(host) ? `[${host}]` : host;
  try {
    await once(server.listen({ host, port, backlog: ACCEPT_BACKLOG }), 'listening');
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    throw new StartError(
      `Cannot listen on ${urlHost}:${port}: ${causesFor(settingPrefix)[code] ?? message}.`,
    );
  }
  return `http://${urlHost}:${(server.address() as AddressInfo).port}`;
}
