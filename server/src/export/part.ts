import { type SelectQueryBuilder, sql as fragment } from 'kysely';
import type { Handle } from '../platform/database/database';
import type { Sql, Tables } from '../platform/database/schema';
import { type Query, streamRows } from '../platform/database/streaming';

type Ids<Table extends keyof Tables> = SelectQueryBuilder<Tables, Table, { id: string }>;

/** What ties a row to the one organisation that is being exported. */
export interface Scope {
  sql: Sql;
  orgId: string;
  people: Ids<'users'>;
  conversations: Ids<'conversations'>;
}

export function scopeOf({ sql }: Handle, orgId: string): Scope {
  return {
    sql,
    orgId,
    people: sql.selectFrom('users').select('id').where('orgId', '=', orgId),
    conversations: sql.selectFrom('conversations').select('id').where('orgId', '=', orgId),
  };
}

/** One JSON Lines file of an export. */
export interface Part {
  /** The tables whose content it carries. */
  tables: (keyof Tables)[];
  count(db: Handle, orgId: string): Promise<number>;
  records(db: Handle, orgId: string): AsyncIterable<object>;
}

interface Declaration<Row> {
  tables: Part['tables'];
  /** It names its columns, so that a new one is never exported by oversight. */
  query: (scope: Scope) => Query<Row> & { clearOrderBy(): unknown };
  /** Columns that hold 0 or 1. */
  flags?: NoInfer<keyof Row>[];
  /** Columns that hold JSON, or null. */
  json?: NoInfer<keyof Row>[];
  shape?: (row: NoInfer<Row>) => object;
}

export function part<Row extends object>({ tables, query, flags = [], json = [], shape }: Declaration<Row>): Part {
  return {
    tables,
    async count(db, orgId) {
      const all = query(scopeOf(db, orgId)).clearOrderBy();
      const { rows } = await fragment<{ total: number }>`select count(*) as total from ${all} as counted`.execute(
        db.sql,
      );
      return rows[0]?.total ?? 0;
    },
    async *records(db, orgId) {
      for await (const row of streamRows(db, query(scopeOf(db, orgId)))) {
        const columns = row as Record<keyof Row, unknown>;
        for (const name of flags) columns[name] = columns[name] === 1;
        for (const name of json) columns[name] = JSON.parse((columns[name] as string | null) ?? 'null') as unknown;
        yield shape?.(row) ?? row;
      }
    },
  };
}
