import { routes } from '@bpc/protocol';
import { describe, expect, test } from 'vitest';
import { day } from '../../src/platform/clock';
import { startTestServer, TestClock, TestPerson } from '../support';
import { codeFor, join, password, submitPassword, tokenOf } from './signInSteps';

const expired = { code: 'link_expired' };

async function started() {
  const clock = new TestClock();
  const server = await startTestServer({ clock });
  const { onboarding } = server.running.features.accounts;
  const describeLink = (link: string) => server.anonymous.call(routes.describeLink, { body: { token: tokenOf(link) } });
  const accept = (link: string, details = {}) =>
    server.anonymous.call(routes.acceptLink, { body: { token: tokenOf(link), password, ...details } });
  const setUp = (link: string, email = 'ada@example.com') => {
    const organisation = { name: 'Acme', plan: 'standard', country: 'gb', timeZone: 'Europe/London' } as const;
    const body = { token: tokenOf(link), organisation, displayName: 'Ada', email, password };
    return server.anonymous.call(routes.setUp, { body });
  };
  return { clock, server, onboarding, describeLink, accept, setUp };
}

describe('the set-up link', () => {
  test('creates the organisation and signs its administrator in, once', async () => {
    const { clock, server, onboarding, describeLink, accept, setUp } = await started();
    const link = (await onboarding.setUpUrl())!;
    expect(link).toMatch(/^http:\/\/localhost:[1-9]\d+\/app\/setup\/[\w-]{43}$/);
    expect(await describeLink(link)).toEqual({ purpose: 'setup' });
    await expect(accept(link)).rejects.toMatchObject(expired);
    await expect(setUp('guess')).rejects.toMatchObject(expired);
    await expect(setUp(link, 'no address')).rejects.toMatchObject({ code: 'invalid' });

    const ada = new TestPerson(server.url, clock, 'ada@example.com', await setUp(link));
    expect(await ada.call(routes.getMe)).toMatchObject({
      user: { role: 'admin', account: 'active', timeZone: 'Europe/London' },
      organisation: { name: 'Acme', country: 'GB', subscriptionStatus: 'active' },
      features: ['messaging', 'calls', 'meetings', 'tasks', 'sms', 'fax'],
    });
    expect((await submitPassword(server, { email: ada.email })).status).toBe(303);
    await expect(setUp(link, 'eve@example.com')).rejects.toMatchObject(expired);
    expect(await onboarding.setUpUrl()).toBeUndefined();
  });

  test('has one winner in a race, even between the links of two starts', async () => {
    const { server, onboarding, setUp } = await started();
    const links = [(await onboarding.setUpUrl())!, (await onboarding.setUpUrl())!];
    const race = await Promise.allSettled([...links, ...links].map((link, n) => setUp(link, `p${n}@example.com`)));
    expect(race.filter(({ status }) => status === 'rejected')).toMatchObject(Array(3).fill({ reason: expired }));
    const { sql } = server.running.platform.database;
    expect(await sql.selectFrom('organisations').selectAll().execute()).toHaveLength(1);
  });

  test('dies when the operator creates an organisation', async () => {
    const { server, onboarding, describeLink } = await started();
    const link = (await onboarding.setUpUrl())!;
    await server.createOrg();
    await expect(describeLink(link)).rejects.toMatchObject(expired);
  });
});

describe('invitations', () => {
  async function withAdmin() {
    const tools = await started();
    const ada = await tools.server.addPerson(await tools.server.createOrg(), 'Ada', { role: 'admin' });
    const invite = (email = 'Ben@Example.com') =>
      ada.call(routes.invitePerson, { body: { email, displayName: 'Ben' } });
    return { ...tools, ada, invite };
  }

  test('bring a colleague in, once, while the others watch', async () => {
    const { ada, invite, describeLink, accept, setUp } = await withAdmin();
    const socket = await ada.connect();
    const { id, inviteUrl, localOnly } = await invite();
    expect(localOnly).toBe(true);
    expect(await socket.next('user:updated')).toMatchObject({ id, account: 'invited', timeZone: null });
    expect(await describeLink(inviteUrl)).toEqual({
      purpose: 'invite',
      ssoOnly: false,
      offer: null,
      needsCode: false,
      email: 'ben@example.com',
      displayName: 'Ben',
      organisationName: 'Acme',
    });
    await expect(setUp(inviteUrl)).rejects.toMatchObject(expired);
    await expect(accept(inviteUrl, { password: 'short' })).rejects.toMatchObject({ code: 'invalid' });

    const details = { displayName: 'Ben Okafor', device: { timeZone: 'Africa/Lagos' } };
    const race = await Promise.allSettled([accept(inviteUrl, details), accept(inviteUrl, details)]);
    expect(race.filter(({ status }) => status === 'rejected')).toMatchObject([{ reason: expired }]);
    const ben = await socket.next('user:updated', ({ account }) => account === 'active');
    expect(ben).toMatchObject({ id, displayName: 'Ben Okafor', timeZone: 'Africa/Lagos', role: 'member' });
    expect((await ada.call(routes.listPeople)).items).toContainEqual(ben);
  });

  test('expire after a week, and a new one replaces the old', async () => {
    const { clock, invite, describeLink } = await withAdmin();
    const [first, second] = [await invite(), await invite()];
    expect(second.id).toBe(first.id);
    await expect(describeLink(first.inviteUrl)).rejects.toMatchObject(expired);
    clock.advance(7 * day - 1);
    expect(await describeLink(second.inviteUrl)).toMatchObject({ purpose: 'invite' });
    clock.advance(1);
    await expect(describeLink(second.inviteUrl)).rejects.toMatchObject(expired);
  });

  test("give no way into an active account, or another organisation's invited one", async () => {
    const { server, ada, invite } = await withAdmin();
    const other = await server.createOrg();
    const zoe = { email: 'zoe@example.com', displayName: 'Zoe', role: 'member' } as const;
    await server.running.features.accounts.people.invite(other.id, zoe);
    for (const email of [ada.email.toUpperCase(), zoe.email]) {
      await expect(invite(email)).rejects.toMatchObject({ code: 'conflict' });
    }
  });
});

describe('a reset link', () => {
  test('changes the password and ends every session and code, without wiping the devices', async () => {
    const { server, accept } = await started();
    const ana = await join(server);
    const socket = await (await server.addDevice(ana)).connect();
    const { resetUrl: link } = await server.running.features.accounts.resets.linkFromOperator(ana.email);
    const code = await codeFor(server, { email: ana.email });
    const { refreshToken } = await accept(link, { password: 'a different password' });

    await socket.next('disconnect');
    expect(socket.received('session:revoked')).toEqual([]);
    const trade = (body: object) => server.anonymous.call(routes.issueTokens, { body });
    for (const body of [{ code }, { refreshToken: ana.tokens.refreshToken }]) {
      await expect(trade(body)).rejects.toMatchObject({ code: 'unauthenticated' });
    }
    expect(await trade({ refreshToken })).toHaveProperty('accessToken');
    expect((await submitPassword(server, { email: ana.email })).status).toBe(401);
    expect((await submitPassword(server, { email: ana.email }, 'a different password')).status).toBe(303);
    await expect(accept(link)).rejects.toMatchObject(expired);
  });

  test('expires after a day', async () => {
    const { clock, server, accept } = await started();
    const { resetUrl: link } = await server.running.features.accounts.resets.linkFromOperator(
      (await join(server)).email,
    );
    clock.advance(day);
    await expect(accept(link)).rejects.toMatchObject(expired);
  });
});
