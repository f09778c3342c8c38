import { accountRoutes as routes, type Tokens } from '@bpc/protocol';
import fastifyCookie from '@fastify/cookie';
import type { FastifyReply } from 'fastify';
import type { Api } from '../../../platform/http/api';
import { addressOf } from '../../../platform/http/provenance';
import type { Platform } from '../../../platform/platform';
import type { Accounts } from '../accounts';
import { servePasskeys } from '../passkeys/routes';
import type { Session } from '../sessions';
import { serveSso } from '../sso/routes';
import { refreshCookie } from './cookies';
import { serveOrganisation } from './organisationRoutes';
import { linkOriginFor, originOf } from './origin';
import { serveSettings } from './settingsRoutes';
import { signInPageUrl } from './signInFlow';
import { serveSignInPage } from './signInRoutes';
import { serveStaff } from './staffRoutes';

export async function serveAccounts(accounts: Accounts, platform: Platform, api: Api): Promise<void> {
  const { people, sessions, signIn, onboarding } = accounts;
  const { config } = platform;
  await api.fastify.register(fastifyCookie);
  await api.fastify.register((pages) =>
    serveSignInPage(pages.addHook('onRequest', api.admitAnyone), accounts, platform),
  );
  servePasskeys(accounts.passkeys, platform, api);
  serveSso(accounts, platform, api);

  /** A browser's refresh token goes where no script can read it. */
  function handOver(reply: FastifyReply, { accessToken, refreshToken, platform }: Session): Tokens {
    if (platform !== 'web') return { accessToken, refreshToken };
    refreshCookie.write(reply, config, refreshToken);
    return { accessToken };
  }

  /** Ends the session whose cookie this replaces. It counts as expired, so the browser keeps its unsent work. */
  async function handOverNew(reply: FastifyReply, session: Session): Promise<Tokens> {
    if (session.platform === 'web') await sessions.signOut(refreshCookie.read(reply.request, config), 'expired');
    return handOver(reply, session);
  }

  api.on(routes.startSignIn, async ({ body, request }) => ({
    url: signInPageUrl(body, originOf(request, config), config.publicUrl),
  }));
  api.on(routes.issueTokens, async ({ body, request, reply }) => {
    if (body.code) return handOverNew(reply, await signIn.redeem(body.code, body.codeVerifier, body.device));
    return handOver(reply, await sessions.refresh(body.refreshToken ?? refreshCookie.read(request, config)));
  });
  api.on(routes.signOut, async ({ body, request, reply }) => {
    await sessions.signOut(body.refreshToken ?? refreshCookie.read(request, config));
    if (!body.refreshToken) refreshCookie.clear(reply, config);
  });

  serveStaff(accounts, platform, api);
  serveOrganisation(accounts.organisations, platform, api);

  api.on(routes.describeLink, ({ body }) => onboarding.describe(body.token));
  api.on(routes.setUp, async ({ body, request, reply }) =>
    handOverNew(reply, await onboarding.setUp(body, addressOf(request))),
  );
  api.on(routes.acceptLink, async ({ body, request, reply }) =>
    handOverNew(reply, await onboarding.accept(body, addressOf(request))),
  );

  api.on(routes.listPeople, ({ caller, query }) => people.list(caller.orgId, query.after));
  api.on(routes.invitePerson, ({ caller, body, request }) =>
    people.inviteOrRenew(caller, body, linkOriginFor(request, config)),
  );
  serveSettings(accounts, platform, api);
}
