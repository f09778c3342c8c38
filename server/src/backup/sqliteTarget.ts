import { existsSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import BetterSqlite from 'better-sqlite3';
import { sql as fragment, Kysely } from 'kysely';
import type { Tables } from '../platform/database/schema';
import { sqliteDialect, sqliteFileName } from '../platform/database/sqlite';
import type { Log } from '../platform/log';
import { inOneTransaction } from './oneTransaction';
import { isBookkeeping, type Occupant, type Target } from './target';

/** A log that stayed behind would be played into the new database. */
const allNames = [sqliteFileName, `${sqliteFileName}-wal`, `${sqliteFileName}-shm`];

const isBusy = (error: unknown): boolean => Boolean((error as NodeJS.ErrnoException).code?.startsWith('SQLITE_BUSY'));

function occupantOf(path: string): Occupant {
  if (!existsSync(path)) return 'nothing';
  const file = new BetterSqlite(path, { timeout: 200 });
  try {
    // Every open connection holds a shared lock, which ends with its process.
    file.pragma('locking_mode = EXCLUSIVE');
    file.exec('begin exclusive');
    const tables = file.prepare<[], string>("select name from pragma_table_list where type = 'table'").pluck().all();
    const hasRows = (table: string): boolean => Boolean(file.prepare(`select 1 from "${table}"`).get());
    return tables.some((table) => !table.startsWith('sqlite_') && !isBookkeeping(table) && hasRows(table))
      ? 'data'
      : 'nothing';
  } catch (error) {
    // What is too damaged to read may still be worth keeping.
    return isBusy(error) ? 'server' : 'data';
  } finally {
    file.close();
  }
}

/** A new file is built aside, and renamed into place. */
export function sqliteTarget(dataDir: string, log: Log): Target {
  const path = join(dataDir, sqliteFileName);
  return {
    name: `The data folder ${dataDir}`,
    occupant: async () => occupantOf(path),
    alone: (work, inUse) =>
      inOneTransaction(
        { sql: new Kysely<Tables>({ dialect: sqliteDialect(path) }), engine: 'sqlite' },
        log,
        async (database) => {
          await fragment`pragma locking_mode = EXCLUSIVE`.execute(database.sql);
          // The first write takes the lock.
          await fragment`update "serverFacts" set value = value`.execute(database.sql).catch((error: unknown) => {
            throw isBusy(error) ? inUse : error;
          });
          return work(database);
        },
      ),
    async rebuild(plan) {
      const built = join(plan.folder, sqliteFileName);
      const sql = new Kysely<Tables>({ dialect: sqliteDialect(built) });
      // A write-ahead log would take every page first, and so double the disk and the time.
      await fragment`pragma journal_mode = DELETE`.execute(sql);
      const result = await inOneTransaction({ sql, engine: 'sqlite' }, log, (database) => plan.work(database));
      plan.check(occupantOf(path));
      if (plan.keepAs) plan.moves.setAside(allNames, plan.keepAs);
      for (const name of allNames) rmSync(join(dataDir, name), { force: true });
      plan.placeFiles();
      plan.moves.bringIn(plan.folder, sqliteFileName);
      return result;
    },
  };
}
