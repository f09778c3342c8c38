import type { SelectQueryBuilder } from 'kysely';
import { insertRows } from '../../../platform/database/bulk';
import type { Handle, Transaction } from '../../../platform/database/database';
import type { Tables } from '../../../platform/database/schema';
import type { RoomMentionRow } from '../tables';
import { type Entry, newestFirst } from './store';

/** One person's conversations, and where they joined each. */
type Joins = SelectQueryBuilder<Tables, 'memberships', { conversationId: string; joinSeq: number }>;

/** The mentions of a whole room that are in one person's activity. With an `id`, only that one. */
export async function findRoomMentions(
  { sql }: Handle,
  { userId, joins }: { userId: string; joins: Joins },
  { id, before, limit }: { id?: string; before?: string; limit: number },
): Promise<Entry[]> {
  const shown = sql
    .selectFrom(joins.as('mine'))
    .innerJoin('roomMentions', 'roomMentions.conversationId', 'mine.conversationId')
    .select(['id', 'messageId', 'at'])
    .whereRef('mine.joinSeq', '<=', 'lastSeq')
    .where((row) =>
      row.not(
        row.exists(
          row
            .selectFrom('roomMentionSkips as skip')
            .select('skip.id')
            .whereRef('skip.id', '=', 'roomMentions.id')
            .where('skip.userId', '=', userId),
        ),
      ),
    )
    .$if(id !== undefined, (query) => query.where('id', '=', id ?? ''));
  return (await newestFirst(shown, before, limit).execute()).map((row) => ({ ...row, kind: 'mention' }));
}

export async function hasRoomMentions({ sql }: Handle, conversationId: string): Promise<boolean> {
  const one = sql.selectFrom('roomMentions').select('id').where('conversationId', '=', conversationId).limit(1);
  return Boolean(await one.executeTakeFirst());
}

export function insertRoomMention(tx: Transaction, row: RoomMentionRow): Promise<void> {
  return insertRows(tx, 'roomMentions', [row]);
}

/** Its skips go with it. */
export function deleteRoomMention({ sql }: Transaction, id: string): Promise<RoomMentionRow | undefined> {
  return sql.deleteFrom('roomMentions').where('id', '=', id).returningAll().executeTakeFirst();
}

export function insertSkips(tx: Transaction, id: string, userIds: string[]): Promise<void> {
  const rows = userIds.map((userId) => ({ id, userId }));
  return insertRows(tx, 'roomMentionSkips', rows, 'on conflict do nothing');
}

export async function findSkippers({ sql }: Handle, id: string): Promise<string[]> {
  const rows = await sql.selectFrom('roomMentionSkips').select('userId').where('id', '=', id).execute();
  return rows.map(({ userId }) => userId);
}
