import { createHash } from 'node:crypto';
import { routes } from '@bpc/protocol';
import { TOTP } from 'otpauth';
import type { TestClock, TestPerson, TestServer } from '../support';

export const password = 'crème brûlée at noon';
export const verifier = 'v'.repeat(43);
export const codeChallenge = createHash('sha256').update(verifier).digest('base64url');

export const tokenOf = (link: string) => link.split('/').at(-1)!;

/** Someone who has accepted an invitation, and so has a password. */
export async function join(server: TestServer, email = 'ana@example.com') {
  const org = await server.createOrg();
  const person = { email, displayName: 'Ana', role: 'member' } as const;
  const { id, inviteUrl } = await server.running.features.accounts.people.invite(org.id, person);
  const tokens = await server.anonymous.call(routes.acceptLink, { body: { token: tokenOf(inviteUrl), password } });
  return { id, email, tokens };
}

type Reachable = Pick<TestServer, 'url' | 'anonymous'>;

/** Goes from the email to the password page's answer. */
export async function submitPassword(server: Reachable, start: object, typed = password, headers = {}) {
  const { body } = await server.anonymous.attempt(routes.startSignIn, { body: start });
  const { pathname, search } = new URL(body.url);
  return server.anonymous.request('POST', pathname + search, new URLSearchParams({ password: typed }), headers);
}

export async function codeFor(server: Reachable, start: object, typed = password) {
  const { headers } = await submitPassword(server, start, typed);
  return new URL(headers.get('location')!, server.url).searchParams.get('code')!;
}

/** `nextCode` moves the clock on, as someone waits for their app to show another. */
export async function turnOnSecondFactor(person: TestPerson, clock: TestClock) {
  const { key, uri, ticket } = await person.call(routes.startSecondFactor, { body: { password } });
  const codeAt = (offsetMs = 0) => new TOTP({ secret: key }).generate({ timestamp: clock.now().getTime() + offsetMs });
  const { recoveryCodes } = await person.call(routes.finishSecondFactor, { body: { ticket, code: codeAt() } });
  function nextCode() {
    clock.advance(30_000);
    return codeAt();
  }
  return { key, uri, recoveryCodes, codeAt, nextCode };
}

/** Gives the password, and returns the way to answer the page that then asks for a code. */
export async function reachCodePage(server: Reachable, email: string, typed = password) {
  const { body: page } = await submitPassword(server, { email }, typed);
  const halfway = /name="halfway" value="(.*?)"/.exec(page)![1]!;
  return (code: string, as = email) =>
    server.anonymous.request('POST', `/auth/sign-in?email=${as}&app=web`, new URLSearchParams({ halfway, code }));
}

/** Makes single sign-on the only way, for tests that never go to the provider. */
export async function imposeSso(server: TestServer, orgId: string) {
  const provider = { revision: '1', issuer: '', clientId: '', encryptedSecret: '', requiredSince: '2027' };
  await server.running.platform.database.sql
    .insertInto('ssoProviders')
    .values({ orgId, ...provider })
    .execute();
}
