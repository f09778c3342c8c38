import { join } from 'node:path';
import BetterSqlite from 'better-sqlite3';
import pg from 'pg';

type Row = Record<string, string | number | null>;
export type Dump = Record<string, Row[]>;

async function readSqlite(dataDir: string) {
  const file = new BetterSqlite(join(dataDir, 'chat.sqlite'), { readonly: true });
  const names = file.prepare<[], string>("select name from pragma_table_list where type = 'table'").pluck().all();
  const tables = names.map((name) => [name, file.prepare<[], Row>(`select * from "${name}"`).all()] as const);
  file.close();
  return tables;
}

async function readPostgres(connectionString: string) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  const { rows: names } = await client.query("select tablename as name from pg_tables where schemaname = 'public'");
  const tables: (readonly [string, Row[]])[] = [];
  for (const { name } of names) tables.push([name, (await client.query(`select * from "${name}"`)).rows]);
  await client.end();
  return tables;
}

/** Every row that both databases should agree on, in one order, read with none of the backup's own code. */
export async function dump({ DATA_DIR, DATABASE_URL }: Record<string, string | undefined>): Promise<Dump> {
  const tables = await (DATABASE_URL ? readPostgres(DATABASE_URL) : readSqlite(DATA_DIR!));
  const textOf = (table: string, row: Row) =>
    JSON.stringify(
      row,
      Object.keys(row)
        .filter((column) => `${table}.${column}` !== 'contacts.n')
        .sort(),
    );
  return Object.fromEntries(
    tables
      .filter(([name]) => !/^(sqlite_|kysely_|searchEntries$)/.test(name))
      .map(([name, rows]) => [
        name,
        rows
          .map((row) => textOf(name, row))
          .sort()
          .map((text) => JSON.parse(text) as Row),
      ]),
  );
}
