import { routes } from '@bpc/protocol';
import { describe, expect, test } from 'vitest';
import type { Caller } from '../../src/platform/caller';
import { hour, minute } from '../../src/platform/clock';
import { readConfig } from '../../src/platform/config';
import { fileForm } from '../files/upload';
import { startTestServer, type TestServer } from '../support';
import { startMailingServer } from '../support/mailing';
import { imposeSso, join, password, submitPassword, tokenOf } from './signInSteps';

const expired = { code: 'link_expired' };
const newPassword = 'a different password';
const ben = { email: 'ben@example.com', displayName: 'Bén Okafor', role: 'member' } as const;

const accept = (server: TestServer, link: string) =>
  server.anonymous.call(routes.acceptLink, { body: { token: tokenOf(link), password: newPassword } });
const forgot = (server: TestServer, email: string, headers = {}) =>
  server.anonymous.request('POST', `/auth/forgot?app=web&email=${email}`, new URLSearchParams(), headers);
const inviteBen = async (server: TestServer) =>
  server.running.features.accounts.people.invite((await server.createOrg()).id, ben);

describe('an invitation', () => {
  test('arrives with the link that the administrator sees, which works once', async () => {
    const { server, delivered } = await startMailingServer();
    const ada = await server.addPerson(await server.createOrg(), 'Ada', { role: 'admin' });
    await delivered();
    const { inviteUrl, mailed } = await ada.call(routes.invitePerson, { body: ben });

    expect(mailed).toBe(true);
    expect(await delivered()).toMatchObject([
      {
        recipients: [ben.email],
        from: { name: 'Acme Chat', address: 'chat@example.com' },
        to: [{ name: ben.displayName }],
        subject: 'Join Acme on Business Phone Chat',
        text: expect.stringContaining('Ada has invited you'),
        link: inviteUrl,
      },
    ]);
    expect(await accept(server, inviteUrl)).toHaveProperty('accessToken');
    await expect(accept(server, inviteUrl)).rejects.toMatchObject(expired);
  });

  test('keeps names as text, never as headers, recipients or markup', async () => {
    const { server, delivered } = await startMailingServer();
    // Past the forms' own rule of one line, so that the mail has to hold by itself.
    const name = 'Eve" <eve@example.net>, <b>\r\nBcc: eve@example.net\r\n.\r\nRCPT TO:<eve@example.net>';
    const org = await server.createOrg({ name });
    await server.running.features.accounts.people.invite(org.id, { ...ben, displayName: name });

    const mails = await delivered();
    expect(mails).toMatchObject([{ recipients: [ben.email], to: [{ address: ben.email }] }]);
    expect(mails[0]!.headers.map(({ key }) => key)).not.toContain('bcc');
    expect(mails[0]!.html).toBeUndefined();
  });

  test('waits, unreadable, through a busy mail server and a restart', async () => {
    const { server, clock, smtp, delivered } = await startMailingServer();
    smtp.refuseWith = 451;
    const { inviteUrl } = await inviteBen(server);
    expect(await delivered()).toEqual([]);
    const [job] = await server.running.platform.database.sql.selectFrom('jobs').select('payload').execute();
    const decoded = job!.payload.split(/[."]/).map((part) => Buffer.from(part, 'base64url').toString());
    expect(job!.payload + decoded.join()).not.toContain(tokenOf(inviteUrl));

    await server.restart();
    smtp.refuseWith = undefined;
    clock.advance(minute);
    expect(await delivered()).toMatchObject([{ link: inviteUrl }]);

    smtp.refuseWith = 550;
    await server.addPerson(await server.createOrg(), 'Unknown there');
    await delivered();
    smtp.refuseWith = undefined;
    clock.advance(hour);
    expect(await delivered()).toEqual([]);
  });

  test('that is refused, or never taken, shows as failed until it is renewed', async () => {
    const { server, clock, smtp, delivered } = await startMailingServer();
    const ada = await server.addPerson(await server.createOrg(), 'Ada', { role: 'admin' });
    const { people } = server.running.features.accounts;
    const invite = () => people.inviteOrRenew({ orgId: ada.orgId, userId: ada.id } as Caller, ben, server.url);
    async function hasFailed() {
      await delivered();
      return (await people.list(ada.orgId)).items.some(({ invitationFailed }) => invitationFailed);
    }
    expect(await hasFailed()).toBe(false);
    const socket = await ada.connect();
    smtp.refuseWith = 550;
    const { id } = await invite();
    expect(await socket.next('user:updated', ({ invitationFailed }) => invitationFailed === true)).toMatchObject({
      id,
    });

    smtp.refuseWith = 451;
    await invite();
    for (let tries = 1; tries < 12; tries++) {
      expect(await hasFailed()).toBe(false);
      clock.advance(hour);
    }
    expect(await hasFailed()).toBe(true);

    await invite();
    await delivered();
    smtp.refuseWith = undefined;
    await invite();
    expect(await delivered()).toHaveLength(1);
    smtp.refuseWith = 550;
    clock.advance(hour);
    expect(await hasFailed(), 'by the mail of a replaced link').toBe(false);
  });

  test('from an import goes out at a steady pace, each once', async () => {
    const { server, clock, delivered } = await startMailingServer();
    const ada = await server.addPerson(await server.createOrg(), 'Ada', { role: 'admin' });
    await delivered();
    clock.advance(minute);
    const rows = Array.from({ length: 12 }, (_, i) => `Driver ${i},driver${i}@example.com`);
    await ada.call(routes.importPeople, {
      query: {},
      body: fileForm('people.csv', ['name,email', ...rows].join('\n')),
    });
    const first = await delivered();
    clock.advance(minute);
    const rest = await delivered();
    expect([first.length, rest.length]).toEqual([10, 2]);
    expect(new Set([...first, ...rest].flatMap(({ recipients }) => recipients)).size).toBe(12);
  });
});

describe('a forgotten password', () => {
  test('whose link cannot be mailed is in the audit log', async () => {
    const { server, smtp, delivered } = await startMailingServer();
    const ada = await server.addPerson(await server.createOrg(), 'Ada', { role: 'admin' });
    await delivered();
    smtp.refuseWith = 550;
    await forgot(server, ada.email);
    await delivered();
    const { items } = await ada.call(routes.listAudit, { query: {} });
    expect(items[0]).toMatchObject({ action: 'user.mailFailed', subjectId: ada.id });
  });

  test('is reset by a mailed link to PUBLIC_URL, once, and strangers get the same answer', async () => {
    const { server, delivered } = await startMailingServer({ TRUST_PROXY: 'loopback' });
    const ana = await join(server);
    await inviteBen(server);
    await delivered();
    const answers = [];
    for (const email of [ana.email, ben.email, 'nobody@example.com']) {
      const { status, body } = await forgot(server, email, { 'x-forwarded-host': 'elsewhere.example' });
      answers.push([status, body.replaceAll(email.split('@')[0], '')]);
    }
    expect(answers).toEqual([[200, expect.stringContaining('Check your email')], answers[1], answers[1]]);
    expect(answers[0]).toEqual(answers[1]);
    const mails = await delivered();
    expect(mails).toMatchObject([
      { recipients: [ana.email], link: expect.stringMatching(/^https:\/\/chat\.example\.com\/app\/invite\//) },
    ]);
    expect((await submitPassword(server, { email: ana.email }, password)).status).toBe(303);

    // Anyone can ask, so asking again must not spoil the link that is on its way.
    await forgot(server, ana.email);
    const [second] = await delivered();
    await accept(server, mails[0]!.link);
    for (const { link } of [mails[0]!, second!]) await expect(accept(server, link)).rejects.toMatchObject(expired);
    expect((await submitPassword(server, { email: ana.email }, newPassword)).status).toBe(303);
    expect(await delivered()).toMatchObject([{ subject: 'Your Business Phone Chat password was reset' }]);
  });

  test('gets no mail where single sign-on is the only way', async () => {
    const { server, delivered } = await startMailingServer();
    const ana = await join(server);
    await delivered();
    const { organisation } = await server.running.features.accounts.people.me(ana.id);
    await imposeSso(server, organisation.id);
    await forgot(server, ana.email);
    expect(await delivered()).toEqual([]);
  });

  test('gets three mails in a quarter of an hour, each good for an hour', async () => {
    const { server, clock, delivered } = await startMailingServer({ RATE_LIMITS: 'on' });
    const ana = await join(server);
    await delivered();
    for (const email of [ana.email, 'nobody@example.com']) {
      const statuses = [];
      for (let i = 0; i < 4; i++) statuses.push((await forgot(server, email)).status);
      expect(statuses).toEqual([200, 200, 200, 429]);
    }
    const mails = await delivered();
    expect(mails).toHaveLength(3);
    clock.advance(hour);
    await expect(accept(server, mails[0]!.link)).rejects.toMatchObject(expired);
  });
});

test('without mail, nothing is queued and the sign-in page says whom to ask', async () => {
  const server = await startTestServer();
  expect(await inviteBen(server)).toMatchObject({ mailed: false });
  const { body } = await server.anonymous.request('GET', `/auth/sign-in?app=web&email=${ben.email}`);
  expect(body).toContain('Ask your administrator');
  expect(body).not.toContain('/auth/forgot');
  expect((await forgot(server, ben.email)).status).toBe(403);
  expect(await server.running.platform.database.sql.selectFrom('jobs').select('kind').execute()).toEqual([]);
});

test('mail settings that cannot work stop the start with their cause', () => {
  const good = { SMTP_URL: 'smtps://mail.example.com', MAIL_FROM: 'a@example.com', PUBLIC_URL: 'https://example.com' };
  expect(readConfig(good).mail?.from).toEqual({ name: 'Business Phone Chat', address: 'a@example.com' });
  expect(() => readConfig({ ...good, PUBLIC_URL: '' })).toThrow('PUBLIC_URL');
  expect(() => readConfig({ ...good, MAIL_FROM: 'Acme' })).toThrow('MAIL_FROM');
  expect(() => readConfig({ ...good, SMTP_URL: 'mail.example.com:587' })).toThrow('SMTP_URL');
});
