import { sql as raw } from 'kysely';
import { among } from '../../platform/database/bulk';
import type { Handle, Transaction } from '../../platform/database/database';
import type { ThreadRow } from './tables';

const laterLastId = raw<string>`
  case when excluded."lastId" > "textThreads"."lastId" then excluded."lastId" else "textThreads"."lastId" end`;

/** Starts a thread, or moves it up to a newer text. */
export async function touchThread({ sql }: Transaction, row: Omit<ThreadRow, 'autoRepliedFor'>): Promise<void> {
  await sql
    .insertInto('textThreads')
    .values({ ...row, autoRepliedFor: null })
    .onConflict((conflict) => conflict.columns(['userId', 'party']).doUpdateSet({ lastId: laterLastId }))
    .execute();
}

export function pageOfThreads({ sql }: Handle, userId: string, limit: number, before?: string): Promise<ThreadRow[]> {
  const own = sql.selectFrom('textThreads').selectAll().where('userId', '=', userId);
  return (before ? own.where('lastId', '<', before) : own).orderBy('lastId', 'desc').limit(limit).execute();
}

export function findThreads(db: Handle, userId: string, parties: string[]): Promise<ThreadRow[]> {
  return db.sql
    .selectFrom('textThreads')
    .selectAll()
    .where('userId', '=', userId)
    .where(among(db, 'party', parties))
    .execute();
}

/** True only the first time for a thread and an absence. */
export async function claimAutoReply(
  tx: Transaction,
  userId: string,
  party: string,
  absence: string,
): Promise<boolean> {
  const { numUpdatedRows } = await tx.sql
    .updateTable('textThreads')
    .set({ autoRepliedFor: absence })
    .where((is) => is.and({ userId, party }))
    .where((is) => is.or([is('autoRepliedFor', 'is', null), is('autoRepliedFor', '!=', absence)]))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Threads that the heir has too become one. */
export async function giveThreads({ sql }: Transaction, userId: string, heirId: string | null): Promise<void> {
  if (heirId) {
    const theirs = sql
      .selectFrom('textThreads')
      .select((thread) => [thread.val(heirId).as('userId'), 'party', 'kind', 'lastId'])
      .where('userId', '=', userId);
    await sql
      .insertInto('textThreads')
      .columns(['userId', 'party', 'kind', 'lastId'])
      .expression(theirs)
      .onConflict((conflict) => conflict.columns(['userId', 'party']).doUpdateSet({ lastId: laterLastId }))
      .execute();
  }
  await sql.deleteFrom('textThreads').where('userId', '=', userId).execute();
}
