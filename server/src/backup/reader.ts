import { join } from 'node:path';
import type { Config } from '../platform/config';
import { openReadOnly, type ReadOnly } from '../platform/database/readOnly';
import type { Engine } from '../platform/database/schema';
import { sqliteFileName } from '../platform/database/sqlite';
import { historyQuery, historyTable } from '../platform/database/upgrade';
import { failure } from './failure';
import { quoted } from './layout';

export const unusedDatabase = 'No server has used this database: check DATA_DIR and DATABASE_URL.';

/** Reads whole tables, and holds up nobody's writing. */
export class Reader {
  constructor(
    private readonly connection: ReadOnly,
    readonly engine: Engine,
  ) {}

  /** Until `end`, every answer shows the same moment. Gives the migrations applied, or none for an unused database. */
  async begin(): Promise<string[]> {
    const { connection, engine } = this;
    await connection.ask(engine === 'sqlite' ? 'begin' : 'begin isolation level repeatable read read only');
    return (await connection.ask(historyTable[engine])).length > 0 ? connection.ask(historyQuery) : [];
  }

  async end(): Promise<void> {
    await this.connection.ask('commit');
  }

  async count(table: string, where?: [column: string, value: string]): Promise<number> {
    const condition = where ? `where "${where[0]}" = ${this.engine === 'sqlite' ? '?' : '$1'}` : '';
    const [count] = await this.connection.ask(`select count(*) from "${table}" ${condition}`, where?.slice(1));
    return Number(count);
  }

  /** A table's rows, each as a JSON object. */
  lines(table: string, columns: string[]): Iterable<string> | AsyncIterable<string> {
    return this.connection.stream(
      this.engine === 'sqlite'
        ? `select json_object(${columns.map((name) => `'${name}',"${name}"`).join()}) from "${table}"`
        : `select row_to_json(chosen)::text from (select ${quoted(columns)} from "${table}") as chosen`,
    );
  }

  close(): Promise<void> {
    return this.connection.close();
  }
}

export async function openReader(config: Config): Promise<Reader> {
  const connection = await openReadOnly(config, { waitMs: 10_000 }).catch((cause: unknown) => {
    throw failure('The database could not be opened', cause);
  });
  if (connection) return new Reader(connection, config.databaseUrl ? 'postgres' : 'sqlite');
  throw new Error(`There is no database at ${join(config.dataDir, sqliteFileName)}: check DATA_DIR and DATABASE_URL.`);
}
