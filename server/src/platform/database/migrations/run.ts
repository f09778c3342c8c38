import { sql as fragment } from 'kysely';
import type { Sql } from '../schema';

/** Runs statements that are written once in the SQL that both databases share. */
export async function runStatements(sql: Sql, script: string): Promise<void> {
  for (const statement of script.split(';')) if (statement.trim()) await fragment.raw(statement).execute(sql);
}
