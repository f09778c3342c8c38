import type { FastifyRequest } from 'fastify';
import type { Config } from '../../../platform/config';
import { isLocalOnly } from '../links';

/** `PUBLIC_URL`, or while that works on one machine alone, the address that was asked for. */
export function siteOf({ protocol, host }: FastifyRequest, { publicUrl }: Config): string {
  return (isLocalOnly(publicUrl) && URL.parse(`${protocol}://${host}`)?.origin) || publicUrl;
}

/**
 * The address at which the caller sees this server. It need not be `PUBLIC_URL`: people open 127.0.0.1 for
 * localhost, or put a proxy in front and leave the setting out. It comes from the caller's own headers, so it is fit
 * only for answers to that caller.
 */
export function originOf(request: FastifyRequest, config: Config): string {
  const { headers, host } = request;
  const page = URL.parse(headers.origin ?? '');
  if (page && (page.host === host || headers['sec-fetch-site'] === 'same-origin')) return page.origin;
  return siteOf(request, config);
}

/** `PUBLIC_URL`, unless that works on one machine alone and the caller has reached the server by a better address. */
export function linkOriginFor(request: FastifyRequest, config: Config): string {
  return [config.publicUrl, originOf(request, config)].find((origin) => !isLocalOnly(origin)) ?? config.publicUrl;
}
