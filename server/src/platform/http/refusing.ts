import { errorStatus, type Refusal } from '@bpc/protocol';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Caller } from '../caller';
import { second } from '../clock';
import type { Platform } from '../platform';
import { addressOf } from './provenance';

/** Who is behind each request that has signed in. */
export const callers = new WeakMap<FastifyRequest, Caller>();

/** Gives a reply the status and headers of a refusal, whether JSON or a page follows, and notes it for the operator. */
export function markRefused(
  reply: FastifyReply,
  { securityLog }: Platform,
  { code, retryAfterMs }: Refusal,
): FastifyReply {
  const { request } = reply;
  // The route's pattern, never its address, which can hold a link's secret.
  const asked = `${request.method} ${request.routeOptions.url}`;
  securityLog.refused({ asked, code, userId: callers.get(request)?.userId, address: addressOf(request) });
  if (retryAfterMs) void reply.header('retry-after', Math.ceil(retryAfterMs / second));
  return reply.code(errorStatus[code]);
}
