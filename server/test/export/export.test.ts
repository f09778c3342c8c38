import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { routes } from '@bpc/protocol';
import fc from 'fast-check';
import { sql } from 'kysely';
import sharp from 'sharp';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { leftOut, parts } from '../../src/export/contents';
import { pathOfFile } from '../../src/export/paths';
import { createWorld, farFuture } from '../access/world';
import { tokenOf } from '../accounts/signInSteps';
import { silentWav } from '../calls/sounds';
import { fileForm, onDisk, upload } from '../files/upload';
import { listen } from '../integrations/standIns';
import { openOffice, post } from '../messaging/office';
import { startTestServer, TestClock, type TestServer } from '../support';
import { startIdentityProvider } from '../support/identityProvider';
import { exportFrom } from './archive';

const unique = (label: string) => `${label} ${randomUUID()}`;

/** An organisation that has used every feature, with what it has deleted, never sent, or keeps secret. */
async function fillOrganisation(server: TestServer, clock: TestClock) {
  const world = await createWorld(server);
  const { owner, member, room, call, message, meeting } = world;
  const { platform, features } = server.running;
  const { businessNumber } = (await owner.call(routes.getMe)).user;
  const [deleted, unsent, secret, note] = ['Deleted', 'Unsent', 'Secret', 'Note'].map(unique);

  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  await owner.call(routes.setPhoto, { body: fileForm('me.png', photo) });
  await owner.call(routes.setUsualHours, { body: { shifts: [] } });
  await member.call(routes.setHours, { body: { timeZone: 'UTC', shifts: [], autoReply: unique('Away') } });
  await owner.call(routes.saveCallNote, { params: call, body: { text: note } });
  await owner.call(routes.endCall, { params: call });
  await features.textCarrier.deliver('+12025550155', businessNumber!, 'STOP');
  const missed = await features.carrier.ring('+12025550177', businessNumber!, { voicemailPath: silentWav() });
  await platform.jobs.settle();
  await owner.call(routes.declineCall, { params: { id: missed } });
  await vi.waitUntil(
    async () => {
      clock.advance(1000);
      await platform.jobs.settle();
      return (await owner.call(routes.getCall, { params: { id: missed } })).voicemail?.state === 'ready';
    },
    { timeout: 30_000, interval: 10 },
  );

  const crm = await listen((_, response) => response.setHeader('content-type', 'application/json').end('[]'));
  const [url, key] = [`${crm.url}/{number}?key=${secret.slice(-36)}`, { headerName: 'Key', headerValue: secret }];
  await owner.call(routes.connectCrm, { body: { provider: 'http', url, namePath: 'name', ...key } });
  const outgoing = await owner.call(routes.createRoomWebhook, {
    params: room,
    body: { direction: 'outgoing', name: 'Out', url: `${crm.url}/${secret.slice(-36)}`, events: ['message.created'] },
  });
  const token = await owner.call(routes.createApiToken, { body: { name: 'Script' } });
  const provider = await startIdentityProvider((await owner.call(routes.getSso)).redirectUri);
  await owner.call(routes.connectSso, { body: provider.connection }).finally(provider.stop);
  const { resetUrl } = await owner.call(routes.createResetLink, { params: world.newcomer });
  const reset = { token: tokenOf(resetUrl), password: secret };
  await server.anonymous.call(routes.acceptLink, { body: reset });

  const doomedFile = await upload(owner, `${deleted}.txt`, deleted);
  const doomed = await post(owner, room.id, deleted, { attachmentIds: [doomedFile.id] });
  const quoting = await post(member, room.id, 'About this', { quoteId: doomed.id });
  await owner.call(routes.deleteMessage, { params: doomed });
  const edited = await post(owner, room.id, deleted);
  await owner.call(routes.editMessage, { params: edited, body: { body: 'Second thoughts' } });
  const task = await owner.call(routes.createTask, { body: { title: deleted, conversationId: room.id } });
  await owner.call(routes.deleteTask, { params: task });
  const leaver = await server.addPerson({ id: owner.orgId }, deleted, { email: `${deleted.slice(-36)}@example.com` });
  await owner.call(routes.deletePerson, { params: leaver });

  await upload(owner, 'unsent.txt', unsent);
  const later = { body: unsent, attachmentIds: [(await upload(owner, 'later.txt', unsent)).id], sendAt: farFuture };
  await owner.call(routes.scheduleMessage, { params: room, body: later });
  await owner.call(routes.saveDraft, { params: room, body: { body: unsent, threadId: message.id } });

  const hidden = [
    ...[deleted, unsent, secret].map((text) => text.slice(-36)),
    ...[outgoing.secret, token.secret, world.webhook.secret.split('/').at(-1)!, provider.connection.clientSecret],
    ...[meeting.roomName, owner.tokens.refreshToken!],
  ];
  return { ...world, note, missed, doomed, quoting, hidden };
}

describe('an export', () => {
  let server: TestServer;
  let ours: Awaited<ReturnType<typeof fillOrganisation>>;
  let theirs: typeof ours;
  let archive: Awaited<ReturnType<typeof exportFrom>>;

  beforeAll(async () => {
    const clock = new TestClock();
    const settings = { OUTBOUND_ALLOW: '127.0.0.1', FFMPEG_PATH: 'no-such-program' };
    server = await startTestServer({ clock, settings });
    ours = await fillOrganisation(server, clock);
    theirs = await fillOrganisation(server, clock);
    archive = await exportFrom(server, ours.owner.orgId);
  });

  test('has each table, unless that is listed as left out with a reason', async () => {
    const stored = (await server.running.platform.database.sql.introspection.getTables())
      .map(({ name }) => name)
      // SQLite keeps each word index in several tables, and PostgreSQL in none.
      .map((name) => name.replace(/(?<=Terms)_\w+$/, ''));
    const exported = new Set(Object.values(parts).flatMap(({ tables }) => tables));
    expect([...exported, ...Object.values(leftOut).flat()].sort()).toEqual(
      [...new Set([...stored, 'searchTerms', 'searchWords', 'contactTerms'])].sort(),
    );
  });

  test('has records in every file, with the fields that its page lists', () => {
    const page = readFileSync(new URL('../../../docs/export.md', import.meta.url), 'utf8');
    for (const name of Object.keys(parts)) {
      const records = archive.records(name);
      expect(records.length, name).toBeGreaterThan(0);
      expect(records, name).toHaveLength(archive.manifest.records[name]);
      const listed = page.split('\n').find((line) => line.startsWith(`| \`${name}.jsonl\``));
      const fields = listed?.split('|')[2].match(/\w+/g);
      for (const record of records) expect(Object.keys(record).sort(), name).toEqual(fields?.sort());
    }
    expect(JSON.parse(archive.text('manifest.json'))).toEqual(archive.manifest);
  });

  test('holds what people wrote, said and sent', () => {
    const { owner, member, room, message, file, call, note, missed, doomed, quoting } = ours;
    const { records, text, names } = archive;
    const messages = records('messages').filter(({ conversationId }) => conversationId === room.id);
    const find = ({ id }: { id: string }) => messages.find((each) => each.id === id);
    expect(messages.map(({ seq }) => seq)).toEqual(messages.map((_, index) => index + 1));
    expect(find(message)).toMatchObject({
      body: message.body,
      reactions: [{ emoji: '👍', userIds: [owner.id] }],
      pin: { userId: owner.id },
    });
    expect(messages.filter(({ threadId }) => threadId === message.id)).toHaveLength(2);
    expect(find(doomed)).toMatchObject({ body: '', fileIds: [], deletedAt: expect.any(String) });
    expect(find(quoting).quote).toMatchObject({ messageId: doomed.id, body: '' });
    expect(records('memberships')).toContainEqual(
      expect.objectContaining({ conversationId: room.id, userId: member.id }),
    );
    expect(records('calls')).toContainEqual(expect.objectContaining({ callId: call.id, userId: owner.id, note }));

    const pathOf = (id: string) => records('files').find((each) => each.id === id).path;
    expect(text(pathOf(file.id))).toMatch(/^Contents /);
    const [{ recordingId, callId }] = records('voicemail');
    expect(callId).toBe(missed);
    expect(text(pathOf(records('recording-tracks').find((track) => track.recordingId === recordingId).fileId))).toMatch(
      /^RIFF/,
    );
    expect(names).toContain(records('people').find(({ id }) => id === owner.id).photo);
    expect(archive.manifest).toMatchObject({ files: 3, missingFiles: [] });
  });

  test('holds no id or text of another organisation', async () => {
    const other = await exportFrom(server, theirs.owner.orgId);
    const idsIn = ({ everything }: typeof archive) => new Set(everything.match(/[\da-f]{8}-[\da-f-]{27}/g));
    const ourIds = idsIn(archive);
    expect([...idsIn(other)].filter((id) => ourIds.has(id))).toEqual([]);
    expect(other.manifest.records).toEqual(archive.manifest.records);
    expect(archive.records('text-opt-outs')).toHaveLength(1);
    expect(archive.records('usual-hours')).toHaveLength(1);
    expect(archive.records('single-sign-on')).toHaveLength(1);
  });

  test('holds nothing deleted, unsent or secret, whether plain, hashed or sealed', async () => {
    const { database } = server.running.platform;
    const columns = [
      ...['users.passwordHash', 'devices.refreshHash', 'serverFacts.value', 'crms.encryptedSettings'],
      ...['webhooks.target', 'webhooks.secretHash', 'ssoProviders.encryptedSecret'],
    ];
    const stored = [readFileSync(join(server.settings.DATA_DIR, 'secret.key'), 'utf8').trim()];
    for (const column of columns) {
      const query = sql<{ value: string }>`select ${sql.ref(column)} as value from ${sql.table(column.split('.')[0])}`;
      const values = (await query.execute(database.sql)).rows.flatMap(({ value }) => value ?? []);
      expect(values, column).not.toEqual([]);
      stored.push(...values);
    }
    expect([...ours.hidden, ...stored].filter((text) => archive.everything.includes(text))).toEqual([]);
  });

  test("is its owner's alone, is audited, and replaces a file only when told to", async () => {
    const { owner } = ours;
    const audited = async () =>
      (await owner.call(routes.listAudit, { query: {} })).items.filter(
        ({ action }) => action === 'organisation.exported',
      );
    expect(statSync(archive.path).mode & 0o777).toBe(0o600);
    await expect(exportFrom(server, owner.orgId, {}, archive.path)).rejects.toThrow('exists already');
    await expect(exportFrom(server, randomUUID(), { replace: true }, archive.path)).rejects.toThrow('No organisation');
    expect(readdirSync(dirname(archive.path))).toEqual(['export.tar']);
    expect(await audited()).toMatchObject([{ actorId: null }]);
    await exportFrom(server, owner.orgId, { replace: true }, archive.path);
    expect(await audited()).toHaveLength(2);
  });
});

test('an export shows one moment while people write, and names a file that has gone', async () => {
  const { server, ana, room } = await openOffice();
  const file = await upload(ana, 'lost.txt', 'Lost');
  await post(ana, room, '', { attachmentIds: [file.id] });
  onDisk(server).forEach((path) => rmSync(path));
  // More than one page of PostgreSQL's cursor.
  const { posting } = server.running.features.messaging;
  const content = { conversationId: room, senderId: ana.id, attachmentIds: [] };
  const say = (body: string) => posting.post({ ...content, body, clientId: randomUUID() });
  await Promise.all(Array.from({ length: 1100 }, () => say('Before')));

  const records = parts.messages.records.bind(parts.messages);
  const interruption = vi.spyOn(parts.messages, 'records').mockImplementation(async function* (...scope) {
    await say('During');
    yield* records(...scope);
  });
  onTestFinished(() => interruption.mockRestore());
  const archive = await exportFrom(server, ana.orgId);
  expect(interruption).toHaveBeenCalledOnce();
  const bodies = archive.records('messages').map(({ body }) => body);
  expect([bodies.filter((body) => body === 'Before').length, bodies.includes('During')]).toEqual([1100, false]);
  expect(archive.manifest).toMatchObject({ files: 0, missingFiles: [archive.records('files')[0].path] });
});

test("whatever a file is called, its path stays in its folder and within every system's rules", () => {
  const id = randomUUID();
  expect(pathOfFile(id, '../Résumé 見積書.PDF')).toBe(`files/${id}-_Résumé_見積書.PDF`);
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
      fc.constantFrom('', '.', '.txt', '/..', '\\'),
      (name, end) => {
        const [folder, base, ...deeper] = pathOfFile(id, name + end).split('/');
        expect([folder, deeper]).toEqual(['files', []]);
        expect(base).not.toMatch(/[\p{C}\s\\:*?"<>|]|\.$/u);
        expect(Buffer.byteLength(base)).toBeLessThanOrEqual(255);
      },
    ),
    { seed: 1 },
  );
});
