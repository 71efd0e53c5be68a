import type { IncomingMessage } from 'node:http';

const UNTRUSTED_PROXY =
  'A connection carried X-Forwarded-For, which is ignored. Behind your own proxy, set TRUST_PROXY=true.';
// Some proxies append the client's port: 192.0.2.1:4711 or [2001:db8::1]:4711.
const WITH_PORT = /^(?:([\d.]+):\d+|\[(.+)\](?::\d+)?)$/;

/** Gives the function that tells which address a request counts against. */
export function createAddressReader(
  trustProxy: boolean,
  warn: (line: string) => void,
): (request: IncomingMessage) => string {
  let hasWarned = false;
  return ({ headers, socket }) => {
    const forwardedFor = headers['x-forwarded-for']?.toString();
    if (forwardedFor !== undefined && trustProxy) {
      // Our proxy wrote the last entry. The client can invent all the others.
      const last = forwardedFor.slice(forwardedFor.lastIndexOf(',') + 1).trim();
      return last.replace(WITH_PORT, '$1$2');
    }
    if (forwardedFor !== undefined && !hasWarned) {
      hasWarned = true;
      warn(UNTRUSTED_PROXY);
    }
    return socket.remoteAddress ?? '';
  };
}
