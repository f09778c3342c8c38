import { appScheme, errorStatus, type Refusal } from '@bpc/protocol';
import type { FastifyReply } from 'fastify';
import { minute, second } from '../../../platform/clock';
import type { Log } from '../../../platform/log';
import { asRefusal } from '../../../platform/refusals';

// Browsers hold the redirect that follows a form to `form-action` too.
const contentPolicy = [
  "default-src 'none'",
  "script-src 'self'",
  "connect-src 'self'",
  "style-src 'unsafe-inline'",
  "font-src 'self'",
  "img-src 'self'",
  `form-action 'self' ${appScheme}:`,
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

export function sendPage(reply: FastifyReply, status: number, page: string): FastifyReply {
  return reply
    .code(status)
    .type('text/html; charset=utf-8')
    .headers({ 'cache-control': 'no-store', 'content-security-policy': contentPolicy })
    .send(page);
}

export function sendOn(reply: FastifyReply, address: string): FastifyReply {
  return reply.header('cache-control', 'no-store').redirect(address, 303);
}

function explain({ code, message, retryAfterMs = 0 }: Refusal): string {
  if (code !== 'rate_limited') return message;
  const wait = new Intl.RelativeTimeFormat('en').format(Math.ceil(retryAfterMs / minute), 'minute');
  return `Too many attempts. Try again ${wait}.`;
}

/** Answers any error with a page that says why. */
export function sendRefusal(
  reply: FastifyReply,
  log: Log,
  error: unknown,
  draw: (reason: string) => string,
): FastifyReply {
  const refusal = asRefusal(error, log);
  if (refusal.retryAfterMs) void reply.header('retry-after', Math.ceil(refusal.retryAfterMs / second));
  return sendPage(reply, errorStatus[refusal.code], draw(explain(refusal)));
}
