import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { apiClient } from '../../scripts/apiClient';
import { root, run } from '../../scripts/commands';
import { launchDemo } from '../../scripts/demo/launch';
import { ServerProcess } from '../../scripts/serverProcess';
import { startS3 } from '../../scripts/testing/s3';
import { readConfig } from '../../server/src/platform/config';
import { openFiles } from '../../server/src/platform/platform';
import { checksumsIn, sha256 } from '../../server/test/backup/archives';
import { fileForm } from '../../server/test/files/upload';
import { cleanUp } from '../../server/test/support/cleanUp';
import { freshStorage, scratchDir } from '../../server/test/support/storage';
import { dump, type Dump } from './tables';

const common = { SECRET_KEY: 'one key for all of these servers, 32+', RATE_LIMITS: 'off' };
const program = join(root, 'dist/server/main.mjs');
const queries = ['the', 'load', 'has:file', 'from:maya', 'loa', '"load 0"'];

/** A server that is stopped, so that a restore can fill its storage. */
async function standBy(settings: Record<string, string>) {
  const server = await ServerProcess.launch({ settings: { ...common, ...settings } });
  cleanUp(() => server.dispose());
  await server.stop();
  return server;
}

async function signIn(server: ServerProcess, email: string) {
  const { accessToken } = await server.cli('token', email);
  return apiClient(server.loopbackUrl, () => accessToken);
}

async function answersOf(server: ServerProcess, email: string) {
  const call = await signIn(server, email);
  return {
    found: await Promise.all(queries.map((q) => call(routes.search, { query: { q, limit: 200 } }))),
    contacts: await call(routes.listContacts, { query: { q: 'l' } }),
    conversations: await call(routes.listConversations, { query: {} }),
  };
}

/** Backs up while four senders post, one of them with uploads. Gives what was acknowledged before it began. */
async function backUpUnderLoad(server: ServerProcess, email: string, id: string) {
  const call = await signIn(server, email);
  const acknowledged: string[] = [];
  const uploaded = new Map<string, string>();
  let isOver = false;
  const senders = [true, false, false, false].map(async (uploads) => {
    while (!isOver) {
      const bytes = randomBytes(50_000);
      const file = uploads ? await call(routes.uploadAttachment, { body: fileForm('load.bin', bytes) }) : undefined;
      if (file) uploaded.set(file.id, sha256(bytes));
      const body = { body: `load ${acknowledged.length}`, attachmentIds: file ? [file.id] : [] };
      acknowledged.push((await call(routes.postMessage, { params: { id }, body })).id);
    }
  });
  await expect.poll(() => acknowledged.length > 200 && uploaded.size > 5, { timeout: 60_000 }).toBe(true);
  const [owed, path] = [[...acknowledged], join(scratchDir(), 'loaded.tar')];
  const summary = await server.cli('backup', path).finally(() => (isOver = true));
  await Promise.all(senders);
  expect(summary).toMatchObject({ lostFiles: [], deletedFiles: [] });
  expect(acknowledged.length).toBeGreaterThan(owed.length);
  return { path, owed, uploaded };
}

async function storedChecksums({ settings }: ServerProcess, keys: string[]) {
  const store = await openFiles(readConfig(settings));
  const checksums: Record<string, string> = {};
  for (const key of keys) checksums[key] = sha256(await buffer(await store.read(key)));
  return checksums;
}

/** The copy is one moment of the source, no earlier than the backup's start, with no half of any write in it. */
async function expectOneMoment(
  source: ServerProcess,
  copy: ServerProcess,
  { owed, uploaded }: Awaited<ReturnType<typeof backUpUnderLoad>>,
) {
  const [{ messages: all }, { messages, conversations, attachments, holds }] = [
    await dump(source.settings),
    await dump(copy.settings),
  ];
  const heads = new Map(conversations.map(({ id, lastSeq }) => [id, Number(lastSeq)]));
  expect(messages).toEqual(all.filter(({ conversationId, seq }) => Number(seq) <= heads.get(conversationId)!));
  const ids = new Set(messages.map(({ id }) => id));
  expect(owed.filter((id) => !ids.has(id))).toEqual([]);
  const loadFiles = attachments.flatMap(({ id }) => (uploaded.has(String(id)) ? String(id) : []));
  expect(await storedChecksums(copy, loadFiles)).toEqual(
    Object.fromEntries(loadFiles.map((id) => [id, uploaded.get(id)])),
  );
  const sent = loadFiles.filter((id) => messages.some(({ extras }) => String(extras).includes(id)));
  expect(sent.length).toBeGreaterThan(0);
  expect(holds.filter(({ attachmentId }) => loadFiles.includes(String(attachmentId)))).toHaveLength(sent.length);
}

/** All but what a restore is meant to change, which the server's own tests go through. */
function lasting({ devices, auditEntries, serverFacts, jobs, links, signInCodes, signInTickets, ...rest }: Dump) {
  return {
    ...rest,
    devices: devices.map(({ endedAs, ...device }) => device).sort((a, b) => String(a.id).localeCompare(String(b.id))),
    auditEntries: auditEntries.filter(({ action }) => action !== 'backup.restored'),
    serverFacts: serverFacts.filter(({ name }) => name !== 'epoch'),
    jobs: jobs.filter(({ kind }) => /^(scheduled-send|reminder|file-sweep|meeting-deadline)$/.test(String(kind))),
  };
}

test('a busy company goes to PostgreSQL and S3 and back, whole', { timeout: 600_000 }, async () => {
  const s3 = await startS3();
  cleanUp(() => s3.stop());
  const { server: first, people, conversations } = await launchDemo({ settings: common });
  cleanUp(() => first.dispose());
  const [{ email }, room] = [people.maya, conversations.larkspur];
  const second = await standBy({ ...(await freshStorage()), ...s3.settings });
  const third = await standBy({});

  const loaded = await backUpUnderLoad(first, email, room);
  await second.cli('restore', loaded.path);
  await expectOneMoment(first, second, loaded);

  const answers = await answersOf(first, email);
  expect(queries.filter((_, at) => answers.found[at].items.length === 0)).toEqual([]);
  expect(answers.contacts.items).not.toEqual([]);
  await first.stop();
  const tables = lasting(await dump(first.settings));
  const files = checksumsIn(join(first.settings.DATA_DIR!, 'files'));
  const byKey = Object.fromEntries(Object.entries(files).map(([path, sum]) => [path.split('/')[1], sum]));
  const [there, back] = ['there.tar', 'back.tar'].map((name) => join(scratchDir(), name));
  await first.cli('backup', there);
  expect(await second.cli('restore', there, '--replace')).toMatchObject({ sameKey: true, reconnect: [] });
  expect(lasting(await dump(second.settings))).toEqual(tables);
  expect(await storedChecksums(second, Object.keys(byKey))).toEqual(byKey);

  await second.cli('backup', back);
  await third.cli('restore', back);
  expect(lasting(await dump(third.settings))).toEqual(tables);
  expect(checksumsIn(join(third.settings.DATA_DIR!, 'files'))).toEqual(files);
  for (const server of [second, third]) {
    await server.start();
    expect(await answersOf(server, email)).toEqual(answers);
    await expect(server.cli('restore', there, '--replace')).rejects.toThrow('is in use');
  }

  await third.stop();
  const loadedAgain = await backUpUnderLoad(second, email, room);
  await third.cli('restore', loadedAgain.path, '--replace');
  await expectOneMoment(second, third, loadedAgain);
});

test('a backup that is stopped leaves nothing, and the earlier one as it was', async () => {
  const server = await standBy({});
  const folder = scratchDir();
  const path = join(folder, 'chat.tar');
  await server.cli('backup', path);
  const before = checksumsIn(folder);
  // A named pipe among the raw recordings holds a backup for as long as is needed.
  await run('mkfifo', [join(server.settings.DATA_DIR!, 'recordings', 'pipe')]);
  const child = spawn(process.execPath, [program, 'backup', path, '--replace'], { env: server.settings });
  cleanUp(() => child.kill('SIGKILL'));
  await expect.poll(() => Object.keys(checksumsIn(folder)), { timeout: 30_000 }).toHaveLength(2);
  child.kill('SIGINT');
  expect(await once(child, 'exit')).toEqual([null, 'SIGINT']);
  expect([readdirSync(folder), checksumsIn(folder)]).toEqual([['chat.tar'], before]);
});
