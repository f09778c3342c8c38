import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export const signingKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;

const loginPage = `<!doctype html><html lang="en"><title>Provider</title>
<form method="post"><label>Account <input name="login"></label><button>Allow</button></form>`;

/** A real OpenID provider on a free port. Its login page believes any email, and verifies all but `unverified`. */
export async function startIdentityProvider(redirectUri: string) {
  // Loaded here, so that merely listing the tests does not pay for it.
  const { default: Provider } = await import('oidc-provider');
  const http = createServer();
  await once(http.listen(0, '127.0.0.1'), 'listening');
  const issuer = `http://127.0.0.1:${(http.address() as AddressInfo).port}`;
  const connection = { issuer, clientId: 'chat', clientSecret: 'the provider+s own/secret' };
  const handle = {
    connection,
    unverified: new Set<string>(),
    /** Changes each ID token on its way out. */
    rewrite: async (idToken: string) => idToken,
    stop: () => void http.close().closeAllConnections(),
  };
  const provider = new Provider(issuer, {
    clients: [{ client_id: connection.clientId, client_secret: connection.clientSecret, redirect_uris: [redirectUri] }],
    jwks: { keys: [signingKey.export({ format: 'jwk' })] },
    cookies: { keys: ['a key for tests'] },
    claims: { email: ['email', 'email_verified'] },
    pkce: { required: () => true },
    features: { devInteractions: { enabled: false } },
    ttl: { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, Session: 600 },
    renderError: (context, { error }) => void (context.body = error),
    findAccount: (_, id) => {
      const email = decodeURIComponent(id);
      return { accountId: id, claims: () => ({ sub: id, email, email_verified: !handle.unverified.has(email) }) };
    },
  });
  provider.use(async (context, next) => {
    await next();
    const body = context.body as { id_token?: string } | undefined;
    if (body?.id_token) body.id_token = await handle.rewrite(body.id_token);
  });
  const serve = provider.callback();
  async function answer(request: IncomingMessage, response: ServerResponse) {
    if (!request.url!.startsWith('/interaction/')) return serve(request, response);
    if (request.method === 'GET') return response.setHeader('content-type', 'text/html').end(loginPage);
    const accountId = encodeURIComponent(new URLSearchParams(await text(request)).get('login')!);
    const grant = new provider.Grant({ accountId, clientId: connection.clientId });
    grant.addOIDCScope('openid email');
    await provider.interactionFinished(request, response, {
      login: { accountId },
      consent: { grantId: await grant.save() },
    });
  }
  http.on('request', (request, response) => void answer(request, response));
  return handle;
}
