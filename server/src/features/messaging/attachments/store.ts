import type { Attachment, SharedFile } from '@bpc/protocol';
import { among } from '../../../platform/database/bulk';
import { type Handle, locking, type Transaction } from '../../../platform/database/database';
import type { AttachmentRow } from '../tables';

/** The conversation of a hold whose message is not sent yet, or that is no message's. */
export const nowhere = '';

export function toSharedFile({ id, fileName, mime, sizeBytes, width, height }: AttachmentRow): SharedFile {
  return { id, fileName, mime, sizeBytes, ...(width && height ? { picture: { width, height } } : undefined) };
}

export function toAttachment(row: AttachmentRow): Attachment {
  return { ...toSharedFile(row), ownerId: row.ownerId, storageKey: row.id, createdAt: row.createdAt };
}

export async function insertAttachment({ sql }: Transaction, row: AttachmentRow): Promise<void> {
  await sql.insertInto('attachments').values(row).execute();
}

export function findAttachment({ sql }: Handle, id: string): Promise<AttachmentRow | undefined> {
  return sql.selectFrom('attachments').selectAll().where('id', '=', id).executeTakeFirst();
}

export function findAttachments(db: Handle, ids: string[]): Promise<AttachmentRow[]> {
  return db.sql
    .selectFrom('attachments')
    .selectAll()
    .where(among(db, 'id', ids))
    .execute();
}

export async function setOwner(tx: Transaction, ids: string[], ownerId: string): Promise<void> {
  await tx.sql
    .updateTable('attachments')
    .set({ ownerId })
    .where(among(tx, 'id', ids))
    .execute();
}

/** Locked, so that a file cannot be swept while a message is taking hold of it. */
export async function lockAttachments(tx: Transaction, ids: string[]): Promise<AttachmentRow[]> {
  if (ids.length === 0) return [];
  const rows = tx.sql
    .selectFrom('attachments')
    .selectAll()
    .where(among(tx, 'id', ids))
    .orderBy('id');
  return locking(tx, rows).execute();
}

export async function setKeep(tx: Transaction, ids: string[], keepUntil: string): Promise<void> {
  await tx.sql
    .updateTable('attachments')
    .set({ keepUntil })
    .where(among(tx, 'id', ids))
    .execute();
}

export async function deleteAttachment({ sql }: Transaction, id: string): Promise<void> {
  await sql.deleteFrom('attachments').where('id', '=', id).execute();
}

export async function findHolders({ sql }: Handle, attachmentId: string): Promise<string[]> {
  const rows = await sql
    .selectFrom('holds')
    .select('conversationId')
    .distinct()
    .where('attachmentId', '=', attachmentId)
    .execute();
  return rows.map(({ conversationId }) => conversationId);
}

/** The ids of the records and unsent messages that hold a file. */
export async function findKeepers({ sql }: Handle, attachmentId: string): Promise<string[]> {
  const holds = sql.selectFrom('holds').select('messageId').where('attachmentId', '=', attachmentId);
  return (await holds.where('conversationId', '=', nowhere).execute()).map(({ messageId }) => messageId);
}

export async function deleteHolds(tx: Transaction, messageId: string, attachmentIds: string[]): Promise<void> {
  await tx.sql
    .deleteFrom('holds')
    .where(among(tx, 'attachmentId', attachmentIds))
    .where('messageId', '=', messageId)
    .execute();
}

/** The ids of a conversation's messages that hold files, newest first. */
export async function findHoldingMessages(
  { sql }: Handle,
  conversationId: string,
  beforeSeq: number | undefined,
  limit: number,
): Promise<string[]> {
  const rows = await sql
    .selectFrom('holds')
    .select(['seq', 'messageId'])
    .distinct()
    .where('conversationId', '=', conversationId)
    .$if(beforeSeq !== undefined, (query) => query.where('seq', '<', beforeSeq ?? 0))
    .orderBy('seq', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({ messageId }) => messageId);
}
