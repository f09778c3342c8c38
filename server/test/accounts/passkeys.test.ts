import { phoneRedirectUri, routes } from '@bpc/protocol';
import { decodeJwt } from 'jose';
import { describe, expect, test } from 'vitest';
import { minute } from '../../src/platform/clock';
import { supportsPasskeys } from '../../src/features/accounts/passkeys/webAuthn';
import { startTestServer, TestClock, TestPerson } from '../support';
import { Authenticator } from './authenticator';
import { codeChallenge, imposeSso, join, password, tokenOf, turnOnSecondFactor, verifier } from './signInSteps';

const site = 'https://chat.example.com';

async function withAna(PUBLIC_URL = site) {
  const clock = new TestClock();
  const server = await startTestServer({ clock, settings: { PUBLIC_URL } });
  const { anonymous } = server;
  const { email, tokens } = await join(server);
  const ana = new TestPerson(server.url, clock, email, tokens);
  const ticket = async () => (await ana.call(routes.issuePasskeyTicket, { body: { name: 'Chrome', password } })).ticket;
  const start = (ticket: string) => anonymous.attempt(routes.startPasskey, { body: { ticket } });
  const finish = (body: object) => anonymous.attempt(routes.finishPasskey, { body });
  const add = async (key: Authenticator) => finish(key.create((await start(await ticket())).body.options));
  const challenge = async () => (await anonymous.call(routes.challengePasskey)).options;
  const page = `/auth/sign-in?${new URLSearchParams({ email, app: 'phone', codeChallenge })}`;
  const present = (proof: unknown) =>
    anonymous.request('POST', page, new URLSearchParams({ passkey: JSON.stringify(proof) }));
  const signIn = async (key: Authenticator) => (await present(key.get(await challenge()))).status;
  return {
    clock,
    server,
    ana,
    key: new Authenticator(site),
    page,
    ticket,
    start,
    finish,
    add,
    challenge,
    present,
    signIn,
  };
}

describe('passkeys', () => {
  test('one is added, signs in on a phone, and stops once removed', async () => {
    const { server, ana, key, add, challenge, present, signIn } = await withAna();
    key.counter = 2 ** 31;
    expect((await add(key)).status).toBe(204);
    expect((await add(key)).status).toBe(409);
    const next = new URL((await present(key.get(await challenge()))).headers.get('location')!);
    expect(next.href.split('?')[0]).toBe(phoneRedirectUri);
    const body = { code: next.searchParams.get('code')!, codeVerifier: verifier };
    expect(decodeJwt((await server.anonymous.call(routes.issueTokens, { body })).accessToken).sub).toBe(ana.id);

    const { items } = await ana.call(routes.listPasskeys);
    expect(items).toMatchObject([{ name: 'Chrome', lastUsedAt: expect.any(String) }]);
    const colleague = await server.addPerson({ id: ana.orgId }, 'Ada', { role: 'admin' });
    expect((await colleague.attempt(routes.removePasskey, { params: items[0] })).status).toBe(404);
    await ana.call(routes.removePasskey, { params: items[0] });
    expect(await signIn(key)).toBe(401);
  });

  test('one needs no code, and removing it needs the password once the sign-in is old', async () => {
    const { clock, ana, key, add, signIn } = await withAna();
    await add(key);
    await turnOnSecondFactor(ana, clock);
    clock.advance(10 * minute);
    const params = (await ana.call(routes.listPasskeys)).items[0]!;
    for (const body of [undefined, { password: 'a guess' }])
      expect((await ana.attempt(routes.removePasskey, { params, body })).status).toBe(403);
    expect(await signIn(key)).toBe(303);
    await ana.call(routes.removePasskey, { params, body: { password } });
    expect(await signIn(key)).toBe(401);
  });

  test('a challenge works once and briefly, and a proof only if all of it is right', async () => {
    const { clock, key, add, challenge, present, signIn, start, ticket } = await withAna();
    await add(key);
    const options = await challenge();
    const race = await Promise.all([present(key.get(options)), present(key.get(options))]);
    expect(race.map(({ status }) => status).sort()).toEqual([303, 401]);
    expect((await present(key.get({ challenge: 'made-up' }))).status).toBe(401);
    expect((await present(key.get((await start(await ticket())).body.options))).status).toBe(401);
    expect((await present('nonsense')).status).toBe(400);
    const slow = await challenge();
    clock.advance(10 * minute);
    expect((await present(key.get(slow))).status).toBe(401);

    const { keys } = new Authenticator(site);
    const faults = [
      { origin: 'https://chat.example.net' },
      { origin: `${site}:8443` },
      { verifiesUser: false },
      { keys },
      { counter: 0 },
    ];
    for (const fault of faults) expect(await signIn(Object.assign(Object.create(key), fault))).toBe(401);
    expect(await signIn(key)).toBe(303);
  });

  test('adding one takes a recent sign-in or the password', async () => {
    const { clock, ana } = await withAna();
    const ask = async (body: object) => (await ana.attempt(routes.issuePasskeyTicket, { body })).status;
    expect(await ask({})).toBe(200);
    clock.advance(20 * minute);
    expect([await ask({}), await ask({ password: 'not hers' }), await ask({ password })]).toEqual([403, 403, 200]);
  });

  test('a ticket works once, briefly, and only while its session stands', async () => {
    const { clock, ana, key, ticket, start, finish, add } = await withAna();
    const [once, slow] = [await ticket(), await ticket()];
    const { options } = (await start(once)).body;
    expect((await start(once)).status).toBe(400);
    expect((await finish(key.create(options))).status).toBe(204);
    expect((await finish(new Authenticator(site).create(options))).status).toBe(400);
    clock.advance(10 * minute);
    expect((await start(slow)).status).toBe(400);

    expect((await add(new Authenticator('https://chat.example.net'))).status).toBe(400);
    expect((await add(Object.assign(new Authenticator(site), { verifiesUser: false }))).status).toBe(400);

    const begun = (await start(await ticket())).body.options;
    await ana.call(routes.removeDevice, { params: { id: ana.deviceId } });
    expect((await finish(new Authenticator(site).create(begun))).status).toBe(400);
  });

  test('they stop while single sign-on is the only way or the person is gone, and a reset removes them', async () => {
    const { server, ana, key, add, signIn } = await withAna();
    const { sql } = server.running.platform.database;
    await add(key);
    await imposeSso(server, ana.orgId);
    const { options } = await server.anonymous.call(routes.challengePasskey);
    const form = new URLSearchParams({ passkey: JSON.stringify(key.get(options)) });
    // On another email's page, which does not give way to the provider.
    expect((await server.anonymous.request('POST', '/auth/sign-in?app=web&email=a@b.example', form)).status).toBe(409);
    expect((await ana.call(routes.listPasskeys)).available).toBe(false);
    await sql.deleteFrom('ssoProviders').execute();

    await sql.updateTable('users').set({ account: 'deactivated' }).execute();
    expect(await signIn(key)).toBe(401);
    await sql.updateTable('users').set({ account: 'active' }).execute();
    expect(await signIn(key)).toBe(303);

    const { resetUrl } = await server.running.features.accounts.resets.linkFromOperator(ana.email);
    await server.anonymous.call(routes.acceptLink, { body: { token: tokenOf(resetUrl), password } });
    expect(await signIn(key)).toBe(401);
  });

  test('deleting a person deletes theirs, and deactivating keeps them', async () => {
    const { server, ana, key, add } = await withAna();
    const { platform, features } = server.running;
    await add(key);
    const leftAfter = async (how: 'deactivated' | 'deleted') => {
      const removal = { userId: ana.id, orgId: ana.orgId, how, heirId: null };
      await platform.database.write((tx) => features.accounts.people.removed.emit(tx, removal));
      return (await features.accounts.passkeys.list(ana.id)).length;
    };
    expect([await leftAfter('deactivated'), await leftAfter('deleted')]).toEqual([1, 0]);
  });

  test('they are absent where the address cannot have them', async () => {
    const able = [site, 'http://localhost:4000', 'http://chat.localhost'];
    const unable = ['http://chat.example.com', 'https://192.0.2.1', 'https://[2001:db8::1]', 'http://notlocalhost'];
    expect([...able, ...unable].filter(supportsPasskeys)).toEqual(able);

    const { server, ana, page } = await withAna('http://chat.example.com');
    expect((await ana.call(routes.listPasskeys)).available).toBe(false);
    expect((await ana.attempt(routes.issuePasskeyTicket, { body: {} })).status).toBe(400);
    expect((await server.anonymous.request('GET', page)).body).not.toContain('passkey');
  });
});
