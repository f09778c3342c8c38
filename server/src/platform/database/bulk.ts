import { CompiledQuery, type Expression, type Insertable, type SqlBool, sql as fragment } from 'kysely';
import type { Handle, Transaction } from './database';
import type { Tables } from './schema';

/** Well under both databases' limits on parameters, for any of our tables. */
const rowsPerStatement = 500;

/** Inserts many rows of one shape. It writes the SQL itself, since building it per value costs a third of a send. */
export async function insertRows<Table extends keyof Tables>(
  { sql, engine }: Transaction,
  table: Table,
  rows: Insertable<Tables[Table]>[],
  suffix = '',
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const head = `insert into "${table}" ("${columns.join('","')}") values `;
  for (let start = 0; start < rows.length; start += rowsPerStatement) {
    const values: unknown[] = [];
    const tuples = rows.slice(start, start + rowsPerStatement).map((row) => {
      const marks = columns.map((column) => {
        const position = values.push((row as Record<string, unknown>)[column]);
        return engine === 'sqlite' ? '?' : `$${position}`;
      });
      return `(${marks.join()})`;
    });
    await sql.executeQuery(CompiledQuery.raw(`${head}${tuples.join()} ${suffix}`, values));
  }
}

/** `column in (…)` with one parameter, so that a list of any length shares one prepared statement. */
export function among({ engine }: Handle, column: string, values: readonly string[]): Expression<SqlBool> {
  return engine === 'sqlite'
    ? fragment<SqlBool>`${fragment.ref(column)} in (select value from json_each(${JSON.stringify(values)}))`
    : fragment<SqlBool>`${fragment.ref(column)} = any(${values})`;
}
