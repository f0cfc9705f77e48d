import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/**
 * The key of a rate limit per client. `request.ip` skips the trusted proxies. An IPv6 client
 * controls a whole /64 network, so it counts as one address.
 */
export function getClientAddress({ ip = '' }: Request): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return Buffer.from(address.toByteArray().slice(0, 8)).toString('hex');
}
