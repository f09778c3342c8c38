import { existsSync } from 'node:fs';
import { join } from 'node:path';
import BetterSqlite from 'better-sqlite3';
import pg from 'pg';
import type { Config } from '../config';
import { sqliteFileName } from './sqlite';
import { throughCursor } from './streaming';

/** A connection that only reads. `openDatabase` would also create the database, and migrate it. */
export interface ReadOnly {
  /** The first column of a query's rows. */
  ask(query: string, values?: string[]): Promise<string[]>;
  /** The same, a few at a time. Inside a transaction, and for one query at a time. */
  stream(query: string): Iterable<string> | AsyncIterable<string>;
  close(): Promise<void>;
}

interface Patience {
  /** For a connection or a lock. */
  waitMs: number;
  /** For PostgreSQL's answer to a query. Without it, there is no limit. */
  answerMs?: number;
}

function onSqlite(path: string, { waitMs }: Patience): ReadOnly {
  // Read-only, SQLite would leave a log behind where there was none. Otherwise, it would fold in one that is there.
  const file = new BetterSqlite(path, { readonly: existsSync(`${path}-wal`), timeout: waitMs });
  file.pragma('query_only = ON');
  return {
    async ask(query, values = []) {
      const statement = file.prepare<string[], string>(query);
      if (statement.reader) return statement.pluck().all(...values);
      statement.run();
      return [];
    },
    stream: (query) => file.prepare<[], string>(query).pluck().iterate(),
    close: async () => void file.close(),
  };
}

async function onPostgres(connectionString: string, { waitMs, answerMs }: Patience): Promise<ReadOnly> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: waitMs, query_timeout: answerMs });
  // The next query fails with a lost connection's error.
  const connecting = client.on('error', () => {}).connect();
  await connecting.catch((error: unknown) => {
    void client.end();
    throw error;
  });
  const ask = async (text: string, values: readonly unknown[] = []): Promise<string[]> =>
    (await client.query<[string]>({ text, values: [...values], rowMode: 'array' })).rows.map(([value]) => value);
  return { ask, stream: (query) => throughCursor(ask, query), close: () => client.end() };
}

/** Undefined where SQLite has no file yet. */
export async function openReadOnly(
  { databaseUrl, dataDir }: Config,
  patience: Patience,
): Promise<ReadOnly | undefined> {
  if (databaseUrl) return onPostgres(databaseUrl, patience);
  const path = join(dataDir, sqliteFileName);
  return existsSync(path) ? onSqlite(path, patience) : undefined;
}
