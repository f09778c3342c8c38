import type { IncomingHttpHeaders } from 'node:http';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { Config } from '../config';

/** The caller's address, as limits count it. One IPv6 subscriber has a whole /64 to choose from, so that counts as one. */
export function addressOf({ ip }: Pick<FastifyRequest, 'ip'>): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  return `${new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0]).toString()}/64`;
}

/**
 * True when a browser says that another origin's page made the request. `SameSite` cookies alone would let the
 * company's other subdomains through. Scripts and phones send neither header, or name the server itself.
 */
export function isCrossOrigin(headers: IncomingHttpHeaders, { publicUrl }: Config): boolean {
  const { origin, host, 'sec-fetch-site': site, 'x-forwarded-host': forwardedHost } = headers;
  if (origin === publicUrl) return false;
  if (site) return site !== 'same-origin' && site !== 'none';
  if (!origin) return false;
  const page = URL.parse(origin);
  return !page || ![host, forwardedHost].includes(page.host);
}
