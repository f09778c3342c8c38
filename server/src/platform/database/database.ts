import { join } from 'node:path';
import { Kysely, Migrator } from 'kysely';
import type { Config } from '../config';
import type { Log } from '../log';
import { migrationsFor } from './migrations';
import { postgresDialect } from './postgres';
import type { Engine, Sql, Tables } from './schema';
import { sqliteDialect } from './sqlite';

/** A database handle, inside a transaction or not. */
export interface Handle {
  sql: Sql;
  engine: Engine;
}

export interface Transaction extends Handle {
  /** Runs once the transaction is durable, and never if it rolls back. Broadcasts belong here. */
  afterCommit(effect: () => unknown): void;
}

/** SQLite has one connection, so code inside `write` or `snapshot` must use the handle that it is given. */
export class Database implements Handle {
  constructor(
    readonly sql: Sql,
    readonly engine: Engine,
    private readonly log: Log,
  ) {}

  async write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const effects: (() => unknown)[] = [];
    const afterCommit = (effect: () => unknown): void => void effects.push(effect);
    const result = await this.sql.transaction().execute((sql) => work({ sql, engine: this.engine, afterCommit }));
    // Effects start in order, with no pause between them. The work is stored, so a failed one cannot fail it.
    const outcomes = await Promise.allSettled(effects.map(async (effect) => effect()));
    for (const outcome of outcomes) {
      if (outcome.status === 'rejected') this.log.error({ err: outcome.reason }, 'a step after a commit failed');
    }
    return result;
  }

  /** Several reads that see the same moment. */
  snapshot<Result>(read: (db: Handle) => Promise<Result>): Promise<Result> {
    return this.sql
      .transaction()
      .setAccessMode('read only')
      .setIsolationLevel('repeatable read')
      .execute((sql) => read({ sql, engine: this.engine }));
  }

  close(): Promise<void> {
    return this.sql.destroy();
  }
}

export async function openDatabase({ databaseUrl, dataDir }: Config, log: Log): Promise<Database> {
  const engine = databaseUrl ? 'postgres' : 'sqlite';
  const dialect = databaseUrl ? postgresDialect(databaseUrl, log) : sqliteDialect(join(dataDir, 'chat.sqlite'));
  const sql = new Kysely<Tables>({ dialect });
  const provider = { getMigrations: async () => migrationsFor(engine) };
  const { error } = await new Migrator({ db: sql, provider }).migrateToLatest();
  if (error) {
    await sql.destroy();
    throw new Error(`The database could not be opened: ${(error as Error).message}`, { cause: error });
  }
  return new Database(sql, engine, log);
}

/** Locks the rows that a query reads, until the commit. On SQLite, the transaction already holds the only write lock. */
export function locking<Query extends { forNoKeyUpdate(): Query }>({ engine }: Transaction, query: Query): Query {
  return engine === 'postgres' ? query.forNoKeyUpdate() : query;
}
