import type { Engine, Sql } from '../schema';
import { runStatements } from './run';

/** The search feature merges SQLite's index itself, in smaller steps. */
export async function stopAutomaticMerges(sql: Sql, engine: Engine): Promise<void> {
  if (engine !== 'sqlite') return;
  await runStatements(
    sql,
    `
    insert into "searchTerms" ("searchTerms", rank) values ('automerge', 0);
    insert into "searchTerms" ("searchTerms", rank) values ('usermerge', 8);
    `,
  );
}
