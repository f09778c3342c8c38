import { setTimeout } from 'node:timers/promises';
import { sql as fragment, Kysely } from 'kysely';
import { postgresDialect } from '../platform/database/postgres';
import type { Sql, Tables } from '../platform/database/schema';
import type { Log } from '../platform/log';
import { failure } from './failure';
import { quoted } from './layout';
import { inOneTransaction } from './oneTransaction';
import { isBookkeeping, type Occupant, type Target } from './target';

const run = async (sql: Sql, query: string): Promise<string[]> =>
  (await fragment.raw<{ name: string }>(query).execute(sql)).rows.map(({ name }) => name);

/** Those of any release, and none of an extension's. A database that no server has used has none. */
const tablesIn = (sql: Sql): Promise<string[]> =>
  run(
    sql,
    `select relname as name from pg_class
    where relkind = 'r' and relnamespace = to_regnamespace(quote_ident(current_schema()))
      and to_regclass('kysely_migration') is not null and relname not like 'kysely\\_%'
      and oid not in (select objid from pg_depend where deptype = 'e')`,
  );

/** A server asks for its jobs every second, so it is never without a connection. */
async function isInUse(sql: Sql): Promise<boolean> {
  const others = `select pid as name from pg_stat_activity where datname = current_database()
    and application_name = current_setting('application_name') and pid <> pg_backend_pid()`;
  // A connection that has just been closed stays listed for a moment.
  for (let look = 0; look < 10; look++) {
    await run(sql, 'select pg_stat_clear_snapshot()');
    if ((await run(sql, others)).length === 0) return false;
    await setTimeout(100);
  }
  return true;
}

async function occupantOf(sql: Sql): Promise<Occupant> {
  if (await isInUse(sql)) return 'server';
  for (const table of await tablesIn(sql)) {
    if (!isBookkeeping(table) && (await run(sql, `select 1 from "${table}" limit 1`)).length > 0) return 'data';
  }
  return 'nothing';
}

async function clear(sql: Sql, keepAs?: string): Promise<void> {
  const tables = await tablesIn(sql);
  if (tables.length === 0) return;
  if (keepAs) {
    await run(sql, `create schema ${keepAs}`);
    for (const table of tables) await run(sql, `alter table "${table}" set schema ${keepAs}`);
    // The migrator would take a moved list for its own.
    await run(sql, `create table ${keepAs}.kysely_migration as table kysely_migration`);
  } else await run(sql, `drop table ${quoted(tables)}`);
  await run(sql, 'delete from kysely_migration');
}

/** One transaction moves the old tables to a schema of their own, and makes the new ones. */
export function postgresTarget(url: string, log: Log): Target {
  const connect = (): Sql => new Kysely<Tables>({ dialect: postgresDialect(url, log) });
  return {
    name: `The PostgreSQL database ${new URL(url).pathname.slice(1)}`,
    async occupant() {
      const sql = connect();
      try {
        return await occupantOf(sql);
      } catch (cause) {
        throw failure('The database could not be opened', cause);
      } finally {
        await sql.destroy();
      }
    },
    alone: (work, inUse) =>
      inOneTransaction({ sql: connect(), engine: 'postgres' }, log, async (database) => {
        // A server that starts after this waits here to check its key.
        await run(database.sql, 'lock table "serverFacts"');
        if (await isInUse(database.sql)) throw inUse;
        return work(database);
      }),
    rebuild: (plan) =>
      inOneTransaction({ sql: connect(), engine: 'postgres' }, log, async (database) => {
        // A server that starts after this waits for the migrator's lock, and then finds the restored tables.
        plan.check(await occupantOf(database.sql));
        await clear(database.sql, plan.keepAs);
        const result = await plan.work(database);
        plan.placeFiles();
        return result;
      }),
  };
}
