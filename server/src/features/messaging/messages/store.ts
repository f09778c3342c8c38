import type { Message } from '@bpc/protocol';
import type { SelectQueryBuilder } from 'kysely';
import { among, amongPairs, insertRows, type Pair, updateRows } from '../../../platform/database/bulk';
import { builtOnce } from '../../../platform/database/builtOnce';
import type { Handle, Transaction } from '../../../platform/database/database';
import type { Tables } from '../../../platform/database/schema';
import type { MessageRow } from '../tables';
import { toMentionRows, toMessage, toRow } from './rows';

type MessageQuery = SelectQueryBuilder<Tables, 'messages', MessageRow>;

/** A reader of the messages that `narrow` leaves. */
function messagesWhere<Values extends unknown[]>(
  narrow: (query: MessageQuery, db: Handle, ...values: Values) => MessageQuery,
): (db: Handle, ...values: Values) => Promise<Message[]> {
  const findRows = builtOnce((db, ...values: Values) =>
    narrow(db.sql.selectFrom('messages').selectAll(), db, ...values),
  );
  return async (db, ...values) => (await findRows(db, ...values)).map(toMessage);
}

const findByIds = messagesWhere((query, db, ids: string[]) => query.where(among(db, 'id', ids)));

export async function findMessages(db: Handle, ids: string[]): Promise<Message[]> {
  return ids.length > 0 ? findByIds(db, ids) : [];
}

export const findByClientIds = messagesWhere((query, db, clientAndSenderIds: Pair[]) =>
  query.where(amongPairs(db, ['clientId', 'senderId'], clientAndSenderIds)),
);

export const findQuoting = messagesWhere((query, _, messageId: string) => query.where('quoteId', '=', messageId));

export const findPinned = messagesWhere((query, _, conversationId: string) =>
  query.where('conversationId', '=', conversationId).where('pinnedAt', 'is not', null).orderBy('pinnedAt', 'desc'),
);

export const findChanges = messagesWhere((query, _, conversationId: string, afterRev: number, limit: number) =>
  query.where('conversationId', '=', conversationId).where('rev', '>', afterRev).orderBy('rev').limit(limit),
);

/** Every conversation's messages, in the order in which they were made. */
export const findAllAfter = messagesWhere((query, _, afterId: string, limit: number) =>
  query.where('id', '>', afterId).orderBy('id').limit(limit),
);

export interface TimelineKey {
  conversationId: string;
  threadId?: string | null;
}

/** A timeline's messages on one side of a place, nearest first. */
export async function findBeside(
  { sql }: Handle,
  { conversationId, threadId }: TimelineKey,
  side: '<' | '>',
  seq: number,
  limit: number,
): Promise<Message[]> {
  const query = sql.selectFrom('messages').selectAll();
  const rows = await (
    threadId
      ? query.where('threadId', '=', threadId)
      : // A literal, since a partial index cannot be chosen for a parameter.
        query.where('conversationId', '=', conversationId).where((row) => row('inRoom', '=', row.lit(1)))
  )
    .where('seq', side, seq)
    .orderBy('seq', side === '<' ? 'desc' : 'asc')
    .limit(limit)
    .execute();
  return rows.map(toMessage);
}

const findPreviewRows = builtOnce((db, conversationIds: string[]) =>
  db.sql
    .selectFrom('conversations')
    // SQLite keeps a cross join's order, which here is the only quick one.
    .crossJoin('messages')
    .selectAll('messages')
    .where(among(db, 'conversations.id', conversationIds))
    .whereRef('messages.conversationId', '=', 'conversations.id')
    .whereRef('messages.seq', '=', 'conversations.previewSeq')
    .where((row) => row('messages.inRoom', '=', row.lit(1))),
);

export async function findPreviews(db: Handle, conversationIds: string[]): Promise<Message[]> {
  return (await findPreviewRows(db, conversationIds)).map(toMessage);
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
