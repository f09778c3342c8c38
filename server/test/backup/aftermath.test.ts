import { routes } from '@bpc/protocol';
import { expect, onTestFinished, test } from 'vitest';
import { jobFates } from '../../src/backup/jobFates';
import { hour, minute, timestamp } from '../../src/platform/clock';
import { tokenOf } from '../accounts/signInSteps';
import { openWorkshop } from '../automation/workshop';
import { historyOf, numbers, talk } from '../calls/phones';
import { pdfOf } from '../fax/papers';
import { upload } from '../files/upload';
import { startEspoCrm } from '../integrations/standIns';
import { join } from '../meetings/seats';
import { bodies, post } from '../messaging/office';
import { startTestServer } from '../support';
import { startIdentityProvider } from '../support/identityProvider';
import { startMailingServer } from '../support/mailing';
import { send, textsOf } from '../texts/handsets';
import { backupOf, rollBack } from './archives';

test('every kind of job has a fate in a restore', async () => {
  const { jobs } = (await startTestServer()).running.platform;
  expect(Object.keys(jobFates).sort()).toEqual([...jobs['handlers'].keys()].sort());
});

test('sessions, tokens, links and queued mail do not outlive a restore, and a revoked device still learns of it', async () => {
  const { server, smtp, delivered } = await startMailingServer();
  const org = await server.createOrg();
  const ana = await server.addPerson(org, 'Ana', { role: 'admin' });
  const stolen = await server.addDevice(ana);
  await ana.call(routes.removeDevice, { params: { id: stolen.deviceId } });
  const token = await ana.call(routes.createApiToken, { body: { name: 'Report' } });
  await ana.call(routes.switchWebPush, { body: { on: true } });
  const keys = { p256dh: 'B'.repeat(87), auth: 'A'.repeat(22) };
  await ana.call(routes.setPushTarget, { body: { service: 'web', endpoint: 'https://push.example.com/1', keys } });
  await server.running.platform.jobs.stop();
  const { inviteUrl } = await ana.call(routes.invitePerson, { body: { email: 'new@example.com', displayName: 'New' } });
  const backup = await backupOf(server);
  expect(JSON.stringify(await delivered())).toContain('new@example.com');
  const readLink = () => server.anonymous.attempt(routes.describeLink, { body: { token: tokenOf(inviteUrl) } });
  expect((await readLink()).status).toBe(200);

  expect((await rollBack(server, backup)).ended).toEqual({ apiTokens: 1, invitations: 2 });
  const refresh = ({ tokens: { refreshToken } }: typeof ana) =>
    server.anonymous.attempt(routes.issueTokens, { body: { refreshToken } });
  const answers = [
    await ana.attempt(routes.getMe),
    await refresh(ana),
    await server.anonymous.request('GET', '/me', undefined, { authorization: `Bearer ${token.secret}` }),
    await refresh(stolen),
    await readLink(),
  ];
  expect(answers.map(({ body }) => body.error.code)).toEqual([
    ...['unauthenticated', 'unauthenticated', 'unauthenticated'],
    ...['revoked', 'link_expired'],
  ]);
  expect(await server.running.platform.database.sql.selectFrom('pushTargets').selectAll().execute()).toEqual([]);
  expect([await delivered(), smtp.mails]).toEqual([[], []]);
});

test('what may have gone out since the backup waits for a person, and what is still ahead happens', async () => {
  const { server, clock, ana, ben, cleo, room, receiver, addOutgoing, pass } = await openWorkshop();
  const later = (ms: number) => timestamp(clock, ms);
  const webhook = await addOutgoing();
  const params = { id: room };
  await ben.call(routes.scheduleMessage, { params, body: { body: 'overdue', sendAt: later(minute) } });
  await ben.call(routes.scheduleMessage, { params, body: { body: 'ahead', sendAt: later(2 * hour) } });
  await ana.call(routes.createMeeting, { body: { title: 'Ahead', inviteeIds: [ben.id], startAt: later(2 * hour) } });
  const live = await ana.call(routes.createMeeting, { body: { title: 'Live', inviteeIds: [] } });
  await join(server, ana, live);
  await talk(ben, cleo);
  await server.running.platform.jobs.stop();
  const message = await post(cleo, room, 'for the webhook');
  await ben.call(routes.saveMessage, { params: message, body: { remindAt: later(2 * hour) } });
  await send(ana, numbers.customer, 'Your order is ready');
  const { id: attachmentId } = await upload(ana, 'Order.pdf', await pdfOf(1));
  const fax = await ana.call(routes.sendFax, { body: { to: numbers.customer, attachmentId } });
  const backup = await backupOf(server);
  await pass(2, 2, 3600);
  expect(receiver.requests.splice(0)).toHaveLength(2);

  const { held } = await rollBack(server, backup);
  expect(held).toEqual({ scheduledMessages: 1, texts: 1, faxes: 1, webhookDeliveries: 1 });
  const { sql } = server.running.platform.database;
  expect(await sql.selectFrom('meetingSeats').select('status').execute()).toEqual([{ status: 'ended' }]);
  await pass(2, 2, 60);
  const [anaAgain, benAgain] = [await server.addDevice(ana), await server.addDevice(ben)];
  const restored = expect.stringContaining('restore');
  expect([receiver.requests, await bodies(benAgain, room)]).toEqual([[], ['for the webhook']]);
  expect((await benAgain.call(routes.listScheduled)).items).toMatchObject([
    { body: 'overdue', failure: restored },
    { body: 'ahead', failure: null },
  ]);
  const [text] = await textsOf(anaAgain);
  expect(text).toMatchObject({ body: 'Your order is ready', status: 'failed', failure: 'restored' });
  expect(await anaAgain.call(routes.getFax, { params: fax })).toMatchObject({ status: 'failed', error: restored });
  expect(await historyOf(benAgain)).toMatchObject([{ state: 'failed', reason: 'lost', durationSec: 0 }]);
  const deliveries = (await benAgain.call(routes.listDeliveries, { params: webhook })).items;
  expect(deliveries).toMatchObject([{ state: 'failed', error: restored }]);

  await anaAgain.call(routes.retryText, { params: text });
  await pass(1, 1, 3000);
  expect(await textsOf(anaAgain)).toMatchObject([{ status: 'delivered' }]);
  const socket = await benAgain.connect();
  await pass(600);
  expect(await socket.next('reminder:due')).toMatchObject({ id: message.id });
  expect(await socket.next('notice')).toMatchObject({ event: { type: 'meeting' } });
  expect(await bodies(benAgain, room)).toEqual(['for the webhook', 'ahead']);
  expect(receiver.requests).toMatchObject([{ body: expect.stringContaining('"ahead"') }]);
});

test('under another key, a restore names what to reconnect, and each part says so until it has been', async () => {
  const { server, ana, ben, room, receiver, addOutgoing, pass } = await openWorkshop({ SECRET_KEY: 'a'.repeat(32) });
  const [espo, provider] = [await startEspoCrm(), await startIdentityProvider(`${server.url}/auth/sso/callback`)];
  onTestFinished(provider.stop);
  await ana.call(routes.connectSso, { body: provider.connection });
  const crm = await ana.call(routes.connectCrm, { body: espo.connection });
  await ana.call(routes.switchWebPush, { body: { on: true } });
  await addOutgoing();
  await pass(0);
  const backup = await backupOf(server);

  Object.assign(server.settings, { SECRET_KEY: 'b'.repeat(32) });
  expect(await rollBack(server, backup)).toMatchObject({
    sameKey: false,
    reconnect: [
      { organisation: 'Acme', kind: 'singleSignOn', name: expect.stringContaining('127.0.0.1') },
      { kind: 'crm', name: crm.name },
      { kind: 'webhook', name: 'Archive' },
      { kind: 'webPush' },
    ],
  });
  const [anaAgain, benAgain] = [await server.addDevice(ana), await server.addDevice(ben)];
  const crmError = async () =>
    (await anaAgain.call(routes.listIntegrations)).items.find(({ id }) => id === crm.id)!.crm!.error;
  expect(await crmError()).toContain('Enter them again');
  await post(benAgain, room, 'hello');
  await pass(0, 16 * 60);
  expect([await crmError(), receiver.requests]).toEqual([expect.stringContaining('Enter them again'), []]);
  expect((await benAgain.call(routes.listRoomWebhooks, { params: { id: room } })).items).toMatchObject([
    { error: expect.stringContaining('add it again') },
  ]);
  const startSso = () => server.anonymous.request('GET', `/auth/sso/start?email=${ana.email}&app=web`);
  expect((await startSso()).body).toContain('has to be connected again');
  expect((await anaAgain.call(routes.getSso)).provider).toMatchObject({ needsSecret: true });

  await anaAgain.call(routes.connectSso, { body: provider.connection });
  await anaAgain.call(routes.reconnectCrm, { params: crm, body: espo.connection });
  await pass(0);
  expect([await crmError(), (await startSso()).headers.get('location')]).toEqual([
    null,
    expect.stringContaining('state='),
  ]);
});
