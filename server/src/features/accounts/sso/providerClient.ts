import { Refusal, type SsoConnection } from '@bpc/protocol';
import * as oidc from 'openid-client';
import { guardedRequest } from '../../../platform/outbound';

/** What ties the provider's answer to one sign-in. */
export interface Checks {
  redirectUri: string;
  state: string;
  nonce: string;
  verifier: string;
}

const discoveryPath = '/.well-known/openid-configuration';
const neededEndpoints = ['authorization_endpoint', 'token_endpoint', 'jwks_uri'] as const;

const fault = (message: string): Refusal => new Refusal('invalid', message);

function guardedFetch(allowedHosts: string[]): oidc.CustomFetch {
  return async (url, { method, headers, body }) => {
    const answer = await guardedRequest(allowedHosts, url, { method, headers, data: body }).catch((error: Error) => {
      const { host, hostname } = new URL(url);
      const advice = allowedHosts.includes(hostname)
        ? 'Check the address, and that the provider is running.'
        : 'It must be a public HTTPS address with a valid certificate, or be listed in the server’s OUTBOUND_ALLOW.';
      throw Object.assign(fault(`The server could not reach ${host}. ${advice}`), { cause: error });
    });
    const type = { 'content-type': String(answer.headers['content-type']) };
    return new Response(answer.data || null, { status: answer.status, headers: type });
  };
}

/** Some providers take the secret in only one of the two usual places. */
function presentSecret(secret: string): oidc.ClientAuth {
  return (server, ...rest) => {
    const inBody = server.token_endpoint_auth_methods_supported?.includes('client_secret_post');
    return (inBody ? oidc.ClientSecretPost : oidc.ClientSecretBasic)(secret)(server, ...rest);
  };
}

function explainDiscovery(error: unknown, issuer: string): Refusal {
  const { code, cause } = error as oidc.ClientError;
  if (cause instanceof Refusal) return cause;
  if (code === 'OAUTH_JSON_ATTRIBUTE_COMPARISON_FAILED') {
    const named = (cause as { body: oidc.ServerMetadata }).body.issuer.slice(0, 200);
    return fault(`The provider calls itself ${named}. Use exactly that as the issuer address.`);
  }
  const status = cause instanceof Response && !cause.ok ? ` It answered with status ${cause.status}.` : '';
  return fault(`There are no OpenID Connect settings at ${issuer.replace(/\/$/, '')}${discoveryPath}.${status}`);
}

function explainAnswer(error: unknown): Refusal {
  const { cause } = error as Error;
  if (cause instanceof Refusal) return cause;
  const isOAuth = error instanceof oidc.ResponseBodyError || error instanceof oidc.AuthorizationResponseError;
  const reason = isOAuth ? error.error.slice(0, 60) : undefined;
  const message =
    reason === 'invalid_client'
      ? 'The provider refused this server’s client ID or secret. An administrator has to correct them.'
      : reason === 'access_denied'
        ? 'The sign-in was cancelled, or the provider did not allow it.'
        : `The provider’s answer could not be accepted${reason ? ` (${reason})` : ''}. Try again.`;
  return Object.assign(new Refusal('unauthenticated', message), { cause: error });
}

/** Speaks OpenID Connect to one provider. Whatever goes wrong becomes a refusal that says what to do. */
export class ProviderClient {
  private constructor(private readonly configuration: oidc.Configuration) {}

  static async discover(connection: SsoConnection, allowedHosts: string[]): Promise<ProviderClient> {
    const { issuer, clientId, clientSecret } = connection;
    // Given a document's own address, the library would skip checking whose it is.
    if (issuer.includes('/.well-known/')) throw fault('Leave /.well-known/ and what follows off the issuer address.');
    const configuration = await oidc
      .discovery(new URL(issuer), clientId, undefined, presentSecret(clientSecret), {
        [oidc.customFetch]: guardedFetch(allowedHosts),
        // The guard decides which hosts may do without HTTPS. The second has the ID token's signature checked.
        execute: [oidc.allowInsecureRequests, oidc.enableNonRepudiationChecks],
      })
      .catch((error: unknown) => Promise.reject(explainDiscovery(error, issuer)));
    const metadata = configuration.serverMetadata();
    const missing = neededEndpoints.find((name) => !/^https?:$/.test(URL.parse(metadata[name] ?? '')?.protocol ?? ''));
    if (missing) throw fault(`The provider’s settings name no ${missing}, which signing in needs.`);
    return new ProviderClient(configuration);
  }

  /** With `afresh`, the provider asks who is there even if it remembers someone. */
  async signInUrl({ redirectUri, state, nonce, verifier }: Checks, email: string, afresh: boolean): Promise<string> {
    return oidc.buildAuthorizationUrl(this.configuration, {
      redirect_uri: redirectUri,
      scope: 'openid email',
      state,
      nonce,
      code_challenge: await oidc.calculatePKCECodeChallenge(verifier),
      code_challenge_method: 'S256',
      login_hint: email,
      ...(afresh && { prompt: 'login' }),
    }).href;
  }

  /** The account that the provider vouches for, given the query with which it sent the browser back. */
  async verifiedAccount(checks: Checks, query: string): Promise<{ subject: string; email: string }> {
    const claims = await this.claims(checks, query).catch((error: unknown) => Promise.reject(explainAnswer(error)));
    // Amazon Cognito writes the flag as text, and Microsoft Entra has a claim of its own.
    const isVerified = String(claims.email_verified ?? claims.xms_edov) === 'true';
    if (typeof claims.email === 'string' && isVerified) return { subject: claims.sub, email: claims.email };
    throw new Refusal(
      'forbidden',
      'The provider has not verified your email. Verify it there, or ask your administrator.',
    );
  }

  private async claims(
    { redirectUri, state, nonce, verifier }: Checks,
    query: string,
  ): Promise<Record<string, unknown> & { sub: string }> {
    const tokens = await oidc.authorizationCodeGrant(this.configuration, new URL(redirectUri + query), {
      expectedState: state,
      expectedNonce: nonce,
      pkceCodeVerifier: verifier,
    });
    const claims = tokens.claims() as oidc.IDToken;
    const isComplete = 'email' in claims && ('email_verified' in claims || 'xms_edov' in claims);
    if (isComplete || !this.configuration.serverMetadata().userinfo_endpoint) return claims;
    return oidc.fetchUserInfo(this.configuration, tokens.access_token, claims.sub);
  }
}
