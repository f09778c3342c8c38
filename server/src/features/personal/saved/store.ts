import type { Handle, Transaction } from '../../../platform/database/database';
import type { SaveRow } from '../tables';

export type SaveKey = Pick<SaveRow, 'userId' | 'messageId'>;

export function findSaves({ sql }: Handle, userId: string): Promise<SaveRow[]> {
  return sql.selectFrom('saves').selectAll().where('userId', '=', userId).orderBy('savedAt', 'desc').execute();
}

/** Saving again keeps the first time, and changes the reminder only if `setsReminder`. */
export async function putSave({ sql }: Transaction, row: SaveRow, setsReminder: boolean): Promise<void> {
  await sql
    .insertInto('saves')
    .values(row)
    .onConflict((conflict) =>
      setsReminder
        ? conflict.columns(['userId', 'messageId']).doUpdateSet({ remindAt: row.remindAt })
        : conflict.doNothing(),
    )
    .execute();
}

export function deleteSave({ sql }: Transaction, { userId, messageId }: SaveKey): Promise<SaveRow[]> {
  return sql
    .deleteFrom('saves')
    .where('userId', '=', userId)
    .where('messageId', '=', messageId)
    .returningAll()
    .execute();
}

/** Clears a reminder that is due, and says whether there was one. */
export async function takeReminder(
  { sql }: Transaction,
  { userId, messageId }: SaveKey,
  now: string,
): Promise<boolean> {
  const { numUpdatedRows } = await sql
    .updateTable('saves')
    .set({ remindAt: null })
    .where('userId', '=', userId)
    .where('messageId', '=', messageId)
    .where('remindAt', '<=', now)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}
