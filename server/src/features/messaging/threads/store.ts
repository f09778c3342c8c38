import type { Message } from '@bpc/protocol';
import { among, insertRows } from '../../../platform/database/bulk';
import type { Handle, Transaction } from '../../../platform/database/database';
import type { FollowRow } from '../tables';

/** How many of the people who replied a thread's first message names, most recent first. */
export const shownRepliers = 5;

export async function findFollows(db: Handle, threadIds: string[]): Promise<FollowRow[]> {
  if (threadIds.length === 0) return [];
  return db.sql
    .selectFrom('follows')
    .selectAll()
    .where(among(db, 'threadId', threadIds))
    .execute();
}

export function findFollow({ sql }: Handle, threadId: string, userId: string): Promise<FollowRow | undefined> {
  return sql
    .selectFrom('follows')
    .selectAll()
    .where('threadId', '=', threadId)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

export function saveFollows(tx: Transaction, rows: FollowRow[]): Promise<void> {
  const replace = 'do update set following = excluded.following, "readSeq" = excluded."readSeq"';
  return insertRows(tx, 'follows', rows, `on conflict ("threadId", "userId") ${replace}`);
}

export async function setShownMark(
  { sql }: Transaction,
  threadId: string,
  userId: string,
  shownSeq: number,
): Promise<void> {
  await sql
    .updateTable('follows')
    .set({ shownSeq })
    .where('threadId', '=', threadId)
    .where('userId', '=', userId)
    .execute();
}

/** A thread's summary without one of its replies. */
export async function summariseReplies(
  { sql }: Handle,
  threadId: string,
  withoutId: string,
): Promise<Message['replies']> {
  const repliers = await sql
    .selectFrom('messages')
    .select(({ fn }) => ['senderId', fn.countAll<number>().as('count'), fn.max('createdAt').as('lastAt')])
    .where('threadId', '=', threadId)
    .where('countable', '=', 1)
    .where('id', '<>', withoutId)
    .groupBy('senderId')
    .orderBy(({ fn }) => fn.max('seq'), 'desc')
    .execute();
  return (
    repliers[0] && {
      count: repliers.reduce((sum, { count }) => sum + count, 0),
      userIds: repliers.slice(0, shownRepliers).map(({ senderId }) => senderId),
      lastAt: repliers[0].lastAt,
    }
  );
}
