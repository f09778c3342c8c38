import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { routes } from '@bpc/protocol';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { backUp } from '../../src/backup/backup';
import { layoutAfter } from '../../src/backup/layout';
import { writeArchive } from '../../src/platform/archive/writeArchive';
import { readConfig } from '../../src/platform/config';
import { openPhones } from '../calls/phones';
import { silentWav } from '../calls/sounds';
import { fileForm, upload } from '../files/upload';
import { bodies, createRoom, openOffice, page, post } from '../messaging/office';
import { startTestServer, TestClock, type TestPerson } from '../support';
import { freshStorage, scratchDir } from '../support/storage';
import { backupOf, checksumsIn, pack, restoreFor, rollBack, unpack } from './archives';

const SECRET_KEY = 'the key that must stay out of every archive';
const search = async (person: TestPerson, q: string) =>
  (await person.call(routes.search, { query: { q } })).items.map(({ body }) => body);

test('a backup of a running server comes back with its messages, every kind of file, and both searches', async () => {
  const { server, ana, ben, ring } = await openPhones({ SECRET_KEY });
  const { DATA_DIR } = server.settings;
  const room = await createRoom(ana, [ben]);
  const picture = await sharp({ create: { width: 9, height: 9, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const files = [await upload(ana, 'red.png', picture), await upload(ana, 'noise.bin', randomBytes(70_000))];
  await post(ana, room, 'quote " slash \\u0000 tab \t line \u2028 東京 🎂 {"a":1}', {
    attachmentIds: files.map(({ id }) => id),
  });
  for (const body of ['invoice one', 'invoice two']) await post(ben, room, body);
  await ana.call(routes.deleteMessage, { params: await post(ana, room, 'invoice withdrawn') });
  await ana.attempt(routes.setPhoto, { body: fileForm('me.png', picture) });
  await ana.call(routes.createContact, { body: { name: 'Sam Lee', numbers: [{ number: '+12025550177' }] } });
  await ring(undefined, undefined, { voicemailPath: silentWav() });
  mkdirSync(join(DATA_DIR, 'recordings'), { recursive: true });
  writeFileSync(join(DATA_DIR, 'recordings', 'track.call'), 'packets');
  const history = await page(ana, room);

  const { path, ...made } = await backupOf(server);
  expect(made).toMatchObject({ files: 6, deletedFiles: [], lostFiles: [] });
  expect(statSync(path).mode & 0o777).toBe(0o600);
  expect(readdirSync(dirname(path))).toEqual(['backup.tar']);
  expect(readFileSync(path).includes(SECRET_KEY)).toBe(false);
  await post(ana, room, 'invoice after the backup');

  const settings: Record<string, string> = { ...(await freshStorage()), SECRET_KEY };
  expect(await restoreFor(server, path, settings)).toMatchObject({ sameKey: true, reconnect: [], replaced: {} });
  for (const folder of ['files', 'recordings'])
    expect(checksumsIn(join(settings.DATA_DIR, folder))).toEqual(checksumsIn(join(DATA_DIR, folder)));
  const copy = await startTestServer({ settings, clock: server.running.platform.clock });
  const anaThere = await copy.addDevice(ana);
  expect(await page(anaThere, room)).toEqual(history);
  await post(anaThere, room, 'invoice three');
  expect(await search(anaThere, 'invoice')).toEqual(['invoice three', 'invoice two', 'invoice one']);
  expect((await anaThere.call(routes.listContacts, { query: { q: 'lee' } })).items).toMatchObject([
    { name: 'Sam Lee' },
  ]);
  expect(copy.running.platform.identity.epoch).not.toBe(server.running.platform.identity.epoch);
  expect((await anaThere.call(routes.listAudit, { query: {} })).items[0].action).toBe('backup.restored');
});

test('every table and column of the database is in a backup, but for the search indexes', async () => {
  const server = await startTestServer();
  const layout = await layoutAfter((await backupOf(server)).migrations);
  const tables = await server.running.platform.database.sql.introspection.getTables();
  const real = tables.flatMap(({ name, columns }) => columns.map((column) => `${name}.${column.name}`));
  const archived = [...layout].flatMap(([table, columns]) => columns.map((column) => `${table}.${column}`));
  const isIndex = (name: string) => /^(searchEntries|searchTerms|searchWords|contactTerms)|^contacts\.n$/.test(name);
  expect(archived.sort()).toEqual(real.filter((name) => !isIndex(name)).sort());
});

test('a file that is deleted during a backup is told apart from one that was lost', async () => {
  const { server, ana, room } = await openOffice();
  const [kept, lost, deleted] = [
    await upload(ana, 'kept.txt', 'a'),
    await upload(ana, 'lost.txt', 'b'),
    await upload(ana, 'deleted.txt', 'c'),
  ];
  await post(ana, room, 'two', { attachmentIds: [kept.id, lost.id] });
  const message = await post(ana, room, 'one', { attachmentIds: [deleted.id] });
  const { files, jobs } = server.running.platform;
  await files.remove(lost.id);
  // A backup waits at a named pipe among the raw recordings, just after it has taken the tables' moment.
  const pipe = join(server.settings.DATA_DIR, 'recordings', 'pipe');
  mkdirSync(dirname(pipe), { recursive: true });
  execFileSync('mkfifo', [pipe]);
  const taking = backupOf(server);
  const held = await open(pipe, 'w');
  await ana.call(routes.deleteMessage, { params: message });
  await post(ana, room, 'meanwhile');
  await jobs.settle();
  await held.close();

  const told = { deletedFiles: [deleted.id], lostFiles: [lost.id] };
  expect(await taking).toMatchObject(told);
  expect(await rollBack(server, await taking)).toMatchObject(told);
  const again = await server.addDevice(ana);
  expect(await bodies(again, room)).toEqual(['two', 'one']);
  const statusOf = async ({ id }: { id: string }) => (await again.request('GET', `/attachments/${id}`)).status;
  expect(await Promise.all([kept, lost, deleted].map(statusOf))).toEqual([200, 404, 404]);
});

test('a failed or refused backup leaves an earlier one as it was, and nothing else', async () => {
  const { server } = await openOffice();
  const { config, clock } = server.running.platform;
  const { path } = await backupOf(server);
  const before = checksumsIn(dirname(path));
  await expect(backUp(config, clock, path)).rejects.toThrow('exists already');
  await expect(backUp(config, clock, join(path, 'in', 'x.tar'))).rejects.toThrow('is missing');
  const nowhere = readConfig({ DATA_DIR: scratchDir() });
  await expect(backUp(nowhere, clock, path, { replace: true })).rejects.toThrow('There is no database');
  const failing = writeArchive(
    path,
    async (archive) => {
      await archive.add('first', randomBytes(1000));
      throw new Error('The store went away.');
    },
    { replace: true },
  );
  await expect(failing).rejects.toThrow('The store went away.');
  expect([checksumsIn(dirname(path)), readdirSync(dirname(path))]).toEqual([before, ['backup.tar']]);
});

test('an entry larger than what is held in memory comes back whole', async () => {
  const pieces = Array.from({ length: 19 }, () => randomBytes(2 ** 20 - 1));
  const path = join(scratchDir(), 'large.tar');
  await writeArchive(path, (archive) => archive.add('large', pieces));
  expect(Buffer.concat(pieces).equals((await unpack(path)).get('large') as Buffer)).toBe(true);
});

test('a restore refuses a running server and unasked-for data, and keeps what it replaces', async () => {
  const { server, ana, room } = await openOffice();
  await post(ana, room, 'before');
  const backup = await backupOf(server);
  const late = await upload(ana, 'late.txt', 'late');
  await post(ana, room, 'after', { attachmentIds: [late.id] });
  await expect(restoreFor(server, backup.path, server.settings, true)).rejects.toThrow('is in use');
  await server.stop();
  await expect(restoreFor(server, backup.path, server.settings)).rejects.toThrow('holds data already');
  await server.restart();
  expect(await bodies(ana, room)).toEqual(['before', 'after']);

  const { replaced } = await rollBack(server, backup);
  expect(await bodies(await server.addDevice(ana), room)).toEqual(['before']);
  const settings: Record<string, string> = { ...server.settings, PORT: '0', DATA_DIR: replaced.folder! };
  settings.SECRET_KEY = readFileSync(join(server.settings.DATA_DIR, 'secret.key'), 'utf8');
  if (replaced.schema) {
    const { sql } = server.running.platform.database;
    const kept = await sql.withSchema(replaced.schema).selectFrom('messages').select('body').execute();
    expect(kept).toContainEqual({ body: 'after' });
  } else expect(await bodies(await (await startTestServer({ settings })).addDevice(ana), room)).toContain('after');
  expect(Object.keys(checksumsIn(join(replaced.folder!, 'files')))).toEqual([expect.stringContaining(late.id)]);
});

test('a restore that fails while it moves the files into place puts everything back', async () => {
  const { server, ana, room } = await openOffice({ clock: new TestClock('2030-01-01T00:00:00.000Z') });
  const { DATA_DIR } = server.settings;
  const { path } = await backupOf(server);
  await post(ana, room, 'later', { attachmentIds: [(await upload(ana, 'a.txt', 'bytes')).id] });
  await server.stop();
  mkdirSync(join(DATA_DIR, 'recordings'), { recursive: true });
  mkdirSync(join(DATA_DIR, 'replaced_20300101000000000', 'recordings', 'in the way'), { recursive: true });
  const before = checksumsIn(DATA_DIR);
  await expect(restoreFor(server, path, server.settings, true)).rejects.toThrow(/^Nothing was restored: .*rename/);
  expect(checksumsIn(DATA_DIR)).toEqual(before);
  await server.restart();
  expect(await bodies(ana, room)).toEqual(['later']);
});

test('a server that was only started is no data to keep, and a wrecked database is', async () => {
  const { server, ana, room } = await openOffice();
  await post(ana, room, 'hello');
  const { path } = await backupOf(server);
  const unused = await startTestServer();
  await unused.running.features.accounts.onboarding.setUpUrl();
  await unused.stop();
  expect((await restoreFor(server, path, unused.settings)).replaced).toEqual({});
  await unused.restart();
  expect(await bodies(await unused.addDevice(ana), room)).toEqual(['hello']);

  const DATA_DIR = scratchDir();
  writeFileSync(join(DATA_DIR, 'chat.sqlite'), randomBytes(9000));
  await expect(restoreFor(server, path, { DATA_DIR })).rejects.toThrow('holds data already');
  const { replaced } = await restoreFor(server, path, { DATA_DIR }, true);
  expect(statSync(join(replaced.folder!, 'chat.sqlite')).size).toBe(9000);
});

test('a cut, altered, foreign, escaping or newer archive is refused in a sentence, and changes nothing', async () => {
  const { server, ana, room } = await openOffice();
  await post(ana, room, 'hello', { attachmentIds: [(await upload(ana, 'a.txt', 'bytes')).id] });
  const { path } = await backupOf(server);
  await post(ana, room, 'later');
  await server.stop();
  const [whole, entries] = [readFileSync(path), await unpack(path)];
  const before = checksumsIn(server.settings.DATA_DIR);
  const attempt = (file: string) => restoreFor(server, file, server.settings, true);
  const written = (bytes: Buffer | string) => {
    const file = join(dirname(path), 'bad.tar');
    writeFileSync(file, bytes);
    return file;
  };
  const changed = (name: string, content: Buffer | string) => pack(new Map(entries).set(name, content));
  const manifest = JSON.parse(entries.get('manifest.json')!.toString());
  const described = (changes: object) => changed('manifest.json', JSON.stringify({ ...manifest, ...changes }));
  const damaged = /^\S+ is (damaged or incomplete, so nothing was restored|not a .* or its start is damaged)\.$/;

  // Zeros only pad the entries out, so nothing depends on them.
  const meaningful = [...whole.keys()].filter((at) => whole[at] > 32);
  const damage = fc.asyncProperty(fc.constantFrom(...meaningful), fc.nat(7), async (at, bit) => {
    await expect(attempt(written(whole.subarray(0, at)))).rejects.toThrow(damaged);
    const flipped = Buffer.from(whole).fill(whole[at] ^ (1 << bit), at, at + 1);
    await expect(attempt(written(flipped))).rejects.toThrow(damaged);
  });
  await fc.assert(damage, { seed: 12, numRuns: 25 });
  for (const foreign of ['', 'name,email\n', gzipSync(whole)])
    await expect(attempt(written(foreign))).rejects.toThrow('is not a Business Phone Chat backup');
  await expect(attempt(await described({ format: 'other' }))).rejects.toThrow('is not a Business Phone Chat backup');
  await expect(attempt(join(dirname(path), 'none.tar'))).rejects.toThrow('is missing');
  for (const name of ['files/../../escaped', '../escaped', 'recordings/..', 'files/..x', 'secret.key'])
    await expect(attempt(await changed(name, 'x'))).rejects.toThrow(damaged);
  for (const newer of [{ version: 2 }, { migrations: [...manifest.migrations, '9999-future'] }])
    await expect(attempt(await described(newer))).rejects.toThrow('is from a newer release');
  // These have the right checksums, and fail only once loading has begun.
  await expect(attempt(await changed('tables/messages/000001.jsonl.gz', gzipSync('')))).rejects.toThrow(damaged);
  await expect(attempt(await changed('tables/users/000001.jsonl.gz', gzipSync('{}\n')))).rejects.toThrow(
    /^Nothing was restored: .+$/,
  );

  expect(checksumsIn(server.settings.DATA_DIR)).toEqual(before);
  await server.restart();
  expect(await bodies(ana, room)).toEqual(['hello', 'later']);
});

test('an archive from an older release is brought through the later migrations', async () => {
  const { server, ana, room } = await openOffice();
  await post(ana, room, 'from long ago');
  const { path, migrations, ...contents } = await backupOf(server);
  const entries = await unpack(path);
  const older = migrations.filter((name) => name < '0008');
  const tables = [...(await layoutAfter(older)).keys()];
  for (const name of entries.keys())
    if (name.startsWith('tables/') && !tables.includes(name.split('/')[1])) entries.delete(name);
  entries.set('manifest.json', JSON.stringify({ ...contents, migrations: older }));

  await rollBack(server, { path: await pack(entries) });
  const again = await server.addDevice(ana);
  expect(await search(again, 'ago')).toEqual(['from long ago']);
  expect((await again.call(routes.getMe)).user.callerNumber).toBe('own');
});
