import type { Handle, Transaction } from '../../../platform/database/database';
import type { ScheduledRow } from '../tables';

export function findScheduled({ sql }: Handle, userId: string): Promise<ScheduledRow[]> {
  return sql.selectFrom('scheduled').selectAll().where('userId', '=', userId).orderBy('sendAt').orderBy('id').execute();
}

export async function insertScheduled({ sql }: Transaction, row: ScheduledRow): Promise<void> {
  await sql.insertInto('scheduled').values(row).execute();
}

/** Removing the row is what claims it, so sending, changing and cancelling cannot cross. */
export function takeScheduled({ sql }: Transaction, userId: string, id: string): Promise<ScheduledRow | undefined> {
  return sql
    .deleteFrom('scheduled')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirst();
}

/** Removes all of a person's messages that are due, and returns them in the order in which to send them. */
export async function takeDue({ sql }: Transaction, userId: string, now: string): Promise<ScheduledRow[]> {
  const rows = await sql
    .deleteFrom('scheduled')
    .where('userId', '=', userId)
    .where('sendAt', '<=', now)
    .where('failure', 'is', null)
    .returningAll()
    .execute();
  return rows.sort((a, b) => (a.sendAt + a.id < b.sendAt + b.id ? -1 : 1));
}
