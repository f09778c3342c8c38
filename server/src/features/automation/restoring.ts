// What a restore from a backup does to webhooks.
import type { Transaction } from '../../platform/database/database';
import { targetLost } from './outgoing/targets';

/** Each stays in its log, from which it can be sent again under the same id. */
export async function failPendingDeliveries({ sql }: Transaction): Promise<number> {
  const error = 'Held back by a restore from a backup. It may have been delivered before that.';
  await sql.updateTable('webhooks').set({ busyUntil: '' }).execute();
  const update = sql.updateTable('deliveries').set({ state: 'failed', dueAt: null, error });
  return Number((await update.where('state', '=', 'pending').executeTakeFirstOrThrow()).numUpdatedRows);
}

export function forgetWebhookTargets({ sql }: Transaction): Promise<{ orgId: string; name: string }[]> {
  return sql
    .updateTable('webhooks')
    .set({ target: null, error: targetLost })
    .where('direction', '=', 'outgoing')
    .returning(['orgId', 'name'])
    .execute();
}
