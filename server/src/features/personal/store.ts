import { among } from '../../platform/database/bulk';
import type { Handle, Transaction } from '../../platform/database/database';

export type OwnTable = 'drafts' | 'scheduled' | 'saves';
/** The tables that point at messages. */
type PointerTable = 'saves' | 'activity';

export async function countOwn({ sql }: Handle, table: OwnTable, userId: string): Promise<number> {
  const counted = sql
    .selectFrom(table)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('userId', '=', userId);
  return (await counted.executeTakeFirstOrThrow()).count;
}

export async function deleteOfMessages(
  tx: Transaction,
  table: PointerTable,
  messageIds: string[],
): Promise<{ userId: string }[]> {
  if (messageIds.length === 0) return [];
  return tx.sql
    .deleteFrom(table)
    .where(among(tx, 'messageId', messageIds))
    .returning('userId')
    .execute();
}

export function deleteOfMember(
  { sql }: Transaction,
  table: PointerTable,
  { conversationId, userId }: { conversationId: string; userId: string },
): Promise<{ userId: string }[]> {
  return sql
    .deleteFrom(table)
    .where('userId', '=', userId)
    .where('conversationId', '=', conversationId)
    .returning('userId')
    .execute();
}

export async function deleteOwn({ sql }: Transaction, table: PointerTable | 'drafts', userId: string): Promise<void> {
  await sql.deleteFrom(table).where('userId', '=', userId).execute();
}
