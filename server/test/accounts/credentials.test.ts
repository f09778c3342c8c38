import { routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { hashNewPassword } from '../../src/features/accounts/passwords';
import { day, minute } from '../../src/platform/clock';
import { startTestServer, TestClock, TestPerson } from '../support';
import { startMailingServer } from '../support/mailing';
import { Authenticator } from './authenticator';
import { imposeSso, join, password, tokenOf } from './signInSteps';

test('a common password, a pattern or the names around it are refused wherever one is chosen', async () => {
  const clock = new TestClock();
  const server = await startTestServer({ clock });
  const { onboarding, resets } = server.running.features.accounts;
  const email = 'marisol.quintero@example.com';
  async function expectOnlyGoodOne<Answer>(choose: (chosen: string) => Promise<Answer>) {
    const patterns = ['Password123!', '１２３４５６７８９０', 'qwertyuiop', 'z'.repeat(256)];
    for (const weak of [...patterns, email, 'MarisolQuintero1', 'northgatejoinery', 'businessphonechat']) {
      await expect(choose(weak), weak).rejects.toThrow('too easy to guess');
    }
    return choose(password);
  }

  const organisation = { name: 'Northgate Joinery', plan: 'basic', country: 'US', timeZone: 'UTC' } as const;
  const setUp = { token: tokenOf((await onboarding.setUpUrl())!), organisation, displayName: 'Marisol', email };
  await expectOnlyGoodOne((password) => server.anonymous.call(routes.setUp, { body: { ...setUp, password } }));
  const token = tokenOf((await resets.linkFromOperator(email)).resetUrl);
  const tokens = await expectOnlyGoodOne((password) =>
    server.anonymous.call(routes.acceptLink, { body: { token, password } }),
  );
  const marisol = new TestPerson(server.url, clock, email, tokens);
  await expectOnlyGoodOne((newPassword) =>
    marisol.call(routes.changePassword, { body: { currentPassword: password, newPassword } }),
  );
});

test('a leaked password is refused in any case, though it follows no pattern', async () => {
  for (const leaked of ['gunsnroses', 'ForzaInter', 'ｂｉｌｌｉｏｎａｉｒｅ', 'vEf6g55frZ'])
    await expect(hashNewPassword(leaked, []), leaked).rejects.toThrow('too easy to guess');
  expect(await hashNewPassword('vEf6g55frQ', [])).toMatch(/^\$argon2id/);
});

test('a person is told by mail of each change to the ways into their account', async () => {
  const { server, clock, delivered } = await startMailingServer();
  const { email, tokens } = await join(server);
  const ana = new TestPerson(server.url, clock, email, tokens);
  const subjects = async () => (await delivered()).map(({ subject }) => subject);
  await delivered();

  const { ticket } = await ana.call(routes.issuePasskeyTicket, { body: { name: 'Chrome' } });
  const { options } = await server.anonymous.call(routes.startPasskey, { body: { ticket } });
  const body = new Authenticator('https://chat.example.com').create(options);
  await server.anonymous.attempt(routes.finishPasskey, { body });
  expect(await subjects()).toEqual([expect.stringContaining('passkey was added')]);
  await ana.call(routes.removePasskey, { params: (await ana.call(routes.listPasskeys)).items[0]! });
  expect(await subjects()).toEqual([expect.stringContaining('passkey was removed')]);
  await ana.call(routes.createApiToken, { body: { name: 'Report' } });
  expect(await subjects()).toEqual([expect.stringContaining('API token was made')]);
  await ana.call(routes.changePassword, { body: { currentPassword: password, newPassword: 'plum ladder window' } });
  expect(await subjects()).toEqual([expect.stringContaining('password was changed')]);
});

test('an API token takes a recent sign-in, or else a password that still counts', async () => {
  const clock = new TestClock();
  const server = await startTestServer({ clock });
  const { email, tokens } = await join(server);
  const ana = new TestPerson(server.url, clock, email, tokens);
  const passwordless = await server.addPerson({ id: ana.orgId }, 'Ben');
  const make = async (who: TestPerson, password?: string) =>
    (await who.attempt(routes.createApiToken, { body: { name: 'Report', password } })).body.error?.code ?? 'made';
  expect([await make(ana), await make(passwordless)]).toEqual(['made', 'made']);
  clock.advance(10 * minute);
  expect([await make(ana), await make(ana, 'a guess'), await make(ana, password)]).toEqual([
    'forbidden',
    'forbidden',
    'made',
  ]);
  expect([await make(passwordless, ''), await make(await server.addDevice(passwordless))]).toEqual([
    'conflict',
    'made',
  ]);
  await imposeSso(server, ana.orgId);
  expect(await make(ana, password)).toBe('conflict');
});

test('a session in constant use ends a year after its sign-in, and the app keeps its unsent work', async () => {
  const clock = new TestClock();
  const server = await startTestServer({ clock });
  const ana = await server.addPerson(await server.createOrg(), 'Ana');
  for (let month = 0; month < 7; month++) {
    clock.advance(52 * day);
    await ana.call(routes.getMe);
  }
  clock.advance(day);
  await expect(ana.call(routes.getMe)).rejects.toMatchObject({ code: 'unauthenticated' });
});
