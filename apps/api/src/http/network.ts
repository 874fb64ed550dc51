import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** What limits count a request under: its IPv4 address, or its IPv6 /64, of which any home has one. */
export function networkOf({ ip }: Pick<FastifyRequest, 'ip'>): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString();
}
