import { sql as fragment, Kysely } from 'kysely';
import { migrationsFor } from '../platform/database/migrations';
import type { Tables } from '../platform/database/schema';
import { sqliteDialect } from '../platform/database/sqlite';

/** Tables and their columns. Each comes after those that it refers to. */
export type Layout = Map<string, string[]>;

/** The search indexes differ between the databases, so a restore builds them anew. */
const rebuilt = ['searchEntries', 'contacts.n'];

export const quoted = (names: string[]): string => names.map((name) => `"${name}"`).join();

export const knowsMigrations = (names: string[]): boolean => names.every((name) => name in migrationsFor('sqlite'));

/** What some migrations make, found by running them in memory, so that no table can be forgotten. */
export async function layoutAfter(migrations: string[]): Promise<Layout> {
  const sql = new Kysely<Tables>({ dialect: sqliteDialect(':memory:') });
  const names = async (query: string): Promise<string[]> =>
    (await fragment.raw<{ name: string }>(query).execute(sql)).rows.map(({ name }) => name);
  const layout: Layout = new Map();
  const seen = new Set(rebuilt);
  async function visit(table: string): Promise<void> {
    if (seen.has(table)) return;
    seen.add(table);
    for (const parent of await names(`select "table" as name from pragma_foreign_key_list('${table}')`))
      await visit(parent);
    const columns = await names(`select name from pragma_table_info('${table}')`);
    layout.set(
      table,
      columns.filter((column) => !rebuilt.includes(`${table}.${column}`)),
    );
  }
  try {
    for (const [name, step] of Object.entries(migrationsFor('sqlite')))
      if (migrations.includes(name)) await step.up(sql);
    const tables = "select name from pragma_table_list where type = 'table' and name not glob 'sqlite_*' order by 1";
    for (const table of await names(tables)) await visit(table);
    return layout;
  } finally {
    await sql.destroy();
  }
}
