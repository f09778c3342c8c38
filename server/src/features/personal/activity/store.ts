import { among, insertRows } from '../../../platform/database/bulk';
import type { Handle, Transaction } from '../../../platform/database/database';
import type { ActivityRow } from '../tables';

export function findActivity(
  { sql }: Handle,
  userId: string,
  before: string | undefined,
  limit: number,
): Promise<ActivityRow[]> {
  const [at = '', id = ''] = before?.split(' ') ?? [];
  return sql
    .selectFrom('activity')
    .selectAll()
    .where('userId', '=', userId)
    .$if(Boolean(before), (query) => query.where((row) => row(row.refTuple('at', 'id'), '<', row.tuple(at, id))))
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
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
