import { sql as fragment } from 'kysely';
import { createFeatures, type Features } from '../features';
import type { Clock } from '../platform/clock';
import type { Config } from '../platform/config';
import { Database, type Handle, type Transaction } from '../platform/database/database';
import { createLog, type Log } from '../platform/log';
import { platformOn } from '../platform/platform';

/** Lets the features' code join a transaction that is open already. No app is listening, so nothing is broadcast. */
class Enclosed extends Database {
  override write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    return work({ sql: this.sql, engine: this.engine, afterCommit: () => {}, afterRollback: () => {} });
  }

  override snapshot<Result>(read: (db: Handle) => Promise<Result>): Promise<Result> {
    return read(this);
  }

  override async close(): Promise<void> {}
}

/** Commits all that `work` does, migrations too, or none of it. Either way, the database is closed afterwards. */
export async function inOneTransaction<Result>(
  { sql, engine }: Handle,
  log: Log,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  // Kysely's migrator will not run inside one of Kysely's own transactions.
  const outcome = sql.connection().execute(async (connection) => {
    await fragment`begin`.execute(connection);
    const result = await work(new Enclosed(connection, engine, log));
    await fragment`commit`.execute(connection);
    return result;
  });
  return outcome.finally(() => sql.destroy());
}

/** Lends `work` the features, on the database that `inOneTransaction` gave. */
export async function withEnclosedFeatures<Result>(
  database: Database,
  config: Config,
  clock: Clock,
  work: (tx: Transaction, features: Features) => Promise<Result>,
): Promise<Result> {
  const log = createLog(config.logLevel);
  const platform = await platformOn(database, { ...config, redisUrl: undefined }, clock, log, () => {});
  return database.write((tx) => work(tx, createFeatures(platform))).finally(() => platform.close());
}
