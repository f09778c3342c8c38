import * as z from 'zod';
import { idField, positionField, timestampField } from '../fields';
import { limits } from '../limits';
import { messageSchema } from './message';

export const notifySchema = z.enum(['all', 'mentions', 'off']);
export type Notify = z.infer<typeof notifySchema>;

/** What is the same for every member. */
export const conversationInfoSchema = z.object({
  id: idField,
  orgId: idField,
  kind: z.enum(['direct', 'room']),
  name: z.string().nullable(),
  description: z.string().nullable(),
  ownerId: idField.nullable(),
  archived: z.boolean(),
  /** Anyone in the organisation can find and join it. */
  open: z.boolean(),
  /** New people join it when they are added to the organisation. */
  autoJoin: z.boolean(),
  /** Only the owner posts; others react and reply in threads. */
  announcement: z.boolean(),
  memberCount: z.int(),
  /** The people in a direct chat. Empty for a room, whose members have their own request. */
  memberIds: z.array(idField),
  pinnedCount: z.int(),
  /** Rises with each change to these fields. */
  version: z.int(),
});
export type ConversationInfo = z.infer<typeof conversationInfoSchema>;

const countsSchema = z.object({ unreadCount: z.int(), mentionCount: z.int() });
export type Counts = z.infer<typeof countsSchema>;

export function totalCounts(parts: Counts[]): Counts {
  const sum = (key: keyof Counts): number =>
    Math.min(
      limits.unreadCount,
      parts.reduce((count, part) => count + part[key], 0),
    );
  return { unreadCount: sum('unreadCount'), mentionCount: sum('mentionCount') };
}

export const unreadThreadSchema = countsSchema.extend({
  threadId: idField,
  readSeq: positionField,
  /** The newest reply that counts. */
  lastSeq: positionField,
});
export type UnreadThread = z.infer<typeof unreadThreadSchema>;

/** One member's own side of a conversation. The counts include followed threads. */
export const standingSchema = countsSchema.extend({
  conversationId: idField,
  /** The conversation's head when the counts were worked out. */
  rev: positionField,
  /** Rises with each change that the member makes, to order two standings of one `rev`. */
  stamp: z.int(),
  notify: notifySchema,
  favourite: z.boolean(),
  readSeq: positionField,
  lastReadAt: timestampField,
  /** The part of the counts that is in the conversation's own timeline. */
  timeline: countsSchema,
  unreadThreads: z.array(unreadThreadSchema),
});
export type Standing = z.infer<typeof standingSchema>;

export const conversationSchema = conversationInfoSchema.extend(standingSchema.shape).extend({
  lastSeq: positionField,
  lastActivityAt: timestampField,
  /** The newest message in the timeline that is not a system line. */
  lastMessage: messageSchema.nullable(),
});
export type Conversation = z.infer<typeof conversationSchema>;

/** What a conversation adds to the Messages badge. */
export function badgeCount({ notify, unreadCount, mentionCount }: Counts & { notify: Notify }): number {
  return { all: unreadCount, mentions: mentionCount, off: 0 }[notify];
}

/** Whether a member may post in the conversation's own timeline. */
export function mayPostInRoom(
  conversation: Pick<ConversationInfo, 'announcement' | 'ownerId'>,
  userId: string,
): boolean {
  return !conversation.announcement || conversation.ownerId === userId;
}

/** Anyone could join an open room, so any member may bring a colleague in. */
export function mayAddMembers(room: Pick<ConversationInfo, 'open' | 'ownerId'>, userId: string): boolean {
  return room.open || room.ownerId === userId;
}
