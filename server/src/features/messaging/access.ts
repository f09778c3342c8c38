import { type Message, Refusal } from '@bpc/protocol';
import { amongPairs, type Pair } from '../../platform/database/bulk';
import { builtOnce } from '../../platform/database/builtOnce';
import type { Handle } from '../../platform/database/database';
import { notFound } from '../../platform/refusals';
import { findMessages } from './messages/store';
import type { ConversationRow } from './tables';

/** The sockets of a conversation's members. */
export const conversationChannel = (id: string): string => `c:${id}`;

export type IsMember = (conversationId: string, userId: string) => boolean;

const findMemberships = builtOnce((db, pairs: Pair[]) =>
  db.sql
    .selectFrom('memberships')
    .select(['conversationId', 'userId'])
    .where(amongPairs(db, ['conversationId', 'userId'], pairs)),
);

/** The one access check: membership is the only way to read or write a conversation, for administrators too. */
export async function checkMembers(db: Handle, pairs: Pair[]): Promise<IsMember> {
  const rows = await findMemberships(db, pairs);
  const members = new Set(rows.map(({ conversationId, userId }) => conversationId + userId));
  return (conversationId, userId) => members.has(conversationId + userId);
}

/** Those of `userIds` who are members. */
export async function membersAmong(db: Handle, conversationId: string, userIds: string[]): Promise<string[]> {
  const isMember = await checkMembers(
    db,
    userIds.map((userId) => [conversationId, userId]),
  );
  return userIds.filter((userId) => isMember(conversationId, userId));
}

export async function requireMember(db: Handle, conversationId: string, userId: string): Promise<void> {
  if ((await membersAmong(db, conversationId, [userId])).length === 0) throw notFound('conversation');
}

/** Those of some messages that a person may read now, by id. */
export async function readableAmong(db: Handle, messageIds: string[], userId: string): Promise<Map<string, Message>> {
  const messages = await findMessages(db, messageIds);
  const isMember = await checkMembers(
    db,
    messages.map(({ conversationId }) => [conversationId, userId]),
  );
  return new Map(
    messages.filter(({ conversationId }) => isMember(conversationId, userId)).map((message) => [message.id, message]),
  );
}

export async function requireReadable(db: Handle, messageId: string, userId: string): Promise<Message> {
  const message = (await readableAmong(db, [messageId], userId)).get(messageId);
  if (!message) throw notFound('message');
  return message;
}

export function requireUnarchived(conversation: ConversationRow): void {
  if (!conversation.archived) return;
  const why =
    conversation.kind === 'room' ? 'This room is archived' : 'Nobody else in this chat is still in the organisation';
  throw new Refusal('archived', `${why}, so it can only be read.`);
}

export function requireRoom(conversation: ConversationRow): void {
  if (conversation.kind !== 'room')
    throw new Refusal('invalid', 'A direct chat has no name, and its people are fixed.');
}

export function requireOwner(conversation: ConversationRow, userId: string): void {
  requireRoom(conversation);
  if (conversation.ownerId !== userId) throw new Refusal('forbidden', "Only the room's owner can do this.");
}
