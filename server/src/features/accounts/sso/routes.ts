import { emailField, phoneRedirectUri, signInSettingsPath, ssoRoutes as routes, type SsoSettings } from '@bpc/protocol';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Caller } from '../../../platform/caller';
import type { Api } from '../../../platform/http/api';
import { addressOf } from '../../../platform/http/provenance';
import type { Platform } from '../../../platform/platform';
import { newSecret } from '../../../platform/secrets';
import type { Accounts } from '../accounts';
import { ssoCookie } from '../http/cookies';
import { siteOf } from '../http/origin';
import { backAddress, flowSchema, ssoStartPath, successAddress, withQuery } from '../http/signInFlow';
import { brokenLinkPage, ssoFailurePage } from '../http/signInPage';
import { sendOn, sendPage, sendRefusal } from '../http/signInReplies';
import type { Errand } from './singleSignOn';

const callbackPath = '/auth/sso/callback';

const trialSchema = z.object({
  email: emailField,
  app: z.enum(['web', 'phone']).default('web'),
  trial: z.stringbool().pipe(z.literal(true)),
});
const errandSchema = z.union([trialSchema, flowSchema]);

const afterTrial = ({ app }: Errand): string => (app === 'phone' ? phoneRedirectUri : signInSettingsPath);

/** The trip to the provider and back. */
function serveTrip({ singleSignOn }: Accounts, platform: Platform, { fastify, admitAnyone }: Api): void {
  const { config, log } = platform;
  const guarded = { onRequest: admitAnyone };

  function fail(reply: FastifyReply, errand: Errand, error: unknown): FastifyReply {
    const { cause } = error as Error;
    // The message alone: the error itself can hold the request, with its secret.
    if (cause instanceof Error) log.warn({ reason: cause.message }, 'single sign-on failed');
    const retry = withQuery(ssoStartPath, { ...errand, trial: errand.trial ? 'true' : undefined, afresh: 'true' });
    const back = errand.trial ? afterTrial(errand) : backAddress(errand);
    return sendRefusal(reply, platform, error, (reason) => ssoFailurePage(reason, retry, back));
  }

  fastify.get<{ Querystring: { afresh?: unknown } }>(ssoStartPath, guarded, async (request, reply) => {
    const { data: errand } = errandSchema.safeParse(request.query);
    if (!errand) return sendPage(reply, 400, brokenLinkPage());
    const browser = ssoCookie.read(request, config) || newSecret();
    const redirectUri = siteOf(request, config) + callbackPath;
    const visitor = { address: addressOf(request), browser, redirectUri, afresh: Boolean(request.query.afresh) };
    try {
      const url = await singleSignOn.start(errand, visitor);
      ssoCookie.write(reply, config, browser);
      return sendOn(reply, url);
    } catch (error) {
      return fail(reply, errand, error);
    }
  });

  fastify.get(callbackPath, guarded, async (request, reply) => {
    const { search, searchParams } = new URL(request.url, config.publicUrl);
    const state = searchParams.get('state') ?? '';
    const trip = await singleSignOn.resume(state, ssoCookie.read(request, config) ?? '');
    if (!trip) return sendPage(reply, 400, brokenLinkPage('This sign-in has expired'));
    try {
      const code = await singleSignOn.finish(trip, state, search, addressOf(request));
      return sendOn(reply, code ? successAddress(trip.errand, code) : afterTrial(trip.errand));
    } catch (error) {
      return fail(reply, trip.errand, error);
    }
  });
}

export function serveSso(accounts: Accounts, platform: Platform, api: Api): void {
  const { providers, people } = accounts;
  serveTrip(accounts, platform, api);

  async function describe({ caller, request }: { caller: Caller; request: FastifyRequest }): Promise<SsoSettings> {
    const site = siteOf(request, platform.config);
    const redirectUri = site + callbackPath;
    const row = await providers.of(caller.orgId);
    if (!row) return { redirectUri, provider: null };
    const { email } = (await people.me(caller.userId)).user;
    const provider = {
      issuer: row.issuer,
      clientId: row.clientId,
      required: Boolean(row.requiredSince),
      needsSecret: !row.encryptedSecret,
      tried: row.triedBy === caller.userId,
      trialUrl: withQuery(site + ssoStartPath, { email, trial: 'true' }),
    };
    return { redirectUri, provider };
  }

  api.on(routes.getSso, describe);
  api.on(routes.connectSso, (call) => providers.connect(call.caller, call.body).then(() => describe(call)));
  api.on(routes.requireSso, (call) =>
    providers.setRequired(call.caller, call.body.required).then(() => describe(call)),
  );
  api.on(routes.removeSso, (call) => providers.remove(call.caller).then(() => describe(call)));
}
