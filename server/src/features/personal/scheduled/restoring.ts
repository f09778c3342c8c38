import type { Transaction } from '../../../platform/database/database';

/** After a restore, those whose time has passed may have been sent. Their authors can send or discard them. */
export async function holdOverdueMessages({ sql }: Transaction, now: string): Promise<number> {
  const failure = 'The server was restored from a backup. This message may have been sent before that.';
  const update = sql.updateTable('scheduled').set({ failure }).where('sendAt', '<=', now).where('failure', 'is', null);
  return Number((await update.executeTakeFirstOrThrow()).numUpdatedRows);
}
