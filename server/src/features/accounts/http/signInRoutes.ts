import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { appScheme, errorStatus, limits, parseInput, type Refusal } from '@bpc/protocol';
import formBody from '@fastify/formbody';
import type { FastifyInstance, FastifyReply } from 'fastify';
import * as z from 'zod';
import { minute, second } from '../../../platform/clock';
import type { Platform } from '../../../platform/platform';
import { asRefusal } from '../../../platform/refusals';
import type { SignIn } from '../signIn';
import { cookieOptions, passCookie } from './cookies';
import { flowSchema, signInPath, successAddress } from './signInFlow';
import { brokenLinkPage, passwordPage } from './signInPage';
import { fontPath } from './signInStyles';

const require = createRequire(import.meta.url);

const formSchema = z.object({ password: z.string().max(limits.passwordMaxLength) });

// Browsers hold the redirect that follows a form to `form-action` too.
const contentPolicy = [
  "default-src 'none'",
  "style-src 'unsafe-inline'",
  "font-src 'self'",
  "img-src 'self'",
  `form-action 'self' ${appScheme}:`,
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

function sendPage(reply: FastifyReply, status: number, page: string): FastifyReply {
  return reply
    .code(status)
    .type('text/html; charset=utf-8')
    .headers({ 'cache-control': 'no-store', 'content-security-policy': contentPolicy })
    .send(page);
}

function explain({ code, message, retryAfterMs = 0 }: Refusal): string {
  if (code !== 'rate_limited') return message;
  const wait = new Intl.RelativeTimeFormat('en').format(Math.ceil(retryAfterMs / minute), 'minute');
  return `Too many attempts. Try again ${wait}.`;
}

/** The password page. It has a scope of its own, so that no other route accepts a form. */
export async function serveSignInPage(
  pages: FastifyInstance,
  signIn: SignIn,
  { config, log }: Platform,
): Promise<void> {
  await pages.register(formBody, { bodyLimit: 8192 });

  pages.get(fontPath, async (_, reply) => {
    const font = await readFile(require.resolve('@fontsource-variable/lexend/files/lexend-latin-wght-normal.woff2'));
    return reply.type('font/woff2').header('cache-control', 'public, max-age=2592000').send(font);
  });

  pages.route({
    method: ['GET', 'POST'],
    url: signInPath,
    handler: async (request, reply) => {
      const { data: flow } = flowSchema.safeParse(request.query);
      if (!flow) return sendPage(reply, 400, brokenLinkPage());
      if (request.method !== 'POST') return sendPage(reply, 200, passwordPage(flow));
      try {
        const { password } = parseInput(formSchema, request.body);
        const guesser = { email: flow.email, address: request.ip, pass: request.cookies[passCookie] };
        const { code, pass } = await signIn.withPassword(guesser, password, flow.codeChallenge);
        return reply
          .setCookie(passCookie, pass, cookieOptions(request, config))
          .header('cache-control', 'no-store')
          .redirect(successAddress(flow, code), 303);
      } catch (error) {
        const refusal = asRefusal(error, log);
        if (refusal.retryAfterMs) void reply.header('retry-after', Math.ceil(refusal.retryAfterMs / second));
        return sendPage(reply, errorStatus[refusal.code], passwordPage(flow, explain(refusal)));
      }
    },
  });
}
