import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import {
  factorTicketField,
  limits,
  parseInput,
  passkeyProofSchema,
  Refusal,
  secondFactorCodeField,
} from '@bpc/protocol';
import formBody from '@fastify/formbody';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { addressOf } from '../../../platform/http/provenance';
import type { Platform } from '../../../platform/platform';
import type { Accounts } from '../accounts';
import type { Guesser } from '../guessThrottle';
import { supportsPasskeys } from '../passkeys/webAuthn';
import type { PasswordOutcome } from '../signIn';
import { ssoOnlyReason } from '../sso/onlyWay';
import { passCookie } from './cookies';
import { serveForgotPage } from './forgotRoutes';
import { offerPage } from './offerPage';
import { siteOf } from './origin';
import { backAddress, type Flow, flowSchema, signInPath, ssoPath, successAddress } from './signInFlow';
import { brokenLinkPage, codePage, signInPage, ssoFailurePage } from './signInPage';
import { sendOn, sendPage, sendRefusal } from './signInReplies';
import { fontPath } from './signInStyles';

const require = createRequire(import.meta.url);

const passwordForm = z.object({ password: z.string().max(limits.passwordMaxLength) });
const codeForm = z.object({ halfway: z.string(), code: secondFactorCodeField });
const offerForm = z.object({ ticket: factorTicketField, code: secondFactorCodeField });
const passkeyForm = z.object({ passkey: z.string() });

/** One form of a sign-in by password. Without `redraw`, a refusal leads back to the password. */
interface Step {
  take: () => Promise<PasswordOutcome>;
  redraw?: (reason: string) => string;
}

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
  const { config } = platform;
  await pages.register(formBody, { bodyLimit: 8192 });
  serveForgotPage(pages, accounts.resets, platform);

  pages.get(fontPath, async (_, reply) => {
    const font = await readFile(require.resolve('@fontsource-variable/lexend/files/lexend-latin-wght-normal.woff2'));
    return reply.type('font/woff2').header('cache-control', 'public, max-age=2592000').send(font);
  });

  async function stepFor(flow: Flow, guesser: Guesser, body: unknown): Promise<Step> {
    const { codeChallenge, email } = flow;
    const { data: second } = codeForm.safeParse(body);
    if (second) {
      return {
        take: () => signIn.withSecondFactor(guesser, second.halfway, second.code, codeChallenge),
        redraw: (reason) => codePage(flow, second.halfway, reason),
      };
    }
    const { data: first } = offerForm.safeParse(body);
    if (first) {
      const offer = await signIn.offerIn(first.ticket, email);
      return {
        take: () => signIn.withNewFactor(guesser, first.ticket, first.code, codeChallenge),
        redraw: (reason) => offerPage(flow, offer, reason),
      };
    }
    return { take: () => signIn.withPassword(guesser, parseInput(passwordForm, body).password, codeChallenge) };
  }

  /** Takes the password, or the code that follows it. */
  async function advance(flow: Flow, request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
    const guesser = { email: flow.email, address: addressOf(request), pass: passCookie.read(request, config) };
    const { take, redraw } = await stepFor(flow, guesser, request.body);
    try {
      const outcome = await take();
      if ('halfway' in outcome) return sendPage(reply, 200, codePage(flow, outcome.halfway));
      if ('offer' in outcome) return sendPage(reply, 200, offerPage(flow, outcome.offer));
      passCookie.write(reply, config, outcome.pass);
      return sendOn(reply, successAddress(flow, outcome.code));
    } catch (error) {
      if (!redraw || (error instanceof Refusal && error.code === 'unauthenticated')) throw error;
      return sendRefusal(reply, platform, error, redraw);
    }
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
        if (!passkey) return await advance(flow, request, reply);
        const code = await passkeys.signInWith(site, readProof(passkey), addressOf(request), flow.codeChallenge);
        return sendOn(reply, successAddress(flow, code));
      } catch (error) {
        return sendRefusal(reply, platform, error, (reason) =>
          signInPage(flow, ways, { [passkey ? 'passkey' : 'password']: reason }),
        );
      }
    },
  });
}
