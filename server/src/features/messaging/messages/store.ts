import type { Message } from '@bpc/protocol';
import type { SelectQueryBuilder } from 'kysely';
import { among, amongPairs, insertRows, type Pair, updateRows } from '../../../platform/database/bulk';
import type { Handle, Transaction } from '../../../platform/database/database';
import type { Tables } from '../../../platform/database/schema';
import type { MessageRow } from '../tables';
import { toMentionRows, toMessage, toRow } from './rows';

type MessageQuery = SelectQueryBuilder<Tables, 'messages', MessageRow>;

async function select({ sql }: Handle, narrow: (query: MessageQuery) => MessageQuery): Promise<Message[]> {
  return (await narrow(sql.selectFrom('messages').selectAll()).execute()).map(toMessage);
}

export async function findMessages(db: Handle, ids: string[]): Promise<Message[]> {
  return ids.length > 0 ? select(db, (query) => query.where(among(db, 'id', ids))) : [];
}

export function findByClientIds(db: Handle, clientAndSenderIds: Pair[]): Promise<Message[]> {
  return select(db, (query) => query.where(amongPairs(db, ['clientId', 'senderId'], clientAndSenderIds)));
}

export function findQuoting(db: Handle, messageId: string): Promise<Message[]> {
  return select(db, (query) => query.where('quoteId', '=', messageId));
}

export function findPinned(db: Handle, conversationId: string): Promise<Message[]> {
  return select(db, (query) =>
    query.where('conversationId', '=', conversationId).where('pinnedAt', 'is not', null).orderBy('pinnedAt', 'desc'),
  );
}

export function findChanges(db: Handle, conversationId: string, afterRev: number, limit: number): Promise<Message[]> {
  return select(db, (query) =>
    query.where('conversationId', '=', conversationId).where('rev', '>', afterRev).orderBy('rev').limit(limit),
  );
}

export interface TimelineKey {
  conversationId: string;
  threadId?: string | null;
}

/** A timeline's messages on one side of a place, nearest first. */
export function findBeside(
  db: Handle,
  { conversationId, threadId }: TimelineKey,
  side: '<' | '>',
  seq: number,
  limit: number,
): Promise<Message[]> {
  return select(db, (query) =>
    (threadId
      ? query.where('threadId', '=', threadId)
      : // A literal, since a partial index cannot be chosen for a parameter.
        query.where('conversationId', '=', conversationId).where((row) => row('inRoom', '=', row.lit(1)))
    )
      .where('seq', side, seq)
      .orderBy('seq', side === '<' ? 'desc' : 'asc')
      .limit(limit),
  );
}

export async function findPreviews(db: Handle, conversationIds: string[]): Promise<Message[]> {
  const rows = await db.sql
    .selectFrom('conversations')
    // SQLite keeps a cross join's order, which here is the only quick one.
    .crossJoin('messages')
    .selectAll('messages')
    .where(among(db, 'conversations.id', conversationIds))
    .whereRef('messages.conversationId', '=', 'conversations.id')
    .whereRef('messages.seq', '=', 'conversations.previewSeq')
    .where((row) => row('messages.inRoom', '=', row.lit(1)))
    .execute();
  return rows.map(toMessage);
}

export async function insertMessages(tx: Transaction, messages: Message[]): Promise<void> {
  await insertRows(tx, 'messages', messages.map(toRow));
  await insertRows(tx, 'mentions', messages.flatMap(toMentionRows));
}

export async function replaceMessages(tx: Transaction, messages: Message[]): Promise<void> {
  if (messages.length === 0) return;
  await updateRows(tx, 'messages', messages.map(toRow));
  await tx.sql
    .deleteFrom('mentions')
    .where(
      among(
        tx,
        'messageId',
        messages.map(({ id }) => id),
      ),
    )
    .execute();
  await insertRows(tx, 'mentions', messages.flatMap(toMentionRows));
}
