import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { cleanUp } from './cleanUp';

export function scratchDir() {
  const path = mkdtempSync(join(tmpdir(), 'bpc-test-'));
  cleanUp(() => rmSync(path, { recursive: true, force: true }));
  return path;
}

async function administer(connectionString: string, statement: string) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for empty storage: a PostgreSQL database when `TEST_POSTGRES_URL` is set, and otherwise SQLite. */
export async function freshStorage(): Promise<Record<string, string>> {
  // With no reserve, a nearly full machine still runs the tests.
  const folder = { DATA_DIR: scratchDir(), DISK_RESERVE_MB: '0' };
  const postgresUrl = process.env.TEST_POSTGRES_URL;
  if (!postgresUrl) return folder;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(postgresUrl, `create database ${name}`);
  cleanUp(() => administer(postgresUrl, `drop database ${name} with (force)`));
  return { ...folder, DATABASE_URL: Object.assign(new URL(postgresUrl), { pathname: name }).href };
}
