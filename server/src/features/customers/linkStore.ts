import type { CustomerLink } from '@bpc/protocol';
import type { SelectQueryBuilder } from 'kysely';
import { among } from '../../platform/database/bulk';
import type { Handle, Transaction } from '../../platform/database/database';
import { flag, type Tables } from '../../platform/database/schema';
import type { Messaging } from '../messaging';
import type { LinkRow } from './tables';

/** A person, and the way to their memberships. Whatever is read for them is read through those. */
export interface Reader {
  userId: string;
  lookups: Messaging['lookups'];
}

export function roomsOf(
  db: Handle,
  { userId, lookups }: Reader,
): SelectQueryBuilder<Tables, 'memberships', { conversationId: string }> {
  return lookups.selectJoins(db, userId).clearSelect().select('conversationId');
}

export async function findLinks(
  db: Handle,
  reader: Reader,
  column: 'id' | 'conversationId' | 'subject',
  values: string[],
): Promise<CustomerLink[]> {
  const rows = await db.sql
    .selectFrom('customerLinks')
    .leftJoin('customerShares', (join) => join.onRef('linkId', '=', 'id').on('userId', '=', reader.userId))
    .select(['id', 'conversationId', 'contactId', 'name', 'sharing'])
    .where(among(db, column, values))
    .where('conversationId', 'in', roomsOf(db, reader))
    .orderBy('id')
    .execute();
  return rows.map(({ sharing, ...link }) => ({ ...link, sharing: sharing === null ? null : sharing === 1 }));
}

export async function insertLink({ sql }: Transaction, row: LinkRow): Promise<void> {
  await sql.insertInto('customerLinks').values(row).execute();
}

export async function deleteLink({ sql }: Transaction, id: string): Promise<void> {
  await sql.deleteFrom('customerShares').where('linkId', '=', id).execute();
  await sql.deleteFrom('customerLinks').where('id', '=', id).execute();
}

export async function saveShare({ sql }: Transaction, linkId: string, userId: string, on: boolean): Promise<void> {
  const sharing = flag(on);
  await sql
    .insertInto('customerShares')
    .values({ linkId, userId, sharing })
    .onConflict((conflict) => conflict.columns(['linkId', 'userId']).doUpdateSet({ sharing }))
    .execute();
}

/** In one room, or in all. */
export async function deleteShares({ sql }: Transaction, userId: string, conversationId?: string): Promise<void> {
  const own = sql.deleteFrom('customerShares').where('userId', '=', userId);
  const links = sql.selectFrom('customerLinks').select('id');
  await (
    conversationId ? own.where('linkId', 'in', links.where('conversationId', '=', conversationId)) : own
  ).execute();
}
