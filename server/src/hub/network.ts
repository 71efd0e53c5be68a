import ipaddr from 'ipaddr.js';

/** What the limits count as one sender: an IPv4 address or an IPv6 /64. Null for loopback, which is exempt. */
export function networkOf(address: string): string | null {
  // Unreadable addresses share one allowance, so that garbage earns no exemption.
  if (!ipaddr.isValid(address)) return 'unknown';
  const ip = ipaddr.process(address);
  if (ip.range() === 'loopback') return null;
  return ip.toByteArray().slice(0, 8).join('.');
}
