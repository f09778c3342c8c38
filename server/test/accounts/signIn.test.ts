import { phoneRedirectUri, routes, webRedirectPath } from '@bpc/protocol';
import { describe, expect, test } from 'vitest';
import { minute } from '../../src/platform/clock';
import { startTestServer, TestClock } from '../support';
import { codeChallenge, codeFor, join, password, submitPassword, tokenOf, verifier } from './signInSteps';

async function withAna(settings = {}) {
  const clock = new TestClock();
  const server = await startTestServer({ clock, settings });
  const { id, email } = await join(server);
  const trade = (body: object) => server.anonymous.attempt(routes.issueTokens, { body });
  return { clock, server, id, email, trade };
}

describe('signing in', () => {
  test('a phone goes from email to profile, with PKCE and its state', async () => {
    const { server, id, trade } = await withAna();
    const start = { email: ' Ana@Example.com', redirectUri: phoneRedirectUri, codeChallenge, state: 'a b&c' };
    const { status, headers } = await submitPassword(server, start, password.normalize('NFD'));
    const { searchParams, href } = new URL(headers.get('location')!);
    expect([status, href.split('?')[0], searchParams.get('state')]).toEqual([303, phoneRedirectUri, 'a b&c']);

    const tokens = await trade({ code: searchParams.get('code'), codeVerifier: verifier, device: { platform: 'ios' } });
    expect(tokens.body.refreshToken).toEqual(expect.any(String));
    expect(tokens.headers.getSetCookie()).toEqual([]);
    const authorization = `Bearer ${tokens.body.accessToken}`;
    expect((await server.anonymous.request('GET', '/me', undefined, { authorization })).body.user.id).toBe(id);
  });

  test("a browser's refresh token is only ever a cookie that scripts cannot read", async () => {
    const { server, email, trade } = await withAna();
    const withCookie = (path: string, header: string) =>
      server.anonymous.request('POST', path, undefined, { cookie: header.split(';')[0]! });
    const first = await trade({ code: await codeFor(server, { email }), device: { platform: 'web' } });
    const cookie = first.headers.get('set-cookie')!;
    expect(cookie.split('; ').slice(1)).toEqual(['Max-Age=7776000', 'Path=/auth', 'HttpOnly', 'SameSite=Strict']);

    const second = await withCookie('/auth/token', cookie);
    const rotated = second.headers.get('set-cookie')!;
    expect(rotated).not.toBe(cookie);
    for (const { body } of [first, second]) expect(Object.keys(body)).toEqual(['accessToken']);

    expect((await withCookie('/auth/sign-out', rotated)).headers.get('set-cookie')).toContain('Max-Age=0');
    expect((await withCookie('/auth/token', rotated)).body.error.code).toBe('revoked');
  });

  test('a browser’s new sign-in ends the session that its cookie held, without a wipe', async () => {
    const { server, email } = await withAna();
    const post = (path: string, body: object, cookie: string) =>
      server.anonymous.request('POST', path, body, { cookie });
    const signIn = async (cookie: string, platform = 'web') =>
      post('/auth/token', { code: await codeFor(server, { email }), device: { platform } }, cookie);
    const cookieOf = ({ headers }: { headers: Headers }) => headers.get('set-cookie')!.split(';')[0]!;
    const refusalOf = async (cookie: string) => (await post('/auth/token', {}, cookie)).body.error?.code;
    const [first, elsewhere] = [await signIn(''), await signIn('bpc_refresh=nonsense')];

    await post('/auth/token', { code: 'expired', device: { platform: 'web' } }, cookieOf(first));
    await signIn(cookieOf(first), 'ios');
    expect(await refusalOf(cookieOf(first))).toBeUndefined();
    const second = cookieOf(await signIn(cookieOf(first)));
    expect([await refusalOf(cookieOf(first)), await refusalOf(second)]).toEqual(['unauthenticated', undefined]);
    const authorization = `Bearer ${first.body.accessToken}`;
    expect((await server.anonymous.request('GET', '/me', undefined, { authorization })).status).toBe(401);

    const ben = { email: 'ben@example.com', displayName: 'Ben', role: 'member' } as const;
    const { inviteUrl } = await server.running.features.accounts.people.invite((await server.createOrg()).id, ben);
    await post('/auth/accept', { token: tokenOf(inviteUrl), password, device: { platform: 'web' } }, second);
    expect([await refusalOf(second), await refusalOf(cookieOf(elsewhere))]).toEqual(['unauthenticated', undefined]);
  });

  test('a code works once, briefly, and only with its own verifier', async () => {
    const { clock, server, email, trade } = await withAna();
    const code = await codeFor(server, { email });
    const race = await Promise.all([trade({ code }), trade({ code })]);
    expect(race.map(({ status }) => status).sort()).toEqual([200, 401]);

    for (const [start, codeVerifier] of [
      [{ email, codeChallenge }, undefined],
      [{ email, codeChallenge }, 'w'.repeat(43)],
      [{ email }, verifier],
    ] as const) {
      expect((await trade({ code: await codeFor(server, start), codeVerifier })).status).toBe(401);
    }

    const late = await codeFor(server, { email });
    clock.advance(2 * minute);
    expect((await trade({ code: late })).status).toBe(401);
  });

  test('codes go to the two apps and nowhere else', async () => {
    const { server, email } = await withAna();
    const start = (body: object, headers = {}) =>
      server.anonymous.request('POST', '/auth/start', { email, ...body }, headers);
    const elsewhere = 'https://elsewhere.example';
    for (const redirectUri of [elsewhere + webRedirectPath, `${server.url}/app/other`, `${phoneRedirectUri}/x`]) {
      expect((await start({ redirectUri, codeChallenge })).status).toBe(400);
      expect((await start({ redirectUri, codeChallenge }, { origin: elsewhere })).status).toBe(403);
    }
    expect((await start({ redirectUri: phoneRedirectUri })).body.error.message).toContain('codeChallenge');
    // The server's public address is localhost, and both of its names work.
    for (const origin of [server.url, server.running.platform.config.publicUrl]) {
      expect(new URL((await start({ redirectUri: origin + webRedirectPath })).body.url).origin).toBe(origin);
    }
    expect((await submitPassword(server, { email })).headers.get('location')).toMatch(/^\/app\/signed-in\?code=/);
  });
});

describe('the password page', () => {
  test('answers a wrong password, an unknown email and an unaccepted invitation alike', async () => {
    const { server } = await withAna();
    const invited = await server.addPerson(await server.createOrg(), 'Ben', { email: 'ben@example.com' });
    const pages = new Set<string>();
    for (const email of ['ana@example.com', 'zoe@example.com', invited.email]) {
      const { status, body } = await submitPassword(server, { email }, 'not the password');
      expect([status, body]).toEqual([401, expect.stringContaining(`value="${email}"`)]);
      pages.add(body.replaceAll(email, '').replaceAll(encodeURIComponent(email), ''));
    }
    expect([...pages]).toEqual([expect.stringContaining('do not match')]);
  });

  test('keeps text as text, runs no script, and may redirect to the phone app', async () => {
    const server = await startTestServer();
    const state = '"><script>alert(1)</script>';
    const body = { email: "o'hara&co@example.com", state, redirectUri: phoneRedirectUri, codeChallenge };
    const page = await server.anonymous.request('GET', (await server.anonymous.call(routes.startSignIn, { body })).url);
    expect(page.body).not.toContain('<script');
    expect(page.body).toContain('value="o&#39;hara&#38;co@example.com"');
    expect(page.headers.get('content-security-policy')).toMatch(
      /default-src 'none'.*form-action 'self' businessphonechat:/,
    );
    expect((await server.anonymous.request('GET', '/auth/lexend.woff2')).body).toMatch(/^wOF2/);
    expect(await server.anonymous.request('GET', '/auth/sign-in')).toMatchObject({
      status: 400,
      body: expect.stringContaining('Start again'),
    });
  });

  test('is the only route that takes a form', async () => {
    const server = await startTestServer();
    const form = new URLSearchParams({ email: 'ana@example.com' });
    expect((await server.anonymous.request('POST', '/auth/start', form)).status).toBe(400);
  });
});

describe('guessing', () => {
  async function throttled() {
    const { server, email } = await withAna({ RATE_LIMITS: 'on', TRUST_PROXY: 'loopback' });
    const from = (host: number, typed: string, who = email, cookie = '') =>
      submitPassword(server, { email: who }, typed, { 'x-forwarded-for': `192.0.2.${host}`, cookie });
    const statuses = async (count: number, guess: (index: number) => ReturnType<typeof from>) =>
      (await Promise.all(Array.from({ length: count }, (_, index) => guess(index)))).map(({ status }) => status).sort();
    return { from, statuses };
  }

  test('stops one guesser after ten tries, known email or not, and nobody else', async () => {
    const { from, statuses } = await throttled();
    for (const email of ['ana@example.com', 'zoe@example.com']) {
      expect(await statuses(60, () => from(1, 'wrong', email))).toEqual([
        ...Array(10).fill(401),
        ...Array(50).fill(429),
      ]);
    }
    const refused = await from(1, password);
    expect(refused.body).toContain('Try again in 15 minutes');
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await from(2, password)).status).toBe(303);
  });

  test("stops guesses from many addresses, and still lets the person's own browser in", async () => {
    const { from, statuses } = await throttled();
    const cookie = (await from(200, password)).headers.get('set-cookie')!.split(';')[0];
    expect(await statuses(51, (index) => from(index, 'wrong'))).toEqual([...Array(50).fill(401), 429]);
    expect((await from(200, password, undefined, `${cookie}x`)).status).toBe(429);
    expect((await from(200, password, undefined, cookie)).status).toBe(303);
  });

  test('counts the addresses of one IPv6 subscriber as one', async () => {
    const { server, email } = await withAna({ RATE_LIMITS: 'on', TRUST_PROXY: 'loopback' });
    const from = (address: string) => submitPassword(server, { email }, 'wrong', { 'x-forwarded-for': address });
    await Promise.all(Array.from({ length: 10 }, (_, index) => from(`2001:db8::${index}`)));
    expect([(await from('2001:db8::ff')).status, (await from('2001:db8:0:1::1')).status]).toEqual([429, 401]);
  });

  test('stops one address that tries many emails, counting only its failures', async () => {
    const { from, statuses } = await throttled();
    const cookie = (await from(1, password)).headers.get('set-cookie')!.split(';')[0];
    const guesses = await statuses(101, (index) => from(1, 'wrong', `p${index}@example.com`, cookie));
    expect(guesses).toEqual([...Array(100).fill(401), 429]);
  });
});
