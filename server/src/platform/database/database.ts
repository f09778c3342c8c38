import { join } from 'node:path';
import { Kysely } from 'kysely';
import type { Config } from '../config';
import type { Log } from '../log';
import { isDeadlock } from './faults';
import { postgresDialect } from './postgres';
import type { Engine, Sql, Tables } from './schema';
import { sqliteDialect, sqliteFileName } from './sqlite';
import { upgrade } from './upgrade';

/** A database handle, inside a transaction or not. */
export interface Handle {
  sql: Sql;
  engine: Engine;
}

type Effect = () => unknown;

const deadlockRetries = 3;

export interface Transaction extends Handle {
  /** Runs once the transaction is durable, and never if it rolls back. Broadcasts belong here. */
  afterCommit(effect: Effect): void;
  /** Takes back what could not wait for the commit, such as a count against a rate limit. */
  afterRollback(effect: Effect): void;
}

/** SQLite has one connection, so code inside `write` or `snapshot` must use the handle that it is given. */
export class Database implements Handle {
  constructor(
    readonly sql: Sql,
    readonly engine: Engine,
    private readonly log: Log,
  ) {}

  /**
   * `work` runs again if PostgreSQL rolls it back to end a deadlock. So it changes nothing outside the database, not
   * even a variable of its caller's, except through `afterCommit` or with an `afterRollback`.
   */
  async write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const [result, effects] = await this.commit(work, deadlockRetries);
    await this.runAfter('commit', effects);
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

  private async commit<Result>(
    work: (tx: Transaction) => Promise<Result>,
    retries: number,
  ): Promise<[Result, Effect[]]> {
    const [effects, undoing]: [Effect[], Effect[]] = [[], []];
    const hooks = {
      afterCommit: (effect: Effect): void => void effects.push(effect),
      afterRollback: (effect: Effect): void => void undoing.push(effect),
    };
    try {
      return [await this.sql.transaction().execute((sql) => work({ sql, engine: this.engine, ...hooks })), effects];
    } catch (err) {
      await this.runAfter('rollback', undoing);
      if (retries === 0 || !isDeadlock(err)) throw err;
      this.log.warn({ err }, 'a write met a deadlock, and runs again');
      return this.commit(work, retries - 1);
    }
  }

  /** Effects start in order, with no pause between them. The transaction is over, so a failed one cannot change it. */
  private async runAfter(end: 'commit' | 'rollback', effects: Effect[]): Promise<void> {
    const outcomes = await Promise.allSettled(effects.map(async (effect) => effect()));
    for (const outcome of outcomes) {
      if (outcome.status === 'rejected') this.log.error({ err: outcome.reason }, `a step after a ${end} failed`);
    }
  }
}

export async function openDatabase({ databaseUrl, dataDir }: Config, log: Log): Promise<Database> {
  const engine = databaseUrl ? 'postgres' : 'sqlite';
  const path = join(dataDir, sqliteFileName);
  const sql = new Kysely<Tables>({ dialect: databaseUrl ? postgresDialect(databaseUrl, log) : sqliteDialect(path) });
  try {
    await upgrade(sql, engine, databaseUrl ? undefined : path);
  } catch (error) {
    await sql.destroy();
    throw error;
  }
  return new Database(sql, engine, log);
}

/** Locks the rows that a query reads, until the commit. On SQLite, the transaction already holds the only write lock. */
export function locking<Query extends { forNoKeyUpdate(): Query }>({ engine }: Transaction, query: Query): Query {
  return engine === 'postgres' ? query.forNoKeyUpdate() : query;
}
