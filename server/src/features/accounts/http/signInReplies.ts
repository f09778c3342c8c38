import { createHash } from 'node:crypto';
import { appScheme, type Refusal } from '@bpc/protocol';
import type { FastifyReply } from 'fastify';
import { hour, minute } from '../../../platform/clock';
import { contentPolicy } from '../../../platform/http/headers';
import { markRefused } from '../../../platform/http/refusing';
import type { Platform } from '../../../platform/platform';
import { asRefusal } from '../../../platform/refusals';
import { signInStyles } from './signInStyles';

const pagePolicy = contentPolicy({
  'script-src': "'self'",
  'connect-src': "'self'",
  'style-src': `'sha256-${createHash('sha256').update(signInStyles).digest('base64')}'`,
  'font-src': "'self'",
  'img-src': "'self'",
  // Browsers hold the redirect that follows a form to this too.
  'form-action': `'self' ${appScheme}:`,
});

export function sendPage(reply: FastifyReply, status: number, page: string): FastifyReply {
  return (
    reply
      .code(status)
      .type('text/html; charset=utf-8')
      // With no referrer at all, a browser would not say which origin posts the form.
      .headers({ 'content-security-policy': pagePolicy, 'referrer-policy': 'same-origin' })
      .send(page)
  );
}

export function sendOn(reply: FastifyReply, address: string): FastifyReply {
  return reply.redirect(address, 303);
}

function explain({ code, message, retryAfterMs = 0 }: Refusal): string {
  if (code !== 'rate_limited') return message;
  const [unit, length] = retryAfterMs > hour ? (['hour', hour] as const) : (['minute', minute] as const);
  const wait = new Intl.RelativeTimeFormat('en').format(Math.ceil(retryAfterMs / length), unit);
  return `Too many attempts. Try again ${wait}.`;
}

/** Answers any error with a page that says why. */
export function sendRefusal(
  reply: FastifyReply,
  platform: Platform,
  error: unknown,
  draw: (reason: string) => string,
): FastifyReply {
  const refusal = asRefusal(error, platform.log);
  return sendPage(reply, markRefused(reply, platform, refusal).statusCode, draw(explain(refusal)));
}
