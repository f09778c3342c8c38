import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import BetterSqlite from 'better-sqlite3';
import { sql as fragment } from 'kysely';
import { expect, test, vi } from 'vitest';
import { readConfig } from '../../src/platform/config';
import { openDatabase } from '../../src/platform/database/database';
import { migrationsFor } from '../../src/platform/database/migrations';
import type { Sql } from '../../src/platform/database/schema';
import { createLog } from '../../src/platform/log';
import { cleanUp } from '../support/cleanUp';
import { freshStorage, scratchDir } from '../support/storage';
import { earlierDatabase } from './earlierDatabase';

const names = Object.keys(migrationsFor('sqlite'));
const open = async (settings: Record<string, string>) =>
  (await openDatabase(readConfig(settings), createLog('silent'))).close();
const applied = async (sql: Sql) =>
  (await fragment<{ name: string }>`select name from kysely_migration order by 1`.execute(sql)).rows.map(
    ({ name }) => name,
  );

function printed() {
  const spy = vi.spyOn(console, 'error').mockImplementation(() => {});
  cleanUp(() => spy.mockRestore());
  return () => spy.mock.calls.flat();
}

async function earlierSqlite() {
  const settings = { DATA_DIR: scratchDir() };
  const sql = await earlierDatabase(settings, '0025-fax');
  return { settings, sql, folder: join(settings.DATA_DIR, 'before-upgrade'), lines: printed() };
}

test('an earlier database is brought up to date, with its rows', async () => {
  const settings = await freshStorage();
  const sql = await earlierDatabase(settings, '0025-fax');
  printed();
  await open(settings);
  expect(await applied(sql)).toEqual(names);
  expect(await sql.selectFrom('serverFacts').selectAll().execute()).toEqual([{ name: 'marker', value: 'kept' }]);
});

test('SQLite is copied first, with what is still in its log, for its owner alone', async () => {
  const { settings, folder, lines } = await earlierSqlite();
  await open(settings);
  await open(settings);
  const path = join(folder, 'chat-0025.sqlite');
  expect(lines()).toEqual([`Upgrading the database. A copy of it as it was: ${path}`]);
  expect(readdirSync(folder)).toEqual(['chat-0025.sqlite']);
  expect([folder, path].map((made) => statSync(made).mode & 0o777)).toEqual([0o700, 0o600]);
  const copy = new BetterSqlite(path);
  cleanUp(() => copy.close());
  expect(copy.pragma('integrity_check', { simple: true })).toBe('ok');
  expect(copy.prepare('select max(name) from kysely_migration').pluck().get()).toBe('0025-fax');
  expect(copy.prepare('select value from "serverFacts"').pluck().all()).toEqual(['kept']);
});

test('a new database needs no copy', async () => {
  const DATA_DIR = scratchDir();
  await open({ DATA_DIR });
  expect(readdirSync(DATA_DIR)).toEqual(['chat.sqlite']);
});

test('three copies stay, however often an upgrade fails, and a failed one changes nothing', async () => {
  const { settings, sql, folder } = await earlierSqlite();
  mkdirSync(join(folder, 'unfinished'), { recursive: true });
  for (const name of [
    'chat-0008.sqlite',
    'chat-0012.sqlite',
    'chat-0020.sqlite',
    'mine.txt',
    'unfinished/chat-0025.sqlite',
  ])
    writeFileSync(join(folder, name), 'Earlier');
  // The second of the pending migrations adds this column.
  await fragment`alter table "callLegs" add column extension text`.execute(sql);
  for (let attempt = 0; attempt < 3; attempt++) await expect(open(settings)).rejects.toThrow(/duplicate column/);
  expect(readdirSync(folder)).toEqual(['chat-0012.sqlite', 'chat-0020.sqlite', 'chat-0025.sqlite', 'mine.txt']);
  expect((await applied(sql)).at(-1)).toBe('0025-fax');
  await expect(sql.selectFrom('tasks').selectAll().execute()).rejects.toThrow(/no such table/);
});

test('with no copy there is no upgrade', async () => {
  const { settings, sql, folder } = await earlierSqlite();
  writeFileSync(folder, 'In the way');
  await expect(open(settings)).rejects.toThrow(`no copy could be made in ${folder}`);
  expect((await applied(sql)).at(-1)).toBe('0025-fax');
});

const refusal = /^A newer release has used this database: install that release, or restore an earlier backup\.$/;
const addLaterMigration = (sql: Sql) => fragment`insert into kysely_migration values ('9999-later', '')`.execute(sql);

test('a database from a newer release is refused, even if it lacks migrations of this one', async () => {
  const settings = await freshStorage();
  const sql = await earlierDatabase(settings, '0025-fax');
  await addLaterMigration(sql);
  const before = await applied(sql);
  await expect(open(settings)).rejects.toThrow(refusal);
  expect(await applied(sql)).toEqual(before);
});

test('a refused SQLite database keeps every byte', async () => {
  const { settings, sql } = await earlierSqlite();
  await addLaterMigration(sql);
  await sql.destroy();
  const contents = () =>
    readdirSync(settings.DATA_DIR).map((name) => [name, readFileSync(join(settings.DATA_DIR, name), 'latin1')]);
  const before = contents();
  await expect(open(settings)).rejects.toThrow(refusal);
  expect(contents()).toEqual(before);
});
