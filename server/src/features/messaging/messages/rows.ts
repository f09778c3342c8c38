import { countsIn, type Message, type MessageExtras, messageExtrasSchema, showsInRoom } from '@bpc/protocol';
import { flag } from '../../../platform/database/schema';
import type { MentionRow, MessageRow } from '../tables';

/** The `target` of a mention of everyone. */
export const wholeRoom = 'room';

const extraKeys = Object.keys(messageExtrasSchema.shape) as (keyof MessageExtras)[];

export function toMessage(row: MessageRow): Message {
  const extras = row.extras === null ? undefined : (JSON.parse(row.extras) as MessageExtras);
  return {
    id: row.id,
    conversationId: row.conversationId,
    senderId: row.senderId,
    clientId: row.clientId,
    seq: row.seq,
    rev: row.rev,
    kind: row.kind,
    state: 'sent',
    body: row.body,
    attachmentIds: extras?.attachments?.map(({ id }) => id) ?? [],
    threadId: row.threadId,
    createdAt: row.createdAt,
    editedAt: row.editedAt,
    deletedAt: row.deletedAt,
    ...extras,
  };
}

export function toRow(message: Message): MessageRow {
  const extras = extraKeys.filter((key) => message[key] !== undefined).map((key) => [key, message[key]]);
  return {
    id: message.id,
    conversationId: message.conversationId,
    senderId: message.senderId,
    clientId: message.clientId,
    seq: message.seq,
    rev: message.rev,
    kind: message.kind,
    body: message.body,
    threadId: message.threadId,
    inRoom: flag(showsInRoom(message)),
    countable: flag(message.kind !== 'system' && !message.deletedAt),
    quoteId: message.quote?.id ?? null,
    pinnedAt: message.pin?.at ?? null,
    extras: extras.length > 0 ? JSON.stringify(Object.fromEntries(extras)) : null,
    createdAt: message.createdAt,
    editedAt: message.editedAt,
    deletedAt: message.deletedAt,
  };
}

/** A mention of the room stands for everyone, so each message counts once for each person. */
export function toMentionRows(message: Message): MentionRow[] {
  const { id: messageId, seq, senderId, mentionIds = [], mentionsRoom } = message;
  return (mentionsRoom ? [wholeRoom] : mentionIds).map((target) => ({
    place: countsIn(message),
    target,
    seq,
    senderId,
    messageId,
  }));
}
