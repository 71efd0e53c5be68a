import { hash } from 'node:crypto';
import ipaddr from 'ipaddr.js';
import type { GroupPath } from '../collections/usageTree';

/**
 * The addresses that count as one sender, as prefixes from the widest: an IPv4 address, or an IPv6 /48, /56 and
 * /64.
 */
export type AddressRange = GroupPath;

/** This machine itself. It can be evicted at a cap like anyone, but has no report budget or work limit. */
export const LOOPBACK: AddressRange = ['loopback'];
const IPV6_PREFIX_BYTES = [6, 7, 8];

export function addressRangeOf(address: string): AddressRange {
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

export function saltedRangeOf(salt: string, address: string): AddressRange {
  const addressRange = addressRangeOf(address);
  return addressRange === LOOPBACK ? addressRange : addressRange.map((prefix) => salted(salt, prefix));
}

/**
 * A salted address range cut down to 18 bits, and 6 more for each narrower prefix. That is enough to tell a heavy
 * sender from others, while some 16,000 IPv4 addresses fit each hash. Records that last for days are filed by it.
 */
export function shortHashesOf(addressRange: AddressRange): GroupPath {
  let name = '';
  return addressRange.map((prefix) => (name += prefix.slice(0, name ? 1 : 3)));
}
