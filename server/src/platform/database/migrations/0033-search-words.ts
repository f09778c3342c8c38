import type { Engine, Sql } from '../schema';
import { runStatements } from './run';

/** A view of the words in SQLite's index, which stores nothing of its own. */
export async function createSearchWords(sql: Sql, engine: Engine): Promise<void> {
  if (engine !== 'sqlite') return;
  await runStatements(sql, `create virtual table "searchWords" using fts5vocab ('searchTerms', 'instance');`);
}
