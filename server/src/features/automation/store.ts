import { among } from '../../platform/database/bulk';
import { type Handle, locking, type Transaction } from '../../platform/database/database';
import type { WebhookRow } from './tables';

export function findWebhook(
  { sql }: Handle,
  column: 'id' | 'secretHash',
  value: string,
): Promise<WebhookRow | undefined> {
  return sql.selectFrom('webhooks').selectAll().where(column, '=', value).executeTakeFirst();
}

/** A room's, or with no room the organisation's own. */
export function webhooksOf({ sql }: Handle, orgId: string, conversationId: string | null): Promise<WebhookRow[]> {
  return sql
    .selectFrom('webhooks')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('conversationId', conversationId ? '=' : 'is', conversationId)
    .orderBy('id')
    .execute();
}

export function outgoingOfRooms(db: Handle, conversationIds: string[]): Promise<WebhookRow[]> {
  return db.sql
    .selectFrom('webhooks')
    .selectAll()
    .where(among(db, 'conversationId', conversationIds))
    .where('direction', '=', 'outgoing')
    .execute();
}

export function lockWebhooks(tx: Transaction, ids: string[]): Promise<WebhookRow[]> {
  const query = tx.sql
    .selectFrom('webhooks')
    .selectAll()
    .where(among(tx, 'id', ids));
  return locking(tx, query.orderBy('id')).execute();
}

export async function updateWebhook({ sql }: Transaction, id: string, changes: Partial<WebhookRow>): Promise<void> {
  await sql.updateTable('webhooks').set(changes).where('id', '=', id).execute();
}

/** Its deliveries go with it. False if it was gone already. */
export async function deleteWebhook({ sql }: Transaction, id: string): Promise<boolean> {
  return (await sql.deleteFrom('webhooks').where('id', '=', id).executeTakeFirstOrThrow()).numDeletedRows > 0;
}
