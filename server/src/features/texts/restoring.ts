import type { Transaction } from '../../platform/database/database';

/** After a restore, nobody knows whether they left. Their senders can try again. */
export async function failQueuedTexts({ sql }: Transaction): Promise<number> {
  const update = sql.updateTable('texts').set({ status: 'failed', failure: 'restored' }).where('status', '=', 'queued');
  return Number((await update.executeTakeFirstOrThrow()).numUpdatedRows);
}
