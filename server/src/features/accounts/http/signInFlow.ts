import {
  accountRoutes,
  parseInput,
  phoneRedirectUri,
  Refusal,
  type RouteRequest,
  webRedirectPath,
} from '@bpc/protocol';
import * as z from 'zod';

export const signInPath = '/auth/sign-in';
export const forgotPath = '/auth/forgot';
export const ssoStartPath = '/auth/sso/start';

/** What the sign-in page carries in its address. It names an app, never a place, so a code can go nowhere else. */
export const flowSchema = accountRoutes.startSignIn.body
  .omit({ redirectUri: true })
  .extend({ app: z.enum(['web', 'phone']) })
  // Any app on a phone can claim an address, so there the code alone must not be enough.
  .refine((flow) => flow.app === 'web' || flow.codeChallenge, 'The phone app must send a codeChallenge.');
export type Flow = z.infer<typeof flowSchema>;

export function withQuery(address: string, fields: Record<string, string | undefined>): string {
  const given = Object.entries(fields).filter((field): field is [string, string] => field[1] !== undefined);
  return `${address}?${new URLSearchParams(given).toString()}`;
}

export const flowPath = (flow: Flow): string => withQuery(signInPath, flow);
export const ssoPath = (flow: Flow): string => withQuery(ssoStartPath, flow);

/** A browser gets the page on the origin that it will come back to, where it has left its PKCE verifier. */
export function signInPageUrl(
  { redirectUri, ...rest }: RouteRequest<typeof accountRoutes.startSignIn>['body'],
  callerOrigin: string,
  publicUrl: string,
): string {
  const app = redirectUri === phoneRedirectUri ? 'phone' : 'web';
  const origin =
    app === 'phone' || !redirectUri
      ? callerOrigin
      : [callerOrigin, publicUrl].find((candidate) => redirectUri === candidate + webRedirectPath);
  if (!origin) {
    throw new Refusal(
      'invalid',
      `redirectUri: Use ${publicUrl}${webRedirectPath}, or correct the server's PUBLIC_URL.`,
    );
  }
  return origin + flowPath(parseInput(flowSchema, { ...rest, app }));
}

export function successAddress({ app, state }: Flow, code: string): string {
  return withQuery(app === 'phone' ? phoneRedirectUri : webRedirectPath, { code, state });
}

/** Back to where the email is asked for. */
export function backAddress({ app, state }: Flow): string {
  return app === 'phone' ? withQuery(phoneRedirectUri, { error: 'access_denied', state }) : '/app/';
}
