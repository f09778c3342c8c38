import { among, insertRows } from '../../../platform/database/bulk';
import type { Handle, Transaction } from '../../../platform/database/database';
import type { LinkRow } from '../tables';

export function insertLinks(tx: Transaction, rows: LinkRow[]): Promise<void> {
  return insertRows(tx, 'links', rows);
}

export async function deleteLinksOf(tx: Transaction, userIds: string[]): Promise<void> {
  await tx.sql
    .deleteFrom('links')
    .where(among(tx, 'userId', userIds))
    .execute();
}

export function liveLink({ sql }: Handle, hash: string, now: string): Promise<LinkRow | undefined> {
  return sql.selectFrom('links').selectAll().where('hash', '=', hash).where('expiresAt', '>', now).executeTakeFirst();
}

/**
 * Deletes a person's links, or with null the set-up links, and returns their hashes.
 * Of two transactions that race for them, only one gets any.
 */
export async function takeLinks({ sql }: Transaction, userId: string | null): Promise<string[]> {
  const rows = await sql
    .deleteFrom('links')
    .where('userId', userId ? '=' : 'is', userId)
    .returning('hash')
    .execute();
  return rows.map(({ hash }) => hash);
}

export async function deleteExpiredLinks({ sql }: Handle, now: string): Promise<void> {
  await sql.deleteFrom('links').where('expiresAt', '<=', now).execute();
}
