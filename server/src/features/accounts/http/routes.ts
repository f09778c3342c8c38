import { accountRoutes as routes, type Tokens } from '@bpc/protocol';
import fastifyCookie from '@fastify/cookie';
import type { FastifyReply } from 'fastify';
import type { Api } from '../../../platform/http/api';
import type { Platform } from '../../../platform/platform';
import type { Accounts } from '../accounts';
import { servePasskeys } from '../passkeys/routes';
import { type Session, sessionIdleMs } from '../sessions';
import { serveSso } from '../sso/routes';
import { cookieOptions, refreshCookie } from './cookies';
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
  await api.fastify.register((pages) => serveSignInPage(pages, accounts, platform));
  servePasskeys(accounts.passkeys, platform, api);
  serveSso(accounts, platform, api);

  /** A browser's refresh token goes where no script can read it. */
  function handOver(reply: FastifyReply, { accessToken, refreshToken, platform }: Session): Tokens {
    if (platform !== 'web') return { accessToken, refreshToken };
    void reply.setCookie(refreshCookie, refreshToken, cookieOptions(reply.request, config, sessionIdleMs));
    return { accessToken };
  }

  api.on(routes.startSignIn, async ({ body, request }) => ({
    url: signInPageUrl(body, originOf(request, config), config.publicUrl),
  }));
  api.on(routes.issueTokens, async ({ body, request, reply }) => {
    const session = body.code
      ? await signIn.redeem(body.code, body.codeVerifier, body.device)
      : await sessions.refresh(body.refreshToken ?? request.cookies[refreshCookie]);
    return handOver(reply, session);
  });
  api.on(routes.signOut, async ({ body, request, reply }) => {
    await sessions.signOut(body.refreshToken ?? request.cookies[refreshCookie]);
    if (!body.refreshToken) void reply.clearCookie(refreshCookie, cookieOptions(request, config));
  });

  serveStaff(accounts, platform, api);
  serveOrganisation(accounts.organisations, platform, api);

  api.on(routes.describeLink, ({ body }) => onboarding.describe(body.token));
  api.on(routes.setUp, async ({ body, reply }) => handOver(reply, await onboarding.setUp(body)));
  api.on(routes.acceptLink, async ({ body, reply }) => handOver(reply, await onboarding.accept(body)));

  api.on(routes.getMe, ({ caller }) => people.me(caller.userId));
  api.on(routes.listPeople, ({ caller, query }) => people.list(caller.orgId, query.after));
  api.on(routes.invitePerson, ({ caller, body, request }) =>
    people.inviteOrRenew(caller, body, linkOriginFor(request, config)),
  );
  serveSettings(accounts, platform, api);
}
