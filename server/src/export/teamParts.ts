import type { Message } from '@bpc/protocol';
import type { SelectQueryBuilder } from 'kysely';
import { toMessage } from '../features/messaging';
import type { Tables } from '../platform/database/schema';
import { part, type Scope } from './part';
import { pathOfFile } from './paths';

/** Files that were sent, or that a record holds. One that only waits for its message is not. */
export function heldFiles({ sql, people }: Scope): SelectQueryBuilder<Tables, 'attachments', object> {
  const held = sql
    .selectFrom('holds')
    .leftJoin('scheduled', 'scheduled.id', 'holds.messageId')
    .select('attachmentId')
    .where('scheduled.id', 'is', null);
  return sql.selectFrom('attachments').where('ownerId', 'in', people).where('id', 'in', held);
}

function describeMessage(message: Message): object {
  const { id, conversationId, seq, senderId, kind, body, threadId, createdAt, editedAt, deletedAt, quote } = message;
  const { appName = null, alsoToRoom = false, urgent = false, mentionIds = [], mentionsRoom = false } = message;
  const { reactions = [], pin = null, card = null, system = null } = message;
  const quoted = quote && {
    messageId: quote.id,
    senderId: quote.senderId,
    body: quote.body,
    fileIds: quote.attachments?.map((file) => file.id) ?? [],
  };
  return {
    ...{ id, conversationId, seq, senderId, appName, kind, body, threadId, alsoToRoom, createdAt, editedAt, deletedAt },
    ...{ fileIds: message.attachmentIds, mentionIds, mentionsRoom, urgent, reactions, pin },
    ...{ quote: quoted ?? null, card, system },
  };
}

export const teamParts = {
  conversations: part({
    tables: ['conversations'],
    query: ({ conversations }: Scope) =>
      conversations
        .select(['kind', 'name', 'description', 'ownerId', 'open', 'autoJoin', 'announcement', 'archived'])
        .select('lastActivityAt')
        .orderBy('id'),
    flags: ['open', 'autoJoin', 'announcement', 'archived'],
  }),
  memberships: part({
    tables: ['memberships'],
    query: ({ sql, conversations }: Scope) =>
      sql
        .selectFrom('memberships')
        .select(['conversationId', 'userId', 'joinedAt', 'notify'])
        .where('conversationId', 'in', conversations)
        .orderBy('conversationId')
        .orderBy('userId'),
  }),
  messages: part({
    tables: ['messages'],
    query: ({ sql, conversations }: Scope) =>
      sql
        .selectFrom('messages')
        .selectAll()
        .where('conversationId', 'in', conversations)
        .orderBy('conversationId')
        .orderBy('seq'),
    shape: (row) => describeMessage(toMessage(row)),
  }),
  files: part({
    tables: ['attachments'],
    query: (scope: Scope) =>
      heldFiles(scope).select(['id', 'ownerId', 'fileName', 'mime', 'sizeBytes', 'createdAt']).orderBy('id'),
    shape: (file) => ({ ...file, path: pathOfFile(file.id, file.fileName) }),
  }),
  tasks: part({
    tables: ['tasks'],
    query: ({ sql, orgId }: Scope) =>
      sql
        .selectFrom('tasks')
        .select(['id', 'title', 'status', 'creatorId', 'assigneeId', 'dueDate', 'conversationId', 'messageId'])
        .select(['contactId', 'createdAt', 'updatedAt'])
        .where('orgId', '=', orgId)
        .orderBy('createdAt')
        .orderBy('id'),
  }),
  meetings: part({
    tables: ['meetings'],
    query: ({ sql, orgId }: Scope) =>
      sql
        .selectFrom('meetings')
        .select(['id', 'title', 'hostId', 'startAt', 'durationMin', 'state', 'conversationId', 'guestEmails'])
        .select('recordingEnabled')
        .where('orgId', '=', orgId)
        .orderBy('startAt')
        .orderBy('id'),
    flags: ['recordingEnabled'],
    json: ['guestEmails'],
  }),
  'meeting-invites': part({
    tables: ['meetingInvites'],
    query: ({ sql, people }: Scope) =>
      sql
        .selectFrom('meetingInvites')
        .select(['meetingId', 'userId', 'invited'])
        .where('userId', 'in', people)
        .orderBy('meetingId')
        .orderBy('userId'),
    flags: ['invited'],
  }),
};
