import type { Transaction } from '../../platform/database/database';

/** After a restore, nobody knows how they ended. Their senders can try again. */
export async function failFaxesUnderWay({ sql }: Transaction): Promise<number> {
  const error = 'The server was restored from a backup. This fax may have arrived before that.';
  const update = sql.updateTable('faxes').set({ status: 'failed', error }).where('status', 'in', ['queued', 'sending']);
  return Number((await update.executeTakeFirstOrThrow()).numUpdatedRows);
}
