import { passkeyRoutes as routes } from '@bpc/protocol';
import type { FastifyRequest } from 'fastify';
import type { Api } from '../../../platform/http/api';
import { addressOf } from '../../../platform/http/provenance';
import type { Platform } from '../../../platform/platform';
import { siteOf } from '../http/origin';
import { newPasskeyPage, passkeyScriptPath } from '../http/signInPage';
import { sendPage } from '../http/signInReplies';
import { passkeyScript } from './pageScript';
import type { Passkeys } from './passkeys';

const newPasskeyPath = '/auth/passkeys/new';

export function servePasskeys(passkeys: Passkeys, { config }: Platform, api: Api): void {
  const site = (request: FastifyRequest): string => siteOf(request, config);

  api.fastify.get(passkeyScriptPath, { onRequest: api.admitAnyone }, async (_, reply) =>
    reply
      .type('text/javascript; charset=utf-8')
      .header('cache-control', 'no-cache')
      .send(await passkeyScript()),
  );
  api.fastify.get(newPasskeyPath, { onRequest: api.admitAnyone }, async (request, reply) =>
    sendPage(reply, 200, newPasskeyPage(site(request))),
  );

  api.on(routes.listPasskeys, async ({ caller, request }) => ({
    items: await passkeys.list(caller.userId),
    more: false,
    available: await passkeys.areAvailable(site(request), caller.orgId),
  }));
  api.on(routes.removePasskey, ({ caller, params, body, request }) =>
    passkeys.remove(caller, params.id, { ...body, address: addressOf(request) }),
  );
  api.on(routes.issuePasskeyTicket, async ({ caller, body: { name, password }, request }) => {
    const ticket = await passkeys.permit(site(request), caller, name, { password, address: addressOf(request) });
    // After the #, the ticket reaches no proxy's log.
    return { ticket, url: `${site(request)}${newPasskeyPath}#${ticket}` };
  });
  api.on(routes.startPasskey, async ({ body, request }) => ({
    options: await passkeys.start(site(request), body.ticket),
  }));
  api.on(routes.finishPasskey, ({ body, request }) => passkeys.finish(site(request), body));
  api.on(routes.challengePasskey, async ({ request }) => ({ options: await passkeys.challenge(site(request)) }));
}
