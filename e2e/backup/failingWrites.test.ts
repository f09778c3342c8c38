import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { root } from '../../scripts/commands';
import { backupOf, checksumsIn } from '../../server/test/backup/archives';
import { upload } from '../../server/test/files/upload';
import { bodies, openOffice, post } from '../../server/test/messaging/office';
import { scratchDir } from '../../server/test/support/storage';

/** Runs a command whose writes the system refuses once a file reaches a size. Gives its one line of failure. */
async function failureWithin(kilobytes: number, env: Record<string, string>, ...args: string[]) {
  const command = [process.execPath, join(root, 'dist/server/main.mjs'), ...args, '--replace', '--quiet'];
  const child = spawn('/bin/sh', ['-c', `ulimit -f ${kilobytes * 2} && exec "$@"`, 'sh', ...command], { env });
  const [stdout, stderr, [code]] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'exit')]);
  expect({ code, stdout, stderr }).toEqual({ code: 1, stdout: '', stderr: expect.stringMatching(/^.+\n$/) });
  return stderr;
}

const engines = { SQLite: { DATABASE_URL: '' }, PostgreSQL: {} };

test.for(Object.entries(engines))(
  'on %s, failing writes get one line and harm nothing',
  { timeout: 300_000 },
  async ([, given]) => {
    const { server, ana, room } = await openOffice({ settings: given });
    const { settings } = server;
    const files = [
      await upload(ana, 'a.bin', randomBytes(900_000)),
      await upload(ana, 'b.bin', randomBytes(12_000_000)),
    ];
    await post(ana, room, 'before', { attachmentIds: files.map(({ id }) => id) });
    const { path } = await backupOf(server);
    await post(ana, room, 'after');
    await server.stop();
    const everything = () => [checksumsIn(settings.DATA_DIR), checksumsIn(dirname(path)), readdirSync(dirname(path))];
    const before = everything();

    // Among the small entries, while the large file is set aside, and while it goes into the archive.
    for (const kilobytes of [100, 4000, 12_000])
      expect(await failureWithin(kilobytes, settings, 'backup', path)).toMatch(/no (backup|archive) was made/i);
    for (const kilobytes of [100, 4000])
      expect(await failureWithin(kilobytes, settings, 'restore', path)).toMatch(/^Nothing was restored: /);
    expect(everything()).toEqual(before);
    await server.restart();
    expect(await bodies(ana, room)).toEqual(['before', 'after']);

    const DATA_DIR = scratchDir();
    expect(await failureWithin(0, { DATA_DIR }, 'restore', path)).toMatch(/^Nothing was restored: /);
    expect(checksumsIn(DATA_DIR)).toEqual({});
  },
);
