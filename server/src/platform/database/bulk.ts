import {
  CompiledQuery,
  type Expression,
  type Insertable,
  sql as fragment,
  type SqlBool,
  type Updateable,
} from 'kysely';
import { derive } from './builtOnce';
import type { Handle, Transaction } from './database';
import type { Tables } from './schema';

/** Well under both databases' limits on parameters, for any of our tables. */
const rowsPerStatement = 500;

const plainTuples = (count: number, width: number): string => `,(${'?,'.repeat(width - 1)}?)`.repeat(count).slice(1);

/** PostgreSQL numbers its parameters, and would take a number in a list of values for text. */
function typedTuples(parameters: unknown[], width: number): string {
  const marks = parameters.map((value, index) => {
    const before = index === 0 ? '' : index % width === 0 ? '),(' : ',';
    return `${before}$${index + 1}${typeof value === 'number' ? '::integer' : ''}`;
  });
  return `(${marks.join('')})`;
}

/** Writes the SQL for many rows of one shape itself, since building it value by value costs a third of a send. */
async function runWithRows(
  { sql, engine }: Transaction,
  rows: object[],
  statement: (columns: string[], values: string) => string,
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const quoted = columns.map((column) => `"${column}"`);
  for (let start = 0; start < rows.length; start += rowsPerStatement) {
    const chunk = rows.slice(start, start + rowsPerStatement) as Record<string, unknown>[];
    const parameters: unknown[] = [];
    for (const row of chunk) for (const column of columns) parameters.push(row[column]);
    const tuples =
      engine === 'sqlite' ? plainTuples(chunk.length, columns.length) : typedTuples(parameters, columns.length);
    await sql.executeQuery(CompiledQuery.raw(statement(quoted, `values ${tuples}`), parameters));
  }
}

export function insertRows<Table extends keyof Tables>(
  tx: Transaction,
  table: Table,
  rows: Insertable<Tables[Table]>[],
  onConflict = '',
): Promise<void> {
  return runWithRows(
    tx,
    rows,
    (columns, values) => `insert into "${table}" (${columns.join()}) ${values} ${onConflict}`,
  );
}

/** Sets the given columns of each row, found by its id. */
export function updateRows<Table extends keyof Tables>(
  tx: Transaction,
  table: Table,
  rows: (Updateable<Tables[Table]> & { id: string })[],
): Promise<void> {
  return runWithRows(tx, rows, (columns, values) => {
    const changes = columns.filter((column) => column !== '"id"').map((column) => `${column} = fresh.${column}`);
    return `with fresh (${columns.join()}) as (${values})
      update "${table}" set ${changes.join()} from fresh where "${table}".id = fresh.id`;
  });
}

/** `column in (…)` with one parameter, so that a list of any length shares one prepared statement. */
export function among({ engine }: Handle, column: string, values: readonly string[]): Expression<SqlBool> {
  return engine === 'sqlite'
    ? fragment<SqlBool>`${fragment.ref(column)} in (select value from json_each(${derive(values, JSON.stringify)}))`
    : fragment<SqlBool>`${fragment.ref(column)} = any(${values})`;
}

export type Pair = readonly [string, string];

/** The same for a key of two columns. */
export function amongPairs({ engine }: Handle, [first, second]: Pair, pairs: Pair[]): Expression<SqlBool> {
  const column = (at: 0 | 1): unknown => derive(pairs, (all) => all.map((pair) => pair[at]));
  const rows =
    engine === 'sqlite'
      ? // Without the casts, SQLite would use only the index's first column.
        fragment`select cast(value ->> 0 as text), cast(value ->> 1 as text) from json_each(${derive(pairs, JSON.stringify)})`
      : fragment`select * from unnest(${column(0)}::text[], ${column(1)}::text[])`;
  return fragment<SqlBool>`(${fragment.ref(first)}, ${fragment.ref(second)}) in (${rows})`;
}
