import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import BetterSqlite from 'better-sqlite3';
import { sql as fragment } from 'kysely';
import { expect, test } from 'vitest';
import { ServerProcess } from '../../scripts/serverProcess';
import { earlierDatabase } from '../../server/test/platform/earlierDatabase';
import { cleanUp } from '../../server/test/support/cleanUp';
import { scratchDir } from '../../server/test/support/storage';

const createOrg = ['org', 'create', '--name', 'Acme', '--plan', 'basic', '--country', 'US'];

test('a server and commands that start together upgrade once, and all refuse a newer database', async () => {
  const server = await ServerProcess.launch({ settings: { SECRET_KEY: 'a key for tests, and for nothing else' } });
  cleanUp(() => server.dispose());
  await server.stop();
  const DATA_DIR = (server.settings.DATA_DIR = scratchDir());
  const sql = await earlierDatabase({ DATA_DIR }, '0020-hours');

  await Promise.all([server.start(), server.cli(...createOrg), server.cli(...createOrg)]);
  expect(await sql.selectFrom('organisations').select('name').execute()).toHaveLength(2);
  expect(readdirSync(join(DATA_DIR, 'before-upgrade'))).toEqual(['chat-0020.sqlite']);
  const copy = new BetterSqlite(join(DATA_DIR, 'before-upgrade/chat-0020.sqlite'));
  cleanUp(() => copy.close());
  expect(copy.prepare('select max(name) from kysely_migration').pluck().get()).toBe('0020-hours');

  await server.stop();
  await fragment`insert into kysely_migration values ('9999-later', '')`.execute(sql);
  await expect(server.start()).rejects.toThrow('A newer release has used this database');
  await expect(server.cli(...createOrg)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^A newer release[^\n]+\n$/),
  });
});
