import type { WebhookDelivery } from '@bpc/protocol';
import { among } from '../../../platform/database/bulk';
import type { Handle, Transaction } from '../../../platform/database/database';
import type { DeliveryRow } from '../tables';

export function latestDeliveries({ sql }: Handle, webhookId: string, count: number): Promise<WebhookDelivery[]> {
  return sql
    .selectFrom('deliveries')
    .select(['id', 'type', 'state', 'attempts', 'error', 'createdAt', 'dueAt'])
    .where('webhookId', '=', webhookId)
    .orderBy('id', 'desc')
    .limit(count)
    .execute();
}

export function nextDelivery({ sql }: Handle, webhookId: string): Promise<DeliveryRow | undefined> {
  return sql
    .selectFrom('deliveries')
    .selectAll()
    .where('webhookId', '=', webhookId)
    .where('dueAt', 'is not', null)
    .orderBy('dueAt')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
}

/** False if there is no such delivery. */
export async function updateDelivery(
  { sql }: Transaction,
  { id, webhookId }: Pick<DeliveryRow, 'id' | 'webhookId'>,
  changes: Partial<DeliveryRow>,
): Promise<boolean> {
  const update = sql.updateTable('deliveries').set(changes).where('id', '=', id).where('webhookId', '=', webhookId);
  return (await update.executeTakeFirstOrThrow()).numUpdatedRows > 0;
}

/** Keeps the newest `count` of a webhook's deliveries that are pending, or of those that are not. */
export async function trimDeliveries(
  { sql }: Transaction,
  webhookId: string,
  which: 'pending' | 'finished',
  count: number,
): Promise<void> {
  const test = which === 'pending' ? 'is not' : 'is';
  const firstToGo = sql
    .selectFrom('deliveries')
    .select('id')
    .where('webhookId', '=', webhookId)
    .where('dueAt', test, null)
    .orderBy('id', 'desc')
    .limit(1)
    .offset(count);
  await sql
    .deleteFrom('deliveries')
    .where('webhookId', '=', webhookId)
    .where('dueAt', test, null)
    .where('id', '<=', firstToGo)
    .execute();
}

export async function deleteOfMessages(tx: Transaction, messageIds: string[]): Promise<void> {
  await tx.sql
    .deleteFrom('deliveries')
    .where(among(tx, 'messageId', messageIds))
    .execute();
}

export async function deleteFinishedBefore({ sql }: Handle, moment: string): Promise<void> {
  await sql.deleteFrom('deliveries').where('dueAt', 'is', null).where('createdAt', '<', moment).execute();
}
