import { hash } from 'node:crypto';
import ipaddr from 'ipaddr.js';
import type { Path } from '../collections/shares';

/** What counts as one sender, widest first: an IPv4 address, or an IPv6 /48, /56 and /64. */
export type Network = Path;

/** It has a share like any other network, but no limits. */
export const LOOPBACK: Network = ['loopback'];
const IPV6_PREFIX_BYTES = [6, 7, 8];

export function networkOf(address: string): Network {
  // Unreadable addresses share one allowance, so that garbage earns no exemption.
  if (!ipaddr.isValid(address)) return ['unknown'];
  const ip = ipaddr.process(address);
  if (ip.range() === 'loopback') return LOOPBACK;
  const bytes = ip.toByteArray();
  const lengths = ip.kind() === 'ipv4' ? [bytes.length] : IPV6_PREFIX_BYTES;
  return lengths.map((length) => bytes.slice(0, length).join('.'));
}

export function salted(salt: string, identifier: string): string {
  return hash('sha256', salt + identifier, 'buffer').toString('base64url', 0, 12);
}

export function saltedNetworkOf(salt: string, address: string): Network {
  const network = networkOf(address);
  return network === LOOPBACK ? network : network.map((prefix) => salted(salt, prefix));
}

/**
 * A salted network cut down to 18 bits, and 6 more for each narrower prefix. That is enough to tell a heavy
 * sender from others, while some 16,000 IPv4 addresses fit each name. It is for what is kept for days.
 */
export function blurred(network: Network): Path {
  let name = '';
  return network.map((prefix) => (name += prefix.slice(0, name ? 1 : 3)));
}
