import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { limits, parseInput, passkeyProofSchema, Refusal } from '@bpc/protocol';
import formBody from '@fastify/formbody';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Platform } from '../../../platform/platform';
import type { Accounts } from '../accounts';
import { supportsPasskeys } from '../passkeys/webAuthn';
import { ssoOnlyReason } from '../sso/onlyWay';
import { cookieOptions, passCookie } from './cookies';
import { serveForgotPage } from './forgotRoutes';
import { siteOf } from './origin';
import { backAddress, type Flow, flowSchema, signInPath, ssoPath, successAddress } from './signInFlow';
import { brokenLinkPage, signInPage, ssoFailurePage } from './signInPage';
import { sendOn, sendPage, sendRefusal } from './signInReplies';
import { fontPath } from './signInStyles';

const require = createRequire(import.meta.url);

const passwordForm = z.object({ password: z.string().max(limits.passwordMaxLength) });
const passkeyForm = z.object({ passkey: z.string() });

function readProof(json: string): z.infer<typeof passkeyProofSchema> {
  try {
    return passkeyProofSchema.parse(JSON.parse(json));
  } catch {
    throw new Refusal('invalid', 'The browser’s answer could not be read. Try again.');
  }
}

/** The sign-in page. It has a scope of its own, so that no other route accepts a form. */
export async function serveSignInPage(pages: FastifyInstance, accounts: Accounts, platform: Platform): Promise<void> {
  const { signIn, passkeys, singleSignOn } = accounts;
  const { config, log } = platform;
  await pages.register(formBody, { bodyLimit: 8192 });
  serveForgotPage(pages, accounts.resets, log);

  pages.get(fontPath, async (_, reply) => {
    const font = await readFile(require.resolve('@fontsource-variable/lexend/files/lexend-latin-wght-normal.woff2'));
    return reply.type('font/woff2').header('cache-control', 'public, max-age=2592000').send(font);
  });

  async function checkPassword(flow: Flow, request: FastifyRequest, reply: FastifyReply): Promise<string> {
    const { password } = parseInput(passwordForm, request.body);
    const guesser = { email: flow.email, address: request.ip, pass: request.cookies[passCookie] };
    const { code, pass } = await signIn.withPassword(guesser, password, flow.codeChallenge);
    void reply.setCookie(passCookie, pass, cookieOptions(request, config));
    return code;
  }

  pages.route({
    method: ['GET', 'POST'],
    url: signInPath,
    handler: async (request, reply) => {
      const { data: flow } = flowSchema.safeParse(request.query);
      if (!flow) return sendPage(reply, 400, brokenLinkPage());
      const sso = await singleSignOn.offerFor(flow.email);
      if (sso?.required && request.method !== 'POST') return sendOn(reply, ssoPath(flow));
      if (sso?.required) return sendPage(reply, 403, ssoFailurePage(ssoOnlyReason, ssoPath(flow), backAddress(flow)));
      const site = siteOf(request, config);
      const ways = {
        sso: Boolean(sso),
        mail: platform.mail.enabled,
        passkeySite: supportsPasskeys(site) ? site : undefined,
      };
      if (request.method !== 'POST') return sendPage(reply, 200, signInPage(flow, ways));
      const passkey = passkeyForm.safeParse(request.body).data?.passkey;
      try {
        const code = passkey
          ? await passkeys.signInWith(site, readProof(passkey), flow.codeChallenge)
          : await checkPassword(flow, request, reply);
        return sendOn(reply, successAddress(flow, code));
      } catch (error) {
        return sendRefusal(reply, log, error, (reason) =>
          signInPage(flow, ways, { [passkey ? 'passkey' : 'password']: reason }),
        );
      }
    },
  });
}
