import { join } from 'node:path';
import { Kysely, Migrator } from 'kysely';
import { migrationsFor } from '../../src/platform/database/migrations';
import { postgresDialect } from '../../src/platform/database/postgres';
import type { Tables } from '../../src/platform/database/schema';
import { sqliteDialect } from '../../src/platform/database/sqlite';
import { createLog } from '../../src/platform/log';
import { cleanUp } from '../support/cleanUp';

/** A database as the release with this last migration left it, and a connection that stays open. */
export async function earlierDatabase({ DATA_DIR, DATABASE_URL }: Record<string, string | undefined>, last: string) {
  const dialect = DATABASE_URL
    ? postgresDialect(DATABASE_URL, createLog('silent'))
    : sqliteDialect(join(DATA_DIR!, 'chat.sqlite'));
  const sql = new Kysely<Tables>({ dialect });
  cleanUp(() => sql.destroy());
  const provider = { getMigrations: async () => migrationsFor(DATABASE_URL ? 'postgres' : 'sqlite') };
  const { error } = await new Migrator({ db: sql, provider }).migrateTo(last);
  if (error) throw error as Error;
  await sql.insertInto('serverFacts').values({ name: 'marker', value: 'kept' }).execute();
  return sql;
}
