import { type SelectQueryBuilder, sql as fragment, type SqlBool } from 'kysely';
import { among, insertRows } from '../../../platform/database/bulk';
import type { Handle, Transaction } from '../../../platform/database/database';
import type { ActivityRow } from '../tables';

export type Entry = Pick<ActivityRow, 'id' | 'kind' | 'messageId' | 'at'>;

/** One page. `before` is the last entry's `at` and `id`, joined by a space. */
export function newestFirst<From, Table extends keyof From, Row>(
  query: SelectQueryBuilder<From, Table, Row>,
  before: string | undefined,
  limit: number,
): SelectQueryBuilder<From, Table, Row> {
  const [at = '', id = ''] = before?.split(' ') ?? [];
  return (before ? query.where(fragment<SqlBool>`(at, id) < (${at}, ${id})`) : query)
    .orderBy(fragment.ref('at'), 'desc')
    .orderBy(fragment.ref('id'), 'desc')
    .limit(limit);
}

export function findActivity(
  { sql }: Handle,
  userId: string,
  before: string | undefined,
  limit: number,
): Promise<Entry[]> {
  return newestFirst(sql.selectFrom('activity').selectAll().where('userId', '=', userId), before, limit).execute();
}

export function putActivity(tx: Transaction, rows: ActivityRow[]): Promise<void> {
  // PostgreSQL refuses a statement that would change one row twice.
  const latest = [...new Map(rows.map((row) => [row.userId + row.id, row])).values()];
  return insertRows(
    tx,
    'activity',
    latest,
    'on conflict ("userId", id) do update set "messageId" = excluded."messageId", at = excluded.at',
  );
}

export async function deleteActivity(tx: Transaction, id: string, userIds: string[]): Promise<{ userId: string }[]> {
  if (userIds.length === 0) return [];
  return tx.sql
    .deleteFrom('activity')
    .where(among(tx, 'userId', userIds))
    .where('id', '=', id)
    .returning('userId')
    .execute();
}

/** The people whose activity shows a thread by this reply. */
export async function findShowingReply({ sql }: Handle, messageId: string): Promise<string[]> {
  const rows = await sql
    .selectFrom('activity')
    .select('userId')
    .where('messageId', '=', messageId)
    .where('kind', '=', 'reply')
    .execute();
  return rows.map(({ userId }) => userId);
}
