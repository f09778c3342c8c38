import { sql as fragment, type Migration, Migrator } from 'kysely';
import { migrationsFor } from './migrations';
import { keepSafetyCopy } from './safetyCopy';
import type { Engine, Sql } from './schema';

export const newerDatabase =
  'A newer release has used this database: install that release, or restore an earlier backup.';

/** Gives a row once a server has used the database. */
export const historyTable: Record<Engine, string> = {
  sqlite: "select 1 from sqlite_schema where name = 'kysely_migration'",
  postgres: "select 1 where to_regclass('kysely_migration') is not null",
};

export const historyQuery = 'select name from kysely_migration order by name';

/** In order. It only reads. */
async function appliedMigrations(sql: Sql, engine: Engine): Promise<string[]> {
  if ((await fragment.raw(historyTable[engine]).execute(sql)).rows.length === 0) return [];
  const { rows } = await fragment.raw<{ name: string }>(historyQuery).execute(sql);
  return rows.map(({ name }) => name);
}

/**
 * The copy is made inside the migrations' one transaction, before its first change. Of several processes that
 * start together, only the one with the write lock makes it, and nothing can be written in between.
 */
function copyingFirst(migrations: Record<string, Migration>, path: string): Record<string, Migration> {
  let copying: Promise<void> | undefined;
  const copy = async (sql: Sql): Promise<void> => {
    const last = (await appliedMigrations(sql, 'sqlite')).at(-1);
    if (last) console.error(`Upgrading the database. A copy of it as it was: ${await keepSafetyCopy(path, last)}`);
  };
  const steps = Object.entries(migrations).map(([name, step]): [string, Migration] => [
    name,
    { up: (sql: Sql) => (copying ??= copy(sql)).then(() => step.up(sql)) },
  ]);
  return Object.fromEntries(steps);
}

function unopened(cause: unknown): never {
  throw new Error(`The database could not be opened: ${(cause as Error).message}`, { cause });
}

/** Runs the migrations that a database lacks, all or none. One from a newer release is refused, and left alone. */
export async function upgrade(sql: Sql, engine: Engine, sqlitePath?: string): Promise<void> {
  const known = migrationsFor(engine);
  const applied = await appliedMigrations(sql, engine).catch(unopened);
  if (applied.some((name) => !(name in known))) throw new Error(newerDatabase);
  if (applied.length === Object.keys(known).length) return;

  const provider = { getMigrations: async () => (sqlitePath ? copyingFirst(known, sqlitePath) : known) };
  const { error } = await new Migrator({ db: sql, provider }).migrateToLatest();
  if (!error) return;
  if ((error as NodeJS.ErrnoException).code !== 'SQLITE_BUSY') unopened(error);
  // Upgrading a large database takes longer than SQLite waits for its lock.
  console.error('Waiting for another process to finish with the database…');
  await upgrade(sql, engine, sqlitePath);
}
