import { CompiledQuery, sql as fragment } from 'kysely';
import type { Database, Handle } from './database';

export interface Query<Row> {
  compile(): CompiledQuery;
  stream(): AsyncIterable<Row>;
}

/** A snapshot for a command that reads more than memory holds. From then on, its connection sorts on disk. */
export async function longSnapshot<Result>(database: Database, read: (db: Handle) => Promise<Result>): Promise<Result> {
  if (database.engine === 'sqlite') {
    await fragment`pragma temp_store = FILE`.execute(database.sql);
    await fragment`pragma cache_size = -16384`.execute(database.sql);
  }
  return database.snapshot(read);
}

/** A PostgreSQL query's rows, a page at a time. Every `run` must be in one transaction. */
export async function* throughCursor<Row>(
  run: (text: string, parameters?: readonly unknown[]) => Promise<Row[]>,
  query: string,
  parameters?: readonly unknown[],
): AsyncGenerator<Row> {
  await run(`declare streamed no scroll cursor for ${query}`, parameters);
  for (let page; (page = await run('fetch 1000 from streamed')).length > 0;) yield* page;
  await run('close streamed');
}

/** A query's rows, a few at a time. Inside a snapshot, and for one query at a time. */
export async function* streamRows<Row>({ sql, engine }: Handle, query: Query<Row>): AsyncGenerator<Row> {
  if (engine === 'sqlite') return void (yield* query.stream());
  const run = async (text: string, parameters: readonly unknown[] = []): Promise<Row[]> =>
    (await sql.executeQuery<Row>(CompiledQuery.raw(text, [...parameters]))).rows;
  const compiled = query.compile();
  yield* throughCursor(run, compiled.sql, compiled.parameters);
}
