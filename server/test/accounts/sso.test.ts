import { generateKeyPairSync } from 'node:crypto';
import { phoneRedirectUri, routes, signInSettingsPath, webRedirectPath } from '@bpc/protocol';
import { decodeJwt, decodeProtectedHeader, SignJWT } from 'jose';
import { describe, expect, onTestFinished, test } from 'vitest';
import { minute } from '../../src/platform/clock';
import { startTestServer, TestClock, TestPerson } from '../support';
import { signingKey, startIdentityProvider } from '../support/identityProvider';
import { codeChallenge, password, submitPassword, tokenOf, turnOnSecondFactor, verifier } from './signInSteps';

/** Keeps cookies and follows redirects, as far as signing in needs. */
class Browser {
  readonly cookies = new Map<string, string>();

  async open(url: string, form?: Record<string, string>) {
    const response = await fetch(url, {
      redirect: 'manual',
      headers: { cookie: [...this.cookies.values()].join('; ') },
      ...(form && { method: 'POST', body: new URLSearchParams(form) }),
    });
    for (const cookie of response.headers.getSetCookie())
      this.cookies.set(cookie.split('=')[0]!, cookie.split(';')[0]!);
    const location = response.headers.get('location');
    return {
      status: response.status,
      text: await response.text(),
      next: location ? new URL(location, url) : undefined,
    };
  }

  /** Signs in at the provider, and gives the address to which it sends the browser back. */
  async returnAddress(start: string, login: string) {
    let url = new URL(start);
    while (url.pathname !== '/auth/sso/callback') {
      const { next, text } = await this.open(
        url.href,
        url.pathname.startsWith('/interaction/') ? { login } : undefined,
      );
      if (!next) throw new Error(text);
      url = next;
    }
    return url;
  }

  async signIn(start: string, login: string) {
    return this.open((await this.returnAddress(start, login)).href);
  }
}

async function withProvider() {
  const clock = new TestClock();
  const server = await startTestServer({ clock, settings: { OUTBOUND_ALLOW: '127.0.0.1' } });
  const org = await server.createOrg();
  const admin = await server.addPerson(org, 'Ada', { role: 'admin', email: 'ada@acme.example' });
  const provider = await startIdentityProvider((await admin.call(routes.getSso)).redirectUri);
  onTestFinished(provider.stop);
  await admin.call(routes.connectSso, { body: provider.connection });
  const invite = (email: string) => admin.call(routes.invitePerson, { body: { email, displayName: 'New' } });
  const startFor = (email: string, rest = {}) =>
    `${server.url}/auth/sso/start?${new URLSearchParams({ email, app: 'web', ...rest })}`;
  const signIn = (email: string, login = email) => new Browser().signIn(startFor(email), login);
  const tryOut = async (who: TestPerson, login = who.email) =>
    new Browser().signIn((await who.call(routes.getSso)).provider!.trialUrl, login);
  return { clock, server, org, admin, provider, invite, startFor, signIn, tryOut };
}

const refused = (words: string) => ({ next: undefined, text: expect.stringContaining(words) });

describe('single sign-on', () => {
  test('an invited person joins from a phone, and the code needs its verifier', async () => {
    const { server, invite, startFor, signIn } = await withProvider();
    const { id, inviteUrl } = await invite('ben@acme.example');
    const start = startFor('ben@acme.example', { app: 'phone', codeChallenge, state: 'a b' });
    const codeOf = async () => {
      const { next } = await new Browser().signIn(start, 'Ben@Acme.example');
      expect([next!.href.split('?')[0], next!.searchParams.get('state')]).toEqual([phoneRedirectUri, 'a b']);
      return next!.searchParams.get('code')!;
    };
    expect((await server.anonymous.attempt(routes.issueTokens, { body: { code: await codeOf() } })).status).toBe(401);
    const body = { code: await codeOf(), codeVerifier: verifier };
    expect(decodeJwt((await server.anonymous.call(routes.issueTokens, { body })).accessToken).sub).toBe(id);
    expect((await server.anonymous.attempt(routes.issueTokens, { body })).status).toBe(401);
    expect((await signIn('ben@acme.example', 'Ben@Acme.example')).next!.pathname).toBe(webRedirectPath);

    // The invitation must not stay behind as a way to set a password on the account.
    const late = server.anonymous.call(routes.acceptLink, { body: { token: tokenOf(inviteUrl), password } });
    await expect(late).rejects.toMatchObject({ code: 'link_expired' });
  });

  test('it admits only its own organisation’s people, with a verified email', async () => {
    const { server, admin, provider, invite, signIn } = await withProvider();
    await invite('kim@acme.example');
    provider.unverified.add('kim@acme.example');
    expect(await signIn('kim@acme.example')).toMatchObject(refused('has not verified your email'));
    provider.unverified.clear();
    expect(await signIn('kim@acme.example', '\u212Aim@acme.example')).toMatchObject(refused('signed you in as'));
    expect(await signIn('stranger@acme.example')).toMatchObject(refused('has no account here'));
    expect((await signIn(admin.email, '<b>@acme.example')).text).not.toContain('<b>');

    const foreigner = await server.addPerson(await server.createOrg(), 'Fay', { email: 'fay@other.example' });
    expect(await signIn(admin.email, foreigner.email)).toMatchObject(refused('signed you in as'));
    await expect(signIn(foreigner.email)).rejects.toThrow('not set up for this email');
  });

  test('another account with the same email is refused, until an administrator resets the first', async () => {
    const { server, org, admin, provider, signIn } = await withProvider();
    const ben = await server.addPerson(org, 'Ben', { email: 'ben@acme.example' });
    // This provider's subject is the login as typed, so these are two accounts with one email.
    const [first, second] = [() => signIn(ben.email), () => signIn(ben.email, 'Ben@acme.example')];
    const admitted = { next: expect.objectContaining({ pathname: webRedirectPath }) };
    expect(await first()).toMatchObject(admitted);
    await admin.call(routes.connectSso, { body: provider.connection });
    expect(await second()).toMatchObject(refused('another account at the provider'));
    expect(await first()).toMatchObject(admitted);

    await admin.call(routes.resetSsoAccount, { params: ben });
    expect((await admin.call(routes.listAudit)).items[0]).toMatchObject({ action: 'user.ssoReset', subjectId: ben.id });
    expect(await second()).toMatchObject(admitted);
    expect(await first()).toMatchObject(refused('another account at the provider'));

    const { resetUrl } = await admin.call(routes.createResetLink, { params: ben });
    await server.anonymous.call(routes.acceptLink, { body: { token: tokenOf(resetUrl), password } });
    expect(await first()).toMatchObject(admitted);

    const moved = await startIdentityProvider((await admin.call(routes.getSso)).redirectUri);
    onTestFinished(moved.stop);
    await admin.call(routes.connectSso, { body: moved.connection });
    expect(await second()).toMatchObject(admitted);

    await admin.call(routes.deletePerson, { params: ben });
    expect(await server.running.platform.database.sql.selectFrom('ssoSubjects').selectAll().execute()).toEqual([]);
  });

  test('it asks for no code beside the provider’s word, even where a second factor is required', async () => {
    const { server, clock, admin, invite, signIn } = await withProvider();
    const token = tokenOf((await invite('ben@acme.example')).inviteUrl);
    const tokens = await server.anonymous.call(routes.acceptLink, { body: { token, password } });
    await turnOnSecondFactor(new TestPerson(server.url, clock, 'ben@acme.example', tokens), clock);
    await admin.call(routes.requireTwoStep, { body: { required: true } });
    for (const email of ['ben@acme.example', admin.email])
      expect((await signIn(email)).next!.pathname).toBe(webRedirectPath);
  });

  test('someone who leaves, or joins another organisation, while at the provider is refused', async () => {
    const { server, org, startFor } = await withProvider();
    const { database } = server.running.platform;
    const browser = new Browser();
    const back = await browser.returnAddress(startFor('new@acme.example'), 'new@acme.example');
    await server.addPerson(await server.createOrg(), 'New', { email: 'new@acme.example' });
    expect(await browser.open(back.href)).toMatchObject(refused('has no account here'));

    const { id, email } = await server.addPerson(org, 'Ben');
    for (const account of ['deactivated', 'deleted'] as const) {
      await database.sql.updateTable('users').set({ account }).where('id', '=', id).execute();
      expect(await new Browser().signIn(startFor(email), email)).toMatchObject(refused('has no account here'));
    }
  });

  test('an answer works once, briefly, in the browser that asked, and with its own state', async () => {
    const { clock, admin, provider, startFor } = await withProvider();
    const browser = new Browser();
    const setOut = () => browser.returnAddress(startFor(admin.email), admin.email);
    const used = await setOut();
    expect((await browser.open(used.href)).next!.pathname).toBe(webRedirectPath);
    expect(await browser.open(used.href)).toMatchObject(refused('has expired'));
    expect(await new Browser().open((await setOut()).href)).toMatchObject(refused('has expired'));

    const unused = await setOut();
    for (const other of [used, unused]) {
      const mixed = await setOut();
      mixed.searchParams.set('code', other.searchParams.get('code')!);
      expect(await browser.open(mixed.href)).toMatchObject(refused('invalid_grant'));
    }
    const slow = await setOut();
    clock.advance(10 * minute);
    expect(await browser.open(slow.href)).toMatchObject(refused('has expired'));

    const overtaken = await setOut();
    await admin.call(routes.connectSso, { body: provider.connection });
    expect(await browser.open(overtaken.href)).toMatchObject(refused('has just changed'));
  });

  test('a code goes only to the two apps, whatever the address asks for', async () => {
    const { admin, startFor } = await withProvider();
    const elsewhere = { redirectUri: 'https://elsewhere.example/', redirect_uri: 'https://elsewhere.example/' };
    const start = startFor(admin.email, elsewhere);
    expect((await new Browser().signIn(start, admin.email)).next!.origin).toBe(new URL(start).origin);
    for (const app of ['https://elsewhere.example/', 'phone']) {
      expect(await new Browser().open(startFor(admin.email, { app }))).toMatchObject({ status: 400, next: undefined });
    }
  });

  test('an ID token that is expired, altered, or meant for something else is refused', async () => {
    const { admin, provider, signIn } = await withProvider();
    const signInWith = (changes: object, key = signingKey) => {
      provider.rewrite = (token) =>
        new SignJWT({ ...decodeJwt(token), ...changes })
          .setProtectedHeader(decodeProtectedHeader(token) as never)
          .sign(key);
      return signIn(admin.email);
    };
    expect((await signInWith({})).next!.pathname).toBe(webRedirectPath);
    expect((await signInWith({ email: admin.email, xms_edov: true })).next!.pathname).toBe(webRedirectPath);
    expect(await signInWith({ email: admin.email, email_verified: 'false' })).toMatchObject(refused('not verified'));
    for (const changes of [{ exp: 1 }, { nonce: 'another' }, { aud: 'another' }, { iss: 'https://other.example' }]) {
      expect(await signInWith(changes)).toMatchObject(refused('could not be accepted'));
    }
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    expect(await signInWith({}, privateKey)).toMatchObject(refused('could not be accepted'));
  });

  test('the sign-in page is the same for a colleague and for a stranger at that domain', async () => {
    const { server, admin } = await withProvider();
    const pageFor = async (email: string) =>
      (await server.anonymous.request('GET', `/auth/sign-in?app=web&email=${email}`)).body.replaceAll(
        email.split('@')[0],
        '',
      );
    expect(await pageFor('nobody@acme.example')).toContain('single sign-on');
    expect((await pageFor('nobody@acme.example')).replaceAll('ada', '')).toBe(await pageFor(admin.email));
    expect(await pageFor('nobody@other.example')).not.toContain('single sign-on');
  });
});

describe('setting it up', () => {
  test('each fault is named, and the secret is never shown or sent elsewhere', async () => {
    const { server, admin, provider, tryOut } = await withProvider();
    const { issuer, clientSecret } = provider.connection;
    const connect = (changes: object) =>
      admin.call(routes.connectSso, { body: { ...provider.connection, ...changes } });
    await expect(connect({ issuer: `${issuer}/realms/acme` })).rejects.toThrow(/no OpenID Connect settings.*404/);
    await expect(connect({ issuer: `${issuer}/.well-known/openid-configuration` })).rejects.toThrow(
      'Leave /.well-known/',
    );
    await expect(connect({ issuer: `${issuer}/?tenant=1` })).rejects.toThrow(`calls itself ${issuer}.`);
    for (const unlisted of ['http://localhost', 'https://localhost']) {
      const address = issuer.replace('http://127.0.0.1', unlisted);
      await expect(connect({ issuer: address })).rejects.toThrow('OUTBOUND_ALLOW');
    }
    await expect(connect({ issuer: server.url, clientSecret: '' })).rejects.toThrow('Enter the client secret');

    const answer = await connect({ clientSecret: '' });
    expect((await tryOut(admin)).next!.pathname).toBe(signInSettingsPath);
    const stored = await server.running.platform.database.sql.selectFrom('ssoProviders').selectAll().execute();
    expect(JSON.stringify([answer, stored, await admin.call(routes.listAudit, { query: {} })])).not.toContain(
      clientSecret,
    );

    await connect({ clientSecret: 'mistyped' });
    expect(await tryOut(admin)).toMatchObject(refused('client ID or secret'));
    provider.stop();
    await expect(connect({})).rejects.toThrow('could not reach');
  });

  test('only an administrator who has got in with these settings can make it the only way', async () => {
    const { server, org, admin, provider, tryOut } = await withProvider();
    const require = (who: TestPerson, required = true) => who.attempt(routes.requireSso, { body: { required } });
    const other = await server.addPerson(org, 'Omar', { role: 'admin' });
    await tryOut(admin, other.email);
    expect((await require(admin)).status).toBe(409);
    expect((await tryOut(admin)).next!.search).toBe('');
    expect((await require(other)).status).toBe(409);
    await admin.call(routes.connectSso, { body: provider.connection });
    expect((await require(admin)).status).toBe(409);
    await tryOut(admin);
    expect((await require(admin)).body.provider.required).toBe(true);
    expect((await admin.attempt(routes.connectSso, { body: provider.connection })).status).toBe(409);
    expect((await require(other, false)).body.provider.required).toBe(false);
    await admin.call(routes.removeSso);

    const { items } = await admin.call(routes.listAudit, { query: {} });
    expect(items.map(({ action }) => action).filter((action) => action.startsWith('sso.'))).toEqual([
      'sso.removed',
      'sso.optional',
      'sso.required',
      'sso.saved',
      'sso.saved',
    ]);
  });

  test('as the only way it shuts every other, but for the operator’s link', async () => {
    const { server, admin, provider, invite, tryOut } = await withProvider();
    const accept = (link: string) =>
      server.anonymous.attempt(routes.acceptLink, { body: { token: tokenOf(link), password } });
    const describeLink = (link: string) =>
      server.anonymous.call(routes.describeLink, { body: { token: tokenOf(link) } });
    const [email, ben] = ['ben@acme.example', await invite('ben@acme.example')];
    const asBen = { authorization: `Bearer ${(await accept(ben.inviteUrl)).body.accessToken}` };
    const { resetUrl } = await admin.call(routes.createResetLink, { params: ben });
    await tryOut(admin);
    await admin.call(routes.requireSso, { body: { required: true } });

    for (const typed of [password, 'a wrong password']) {
      expect(await submitPassword(server, { email }, typed)).toMatchObject({
        status: 403,
        body: expect.stringContaining('single sign-on only'),
      });
    }
    const page = await server.anonymous.request('GET', `/auth/sign-in?app=web&email=${email}`);
    expect(page.headers.get('location')).toMatch(/^\/auth\/sso\/start\?/);
    for (const link of [resetUrl, (await invite('cy@acme.example')).inviteUrl]) {
      expect(await describeLink(link)).toMatchObject({ ssoOnly: true });
      expect((await accept(link)).status).toBe(409);
    }
    const change = { currentPassword: password, newPassword: 'another long phrase' };
    expect((await server.anonymous.request('POST', routes.changePassword.path, change, asBen)).status).toBe(409);
    expect((await admin.attempt(routes.createResetLink, { params: ben })).status).toBe(409);

    provider.stop();
    const rescue = (await server.running.features.accounts.resets.linkFromOperator(admin.email)).resetUrl;
    expect(await describeLink(rescue)).toMatchObject({ ssoOnly: false });
    const authorization = `Bearer ${(await accept(rescue)).body.accessToken}`;
    await server.anonymous.request('PATCH', routes.requireSso.path, { required: false }, { authorization });
    expect((await submitPassword(server, { email })).headers.get('location')).toContain(webRedirectPath);
  });
});
